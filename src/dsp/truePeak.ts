import { isYieldDue, yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { BUCKET_FRAMES, type LoudnessProfile } from './loudnessProfile';
import type { PcmSource } from './pcm';
import { convolveAt, createKernel, readExtended } from './resample';

const HALF_WIDTH = 16;
const PHASE_COUNT = 16;
const BUCKETS_PER_READ = 256;
/** The interpolation kernel amplifies no signal by more than the inverse of this. */
const MIN_SAMPLE_TO_PEAK_RATIO = 0.4;
/** How far the signal can rise above two adjacent samples, per unit of the largest second difference near them. */
const OVERSHOOT_PER_CURVATURE = 0.4;
/** Overshoots under 0.02 dB are ignored. */
const PEAK_TOLERANCE = 1.002;
/** How far a parabola through two samples and their midpoint can underestimate a peak below 20 kHz. */
const MAX_PARABOLA_ERROR = 1.1;

const kernels = new Array<Float32Array | undefined>(PHASE_COUNT);

function getKernel(phase: number): Float32Array {
  return (kernels[phase] ??= createKernel(HALF_WIDTH, 1, phase / PHASE_COUNT));
}

/** Returns the signal halfway between `values[index]` and the next value. That kernel is symmetric, so half is read. */
function interpolateMidpoint(values: Float32Array, index: number): number {
  const kernel = getKernel(PHASE_COUNT / 2);
  let sum = 0;
  for (let tap = 0, first = index - HALF_WIDTH + 1, last = index + HALF_WIDTH; first < last; tap++, first++, last--)
    sum += (values[first] + values[last]) * kernel[tap];
  return sum;
}

/** Returns the larger of `knownPeak` and the peak magnitude between `values[index]` and `values[index + 1]`. */
function measureIntervalPeak(values: Float32Array, index: number, knownPeak: number): number {
  const first = values[index];
  const last = values[index + 1];
  const middle = interpolateMidpoint(values, index);
  // The vertex of the parabola through the three values, from −1 at `first` to 1 at `last`.
  const vertex = (first - last) / (2 * (first - 2 * middle + last));
  const estimate = Math.abs(middle + ((last - first) * vertex) / 4);
  if (!(vertex > -1 && vertex < 1) || estimate * MAX_PARABOLA_ERROR < knownPeak) return knownPeak;
  const phase = Math.round(((vertex + 1) * PHASE_COUNT) / 2);
  return Math.max(knownPeak, Math.abs(middle), Math.abs(convolveAt(values, index - HALF_WIDTH + 1, getKernel(phase))));
}

/** Returns the sample magnitude below which no adjacent interval can exceed `peak`. */
function getCandidateThreshold(peak: number, maxOvershoot: number): number {
  return Math.max(peak * MIN_SAMPLE_TO_PEAK_RATIO, peak * PEAK_TOLERANCE - maxOvershoot);
}

/** Returns the larger of `knownPeak` and the true peak beside the samples from `startIndex` up to `endIndex`. */
function measureTruePeak(
  values: Float32Array,
  startIndex: number,
  endIndex: number,
  knownPeak: number,
  maxOvershoot: number,
): number {
  const threshold = getCandidateThreshold(knownPeak, maxOvershoot);
  let peak = knownPeak;
  for (let index = startIndex, measuredIndex = -1; index < endIndex; index++) {
    const value = values[index];
    if (value < threshold && value > -threshold) continue;
    if (measuredIndex !== index - 1) peak = measureIntervalPeak(values, index - 1, peak);
    peak = measureIntervalPeak(values, index, peak);
    measuredIndex = index;
  }
  return peak;
}

interface RefineOptions extends TaskOptions {
  /** A bucket whose true peak is below this keeps its sample peak. */
  minPeak: number;
  /** The signal repeats, so its two ends are adjacent. */
  isLoop: boolean;
}

/** Raises `profile.peaks` to the true peaks of `source`. Only audio that can exceed `minPeak` is read and interpolated. */
export async function refineTruePeaks(
  source: PcmSource,
  { peaks, curvatures }: LoudnessProfile,
  { minPeak, isLoop, signal, onProgress }: RefineOptions,
): Promise<void> {
  const getKnownPeak = (bucket: number) => Math.max(minPeak, peaks[bucket]);
  const getMaxOvershoot = (bucket: number) =>
    OVERSHOOT_PER_CURVATURE * Math.max(curvatures[bucket - 1] ?? 0, curvatures[bucket], curvatures[bucket + 1] ?? 0);

  function listCandidates(firstBucket: number): number[] {
    const buckets: number[] = [];
    const endBucket = Math.min(peaks.length, firstBucket + BUCKETS_PER_READ);
    for (let bucket = firstBucket; bucket < endBucket; bucket++) {
      if (peaks[bucket] <= minPeak * MIN_SAMPLE_TO_PEAK_RATIO) continue;
      if (peaks[bucket] > getCandidateThreshold(getKnownPeak(bucket), getMaxOvershoot(bucket))) buckets.push(bucket);
    }
    return buckets;
  }

  /** `originFrame` is the frame of index 0 of `channels`. */
  function refineBucket(bucket: number, channels: Float32Array[], originFrame: number): void {
    const startIndex = bucket * BUCKET_FRAMES - originFrame;
    const endIndex = Math.min(startIndex + BUCKET_FRAMES, source.frameCount - originFrame);
    for (const channel of channels) {
      const peak = measureTruePeak(channel, startIndex, endIndex, getKnownPeak(bucket), getMaxOvershoot(bucket));
      if (peak > minPeak) peaks[bucket] = peak;
    }
  }

  for (let firstBucket = 0; firstBucket < peaks.length; firstBucket += BUCKETS_PER_READ) {
    if (isYieldDue()) await yieldIfDue(signal);
    const buckets = listCandidates(firstBucket);
    if (buckets.length === 0) continue;
    const originFrame = buckets[0] * BUCKET_FRAMES - HALF_WIDTH;
    const endFrame = (buckets[buckets.length - 1] + 1) * BUCKET_FRAMES + HALF_WIDTH;
    const channels = await readExtended(source, originFrame, endFrame - originFrame, isLoop);
    for (const bucket of buckets) {
      refineBucket(bucket, channels, originFrame);
      if (isYieldDue()) await yieldIfDue(signal);
    }
    onProgress?.(firstBucket / peaks.length);
  }
}
