import assert from 'node:assert/strict';
import { test } from 'node:test';

import { exportSong } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { assertStereoClose, renderReference } from '@/test/support/referenceRender';
import { createNoise, sumSignals } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { planExport } from '../planExport';

const FLOAT_WAV = { bitDepth: 32, tailMode: 'fixed' };
const LAYERS = [
  { audio: createNoise(9000, 1, 0.1) },
  { audio: [createNoise(4000, 2, 0.1), createNoise(4000, 3, 0.1)], offsetSamples: 33 },
  { audio: createNoise(20_000, 4, 0.1), velMin: 64 },
  { audio: createNoise(700, 5, 0.1), velMin: 100 },
];
const PADS = {
  unprocessed: {},
  'panned and gated': { pan: -0.4, attackMs: 5, playMode: 'gate', releaseMs: 40 },
  filtered: { filter: { type: 'lowpass', cutoffHz: 4000, resonance: 0.8 } },
};

async function buildLayeredSong(pad, layers = LAYERS, track = {}) {
  const library = await createTestLibrary();
  const notes = [127, 30, 80, 110].map((velocity, index) => ({ tick: index * 512, velocity }));
  const description = { project: { lengthBars: 1 }, pads: [{ ...pad, layers }], tracks: [{ ...track, notes }] };
  const song = await buildSong(library, description);
  return { library, song, exportMix: async () => (await exportSong(library, song, FLOAT_WAV)).files[0] };
}

test('each set of layers that a velocity selects is rendered once, and each note is one voice', async () => {
  const { library, song } = await buildLayeredSong({});
  const [{ voices, requests }] = (await planExport(library, song, {})).ranges;
  assert.equal(voices.length, 4);
  assert.deepEqual(
    requests.map(({ layers }) => layers.length),
    [4, 2, 3],
  );
});

test('a long layer is rendered once, whichever short layers sound with it', async () => {
  const { library, song } = await buildLayeredSong({ pan: 0.5 }, LAYERS.with(0, { audio: createNoise(200_000) }));
  const [{ requests }] = (await planExport(library, song, {})).ranges;
  assert.deepEqual(
    requests.map(({ frameCount }) => frameCount),
    [20_000, 200_000, 3967, 20_000],
  );
});

for (const [name, pad] of Object.entries(PADS)) {
  test(`${name} layers equal one graph per layer and note`, async () => {
    const { library, song, exportMix } = await buildLayeredSong(pad);
    const expected = await renderReference(library, song);
    assertStereoClose(await exportMix(), expected, 1e-5, 0, expected.left.length);
  });

  test(`${name} layers on a panned track equal the sum of each layer's own export`, async () => {
    const mixes = [];
    for (const layers of [LAYERS, ...LAYERS.map((layer) => [layer])])
      mixes.push(await (await buildLayeredSong(pad, layers, { pan: 0.3 })).exportMix());
    const [left, right] = ['left', 'right'].map((side) => sumSignals(mixes.slice(1).map((mix) => mix[side])));
    assertStereoClose(mixes[0], { left, right }, 2e-7);
  });
}

test('four layers add up to the same floats in every export', async () => {
  const { exportMix } = await buildLayeredSong({ tune: 1 });
  const expected = await exportMix();
  for (let runIndex = 0; runIndex < 12; runIndex++) assertStereoClose(await exportMix(), expected, 0);
});
