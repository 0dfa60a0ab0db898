import assert from 'node:assert/strict';
import { test } from 'node:test';

import { planExport } from '@/src/export/planExport';
import { exportKit } from '@/src/library/kits/exportKit';
import { deleteKit } from '@/src/library/kits/manageKits';
import { loadSampleAudio } from '@/src/library/samples/sampleAudio';
import { getSamplePeaksPath } from '@/src/storage/paths';
import { exportSong } from '@/test/support/exportSong';
import { createTestLibrary, relaunchLibrary } from '@/test/support/library';
import { createNoise } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

const READ_METHODS = ['readText', 'openReader', 'listDirectory'];

/** Stores a song of one note, and its kit as an imported kit. */
async function createFixture(padFields = {}) {
  const library = await createTestLibrary();
  const song = await buildSong(library, {
    project: { lengthBars: 1, timeSignature: { num: 1, den: 4 } },
    sampleRate: 44100,
    pads: [{ audio: createNoise(8000), ...padFields }],
    tracks: [{ notes: [0] }],
  });
  const kit = { ...song.kits[0], source: 'imported' };
  await library.projects.saveSong(song);
  await library.kits.saveItem(kit.id, kit);
  const [sample] = library.samples.getState().items.values();
  return { library, files: library.fileSystem.files, song, kit, sample };
}

/** Relaunches `library` with `methodNames` failing below `directory`, until `clearFault` is called. */
async function relaunchWithReadFault({ fileSystem }, directory, methodNames = READ_METHODS) {
  const faultyFileSystem = { ...fileSystem };
  for (const name of methodNames) {
    faultyFileSystem[name] = (path) =>
      path.startsWith(`${directory}/`) ? Promise.reject(new Error('EIO: i/o error')) : fileSystem[name](path);
  }
  return {
    library: await relaunchLibrary(faultyFileSystem),
    clearFault: () => Object.assign(faultyFileSystem, fileSystem),
  };
}

const exportBytes = async (library, song) => (await exportSong(library, song)).files[0].bytes;

const DAMAGES = {
  'is cut in half': (bytes) => bytes.slice(0, (bytes.length >> 1) + 1),
  'lacks its last byte': (bytes) => bytes.slice(0, -1),
  'is empty': () => new Uint8Array(0),
};

for (const [description, damageBytes] of Object.entries(DAMAGES)) {
  for (const [kind, pathPart, padFields] of [
    ['converted', '/audio.48000.wav', {}],
    ['stretched', '/stretched/', { tempoMode: 'stretch', sourceBpm: 150 }],
  ]) {
    test(`${kind} audio that ${description} is made again`, async () => {
      const { library, files, song } = await createFixture(padFields);
      const expected = await exportBytes(library, song);
      const [path, bytes] = [...files].find(([candidate]) => candidate.includes(pathPart));
      files.set(path, damageBytes(bytes));
      assert.deepEqual(await exportBytes(library, song), expected);
      assert.deepEqual([files.get(path), library.fileSystem.openHandleCount], [bytes, 0]);
    });
  }

  test(`a sound that ${description} is named by export, kit export and the editors`, async () => {
    const { library, files, song, kit, sample } = await createFixture();
    await exportBytes(library, song);
    files.set(sample.filePath, damageBytes(files.get(sample.filePath)));
    const expected = { code: 'corrupt-sample', message: /“Sound 1” on pad A01 is damaged/ };
    await assert.rejects(planExport(library, song, {}), expected);
    await assert.rejects(exportKit(library, kit, 'mpc1000', 'output', { song }), expected);
    await assert.rejects(loadSampleAudio(library.samples, sample.id), { message: /“Sound 1” is damaged/ });
    await assert.rejects(library.samples.withAudio(sample, 48000, assert.fail), { code: 'corrupt-sample' });
    assert.equal(library.fileSystem.openHandleCount, 0);
  });

  test(`a peaks file that ${description} is written again`, async () => {
    const { library, files, sample } = await createFixture();
    const path = getSamplePeaksPath(sample.id);
    const [bytes, peaks] = [files.get(path), await library.samples.readPeaks(sample)];
    files.set(path, damageBytes(bytes));
    assert.deepEqual([await library.samples.readPeaks(sample), files.get(path)], [peaks, bytes]);
  });
}

for (const directory of ['projects', 'kits', 'samples']) {
  for (const methodNames of [['readText', 'openReader'], ['listDirectory']]) {
    test(`${directory} whose ${methodNames[0]} fails are unavailable until the next load, and no file changes`, async () => {
      const fixture = await createFixture();
      const expectedFiles = new Map(fixture.files);
      const { library, clearFault } = await relaunchWithReadFault(fixture.library, directory, methodNames);
      assert.deepEqual([...library[directory].getState().readFailures.values()], ['unavailable']);
      clearFault();
      await library[directory].loadAll();
      assert.deepEqual(library[directory].getState(), fixture.library[directory].getState());
      assert.deepEqual(fixture.files, expectedFiles);
    });
  }
}

test('a project that cannot be read is not overwritten, keeps its sounds and opens on the next try', async () => {
  const { song, kit, sample, ...fixture } = await createFixture();
  const { library, clearFault } = await relaunchWithReadFault(fixture.library, 'projects');
  await assert.rejects(library.projects.loadSong(song.project.id), { code: 'read-failed' });
  await assert.rejects(library.projects.saveSong({ ...song, notesByTrackId: {} }), /must not be overwritten/);
  await deleteKit(library, kit);
  clearFault();
  assert.deepEqual(await library.projects.loadSong(song.project.id), song);
  await library.samples.verifyAudio(sample);
});

test('a failed read of a note page does not return the project to an earlier save', async () => {
  const { song, ...fixture } = await createFixture();
  for (const revision of [{ ...song, notesByTrackId: {} }, song]) await fixture.library.projects.saveSong(revision);
  const { library, clearFault } = await relaunchWithReadFault(fixture.library, `projects/${song.project.id}/notes`);
  const expectedPaths = [...fixture.files.keys()];
  await assert.rejects(library.projects.loadSong(song.project.id), { code: 'read-failed' });
  clearFault();
  assert.deepEqual(
    [await library.projects.loadSong(song.project.id), [...fixture.files.keys()]],
    [song, expectedPaths],
  );
});

test('a project whose directory is listed as empty once is not deleted', async (context) => {
  const { library, song } = await createFixture();
  const { projects } = await createTestLibrary({ fileSystem: library.fileSystem });
  context.mock.method(library.fileSystem, 'listDirectory', async () => [], { times: 1 });
  assert.deepEqual(await projects.loadSong(song.project.id), song);
});

test('a manifest that is torn inside a character gives way to the earlier save, with a strict text decoder', async () => {
  const { library, files, song } = await createFixture();
  files.set(`projects/${song.project.id}/manifest.2.json`, Buffer.from('{"name":"é').subarray(0, -1));
  const readText = async (path) => new TextDecoder('utf-8', { fatal: true }).decode(files.get(path));
  const { projects } = await relaunchLibrary({ ...library.fileSystem, readText });
  assert.deepEqual(await projects.loadSong(song.project.id), song);
});

test('a sample that cannot be read is not called missing, and exports on the next try', async () => {
  const { song, sample, ...fixture } = await createFixture();
  const expected = await exportBytes(fixture.library, song);
  for (const methodNames of [READ_METHODS, ['openReader']]) {
    const { library, clearFault } = await relaunchWithReadFault(fixture.library, 'samples', methodNames);
    await assert.rejects(planExport(library, song, {}), { code: 'read-failed' });
    await assert.rejects(loadSampleAudio(library.samples, sample.id), { code: 'read-failed' });
    clearFault();
    assert.deepEqual(await exportBytes(library, song), expected);
  }
});
