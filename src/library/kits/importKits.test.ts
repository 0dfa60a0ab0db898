import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getSampleIds } from '@/src/model/kit';
import { writeFileBytes } from '@/src/storage/files';
import { readImportReport } from '@/src/storage/importReports';
import { transcodeAudio } from '@/test/support/decodeAudio';
import { addPickedFiles, createWavBytes, createZipBytes, getSampleNamesByPad } from '@/test/support/kitFiles';
import { createTestLibrary, forEachWriteFault, readSampleChannels } from '@/test/support/library';

import { importKitDirectory, importKitFiles } from './importKits';

const SOUND = createWavBytes();
const TEXT = new TextEncoder().encode('Not a sound');
const PACK = {
  'Kicks/kick 10.wav': SOUND,
  'Kicks/Kick 2.WAV': SOUND,
  'Kicks/kick.wav': SOUND,
  'Kicks/._kick.wav': TEXT,
  'Kicks/broken.wav': TEXT,
  'Perc/Cafe\u0301.AIF': new Uint8Array(transcodeAudio(SOUND, 'aiff')),
  'Perc/Deep/太鼓': SOUND,
  '__MACOSX/Kicks/._kick.wav': TEXT,
  '.Trashes/old.wav': SOUND,
  '.DS_Store': TEXT,
  'cover.jpg': TEXT,
  'manifest.json': TEXT,
};

function createPickedDirectory({ fileSystem }, files) {
  const externalFiles = Object.entries(files).map(([relativePath, bytes]) => ({
    relativePath,
    byteCount: bytes.length,
    copyTo: (path) => writeFileBytes(fileSystem, path, bytes),
  }));
  return { name: 'Pack', listFiles: () => externalFiles };
}

const IMPORTERS = {
  zip: (library, files, options) =>
    importKitFiles(library, addPickedFiles(library, { 'Pack.zip': createZipBytes(files) }), options),
  directory: (library, files, options) => importKitDirectory(library, createPickedDirectory(library, files), options),
};
const createSounds = (count) =>
  Object.fromEntries(Array.from({ length: count }, (_, index) => [`hit ${index + 1}.wav`, SOUND]));
const listStoredPaths = ({ fileSystem }) => [...fileSystem.files.keys()].filter((path) => !path.startsWith('picked/'));

for (const [kind, importPack] of Object.entries(IMPORTERS)) {
  test(`a ${kind} imports in natural order, ignores other files and reports an unreadable sound`, async () => {
    const library = await createTestLibrary();
    const [{ kit, report }] = await importPack(library, PACK);
    assert.deepEqual([kit.name, kit.source], ['Pack', 'imported']);
    assert.deepEqual(Object.values(getSampleNamesByPad(library, kit)).flat(), [
      'kick',
      'Kick 2',
      'kick 10',
      'Café',
      '太鼓',
    ]);
    assert.match(report.skippedFiles.join('\n'), /^“Kicks\/broken.wav” isn’t a sound[^\n]*$/);
    assert.deepEqual(await readImportReport(library.fileSystem, kit.id), report);
  });

  test(`cancelling the import of a ${kind} leaves nothing behind`, async () => {
    for (const threshold of [0.2, 0.7, 1]) {
      const library = await createTestLibrary();
      const controller = new AbortController();
      const onProgress = (fraction) => fraction >= threshold && controller.abort();
      await assert.rejects(importPack(library, createSounds(8), { signal: controller.signal, onProgress }), {
        name: 'CancellationError',
      });
      assert.deepEqual([listStoredPaths(library), library.fileSystem.openHandleCount], [[], 0]);
    }
  });
}

test('more than 64 sounds become further kits', async () => {
  const library = await createTestLibrary();
  const imports = await IMPORTERS.zip(library, createSounds(130));
  assert.deepEqual(
    imports.map(({ kit }) => [kit.name, getSampleIds([kit]).length, getSampleNamesByPad(library, kit)[0][0]]),
    [
      ['Pack 1', 64, 'hit 1'],
      ['Pack 2', 64, 'hit 65'],
      ['Pack 3', 2, 'hit 129'],
    ],
  );
});

test('each picked zip is its own kit, and a damaged one does not stop the others', async () => {
  const library = await createTestLibrary();
  const files = { 'A.zip': createZipBytes(createSounds(2)), 'B.zip': TEXT, 'rim.wav': SOUND };
  const imports = await importKitFiles(library, addPickedFiles(library, files));
  assert.deepEqual(
    imports.map(({ kit }) => kit.name),
    ['A', 'rim'],
  );
  assert.match(imports[0].report.skippedFiles[0], /“B.zip” can’t be unpacked/);
});

test('a pack without sounds and an endless directory are refused', async () => {
  const library = await createTestLibrary();
  await assert.rejects(IMPORTERS.zip(library, { 'a.txt': TEXT, 'b.jpg': TEXT }), { code: 'nothing-to-import' });
  function* listFiles() {
    for (;;) yield { relativePath: 'a.wav', byteCount: 1, copyTo: assert.fail };
  }
  await assert.rejects(importKitDirectory(library, { name: 'Drive', listFiles }), { code: 'too-many-entries' });
  assert.deepEqual(listStoredPaths(library), []);
});

test('a write fault leaves only complete kits and their samples, and a full disk leaves nothing', async () => {
  const initialLibrary = await createTestLibrary();
  const files = addPickedFiles(initialLibrary, { 'A.zip': createZipBytes(createSounds(1)), 'rim.wav': SOUND });
  let isDiskFull = false;
  await forEachWriteFault(
    initialLibrary.fileSystem,
    (library) =>
      importKitFiles(library, files).catch((error) => {
        isDiskFull = /ENOSPC/.test(error.message);
        throw error;
      }),
    async (library, hasSucceeded) => {
      const { items, readFailures } = library.kits.getState();
      assert.deepEqual([[...readFailures], library.samples.getState().items.size], [[], items.size]);
      if (hasSucceeded) assert.equal(items.size, 2);
      else if (isDiskFull) assert.deepEqual(listStoredPaths(library), []);
      for (const kit of items.values()) {
        assert.ok(await readImportReport(library.fileSystem, kit.id));
        assert.equal((await readSampleChannels(library, getSampleIds([kit])[0]))[0].length, 64);
      }
    },
  );
});

test('an SFZ instrument is reported, and its sounds are imported', async () => {
  const library = await createTestLibrary();
  const [{ kit, report }] = await IMPORTERS.zip(library, { 'kit.sfz': TEXT, 'kick.wav': createWavBytes() });
  assert.deepEqual(getSampleNamesByPad(library, kit), { 0: ['kick'] });
  assert.match(report.skippedFiles.join(), /^“kit\.sfz” is an unsupported instrument/);
});
