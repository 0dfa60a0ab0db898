import { clamp, sumBy } from '@/src/utils/math';
import type { TaskOptions } from '@/src/utils/tasks';

import { forEachChunk, type PcmSource } from './pcm';

/* Float audio can hold any value, and clipping prevention lowers a whole export by the largest one. */

/** Audio that peaks at or below this (+12 dBFS) needs no inspection. */
export const MAX_PLAUSIBLE_PEAK = 4;
/** Audio up to 2^4 (+24 dBFS) keeps its level. */
const MAX_UNSCALED_OCTAVE = 4;
/** Some programs write floats on the scale of 16-, 24- or 32-bit integers. Nothing above that is audio. */
const MAX_AUDIO_OCTAVE = 32;

/** Values are limited to ±`ceiling`, then multiplied by `gain`. */
export interface LevelRepair {
  ceiling: number;
  gain: number;
}

/** Counts the non-zero values by the power of two that bounds them. Index 0 holds all within full scale. */
async function countValuesByOctave(source: PcmSource, task: TaskOptions): Promise<number[]> {
  const counts = new Array<number>(MAX_AUDIO_OCTAVE + 2).fill(0);
  await forEachChunk(source, task, (channels) => {
    for (const channel of channels) {
      channel.forEach((value) => {
        if (value !== 0) counts[clamp(Math.ceil(Math.log2(Math.abs(value))), 0, counts.length - 1)]++;
      });
    }
  });
  return counts;
}

/**
 * Returns the repair that clamps isolated values to the level of the audio and scales audio that is far too loud to
 * full scale, or null if `source` needs neither. The magnitudes of a waveform leave no gap, so what lies two empty
 * octaves above the rest is isolated.
 */
export async function findLevelRepair(source: PcmSource, task: TaskOptions = {}): Promise<LevelRepair | null> {
  const counts = await countValuesByOctave(source, task);
  const countAbove = (octave: number) => sumBy(counts.slice(octave + 1), (count) => count);
  let topOctave = counts.findIndex((_, octave) => 2 * countAbove(octave) <= countAbove(-1));
  while (counts[topOctave + 1] > 0 || counts[topOctave + 2] > 0) topOctave++;
  if (topOctave > MAX_AUDIO_OCTAVE) topOctave = 0;
  const ceiling = 2 ** topOctave;
  if (topOctave > MAX_UNSCALED_OCTAVE) return { ceiling, gain: 1 / ceiling };
  return countAbove(topOctave) > 0 ? { ceiling, gain: 1 } : null;
}

export function repairValues(values: Float32Array, { ceiling, gain }: LevelRepair): Float32Array {
  return values.map((value) => clamp(value, -ceiling, ceiling) * gain);
}

export function repairSource(source: PcmSource, repair: LevelRepair): PcmSource {
  return {
    ...source,
    readFrames: async (startFrame, frameCount) =>
      (await source.readFrames(startFrame, frameCount)).map((channel) => repairValues(channel, repair)),
  };
}
