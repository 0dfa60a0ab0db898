import type { MidiEvent } from 'midi-file';

/** The manufacturer id for private use, then "CWX". The kind and a value of two 7-bit bytes follow. */
const PREFIX = [0x7d, 0x43, 0x57, 0x58];

/**
 * What Chopwax stores in sequencer-specific meta events, by kind byte:
 * - `padNotes`: the number of each following note event of the chunk selects its pad, as at the start of a chunk.
 * - `melodyPad`: the following note events of the chunk are pitches of the pad whose index is `value`.
 * - `sectionLength`: the preceding marker starts a section of `value` bars.
 */
const KINDS = ['padNotes', 'melodyPad', 'sectionLength'] as const;

interface Annotation {
  kind: (typeof KINDS)[number];
  value: number;
}

export function createAnnotationEvent(deltaTime: number, kind: Annotation['kind'], value: number): MidiEvent {
  return { type: 'sequencerSpecific', deltaTime, data: [...PREFIX, KINDS.indexOf(kind), value >> 7, value & 0x7f] };
}

/** Returns null for the data of another program or of an unknown kind. */
export function parseAnnotation(data: ArrayLike<number>): Annotation | null {
  if (data.length !== PREFIX.length + 3 || PREFIX.some((byte, index) => data[index] !== byte)) return null;
  const [kindIndex, highByte, lowByte] = Array.from(data).slice(PREFIX.length);
  return kindIndex < KINDS.length ? { kind: KINDS[kindIndex], value: (highByte << 7) | lowByte } : null;
}
