import { strFromU8, strToU8 } from 'fflate';
import { writeMidi as encodeMidiData, type MidiEvent } from 'midi-file';

import { TICKS_PER_QUARTER } from '@/src/model/limits';
import type { BarRange, NoteEvent, Project } from '@/src/model/project';
import { getAudibleTracks, getTrackNotes, type Song } from '@/src/model/song';
import { getNotesInRange } from '@/src/sequencing/notes';
import { createSwingMapping } from '@/src/sequencing/swing';
import { getBarTicks, getTickRange, type TickRange } from '@/src/sequencing/ticks';
import { clamp } from '@/src/utils/math';
import { yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { concatBytes, createDataView } from '../bytes';
import {
  CHANNELS_PER_PORT,
  CHUNK_HEADER_BYTES,
  CHUNK_LENGTH_OFFSET,
  FILE_HEADER_BYTES,
  FIRST_PAD_NOTE,
  MICROSECONDS_PER_MINUTE,
} from './midiConstants';

const HEADER = { format: 1, numTracks: 0, ticksPerBeat: TICKS_PER_QUARTER } as const;
const EVENTS_PER_BATCH = 64;
const CLOCKS_PER_WHOLE_NOTE = 96;

/* Until `encodeTrack` converts it, the `deltaTime` of an event holds its absolute tick. */

/** midi-file writes one byte per character, so it is given the UTF-8 bytes as Latin-1 text. */
const encodeText = (text: string) => strFromU8(strToU8(text), true);

const encodeFile = (tracks: MidiEvent[][]) => new Uint8Array(encodeMidiData({ header: HEADER, tracks }));

/** Returns a track chunk. Events are encoded in batches, because the time that midi-file takes is quadratic in them. */
async function encodeTrack(
  name: string,
  events: MidiEvent[],
  endTick: number,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  events.sort((first, second) => first.deltaTime - second.deltaTime);
  events.unshift({ type: 'trackName', deltaTime: 0, text: encodeText(name) });
  events.push({ type: 'endOfTrack', deltaTime: endTick });
  for (let index = events.length - 1; index > 0; index--) events[index].deltaTime -= events[index - 1].deltaTime;
  const parts = [encodeFile([[]]).subarray(FILE_HEADER_BYTES)];
  for (let index = 0; index < events.length; index += EVENTS_PER_BATCH) {
    await yieldIfDue(signal);
    parts.push(
      encodeFile([events.slice(index, index + EVENTS_PER_BATCH)]).subarray(FILE_HEADER_BYTES + CHUNK_HEADER_BYTES),
    );
  }
  const chunk = concatBytes(...parts);
  createDataView(chunk).setUint32(CHUNK_LENGTH_OFFSET, chunk.length - CHUNK_HEADER_BYTES);
  return chunk;
}

function listTempoEvents({ bpm, timeSignature, sections }: Project, { fromBar, toBar }: BarRange): MidiEvent[] {
  const { num: numerator, den: denominator } = timeSignature;
  const metronome = CLOCKS_PER_WHOLE_NOTE / denominator;
  const markers = sections
    .filter((section) => section.toBar >= fromBar && section.fromBar <= toBar)
    .map((section): MidiEvent => {
      const deltaTime = Math.max(0, section.fromBar - fromBar) * getBarTicks(timeSignature);
      return { type: 'marker', deltaTime, text: encodeText(section.name) };
    });
  return [
    { type: 'timeSignature', deltaTime: 0, numerator, denominator, metronome, thirtyseconds: 8 },
    { type: 'setTempo', deltaTime: 0, microsecondsPerBeat: Math.round(MICROSECONDS_PER_MINUTE / bpm) },
    ...markers,
  ];
}

function listNoteEvents(project: Project, notes: readonly NoteEvent[], channel: number, range: TickRange): MidiEvent[] {
  const { applySwing } = createSwingMapping(project);
  const lastTick = range.endTick - range.startTick;
  const events: MidiEvent[] = [];
  const lastNoteOffs: (MidiEvent | undefined)[] = [];
  for (const { tick, durationTicks, padIndex, velocity, bypassSwing } of notes) {
    const convertTick = (value: number) => Math.round(bypassSwing ? value : applySwing(value)) - range.startTick;
    const onTick = Math.min(convertTick(tick), lastTick - 1);
    const offTick = clamp(convertTick(tick + durationTicks), onTick + 1, lastTick);
    const noteNumber = FIRST_PAD_NOTE + padIndex;
    // The note-off of an overlapping note on the same pad would end this note in the receiver.
    const previousNoteOff = lastNoteOffs[padIndex];
    if (previousNoteOff) previousNoteOff.deltaTime = Math.min(previousNoteOff.deltaTime, onTick);
    const noteOff: MidiEvent = { type: 'noteOff', deltaTime: offTick, channel, noteNumber, velocity: 0 };
    lastNoteOffs[padIndex] = noteOff;
    events.push({ type: 'noteOn', deltaTime: onTick, channel, noteNumber, velocity }, noteOff);
  }
  return events;
}

/**
 * Encodes `bars` of `song` as a type 1 file: a tempo track, then one track per Track on its own port and channel.
 * Swing is applied, and inaudible tracks are empty.
 */
export async function writeMidi(
  song: Song,
  task: TaskOptions = {},
  bars: BarRange = { fromBar: 1, toBar: song.project.lengthBars },
): Promise<Uint8Array> {
  const { project, tracks } = song;
  const range = getTickRange(bars, project.timeSignature);
  const endTick = range.endTick - range.startTick;
  const audibleTracks = getAudibleTracks(tracks);
  const chunks = [await encodeTrack(project.name, listTempoEvents(project, bars), endTick)];
  for (const [index, track] of tracks.entries()) {
    const notes = audibleTracks.includes(track) ? getNotesInRange(getTrackNotes(song, track.id), range) : [];
    const events = listNoteEvents(project, notes, index % CHANNELS_PER_PORT, range);
    events.unshift({ type: 'portPrefix', deltaTime: 0, port: Math.floor(index / CHANNELS_PER_PORT) });
    chunks.push(await encodeTrack(track.name, events, endTick, task.signal));
    task.onProgress?.((index + 1) / tracks.length);
  }
  return concatBytes(encodeFile(chunks.map(() => [])).subarray(0, FILE_HEADER_BYTES), ...chunks);
}
