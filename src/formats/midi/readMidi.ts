import { parseMidi, type MidiData, type MidiHeader } from 'midi-file';

import { TICKS_PER_QUARTER } from '@/src/model/limits';
import { UserError } from '@/src/utils/errors';
import { yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { concatBytes } from '../bytes';
import { createCorruptMidiError, splitMidiChunks } from './midiChunks';
import { readMidiTrack, type MidiNote, type MidiTrack, type TimedValue } from './readMidiTrack';
import { applySustainPedal } from './sustainPedal';

const DEFAULT_BPM = 120;

export interface MidiChannel {
  /** `port × 16 + channel`, both counted from 0. */
  index: number;
  /** The names of the track chunks with notes on this channel, if each has a name and notes on no other channel. */
  name: string | null;
  /** Ordered by start time, with the sustain pedal applied. */
  notes: MidiNote[];
}

/** Times are in the file's own ticks, and lists are ordered by time. */
export interface MidiSequence extends Pick<MidiTrack, 'tempos' | 'timeSignatures' | 'markers'> {
  header: MidiHeader;
  /** Converts the file's ticks to the song's. */
  tickScale: number;
  /** The time that every track chunk reaches. Some DAWs end the tempo track with their project, long after the clip. */
  endTime: number;
  /** The channels that have notes, ordered by index. */
  channels: MidiChannel[];
}

function parseChunks(...chunks: Uint8Array[]): MidiData {
  try {
    return parseMidi(concatBytes(...chunks));
  } catch (cause) {
    throw createCorruptMidiError('one of its tracks can’t be read', cause);
  }
}

function getTickScale({ ticksPerBeat, framesPerSecond = 0, ticksPerFrame = 0 }: MidiHeader, bpm: number): number {
  const frameRate = framesPerSecond === 29 ? 29.97 : framesPerSecond;
  const ticksPerQuarter = ticksPerBeat ?? (frameRate * ticksPerFrame * 60) / bpm;
  if (ticksPerQuarter === 0) throw createCorruptMidiError('its time resolution is zero');
  return TICKS_PER_QUARTER / ticksPerQuarter;
}

function mergeByTime<Value>(tracks: MidiTrack[], listValues: (track: MidiTrack) => TimedValue<Value>[]) {
  return tracks.flatMap(listValues).sort((first, second) => first.time - second.time);
}

async function mergeChannel(tracks: MidiTrack[], index: number, signal?: AbortSignal): Promise<MidiChannel> {
  await yieldIfDue(signal);
  const channelTracks = tracks.filter((track) => track.notesByChannel.has(index));
  const notes = channelTracks.flatMap((track) => track.notesByChannel.get(index) ?? []);
  if (channelTracks.length > 1) notes.sort((first, second) => first.startTime - second.startTime);
  const sustainChanges = mergeByTime(tracks, (track) =>
    track.sustainChanges.filter(({ value }) => value.channelIndex === index),
  );
  const endTime = channelTracks.reduce((latest, track) => Math.max(latest, track.endTime), 0);
  await applySustainPedal(notes, sustainChanges, endTime, signal);
  const names = new Set(channelTracks.map((track) => (track.notesByChannel.size === 1 ? track.name : '')));
  return { index, name: names.has('') ? null : [...names].join(' + '), notes };
}

/** Reads a type 0 or type 1 Standard MIDI File. Throws a `UserError` for any other input. */
export async function readMidi(bytes: Uint8Array, task: TaskOptions = {}): Promise<MidiSequence> {
  const { headerChunk, trackChunks } = splitMidiChunks(bytes);
  const { header } = parseChunks(headerChunk);
  if (header.format > 1) {
    throw new UserError(
      'unsupported-midi-type',
      `This is a type ${header.format} MIDI file. Save it as type 0 or type 1 and import it again.`,
    );
  }
  const tracks: MidiTrack[] = [];
  for (const chunk of trackChunks) {
    tracks.push(await readMidiTrack(parseChunks(headerChunk, chunk).tracks[0], task.signal));
    task.onProgress?.(tracks.length / trackChunks.length);
  }
  const channels: MidiChannel[] = [];
  for (const index of new Set(tracks.flatMap((track) => [...track.notesByChannel.keys()]))) {
    channels.push(await mergeChannel(tracks, index, task.signal));
  }
  const tempos = mergeByTime(tracks, (track) => track.tempos);
  return {
    header,
    tickScale: getTickScale(header, tempos[0]?.value ?? DEFAULT_BPM),
    endTime: tracks.reduce((earliest, track) => Math.min(earliest, track.endTime), Infinity),
    tempos,
    timeSignatures: mergeByTime(tracks, (track) => track.timeSignatures),
    markers: mergeByTime(tracks, (track) => track.markers),
    channels: channels.sort((first, second) => first.index - second.index),
  };
}
