import type { NoteEvent } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import { findFirstNoteIndex, getNoteKey } from '@/src/sequencing/notes';
import { createUuid } from '@/src/utils/uuid';

type NoteFields = Pick<NoteEvent, 'trackId' | 'tick' | 'padIndex' | 'velocity' | 'durationTicks'> & Partial<NoteEvent>;

/** Creates a note with a new id. `origTick` defaults to `tick`. */
export function createNote(fields: NoteFields): NoteEvent {
  const { trackId, tick, padIndex, velocity, durationTicks, origTick = tick, bypassSwing = false, pitch = 0 } = fields;
  return { id: createUuid(), trackId, tick, padIndex, velocity, durationTicks, origTick, bypassSwing, pitch };
}

function cloneNote(note: NoteEvent, id: string, trackId: string, deltaTicks: number): NoteEvent {
  const { padIndex, velocity, durationTicks, bypassSwing, pitch } = note;
  const tick = Math.max(0, note.tick + deltaTicks);
  const origTick = Math.max(0, note.origTick + deltaTicks);
  return { id, trackId, tick, padIndex, velocity, durationTicks, origTick, bypassSwing, pitch };
}

/** Offsets `tick` and `origTick` alike, so that unquantize still works at the new position. Both stop at 0. */
export function shiftNote(note: NoteEvent, deltaTicks: number): NoteEvent {
  return deltaTicks === 0 && note.tick >= 0 ? note : cloneNote(note, note.id, note.trackId, deltaTicks);
}

/** As `shiftNote`, with a new id and on the track `trackId`. */
export function copyNote(note: NoteEvent, trackId: string, deltaTicks: number): NoteEvent {
  return cloneNote(note, createUuid(), trackId, deltaTicks);
}

/** Replaces the notes of a track. `notes` must be ordered by tick. */
export function setTrackNotes(song: Song, trackId: string, notes: readonly NoteEvent[]): Song {
  return { ...song, notesByTrackId: { ...song.notesByTrackId, [trackId]: notes } };
}

/** Adds `note` to its track, in place of any notes with its pad, pitch and tick. */
export function insertNote(song: Song, note: NoteEvent): Song {
  const notes = getTrackNotes(song, note.trackId).slice();
  let index = findFirstNoteIndex(notes, note.tick);
  while (notes[index]?.tick === note.tick) {
    if (getNoteKey(notes[index]) === getNoteKey(note)) notes.splice(index, 1);
    else index++;
  }
  notes.splice(index, 0, note);
  return setTrackNotes(song, note.trackId, notes);
}
