import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForTask } from 'node:timers/promises';

import { replaceKit, updateProject } from '@/src/edits/songEdits';
import { openSettingsStore } from '@/src/settings/settingsStore';
import { createFakeDeviceServices, createMemoryKeyValueStore } from '@/test/fakes/deviceServices';
import { createFaultyFileSystem } from '@/test/fakes/faultyFileSystem';
import { createMemoryFileSystem } from '@/test/fakes/memoryFileSystem';
import { overrideMembers, testAudioBackend } from '@/test/support/audioEngines';
import { exportSong } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { waitUntilLoaded } from '@/test/support/livePlayback';
import { createImpulse, findOnsets } from '@/test/support/signals';
import { buildSong, createTestSong } from '@/test/support/songs';

import { openProjectEditor } from './projectEditor';

const ONE_PAD = {
  project: { lengthBars: 1 },
  pads: [{ audio: createImpulse(), pan: -1 }],
  tracks: [{ notes: [0, 960] }],
};

/** A context whose clock stands still. As in a browser, its `state` changes one task after the call. */
function createLiveContext(sampleRate) {
  const changeState = (state) => waitForTask().then(() => void (overrides.state = state));
  const overrides = { state: 'suspended', resume: () => changeState('running'), close: () => changeState('closed') };
  return overrideMembers(testAudioBackend.createOfflineContext(128, sampleRate), overrides);
}

async function createFixture(context, { song = createTestSong(), files = new Map() } = {}) {
  const fileSystem = createFaultyFileSystem(createMemoryFileSystem(files));
  const library = await createTestLibrary({ fileSystem, audioBackend: { ...testAudioBackend, createLiveContext } });
  const settings = await openSettingsStore(createMemoryKeyValueStore());
  await library.projects.saveSong(song);
  async function openEditor() {
    const editor = await openProjectEditor(
      { library, settings, services: createFakeDeviceServices() },
      song.project.id,
    );
    context.after(editor.close);
    return editor;
  }
  return { library, fileSystem, openEditor, editor: await openEditor() };
}

const setBpm = ({ history }, bpm) => history.applyEdit((current) => updateProject(current, { bpm }));
const loadKit = ({ history }, kit) => history.applyEdit((current) => replaceKit(current, current.project.kitId, kit));

test('a project that is reopened during a save has the edits made after that save began', async (context) => {
  const { editor, openEditor } = await createFixture(context);
  setBpm(editor, 90);
  void editor.autosave.flushChanges();
  await Promise.resolve();
  setBpm(editor, 91);
  void editor.close();
  assert.equal((await openEditor()).song.getState().project.bpm, 91);
});

test('an edit that completes after the editor has closed does not restore a deleted project', async (context) => {
  const { library, editor } = await createFixture(context);
  const { id } = editor.song.getState().project;
  await editor.close();
  await library.projects.deleteProject(id);
  context.mock.timers.enable({ apis: ['setTimeout'] });
  setBpm(editor, 90);
  context.mock.timers.runAll();
  context.mock.timers.reset();
  await waitForTask();
  await assert.rejects(library.projects.loadSong(id), { code: 'missing-project' });
});

test('a failed save is reported, and a retry stores it with or without a further edit', async (context) => {
  const { editor, fileSystem, openEditor } = await createFixture(context);
  for (const [failedBpm, nextBpm] of [
    [90, null],
    [91, 92],
  ]) {
    fileSystem.injectFault('diskFull', 0);
    setBpm(editor, failedBpm);
    assert.equal(await editor.autosave.flushChanges(), false);
    assert.match(editor.autosave.error.getState().message, /ENOSPC/);
    fileSystem.clearFault();
    if (nextBpm) setBpm(editor, nextBpm);
    assert.deepEqual([await editor.autosave.flushChanges(), editor.autosave.error.getState()], [true, null]);
    assert.equal((await openEditor()).song.getState().project.bpm, nextBpm ?? failedBpm);
  }
});

test('an export completes after its project was closed during the load of its sounds', async (context) => {
  const initialLibrary = await createTestLibrary();
  const song = await buildSong(initialLibrary, ONE_PAD);
  const { library, editor } = await createFixture(context, { song, files: initialLibrary.fileSystem.files });
  const [{ files }] = await Promise.all([exportSong(library, song, {}, editor.layerRenderer), editor.close()]);
  assert.deepEqual(findOnsets(files[0].left), [0, 24000]);
});

for (const isRunning of [true, false]) {
  test(`playback starts while a ${isRunning ? 'running' : 'resuming'} context changes its sample rate`, async (context) => {
    const { library, editor } = await createFixture(context);
    const { engine, transport } = editor;
    const { kits } = await buildSong(library, ONE_PAD);
    if (isRunning) await engine.resumeOutput();
    const earlyStart = isRunning ? null : transport.startPlayback();
    if (earlyStart) await Promise.resolve();
    const nextTask = waitForTask();
    loadKit(editor, kits[0]);
    await nextTask;
    await (earlyStart ?? transport.startPlayback());
    while (engine.getRunningOutput()?.context.sampleRate !== 48000) await waitForTask();
    engine.processOutput();
    assert.equal(transport.getState().isPlaying, true);
  });
}

test('a kit of another sample rate does not stop playback, and the context follows it at Stop', async (context) => {
  const { library, editor } = await createFixture(context);
  await editor.transport.startPlayback();
  loadKit(editor, (await buildSong(library, ONE_PAD)).kits[0]);
  await waitUntilLoaded(editor);
  editor.engine.processOutput();
  assert.deepEqual(
    [editor.transport.getState().isPlaying, editor.engine.getRunningOutput().context.sampleRate],
    [true, 44100],
  );
  editor.transport.stopPlayback();
  editor.engine.processOutput();
  await waitUntilLoaded(editor);
  const output = editor.engine.getRunningOutput();
  assert.equal(output.context.sampleRate, 48000);
  editor.commands.setPadMuted(editor.song.getState().project.kitId, 0, true);
  await waitUntilLoaded(editor);
  assert.equal(editor.engine.getRunningOutput(), output);
});

test('a kit whose sample manifests have not been read yet loads its sounds', async (context) => {
  const initialLibrary = await createTestLibrary();
  const [kit] = (await buildSong(initialLibrary, { ...ONE_PAD, sampleRate: 44100 })).kits;
  const { editor } = await createFixture(context, { files: initialLibrary.fileSystem.files });
  await waitUntilLoaded(editor);
  const stateChange = new Promise((resolve) => editor.engine.loading.subscribe(resolve));
  loadKit(editor, kit);
  await stateChange;
  await waitUntilLoaded(editor);
  const { buffer } = editor.engine.buffers.getPlayableBuffer({ key: `${kit.pads[0].layers[0].sampleId}:44100` });
  assert.deepEqual([...buffer.getChannelData(0)], [0.5]);
});
