import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { createIdentityEdit, getRangeLength } from '@/src/dsp/sampleEdit';
import { createEqualCuts, getSliceRanges, normalizeCuts } from '@/src/dsp/slices';
import { findAppliedChops, listRecutEditedPads } from '@/src/edits/chopLayout';
import { getUncutSample } from '@/src/model/chops';
import { getTrackNotes } from '@/src/model/song';
import { sumBy } from '@/src/utils/math';
import { createChopFixture } from '@/test/support/chops';
import { forEachWriteFault, readSampleChannels } from '@/test/support/library';
import { createNoise } from '@/test/support/signals';

import { createProjectBackup, restoreProjectBackup } from '../backups/projectBackup';
import { withStoredChops } from './applySlices';
import { saveSampleEdit } from './sampleDraft';
import { updateSample } from './updateSample';

const noise = createNoise(1001);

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

test('any cuts, down to single frames, give finite chops that are at most 1 ms longer than their slices', async () => {
  const { library, createPlan } = await createChopFixture(noise.subarray(0, 120));
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(120)), async (frames) => {
      const cuts = normalizeCuts(frames, 120);
      const chops = await withStoredChops(library, createPlan(2, { cuts }), {}, (samples) => samples);
      for (const [index, range] of getSliceRanges(cuts, 120).entries()) {
        const [values] = await readSampleChannels(library, chops[index].id);
        assert.ok(values.every(Number.isFinite) && values.length > getRangeLength(range));
        assert.ok(values.length <= getRangeLength(range) + 48);
      }
    }),
    { seed: 1, numRuns: 25 },
  );
});

/** The third of four chops is trimmed and reversed, has settings that refer to its frames, and has a note. */
async function createEditedChopFixture() {
  const fixture = await createChopFixture(createNoise(8001), { tracks: [{ notes: [{ padIndex: 2, tick: 0 }] }] });
  const { library, commands, kitId, getKit, applySlices } = fixture;
  await applySlices(4, { cuts: [2000, 4000, 6000] });
  const pad = getKit().pads[2];
  const edit = { ...createIdentityEdit(1500), isReversed: true };
  const sample = await saveSampleEdit(library.samples, pad.layers[0].sampleId, edit);
  const layers = [{ ...pad.layers[0], sampleId: sample.id, offsetSamples: 50 }];
  commands.pastePad(kitId, 2, { ...pad, layers, name: 'Swell', loopMode: 'forward', loopStart: 100, loopEnd: 900 });
  return fixture;
}

for (const [description, cuts, expectedIndex] of [
  ['moving another marker', [1500, 4000, 6000], 2],
  ['adding a marker before it', [1000, 2000, 4000, 6000], 3],
  ['removing a marker before it and adding one after it', [4000, 6000, 7000], 1],
]) {
  test(`a chop keeps its edit, offset, loop, name and notes after ${description}`, async () => {
    const { library, source, history, getKit, createPlan, applySlices } = await createEditedChopFixture();
    const earlierPad = getKit().pads[2];
    assert.deepEqual(listRecutEditedPads(createPlan(4, { cuts }), library.samples.getState().items), []);
    await applySlices(4, { cuts });
    const pad = getKit().pads[expectedIndex];
    const [{ sampleId }] = pad.layers;
    assert.deepEqual(pad, { ...earlierPad, index: expectedIndex, layers: [{ ...earlierPad.layers[0], sampleId }] });
    assert.deepEqual(
      await readSampleChannels(library, sampleId),
      await readSampleChannels(library, earlierPad.layers[0].sampleId),
    );
    const { items } = library.samples.getState();
    assert.equal(items.get(sampleId).name, `Break chop ${expectedIndex + 1} reversed`);
    assert.deepEqual(
      getTrackNotes(history.getState(), history.getState().tracks[0].id).map((note) => note.padIndex),
      [expectedIndex],
    );
    assert.deepEqual(findAppliedChops(getKit(), source, items), {
      startPadIndex: 0,
      pads: getKit().pads.slice(0, cuts.length + 1),
      cuts,
    });
    assert.deepEqual(listRecutEditedPads(createPlan(3), items), [pad]);
  });
}

test('a cancellation or a rejected edit deletes the chops that were already stored', async () => {
  const { library, applySlices } = await createChopFixture(noise, { tracks: Array(64).fill({}) });
  const abortController = new AbortController();
  const task = { signal: abortController.signal, onProgress: (fraction) => fraction > 0.4 && abortController.abort() };
  await assert.rejects(applySlices(4, {}, task), { name: 'CancellationError' });
  await assert.rejects(applySlices(4, { writesPattern: true }), { code: 'track-limit' });
  assert.equal(library.samples.getState().items.size, 1);
});

test('a restored backup has the chop group and its own source, with markers, tempo and loop', async () => {
  const { library, source, history, applySlices } = await createChopFixture(noise);
  const fields = { bpm: 93, isOneShot: false, loop: { startFrame: 100, endFrame: 900 } };
  await updateSample(library.samples, source.id, fields);
  await applySlices(3, { cuts: [200, 700] });
  await library.projects.saveSong(history.getState());
  const { path } = await createProjectBackup(library, history.getState().project.id);
  const [kit] = (await restoreProjectBackup(library, { name: 'Test.chopwax', path })).song.kits;
  const { items } = library.samples.getState();
  const restoredSource = getUncutSample(kit.pads[1].layers[0].sampleId, items);
  assert.notEqual(restoredSource.id, source.id);
  assert.deepEqual(restoredSource, { ...restoredSource, ...fields, name: 'Break', cutFrames: [200, 700] });
  assert.deepEqual(findAppliedChops(kit, restoredSource, items), {
    startPadIndex: 0,
    pads: kit.pads.slice(0, 3),
    cuts: [200, 700],
  });
});

test('a kill or a full disk leaves the original and all slices or none', async () => {
  const { library, source, createPlan } = await createChopFixture(noise);
  await forEachWriteFault(
    library.fileSystem,
    (faultyLibrary) => withStoredChops(faultyLibrary, createPlan(2), {}, () => {}),
    async (relaunched, hasSucceeded) => {
      const { items, readFailures } = relaunched.samples.getState();
      assert.equal(readFailures.size, 0);
      assert.equal(items.size, hasSucceeded ? 3 : 1);
      assert.deepEqual(await readSampleChannels(relaunched, source.id), [noise]);
      for (const { id, frames } of items.values())
        assert.equal((await readSampleChannels(relaunched, id))[0].length, frames);
    },
  );
});
