import { MAX_BPM, MIN_BPM } from '@/src/model/limits';
import { clamp, roundToMultiple } from '@/src/utils/math';

const TAP_COUNT = 4;
const RESET_INTERVAL_MS = 2000;

/** Returns a function that takes the time of each tap and returns the BPM, or null for the first tap of a series. */
export function createTapTempoCounter(): (timeMs: number) => number | null {
  let tapTimesMs: number[] = [];
  return (timeMs) => {
    const isNewSeries = tapTimesMs.length === 0 || timeMs - tapTimesMs[tapTimesMs.length - 1] > RESET_INTERVAL_MS;
    tapTimesMs = isNewSeries ? [timeMs] : [...tapTimesMs, timeMs].slice(-TAP_COUNT);
    if (isNewSeries) return null;
    const meanIntervalMs = (timeMs - tapTimesMs[0]) / (tapTimesMs.length - 1);
    return roundToMultiple(clamp(60000 / meanIntervalMs, MIN_BPM, MAX_BPM), 0.1);
  };
}
