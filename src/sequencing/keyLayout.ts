import { MAX_PITCH_SEMITONES, PADS_PER_BANK } from '@/src/model/limits';
import { clamp } from '@/src/utils/math';

export const SEMITONES_PER_OCTAVE = 12;
const MIN_OCTAVE = -MAX_PITCH_SEMITONES / SEMITONES_PER_OCTAVE;

/** Semitones above the root, which is the pad's own pitch. */
const SCALE_DEGREES = {
  chromatic: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
  minorPentatonic: [0, 3, 5, 7, 10],
};

export type Scale = keyof typeof SCALE_DEGREES;

export interface KeyLayout {
  scale: Scale;
  /** The first key plays the root this many octaves from the pad's own pitch. */
  octave: number;
}

function getKeyPitch({ scale, octave }: KeyLayout, keyIndex: number): number {
  const degrees = SCALE_DEGREES[scale];
  return (octave + Math.floor(keyIndex / degrees.length)) * SEMITONES_PER_OCTAVE + degrees[keyIndex % degrees.length];
}

/** Returns the pitch of each key in ascending order, or null for a key above the highest pitch of a note. */
export function listKeyPitches(layout: KeyLayout): (number | null)[] {
  return Array.from({ length: PADS_PER_BANK }, (_, keyIndex) => {
    const pitch = getKeyPitch(layout, keyIndex);
    return pitch > MAX_PITCH_SEMITONES ? null : pitch;
  });
}

/** Limits `octave` to the range from the lowest pitch to the first octave whose keys reach the highest pitch. */
export function clampKeyLayout({ scale, octave }: KeyLayout): KeyLayout {
  const spanSemitones = getKeyPitch({ scale, octave: 0 }, PADS_PER_BANK - 1);
  const maxOctave = Math.ceil((2 * MAX_PITCH_SEMITONES - spanSemitones) / SEMITONES_PER_OCTAVE) + MIN_OCTAVE;
  return { scale, octave: clamp(octave, MIN_OCTAVE, maxOctave) };
}

/** Formats `+3`, `0` or `−12`. */
export function formatPitch(pitch: number): string {
  return pitch < 0 ? `−${-pitch}` : pitch > 0 ? `+${pitch}` : '0';
}
