import { SEMITONES_PER_OCTAVE } from '@/src/sequencing/keyLayout';

const BLACK_KEYS = [1, 3, 6, 8, 10];

/** Tests `pitch` on a keyboard whose C is the pad's own pitch, as in a MIDI export. */
export function isBlackKey(pitch: number): boolean {
  return BLACK_KEYS.includes(pitch - Math.floor(pitch / SEMITONES_PER_OCTAVE) * SEMITONES_PER_OCTAVE);
}
