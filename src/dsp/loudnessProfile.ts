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
  const shelfForward = [
    highGain + bandGain * damping + square,
    2 * (square - highGain),
    highGain - bandGain * damping + square,
  ];
  return {
    shelfForward: shelfForward.map((coefficient) => coefficient * scale),
    shelfFeedback: feedback,
    highPassFeedback: designPoles(38.13547087602444, 0.5003270373238773).feedback,
  };
}

/** Adds one channel to `profile` from `firstBucket` on. `state` holds the delays of both filters between calls. */
function addChannel(profile: LoudnessProfile, values: Float32Array, firstBucket: number, state: Float64Array): void {
  const { energies, peaks, curvatures } = profile;
  const { shelfForward, shelfFeedback, highPassFeedback } = designKWeighting(profile.sampleRate);
  const [forward0, forward1, forward2] = shelfForward;
  const [shelfFeedback1, shelfFeedback2] = shelfFeedback;
  const [highPassFeedback1, highPassFeedback2] = highPassFeedback;
  let [shelf1, shelf2, highPass1, highPass2, previousValue, previousSlope] = state;

  for (let index = 0, bucket = firstBucket; index < values.length; bucket++) {
    const endIndex = Math.min(values.length, index + BUCKET_FRAMES);
    let energy = 0;
    let squaredPeak = 0;
    let squaredCurvature = 0;
    for (; index < endIndex; index++) {
      const value = values[index];
      const shelf = value - shelfFeedback1 * shelf1 - shelfFeedback2 * shelf2;
      const highPass =
        forward0 * shelf +
        forward1 * shelf1 +
        forward2 * shelf2 -
        highPassFeedback1 * highPass1 -
        highPassFeedback2 * highPass2;
      const weighted = highPass - highPass1 - highPass1 + highPass2;
      energy += weighted * weighted;
      shelf2 = shelf1;
      shelf1 = shelf;
      highPass2 = highPass1;
      highPass1 = highPass;

      const slope = value - previousValue;
      const curvature = slope - previousSlope;
      if (value * value > squaredPeak) squaredPeak = value * value;
      if (curvature * curvature > squaredCurvature) squaredCurvature = curvature * curvature;
      previousValue = value;
      previousSlope = slope;
    }
    energies[bucket] += energy;
    peaks[bucket] = Math.max(peaks[bucket], Math.sqrt(squaredPeak));
    curvatures[bucket] = Math.max(curvatures[bucket], Math.sqrt(squaredCurvature));
    if (squaredPeak === 0 && Math.abs(shelf1) < MIN_STATE_MAGNITUDE) shelf1 = shelf2 = 0;
    if (squaredPeak === 0 && Math.abs(highPass1) < MIN_STATE_MAGNITUDE) highPass1 = highPass2 = 0;
  }
  state.set([shelf1, shelf2, highPass1, highPass2, previousValue, previousSlope]);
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
  const states = Array.from({ length: channelCount }, () => new Float64Array(6));
  await forEachChunk(source, task, (channels, startFrame) =>
    channels.forEach((channel, index) => addChannel(profile, channel, startFrame / BUCKET_FRAMES, states[index])),
  );
  return profile;
}
