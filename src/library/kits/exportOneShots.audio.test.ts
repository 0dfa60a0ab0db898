import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measurePeak } from '@/src/dsp/peaks';
import { readFileBytes } from '@/src/storage/files';
import { decodeStereo } from '@/test/support/decodeAudio';
import { createTestRenderer, renderPad } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import {
  assertClose,
  assertSignalsClose,
  createConstant,
  createNoise,
  createSine,
  LSB_24,
  measureFrequency,
} from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { exportOneShots } from './exportOneShots';

async function exportPads(pads) {
  const library = await createTestLibrary();
  const { kits } = await buildSong(library, { pads });
  const options = { layerRenderer: createTestRenderer(library), bpm: 120 };
  const { paths, report } = await exportOneShots(library, kits[0], 'output', options);
  const files = await Promise.all(
    paths.map(async (path) => decodeStereo(await readFileBytes(library.fileSystem, path))),
  );
  return { paths, report, files };
}

test('five differently tuned pads give five pitches and lengths', async () => {
  const tunes = [-12, -5, 0, 7, 12];
  const { paths, files } = await exportPads(tunes.map((tune) => ({ audio: createSine(400, 9600), name: 'Tom', tune })));
  assert.equal(paths[4], 'output/A05 Tom.wav');
  for (const [index, tune] of tunes.entries()) {
    assertClose(measureFrequency(files[index].left), 400 * 2 ** (tune / 12), 0.5);
    assertClose(files[index].left.length, 9600 / 2 ** (tune / 12), 2);
  }
});

test('a one-shot equals the pad in a song', async () => {
  const pad = {
    layers: [{ audio: createNoise(9000), offsetSamples: 500 }, { audio: createNoise(4000, 2) }],
    level: 0.7,
    pan: 0.5,
    attackMs: 20,
    filter: { type: 'lowpass', cutoffHz: 2000 },
    lfo: { target: 'level', depth: 0.5 },
  };
  const [{ right }] = (await exportPads([pad])).files;
  assert.ok(right.length >= 8500);
  assertSignalsClose(right, (await renderPad(pad)).right.subarray(0, right.length), LSB_24);
});

test('a loop plays once and a clipping pad is lowered, as the report says', async () => {
  const { files, report } = await exportPads([
    { audio: createConstant(0.5, 4800), loopMode: 'forward', releaseMs: 10 },
    { layers: [{ audio: createConstant(0.8, 100) }, { audio: createConstant(0.8, 100) }] },
  ]);
  assertClose(files[0].left.length, 4800 + 480, 1);
  assertClose(measurePeak(files[0].left), 0.5, LSB_24);
  assertClose(measurePeak(files[1].left), 0.9886, 1e-4);
  assert.deepEqual(
    report.adjustedParameters.map((entry) => entry.padLabels),
    [['A01'], ['A02']],
  );
});
