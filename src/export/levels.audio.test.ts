import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measurePeak } from '@/src/dsp/peaks';
import { convertGainToDecibels } from '@/src/utils/math';
import { exportSong, renderFiles } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import {
  assertClose,
  assertConstant,
  assertSignalsClose,
  createConstant,
  createNoise,
  createSine,
  LSB_24,
  measureRms,
  sumSignals,
} from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

const ALL_FILES = { mode: 'stems', includeMix: true };
const createConstantPad = (value, fields = {}) => ({ audio: createConstant(value, 1000), ...fields });

function assertFirstValues(files, expectedValues, tolerance = LSB_24) {
  assertSignalsClose(
    files.map(({ left }) => left[0]),
    expectedValues,
    tolerance,
  );
}

test('stems with pan, filter and a random LFO sum to the mix, and a second export matches', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, {
    pads: [
      { audio: createNoise(30_000, 1), pan: -0.6 },
      {
        audio: [createNoise(30_000, 2), createNoise(30_000, 3)],
        pan: 0.4,
        filter: { type: 'lowpass', cutoffHz: 900, resonance: 0.5 },
      },
      { audio: createNoise(30_000, 4), lfo: { shape: 'random', rateHz: 12, depth: 0.5 } },
    ],
    tracks: [{ notes: [0, 700] }, { notes: [100, 960] }, { notes: [333, 1200] }],
  });
  const { files } = await exportSong(library, song, ALL_FILES);
  const [secondMix] = (await exportSong(library, song)).files;
  for (const side of ['left', 'right']) {
    assertSignalsClose(sumSignals(files.slice(0, 3).map((file) => file[side])), files[3][side], 2 * LSB_24);
    assertSignalsClose(secondMix[side], files[3][side], LSB_24);
  }
});

test('track volume, mute and solo apply to the mix and select the stems', async () => {
  const pads = [createConstantPad(0.2), createConstantPad(0.2), createConstantPad(0.2)];
  const createTracks = (solo) => [{ notes: [0] }, { notes: [0], volume: 0.5, solo }, { notes: [0], muted: true }];
  assertFirstValues(await renderFiles({ pads, tracks: createTracks(false) }, ALL_FILES), [0.2, 0.1, 0.3]);
  assertFirstValues(await renderFiles({ pads, tracks: createTracks(true) }, ALL_FILES), [0.1, 0.1]);
});

for (const bitDepth of [16, 24]) {
  test(`${bitDepth}-bit samples saturate when preventClipping is off`, async () => {
    const [{ left, peak }] = await renderFiles(
      { pads: [{ audio: Float32Array.of(bitDepth === 24 ? 1 : 1.001, 1.6, -1.6) }], tracks: [{ notes: [0] }] },
      { preventClipping: false, bitDepth },
    );
    const fullScale = 2 ** (bitDepth - 1);
    assert.deepEqual(
      [...left.subarray(0, 4)].map((value) => value * fullScale),
      [fullScale - 1, fullScale - 1, -fullScale, 0],
    );
    assertClose(peak, 1.6, 1e-6);
  });
}

test('a processed pad above full scale is not normalized by the engine', async () => {
  const [{ left }] = await renderFiles({
    pads: [createConstantPad(1, { pan: -1, level: 0.5 })],
    tracks: [{ notes: [0] }],
  });
  assertConstant(left.subarray(0, 1000), Math.SQRT1_2);
});

test('one gain lowers the mix and every stem to the ceiling, and nothing is raised', async () => {
  const library = await createTestLibrary();
  const tracks = [{ notes: [0] }, { notes: [0] }];
  const { job, files } = await exportSong(
    library,
    await buildSong(library, { pads: [createConstantPad(0.8), createConstantPad(0.8)], tracks }),
    ALL_FILES,
  );
  assertClose(convertGainToDecibels(job.appliedGain), -4.18, 0.005);
  assertFirstValues(files, [0.4943, 0.4943, 0.9886], 1e-4);
  assertFirstValues(await renderFiles({ pads: [createConstantPad(0.25), createConstantPad(0.25)], tracks }), [0.5], 0);
});

test('a stem that exceeds the ceiling sets the gain even if the mix does not', async () => {
  const files = await renderFiles(
    { pads: [createConstantPad(2), createConstantPad(-1.5)], tracks: [{ notes: [0] }, { notes: [0] }] },
    ALL_FILES,
  );
  assertFirstValues(files, [0.9886, -0.7414, 0.2471], 1e-4);
});

test('the ceiling of an MP3 is −1 dBFS', async () => {
  const [{ peak }] = await renderFiles(
    { pads: [{ audio: createSine(1000, 4800, 48000, 0.95) }], tracks: [{ notes: [0] }] },
    { format: 'mp3' },
  );
  assertClose(convertGainToDecibels(peak), -1, 1e-4);
});

test('a choke from another track is kept in the stem', async () => {
  const [{ left }] = await renderFiles(
    {
      pads: [{ audio: createConstant(0.3, 96_000), muteGroup: 1 }, createConstantPad(0.3, { muteGroup: 1 })],
      tracks: [{ notes: [0] }, { notes: [480] }],
    },
    { mode: 'stems' },
  );
  assertConstant(left.subarray(0, 12_000), 0.3);
  assert.notEqual(left[12_143], 0);
  assertConstant(left.subarray(12_144), 0, 0);
});

test('16-bit output has unbiased TPDF dither, and digital silence stays zero', async () => {
  const [{ left }] = await renderFiles(
    { pads: [{ audio: createConstant(100.25 / 32768, 48_000) }], tracks: [{ notes: [0] }] },
    { bitDepth: 16 },
  );
  const errors = left.subarray(0, 48_000).map((value) => value * 32768 - 100.25);
  assertClose(errors.reduce((sum, error) => sum + error, 0) / errors.length, 0, 0.01);
  assertClose(measureRms(errors), 0.5, 0.01);
  assert.ok(measurePeak(errors) <= 1.5);
  assertConstant(left.subarray(48_000), 0, 0);
});
