import type { NoteEvent } from '@/src/model/project';
import { getNotesInRange } from '@/src/sequencing/notes';

import type { GridGeometry } from './gridGeometry';

/** The notes that the grid has rows for, with what is needed to find and draw those in view. */
export interface NoteSource extends ReturnType<typeof summarizeNotes> {
  notes: readonly NoteEvent[];
  selectedIds: ReadonlySet<string>;
}

export function summarizeNotes(notes: readonly NoteEvent[]) {
  /** The largest distance from pitch 0, for each pad that has notes. */
  const pitchLimitsByPad: (number | undefined)[] = [];
  let maxDurationTicks = 0;
  for (const { padIndex, pitch, durationTicks } of notes) {
    pitchLimitsByPad[padIndex] = Math.max(pitchLimitsByPad[padIndex] ?? 0, Math.abs(pitch));
    if (durationTicks > maxDurationTicks) maxDurationTicks = durationTicks;
  }
  return { pitchLimitsByPad, maxDurationTicks };
}

/** Returns the notes on the rows of `geometry` that overlap its steps, ordered by tick. */
export function listVisibleNotes(
  geometry: GridGeometry,
  { notes, selectedIds, maxDurationTicks }: NoteSource,
): NoteEvent[] {
  const { scrollTick, stepTicks, visibleRange, visibleRows } = geometry;
  const searchRange = {
    startTick: scrollTick - Math.max(maxDurationTicks, stepTicks) - stepTicks,
    endTick: visibleRange.endTick + stepTicks,
  };
  return getNotesInRange(notes, searchRange).filter(
    (note) =>
      visibleRows.includes(geometry.getRowIndex(note)) &&
      geometry.getDrawnEndTick(note, selectedIds) > scrollTick - stepTicks,
  );
}
