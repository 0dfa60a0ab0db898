import { strFromU8 } from 'fflate';
import { parseMidi, type MidiData, type MidiEvent, type MidiHeader } from 'midi-file';

import { MAX_VELOCITY, TICKS_PER_QUARTER } from '@/src/model/limits';
import { UserError } from '@/src/utils/errors';
import { yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { concatBytes, encodeLatin1 } from '../bytes';
import { createCorruptMidiError, splitMidiChunks } from './midiChunks';
import { CHANNELS_PER_PORT, MICROSECONDS_PER_MINUTE, EVENTS_PER_YIELD } from './midiConstants';

const DEFAULT_BPM = 120;

/** Times are in the file's own ticks. */
export interface MidiNote {
  noteNumber: number;
  velocity: number;
  startTime: number;
  /** Null if the file never releases the note. */
  endTime: number | null;
}

export interface MidiChannel {
  /** `port × 16 + channel`, both counted from 0. */
  index: number;
  /** The name of the first track chunk that has notes on this channel and on no other. */
  name: string | null;
  notes: MidiNote[];
}

interface TimedValue<Value> {
  time: number;
  value: Value;
}

export interface MidiSequence {
  header: MidiHeader;
  /** Converts the file's ticks to the song's. */
  tickScale: number;
  /** BPM values, ordered by time. */
  tempos: TimedValue<number>[];
  timeSignatures: TimedValue<{ num: number; den: number }>[];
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

/** midi-file decodes text as Latin-1, while current DAWs write UTF-8. */
function decodeText(latin1Text: string): string {
  const utf8Text = strFromU8(encodeLatin1(`${latin1Text}   `));
  return (utf8Text.includes('\ufffd') ? latin1Text : utf8Text).replaceAll('\0', '').trim();
}

function getTickScale({ ticksPerBeat, framesPerSecond = 0, ticksPerFrame = 0 }: MidiHeader, bpm: number): number {
  const frameRate = framesPerSecond === 29 ? 29.97 : framesPerSecond;
  const ticksPerQuarter = ticksPerBeat ?? (frameRate * ticksPerFrame * 60) / bpm;
  if (ticksPerQuarter === 0) throw createCorruptMidiError('its time resolution is zero');
  return TICKS_PER_QUARTER / ticksPerQuarter;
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
  const tempos: MidiSequence['tempos'] = [];
  const timeSignatures: MidiSequence['timeSignatures'] = [];
  const channels: MidiChannel[] = [];

  async function readTrack(events: MidiEvent[]): Promise<void> {
    const heldNotes = new Map<number, MidiNote[]>();
    const usedChannels = new Set<MidiChannel>();
    let time = 0;
    let port = 0;
    let name = '';
    for (let eventIndex = 0; eventIndex < events.length; eventIndex++) {
      if (eventIndex % EVENTS_PER_YIELD === 0) await yieldIfDue(task.signal);
      const event = events[eventIndex];
      if (event.type === 'endOfTrack') break;
      if (event.deltaTime < 0) throw createCorruptMidiError('an event has an invalid time');
      time += event.deltaTime;
      if (event.type === 'noteOn' || event.type === 'noteOff') {
        const { noteNumber, velocity } = event;
        if (!(velocity <= MAX_VELOCITY)) throw createCorruptMidiError('a note has an invalid velocity');
        const index = port * CHANNELS_PER_PORT + event.channel;
        const key = index * 256 + noteNumber;
        const queue = heldNotes.get(key) ?? [];
        heldNotes.set(key, queue);
        if (event.type === 'noteOn') {
          const note = { noteNumber, velocity, startTime: time, endTime: null };
          usedChannels.add((channels[index] ??= { index, name: null, notes: [] }));
          channels[index].notes.push(note);
          queue.push(note);
        } else {
          const note = queue.shift();
          if (note) note.endTime = time;
        }
      } else if (event.type === 'portPrefix') port = event.port;
      else if (event.type === 'trackName') name ||= decodeText(event.text);
      else if (event.type === 'setTempo' && event.microsecondsPerBeat > 0)
        tempos.push({ time, value: MICROSECONDS_PER_MINUTE / event.microsecondsPerBeat });
      else if (event.type === 'timeSignature')
        timeSignatures.push({ time, value: { num: event.numerator, den: event.denominator } });
    }
    if (usedChannels.size === 1 && name) [...usedChannels][0].name ??= name;
  }

  for (const [index, chunk] of trackChunks.entries()) {
    await readTrack(parseChunks(headerChunk, chunk).tracks[0]);
    task.onProgress?.((index + 1) / trackChunks.length);
  }
  for (const values of [tempos, timeSignatures]) values.sort((first, second) => first.time - second.time);
  const tickScale = getTickScale(header, tempos[0]?.value ?? DEFAULT_BPM);
  return { header, tickScale, tempos, timeSignatures, channels: channels.filter(Boolean) };
}
