import { sumBy } from '@/src/utils/math';
import { yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import type { PcmSource } from './pcm';
import { DEFAULT_SENSITIVITY, detectTransients } from './transients';

/* A loop is taken to be a whole number of 4/4 bars, so its length leaves only a few tempos to choose from. */

export const BEATS_PER_LOOP_BAR = 4;
const MAX_BPM = 200;
/** Of a tempo and its double, the one within half an octave of this is chosen. */
const CENTER_BPM = 111;
const MAX_LOOP_SECONDS = 60;
const MIN_HIT_COUNT = 2;
/** A hit this far from a beat, or from where its repetition is expected, no longer counts. */
const TOLERANCE_BEATS = 0.12;

export interface LoopTempo {
  barCount: number;
  bpm: number;
}

interface Hit {
  /** Fraction of the loop's length. */
  position: number;
  bandRises: number[];
}

export function getLoopBpm(barCount: number, seconds: number): number {
  return (60 * BEATS_PER_LOOP_BAR * barCount) / seconds;
}

function multiplyHits(first: Hit, second: Hit): number {
  return first.bandRises.reduce((sum, rise, band) => sum + rise * second.bandRises[band], 0);
}

function getProximity(distanceBeats: number): number {
  return Math.max(0, 1 - (distanceBeats / TOLERANCE_BEATS) ** 2);
}

/** Returns how much, from 0 to 1, the loop resembles itself `lagBeats` later. */
function measureRepetition(hits: readonly Hit[], beatCount: number, lagBeats: number): number {
  const getBeat = (index: number) => (hits[index % hits.length].position + Math.floor(index / hits.length)) * beatCount;
  let sum = 0;
  let otherIndex = 0;
  for (const [index, hit] of hits.entries()) {
    const expectedBeat = getBeat(index) + lagBeats;
    while (getBeat(otherIndex) + getBeat(otherIndex + 1) < 2 * expectedBeat) otherIndex++;
    sum += getProximity(getBeat(otherIndex) - expectedBeat) * multiplyHits(hit, hits[otherIndex % hits.length]);
  }
  return sum / sumBy(hits, (hit) => multiplyHits(hit, hit));
}

/** Returns the fraction of the beats after the first that have a hit. */
function measureBeatCoverage(hits: readonly Hit[], beatCount: number): number {
  const proximities = new Array<number>(beatCount + 1).fill(0);
  for (const { position } of hits) {
    const beat = Math.round(position * beatCount);
    proximities[beat] = Math.max(proximities[beat], getProximity(position * beatCount - beat));
  }
  return sumBy(proximities.slice(1, -1), Number) / (beatCount - 1);
}

function scoreTempo(hits: readonly Hit[], { barCount, bpm }: LoopTempo): number {
  const beatCount = BEATS_PER_LOOP_BAR * barCount;
  const lagsBeats = [1, 2, BEATS_PER_LOOP_BAR].filter((lagBeats) => lagBeats < beatCount);
  const repetition = sumBy(lagsBeats, (lagBeats) => measureRepetition(hits, beatCount, lagBeats)) / lagsBeats.length;
  // Loops of 1, 2, 4 or 8 bars are the most common, then those of 3, 6 or 12.
  const oddFactor = barCount / (barCount & -barCount);
  const lengthPenalty = oddFactor === 1 ? 0 : oddFactor === 3 ? 0.03 : 0.15;
  return repetition + 0.5 * measureBeatCoverage(hits, beatCount) - lengthPenalty;
}

function listCandidates(seconds: number): LoopTempo[] {
  const candidates: LoopTempo[] = [];
  for (let barCount = 1; getLoopBpm(barCount, seconds) <= MAX_BPM; barCount++) {
    candidates.push({ barCount, bpm: getLoopBpm(barCount, seconds) });
  }
  const centralCandidates = candidates.filter(({ bpm }) => Math.abs(Math.log2(bpm / CENTER_BPM)) <= 0.5);
  return centralCandidates.length > 0 ? centralCandidates : candidates;
}

/** Returns the bar count whose beats fit the hits of `source` best, or null for a one-shot or a whole record. */
export async function estimateTempo(source: PcmSource, task: TaskOptions = {}): Promise<LoopTempo | null> {
  const seconds = source.frameCount / source.sampleRate;
  const candidates = seconds <= MAX_LOOP_SECONDS ? listCandidates(seconds) : [];
  if (candidates.length === 0) return null;
  const hits = (await detectTransients(source, task))
    .filter(({ minSensitivity }) => minSensitivity <= DEFAULT_SENSITIVITY)
    .map(({ frame, bandRises }) => ({ position: frame / source.frameCount, bandRises }))
    .sort((first, second) => first.position - second.position);
  if (hits.length < MIN_HIT_COUNT || hits[hits.length - 1].position < 0.45) return null;

  let best = { tempo: candidates[0], score: -Infinity };
  for (const tempo of candidates) {
    const score = scoreTempo(hits, tempo);
    if (score > best.score) best = { tempo, score };
    await yieldIfDue(task.signal);
  }
  return best.tempo;
}
