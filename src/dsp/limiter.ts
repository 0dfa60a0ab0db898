import { yieldIfDue } from '@/src/utils/tasks';

import { BUCKET_FRAMES, type LoudnessProfile } from './loudnessProfile';
import type { PcmSource } from './pcm';
import { createView } from './views';

/** Sliding a maximum by these distances joins peaks up to 17 ms apart, which is half a period at 30 Hz. */
const DILATION_SHIFTS = [1, 2, 4, 5];
/** Sliding a minimum by two buckets less leaves each peak 3 ms wide, which is the look-ahead. */
const EROSION_SHIFTS = [1, 2, 4, 3];
const DILATION_BUCKETS = 12;
const RELEASE_SECONDS = 0.008;
/** The release aims this far above its target, so that it arrives in finite time. */
const RELEASE_OVERSHOOT = 0.01;
/** The context on each side of the signal. It is longer than the longest release. */
const PADDING_BUCKETS = 64;
const BUCKETS_PER_SLICE = 32768;

/** The level that the limiter follows, whatever its threshold. */
export interface PeakEnvelope {
  sampleRate: number;
  /** One value per bucket, with `PADDING_BUCKETS` more on each side. */
  values: Float32Array;
}

async function forEachSlice(length: number, handleSlice: (startIndex: number, endIndex: number) => void) {
  for (let index = 0; index < length; index += BUCKETS_PER_SLICE) {
    await yieldIfDue();
    handleSlice(index, Math.min(length, index + BUCKETS_PER_SLICE));
  }
}

/** Replaces each value by the one `shift` later if that is larger (`sign` 1) or smaller (`sign` −1). */
function slideExtremum(values: Float32Array, shift: number, sign: 1 | -1): Promise<void> {
  return forEachSlice(values.length - shift, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const laterValue = values[index + shift];
      if (sign * (laterValue - values[index]) > 0) values[index] = laterValue;
    }
  });
}

/**
 * Returns the morphological closing of the peaks: it fills the gaps between the crests of a bass note, so that the gain
 * does not follow its waveform, and adds no hold after a single hit. With `isLoop`, the signal repeats.
 */
export async function computePeakEnvelope(
  { peaks, sampleRate }: LoudnessProfile,
  isLoop: boolean,
): Promise<PeakEnvelope> {
  const values = new Float32Array(peaks.length + 2 * PADDING_BUCKETS);
  values.set(peaks, PADDING_BUCKETS);
  for (let distance = 0; isLoop && distance < PADDING_BUCKETS; distance++) {
    values[PADDING_BUCKETS - 1 - distance] = peaks[peaks.length - 1 - (distance % peaks.length)];
    values[PADDING_BUCKETS + peaks.length + distance] = peaks[distance % peaks.length];
  }
  for (const shift of DILATION_SHIFTS) await slideExtremum(values, shift, 1);
  for (const shift of EROSION_SHIFTS) await slideExtremum(values, shift, -1);
  return { sampleRate, values };
}

/** Returns the gain at each bucket boundary that keeps the peaks at or below `threshold`. It is linear in between. */
export async function computeLimiterGains(
  { values, sampleRate }: PeakEnvelope,
  threshold: number,
): Promise<Float32Array> {
  const gains = new Float32Array(values.length).fill(1);
  const releaseRate = 1 - Math.exp(-BUCKET_FRAMES / (RELEASE_SECONDS * sampleRate));
  let lastGain = 1;
  await forEachSlice(values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const peak = values[index];
      if (peak <= threshold && lastGain === 1) continue;
      const target = peak > threshold ? threshold / peak : 1;
      const releasedGain = lastGain + (target + RELEASE_OVERSHOOT - lastGain) * releaseRate;
      const gain = releasedGain < target ? releasedGain : target;
      gains[index] = (lastGain + gain) / 2;
      lastGain = gain;
    }
  });
  // The two values that make this gain both cover the buckets on either side of boundary 0.
  const firstIndex = PADDING_BUCKETS - DILATION_BUCKETS + 1;
  return createView(gains, firstIndex, firstIndex + values.length - 2 * PADDING_BUCKETS + 1);
}

/** Returns stereo `source` multiplied by the `gains` of `computeLimiterGains`. It adds no delay. */
export function applyLimiterGains(source: PcmSource, gains: Float32Array): PcmSource {
  function multiplyFrames(left: Float32Array, right: Float32Array, startFrame: number): void {
    const frameCount = left.length;
    for (let bucket = Math.floor(startFrame / BUCKET_FRAMES); ; bucket++) {
      const bucketIndex = bucket * BUCKET_FRAMES - startFrame;
      if (bucketIndex >= frameCount) return;
      if (gains[bucket] === 1 && gains[bucket + 1] === 1) continue;
      const bucketFrames = Math.min(BUCKET_FRAMES, source.frameCount - bucket * BUCKET_FRAMES);
      const slope = (gains[bucket + 1] - gains[bucket]) / bucketFrames;
      const endIndex = Math.min(frameCount, bucketIndex + BUCKET_FRAMES);
      let index = Math.max(0, bucketIndex);
      for (let gain = gains[bucket] + slope * (index - bucketIndex); index < endIndex; index++, gain += slope) {
        left[index] *= gain;
        right[index] *= gain;
      }
    }
  }

  return {
    ...source,
    async readFrames(startFrame, frameCount) {
      const channels = (await source.readFrames(startFrame, frameCount)).map((channel) => channel.slice());
      multiplyFrames(channels[0], channels[1], startFrame);
      return channels;
    },
  };
}
