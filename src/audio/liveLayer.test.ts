import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTestLibrary } from '@/test/support/library';
import { createConstant } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { createLayerBufferCache } from './layerBuffers';
import { resolveLayerSounds } from './layerSound';
import { createLiveLayer } from './liveLayer';

test('a layer ends if its alternate loop is turned off during the backward pass', async () => {
  const library = await createTestLibrary();
  const [{ pads }] = (await buildSong(library, { pads: [{ audio: createConstant(0.5, 1000) }] })).kits;
  async function loadSound(loopMode) {
    const samples = library.samples.getState().items;
    const [sound] = resolveLayerSounds({ ...pads[0], loopMode }, { samples, sampleRate: 48000, bpm: 120 });
    return { sound, buffer: await createLayerBufferCache(library).loadBuffer(sound.buffer) };
  }
  const context = library.audioBackend.createOfflineContext(128, 48000);
  const layer = createLiveLayer(context, {
    parts: [await loadSound('alternate')],
    gain: 1,
    startFrame: 0,
    destination: context.destination,
    disposeGraph: () => undefined,
  });
  assert.equal(layer.getEndFrame(), Infinity);
  layer.updateSound([await loadSound('off')], 1, 1500, 1600);
  assert.equal(layer.getEndFrame(), 1500);
});
