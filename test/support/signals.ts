import assert from 'node:assert/strict';

import { createRandomGenerator } from '@/src/utils/math';

export const LSB_24 = 2 ** -23;

export const createImpulse = (value = 0.5) => Float32Array.of(value);
export const createConstant = (value, frameCount) => new Float32Array(frameCount).fill(value);
export const createRamp = (frameCount, peak = 0.5) =>
  new Float32Array(frameCount).map((_, frame) => (peak * (frame + 1)) / frameCount);

export function createSine(frequencyHz, frameCount, sampleRate = 48000, amplitude = 0.5) {
  return new Float32Array(frameCount).map(
    (_, frame) => amplitude * Math.sin((2 * Math.PI * frequencyHz * frame) / sampleRate),
  );
}

export function createNoise(frameCount, seed = 1, amplitude = 0.2) {
  const getRandom = createRandomGenerator(seed);
  return new Float32Array(frameCount).map(() => amplitude * (2 * getRandom() - 1));
}

/** Returns the index of each non-zero value that follows a zero or starts the signal. */
export function findOnsets(values) {
  const onsets = [];
  values.forEach((value, index) => value !== 0 && !values[index - 1] && onsets.push(index));
  return onsets;
}

export function findPeakIndex(values) {
  return values.reduce(
    (peakIndex, value, index) => (Math.abs(value) > Math.abs(values[peakIndex]) ? index : peakIndex),
    0,
  );
}

export function measureRms(values) {
  return Math.sqrt(values.reduce((sum, value) => sum + value * value, 0) / values.length);
}

export function measureMaxDifference(actual, expected) {
  assert.equal(actual.length, expected.length);
  return actual.reduce((max, value, index) => Math.max(max, Math.abs(value - expected[index])), 0);
}

/** Returns the largest difference between adjacent values, which a click makes large. */
export function measureMaxStep(values) {
  return measureMaxDifference(values.subarray(1), values.subarray(0, -1));
}

/** Measures the mean frequency between the first and last rising zero crossing, interpolated. */
export function measureFrequency(values, sampleRate = 48000) {
  const crossings = [];
  for (let index = 1; index < values.length; index++) {
    if (values[index - 1] < 0 && values[index] >= 0)
      crossings.push(index - values[index] / (values[index] - values[index - 1]));
  }
  return ((crossings.length - 1) * sampleRate) / (crossings.at(-1) - crossings[0]);
}

export function measureSnrDecibels(actual, expected) {
  return 20 * Math.log10(measureRms(expected) / measureRms(actual.map((value, index) => value - expected[index])));
}

export function sumSignals(signals) {
  return Float64Array.from(signals[0], (_, index) => signals.reduce((sum, signal) => sum + signal[index], 0));
}

export function assertClose(actual, expected, tolerance) {
  assert.ok(Math.abs(actual - expected) <= tolerance, `expected ${expected} ± ${tolerance}, actual ${actual}`);
}

export function assertSignalsClose(actual, expected, tolerance) {
  assertClose(measureMaxDifference(actual, expected), 0, tolerance);
}

export function assertConstant(values, expected, tolerance = 2 * LSB_24) {
  assert.ok(values.length > 0);
  assertSignalsClose(values, new Float64Array(values.length).fill(expected), tolerance);
}
