import {
  CHANNELS_PER_PORT,
  EVENTS_PER_YIELD,
  FIRST_PAD_NOTE,
  MELODY_ROOT_NOTE,
} from '@/src/formats/midi/midiConstants';
import type { MidiChannel, MidiSequence } from '@/src/formats/midi/readMidi';
import type { MidiNote } from '@/src/formats/midi/readMidiTrack';
import { MAX_PITCH_SEMITONES, PAD_COUNT } from '@/src/model/limits';
import type { NoteEvent, Project } from '@/src/model/project';
import { SEMITONES_PER_OCTAVE } from '@/src/sequencing/keyLayout';
import { createSwingMapping } from '@/src/sequencing/swing';
import { getGridCell, getNoteValueTicks } from '@/src/sequencing/ticks';
import { UserError } from '@/src/utils/errors';
import { yieldIfDue } from '@/src/utils/tasks';

const LAST_PAD_NOTE = FIRST_PAD_NOTE + PAD_COUNT - 1;
/** Hardware samplers use notes 35 to 98, so this note plays the last pad in a file without `LAST_PAD_NOTE`. */
const WRAPPED_NOTE = FIRST_PAD_NOTE - 1;
/** General MIDI's channel 10, counted from 0. */
const DRUM_CHANNEL = 9;

/** The notes of a channel that a pad plays. */
export interface MidiPart {
  channel: MidiChannel;
  notes: { source: MidiNote; padIndex: number; pitch: number }[];
  /** Notes 35 that were mapped to pad 63. */
  remappedNoteCount: number;
  /** Notes of a melody that were moved by octaves into the range of a pad. */
  transposedNoteCount: number;
}

/** Returns the smallest shift by whole octaves, in semitones, that brings `noteNumber` into the range of a pad. */
function getOctaveShift(noteNumber: number): number {
  const pitch = noteNumber - MELODY_ROOT_NOTE;
  const octaveCount = Math.ceil((Math.abs(pitch) - MAX_PITCH_SEMITONES) / SEMITONES_PER_OCTAVE);
  return octaveCount > 0 ? -Math.sign(pitch) * octaveCount * SEMITONES_PER_OCTAVE : 0;
}

/** Returns the shift that fits all of `notes` and so keeps their intervals, or 0 if there is none. */
function getMelodyShift(notes: readonly MidiNote[]): number {
  const lowestNote = notes.reduce((lowest, note) => Math.min(lowest, note.noteNumber), Infinity);
  const highestNote = notes.reduce((highest, note) => Math.max(highest, note.noteNumber), 0);
  const shift = getOctaveShift(lowestNote) > 0 ? getOctaveShift(lowestNote) : getOctaveShift(highestNote);
  return getOctaveShift(lowestNote + shift) === 0 && getOctaveShift(highestNote + shift) === 0 ? shift : 0;
}

/**
 * Assigns the notes of `sequence` to pads. With `melodyPadIndex`, they are pitches of that pad, except on a drum channel
 * that accompanies other channels. Throws a `UserError` if no pad plays any note.
 */
export async function listMidiParts(
  { channels }: MidiSequence,
  melodyPadIndex: number | undefined,
  signal?: AbortSignal,
): Promise<MidiPart[]> {
  const usesLastNote = channels.some(({ notes }) => notes.some((note) => note.noteNumber === LAST_PAD_NOTE));
  const lowestPadNote = usesLastNote ? FIRST_PAD_NOTE : WRAPPED_NOTE;
  const isDrumChannel = ({ index }: MidiChannel) => index % CHANNELS_PER_PORT === DRUM_CHANNEL;
  const parts: MidiPart[] = [];
  for (const channel of channels) {
    const part: MidiPart = { channel, notes: [], remappedNoteCount: 0, transposedNoteCount: 0 };
    const isMelody = melodyPadIndex !== undefined && (!isDrumChannel(channel) || channels.every(isDrumChannel));
    const melodyShift = isMelody ? getMelodyShift(channel.notes) : 0;
    for (let noteIndex = 0; noteIndex < channel.notes.length; noteIndex++) {
      if (noteIndex % EVENTS_PER_YIELD === 0) await yieldIfDue(signal);
      const source = channel.notes[noteIndex];
      const { noteNumber } = source;
      const padIndex = isMelody ? melodyPadIndex : source.melodyPadIndex;
      if (padIndex !== null) {
        const shift = melodyShift + getOctaveShift(noteNumber + melodyShift);
        if (shift !== 0) part.transposedNoteCount++;
        part.notes.push({ source, padIndex, pitch: noteNumber + shift - MELODY_ROOT_NOTE });
      } else if (noteNumber >= lowestPadNote && noteNumber <= LAST_PAD_NOTE) {
        if (noteNumber === WRAPPED_NOTE) part.remappedNoteCount++;
        part.notes.push({ source, padIndex: (noteNumber - FIRST_PAD_NOTE + PAD_COUNT) % PAD_COUNT, pitch: 0 });
      }
    }
    if (part.notes.length > 0) parts.push(part);
  }
  if (parts.length > 0) return parts;
  const detail = ` from ${FIRST_PAD_NOTE} to ${LAST_PAD_NOTE}, which the pads play. Import it as a melody instead`;
  throw new UserError('empty-midi', `This MIDI file has no notes${channels.length > 0 ? detail : ''}.`);
}

type StoredTiming = Pick<NoteEvent, 'tick' | 'durationTicks' | 'bypassSwing'>;

/**
 * Returns a function that stores a note so that it sounds from `startTick` to `endTick` in `project`. A note that lies
 * on a swung step of the song is stored on that step and follows the swing; any other note of a swung song bypasses it.
 */
export function createTimingConverter(project: Project): (startTick: number, endTick: number) => StoredTiming {
  const { applySwing, removeSwing } = createSwingMapping(project);
  const stepTicks = getNoteValueTicks(project.swingGrid);
  const isStraight = applySwing(stepTicks) === stepTicks;
  return (startTick, endTick) => {
    const fileTiming = { tick: startTick, durationTicks: endTick - startTick, bypassSwing: !isStraight };
    if (isStraight) return fileTiming;
    const tick = getGridCell(startTick, stepTicks, project.timeSignature).startTick;
    if (Math.round(applySwing(tick)) !== startTick) return fileTiming;
    return { tick, durationTicks: Math.max(0, Math.round(removeSwing(endTick)) - tick), bypassSwing: false };
  };
}
