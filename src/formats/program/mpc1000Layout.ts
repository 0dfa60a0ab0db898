import { chars, i16, i8, u16, u8 } from 'typed-binary';

import { MAX_LAYER_COUNT, PAD_COUNT } from '@/src/model/limits';

import { defineArrayField, defineBytesField, defineNameField, definePadNotesField, defineRecord } from './records';

/* The program file of the MPC500, MPC1000 and MPC2500. Each field is [offset, type, default]. */

export const MPC1000_SIGNATURE = 'MPC1000 PGM ';
export const MPC1000_FILTER_TYPES = ['off', 'lowpass', 'bandpass', 'highpass', 'lowpass'] as const;
export const MPC1000_LFO_SHAPES = ['triangle', 'sine', 'square', 'saw', 'saw', 'random'] as const;
export const MPC1000_FALLING_SAW = 4;
export const MPC1000_TICKS_PER_QUARTER = 96;
const SLIDER_RANGES = [0x88, 0x78, 0xce, 0x32, 0, 127, 0, 100, 0, 100];

export const mpc1000Layer = defineRecord(24, {
  sampleName: defineNameField(0x00, '\0'),
  level: [0x11, u8, 70],
  velocityMin: [0x12, u8, 0],
  velocityMax: [0x13, u8, 127],
  tuneCents: [0x14, i16, 0],
  /** 0 is one-shot; 1 sounds while held. */
  playMode: [0x16, u8, 0],
});

export const mpc1000Pad = defineRecord(164, {
  /** JJOS has three layers and keeps other settings in the bytes of the fourth. */
  layers: defineArrayField(0x00, mpc1000Layer, MAX_LAYER_COUNT),
  voiceOverlap: [0x62, u8, 0],
  muteGroup: [0x63, u8, 0],
  overlapCrossfade: [0x65, u8, 1],
  attack: [0x66, u8, 0],
  decay: [0x67, u8, 5],
  decayMode: [0x68, u8, 0],
  /** JJOS: sustain. */
  velocityToAttack: [0x69, u8, 0],
  /** JJOS: release. */
  velocityToStart: [0x6a, u8, 0],
  /** JJOS: 100 minus the value. */
  velocityToLevel: [0x6b, u8, 100],
  velocityToTune: [0x70, u8, 0],
  filterType: [0x71, u8, 0],
  cutoff: [0x72, u8, 100],
  resonance: [0x73, u8, 0],
  filterEnvelopeAmount: [0x75, i8, 0],
  velocityToCutoff: [0x78, u8, 0],
  secondFilterType: [0x79, u8, 0],
  secondCutoff: [0x7a, u8, 100],
  lfoPeriodTicks: [0x82, i16, 0],
  lfoDelayTicks: [0x84, i16, 0],
  lfoShape: [0x86, u8, 0],
  lfoToPitch: [0x87, u8, 0],
  lfoToCutoff: [0x88, u8, 0],
  lfoToLevel: [0x8a, u8, 0],
  level: [0x8f, u8, 100],
  pan: [0x90, u8, 50],
  /** JJOS: 1 higher, with 0 for the track's output. */
  output: [0x91, u8, 0],
  effectBus: [0x92, u8, 0],
  effectSend: [0x93, u8, 33],
  filterAttenuation: [0x94, u8, 0],
});

export const mpc1000File = defineRecord(10756, {
  byteCount: [0x0000, u16, 10756],
  signature: [0x0004, chars(12), MPC1000_SIGNATURE],
  version: [0x0010, chars(4), '1.00'],
  polyphony: [0x0015, u8, 0],
  pads: defineArrayField(0x0018, mpc1000Pad, PAD_COUNT),
  padNotes: definePadNotesField(0x2918),
  /** Stale in some real files, so it is written but not used. */
  notePads: defineBytesField(0x2958, new Array<number>(128).fill(PAD_COUNT)),
  /** The first byte is the slider's pad, counted from 1. */
  firstSlider: defineBytesField(0x29d9, [0, 1, 0, ...SLIDER_RANGES]),
  secondSlider: defineBytesField(0x29e6, [0, 1, 1, ...SLIDER_RANGES]),
});

export type Mpc1000Pad = typeof mpc1000Pad.defaults;
export type Mpc1000File = typeof mpc1000File.defaults;
