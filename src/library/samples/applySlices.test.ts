import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { getRangeLength } from '@/src/dsp/sampleEdit';
import { createEqualCuts, getSliceRanges } from '@/src/dsp/slices';
import { createKit } from '@/src/model/kit';
import { createSamplePad, getPadLabel } from '@/src/model/pad';
import { sumBy } from '@/src/utils/math';
import { createTestLibrary, forEachWriteFault, readSampleChannels } from '@/test/support/library';
import { createNoise } from '@/test/support/signals';
import { addTestSample } from '@/test/support/songs';

import { createSlicePads, findStartPadIndex } from './applySlices';

const noise = createNoise(1001);

/** The kit has one pad per value of `muteGroups`, from A01 on. */
async function createFixture(sliceCount, startPadIndex, muteGroups = []) {
  const library = await createTestLibrary();
  const sample = await addTestSample(library, noise);
  const kit = createKit(
    'Kit',
    'user',
    muteGroups.map((muteGroup, index) => ({ ...createSamplePad(index, sample), muteGroup })),
  );
  const slices = getSliceRanges(createEqualCuts(noise.length, sliceCount), noise.length);
  return { library, request: { sample, kit, startPadIndex, slices } };
}

test('equal slices are never empty, differ by at most one frame and cover the audio', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 30e6 }), fc.integer({ min: 2, max: 64 }), (frameCount, sliceCount) => {
      const lengths = getSliceRanges(createEqualCuts(frameCount, sliceCount), frameCount).map(getRangeLength);
      assert.deepEqual([lengths.length, sumBy(lengths, Number)], [Math.min(frameCount, sliceCount), frameCount]);
      assert.ok(Math.min(...lengths) >= Math.max(1, Math.max(...lengths) - 1));
    }),
    { seed: 1 },
  );
});

test('slices continue across banks, join to the original, and are mono in an unused mute group', async () => {
  const { library, request } = await createFixture(3, 14, [1, 2, 4]);
  const pads = await createSlicePads(library, request);
  assert.deepEqual(
    pads.map((pad) => `${getPadLabel(pad.index)} ${pad.voiceMode} ${pad.muteGroup}`),
    ['A15 mono 3', 'A16 mono 3', 'B01 mono 3'],
  );
  const slices = await Promise.all(pads.map((pad) => readSampleChannels(library, pad.layers[0].sampleId)));
  assert.deepEqual(Float32Array.from(slices.flatMap(([channel]) => [...channel])), noise);
  assert.equal(findStartPadIndex(request.kit, 8), 3);
});

test('the group of a replaced pad is free, and slices get no group when all 16 are in use', async () => {
  const allGroups = Array.from({ length: 16 }, (_, index) => index + 1);
  for (const [startPadIndex, expectedGroup] of [
    [4, 5],
    [16, 0],
  ]) {
    const { library, request } = await createFixture(2, startPadIndex, allGroups);
    assert.equal((await createSlicePads(library, request))[0].muteGroup, expectedGroup);
  }
});

test('too few pads gives the number that fit', async () => {
  const { library, request } = await createFixture(8, 60);
  await assert.rejects(createSlicePads(library, request), /Only 4 slices fit from pad D13 on/);
});

test('cancelling deletes the slices that were already stored', async () => {
  const { library, request } = await createFixture(4, 0);
  const abortController = new AbortController();
  const task = { signal: abortController.signal, onProgress: (fraction) => fraction > 0.4 && abortController.abort() };
  await assert.rejects(createSlicePads(library, request, task), { name: 'CancellationError' });
  assert.equal(library.samples.getState().items.size, 1);
});

test('a kill or a full disk leaves the original and all slices or none', async () => {
  const { library, request } = await createFixture(2, 0);
  await forEachWriteFault(
    library.fileSystem,
    (faultyLibrary) => createSlicePads(faultyLibrary, request),
    async (relaunched, hasSucceeded) => {
      const { items, readFailures } = relaunched.samples.getState();
      assert.equal(readFailures.size, 0);
      assert.equal(items.size, hasSucceeded ? 3 : 1);
      assert.deepEqual(await readSampleChannels(relaunched, request.sample.id), [noise]);
      for (const { id, frames } of items.values())
        assert.equal((await readSampleChannels(relaunched, id))[0].length, frames);
    },
  );
});
