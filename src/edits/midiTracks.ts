import { CHANNELS_PER_PORT, EVENTS_PER_YIELD } from '@/src/formats/midi/midiConstants';
import type { MidiChannel, MidiSequence } from '@/src/formats/midi/readMidi';
import { MAX_BAR_COUNT, MAX_TRACK_COUNT } from '@/src/model/limits';
import { createUniqueName } from '@/src/model/names';
import type { NoteEvent } from '@/src/model/project';
import { createTrack, getTrackNotes, type Song } from '@/src/model/song';
import { getBarTicks, getNoteValueTicks } from '@/src/sequencing/ticks';
import { UserError } from '@/src/utils/errors';
import { sumBy } from '@/src/utils/math';
import { sortNearlyOrdered } from '@/src/utils/sorting';
import { yieldIfDue, type TaskOptions } from '@/src/utils/tasks';
import { formatCount } from '@/src/utils/text';

import { createTimingConverter, listMidiParts, type MidiPart } from './midiNotes';
import { countMidiBars, getMidiTiming, isBlankSong, listMidiSections } from './midiStructure';
import { createNote } from './notes';
import { setTracks, updateProject } from './songEdits';

const UNRELEASED_NOTE_TICKS = getNoteValueTicks('1/16');

export interface MidiImportOptions {
  /** Applies `getMidiTiming` to the song. */
  usesFileTiming: boolean;
  /** Plays the file as a melody on this pad. The new tracks play its kit. */
  melodyPad?: { kitId: string; padIndex: number };
}

export interface MidiImportReport extends Pick<MidiPart, 'remappedNoteCount' | 'transposedNoteCount'> {
  trackCount: number;
  noteCount: number;
  sectionCount: number;
  /** Notes that no pad plays. */
  skippedNoteCount: number;
  skippedTempoChangeCount: number;
  skippedTimeSignatureChangeCount: number;
}

function countChanges(events: readonly { value: unknown }[]): number {
  const values = events.map(({ value }) => JSON.stringify(value));
  return values.filter((value, index) => index > 0 && value !== values[index - 1]).length;
}

function createReport(sequence: MidiSequence, parts: readonly MidiPart[], sectionCount: number): MidiImportReport {
  const noteCount = sumBy(parts, ({ notes }) => notes.length);
  return {
    trackCount: parts.length,
    noteCount,
    sectionCount,
    skippedNoteCount: sumBy(sequence.channels, ({ notes }) => notes.length) - noteCount,
    remappedNoteCount: sumBy(parts, (part) => part.remappedNoteCount),
    transposedNoteCount: sumBy(parts, (part) => part.transposedNoteCount),
    skippedTempoChangeCount: countChanges(sequence.tempos),
    skippedTimeSignatureChangeCount: countChanges(sequence.timeSignatures),
  };
}

function getChannelName({ name, index }: MidiChannel): string {
  const portIndex = Math.floor(index / CHANNELS_PER_PORT);
  return name ?? `${portIndex > 0 ? `Port ${portIndex + 1} channel` : 'Channel'} ${(index % CHANNELS_PER_PORT) + 1}`;
}

/** Tests whether the only track of `song` is the empty one that a new project starts with. */
function hasOnlyInitialTrack(song: Song): boolean {
  const [{ id, name, kitId }] = song.tracks;
  const isUnchanged = name === createTrack(song.project, 1).name && kitId === song.project.kitId;
  return song.tracks.length === 1 && isUnchanged && getTrackNotes(song, id).length === 0;
}

/**
 * Adds one track per channel of `sequence` from bar 1, and lengthens the song to hold them. A blank song also takes the
 * file's empty last bars and its markers.
 */
export async function addMidiTracks(
  song: Song,
  sequence: MidiSequence,
  { usesFileTiming, melodyPad }: MidiImportOptions,
  task: TaskOptions = {},
): Promise<{ song: Song; report: MidiImportReport }> {
  const parts = await listMidiParts(sequence, melodyPad?.padIndex, task.signal);
  const tracks = hasOnlyInitialTrack(song) ? [] : [...song.tracks];
  if (tracks.length + parts.length > MAX_TRACK_COUNT) {
    throw new UserError(
      'track-limit',
      `This file needs ${formatCount(parts.length, 'track')}, but the project has room for ${MAX_TRACK_COUNT - tracks.length}. A project holds up to ${MAX_TRACK_COUNT} tracks.`,
    );
  }

  const project = { ...song.project, ...(usesFileTiming && getMidiTiming(song, sequence)) };
  const barTicks = getBarTicks(project.timeSignature);
  const convertTime = (time: number) => Math.round(time * sequence.tickScale);
  const lastOnsetTime = Math.max(...parts.map(({ notes }) => notes[notes.length - 1].source.startTime));
  let barCount = Math.floor(convertTime(lastOnsetTime) / barTicks) + 1;
  if (barCount > MAX_BAR_COUNT) {
    throw new UserError('bar-limit', `This file is ${barCount} bars long. A song holds up to ${MAX_BAR_COUNT} bars.`);
  }

  const convertTiming = createTimingConverter(project);
  const notesByTrackId = { ...song.notesByTrackId };
  for (const [index, part] of parts.entries()) {
    const name = createUniqueName(
      getChannelName(part.channel),
      tracks.map((track) => track.name),
    );
    const track = { ...createTrack(project, tracks.length + 1, name), kitId: melodyPad?.kitId ?? project.kitId };
    const notes: NoteEvent[] = [];
    for (const { source, padIndex, pitch } of part.notes) {
      if (notes.length % EVENTS_PER_YIELD === 0) await yieldIfDue(task.signal);
      const startTick = convertTime(source.startTime);
      const releaseTick = source.endTime === null ? startTick + UNRELEASED_NOTE_TICKS : convertTime(source.endTime);
      const endTick = Math.min(releaseTick, MAX_BAR_COUNT * barTicks);
      // Rounding keeps a note that rings just past the end of a loop from adding an empty bar.
      barCount = Math.max(barCount, Math.round(endTick / barTicks));
      const { tick, durationTicks, bypassSwing } = convertTiming(startTick, endTick);
      const { velocity } = source;
      notes.push(createNote({ trackId: track.id, tick, padIndex, pitch, velocity, durationTicks, bypassSwing }));
    }
    tracks.push(track);
    // Removing swing can move a note before one that bypasses it.
    notesByTrackId[track.id] = sortNearlyOrdered(notes, (first, second) => first.tick - second.tick);
    task.onProgress?.((index + 1) / parts.length);
  }

  const isBlank = isBlankSong(song);
  const fileBarCount = isBlank ? Math.min(MAX_BAR_COUNT, countMidiBars(sequence, project, sequence.endTime)) : 0;
  const keepsLength = !isBlank || !hasOnlyInitialTrack(song);
  project.lengthBars = Math.max(barCount, fileBarCount, keepsLength ? project.lengthBars : 1);
  if (isBlank) project.sections = listMidiSections(sequence, project);
  return {
    song: updateProject(setTracks({ ...song, notesByTrackId }, tracks), project),
    report: createReport(sequence, parts, isBlank ? project.sections.length : 0),
  };
}
