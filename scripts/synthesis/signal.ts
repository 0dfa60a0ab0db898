import { measurePeak } from '@/src/dsp/peaks';
import { createRandomGenerator } from '@/src/utils/math';

/* Building blocks for synthesized sounds. A signal is called once per frame, in order, with the time in seconds. */

export const SAMPLE_RATE = 44100;
export type Signal = (seconds: number) => number;

const NORMALIZED_PEAK = 0.89;

export const convertNoteToHz = (midiNote: number) => 440 * 2 ** ((midiNote - 69) / 12);

/** Exponential decay with the given time constant; zero before time 0. */
export const getDecay = (seconds: number, timeConstant: number) =>
  seconds < 0 ? 0 : Math.exp(-seconds / timeConstant);

export const getAttack = (seconds: number, attackSeconds: number) => Math.min(1, Math.max(0, seconds / attackSeconds));

export const getSine = (cycles: number) => Math.sin(2 * Math.PI * cycles);

/** Returns a function that advances a phase, in cycles, by one frame at the given frequency. */
export function createPhasor(): (frequencyHz: number) => number {
  let phase = 0;
  return (frequencyHz) => (phase += frequencyHz / SAMPLE_RATE);
}

export function createNoise(seed: number): () => number {
  const getRandom = createRandomGenerator(seed);
  return () => 2 * getRandom() - 1;
}

/** A trapezoidal state-variable filter. */
export function createFilter(
  type: 'lowpass' | 'bandpass' | 'highpass',
  qualityFactor = Math.SQRT1_2,
): (input: number, cutoffHz: number) => number {
  let bandState = 0;
  let lowState = 0;
  return (input, cutoffHz) => {
    const integratorGain = Math.tan((Math.PI * Math.min(cutoffHz, 20000)) / SAMPLE_RATE);
    const highpass =
      (input - (1 / qualityFactor + integratorGain) * bandState - lowState) /
      (1 + integratorGain / qualityFactor + integratorGain * integratorGain);
    const band = integratorGain * highpass + bandState;
    const lowpass = integratorGain * band + lowState;
    bandState = integratorGain * highpass + band;
    lowState = integratorGain * band + lowpass;
    return type === 'lowpass' ? lowpass : type === 'highpass' ? highpass : band / qualityFactor;
  };
}

/** Renders one signal per channel, fades out the last fifth and normalizes to −1 dBFS. */
export function renderSound(durationSeconds: number, ...signals: Signal[]): Float32Array[] {
  const frameCount = Math.round(durationSeconds * SAMPLE_RATE);
  const channels = signals.map((signal) =>
    new Float32Array(frameCount).map(
      (_, frame) => signal(frame / SAMPLE_RATE) * Math.min(1, (5 * (frameCount - 1 - frame)) / frameCount),
    ),
  );
  return normalizeSound(channels);
}

export function normalizeSound(channels: Float32Array[]): Float32Array[] {
  const gain = NORMALIZED_PEAK / Math.max(...channels.map((channel) => measurePeak(channel)));
  return channels.map((channel) => channel.map((value) => value * gain));
}
