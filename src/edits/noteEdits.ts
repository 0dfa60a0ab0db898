import { MAX_BAR_COUNT, MAX_PITCH_SEMITONES, MAX_VELOCITY, TICKS_PER_QUARTER } from '@/src/model/limits';
import type { NoteEvent, Project } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import { getStepTicks } from '@/src/sequencing/gridSteps';
import { findFirstNoteIndex, getNoteKey } from '@/src/sequencing/notes';
import { mergeStackedNotes } from '@/src/sequencing/soundingNotes';
import { shouldBypassSwing } from '@/src/sequencing/swing';
import { getBarNumber, getNearestGridTick, getSongTicks } from '@/src/sequencing/ticks';
import { clamp, sumBy } from '@/src/utils/math';

import { setTrackNotes } from './notes';
import { updateProject } from './songEdits';

/** The shortest duration that resizing gives a note with quantize off. */
const MIN_RESIZED_TICKS = 30;

/** Removes the notes of a track that have the ids of `notes`. */
export function removeNotes(song: Song, trackId: string, notes: readonly NoteEvent[]): Song {
  if (notes.length === 0) return song;
  const ids = new Set(notes.map((note) => note.id));
  return setTrackNotes(
    song,
    trackId,
    getTrackNotes(song, trackId).filter((note) => !ids.has(note.id)),
  );
}

/** Merges two lists that are ordered by tick. On one tick, `addedNotes` come last. */
export function mergeNotes(notes: readonly NoteEvent[], addedNotes: readonly NoteEvent[]): NoteEvent[] {
  let index = findFirstNoteIndex(notes, addedNotes[0]?.tick ?? 0);
  const mergedNotes = notes.slice(0, index);
  for (const note of addedNotes) {
    while (index < notes.length && notes[index].tick <= note.tick) mergedNotes.push(notes[index++]);
    mergedNotes.push(note);
  }
  return mergedNotes.concat(notes.slice(index));
}

/** Adds `notes` to a track, each in place of the note with its id, if there is one. */
export function upsertNotes(song: Song, trackId: string, notes: readonly NoteEvent[]): Song {
  if (notes.length === 0) return song;
  const otherNotes = getTrackNotes(removeNotes(song, trackId, notes), trackId);
  const sortedNotes = [...notes].sort((first, second) => first.tick - second.tick);
  return setTrackNotes(song, trackId, mergeNotes(otherNotes, sortedNotes));
}

export function setVelocity(song: Song, trackId: string, notes: readonly NoteEvent[], velocity: number): Song {
  return upsertNotes(
    song,
    trackId,
    notes.map((note) => ({ ...note, velocity })),
  );
}

export function offsetVelocity(song: Song, trackId: string, notes: readonly NoteEvent[], delta: number): Song {
  const changedNotes = notes.map((note) => ({ ...note, velocity: clamp(note.velocity + delta, 1, MAX_VELOCITY) }));
  return upsertNotes(song, trackId, changedNotes);
}

/** Returns the notes of a track that have the pad, pitch and tick of one of `notes`. */
function findCoveredNotes(song: Song, trackId: string, notes: readonly NoteEvent[]): NoteEvent[] {
  const ticksByKey: Record<number, Set<number> | undefined> = {};
  for (const note of notes) (ticksByKey[getNoteKey(note)] ??= new Set()).add(note.tick);
  return getTrackNotes(song, trackId).filter((note) => ticksByKey[getNoteKey(note)]?.has(note.tick));
}

/** As `upsertNotes`, and removes the other notes that `notes` cover. */
export function overwriteNotes(song: Song, trackId: string, notes: readonly NoteEvent[]): Song {
  return upsertNotes(removeNotes(song, trackId, findCoveredNotes(song, trackId, notes)), trackId, notes);
}

/** Replaces each of `notes` with the entry of `changedNotes` at its index. A stack that moves in time becomes one note. */
export function replaceNotes(
  song: Song,
  trackId: string,
  notes: NoteEvent[],
  changedNotes: readonly NoteEvent[],
): Song {
  const soundingNotes = new Set(mergeStackedNotes(notes));
  const keptNotes = changedNotes.filter(
    ({ tick }, index) => tick === notes[index].tick || soundingNotes.has(notes[index]),
  );
  return overwriteNotes(removeNotes(song, trackId, notes), trackId, keptNotes);
}

/** Rounds `deltaTicks` to whole steps and limits it so that `notes`, ordered by tick, stay on steps of the song. */
export function getMoveDelta(project: Project, notes: readonly NoteEvent[], deltaTicks: number): number {
  const unitTicks = project.quantize === 'off' ? 1 : getStepTicks(project);
  const minUnits = -Math.round(notes[0].tick / unitTicks);
  const maxUnits = Math.max(0, Math.round((getSongTicks(project) - notes[notes.length - 1].tick) / unitTicks) - 1);
  return Math.max(minUnits, Math.min(maxUnits, Math.round(deltaTicks / unitTicks))) * unitTicks;
}

/** Returns `note` as moved in time by hand, which resets its `origTick`. An early note on the first step stops at 0. */
export function moveNote({ quantize, swingGrid }: Project, note: NoteEvent, deltaTicks: number): NoteEvent {
  if (deltaTicks === 0) return note;
  const tick = Math.max(0, note.tick + deltaTicks);
  const isNewTriplet = shouldBypassSwing(quantize, swingGrid, 'note') && deltaTicks % TICKS_PER_QUARTER !== 0;
  return { ...note, tick, origTick: tick, bypassSwing: note.bypassSwing || isNewTriplet };
}

export interface NoteOffset {
  stepCount?: number;
  semitones?: number;
}

/** Moves `notes` by the first multiple of `offset` at which they cover no other note. Without one, nothing changes. */
export function offsetNotes(song: Song, trackId: string, notes: NoteEvent[], offset: NoteOffset): Song {
  const { project } = song;
  const { stepCount = 0, semitones = 0 } = offset;
  if (notes.length === 0 || (stepCount === 0 && semitones === 0)) return song;
  const remainingSong = removeNotes(song, trackId, notes);
  for (let multiple = 1; ; multiple++) {
    const deltaTicks = multiple * stepCount * getStepTicks(project);
    if (getMoveDelta(project, notes, deltaTicks) !== deltaTicks) return song;
    const movedNotes = notes.map((note) => ({
      ...moveNote(project, note, deltaTicks),
      pitch: note.pitch + multiple * semitones,
    }));
    if (movedNotes.some(({ pitch }) => Math.abs(pitch) > MAX_PITCH_SEMITONES)) return song;
    if (findCoveredNotes(remainingSong, trackId, movedNotes).length === 0) {
      return replaceNotes(song, trackId, notes, movedNotes);
    }
  }
}

/** Ends `anchorNote` on the grid line nearest to `endTick`, and changes the length of all `notes` by as much. */
export function resizeNotes(
  project: Project,
  notes: readonly NoteEvent[],
  anchorNote: NoteEvent,
  endTick: number,
): NoteEvent[] {
  const { quantize, timeSignature } = project;
  const deltaTicks = getNearestGridTick(endTick, quantize, timeSignature) - anchorNote.tick - anchorNote.durationTicks;
  const minTicks = quantize === 'off' ? MIN_RESIZED_TICKS : getStepTicks(project);
  return notes.map((note) => ({
    ...note,
    durationTicks: Math.max(Math.min(minTicks, note.durationTicks), Math.round(note.durationTicks + deltaTicks)),
  }));
}

/** Lengthens the song, up to its limit, so that it contains `tick`. */
export function extendSongToTick(song: Song, tick: number): Song {
  const lengthBars = Math.min(MAX_BAR_COUNT, getBarNumber(tick, song.project.timeSignature));
  return lengthBars > song.project.lengthBars ? updateProject(song, { lengthBars }) : song;
}

/** Counts the notes that are silent because they start after the last bar. */
export function countNotesPastEnd(song: Song): number {
  const songTicks = getSongTicks(song.project);
  return sumBy(song.tracks, ({ id }) => {
    const notes = getTrackNotes(song, id);
    return notes.length - findFirstNoteIndex(notes, songTicks);
  });
}

export function extendSongToLastNote(song: Song): Song {
  return extendSongToTick(song, Math.max(...song.tracks.map(({ id }) => getTrackNotes(song, id).at(-1)?.tick ?? 0)));
}
