import { sumBy } from '@/src/utils/math';
import { createSubtask, yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { measureBandEnergy } from './bandEnergy';
import { createHitAnalyzer, type HitSpectrum } from './hitSpectrum';
import type { PcmSource } from './pcm';
import { measurePeak } from './peaks';

/* A rise of the energy in one of three bands makes a candidate; the rise across its whole spectrum ranks it. */

export const DEFAULT_SENSITIVITY = 50;
export const MAX_SENSITIVITY = 100;

const SCAN_STEP_MS = 3;
/** A candidate is a rise of the energy in the attack window over that in the background window before it. */
const ATTACK_WINDOW_MS = 10;
const BACKGROUND_WINDOW_MS = 20;
/** Closer rises, such as the bursts of a clap, are one hit. */
export const MIN_SPACING_MS = 45;
/** A cut precedes the estimated attack, so that an error in either direction leaves the attack whole. */
export const CUT_LEAD_MS = 1.2;
/** Energy below this fraction of the mean is treated as background. */
const FLOOR_RATIO = 1e-5;
const MIN_CANDIDATE_RISE_DECIBELS = 1.5;
/** Band power below this fraction of the loudest hit's power is treated as background. */
const SPECTRUM_FLOOR_RATIO = 1e-6;
/** The mean rise per band that a hit needs at sensitivity 0 and at `MAX_SENSITIVITY`; geometric between them. */
const RISE_DECIBELS = { atMin: 9, atMax: 0.3 };
/** How far a hit may lie below the loudest one at sensitivity 0 and at `MAX_SENSITIVITY`. */
const RANGE_DECIBELS = { atMin: 4, atMax: 80 };

export interface Transient {
  frame: number;
  /** The lowest sensitivity that finds it; negative for the most prominent hits. */
  minSensitivity: number;
  /** The loudness that the hit adds to each band. Hits of one drum have similar values. */
  bandRises: number[];
}

interface Analysis {
  bands: Float64Array[];
  /** The energy per hop that is added to every window. */
  floor: number;
  attackHops: number;
  backgroundHops: number;
}

/** Returns the largest energy ratio, among the bands, of the window after `hop` to the window before it. */
function measureRise({ bands, floor, attackHops, backgroundHops }: Analysis, hop: number): number {
  let maxRatio = 0;
  for (let index = 0; index < bands.length; index++) {
    const band = bands[index];
    const attack = (band[hop + attackHops] - band[hop]) / attackHops;
    const background = (band[hop] - band[hop - backgroundHops]) / backgroundHops;
    // The low band's energy ripples with its waveform, by up to a factor of two.
    const ratio = (attack + floor) / (background + floor) / (index === 0 ? 2 : 1);
    if (ratio > maxRatio) maxRatio = ratio;
  }
  return maxRatio;
}

/** Returns the hop near `centerHop` at which an upward step of the bands' variance is most likely. */
function locateAttack({ bands, floor, attackHops, backgroundHops }: Analysis, centerHop: number): number {
  const startHop = centerHop - backgroundHops;
  const endHop = centerHop + attackHops;
  let best = { hop: centerHop, likelihood: 0 };
  for (let hop = centerHop - attackHops; hop < endHop; hop++) {
    let likelihood = 0;
    for (let index = 0; index < bands.length; index++) {
      const band = bands[index];
      const before = (band[hop] - band[startHop]) / (hop - startHop) + floor;
      const after = (band[endHop] - band[hop]) / (endHop - hop) + floor;
      const overall = (band[endHop] - band[startHop]) / (endHop - startHop) + floor;
      if (after <= before) continue;
      // A wider band has more independent values per hop.
      likelihood +=
        [0.05, 0.5, 1][index] *
        ((hop - startHop) * Math.log(overall / before) + (endHop - hop) * Math.log(overall / after));
    }
    if (likelihood > best.likelihood) best = { hop, likelihood };
  }
  return best.hop;
}

/** Returns the cut frame of each candidate, ascending. A candidate at the very start is left out. */
async function findCandidateFrames(source: PcmSource, task: TaskOptions): Promise<number[]> {
  const { hopFrames, hopCount, cumulativeBands: bands } = await measureBandEnergy(source, task);
  const convertToHops = (milliseconds: number) =>
    Math.max(1, Math.round((milliseconds * source.sampleRate) / 1000 / hopFrames));
  const [stepHops, attackHops, backgroundHops] = [SCAN_STEP_MS, ATTACK_WINDOW_MS, BACKGROUND_WINDOW_MS].map(
    convertToHops,
  );
  const floor = (FLOOR_RATIO * sumBy(bands, (band) => band[hopCount])) / hopCount;
  const stepCount = Math.floor((hopCount - attackHops - backgroundHops) / stepHops);
  if (stepCount <= 0 || floor < 1e-20) return [];

  const analysis = { bands, floor, attackHops, backgroundHops };
  const rises = new Float32Array(stepCount);
  for (let step = 0; step < stepCount; step++) {
    if (step % 2048 === 0) await yieldIfDue(task.signal);
    rises[step] = measureRise(analysis, backgroundHops + step * stepHops);
  }

  const spacingSteps = Math.round(convertToHops(MIN_SPACING_MS) / stepHops);
  const minRise = 10 ** (MIN_CANDIDATE_RISE_DECIBELS / 10);
  const frames: number[] = [];
  for (let step = 0; step < stepCount; step++) {
    const rise = rises[step];
    if (rise < minRise) continue;
    if (rise < measurePeak(rises, Math.max(0, step - spacingSteps), Math.min(stepCount, step + spacingSteps))) continue;
    const hop = locateAttack(analysis, backgroundHops + step * stepHops);
    if (hop >= convertToHops(MIN_SPACING_MS))
      frames.push(Math.round(hop * hopFrames - (CUT_LEAD_MS * source.sampleRate) / 1000));
    step += spacingSteps;
    await yieldIfDue(task.signal);
  }
  return frames;
}

/** Finds every hit that some sensitivity accepts, the most prominent first. A hit at the very start is left out. */
export async function detectTransients(source: PcmSource, task: TaskOptions = {}): Promise<Transient[]> {
  // The hit at frame 0 is measured because it may be the loudest.
  const frames = [0, ...(await findCandidateFrames(source, createSubtask(task, 0, 2)))];
  const { measureHit, bandWeights } = createHitAnalyzer(source);
  const spectra: HitSpectrum[] = [];
  const powers: number[] = [];
  for (const frame of frames) {
    await yieldIfDue(task.signal);
    const spectrum = await measureHit(frame);
    spectra.push(spectrum);
    powers.push(sumBy(spectrum.attack, Number));
    createSubtask(task, 1, 2).onProgress?.(spectra.length / frames.length);
  }

  const maxPower = measurePeak(powers);
  const floor = SPECTRUM_FLOOR_RATIO * maxPower;
  const transients: Transient[] = [];
  for (let index = 1; index < frames.length; index++) {
    const { attack, background } = spectra[index];
    const weightedRises = attack.map(
      (power, band) => bandWeights[band] * Math.max(0, 10 * Math.log10((power + floor) / (background[band] + floor))),
    );
    const minSensitivity = getMinSensitivity(sumBy(weightedRises, Number), 10 * Math.log10(maxPower / powers[index]));
    if (minSensitivity <= MAX_SENSITIVITY) {
      const bandRises = attack.map((power, band) => Math.max(0, power ** 0.25 - background[band] ** 0.25));
      transients.push({ frame: frames[index], minSensitivity, bandRises });
    }
    await yieldIfDue(task.signal);
  }
  return transients.sort((first, second) => first.minSensitivity - second.minSensitivity);
}

function getMinSensitivity(riseDecibels: number, decibelsBelowLoudest: number): number {
  const riseFraction =
    Math.log(riseDecibels / RISE_DECIBELS.atMin) / Math.log(RISE_DECIBELS.atMax / RISE_DECIBELS.atMin);
  const rangeFraction = (decibelsBelowLoudest - RANGE_DECIBELS.atMin) / (RANGE_DECIBELS.atMax - RANGE_DECIBELS.atMin);
  return MAX_SENSITIVITY * Math.max(riseFraction, rangeFraction);
}

/** Returns the cuts of the transients that `sensitivity` finds, reduced to the `maxCount` most prominent. */
export function selectTransientCuts(transients: readonly Transient[], sensitivity: number, maxCount: number) {
  const frames = transients
    .slice(0, maxCount + 1)
    .filter((transient) => transient.minSensitivity <= sensitivity)
    .map((transient) => transient.frame);
  return {
    cuts: frames.slice(0, maxCount).sort((first, second) => first - second),
    hasOmittedHits: frames.length > maxCount,
  };
}
