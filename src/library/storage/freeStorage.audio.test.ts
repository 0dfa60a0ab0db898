import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemorySource } from '@/src/dsp/pcm';
import { planRepeat } from '@/src/export/delivery/repeatExport';
import { createExportRunner } from '@/src/export/exportRunner';
import { planExport } from '@/src/export/planExport';
import { createKit } from '@/src/model/kit';
import { createSamplePad } from '@/src/model/pad';
import { sumBy } from '@/src/utils/math';
import { waitForState } from '@/src/utils/store';
import { createChopFixture } from '@/test/support/chops';
import { createTestRenderer, exportSong } from '@/test/support/exportSong';
import { createTestLibrary, forEachWriteFault, readSampleChannels, relaunchLibrary } from '@/test/support/library';
import { recordLiveOutput, STEP_FRAMES } from '@/test/support/livePlayback';
import { createNoise, measureRms } from '@/test/support/signals';
import { addTestSample, buildSong, createTestSong } from '@/test/support/songs';

import { createProjectBackup, restoreProjectBackup } from '../backups/projectBackup';
import { deleteProject } from '../projects/manageProjects';
import { withSampleRollback } from '../samples/importAudio';
import { clearCaches, deleteExports, deleteUnusedSamples, listPastExportIds, listUnusedSamples } from './freeStorage';
import { measureStorage } from './measureStorage';

const listIds = ({ samples }) => [...samples.getState().items.keys()];
const listNames = ({ samples }) => [...samples.getState().items.values()].map(({ name }) => name).sort();
const listUnusedNames = async (library) => (await listUnusedSamples(library)).map(({ name }) => name);
const clearAllCaches = async (library) => clearCaches(library, (await measureStorage(library)).cacheFiles);
const addSample = ({ samples }, fields) =>
  samples.createSample({ source: 'imported', ...fields }, createMemorySource([createNoise(100)], 48000));

/** Stores a song whose export at 48 kHz converts and stretches its only sound. */
async function createFixture() {
  const library = await createTestLibrary();
  const song = await buildSong(library, {
    project: { lengthBars: 1, timeSignature: { num: 1, den: 4 } },
    sampleRate: 44100,
    pads: [{ audio: createNoise(8000), tempoMode: 'stretch', sourceBpm: 150 }],
    tracks: [{ notes: [0, 480] }],
  });
  await library.projects.saveSong(song);
  return { library, song };
}

test('each file counts towards its kind', async () => {
  const { library, song } = await createFixture();
  const [soundId] = listIds(library);
  const recording = await addSample(library, { name: 'Take', source: 'recorded' });
  await exportSong(library, song);
  await createProjectBackup(library, song.project.id);
  const sumBytes = (pattern) =>
    sumBy([...library.fileSystem.files], ([path, bytes]) => (path.match(pattern) ? bytes.length : 0));
  const { byteCounts } = await measureStorage(library);
  assert.deepEqual(byteCounts, {
    recordings: sumBytes(`${recording.id}/(audio.wav|peaks.bin)`),
    sounds: sumBytes(`${soundId}/(audio.wav|peaks.bin)`),
    exports: sumBytes('^exports/'),
    caches: sumBytes('audio.48000.wav|/stretched/'),
    projects: sumBytes('^projects/'),
    temporary: sumBytes('.chopwax$'),
  });
  assert.ok(Object.values(byteCounts).every((byteCount) => byteCount > 0));
});

test('the space of ten restores and ten slicings is freed, and the project sounds the same', async () => {
  const { library, history, applySlices } = await createChopFixture(createNoise(4800), { tracks: [{ notes: [0] }] });
  for (let sliceCount = 11; sliceCount >= 2; sliceCount--) await applySlices(sliceCount);
  const song = history.getState();
  await library.projects.saveSong(song);
  const { files } = await exportSong(library, song);
  const backup = { name: 'Beat', ...(await createProjectBackup(library, song.project.id)) };
  for (let index = 0; index < 10; index++)
    await deleteProject(library, (await restoreProjectBackup(library, backup)).song.project.id);

  assert.equal((await listUnusedSamples(library)).length, 93);
  assert.equal(await deleteUnusedSamples(library, listIds(library)), 93);
  assert.deepEqual(listNames(library), ['Break', 'Break chop 1', 'Break chop 2']);
  assert.equal((await library.fileSystem.listDirectory('samples')).length, 3);
  assert.deepEqual((await exportSong(library, song)).files[0].bytes, files[0].bytes);
});

test('a kit keeps its sounds, and an edited chop of format version 1 keeps its source', async () => {
  const library = await createTestLibrary();
  const source = await addSample(library, { name: 'Break' });
  const chop = await addSample(library, { name: 'Break chop 1', source: 'sliced', parentId: source.id });
  const edit = await addSample(library, { name: 'Break chop 1 edit', source: 'sliced', parentId: chop.id });
  await addSample(library, { name: 'Break chop 2', source: 'sliced', parentId: source.id });
  const kit = createKit('Mine', 'user', [createSamplePad(0, edit)]);
  await library.kits.saveItem(kit.id, kit);
  assert.deepEqual(await listUnusedNames(library), ['Break chop 2']);
});

test('a sound that Undo can bring back is unused only once the project is closed', async () => {
  const { library, song } = await createFixture();
  let namesWhileOpen;
  async function clearPad(editor) {
    editor.commands.clearPads({ kitId: song.project.kitId, padIndexes: [0] });
    await editor.autosave.flushChanges();
    namesWhileOpen = await listUnusedNames(library);
  }
  await recordLiveOutput(library, song, { frameCount: 2 * STEP_FRAMES, actions: { 0: clearPad } });
  assert.deepEqual([namesWhileOpen, await listUnusedNames(library)], [[], ['Sound 1']]);
});

test('the sounds of an import in progress are not unused', async () => {
  const library = await createTestLibrary();
  await withSampleRollback(library, async (transaction) => {
    const { id } = await addTestSample(transaction, createNoise(100));
    assert.equal(await deleteUnusedSamples(library, [id]), 0);
  });
  assert.deepEqual(await listUnusedNames(library), ['Sound']);
});

test('a sound that gets a use after it was listed is not deleted', async () => {
  const library = await createTestLibrary();
  await addSample(library, { name: 'Kick' });
  const [sample] = await listUnusedSamples(library);
  await library.projects.saveSong(createTestSong({ pads: [createSamplePad(0, sample)] }));
  assert.deepEqual([await deleteUnusedSamples(library, [sample.id]), listNames(library)], [0, ['Kick']]);
});

test('no sound is deleted while a manifest that may refer to it cannot be opened', async () => {
  for (const [getPath, text, message] of [
    [() => 'projects/other', '{', /damaged project or kit/],
    [() => 'kits/other', '{"schemaVersion":3}', /Update the app/],
    [(usedId) => `samples/${usedId}`, '{"schemaVersion":3}', /Update the app/],
  ]) {
    const { library } = await createFixture();
    await library.fileSystem.writeText(`${getPath(listIds(library)[0])}/manifest.1.json`, text);
    const { id } = await addSample(library, { name: 'Spare' });
    await assert.rejects(deleteUnusedSamples(await relaunchLibrary(library.fileSystem), [id]), { message });
    assert.deepEqual(await readSampleChannels(library, id), [createNoise(100)]);
  }
});

test('an interrupted deletion leaves each sound whole or absent', async () => {
  const library = await createTestLibrary();
  for (const name of ['Kick', 'Snare']) await addSample(library, { name });
  await forEachWriteFault(
    library.fileSystem,
    (faultyLibrary) => deleteUnusedSamples(faultyLibrary, listIds(library)),
    async (relaunched) => {
      assert.equal(relaunched.fileSystem.files.size, 3 * listIds(relaunched).length);
      for (const id of listIds(relaunched))
        assert.deepEqual(await readSampleChannels(relaunched, id), [createNoise(100)]);
    },
  );
});

test('freeing all space at every read of a running export does not change its file', async () => {
  const { library, song } = await createFixture();
  const { fileSystem } = library;
  const { job, files } = await exportSong(library, song);
  const { cacheFiles } = await measureStorage(library);
  const runner = createExportRunner(library);
  const plan = await planExport(library, song, { sampleRate: 48000 });
  await library.projects.deleteProject(song.project.id);
  const { openReader } = fileSystem;
  fileSystem.openReader = async (path) => {
    await clearCaches(library, cacheFiles);
    await deleteUnusedSamples(library, listIds(library));
    await deleteExports(runner, await listPastExportIds(library, runner));
    return openReader(path);
  };
  const { id, outputPaths } = await runner.runJob(plan, createTestRenderer(library));
  assert.deepEqual(fileSystem.files.get(outputPaths[0]), files[0].bytes);
  assert.deepEqual([[...runner.history.getState().keys()], fileSystem.files.has(job.outputPaths[0])], [[id], false]);
});

test('the export that a running job repeats is not a past export', async () => {
  const { library, song } = await createFixture();
  const { job } = await exportSong(library, song);
  const runner = createExportRunner(library);
  const completion = runner.runJob(await planRepeat(library, song, job), createTestRenderer(library));
  await waitForState(runner.history, (jobs) => jobs.size === 2);
  assert.deepEqual(await listPastExportIds(library, runner), []);
  const { id } = await completion;
  assert.deepEqual(await listPastExportIds(library, runner), [job.id, id]);
});

test('clearing the caches during playback frees them and changes no sample', async () => {
  const { library, song } = await createFixture();
  const recordSong = (actions) =>
    recordLiveOutput(library, song, {
      frameCount: 24 * STEP_FRAMES,
      actions: { 0: ({ transport }) => transport.startPlayback(), ...actions },
    });
  const expected = await recordSong({});
  assert.ok(measureRms(expected.left) > 0.01 && (await measureStorage(library)).byteCounts.caches > 0);
  const actual = await recordSong({ [4 * STEP_FRAMES]: () => clearAllCaches(library) });
  assert.deepEqual([actual.left, (await measureStorage(library)).byteCounts.caches], [expected.left, 0]);
});
