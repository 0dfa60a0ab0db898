import type { NoteEvent, Project } from '@/src/model/project';

import { createSwingMapping } from './swing';
import { getNearestGridTick, getNoteValueTicks, isTriplet, type TickRange } from './ticks';

/** A hit at most this early during the count-in is recorded on the first tick. */
const EARLY_HIT_TOLERANCE_TICKS = getNoteValueTicks('1/32');

type NoteTiming = Pick<NoteEvent, 'tick' | 'origTick' | 'bypassSwing'>;

function convertToStoredTick(project: Project, playheadTick: number): number {
  return Math.round(isTriplet(project.quantize) ? playheadTick : createSwingMapping(project).removeSwing(playheadTick));
}

/**
 * Returns the stored timing of a pad hit at `playheadTick`: swing removed, quantized, and wrapped from the end of
 * `loopRange` to its start. Returns null for a hit during the count-in.
 */
export function getRecordedTiming(project: Project, loopRange: TickRange, playheadTick: number): NoteTiming | null {
  const bypassSwing = isTriplet(project.quantize);
  const storedTick = convertToStoredTick(project, playheadTick);
  const tick = getNearestGridTick(storedTick, project.quantize, project.timeSignature);
  if (tick < loopRange.startTick - EARLY_HIT_TOLERANCE_TICKS) return null;
  if (tick < loopRange.startTick || storedTick < loopRange.startTick || storedTick >= loopRange.endTick) {
    return { tick: loopRange.startTick, origTick: loopRange.startTick, bypassSwing };
  }
  return { tick: tick >= loopRange.endTick ? loopRange.startTick : tick, origTick: storedTick, bypassSwing };
}

/** Returns the stored duration of a note that was hit at `playheadTick` and held for `heldTicks` of playhead time. */
export function getRecordedDuration(project: Project, playheadTick: number, heldTicks: number): number {
  return Math.max(
    1,
    convertToStoredTick(project, playheadTick + heldTicks) - convertToStoredTick(project, playheadTick),
  );
}
