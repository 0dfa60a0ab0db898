import { CHANNELS_PER_PORT, EVENTS_PER_YIELD, FIRST_PAD_NOTE } from '@/src/formats/midi/midiConstants';
import type { MidiChannel, MidiSequence } from '@/src/formats/midi/readMidi';
import { MAX_BAR_COUNT, MAX_BPM, MAX_TRACK_COUNT, MIN_BPM, PAD_COUNT } from '@/src/model/limits';
import { createName } from '@/src/model/names';
import { timeSignatureSchema, type NoteEvent, type Project } from '@/src/model/project';
import { createTrack, getTrackNotes, type Song } from '@/src/model/song';
import { getBarTicks, getNoteValueTicks } from '@/src/sequencing/ticks';
import { UserError } from '@/src/utils/errors';
import { clamp, roundToMultiple, sumBy } from '@/src/utils/math';
import { yieldIfDue, type TaskOptions } from '@/src/utils/tasks';
import { formatCount } from '@/src/utils/text';

import { createNote } from './notes';
import { setTracks, updateProject } from './songEdits';

const LAST_PAD_NOTE = FIRST_PAD_NOTE + PAD_COUNT - 1;
/** Hardware samplers use notes 35 to 98, so this note plays the last pad in a file without `LAST_PAD_NOTE`. */
const WRAPPED_NOTE = FIRST_PAD_NOTE - 1;
const UNRELEASED_NOTE_TICKS = getNoteValueTicks('1/16');

export interface MidiImportReport {
  trackCount: number;
  noteCount: number;
  /** Notes that no pad plays. */
  skippedNoteCount: number;
  /** Notes 35 that were mapped to pad 63. */
  remappedNoteCount: number;
  skippedTempoChangeCount: number;
  skippedTimeSignatureChangeCount: number;
}

/** Returns the first tempo, clamped to the app's range, and the first time signature, if the app supports it. */
export function getMidiTiming({
  tempos,
  timeSignatures,
}: MidiSequence): Partial<Pick<Project, 'bpm' | 'timeSignature'>> {
  const timeSignature = timeSignatureSchema.safeParse(timeSignatures[0]?.value).data;
  return {
    ...(tempos.length > 0 && { bpm: roundToMultiple(clamp(tempos[0].value, MIN_BPM, MAX_BPM), 0.01) }),
    ...(timeSignature && { timeSignature }),
  };
}

function countChanges(events: readonly { value: unknown }[]): number {
  const values = events.map(({ value }) => JSON.stringify(value));
  return values.filter((value, index) => index > 0 && value !== values[index - 1]).length;
}

function getChannelName({ name, index }: MidiChannel): string {
  const portIndex = Math.floor(index / CHANNELS_PER_PORT);
  return name ?? `${portIndex > 0 ? `Port ${portIndex + 1} channel` : 'Channel'} ${(index % CHANNELS_PER_PORT) + 1}`;
}

async function listPlayableChannels({ channels }: MidiSequence, signal?: AbortSignal): Promise<MidiChannel[]> {
  const usesLastNote = channels.some(({ notes }) => notes.some((note) => note.noteNumber === LAST_PAD_NOTE));
  const lowestNote = usesLastNote ? FIRST_PAD_NOTE : WRAPPED_NOTE;
  const playableChannels: MidiChannel[] = [];
  for (const channel of channels) {
    const notes = channel.notes.filter(({ noteNumber }) => noteNumber >= lowestNote && noteNumber <= LAST_PAD_NOTE);
    notes.sort((first, second) => first.startTime - second.startTime);
    if (notes.length > 0) playableChannels.push({ ...channel, notes });
    await yieldIfDue(signal);
  }
  if (playableChannels.length > 0) return playableChannels;
  const detail = channels.length > 0 ? ` from ${FIRST_PAD_NOTE} to ${LAST_PAD_NOTE}, which the pads play` : '';
  throw new UserError('empty-midi', `This MIDI file has no notes${detail}.`);
}

/** Tests whether the only track of `song` is the empty one that a new project starts with. */
function hasOnlyInitialTrack(song: Song): boolean {
  const [{ id, name, kitId }] = song.tracks;
  const isUnchanged = name === createTrack(song.project, 1).name && kitId === song.project.kitId;
  return song.tracks.length === 1 && isUnchanged && getTrackNotes(song, id).length === 0;
}

/** Adds one track per channel of `sequence` from bar 1, and lengthens the song to hold them. */
export async function addMidiTracks(
  song: Song,
  sequence: MidiSequence,
  usesFileTiming: boolean,
  task: TaskOptions = {},
): Promise<{ song: Song; report: MidiImportReport }> {
  const channels = await listPlayableChannels(sequence, task.signal);
  const isNewSong = hasOnlyInitialTrack(song);
  const tracks = isNewSong ? [] : [...song.tracks];
  if (tracks.length + channels.length > MAX_TRACK_COUNT) {
    throw new UserError(
      'track-limit',
      `This file needs ${formatCount(channels.length, 'track')}, but the project has room for ${MAX_TRACK_COUNT - tracks.length}. A project holds up to ${MAX_TRACK_COUNT} tracks.`,
    );
  }

  const timing = usesFileTiming ? getMidiTiming(sequence) : {};
  const barTicks = getBarTicks(timing.timeSignature ?? song.project.timeSignature);
  const convertTime = (time: number) => Math.round(time * sequence.tickScale);
  const lastOnsetTick = Math.max(...channels.map(({ notes }) => convertTime(notes[notes.length - 1].startTime)));
  let barCount = Math.floor(lastOnsetTick / barTicks) + 1;
  if (barCount > MAX_BAR_COUNT) {
    throw new UserError('bar-limit', `This file is ${barCount} bars long. A song holds up to ${MAX_BAR_COUNT} bars.`);
  }

  const notesByTrackId = { ...song.notesByTrackId };
  let remappedNoteCount = 0;
  for (const [index, channel] of channels.entries()) {
    const track = createTrack(song.project, tracks.length + 1, createName(getChannelName(channel)));
    const notes: NoteEvent[] = [];
    for (const { noteNumber, velocity, startTime, endTime } of channel.notes) {
      if (notes.length % EVENTS_PER_YIELD === 0) await yieldIfDue(task.signal);
      const tick = convertTime(startTime);
      const endTick = endTime === null ? tick + UNRELEASED_NOTE_TICKS : convertTime(endTime);
      const durationTicks = Math.min(endTick, MAX_BAR_COUNT * barTicks) - tick;
      const padIndex = (noteNumber - FIRST_PAD_NOTE + PAD_COUNT) % PAD_COUNT;
      if (noteNumber === WRAPPED_NOTE) remappedNoteCount++;
      // Rounding keeps a note that rings just past the end of a loop from adding an empty bar.
      barCount = Math.max(barCount, Math.round((tick + durationTicks) / barTicks));
      notes.push(createNote({ trackId: track.id, tick, padIndex, velocity, durationTicks }));
    }
    tracks.push(track);
    notesByTrackId[track.id] = notes;
    task.onProgress?.((index + 1) / channels.length);
  }

  const keepsLength = !isNewSong || song.project.sections.length > 0;
  const lengthBars = Math.max(barCount, keepsLength ? song.project.lengthBars : 1);
  const noteCount = sumBy(channels, ({ notes }) => notes.length);
  return {
    song: updateProject(setTracks({ ...song, notesByTrackId }, tracks), { ...timing, lengthBars }),
    report: {
      trackCount: channels.length,
      noteCount,
      skippedNoteCount: sumBy(sequence.channels, ({ notes }) => notes.length) - noteCount,
      remappedNoteCount,
      skippedTempoChangeCount: countChanges(sequence.tempos),
      skippedTimeSignatureChangeCount: countChanges(sequence.timeSignatures),
    },
  };
}
