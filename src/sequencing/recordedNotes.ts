import type { NoteEvent, Project, QuantizeGrid } from '@/src/model/project';

import { listSteps } from './gridSteps';
import { createSwingMapping, shouldBypassSwing } from './swing';
import { getNearestGridTick, getNoteValueTicks, type TickRange } from './ticks';

/** A hit at most this early during the count-in is recorded on the first tick. */
const EARLY_HIT_TOLERANCE_TICKS = getNoteValueTicks('1/32');
/** The delay of 75 % swing on a 1/4 grid. */
export const MAX_SWING_DELAY_TICKS = getNoteValueTicks('1/8');

export type RepeatRate = Exclude<QuantizeGrid, 'off'>;
type NoteTiming = Pick<NoteEvent, 'tick' | 'origTick' | 'bypassSwing'>;
export type RepeatStep = Pick<NoteEvent, 'tick' | 'durationTicks' | 'bypassSwing'>;

function convertToStoredTick(project: Project, playheadTick: number, bypassSwing: boolean): number {
  return Math.round(bypassSwing ? playheadTick : createSwingMapping(project).removeSwing(playheadTick));
}

/** Returns the playhead tick at which a note sounds. */
export function getPlayedTick(
  project: Project,
  { tick, bypassSwing }: Pick<NoteEvent, 'tick' | 'bypassSwing'>,
): number {
  return bypassSwing ? tick : createSwingMapping(project).applySwing(tick);
}

/** Returns the notes that sound while the playhead passes `passedTicks`. `listNotes` takes a range of stored ticks. */
export function listPassedNotes<Note extends Pick<NoteEvent, 'tick' | 'bypassSwing'>>(
  project: Project,
  { startTick, endTick }: TickRange,
  listNotes: (range: TickRange) => Note[],
): Note[] {
  return listNotes({ startTick: startTick - MAX_SWING_DELAY_TICKS, endTick }).filter((note) => {
    const playedTick = getPlayedTick(project, note);
    return playedTick >= startTick && playedTick < endTick;
  });
}

/**
 * Returns the stored timing of a pad hit at `playheadTick`: swing removed, quantized, and wrapped from the end of
 * `loopRange` to its start. With `repeatRate`, the hit is the nearest step of that rate. Returns null for a hit during
 * the count-in.
 */
export function getRecordedTiming(
  project: Project,
  loopRange: TickRange,
  playheadTick: number,
  repeatRate?: RepeatRate,
): NoteTiming | null {
  const grid = repeatRate ?? project.quantize;
  const bypassSwing = shouldBypassSwing(grid, project.swingGrid, repeatRate ? 'roll' : 'note');
  const storedTick = convertToStoredTick(project, playheadTick, bypassSwing);
  const tick = getNearestGridTick(storedTick, grid, project.timeSignature);
  const origTick = repeatRate ? tick : storedTick;
  if (tick < loopRange.startTick - EARLY_HIT_TOLERANCE_TICKS) return null;
  if (tick < loopRange.startTick || origTick < loopRange.startTick || origTick >= loopRange.endTick) {
    return { tick: loopRange.startTick, origTick: loopRange.startTick, bypassSwing };
  }
  return { tick: tick >= loopRange.endTick ? loopRange.startTick : tick, origTick, bypassSwing };
}

/** Returns the stored duration of a note that was held while the playhead passed `heldTicks`. */
export function getRecordedDuration(project: Project, heldTicks: TickRange, bypassSwing: boolean): number {
  const convertTick = (tick: number) => convertToStoredTick(project, tick, bypassSwing);
  return Math.max(1, convertTick(heldTicks.endTick) - convertTick(heldTicks.startTick));
}

/** Returns the hits of a pad that repeats at `rate`, for the stored ticks in `range`. Each lasts one step. */
export function listRepeatSteps(project: Project, rate: RepeatRate, range: TickRange): RepeatStep[] {
  const bypassSwing = shouldBypassSwing(rate, project.swingGrid, 'roll');
  return listSteps(project, range, getNoteValueTicks(rate))
    .filter((step) => step.startTick >= range.startTick)
    .map(({ startTick, endTick }) => ({ tick: startTick, durationTicks: endTick - startTick, bypassSwing }));
}
