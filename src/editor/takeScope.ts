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

/** A note that was added or moved into `range` during the pass is not replaced. */
function listReplacedNotes(song: Song, { trackId, previousNotes }: ReplacePass, range: TickRange): NoteEvent[] {
  const previousIds = new Set(getNotesInRange(previousNotes, range).map((note) => note.id));
  return getNotesInRange(getTrackNotes(song, trackId), range).filter((note) => previousIds.has(note.id));
}

/** Returns the notes with a stored tick in `range` that are removed when the playhead passes them. */
export function listErasableNotes(song: Song, { replacePass, erasedPads }: EraseScope, range: TickRange): NoteEvent[] {
  const padNotes = [...erasedPads].flatMap(({ trackId, padIndex, pitch }) =>
    getNotesInRange(getTrackNotes(song, trackId), range).filter(
      (note) => note.padIndex === padIndex && (pitch === null || note.pitch === pitch),
    ),
  );
  return replacePass ? [...listReplacedNotes(song, replacePass, range), ...padNotes] : padNotes;
}
