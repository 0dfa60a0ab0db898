import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { createMemorySource } from '@/src/dsp/pcm';
import { measurePeak } from '@/src/dsp/peaks';
import { applySampleEdit } from '@/src/dsp/sampleEdit';
import { convertGainToDecibels } from '@/src/utils/math';
import { createTestLibrary, forEachWriteFault, readSampleChannels } from '@/test/support/library';
import {
  assertClose,
  assertSignalsClose,
  createConstant,
  createNoise,
  createRamp,
  createSine,
  LSB_24,
} from '@/test/support/signals';
import { addTestSample } from '@/test/support/songs';

import { loadSampleAudio, measureRangePeak } from './sampleAudio';
import {
  createDraft,
  getSelectedEdit,
  normalizeDraft,
  resolveDraft,
  reverseDraft,
  saveSampleEdit,
  trimDraft,
} from './sampleDraft';

const saveDraft = async ({ samples }, parent, draft, task) =>
  saveSampleEdit(samples, parent.id, await resolveDraft(await loadSampleAudio(samples, parent.id), draft), task);

test('any sequence of selections, trims and reversals equals the same steps on an array, with the exact peak', async () => {
  const library = await createTestLibrary();
  const noise = createNoise(20_011);
  const audio = await loadSampleAudio(library.samples, (await addTestSample(library, noise)).id);
  const stepArbitrary = fc.oneof(fc.constantFrom('trim', 'reverse'), fc.tuple(fc.nat(), fc.nat()));
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 8 }), async (steps) => {
      let draft = createDraft(noise.length);
      let visible = noise;
      let selected = noise;
      for (const step of steps) {
        if (step === 'trim') {
          [draft, visible] = [trimDraft(draft), selected];
        } else if (step === 'reverse') {
          [draft, visible, selected] = [reverseDraft(draft), visible.toReversed(), selected.toReversed()];
        } else {
          const start = step[0] % visible.length;
          const end = start + 1 + (step[1] % (visible.length - start));
          [draft, selected] = [{ ...draft, selection: { start, end } }, visible.slice(start, end)];
        }
      }
      const edit = getSelectedEdit(draft);
      const source = applySampleEdit(audio.source, edit);
      assert.deepEqual(await source.readFrames(0, source.frameCount), [selected]);
      assert.equal(await measureRangePeak(audio, edit.range), measurePeak(selected));
    }),
    { seed: 1 },
  );
});

test('reversing writes one new sample, and reversing that restores the parent exactly', async () => {
  const library = await createTestLibrary();
  const channels = [createNoise(70_001, 1), createNoise(70_001, 2)];
  const parent = await addTestSample(library, channels);
  const reversed = await saveDraft(library, parent, reverseDraft(createDraft(parent.frames)));
  assert.deepEqual(
    [reversed.name, reversed.parentId, library.samples.getState().items.size],
    ['Sound reversed', parent.id, 2],
  );
  assert.deepEqual(
    await readSampleChannels(library, reversed.id),
    channels.map((channel) => channel.toReversed()),
  );
  const restored = await saveDraft(library, reversed, reverseDraft(createDraft(parent.frames)));
  for (const { id } of [parent, restored]) assert.deepEqual(await readSampleChannels(library, id), channels);
});

test('normalizing a quiet 16-bit sample peaks at −0.1 dBFS and keeps the stereo balance', async () => {
  const library = await createTestLibrary();
  const source = createMemorySource(
    [1 / 512, 1 / 256].map((level) => createSine(480, 1000, 48000, level)),
    48000,
    16,
  );
  const parent = await library.samples.createSample({ name: 'Quiet', source: 'recorded' }, source);
  const draft = { ...createDraft(parent.frames), gainDecibels: -6 };
  const peak = await measureRangePeak(await loadSampleAudio(library.samples, parent.id), draft.range);
  const [left, right] = await readSampleChannels(
    library,
    (await saveDraft(library, parent, normalizeDraft(draft, peak))).id,
  );
  assertClose(convertGainToDecibels(measurePeak(right)), -0.1, 1e-4);
  assertClose(measurePeak(left) / measurePeak(right), 0.5, 1e-6);
  assert.throws(() => normalizeDraft(draft, 0), { code: 'silent-selection' });
});

test('the normalization gain follows a selection that is widened afterwards', async () => {
  const library = await createTestLibrary();
  const parent = await addTestSample(library, createRamp(1000));
  const draft = normalizeDraft({ ...createDraft(1000), selection: { start: 0, end: 100 } }, 0.05);
  const { id } = await saveDraft(library, parent, { ...draft, selection: { start: 0, end: 800 } });
  assertSignalsClose((await readSampleChannels(library, id))[0], createRamp(800, 10 ** (-0.1 / 20)), 1e-6);
});

test('fades follow the selection, turn with a reversal, shrink to fit and precede normalization', async () => {
  const library = await createTestLibrary();
  const parent = await addTestSample(library, createConstant(0.5, 20));
  const draft = { ...createDraft(20), selection: { start: 3, end: 11 }, fadeInFrames: 2, fadeOutFrames: 4 };
  const readSaved = async (savedDraft) => [
    ...(await readSampleChannels(library, (await saveDraft(library, parent, savedDraft)).id))[0],
  ];
  const expected = [0, 0.25, 0.5, 0.5, 0.375, 0.25, 0.125, 0];
  assert.deepEqual(await readSaved(draft), expected);
  assert.deepEqual(await readSaved(reverseDraft(draft)), expected.toReversed());
  const overlongDraft = { ...draft, fadeInFrames: 10, fadeOutFrames: 10 };
  assert.deepEqual(await readSaved(overlongDraft), [0, 0.125, 0.25, 0.375, 0.375, 0.25, 0.125, 0]);
  assertClose(
    convertGainToDecibels(Math.max(...(await readSaved({ ...overlongDraft, isNormalized: true })))),
    -0.1,
    1e-4,
  );
});

test('an edit keeps the tempo, and the loop points and markers on the same audio', async () => {
  const library = await createTestLibrary();
  const fields = { bpm: 93, loop: { startFrame: 300, endFrame: 500 }, cutFrames: [50, 200, 600] };
  const source = createMemorySource([createNoise(1000)], 48000);
  const parent = await library.samples.createSample({ name: 'Loop', source: 'imported', ...fields }, source);
  const draft = { ...createDraft(1000), selection: { start: 100, end: 900 } };
  const { bpm, loop, cutFrames } = await saveDraft(library, parent, reverseDraft(draft));
  assert.deepEqual(
    { bpm, loop, cutFrames },
    { bpm: 93, loop: { startFrame: 400, endFrame: 600 }, cutFrames: [300, 700] },
  );
});

test('gain saturates at full scale', async () => {
  const library = await createTestLibrary();
  const source = createMemorySource([Float32Array.of(0.5, -0.5, 0.0625)], 48000, 24);
  const parent = await library.samples.createSample({ name: 'Loud', source: 'imported' }, source);
  const { id } = await saveDraft(library, parent, { ...createDraft(3), gainDecibels: 20 });
  assertSignalsClose((await readSampleChannels(library, id))[0], [1, -1, 0.625], LSB_24);
});

test('a cancelled, killed or failed save leaves the parent and at most one complete sample', async () => {
  const library = await createTestLibrary();
  const noise = createNoise(500);
  const parent = await addTestSample(library, noise);
  const draft = reverseDraft(createDraft(parent.frames));
  await assert.rejects(saveDraft(library, parent, draft, { signal: AbortSignal.abort() }), {
    name: 'CancellationError',
  });
  assert.equal(library.samples.getState().items.size, 1);
  await forEachWriteFault(
    library.fileSystem,
    (faultyLibrary) => saveDraft(faultyLibrary, parent, draft),
    async (relaunched, hasSucceeded) => {
      const newIds = [...relaunched.samples.getState().items.keys()].filter((id) => id !== parent.id);
      assert.ok(hasSucceeded ? newIds.length === 1 : newIds.length <= 1);
      assert.deepEqual(await readSampleChannels(relaunched, parent.id), [noise]);
      for (const id of newIds) assert.deepEqual(await readSampleChannels(relaunched, id), [noise.toReversed()]);
    },
  );
});
