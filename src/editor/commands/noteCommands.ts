import { clearTrackBars, copyTrackBars, pasteTrackBars } from '@/src/edits/barClips';
import { pasteNotes, type NoteClip } from '@/src/edits/noteClips';
import {
  offsetNotes,
  offsetVelocity,
  removeNotes,
  replaceNotes,
  resizeNotes,
  setVelocity,
  upsertNotes,
} from '@/src/edits/noteEdits';
import { setTrackNotes } from '@/src/edits/notes';
import { paintSteps } from '@/src/edits/noteSteps';
import { quantizeNotes, unquantizeNotes } from '@/src/edits/quantize';
import type { BarRange, NoteEvent } from '@/src/model/project';

import { bindEdit, type CommandContext } from './commandContext';

export function createNoteCommands({ history }: CommandContext) {
  const { applyEdit, applyAsyncEdit, applyGestureEdit } = history;
  return {
    addNote: (note: NoteEvent) => applyEdit((song) => upsertNotes(song, note.trackId, [note])),
    deleteNotes: bindEdit(applyEdit, removeNotes),
    clearTrackNotes: (trackId: string) => applyEdit((song) => setTrackNotes(song, trackId, [])),
    setVelocity: bindEdit(applyEdit, setVelocity),
    offsetVelocity: bindEdit(applyEdit, offsetVelocity),
    offsetNotes: bindEdit(applyEdit, offsetNotes),
    /** Ends the first of `notes` near `endTick`, and changes the length of the others by as much. */
    resizeNotes: (trackId: string, notes: readonly NoteEvent[], endTick: number) =>
      applyEdit((song) => upsertNotes(song, trackId, resizeNotes(song.project, notes, notes[0], endTick))),
    quantizeNotes: (trackId: string, notes: readonly NoteEvent[], strength: number) =>
      applyEdit((song) => upsertNotes(song, trackId, quantizeNotes(song.project, notes, strength))),
    unquantizeNotes: (trackId: string, notes: readonly NoteEvent[]) =>
      applyEdit((song) => upsertNotes(song, trackId, unquantizeNotes(song.project, notes))),
    /** Returns the copies. */
    pasteNotes(trackId: string, clip: NoteClip, stepTick: number): NoteEvent[] {
      const { song, copies } = pasteNotes(history.getState(), trackId, clip, stepTick);
      applyEdit(() => song);
      return copies;
    },

    /** Changes nothing. */
    copyTrackBars: (trackId: string, bars: BarRange) => copyTrackBars(history.getState(), trackId, bars),
    pasteTrackBars: bindEdit(applyAsyncEdit, pasteTrackBars),
    clearTrackBars: bindEdit(applyEdit, clearTrackBars),

    // Each of these is one update of a drag, which `endGesture` ends.
    paintSteps: bindEdit(applyGestureEdit, paintSteps),
    eraseNotes: bindEdit(applyGestureEdit, removeNotes),
    dragVelocity: bindEdit(applyGestureEdit, setVelocity),
    dragNotes: bindEdit(applyGestureEdit, upsertNotes),
    dropNotes: bindEdit(applyGestureEdit, replaceNotes),
  };
}
