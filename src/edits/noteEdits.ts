import { MAX_BAR_COUNT, TICKS_PER_QUARTER } from '@/src/model/limits';
import type { NoteEvent, Project } from '@/src/model/project';
import { getTrackNotes, type Song } from '@/src/model/song';
import { getStep, getStepTicks } from '@/src/sequencing/gridSteps';
import { findFirstNoteIndex, getNoteKey, getNotesInRange } from '@/src/sequencing/notes';
import {
  getBarNumber,
  getBarTicks,
  getBeatTicks,
  getNearestGridTick,
  getSongTicks,
  isTriplet,
} from '@/src/sequencing/ticks';
import { sumBy } from '@/src/utils/math';

import { copyNote, createNote, setTrackNotes } from './notes';
import { updateProject } from './songEdits';

const ENTERED_VELOCITY = 100;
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

/** Adds `notes` to a track, each in place of the note with its id, if there is one. */
export function upsertNotes(song: Song, trackId: string, notes: readonly NoteEvent[]): Song {
  if (notes.length === 0) return song;
  const otherNotes = getTrackNotes(removeNotes(song, trackId, notes), trackId);
  const mergedNotes: NoteEvent[] = [];
  let index = 0;
  for (const note of [...notes].sort((first, second) => first.tick - second.tick)) {
    while (index < otherNotes.length && otherNotes[index].tick <= note.tick) mergedNotes.push(otherNotes[index++]);
    mergedNotes.push(note);
  }
  return setTrackNotes(song, trackId, mergedNotes.concat(otherNotes.slice(index)));
}

export function setVelocity(song: Song, trackId: string, notes: readonly NoteEvent[], velocity: number): Song {
  return upsertNotes(
    song,
    trackId,
    notes.map((note) => ({ ...note, velocity })),
  );
}

/** As `upsertNotes`, and removes the other notes that have the pad, pitch and tick of one of `notes`. */
export function overwriteNotes(song: Song, trackId: string, notes: readonly NoteEvent[]): Song {
  const ticksByKey: Record<number, Set<number> | undefined> = {};
  for (const note of notes) (ticksByKey[getNoteKey(note)] ??= new Set()).add(note.tick);
  const coveredNotes = getTrackNotes(song, trackId).filter((note) => ticksByKey[getNoteKey(note)]?.has(note.tick));
  return upsertNotes(removeNotes(song, trackId, coveredNotes), trackId, notes);
}

/** Returns the notes that are nearer to the grid line at `stepTick` than to its neighbors. */
export function getStepNotes(project: Project, notes: readonly NoteEvent[], stepTick: number): NoteEvent[] {
  const startTick = (getStep(project, stepTick - 1).startTick + stepTick) / 2;
  return getNotesInRange(notes, { startTick, endTick: (stepTick + getStep(project, stepTick).endTick) / 2 });
}

/** Creates a note of one step, as entered by hand. */
export function createStepNote(project: Project, trackId: string, padIndex: number, tick: number): NoteEvent {
  const timing = { tick, durationTicks: getStepTicks(project), bypassSwing: isTriplet(project.quantize) };
  return createNote({ trackId, padIndex, velocity: ENTERED_VELOCITY, ...timing });
}

/** Fills or empties the steps of a pad that start at `stepTicks`. A step that has a note keeps it when filled. */
export function setSteps(
  song: Song,
  trackId: string,
  padIndex: number,
  stepTicks: readonly number[],
  isOn: boolean,
): Song {
  const getPadNotes = (tick: number) =>
    getStepNotes(song.project, getTrackNotes(song, trackId), tick).filter((note) => note.padIndex === padIndex);
  if (!isOn) return removeNotes(song, trackId, stepTicks.flatMap(getPadNotes));
  const emptyTicks = stepTicks.filter((tick) => getPadNotes(tick).length === 0);
  return upsertNotes(
    song,
    trackId,
    emptyTicks.map((tick) => createStepNote(song.project, trackId, padIndex, tick)),
  );
}

/** Rounds `deltaTicks` to whole steps and limits it so that `notes`, ordered by tick, stay in the song. */
export function getMoveDelta(project: Project, notes: readonly NoteEvent[], deltaTicks: number): number {
  const unitTicks = project.quantize === 'off' ? 1 : getStepTicks(project);
  const minUnits = -Math.floor(notes[0].tick / unitTicks);
  const maxUnits = Math.max(0, Math.ceil((getSongTicks(project) - notes[notes.length - 1].tick) / unitTicks) - 1);
  return Math.max(minUnits, Math.min(maxUnits, Math.round(deltaTicks / unitTicks))) * unitTicks;
}

/** Returns `note` as moved by hand, which resets its `origTick`. */
export function moveNote(project: Project, note: NoteEvent, deltaTicks: number, padIndex: number): NoteEvent {
  if (deltaTicks === 0 && padIndex === note.padIndex) return note;
  const tick = note.tick + deltaTicks;
  const bypassSwing = note.bypassSwing || (isTriplet(project.quantize) && deltaTicks % TICKS_PER_QUARTER !== 0);
  return { ...note, tick, origTick: tick, padIndex, bypassSwing };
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
function extendSongToTick(song: Song, tick: number): Song {
  const lengthBars = Math.min(MAX_BAR_COUNT, getBarNumber(tick, song.project.timeSignature));
  return lengthBars > song.project.lengthBars ? updateProject(song, { lengthBars }) : song;
}

/** Returns the grid line that a paste aligns: the one nearest to the first of `notes`. */
function getAnchorTick(project: Project, notes: readonly NoteEvent[]): number {
  return getStep(project, notes[0].tick + getStepTicks(project) / 2).startTick;
}

/** Copies `notes`, ordered by tick, to a track from `stepTick`, and lengthens the song to hold the copies. */
export function pasteNotes(song: Song, trackId: string, notes: readonly NoteEvent[], stepTick: number) {
  const deltaTicks = stepTick - getAnchorTick(song.project, notes);
  const copies = notes.map((note) => copyNote(note, trackId, deltaTicks));
  return { song: extendSongToTick(overwriteNotes(song, trackId, copies), copies[copies.length - 1].tick), copies };
}

/** Returns where a repeat of `notes` starts: whole beats later, or whole bars if they span more than half a bar. */
export function getRepeatTick(project: Project, notes: readonly NoteEvent[]): number {
  const anchorTick = getAnchorTick(project, notes);
  const spanTicks = Math.max(1, notes[notes.length - 1].tick + 1 - anchorTick);
  const barTicks = getBarTicks(project.timeSignature);
  const unitTicks = spanTicks > barTicks / 2 ? barTicks : getBeatTicks(project.timeSignature);
  return anchorTick + Math.ceil(spanTicks / unitTicks) * unitTicks;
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
