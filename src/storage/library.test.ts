import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createNote, insertNote } from '@/src/edits/notes';
import { updateProject } from '@/src/edits/songEdits';
import { createFaultyFileSystem } from '@/test/fakes/faultyFileSystem';
import { createTestLibrary, forEachWriteFault, relaunchLibrary } from '@/test/support/library';
import { createNoise } from '@/test/support/signals';
import { addTestSample, createTestSong } from '@/test/support/songs';

const oldSong = createTestSong({
  tracks: [{ notes: Array.from({ length: 1500 }, (_, index) => index * 7.5) }, { notes: [0] }],
});
const addedNote = createNote({ trackId: oldSong.tracks[1].id, tick: 5, padIndex: 1, velocity: 9, durationTicks: 1 });
const newSong = updateProject(insertNote(oldSong, addedNote), { bpm: 99 });
const projectId = oldSong.project.id;

async function createStoredLibrary() {
  const library = await createTestLibrary();
  await library.projects.saveSong(oldSong);
  return library;
}

test('a save that is interrupted at any step leaves the old or the new project', async () => {
  await forEachWriteFault(
    (await createStoredLibrary()).fileSystem,
    ({ projects }) => projects.saveSong(newSong),
    async ({ projects }, hasSucceeded) => {
      const song = await projects.loadSong(projectId);
      assert.deepEqual(song, hasSucceeded || song.project.bpm === 99 ? newSong : oldSong);
    },
  );
});

for (const [name, hasProject, operation] of [
  ['creation', false, ({ projects }) => projects.saveSong(oldSong)],
  ['deletion', true, ({ projects }) => projects.deleteProject(projectId)],
]) {
  test(`an interrupted ${name} leaves the whole project or no file`, async () => {
    const initialLibrary = await (hasProject ? createStoredLibrary() : createTestLibrary());
    await forEachWriteFault(initialLibrary.fileSystem, operation, async ({ projects, fileSystem }) => {
      if (fileSystem.files.size > 0) assert.deepEqual(await projects.loadSong(projectId), oldSong);
    });
  });
}

test('an interrupted import leaves the whole sample or no file', async () => {
  const audio = createNoise(40_000);
  await forEachWriteFault(
    (await createTestLibrary()).fileSystem,
    (library) => addTestSample(library, audio),
    async ({ samples, fileSystem }) => {
      if (fileSystem.files.size === 0) return;
      const [sample] = samples.getState().items.values();
      assert.deepEqual(await samples.withAudio(sample, 48000, (source) => source.readFrames(0, source.frameCount)), [
        audio,
      ]);
    },
  );
});

test('a save rewrites only the note pages that changed', async () => {
  const { projects, fileSystem } = await createStoredLibrary();
  const previousPaths = [...fileSystem.files.keys()];
  await projects.saveSong(newSong);
  const newPaths = [...fileSystem.files.keys()].filter((path) => !previousPaths.includes(path));
  assert.deepEqual(
    newPaths.map((path) => path.includes('/notes/')),
    [true, false],
  );
});

test('a save that fails on a full disk leaves none of its pages', async () => {
  const fileSystem = createFaultyFileSystem((await createStoredLibrary()).fileSystem);
  const previousPaths = [...fileSystem.files.keys()];
  const { projects } = await relaunchLibrary(fileSystem);
  fileSystem.injectFault('diskFull', 2);
  await assert.rejects(projects.saveSong(newSong), /ENOSPC/);
  assert.deepEqual([...fileSystem.files.keys()], previousPaths);
});

const POWER_LOSS_EFFECTS = {
  'empties every recent file': (files, path) => files.set(path, new Uint8Array(0)),
  'zero-fills the recent note pages': (files, path) => path.includes('/notes/') && files.get(path).fill(0),
  'drops the recent note pages': (files, path) => path.includes('/notes/') && files.delete(path),
};

for (const [description, corruptFile] of Object.entries(POWER_LOSS_EFFECTS)) {
  test(`a power loss that ${description} returns the project to a recent revision`, async (context) => {
    let nowMs = 0;
    context.mock.method(performance, 'now', () => nowMs);
    const { projects, fileSystem } = await createStoredLibrary();
    const createVersion = (tick) => insertNote(oldSong, { ...addedNote, tick });
    const listManifestPaths = () => [...fileSystem.files.keys()].filter((path) => path.includes('/manifest.'));
    let durablePaths;
    // One save every 10 s. Those of the last 30 s have not been written back.
    for (let saveIndex = 0; saveIndex <= 20; saveIndex++, nowMs += 10_000) {
      await projects.saveSong(createVersion(saveIndex));
      if (saveIndex === 17) durablePaths = new Set(fileSystem.files.keys());
    }
    assert.deepEqual([listManifestPaths().length, fileSystem.files.size], [3, 8]);
    for (const path of [...fileSystem.files.keys()]) if (!durablePaths.has(path)) corruptFile(fileSystem.files, path);

    assert.deepEqual(await (await relaunchLibrary(fileSystem)).projects.loadSong(projectId), createVersion(15));
    assert.equal(listManifestPaths().length, 2);
  });
}

/** Empties the files of `fileSystem` that are not in `durablePaths`, and returns the tempo that the project opens with. */
async function loadBpmAfterPowerLoss(fileSystem, durablePaths) {
  for (const path of fileSystem.files.keys())
    if (!durablePaths.has(path)) fileSystem.files.set(path, new Uint8Array(0));
  return (await (await relaunchLibrary(fileSystem)).projects.loadSong(projectId)).project.bpm;
}

for (const [description, changeIndex, changeMs] of [
  ['set back an hour', 10, -3_600_000],
  ['set forward an hour', 109, 3_600_000],
]) {
  test(`a power loss after the clock was ${description} costs at most two minutes`, async (context) => {
    let elapsedMs = 0;
    let clockOffsetMs = Date.now();
    context.mock.method(performance, 'now', () => elapsedMs);
    context.mock.method(Date, 'now', () => clockOffsetMs + elapsedMs);
    const { projects, fileSystem } = await createTestLibrary();
    let durablePaths;
    // One save every 30 s. The last three have not been written back.
    for (let saveIndex = 1; saveIndex <= 110; saveIndex++, elapsedMs += 29_999) {
      if (saveIndex === changeIndex) clockOffsetMs += changeMs;
      await projects.saveSong(updateProject(oldSong, { bpm: 100 + saveIndex }));
      if (saveIndex === 107) durablePaths = new Set(fileSystem.files.keys());
    }
    assert.equal(await loadBpmAfterPowerLoss(fileSystem, durablePaths), 207);
  });
}

test('a power loss just after a launch keeps the last save before it, also if its revision is a future time', async () => {
  const { projects, fileSystem } = await createStoredLibrary();
  for (const bpm of [101, 102]) await projects.saveSong(updateProject(oldSong, { bpm }));
  await fileSystem.moveFile(
    `projects/${projectId}/manifest.3.json`,
    `projects/${projectId}/manifest.9999999999999.json`,
  );
  const durablePaths = new Set(fileSystem.files.keys());
  const relaunched = await relaunchLibrary(fileSystem);
  for (const bpm of [103, 104, 105]) await relaunched.projects.saveSong(updateProject(oldSong, { bpm }));
  assert.equal((await relaunched.projects.loadSong(projectId)).project.bpm, 105);
  assert.equal(await loadBpmAfterPowerLoss(fileSystem, durablePaths), 102);
});

for (const [text, failure, code] of [
  ['{"schemaVersion":1,', 'corrupt', 'corrupt-project'],
  ['{"schemaVersion":1,"kits":[7],"tracks":null}', 'corrupt', 'corrupt-project'],
  ['{"schemaVersion":3}', 'newer', 'newer-version'],
]) {
  test(`the manifest ${text} is listed as ${failure} and never overwritten`, async () => {
    const { fileSystem } = await createStoredLibrary();
    const path = `projects/${projectId}/manifest.1.json`;
    await fileSystem.writeText(path, text);
    const previousPaths = [...fileSystem.files.keys()];
    const { projects } = await relaunchLibrary(fileSystem);
    assert.deepEqual([...projects.getState().readFailures], [[projectId, failure]]);
    await assert.rejects(projects.loadSong(projectId), { code });
    await assert.rejects(projects.saveSong(newSong));
    assert.equal(await fileSystem.readText(path), text);
    assert.ok(previousPaths.every((previousPath) => fileSystem.files.has(previousPath)));
  });
}
