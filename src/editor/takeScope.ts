import { isOnRow, type NoteRow } from '@/src/edits/noteSteps';
import type { NoteEvent } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import { getPassNotes } from '@/src/sequencing/barNotes';
import type { TickRange } from '@/src/sequencing/ticks';

/** A pad that is held in Erase. */
export interface ErasedPad extends NoteRow {
  trackId: string;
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

/** Returns the notes in `range` of a pass through `loopRange` that are removed when the playhead passes them. */
export function listErasableNotes(song: Song, scope: EraseScope, range: TickRange, loopRange: TickRange): NoteEvent[] {
  const listPlayedNotes = (notes: readonly NoteEvent[]) => getPassNotes(song.project, notes, range, loopRange);
  const padNotes = [...scope.erasedPads].flatMap(({ trackId, ...row }) =>
    listPlayedNotes(getTrackNotes(song, trackId)).filter((note) => isOnRow(note, row)),
  );
  if (!scope.replacePass) return padNotes;
  // A note that was added or moved into `range` during the pass is not replaced.
  const { trackId, previousNotes } = scope.replacePass;
  const previousIds = new Set(listPlayedNotes(previousNotes).map((note) => note.id));
  return [...listPlayedNotes(getTrackNotes(song, trackId)).filter((note) => previousIds.has(note.id)), ...padNotes];
}
