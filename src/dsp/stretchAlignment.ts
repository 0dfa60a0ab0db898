import { clamp } from '@/src/utils/math';
import type { TaskOptions } from '@/src/utils/tasks';

import { forEachChunk, type PcmSource } from './pcm';

const ANALYSIS_RATE_HZ = 11025;
const COARSE_LAG_STEP = 3;

export interface Alignment {
  frame: number;
  /** Normalized correlation, 0 to 1. */
  similarity: number;
  /** The magnitudes of the matched window and of the reference window. */
  magnitude: number;
  referenceMagnitude: number;
}

/** Returns the frame from `minFrame` to `maxFrame` whose next `frameCount` frames best match those at `referenceFrame`. */
export type AlignmentSearch = (
  referenceFrame: number,
  minFrame: number,
  maxFrame: number,
  frameCount: number,
) => Alignment;

/** Returns the sum of the channels over each `factor` frames. `factor` must divide the chunk size. */
async function decimateSource(source: PcmSource, factor: number, task: TaskOptions): Promise<Float32Array> {
  const signal = new Float32Array(Math.ceil(source.frameCount / factor));
  await forEachChunk(source, task, (channels, startFrame) => {
    for (const channel of channels) {
      for (let frame = 0, index = startFrame / factor; frame + factor <= channel.length; index++) {
        let sum = 0;
        for (const endFrame = frame + factor; frame < endFrame; frame++) sum += channel[frame];
        signal[index] += sum;
      }
    }
  });
  return signal;
}

/** Returns the correlation of two windows of `signal`, divided by the magnitude of the second. */
function correlateWindows(signal: Float32Array, first: number, second: number, length: number, stride: number): number {
  let product = 0;
  let energy = 1e-30;
  for (
    const end = first + Math.min(length, signal.length - Math.max(first, second));
    first < end;
    first += stride, second += stride
  ) {
    const value = signal[second];
    product += signal[first] * value;
    energy += value * value;
  }
  return product / Math.sqrt(energy);
}

export async function createAlignmentSearch(source: PcmSource, task: TaskOptions): Promise<AlignmentSearch> {
  const factor = 2 ** Math.max(0, Math.round(Math.log2(source.sampleRate / ANALYSIS_RATE_HZ)));
  const signal = await decimateSource(source, factor, task);
  return (referenceFrame, minFrame, maxFrame, frameCount) => {
    const [reference, minIndex, maxIndex, length] = [referenceFrame, minFrame, maxFrame, frameCount].map((frames) =>
      Math.floor(frames / factor),
    );
    const getScore = (index: number, stride = 1) =>
      correlateWindows(signal, reference, Math.max(0, index), length, stride);

    function findBestIndex(fromIndex: number, toIndex: number, step: number): number {
      let best = { index: (fromIndex + toIndex) >> 1, score: 0 };
      for (let index = Math.max(minIndex, fromIndex); index <= Math.min(maxIndex, toIndex); index += step) {
        const score = getScore(index, step);
        if (score > best.score) best = { index, score };
      }
      return best.index;
    }

    const coarseIndex = findBestIndex(minIndex, maxIndex, COARSE_LAG_STEP);
    const index = findBestIndex(coarseIndex - COARSE_LAG_STEP + 1, coarseIndex + COARSE_LAG_STEP - 1, 1);
    // A parabola through three scores locates the maximum between two values of the decimated signal.
    const [before, peak, after] = [getScore(index - 1), getScore(index), getScore(index + 1)];
    const fraction = peak > Math.max(before, after) ? (before - after) / (2 * (before - 2 * peak + after)) : 0;
    const [magnitude, referenceMagnitude] = [index, reference].map((start) =>
      correlateWindows(signal, start, start, length, 1),
    );
    return {
      magnitude,
      referenceMagnitude,
      frame: clamp(referenceFrame + Math.round((index + fraction - reference) * factor), minFrame, maxFrame),
      similarity: peak > 0 ? Math.min(1, peak / referenceMagnitude) : 0,
    };
  };
}
