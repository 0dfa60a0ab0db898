import assert from 'node:assert/strict';
import { test } from 'node:test';

import { unzipSync } from 'fflate';

import { createMemorySource } from '@/src/dsp/pcm';
import { setPads } from '@/src/edits/songEdits';
import { convertSongToManifest } from '@/src/model/archive';
import { createSamplePad } from '@/src/model/pad';
import { exportSong } from '@/test/support/exportSong';
import { addPickedFiles, createWavBytes, createZipBytes } from '@/test/support/kitFiles';
import { createTestLibrary, forEachWriteFault, readSampleChannels, relaunchLibrary } from '@/test/support/library';
import { assertMutationsHandled } from '@/test/support/mutations';
import { createNoise } from '@/test/support/signals';
import { buildSong, createTestSong } from '@/test/support/songs';

import { importKitFiles } from '../kits/importKits';
import { createProjectBackup, restoreProjectBackup } from './projectBackup';
import { readUnpackedArchive } from './unpackedArchive';

async function backUpSong(library, song) {
  await library.projects.saveSong(song);
  const backup = await createProjectBackup(library, song.project.id);
  return { ...backup, library, song, bytes: library.fileSystem.files.get(backup.path) };
}

async function createBackup(noteCount = 3) {
  const library = await createTestLibrary();
  const tracks = [{ name: '"noteEvents":[{},', notes: Array.from({ length: noteCount }, (_, index) => index * 1.5) }];
  return backUpSong(
    library,
    await buildSong(library, { project: { name: '夜/Bus' }, pads: [{ audio: createNoise(100) }], tracks }),
  );
}

const restoreBytes = (library, bytes, task) =>
  restoreProjectBackup(library, addPickedFiles(library, { 'Beat.chopwax': bytes })[0], task);

test('a restored project exports the same audio as its original', async () => {
  const library = await createTestLibrary();
  let song = await buildSong(library, {
    project: { bpm: 93.7, swing: 60, lengthBars: 1 },
    pads: [
      {
        audio: [createNoise(3000, 1), createNoise(3000, 2)],
        tune: 3,
        loopMode: 'alternate',
        filter: { type: 'lowpass', cutoffHz: 900 },
        lfo: { shape: 'random', depth: 0.3 },
      },
    ],
    tracks: [{ notes: [0, 247.5], volume: 0.7 }, { notes: [960] }, { notes: [1920] }],
  });
  for (const [index, bitDepth] of [16, 24].entries()) {
    const sample = await library.samples.createSample(
      { name: 'Take', source: 'recorded' },
      createMemorySource([createNoise(2000, 3, 1.1)], 44100, bitDepth),
    );
    song = setPads(song, song.project.kitId, [createSamplePad(index + 1, sample)]);
  }
  const otherLibrary = await createTestLibrary();
  const restored = await restoreBytes(otherLibrary, (await backUpSong(library, song)).bytes);
  const actual = await exportSong(otherLibrary, await otherLibrary.projects.loadSong(restored.song.project.id));
  assert.deepEqual(actual.files[0].bytes, (await exportSong(library, song)).files[0].bytes);
});

test('restoring adds a project with every note and never overwrites one', async () => {
  for (const noteCount of [0, 1, 200, 201, 1001]) {
    const { library, song, bytes, path } = await createBackup(noteCount);
    const restored = await restoreBytes(library, bytes);
    assert.match(path, /\/夜-Bus\.chopwax$/);
    assert.deepEqual([restored.song.project.name, library.projects.getState().items.size], ['夜/Bus 2', 2]);
    assert.deepEqual(Object.values(restored.song.notesByTrackId).flat(), Object.values(song.notesByTrackId).flat());
  }
});

test('a backup that was unpacked, reformatted and zipped again restores', async () => {
  const { library, song, bytes } = await createBackup(450);
  const files = unzipSync(bytes);
  files['manifest.json'] = Buffer.from(
    `\ufeff${JSON.stringify(JSON.parse(Buffer.from(files['manifest.json'])), null, 2)}`,
  );
  const entries = Object.entries(files).map(([path, content]) => [`Beat/${path}`, content]);
  const restored = await restoreBytes(
    library,
    createZipBytes({ ...Object.fromEntries(entries), '__MACOSX/._Beat': Uint8Array.of(0) }),
  );
  assert.deepEqual([restored.song.notesByTrackId, restored.missingSampleNames], [song.notesByTrackId, []]);
});

async function createTwoSoundSong() {
  const library = await createTestLibrary();
  const pads = [{ audio: createNoise(100) }, { audio: createNoise(100, 2) }];
  const song = await buildSong(library, { pads, tracks: [{ notes: [0] }, { notes: [480] }] });
  return { library, song, sample: library.samples.getState().items.get(song.kits[0].pads[0].layers[0].sampleId) };
}

/** Asserts that `bytes` restores on another device with its notes and second sound, and names the first. */
async function assertPartialRestore(bytes, song, expectedName) {
  const library = await createTestLibrary();
  const restored = await restoreBytes(library, bytes);
  assert.deepEqual([restored.missingSampleNames, restored.song.notesByTrackId], [[expectedName], song.notesByTrackId]);
  const [{ sampleId }] = restored.song.kits[0].pads[1].layers;
  assert.deepEqual(await readSampleChannels(library, sampleId), [createNoise(100, 2)]);
  await assert.rejects(exportSong(library, restored.song), { message: /pad A01 is missing/ });
}

for (const [description, expectedName, damageSample] of [
  ['without its audio', 'Sound 1', (fileSystem, { filePath }) => fileSystem.deletePath(filePath)],
  [
    'with truncated audio',
    'Sound 1',
    ({ files }, { filePath }) => files.set(filePath, files.get(filePath).slice(0, -4)),
  ],
  [
    'with unreadable audio',
    'Sound 1',
    (fileSystem, { filePath }) => {
      const { openReader } = fileSystem;
      fileSystem.openReader = (path) => (path === filePath ? Promise.reject(new Error('EIO')) : openReader(path));
    },
  ],
  [
    'with a torn manifest',
    'Pad A01',
    (fileSystem, { id }) => fileSystem.writeText(`samples/${id}/manifest.1.json`, '{'),
  ],
  ['that is gone', 'Pad A01', (fileSystem, { id }) => fileSystem.deletePath(`samples/${id}`)],
]) {
  test(`a sample ${description} is named by both backup and restore`, async () => {
    const { library, song, sample } = await createTwoSoundSong();
    await damageSample(library.fileSystem, sample);
    const { bytes, missingSampleNames } = await backUpSong(await relaunchLibrary(library.fileSystem), song);
    assert.deepEqual(missingSampleNames, [expectedName]);
    await assertPartialRestore(bytes, song, expectedName);
  });
}

async function createEditedBackup(editWav) {
  const { library, song, sample } = await createTwoSoundSong();
  const files = unzipSync((await backUpSong(library, song)).bytes);
  const path = `samples/${sample.id}.wav`;
  return { song, bytes: createZipBytes({ ...files, [path]: editWav(files[path]) }) };
}

for (const [description, editWav] of Object.entries({
  'an empty WAV': () => new Uint8Array(0),
  'a WAV of only a header': (bytes) => bytes.slice(0, -400),
  'a WAV of zeros': (bytes) => new Uint8Array(bytes.length),
})) {
  test(`a backup with ${description} restores and names that sound`, async () => {
    const { song, bytes } = await createEditedBackup(editWav);
    await assertPartialRestore(bytes, song, 'Sound 1');
  });
}

test('a sound that was replaced by a shorter file restores with that length', async () => {
  const { bytes } = await createEditedBackup(() => createWavBytes(createNoise(40)));
  const library = await createTestLibrary();
  const { missingSampleNames } = await restoreBytes(library, bytes);
  const frameCounts = [...library.samples.getState().items.values()].map((sample) => sample.frames);
  assert.deepEqual([missingSampleNames, frameCounts], [[], [40, 100]]);
});

test('a refused or cancelled restore leaves nothing behind', async () => {
  const { bytes } = await createBackup();
  const library = await createTestLibrary();
  const files = unzipSync(bytes);
  const editManifest = (pattern, replacement) =>
    createZipBytes({
      ...files,
      'manifest.json': Buffer.from(Buffer.from(files['manifest.json']).toString().replace(pattern, replacement)),
    });
  await assert.rejects(restoreBytes(library, createZipBytes({ 'kick.wav': createWavBytes() })), {
    message: /isn’t a Chopwax project/,
  });
  await assert.rejects(restoreBytes(library, editManifest('"samples/', '"../')), { message: /inside the archive/ });
  await assert.rejects(restoreBytes(library, editManifest(/"trackId":".{8}/, '"trackId":"00000000')), {
    message: /trackId/,
  });
  await assert.rejects(importKitFiles(library, addPickedFiles(library, { 'Beat.zip': bytes })), {
    message: /Restore backup/,
  });
  const controller = new AbortController();
  const task = { signal: controller.signal, onProgress: (fraction) => fraction === 1 && controller.abort() };
  await assert.rejects(restoreBytes(library, bytes, task), { name: 'CancellationError' });
  assert.deepEqual([...library.fileSystem.files.keys()], ['picked/0']);
});

test('a write fault during backup or restore leaves only complete projects', async () => {
  const { library: initialLibrary, song } = await createBackup();
  await forEachWriteFault(
    initialLibrary.fileSystem,
    async (library) =>
      restoreProjectBackup(library, { name: 'Beat', ...(await createProjectBackup(library, song.project.id)) }),
    async ({ projects, samples }, hasSucceeded) => {
      const { items, readFailures } = projects.getState();
      assert.ok(readFailures.size === 0 && items.has(song.project.id) && (!hasSucceeded || items.size === 2));
      const usedIds = [...items.values()].flatMap((summary) => summary.sampleIds);
      assert.deepEqual(new Set(samples.getState().items.keys()), new Set(usedIds));
      for (const [id, { sampleIds }] of items) {
        assert.deepEqual((await projects.loadSong(id)).notesByTrackId, song.notesByTrackId);
        assert.ok(samples.getState().items.has(sampleIds[0]));
      }
    },
  );
});

test('a mutated manifest is read or refused', async () => {
  const library = await createTestLibrary();
  const { kits, ...entities } = convertSongToManifest(createTestSong({ tracks: [{ notes: [0, 1, 2] }] }), []);
  const bytes = Buffer.from(JSON.stringify({ ...entities, kits }));
  const readLatestManifest = (mutated) => {
    library.fileSystem.files.set('archive/manifest.json', mutated);
    return readUnpackedArchive(library, 'archive');
  };
  await assertMutationsHandled(bytes, readLatestManifest, bytes.indexOf('"index":1'));
});
