import { strFromU8 } from 'fflate';
import type { MidiEvent, MidiNoteOffEvent, MidiNoteOnEvent } from 'midi-file';

import { MAX_VELOCITY, PAD_COUNT } from '@/src/model/limits';
import { yieldIfDue } from '@/src/utils/tasks';

import { encodeLatin1 } from '../bytes';
import { parseAnnotation } from './midiAnnotations';
import { createCorruptMidiError } from './midiChunks';
import { CHANNELS_PER_PORT, EVENTS_PER_YIELD, MICROSECONDS_PER_MINUTE } from './midiConstants';

const SUSTAIN_CONTROLLER = 64;
const MIN_PEDAL_DOWN_VALUE = 64;

/* Times are in the file's own ticks. A channel index is `port × 16 + channel`, both counted from 0. */

export interface MidiNote {
  noteNumber: number;
  velocity: number;
  startTime: number;
  /** Null if the file never releases the note. */
  endTime: number | null;
  /** The pad of which `noteNumber` is a pitch, in a melody that Chopwax wrote. */
  melodyPadIndex: number | null;
}

export interface TimedValue<Value> {
  time: number;
  value: Value;
}

export interface MidiTrack {
  name: string;
  endTime: number;
  /** BPM values. */
  tempos: TimedValue<number>[];
  timeSignatures: TimedValue<{ num: number; den: number }>[];
  /** Only a marker that Chopwax wrote has a `barCount`. */
  markers: TimedValue<{ name: string; barCount?: number }>[];
  notesByChannel: Map<number, MidiNote[]>;
  sustainChanges: TimedValue<{ channelIndex: number; isDown: boolean }>[];
}

/** midi-file decodes text as Latin-1, while current DAWs write UTF-8. */
function decodeText(latin1Text: string): string {
  const utf8Text = strFromU8(encodeLatin1(`${latin1Text}   `));
  return (utf8Text.includes('\ufffd') ? latin1Text : utf8Text).replaceAll('\0', '').trim();
}

function appendNote(notesByKey: Map<number, MidiNote[]>, key: number, note: MidiNote): void {
  const notes = notesByKey.get(key);
  if (notes) notes.push(note);
  else notesByKey.set(key, [note]);
}

/** Collects the events of one track chunk. */
export async function readMidiTrack(events: MidiEvent[], signal?: AbortSignal): Promise<MidiTrack> {
  const track: Omit<MidiTrack, 'endTime'> = {
    name: '',
    tempos: [],
    timeSignatures: [],
    markers: [],
    notesByChannel: new Map(),
    sustainChanges: [],
  };
  const heldNotes = new Map<number, MidiNote[]>();
  let time = 0;
  let firstChannelIndex = 0;
  let melodyPadIndex: number | null = null;

  function readNoteEvent({ type, channel, noteNumber, velocity }: MidiNoteOnEvent | MidiNoteOffEvent): void {
    if (!(velocity <= MAX_VELOCITY)) throw createCorruptMidiError('a note has an invalid velocity');
    const channelIndex = firstChannelIndex + channel;
    const key = (channelIndex << 16) | ((melodyPadIndex ?? PAD_COUNT) << 8) | noteNumber;
    if (type === 'noteOn') {
      const note = { noteNumber, velocity, startTime: time, endTime: null, melodyPadIndex };
      appendNote(track.notesByChannel, channelIndex, note);
      appendNote(heldNotes, key, note);
    } else {
      const note = heldNotes.get(key)?.shift();
      if (note) note.endTime = time;
    }
  }

  function readAnnotation(data: ArrayLike<number>): void {
    const annotation = parseAnnotation(data);
    const marker = track.markers.at(-1);
    if (annotation?.kind === 'padNotes') melodyPadIndex = null;
    if (annotation?.kind === 'melodyPad' && annotation.value < PAD_COUNT) melodyPadIndex = annotation.value;
    if (annotation?.kind === 'sectionLength' && marker) marker.value.barCount = annotation.value;
  }

  for (let eventIndex = 0; eventIndex < events.length; eventIndex++) {
    if (eventIndex % EVENTS_PER_YIELD === 0) await yieldIfDue(signal);
    const event = events[eventIndex];
    time += event.deltaTime;
    if (event.type === 'endOfTrack') break;
    if (event.deltaTime < 0) throw createCorruptMidiError('an event has an invalid time');
    if (event.type === 'noteOn' || event.type === 'noteOff') readNoteEvent(event);
    else if (event.type === 'sequencerSpecific') readAnnotation(event.data);
    else if (event.type === 'portPrefix') firstChannelIndex = event.port * CHANNELS_PER_PORT;
    else if (event.type === 'trackName') track.name ||= decodeText(event.text);
    else if (event.type === 'marker') track.markers.push({ time, value: { name: decodeText(event.text) } });
    else if (event.type === 'setTempo' && event.microsecondsPerBeat > 0)
      track.tempos.push({ time, value: MICROSECONDS_PER_MINUTE / event.microsecondsPerBeat });
    else if (event.type === 'timeSignature')
      track.timeSignatures.push({ time, value: { num: event.numerator, den: event.denominator } });
    else if (event.type === 'controller' && event.controllerType === SUSTAIN_CONTROLLER) {
      const value = { channelIndex: firstChannelIndex + event.channel, isDown: event.value >= MIN_PEDAL_DOWN_VALUE };
      track.sustainChanges.push({ time, value });
    }
  }
  return { ...track, endTime: time };
}
