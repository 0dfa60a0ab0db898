import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createEmptyPad, createSamplePad } from '@/src/model/pad';
import { exportSong } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { recordLiveOutput, STEP_FRAMES, waitUntilLoaded } from '@/test/support/livePlayback';
import { assertClose, assertSignalsClose, createConstant, createSine, measureRms } from '@/test/support/signals';
import { buildSong, createTestSong } from '@/test/support/songs';

import { assertWithinBudget, AUDIO_BUDGET_BYTES, getSongAudioBytes } from './memoryBudget';

const MONO_FRAMES_PER_MEGABYTE = 250_000;
const createPad = (value, megabytes) => ({ audio: createConstant(value, megabytes * MONO_FRAMES_PER_MEGABYTE) });
const listUnloadedIndexes = ({ engine }) => [...engine.loading.getState().unloadedPads].map((pad) => pad.index);
const replacePad = ({ commands, song }, pad) => commands.replacePads(song.getState().project.kitId, [pad]);

test('an edit that would pass the budget is rejected with the sizes and changes nothing', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, { pads: [{ ...createPad(0.1, 2), tempoMode: 'stretch', sourceBpm: 120 }] });
  const [largeKit] = (await buildSong(library, { pads: [createPad(0.1, 3), createPad(0.1, 2)] })).kits;
  async function attemptEdits(editor) {
    const initialSong = editor.song.getState();
    const expectedError = (megabytes) => ({
      code: 'audio-budget',
      message: new RegExp(`${megabytes} MB.* 2 MB.* 3 MB`),
    });
    await assert.rejects(editor.commands.loadKit(song.project.kitId, largeKit), expectedError(5));
    assert.throws(() => replacePad(editor, largeKit.pads[1]), expectedError(4));
    assert.throws(() => editor.setParameter({ scope: 'project', name: 'bpm' }, 40), expectedError(6));
    assert.equal(editor.song.getState(), initialSong);
    replacePad(editor, { ...song.kits[0].pads[0], index: 1, pan: 1 });
    assert.equal(editor.song.getState().kits[0].pads[1].pan, 1);
  }
  await recordLiveOutput(library, song, {
    frameCount: STEP_FRAMES,
    audioBudgetBytes: 3e6,
    actions: { 0: attemptEdits },
  });
});

test('a project over the budget plays the pads that fit, exports whole, and loads the others once they fit', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, {
    project: { lengthBars: 1 },
    pads: [createPad(0.4, 2), createPad(0.1, 1), createPad(0.2, 1)].map((pad) => ({ ...pad, playMode: 'gate' })),
    tracks: Array(3).fill({ notes: [0] }),
  });
  const hitPads = (editor) => [0, 1, 2].forEach((padIndex) => editor.triggerPad(padIndex, 127)());
  const actions = {
    async 0(editor) {
      replacePad(editor, { ...song.kits[0].pads[0], name: 'Edited' });
      await waitUntilLoaded(editor);
      assert.deepEqual(listUnloadedIndexes(editor), [0]);
      hitPads(editor);
      assertClose((await exportSong(library, song, {}, editor.layerRenderer)).files[0].left[100], 0.7, 1e-6);
    },
    async [2 * STEP_FRAMES](editor) {
      replacePad(editor, createEmptyPad(1));
      await waitUntilLoaded(editor);
      assert.deepEqual(listUnloadedIndexes(editor), []);
      hitPads(editor);
    },
  };
  const { left } = await recordLiveOutput(library, song, {
    frameCount: 4 * STEP_FRAMES,
    audioBudgetBytes: 3e6,
    actions,
  });
  assertSignalsClose([left[100], left[2 * STEP_FRAMES + 100]], [0.3, 0.6], 1e-6);
});

test('a pad can be cleared even if that raises the sample rate, and with it the memory of the other pads', () => {
  const samples = [
    [48000, 600],
    [44100, 590],
    [44100, 20],
  ].map(([sampleRate, seconds], index) => ({
    id: `${index}`,
    name: 'Sound',
    sampleRate,
    channels: 2,
    frames: seconds * sampleRate,
  }));
  const sampleMap = new Map(samples.map((sample) => [sample.id, sample]));
  const pads = samples.map((sample, index) => createSamplePad(index, sample));
  const [song, editedSong] = [pads, pads.slice(0, 2)].map((songPads) => createTestSong({ pads: songPads }));
  assert.ok(getSongAudioBytes(editedSong, sampleMap) > getSongAudioBytes(song, sampleMap));
  assert.doesNotThrow(() => assertWithinBudget(editedSong, song, sampleMap, 400e6));
});

for (const loopMode of ['forward', 'reverse', 'alternate']) {
  test(`64 ${loopMode} loops of one 10-minute record fit in the budget`, () => {
    const sample = { id: 'record', name: 'Record', sampleRate: 48000, channels: 2, frames: 600 * 48000 };
    const pads = Array.from({ length: 64 }, (_, index) => ({
      ...createSamplePad(index, sample),
      loopMode,
      loopStart: 9 * index * 48000,
      loopEnd: (9 * index + 2) * 48000,
    }));
    assert.ok(getSongAudioBytes(createTestSong({ pads }), new Map([['record', sample]])) < AUDIO_BUDGET_BYTES);
  });
}

for (const loopMode of ['forward', 'alternate']) {
  test(`a long intro on the shared buffer leads into its ${loopMode} loop as it does in export`, async () => {
    const library = await createTestLibrary();
    const loopStart = 15.5 * 48000;
    const song = await buildSong(library, {
      pads: [{ audio: createSine(37, 16 * 48000), loopMode, loopStart, loopEnd: loopStart + 9001, tune: 24 }],
      tracks: [{ notes: [{ tick: 0, durationTicks: 7680, pitch: 12 }] }],
    });
    const frameCount = 100 * STEP_FRAMES;
    const actions = { 0: (editor) => editor.triggerPad(0, 127, 12) };
    const { left } = await recordLiveOutput(library, song, { frameCount, actions });
    const [mix] = (await exportSong(library, song, { preventClipping: false })).files;
    assert.ok(measureRms(left.subarray(-STEP_FRAMES)) > 0.3);
    assertSignalsClose(left, mix.left.subarray(0, frameCount), 1e-4);
  });
}
