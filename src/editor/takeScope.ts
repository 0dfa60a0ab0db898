import type { NoteEvent } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import { getNotesInRange } from '@/src/sequencing/notes';
import type { TickRange } from '@/src/sequencing/ticks';

/** A pad that is held in Erase. A null `pitch` stands for every pitch. */
export interface ErasedPad {
  trackId: string;
  padIndex: number;
  pitch: number | null;
}

/** The pass in which Record replaces the notes that its track had at the first hit. */
export interface ReplacePass {
  trackId: string;
  previousNotes: readonly NoteEvent[];
  passedTickCount: number;
}

/** Everything that a take may remove. */
export interface EraseScope {
  replacePass: ReplacePass | null;
  erasedPads: Set<ErasedPad>;
}

/** Returns the notes with a stored tick in `range` that are removed when the playhead passes them. */
export function listErasableNotes(song: Song, { replacePass, erasedPads }: EraseScope, range: TickRange): NoteEvent[] {
  const padNotes = [...erasedPads].flatMap(({ trackId, padIndex, pitch }) =>
    getNotesInRange(getTrackNotes(song, trackId), range).filter(
      (note) => note.padIndex === padIndex && (pitch === null || note.pitch === pitch),
    ),
  );
  return [...getNotesInRange(replacePass?.previousNotes ?? [], range), ...padNotes];
}
