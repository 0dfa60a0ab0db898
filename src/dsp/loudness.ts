import { sumBy } from '@/src/utils/math';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { BUCKET_FRAMES, type LoudnessProfile } from './loudnessProfile';

/* Integrated loudness as ITU-R BS.1770 defines it. */

const HOP_SECONDS = 0.1;
const HOPS_PER_BLOCK = 4;
const LOUDNESS_OFFSET = -0.691;
const ABSOLUTE_GATE_POWER = 10 ** ((-70 - LOUDNESS_OFFSET) / 10);
const RELATIVE_GATE_RATIO = 0.1;

function sumEnergies(energies: Float32Array, startBucket: number, endBucket: number, gains?: Float32Array): number {
  let sum = 0;
  for (let bucket = startBucket; bucket < endBucket; bucket++)
    sum += gains ? energies[bucket] * gains[bucket] * gains[bucket + 1] : energies[bucket];
  return sum;
}

/**
 * Returns the mean power of each 400 ms gating block; a shorter signal is one block. `gains`, with a value for each
 * bucket boundary, is applied to the signal first.
 */
export async function computeBlockPowers(
  { energies, sampleRate, frameCount }: LoudnessProfile,
  gains?: Float32Array,
): Promise<number[]> {
  const hopFrames = HOP_SECONDS * sampleRate;
  const hopCount = Math.floor(frameCount / hopFrames);
  if (hopCount < HOPS_PER_BLOCK) return [sumEnergies(energies, 0, energies.length, gains) / frameCount];
  const getBucket = (hop: number) => Math.round((hop * hopFrames) / BUCKET_FRAMES);
  const cumulativeEnergies = [0];
  for (let hop = 0; hop < hopCount; hop++) {
    cumulativeEnergies.push(cumulativeEnergies[hop] + sumEnergies(energies, getBucket(hop), getBucket(hop + 1), gains));
    if (isYieldDue()) await yieldIfDue();
  }
  return cumulativeEnergies
    .slice(HOPS_PER_BLOCK)
    .map((energy, hop) => (energy - cumulativeEnergies[hop]) / (HOPS_PER_BLOCK * hopFrames));
}

/** Returns the gated loudness in LUFS of `blockPowers` after `gain`, or null if no block passes the absolute gate. */
export function computeIntegratedLoudness(blockPowers: readonly number[], gain = 1): number | null {
  const getMean = (powers: readonly number[]) => sumBy(powers, (power) => power) / powers.length;
  const audiblePowers = blockPowers.filter((power) => power * gain * gain > ABSOLUTE_GATE_POWER);
  if (audiblePowers.length === 0) return null;
  const relativeGate = RELATIVE_GATE_RATIO * getMean(audiblePowers);
  const gatedPower = getMean(audiblePowers.filter((power) => power > relativeGate));
  return LOUDNESS_OFFSET + 10 * Math.log10(gatedPower * gain * gain);
}
