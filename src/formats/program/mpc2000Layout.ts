import { chars, i16, i8, u16, u8 } from 'typed-binary';

import { PAD_COUNT } from '@/src/model/limits';

import { concatBytes } from '../bytes';
import { FIRST_HARDWARE_NOTE } from './padPlacement';
import {
  decodeRecord,
  defineArrayField,
  defineBytesField,
  defineNameField,
  definePadNotesField,
  defineRecord,
  encodeRecord,
} from './records';

/* The program file of the MPC2000 and MPC2000XL. Parameters belong to the notes 35 to 98, not to pads. */

export const MPC2000_SIGNATURE = '\x07\x04';
export const TRIGGER_MODES = { normal: 0, simultaneous: 1, velocitySwitch: 2, decaySwitch: 3 };
export const VOICE_OVERLAPS = { poly: 0, mono: 1, noteOff: 2 };

const DEFAULT_MULTI_EFFECT =
  'D0 07 00 00 63 01 14 08 1D FC 32 33 02 32 3C 08 05 0A 14 14 32 00 00 02 ' +
  '0F 19 00 05 41 14 1E 01 05 00 00 05 63 00 F4 FF 0C 00 00 00 00 00 00 00 ' +
  '02 00 4F 01 4F 01 00 42 4F 01 00 42 4F 01 00 42 32 00 63 28 00 3C 00 00 ';
const DEFAULT_REVERB = '00 00 32 00 23 00 3E 33 5A 32 14 00 ';
const DEFAULT_EFFECTS = `02 00 48 00 ${DEFAULT_MULTI_EFFECT.repeat(2)}04 00 0C 00 ${DEFAULT_REVERB.repeat(4)}`;

export const mpc2000Note = defineRecord(25, {
  sampleIndex: [0, u8, 255],
  triggerMode: [1, u8, 0],
  firstThreshold: [2, u8, 44],
  firstLinkedNote: [3, u8, 0],
  secondThreshold: [4, u8, 88],
  secondLinkedNote: [5, u8, 0],
  voiceOverlap: [6, u8, 0],
  muteNotes: defineBytesField(7, [0, 0]),
  tuneTenths: [9, i16, 0],
  attack: [11, u8, 0],
  decay: [12, u8, 5],
  decayMode: [13, u8, 0],
  cutoff: [14, u8, 100],
  resonance: [15, u8, 0],
  filterEnvelopeAmount: [18, u8, 0],
  velocityToLevel: [19, u8, 100],
  velocityToAttack: [20, u8, 0],
  velocityToStart: [21, u8, 0],
  velocityToCutoff: [22, u8, 0],
  velocityToTune: [24, i8, 0],
});

export const mpc2000Mixer = defineRecord(6, {
  level: [0, u8, 100],
  pan: [1, u8, 50],
  outputLevel: [2, u8, 100],
  output: [3, u8, 0],
  effectBus: [5, u8, 0],
});

const header = defineRecord(4, { signature: [0, chars(2), MPC2000_SIGNATURE], nameCount: [2, u16, 0] });
const nameEntry = defineRecord(17, { name: defineNameField(0, ' ') });

/** Follows the sample names. */
export const mpc2000Body = defineRecord(2286, {
  settingsByteCount: [0, u16, 30],
  name: defineNameField(2, ' '),
  sliderNote: [19, u8, 0],
  sliderRanges: defineBytesField(20, [0x88, 0x78, 12, 45, 0, 20, 0xce, 0x32]),
  firstNote: [29, u8, FIRST_HARDWARE_NOTE],
  noteCount: [30, u16, PAD_COUNT],
  noteByteCount: [32, u16, mpc2000Note.byteCount],
  notes: defineArrayField(34, mpc2000Note, PAD_COUNT),
  mixerByteCount: [1634, u16, mpc2000Mixer.byteCount],
  mixers: defineArrayField(1636, mpc2000Mixer, PAD_COUNT),
  padCount: [2020, u16, PAD_COUNT],
  padNotes: definePadNotesField(2022),
  effects: defineBytesField(
    2086,
    DEFAULT_EFFECTS.trim()
      .split(' ')
      .map((digits) => parseInt(digits, 16)),
  ),
});

export type Mpc2000Note = typeof mpc2000Note.defaults;
export type Mpc2000File = typeof mpc2000Body.defaults & { sampleNames: string[] };

/** Returns null if the file is shorter than its name count implies. */
export function decodeMpc2000File(bytes: Uint8Array): Mpc2000File | null {
  const nameCount = decodeRecord(header, bytes)?.nameCount ?? 0;
  const getNameOffset = (index: number) => header.byteCount + index * nameEntry.byteCount;
  const body = decodeRecord(mpc2000Body, bytes, getNameOffset(nameCount));
  const readName = (index: number) => decodeRecord(nameEntry, bytes, getNameOffset(index))?.name ?? '';
  return body && { ...body, sampleNames: Array.from({ length: nameCount }, (_, index) => readName(index)) };
}

export function encodeMpc2000File({ sampleNames, ...body }: Mpc2000File): Uint8Array {
  return concatBytes(
    encodeRecord(header, { ...header.defaults, nameCount: sampleNames.length }),
    ...sampleNames.map((name) => encodeRecord(nameEntry, { name })),
    encodeRecord(mpc2000Body, body),
  );
}
