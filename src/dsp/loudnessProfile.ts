import type { TaskOptions } from '@/src/utils/tasks';

import { forEachChunk, type PcmSource } from './pcm';

/** About 1.4 ms. */
export const BUCKET_FRAMES = 64;
/** Filter state below this is set to zero, because arithmetic on subnormal numbers is slow. */
const MIN_STATE_MAGNITUDE = 1e-20;

/** What loudness, true peak and limiting need to know about a signal, with one value per `BUCKET_FRAMES` frames. */
export interface LoudnessProfile {
  sampleRate: number;
  frameCount: number;
  /** The sum of the squared K-weighted samples of all channels. */
  energies: Float32Array;
  /** The largest sample magnitude, until `refineTruePeaks` raises it to the true peak. */
  peaks: Float32Array;
  /** The largest magnitude of a second difference, which bounds the overshoot between samples. */
  curvatures: Float32Array;
}

/** The high shelf and high-pass of ITU-R BS.1770, by bilinear transform. The high-pass has the numerator 1, −2, 1. */
function designKWeighting(sampleRate: number) {
  function designPoles(frequencyHz: number, quality: number) {
    const tangent = Math.tan((Math.PI * frequencyHz) / sampleRate);
    const [damping, square] = [tangent / quality, tangent * tangent];
    const scale = 1 / (1 + damping + square);
    return { damping, square, scale, feedback: [2 * (square - 1) * scale, (1 - damping + square) * scale] };
  }
  const { damping, square, scale, feedback } = designPoles(1681.974450955533, 0.7071752369554196);
  const highGain = 10 ** (3.999843853973347 / 20);
  const bandGain = highGain ** 0.4996667741545416;
  const forward0 = highGain + bandGain * damping + square;
  const highPassFeedback = designPoles(38.13547087602444, 0.5003270373238773).feedback;
  return {
    gain: forward0 * scale,
    forward1: (2 * (square - highGain)) / forward0,
    forward2: (highGain - bandGain * damping + square) / forward0,
    shelfFeedback1: feedback[0],
    shelfFeedback2: feedback[1],
    highPassFeedback1: highPassFeedback[0],
    highPassFeedback2: highPassFeedback[1],
  };
}

/** The delays of both filters. */
const INITIAL_STATE = { shelf1: 0, shelf2: 0, highPass1: 0, highPass2: 0, previousValue: 0, previousSlope: 0 };

type FilterState = typeof INITIAL_STATE;

/** Adds one channel to `profile` from `firstBucket` on, and returns the state for the next call. */
function addChannel(
  profile: LoudnessProfile,
  values: Float32Array,
  firstBucket: number,
  state: FilterState,
): FilterState {
  const { energies, peaks, curvatures } = profile;
  const { gain, forward1, forward2, shelfFeedback1, shelfFeedback2, highPassFeedback1, highPassFeedback2 } =
    designKWeighting(profile.sampleRate);
  let { shelf1, shelf2, highPass1, highPass2, previousValue, previousSlope } = state;

  for (let index = 0, bucket = firstBucket; index < values.length; bucket++) {
    const endIndex = Math.min(values.length, index + BUCKET_FRAMES);
    let energy = 0;
    let squaredPeak = 0;
    let squaredCurvature = 0;
    do {
      const value = values[index];
      const slope = value - previousValue;
      // The second difference is also the numerator of the high-pass.
      const curvature = slope - previousSlope;
      previousValue = value;
      previousSlope = slope;
      // Both filters are in transposed direct form II.
      const shelf = curvature + shelf1;
      shelf1 = forward1 * curvature - shelfFeedback1 * shelf + shelf2;
      shelf2 = forward2 * curvature - shelfFeedback2 * shelf;
      const weighted = shelf - highPass1;
      highPass1 = highPassFeedback1 * weighted + highPass2;
      highPass2 = highPassFeedback2 * weighted;
      energy += weighted * weighted;
      if (value * value > squaredPeak) squaredPeak = value * value;
      if (curvature * curvature > squaredCurvature) squaredCurvature = curvature * curvature;
    } while (++index < endIndex);
    energies[bucket] += energy * gain * gain;
    peaks[bucket] = Math.max(peaks[bucket], Math.sqrt(squaredPeak));
    curvatures[bucket] = Math.max(curvatures[bucket], Math.sqrt(squaredCurvature));
    if (squaredPeak === 0 && Math.abs(shelf1) < MIN_STATE_MAGNITUDE) shelf1 = shelf2 = 0;
    if (squaredPeak === 0 && Math.abs(highPass1) < MIN_STATE_MAGNITUDE) highPass1 = highPass2 = 0;
  }
  return { shelf1, shelf2, highPass1, highPass2, previousValue, previousSlope };
}

export async function measureLoudnessProfile(source: PcmSource, task: TaskOptions = {}): Promise<LoudnessProfile> {
  const { sampleRate, frameCount, channelCount } = source;
  const createBuckets = () => new Float32Array(Math.ceil(frameCount / BUCKET_FRAMES));
  const profile = {
    sampleRate,
    frameCount,
    energies: createBuckets(),
    peaks: createBuckets(),
    curvatures: createBuckets(),
  };
  const states = Array.from({ length: channelCount }, () => INITIAL_STATE);
  await forEachChunk(source, task, (channels, startFrame) =>
    channels.forEach((channel, index) => {
      states[index] = addChannel(profile, channel, startFrame / BUCKET_FRAMES, states[index]);
    }),
  );
  return profile;
}
