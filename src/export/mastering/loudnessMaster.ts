import { computeLimiterGains, computePeakEnvelope } from '@/src/dsp/limiter';
import { computeBlockPowers, computeIntegratedLoudness } from '@/src/dsp/loudness';
import { measureLoudnessProfile, type LoudnessProfile } from '@/src/dsp/loudnessProfile';
import type { PcmSource } from '@/src/dsp/pcm';
import { measurePeak } from '@/src/dsp/peaks';
import { refineTruePeaks } from '@/src/dsp/truePeak';
import { convertDecibelsToGain, convertGainToDecibels } from '@/src/utils/math';
import { createSubtask, mapInBatches, throwIfAborted, type TaskOptions } from '@/src/utils/tasks';

export const MAX_LIMITING_DECIBELS = 12;
const TOLERANCE_LU = 0.03;
const MAX_SEARCH_STEP_COUNT = 12;
/** In LU per dB. It bounds the step of the search where more gain adds almost no loudness. */
const MIN_SLOPE = 0.05;
/** True peaks are measured this far below the limiter's threshold, because limiting them lowers that threshold. */
const TRUE_PEAK_MARGIN = convertDecibelsToGain(-0.5);

/** One gain for all mixes of a job, and the limiter's work on each. */
export interface Master {
  gain: number;
  /** The result of `computeLimiterGains` for each mix. */
  limiterGains: Float32Array[];
  /** The limiter's lowest gain. */
  minLimiterGain: number;
  /** The integrated loudness of all mixes together, in LUFS. */
  loudness: number;
  /** That of the loudest mix alone. */
  maxMixLoudness: number;
}

/**
 * Measures `mixes` and returns the function that finds their master under a linear true-peak `ceiling`, or null if they
 * are silent. The search runs on the measurements; it reads audio again only near the peaks that it limits.
 */
export async function createMasterSearch(
  mixes: readonly PcmSource[],
  isLoop: boolean,
  task: TaskOptions = {},
): Promise<((loudnessTarget: number, ceiling: number) => Promise<Master>) | null> {
  const { signal } = task;
  const profiles: LoudnessProfile[] = [];
  for (const [index, mix] of mixes.entries())
    profiles.push(await measureLoudnessProfile(mix, createSubtask(task, index, mixes.length)));
  const measureMaxPeak = () => Math.max(...profiles.map(({ peaks }) => measurePeak(peaks)));
  const computeEnvelopes = () => mapInBatches(profiles, (profile) => computePeakEnvelope(profile, isLoop));
  let peak = measureMaxPeak();
  let envelopes = await computeEnvelopes();
  let minRefinedPeak = Infinity;

  async function createMaster(gain: number, ceiling: number): Promise<Master> {
    const limiterGains: Float32Array[] = [];
    const blockPowers: number[][] = [];
    for (const [index, profile] of profiles.entries()) {
      throwIfAborted(signal);
      limiterGains.push(await computeLimiterGains(envelopes[index], ceiling / gain));
      blockPowers.push(await computeBlockPowers(profile, limiterGains[index]));
    }
    const computeLoudness = (powers: number[]) => computeIntegratedLoudness(powers, gain) ?? -Infinity;
    return {
      gain,
      limiterGains,
      minLimiterGain: Math.min(1, ceiling / (gain * peak)),
      loudness: computeLoudness(blockPowers.flat()),
      maxMixLoudness: Math.max(...blockPowers.map(computeLoudness)),
    };
  }

  /** A secant search in decibels. It ends below the target if that needs more than `MAX_LIMITING_DECIBELS`. */
  async function searchGain(initialGain: number, loudnessTarget: number, ceiling: number): Promise<Master> {
    const maxGain = (ceiling / peak) * convertDecibelsToGain(MAX_LIMITING_DECIBELS);
    let master = await createMaster(Math.min(initialGain, maxGain), ceiling);
    for (let step = 0, slope = 1; step < MAX_SEARCH_STEP_COUNT; step++) {
      const error = loudnessTarget - master.loudness;
      const gain = Math.min(maxGain, master.gain * convertDecibelsToGain(error / slope));
      if (Math.abs(error) < TOLERANCE_LU || gain === master.gain) break;
      const nextMaster = await createMaster(gain, ceiling);
      slope = Math.max(MIN_SLOPE, (nextMaster.loudness - master.loudness) / convertGainToDecibels(gain / master.gain));
      master = nextMaster;
    }
    return master;
  }

  // At full scale, the absolute gate does not hide a very quiet mix.
  const normalizedLoudness = peak > 0 ? (await createMaster(1 / peak, Infinity)).loudness : -Infinity;
  if (normalizedLoudness === -Infinity) return null;

  return async (loudnessTarget, ceiling) => {
    const linearGain = convertDecibelsToGain(loudnessTarget - normalizedLoudness) / peak;
    let master = await searchGain(linearGain, loudnessTarget, ceiling);
    while (ceiling / master.gain < minRefinedPeak) {
      minRefinedPeak = (TRUE_PEAK_MARGIN * ceiling) / master.gain;
      for (const [index, mix] of mixes.entries())
        await refineTruePeaks(mix, profiles[index], { minPeak: minRefinedPeak, isLoop, signal });
      peak = measureMaxPeak();
      envelopes = await computeEnvelopes();
      master = await searchGain(master.gain, loudnessTarget, ceiling);
    }
    return master;
  };
}
