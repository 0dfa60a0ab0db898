import { overwriteNotes, pasteNotes, removeNotes, setSteps, setVelocity, upsertNotes } from '@/src/edits/noteEdits';
import { removeNotesInRange, setTrackNotes } from '@/src/edits/notes';
import { quantizeNotes, unquantizeNotes } from '@/src/edits/quantize';
import type { NoteEvent } from '@/src/model/project';

import { bindEdit, type CommandContext } from './commandContext';

export function createNoteCommands({ history }: CommandContext) {
  const { applyEdit, applyGestureEdit } = history;
  return {
    addNote: (note: NoteEvent) => applyEdit((song) => upsertNotes(song, note.trackId, [note])),
    deleteNotes: bindEdit(applyEdit, removeNotes),
    clearNotesInRange: bindEdit(applyEdit, removeNotesInRange),
    clearTrackNotes: (trackId: string) => applyEdit((song) => setTrackNotes(song, trackId, [])),
    setSteps: bindEdit(applyEdit, setSteps),
    setVelocity: bindEdit(applyEdit, setVelocity),
    quantizeNotes: (trackId: string, notes: readonly NoteEvent[], strength: number) =>
      applyEdit((song) => upsertNotes(song, trackId, quantizeNotes(song.project, notes, strength))),
    unquantizeNotes: (trackId: string, notes: readonly NoteEvent[]) =>
      applyEdit((song) => upsertNotes(song, trackId, unquantizeNotes(notes))),
    /** Returns the copies. */
    pasteNotes(trackId: string, notes: readonly NoteEvent[], stepTick: number): NoteEvent[] {
      const { song, copies } = pasteNotes(history.getState(), trackId, notes, stepTick);
      applyEdit(() => song);
      return copies;
    },

    // Each of these is one update of a drag, which `endGesture` ends.
    paintSteps: bindEdit(applyGestureEdit, setSteps),
    dragVelocity: bindEdit(applyGestureEdit, setVelocity),
    dragNotes: bindEdit(applyGestureEdit, upsertNotes),
    dropNotes: bindEdit(applyGestureEdit, overwriteNotes),
  };
}
