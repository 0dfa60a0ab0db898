import { PAD_COUNT } from '@/src/model/limits';
import type { NoteEvent } from '@/src/model/project';

import type { TickRange } from './ticks';

/** Returns a number that is equal for notes with the same pad and pitch. With the tick, it identifies a note of a track. */
export function getNoteKey({ padIndex, pitch }: Pick<NoteEvent, 'padIndex' | 'pitch'>): number {
  return pitch * PAD_COUNT + padIndex;
}

/** Returns the index of the first note at or after `tick` by binary search. `notes` is ordered by tick. */
export function findFirstNoteIndex(notes: readonly NoteEvent[], tick: number): number {
  let low = 0;
  let high = notes.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (notes[middle].tick < tick) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the notes that start in `range`. */
export function getNotesInRange(notes: readonly NoteEvent[], range: TickRange): NoteEvent[] {
  return notes.slice(findFirstNoteIndex(notes, range.startTick), findFirstNoteIndex(notes, range.endTick));
}
