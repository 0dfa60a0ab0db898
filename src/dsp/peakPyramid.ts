import { measureBucketPeaks, measurePeak } from './peaks';

const BRANCHING_FACTOR = 8;

/** Peak magnitudes at several resolutions, so that the peak of a range costs logarithmic time. */
export interface PeakPyramid {
  /** Frames per value of the first level. */
  bucketFrames: number;
  levels: Float32Array[];
}

export function createPeakPyramid(peaks: Float32Array, bucketFrames: number): PeakPyramid {
  const levels = [peaks];
  while (levels[levels.length - 1].length > BRANCHING_FACTOR) {
    levels.push(measureBucketPeaks([levels[levels.length - 1]], BRANCHING_FACTOR));
  }
  return { bucketFrames, levels };
}

function measureLevelPeak(levels: Float32Array[], levelIndex: number, startIndex: number, endIndex: number): number {
  const level = levels[levelIndex];
  const innerStart = Math.ceil(startIndex / BRANCHING_FACTOR);
  const innerEnd = Math.floor(endIndex / BRANCHING_FACTOR);
  if (innerStart >= innerEnd || levelIndex === levels.length - 1) return measurePeak(level, startIndex, endIndex);
  return Math.max(
    measurePeak(level, startIndex, innerStart * BRANCHING_FACTOR),
    measureLevelPeak(levels, levelIndex + 1, innerStart, innerEnd),
    measurePeak(level, innerEnd * BRANCHING_FACTOR, endIndex),
  );
}

/** Returns the peak of every bucket that overlaps the frames from `startFrame` up to but excluding `endFrame`. */
export function measurePyramidPeak(
  { levels, bucketFrames }: PeakPyramid,
  startFrame: number,
  endFrame: number,
): number {
  return measureLevelPeak(levels, 0, Math.floor(startFrame / bucketFrames), Math.ceil(endFrame / bucketFrames));
}
