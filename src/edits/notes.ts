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

/** Adds `notes` of one track, each in place of any notes with its pad, pitch and tick. They should be close in time. */
export function insertNotes(song: Song, trackId: string, notes: readonly NoteEvent[]): Song {
  const trackNotes = getTrackNotes(song, trackId).slice();
  const ticks = notes.map((note) => note.tick);
  const startIndex = findFirstNoteIndex(trackNotes, Math.min(...ticks));
  const nearbyNotes = trackNotes.slice(startIndex, findFirstNoteIndex(trackNotes, Math.max(...ticks) + 1));
  const editedNotes = notes.reduce(
    (others, note) => [
      ...others.filter((other) => other.tick !== note.tick || getNoteKey(other) !== getNoteKey(note)),
      note,
    ],
    nearbyNotes,
  );
  trackNotes.splice(startIndex, nearbyNotes.length, ...editedNotes.sort((first, second) => first.tick - second.tick));
  return setTrackNotes(song, trackId, trackNotes);
}

export function insertNote(song: Song, note: NoteEvent): Song {
  return insertNotes(song, note.trackId, [note]);
}
