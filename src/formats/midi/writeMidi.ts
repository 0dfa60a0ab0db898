import { strFromU8, strToU8 } from 'fflate';
import { writeMidi as encodeMidiData, type MidiEvent } from 'midi-file';

import { TICKS_PER_QUARTER } from '@/src/model/limits';
import type { BarRange, Project, Track } from '@/src/model/project';
import { getAudibleTracks, getTrackNotes, type Song } from '@/src/model/song';
import { getNoteKey } from '@/src/sequencing/notes';
import { listSoundingNotes } from '@/src/sequencing/soundingNotes';
import { createSwingMapping } from '@/src/sequencing/swing';
import { countBars, getBarTicks, getTickRange, type TickRange } from '@/src/sequencing/ticks';
import { clamp } from '@/src/utils/math';
import { sortNearlyOrdered } from '@/src/utils/sorting';
import { yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { concatBytes, createDataView } from '../bytes';
import { createAnnotationEvent } from './midiAnnotations';
import {
  CHANNELS_PER_PORT,
  CHUNK_HEADER_BYTES,
  CHUNK_LENGTH_OFFSET,
  FILE_HEADER_BYTES,
  FIRST_PAD_NOTE,
  MELODY_ROOT_NOTE,
  MICROSECONDS_PER_MINUTE,
} from './midiConstants';

const HEADER = { format: 1, numTracks: 0, ticksPerBeat: TICKS_PER_QUARTER } as const;
const EVENTS_PER_BATCH = 64;
const CLOCKS_PER_WHOLE_NOTE = 96;

/* Until `encodeTrack` converts it, the `deltaTime` of an event holds its absolute tick. */

/** midi-file writes one byte per character, so it is given the UTF-8 bytes as Latin-1 text. */
const encodeText = (text: string) => strFromU8(strToU8(text), true);

const encodeFile = (tracks: MidiEvent[][]) => new Uint8Array(encodeMidiData({ header: HEADER, tracks }));

const compareEvents = (first: MidiEvent, second: MidiEvent) => first.deltaTime - second.deltaTime;

/** Returns the chunk of ordered `events`. They are encoded in batches, because midi-file takes quadratic time. */
async function encodeTrack(
  name: string,
  events: MidiEvent[],
  endTick: number,
  signal?: AbortSignal,
): Promise<Uint8Array> {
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
    .flatMap((section): MidiEvent[] => {
      const bars = { fromBar: Math.max(section.fromBar, fromBar), toBar: Math.min(section.toBar, toBar) };
      const deltaTime = (bars.fromBar - fromBar) * getBarTicks(timeSignature);
      return [
        { type: 'marker', deltaTime, text: encodeText(section.name) },
        createAnnotationEvent(deltaTime, 'sectionLength', countBars(bars)),
      ];
    })
    .sort(compareEvents);
  return [
    { type: 'timeSignature', deltaTime: 0, numerator, denominator, metronome, thirtyseconds: 8 },
    { type: 'setTempo', deltaTime: 0, microsecondsPerBeat: Math.round(MICROSECONDS_PER_MINUTE / bpm) },
    ...markers,
  ];
}

/** A note-on or note-off. `melodyPadIndex` is null if the note number selects the pad. */
type NoteMessage = MidiEvent & { melodyPadIndex: number | null };

/** Returns the note events of `track` in order. A pad with any pitched note on the track is written as a melody. */
function listNoteEvents(song: Song, track: Track, channel: number, range: TickRange): NoteMessage[] {
  const { applySwing } = createSwingMapping(song.project);
  const lastTick = range.endTick - range.startTick;
  const pitchedNotes = getTrackNotes(song, track.id).filter((note) => note.pitch !== 0);
  const melodyPadIndexes = new Set(pitchedNotes.map((note) => note.padIndex));
  const convertTick = (tick: number, bypassSwing: boolean) =>
    Math.round(bypassSwing ? tick : applySwing(tick)) - range.startTick;
  const onsets = listSoundingNotes(song, track, range).map((note) => ({
    note,
    onTick: Math.min(convertTick(note.tick, note.bypassSwing), lastTick - 1),
  }));
  // Swing can move a note past one that bypasses it.
  sortNearlyOrdered(onsets, (first, second) => first.onTick - second.onTick);
  const events: NoteMessage[] = [];
  const lastNoteOffs = new Map<number, MidiEvent>();
  for (const { note, onTick } of onsets) {
    const { tick, durationTicks, padIndex, pitch, velocity, bypassSwing } = note;
    const offTick = clamp(convertTick(tick + durationTicks, bypassSwing), onTick + 1, lastTick);
    const melodyPadIndex = melodyPadIndexes.has(padIndex) ? padIndex : null;
    const noteNumber = melodyPadIndex === null ? FIRST_PAD_NOTE + padIndex : MELODY_ROOT_NOTE + pitch;
    // The note-off of an overlapping note with the same pad and pitch would end this note in the receiver.
    const previousNoteOff = lastNoteOffs.get(getNoteKey(note));
    if (previousNoteOff) previousNoteOff.deltaTime = Math.min(previousNoteOff.deltaTime, onTick);
    const noteOff: NoteMessage = {
      type: 'noteOff',
      deltaTime: offTick,
      channel,
      noteNumber,
      velocity: 0,
      melodyPadIndex,
    };
    lastNoteOffs.set(getNoteKey(note), noteOff);
    events.push({ type: 'noteOn', deltaTime: onTick, channel, noteNumber, velocity, melodyPadIndex }, noteOff);
  }
  return sortNearlyOrdered(events, compareEvents);
}

/** Precedes each of `messages` whose `melodyPadIndex` differs from the previous one's with an annotation. */
function annotateMelodies(messages: NoteMessage[]): MidiEvent[] {
  const events: MidiEvent[] = [];
  let padIndex: number | null = null;
  for (const message of messages) {
    if (message.melodyPadIndex !== padIndex) {
      padIndex = message.melodyPadIndex;
      events.push(
        createAnnotationEvent(message.deltaTime, padIndex === null ? 'padNotes' : 'melodyPad', padIndex ?? 0),
      );
    }
    events.push(message);
  }
  return events;
}

/**
 * Encodes `bars` of `song` as a type 1 file: a tempo track, then one track per Track on its own port and channel.
 * It holds the notes that sound: swing is applied, and inaudible tracks and muted pads are left out.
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
    const channel = index % CHANNELS_PER_PORT;
    const events = audibleTracks.includes(track) ? annotateMelodies(listNoteEvents(song, track, channel, range)) : [];
    events.unshift({ type: 'portPrefix', deltaTime: 0, port: Math.floor(index / CHANNELS_PER_PORT) });
    chunks.push(await encodeTrack(track.name, events, endTick, task.signal));
    task.onProgress?.((index + 1) / tracks.length);
  }
  return concatBytes(encodeFile(chunks.map(() => [])).subarray(0, FILE_HEADER_BYTES), ...chunks);
}
