import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLfoTable, LFO_CYCLE_FRAMES } from '@/src/dsp/lfo';
import { measurePeak } from '@/src/dsp/peaks';
import { renderFiles, renderPad } from '@/test/support/exportSong';
import {
  assertClose,
  assertConstant,
  assertSignalsClose,
  createConstant,
  createNoise,
  createRamp,
  createSine,
  measureFrequency,
  measureMaxStep,
  measureRms,
} from '@/test/support/signals';

const constant = createConstant(0.5, 96_000);

test('gain is velocity / 127 × level', async () => {
  assertClose((await renderPad({ audio: constant, level: 0.5 }, { velocity: 64 })).left[10], (0.25 * 64) / 127, 1e-6);
});

test('every layer whose velocity range matches plays, from its offset', async () => {
  const layers = [
    { audio: createConstant(0.1, 100), velMax: 63 },
    { audio: createConstant(0.2, 100), velMin: 64 },
    { audio: createConstant(0.04, 100), velMin: 60, velMax: 64 },
    { audio: Float32Array.of(0.9, 0.9, 0.3), velMin: 127, offsetSamples: 2 },
  ];
  for (const [velocity, expectedSum] of [
    [59, 0.1],
    [63, 0.14],
    [64, 0.24],
    [127, 0.5],
  ]) {
    assertClose((await renderPad({ layers, pan: 1e-9 }, { velocity })).left[0], (expectedSum * velocity) / 127, 1e-6);
  }
});

for (const tune of [-24, -7, 0.25, 12, 24]) {
  test(`tune ${tune} changes frequency and length`, async () => {
    const ratio = 2 ** (tune / 12);
    const { left } = await renderPad({ audio: createSine(440, 12_000), tune });
    assertClose(measureFrequency(left.subarray(0, 2900)), 440 * ratio, 0.05 * ratio);
    assertClose(
      left.findLastIndex((value) => value !== 0),
      12_000 / ratio,
      5,
    );
  });
}

test('pan follows the equal-power law with unity gain at the center', async () => {
  for (const [audio, pan, expected] of [
    [constant, 0, [0.5, 0.5]],
    [constant, -1, [Math.SQRT1_2, 0]],
    [constant, 0.5, [0.270598, 0.653281]],
    [[constant, createConstant(0.2, 96_000)], 0, [0.5, 0.2]],
    [[constant, createConstant(0.2, 96_000)], 1, [0, 0.7]],
  ]) {
    const { left, right } = await renderPad({ audio, pan, loopMode: 'forward' });
    assertSignalsClose([left[0], right[0]], expected, 1e-6);
  }
});

test('attack is linear, and a gated release starts from the current level', async () => {
  const { left } = await renderPad(
    { audio: constant, attackMs: 1000, releaseMs: 500, playMode: 'gate' },
    { durationTicks: 960 },
  );
  assertSignalsClose(
    [0, 12_000, 24_000, 36_000, 48_000].map((frame) => left[frame]),
    [0, 0.125, 0.25, 0.125, 0],
    1e-6,
  );
});

test('a one-shot ignores note-off, and a release lasts at least 3 ms', async () => {
  assertConstant((await renderPad({ audio: constant }, { durationTicks: 10 })).left, 0.5);
  const { left } = await renderPad({ audio: constant, playMode: 'gate' }, { durationTicks: 40 });
  assertSignalsClose(
    [1000, 1072, 1144].map((frame) => left[frame]),
    [0.5, 0.25, 0],
    1e-6,
  );
});

test('a muted pad is silent and chokes nothing', async () => {
  const pads = [
    { audio: constant, muteGroup: 1 },
    { audio: constant, muteGroup: 1, muted: true },
  ];
  const [{ left }] = await renderFiles({
    project: { lengthBars: 1 },
    pads,
    tracks: [{ notes: [0] }, { notes: [480] }],
  });
  assertConstant(left, 0.5);
});

test('on the same frame the higher pad of a mute group wins', async () => {
  const pads = [
    { audio: constant, muteGroup: 2 },
    { audio: createConstant(0.2, 96_000), muteGroup: 2 },
  ];
  const [{ left }] = await renderFiles({
    project: { lengthBars: 1 },
    pads,
    tracks: [
      { padIndex: 1, notes: [0] },
      { padIndex: 0, notes: [0] },
    ],
  });
  assertConstant(left.subarray(144), 0.2);
});

for (const [type, resonance, expectedGains] of [
  ['lowpass', 0, [1, 0.707, 0.007]],
  ['highpass', 0, [0.01, 0.707, 1]],
  ['bandpass', 0, [0.141, 1, 0.121]],
  ['lowpass', 0.5, [1.009, 2.828, 0.007]],
]) {
  test(`a ${type} filter at 1 kHz with resonance ${resonance} has its gains at 100 Hz, 1 kHz and 10 kHz`, async () => {
    const gains = [];
    for (const frequencyHz of [100, 1000, 10_000]) {
      const { left } = await renderPad({
        audio: createSine(frequencyHz, 24_000, 48000, 0.2),
        filter: { type, cutoffHz: 1000, resonance },
      });
      gains.push(measureRms(left.subarray(9600, 19_200)) / (0.2 * Math.SQRT1_2));
    }
    assertSignalsClose(gains, expectedGains, 0.005);
  });
}

test('a resonant filter rings out after the sample ends, on both channels', async () => {
  const sine = createSine(200, 4860, 48000, 0.05);
  const { right } = await renderPad({ audio: [sine, sine], filter: { type: 'lowpass', cutoffHz: 200, resonance: 1 } });
  assert.ok(measurePeak(right, 5400, 6000) > 0.1);
  assert.ok(measureMaxStep(right) < 0.02);
});

for (const shape of ['sine', 'triangle', 'square', 'saw', 'random']) {
  test(`a full-depth ${shape} LFO moves the level between silence and unity`, async () => {
    const { left } = await renderPad({ audio: constant, lfo: { shape, target: 'level', rateHz: 2, depth: 1 } });
    const table = createLfoTable(shape, 0);
    const phases = [0.125, 0.25, 0.375, 0.75, 1.25, 2.75];
    assertSignalsClose(
      phases.map((phase) => left[phase * 24_000]),
      phases.map((phase) => 0.25 * (1 + table[(phase * LFO_CYCLE_FRAMES) % table.length])),
      1e-3,
    );
  });
}

test('the periodic LFO shapes have their expected values at each quarter cycle', () => {
  const getQuarters = (shape) =>
    [0, 1, 2, 3].map((quarter) => createLfoTable(shape, 0)[(quarter * LFO_CYCLE_FRAMES) / 4]);
  assertSignalsClose(
    ['sine', 'triangle', 'square', 'saw'].flatMap(getQuarters),
    [0, 1, 0, -1, 0, 1, 0, -1, 1, 1, -1, -1, 0, 0.5, -1, -0.5],
    1e-6,
  );
  assert.notDeepEqual(createLfoTable('random', 0), createLfoTable('random', 1));
});

test('a tempo-synced full-depth pitch LFO spans ±12 semitones', async () => {
  const lfo = { shape: 'square', target: 'pitch', sync: '1/4', depth: 1 };
  const { left } = await renderPad({ audio: createSine(480, 96_000), lfo }, {}, { project: { bpm: 60 } });
  assertClose(measureFrequency(left.subarray(500, 23_500)), 960, 0.5);
  assertClose(measureFrequency(left.subarray(24_500, 47_500)), 240, 0.5);
});

test('a half-depth cutoff LFO spans ±2 octaves', async () => {
  const renderGain = async (frequencyHz, startFrame) => {
    const lfo = { shape: 'square', target: 'cutoff', rateHz: 1, depth: 0.5 };
    const { left } = await renderPad({
      audio: createSine(frequencyHz, 48_000),
      filter: { type: 'lowpass', cutoffHz: 1000 },
      lfo,
    });
    return measureRms(left.subarray(startFrame, startFrame + 9600)) / (0.5 * Math.SQRT1_2);
  };
  assertClose(await renderGain(4000, 9600), Math.SQRT1_2, 0.01);
  assertClose(await renderGain(250, 33_600), Math.SQRT1_2, 0.01);
});

test('a full-depth cutoff LFO near the Nyquist frequency stays bounded', async () => {
  const filter = { type: 'lowpass', cutoffHz: 18_000, resonance: 0.5 };
  const { peak } = await renderPad({
    audio: createNoise(96_000, 1, 0.1),
    filter,
    lfo: { target: 'cutoff', rateHz: 20, depth: 1 },
  });
  assert.ok(peak > 0.05 && peak < 0.6, `peak is ${peak}`);
});

for (const shape of ['square', 'saw', 'random']) {
  test(`the steps of a full-depth ${shape} cutoff LFO do not make the filter overshoot`, async () => {
    const { peak } = await renderPad({
      audio: createSine(1000, 90_000, 48000, 0.1),
      filter: { type: 'lowpass', cutoffHz: 320 },
      lfo: { shape, target: 'cutoff', rateHz: 7, depth: 1 },
    });
    assertClose(peak, 0.1, 0.04);
  });
}

const LOOP_FRAME_SEQUENCES = {
  forward: (index) => (index < 20 ? index : 20 + ((index - 20) % 30)),
  reverse: (index) => 49 - (index % 30),
  alternate: (index) => (index < 20 ? index : 49 - Math.abs(29 - ((index - 20) % 58))),
};

for (const [loopMode, getSourceFrame] of Object.entries(LOOP_FRAME_SEQUENCES)) {
  test(`a ${loopMode} loop from frame 20 to 50 plays the exact frame sequence`, async () => {
    const ramp = createRamp(100);
    const { left } = await renderPad({ audio: ramp, loopMode, loopStart: 20, loopEnd: 50 });
    assertSignalsClose(
      left.subarray(0, 20_000),
      Float32Array.from({ length: 20_000 }, (_, index) => ramp[getSourceFrame(index)]),
      1e-5,
    );
  });
}

test('the join between intro and loop is continuous when tuned and under a pitch LFO', async () => {
  const pad = { audio: createSine(480, 3000), loopMode: 'forward', loopStart: 1025, loopEnd: 2025, tune: 3 };
  const { left } = await renderPad({ ...pad, lfo: { rateHz: 7, depth: 0.25 } });
  const maxSineStep = 0.5 * 2 * Math.PI * 0.01 * 2 ** (6 / 12);
  assert.ok(measureMaxStep(left.subarray(0, 90_000)) < 1.02 * maxSineStep);
  assertClose(measureRms(left.subarray(48_000, 90_000)), 0.5 * Math.SQRT1_2, 0.005);
});

test('rate conversion does not change the pitch of a single-cycle loop', async () => {
  const { left } = await renderPad(
    { audio: createSine(441, 100, 44100), loopMode: 'forward' },
    {},
    { sampleRate: 44100 },
  );
  assertClose(measureFrequency(left.subarray(0, 90_000)), 441, 0.01);
  assert.ok(measureMaxStep(left.subarray(0, 90_000)) < 0.03);
});

for (const loopMode of ['forward', 'alternate']) {
  test(`a long ${loopMode} loop at another sample rate repeats with the converted period`, async () => {
    const pad = { audio: createRamp(88_200), loopMode, loopStart: 11_025 };
    const { left } = await renderPad(pad, { durationTicks: 15_360 }, { sampleRate: 44100, project: { lengthBars: 4 } });
    assertClose(left[48_000], 0.25, 1e-4);
    assertClose(left[48_000 + (loopMode === 'forward' ? 84_000 : 168_000)], 0.25, 1e-4);
  });
}

test('a layer of another sample rate loops at the pitch of the first layer', async () => {
  const layers = [
    { audio: createSine(1000, 4800), velMax: 1 },
    { audio: createSine(1000, 2205, 22050), sampleRate: 22050 },
  ];
  const { left } = await renderPad({ layers, loopMode: 'forward', loopStart: 490, loopEnd: 538 });
  assertClose(measureFrequency(left.subarray(1000, 90_000)), 1000, 0.06);
});
