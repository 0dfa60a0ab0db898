import type { Render } from './renderStore';

/* Both channels of a mono sample's render have the same waveform, so the mix reads only the left one. */

/** Every job measures the same frames, however much of the sound it renders, so that a clip always mixes alike. */
const MEASURED_FRAMES = 512;
/** Below this, rounding to subnormal numbers could distort the ratio. */
const MIN_LEFT_ENERGY = 1e-24;

/** Returns the least-squares ratio of the right channel to the left, or 0 if the left one starts with silence. */
export function measureRightRatio([left, right]: readonly Float32Array[]): number {
  let leftEnergy = 0;
  let correlation = 0;
  for (let frame = Math.min(left.length, MEASURED_FRAMES) - 1; frame >= 0; frame--) {
    leftEnergy += left[frame] * left[frame];
    correlation += left[frame] * right[frame];
  }
  return leftEnergy > MIN_LEFT_ENERGY ? correlation / leftEnergy : 0;
}

/** Returns the `rightRatio` with which to mix the first `frameCount` frames of `render`, or 0 to read both channels. */
export function getRightRatio(render: Render, frameCount: number): number {
  return frameCount >= MEASURED_FRAMES ? render.rightRatio : 0;
}
