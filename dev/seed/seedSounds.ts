import {
  synthesizeClap,
  synthesizeClick,
  synthesizeCymbal,
  synthesizeDrum,
  synthesizeShaker,
  synthesizeSnare,
} from '@/scripts/synthesis/drums';
import { synthesizeBass, synthesizeKeys, synthesizeVowel } from '@/scripts/synthesis/instruments';
import {
  convertNoteToHz,
  createFilter,
  getAttack,
  getDecay,
  renderSound,
  SAMPLE_RATE,
  type Signal,
} from '@/scripts/synthesis/signal';
import type { PackSource } from '@/server/packs/buildPack';

interface SeedSound {
  pad: { name: string; level: number; pan?: number; muteGroup?: number; voiceMode?: 'mono' };
  /** The sound's part in the preview: one character per sixteenth note, `x` for a hit. It repeats. */
  pattern: string;
  synthesizeSound(): Float32Array[];
}

export interface SeedPack {
  listing: Omit<PackSource, 'productId' | 'currency' | 'kits'>;
  bpm: number;
  swing: number;
  sounds: SeedSound[];
  processSound?(channels: Float32Array[]): Float32Array[];
}

/** Detuned sawtooth waves through a resonant filter that closes. */
function synthesizeStab({ midiNotes = [60], decaySeconds = 0.16, cutoffHz = 3500, resonance = 2, detune = 0.004 }) {
  const createChannel = (side: number): Signal => {
    const filterWaves = createFilter('lowpass', resonance);
    const frequenciesHz = midiNotes
      .map(convertNoteToHz)
      .flatMap((frequencyHz) => [frequencyHz, frequencyHz * (1 + side * detune)]);
    return (seconds) => {
      const waves = frequenciesHz.reduce((sum, frequencyHz) => sum + ((frequencyHz * seconds + 0.5) % 1) - 0.5, 0);
      const envelope = getAttack(seconds, 0.002) * getDecay(seconds, decaySeconds);
      return filterWaves(waves, 160 + cutoffHz * getDecay(seconds, decaySeconds * 0.7)) * envelope;
    };
  };
  return renderSound(decaySeconds * 4, createChannel(-1), createChannel(1));
}

/** Saturates, halves the sample rate, quantizes to 10 bits and removes the highs, like an early sampler. */
export function reduceFidelity(channels: Float32Array[]): Float32Array[] {
  const signals = channels.map((channel): Signal => {
    const removeHighs = createFilter('lowpass');
    return (seconds) =>
      removeHighs(Math.round(512 * Math.tanh(1.4 * channel[Math.round(seconds * SAMPLE_RATE) & ~1])) / 512, 8000);
  });
  return renderSound(channels[0].length / SAMPLE_RATE, ...signals);
}

function defineInstrument<Options>(
  synthesizeSound: (options: Options) => Float32Array[],
  pad: Omit<SeedSound['pad'], 'name'>,
) {
  return (name: string, options: Options, pattern = '.'): SeedSound => ({
    pad: { name, ...pad },
    pattern,
    synthesizeSound: () => synthesizeSound(options),
  });
}

export const defineKick = defineInstrument(synthesizeDrum, { level: 0.55 });
export const defineTom = defineInstrument(synthesizeDrum, { level: 0.45, pan: 0.35 });
export const defineSnare = defineInstrument(synthesizeSnare, { level: 0.6 });
export const defineClap = defineInstrument(synthesizeClap, { level: 0.55 });
export const defineClick = defineInstrument(synthesizeClick, { level: 0.35, pan: -0.35 });
export const defineHat = defineInstrument(synthesizeCymbal, { level: 0.3, pan: 0.3, muteGroup: 1 });
export const defineCymbal = defineInstrument(synthesizeCymbal, { level: 0.28 });
export const defineShaker = defineInstrument(synthesizeShaker, { level: 0.2, pan: -0.55 });
export const defineBass = defineInstrument(synthesizeBass, { level: 0.33, muteGroup: 2, voiceMode: 'mono' });
export const defineSynthBass = defineInstrument(synthesizeStab, { level: 0.45, muteGroup: 2, voiceMode: 'mono' });
export const defineKeys = defineInstrument(synthesizeKeys, { level: 0.6, muteGroup: 3, voiceMode: 'mono' });
export const defineMallet = defineInstrument(synthesizeKeys, { level: 0.3 });
export const defineStab = defineInstrument(synthesizeStab, { level: 0.6 });
export const defineVowel = defineInstrument(synthesizeVowel, { level: 0.35 });

/** Returns a two-bar pattern with hits on `steps`. */
export function createPattern(...steps: number[]): string {
  return Array.from({ length: 32 }, (_, step) => (steps.includes(step) ? 'x' : '.')).join('');
}
