import type { FrameRange } from './sampleEdit';

/* A slicing is its cuts: strictly increasing frames between 0 and the frame count, both excluded. */

export const MIN_EQUAL_SLICE_COUNT = 2;

/** Slice lengths differ by at most one frame. Audio with fewer frames than `sliceCount` gets one slice per frame. */
export function createEqualCuts(frameCount: number, sliceCount: number): number[] {
  const count = Math.min(sliceCount, frameCount);
  return Array.from({ length: count - 1 }, (_, index) => Math.round(((index + 1) * frameCount) / count));
}

/** Returns ranges that cover each frame exactly once. */
export function getSliceRanges(cuts: readonly number[], frameCount: number): FrameRange[] {
  return [0, ...cuts].map((start, index) => ({ start, end: cuts[index] ?? frameCount }));
}

/** Converts any `frames` to cuts: ordered, distinct, and inside audio of `frameCount` frames. */
export function normalizeCuts(frames: readonly number[], frameCount: number): number[] {
  return [...new Set(frames)]
    .filter((frame) => frame > 0 && frame < frameCount)
    .sort((first, second) => first - second);
}

export function findSliceIndex(slices: readonly FrameRange[], frame: number): number {
  return slices.findIndex(({ end }) => frame < end);
}
