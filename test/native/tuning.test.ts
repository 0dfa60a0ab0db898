import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';

import { encodePcm } from '@/src/dsp/encodePcm';
import { createNote } from '@/src/edits/notes';
import { createWavHeader } from '@/src/formats/audio/wavChunks';
import { convertGainToDecibels } from '@/src/utils/math';
import { createTestDirectory, runCli } from '@/test/support/cli';
import { decodeStereo } from '@/test/support/decodeAudio';
import { renderFiles, renderPad } from '@/test/support/exportSong';
import {
  assertConstant,
  assertSignalsClose,
  createConstant,
  createNoise,
  createSine,
  LSB_24,
  measureRms,
} from '@/test/support/signals';

const RATE = 44100;
const INPUT_RMS = 0.5 * Math.SQRT1_2;

/** Fits a sine of `frequencyHz` and zero phase. Returns its level and that of the rest, in decibels of the input level. */
function measureTone(values, frequencyHz) {
  const [startFrame, endFrame] = [500, 4500];
  const actual = values.subarray(startFrame, endFrame);
  const expected = createSine(frequencyHz, endFrame, RATE).subarray(startFrame);
  const correlate = (signal) => signal.reduce((sum, value, index) => sum + value * expected[index], 0);
  const gain = frequencyHz < RATE / 2 ? correlate(actual) / correlate(expected) : 0;
  const residual = actual.map((value, index) => value - gain * expected[index]);
  return {
    toneDecibels: convertGainToDecibels(gain),
    residualDecibels: convertGainToDecibels(measureRms(residual) / INPUT_RMS),
  };
}

for (const tune of [-24, -5, -0.3, 1, 7, 12, 19, 24]) {
  test(`a pad tuned by ${tune} semitones has no false tone above −60 dB and keeps its level in the pass band`, async () => {
    const frequencies = [440, 3900, 5600, 7400, 10_000, 15_000, 18_000, 21_000];
    const files = await renderFiles(
      {
        sampleRate: RATE,
        project: { lengthBars: 1, bpm: 300 },
        pads: frequencies.map((hertz) => ({ audio: [createNoise(20_000), createSine(hertz, 20_000, RATE)], tune })),
        tracks: frequencies.map(() => ({ notes: [0] })),
      },
      { mode: 'stems', sampleRate: RATE, preventClipping: false },
    );
    frequencies.forEach((hertz, index) => {
      const tunedHertz = hertz * Math.fround(2 ** (tune / 12));
      const { toneDecibels, residualDecibels } = measureTone(files[index].right, tunedHertz);
      assert.ok(residualDecibels < -60, `${hertz} Hz has a residual of ${residualDecibels} dB`);
      if (Math.max(hertz, tunedHertz) <= (tune > 14 ? 16_000 : 18_000))
        assert.ok(Math.abs(toneDecibels) < 0.05, `${hertz} Hz has a level of ${toneDecibels} dB`);
    });
  });
}

for (const loopMode of ['forward', 'alternate']) {
  test(`a tuned ${loopMode} loop equals its frames written out`, async () => {
    const pad = { audio: createNoise(400), loopMode, loopStart: 100, loopEnd: 137 };
    const unrolled = (await renderPad(pad)).left.slice(0, 40_000);
    const [actual, expected] = await Promise.all([
      renderPad({ ...pad, tune: 5 }),
      renderPad({ audio: unrolled, tune: 5 }),
    ]);
    assertSignalsClose(actual.left.subarray(0, 20_000), expected.left.subarray(0, 20_000), 1e-5);
  });
}

test('the shortest loop stays within its buffer at the highest rate', async () => {
  const pad = { audio: createConstant(0.25, 16), loopMode: 'forward', tune: 24, tempoMode: 'repitch', sourceBpm: 15 };
  const { left } = await renderPad(pad, { pitch: 24 }, { project: { bpm: 300 } });
  assertConstant(left.subarray(10, 38_000), 0.25, 1e-4);
});

test('an untuned pad passes through the engine unchanged', async () => {
  const audio = createNoise(5000).map((value) => Math.round(value / LSB_24) * LSB_24);
  const { left } = await renderPad({ audio, loopMode: 'forward' });
  assertSignalsClose(left.subarray(5000, 10_000), audio, 0);
});

test('the steps of an LFO do not overshoot', async () => {
  const lfo = { shape: 'square', target: 'level', rateHz: 3, depth: 1 };
  const { left } = await renderPad({ audio: createConstant(0.5, 48_000), lfo });
  assert.ok(left.every((value) => value >= 0 && value <= 0.5));
});

test('the CLI exports on this engine', (context) => {
  const directory = createTestDirectory(context);
  const header = createWavHeader({ sampleRate: RATE, channelCount: 1, bitDepth: 24 }, 20_000, 0);
  const data = encodePcm([createSine(15_000, 20_000, RATE)], { bitDepth: 24 });
  writeFileSync(`${directory}/tone.wav`, Buffer.concat([header, data]));
  runCli('import', `${directory}/tone.wav`, `${directory}/project`);
  const manifestPath = `${directory}/project/manifest.json`;
  const manifest = JSON.parse(readFileSync(manifestPath, 'utf8'));
  const trackId = manifest.tracks[0].id;
  manifest.noteEvents.push(createNote({ trackId, tick: 0, padIndex: 0, velocity: 127, durationTicks: 1, pitch: -5 }));
  writeFileSync(manifestPath, JSON.stringify(manifest));
  const { stdout } = runCli('export', `${directory}/project`, `${directory}/output`, '{"toBar":1}');
  const { toneDecibels, residualDecibels } = measureTone(
    decodeStereo(readFileSync(stdout.trim())).left,
    15_000 * 2 ** (-5 / 12),
  );
  assert.ok(Math.abs(toneDecibels) < 0.05 && residualDecibels < -60, `residual is ${residualDecibels} dB`);
});
