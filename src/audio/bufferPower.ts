import { getBufferChannels, type EngineBuffer } from '@/src/platform/audioBackend';
import { createRandomGenerator, sumBy } from '@/src/utils/math';

const BUCKET_COUNT = 32;
const PROBES_PER_BUCKET = 16;

const powersByBuffer = new WeakMap<EngineBuffer, number[]>();

/** Returns the mean square from each bucket to the end. Probes are random, because even spacing can match a period. */
function measureRemainingPowers(buffer: EngineBuffer): number[] {
  const channels = getBufferChannels(buffer);
  const getRandom = createRandomGenerator(0);
  const powers: number[] = [];
  let squareSum = 0;
  for (let bucket = BUCKET_COUNT - 1; bucket >= 0; bucket--) {
    for (let probe = 0; probe < PROBES_PER_BUCKET; probe++) {
      const frame = Math.floor(((bucket + getRandom()) * buffer.length) / BUCKET_COUNT);
      squareSum += sumBy(channels, (channel) => channel[frame] ** 2) / channels.length;
    }
    powers.unshift(squareSum / ((BUCKET_COUNT - bucket) * PROBES_PER_BUCKET));
  }
  return powers;
}

/** Estimates the mean square of `buffer` from `startFrame` on, in a time that does not depend on its length. */
export function estimateRemainingPower(buffer: EngineBuffer, startFrame: number): number {
  const powers = powersByBuffer.get(buffer) ?? measureRemainingPowers(buffer);
  powersByBuffer.set(buffer, powers);
  return powers[Math.floor((startFrame * BUCKET_COUNT) / buffer.length)] ?? 0;
}
