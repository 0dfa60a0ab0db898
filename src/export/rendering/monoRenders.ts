import type { Render } from './renderStore';

/* Both channels of a mono sample's render have the same waveform, so the mix reads only the left one. */

/** Every job measures the same frames, however much of the sound it renders, so that a clip always mixes alike. */
const MEASURED_FRAMES = 512;
/** Below this, rounding to subnormal numbers could distort the ratio. */
const MIN_LEFT_ENERGY = 1e-24;

/** Returns the least-squares ratio of the right channel to the left, or undefined if the left one starts with silence. */
export function measureRightRatio([left, right]: readonly Float32Array[]): number | undefined {
  let leftEnergy = 0;
  let correlation = 0;
  for (let frame = Math.min(left.length, MEASURED_FRAMES) - 1; frame >= 0; frame--) {
    leftEnergy += left[frame] * left[frame];
    correlation += left[frame] * right[frame];
  }
  return leftEnergy > MIN_LEFT_ENERGY ? correlation / leftEnergy : undefined;
}

/** Returns the `rightRatio` with which to mix the first `frameCount` frames of `render`, or undefined to read both channels. */
export function getRightRatio(render: Render, frameCount: number): number | undefined {
  return frameCount >= MEASURED_FRAMES ? render.rightRatio : undefined;
}
