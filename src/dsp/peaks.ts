/**
 * Returns the largest of `peak` and the magnitudes of two values, ignoring NaN. A loop calls it behind one test of all its
 * values, because Hermes copies the loop's variables at every branch that assigns one.
 */
export function raisePeak(peak: number, first: number, second: number): number {
  const firstMagnitude = first < 0 ? -first : first;
  const secondMagnitude = second < 0 ? -second : second;
  const max = firstMagnitude > peak ? firstMagnitude : peak;
  return secondMagnitude > max ? secondMagnitude : max;
}

/** Returns the largest magnitude in `values` from `startIndex` up to but excluding `endIndex`. */
export function measurePeak(values: ArrayLike<number>, startIndex = 0, endIndex = values.length): number {
  let max = 0;
  let min = 0;
  // Reading from both ends halves the iterations; the middle value may be read twice.
  for (let index = startIndex, lastIndex = endIndex - 1; index <= lastIndex; index++, lastIndex--) {
    const first = values[index];
    const last = values[lastIndex];
    if (first > max || last > max || first < min || last < min) {
      max = raisePeak(max, first, last);
      min = -max;
    }
  }
  return max;
}

/** Returns the peak magnitude, across `channels`, of each run of `bucketFrames` frames. */
export function measureBucketPeaks(channels: readonly Float32Array[], bucketFrames: number): Float32Array {
  const frameCount = channels[0].length;
  const peaks = new Float32Array(Math.ceil(frameCount / bucketFrames));
  for (const channel of channels) {
    for (let bucket = 0; bucket < peaks.length; bucket++) {
      const startFrame = bucket * bucketFrames;
      const peak = measurePeak(channel, startFrame, Math.min(frameCount, startFrame + bucketFrames));
      if (peak > peaks[bucket]) peaks[bucket] = peak;
    }
  }
  return peaks;
}

/** Resizes `peaks` to `count` values, each the maximum of the part of `peaks` that it covers. */
export function resizePeaks(peaks: ArrayLike<number>, count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const startIndex = Math.floor((index * peaks.length) / count);
    const endIndex = Math.max(startIndex + 1, Math.floor(((index + 1) * peaks.length) / count));
    return measurePeak(peaks, startIndex, Math.min(endIndex, peaks.length));
  });
}

/** Scales `peaks` so that the largest is 1. Silence stays zero. */
export function normalizePeaks(peaks: readonly number[]): number[] {
  const maxPeak = measurePeak(peaks) || 1;
  return peaks.map((peak) => peak / maxPeak);
}
