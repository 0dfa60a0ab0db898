import type { KeyLayout } from '@/src/sequencing/keyLayout';
import type { RepeatRate } from '@/src/sequencing/recordedNotes';

/** How the 16 pads respond. It is neither stored nor undoable. */
export interface PadModes {
  /** The pads play the selected pad at the pitches of `keyLayout`. */
  isKeys: boolean;
  keyLayout: KeyLayout;
  /** `erase` acts as `play` outside a take. `mute` applies to touches only, so the screen handles it. */
  padAction: 'play' | 'repeat' | 'erase' | 'mute';
  repeatRate: RepeatRate;
}

export const INITIAL_PAD_MODES: PadModes = {
  isKeys: false,
  keyLayout: { scale: 'minor', octave: -1 },
  padAction: 'play',
  repeatRate: '1/16',
};
