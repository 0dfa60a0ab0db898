import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addPickedFiles, createWavBytes, createZipBytes } from '@/test/support/kitFiles';
import { createTestLibrary } from '@/test/support/library';
import { assertMutationsHandled } from '@/test/support/mutations';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ENTRY_COUNT, withExtractedArchive } from './extractArchive';
import { listFilesRecursively } from './files';

const SOUND = createWavBytes();

/** Returns the extracted files by path, and asserts that none outlives the call. */
async function extractFiles(bytes, freeByteCount = 1e12) {
  const library = await createTestLibrary();
  const { fileSystem } = library;
  fileSystem.freeByteCount = freeByteCount;
  const [zip] = addPickedFiles(library, { 'Pack.zip': bytes });
  try {
    return await withExtractedArchive(library, zip, {}, async (directory) =>
      Object.fromEntries(
        (await listFilesRecursively(fileSystem, directory)).map((path) => [
          path,
          fileSystem.files.get(`${directory}/${path}`),
        ]),
      ),
    );
  } finally {
    assert.deepEqual([[...fileSystem.files.keys()], fileSystem.openHandleCount], [[zip.path], 0]);
  }
}

function createPatchedZip(editCentralHeader, name = 'kick.wav') {
  const bytes = Buffer.from(createZipBytes({ [name]: SOUND }));
  editCentralHeader(bytes.subarray(bytes.lastIndexOf('PK\x01\x02')));
  return new Uint8Array(bytes);
}

test('extracts zips with a root entry, backslashes, empty files or unflagged UTF-8 names', async () => {
  const empty = new Uint8Array(0);
  assert.deepEqual(await extractFiles(createZipBytes({ '/': empty, 'Drums\\kick.wav': SOUND, './a.txt': empty })), {
    'Drums/kick.wav': SOUND,
    'a.txt': empty,
  });
  assert.deepEqual(await extractFiles(createPatchedZip((header) => header.writeUInt16LE(0, 8), '太鼓.wav')), {
    '太鼓.wav': SOUND,
  });
});

test('reads a name that is not UTF-8 as code page 437', async () => {
  const bytes = Buffer.from(createZipBytes({ 'CafX.wav': SOUND }))
    .toString('latin1')
    .replaceAll('CafX', 'Caf\x82');
  assert.deepEqual(await extractFiles(new Uint8Array(Buffer.from(bytes, 'latin1'))), { 'Café.wav': SOUND });
});

test('refuses paths that leave the target directory', async () => {
  for (const path of ['../kick.wav', 'a/../../kick.wav', '/kick.wav', '..\\kick.wav', 'C:\\kick.wav'])
    await assert.rejects(extractFiles(createZipBytes({ 'snare.wav': SOUND, [path]: SOUND })), {
      code: 'unsafe-archive',
    });
});

test('refuses a zip past the limits or the free space', async () => {
  const entries = Array.from({ length: MAX_IMPORT_ENTRY_COUNT + 1 }, (_, index) => [
    index,
    [new Uint8Array(0), { level: 0 }],
  ]);
  await assert.rejects(extractFiles(createZipBytes(Object.fromEntries(entries))), { code: 'too-many-entries' });
  await assert.rejects(extractFiles(createPatchedZip((header) => header.writeUInt32LE(MAX_IMPORT_BYTES + 1, 24))), {
    code: 'archive-too-large',
  });
  await assert.rejects(extractFiles(createZipBytes({ 'kick.wav': SOUND }), 10), { code: 'insufficient-storage' });
});

test('refuses a password, an understated size, a wrong checksum and a file that is also a directory', async () => {
  await assert.rejects(extractFiles(createPatchedZip((header) => (header[8] |= 1))), { code: 'encrypted-archive' });
  for (const bytes of [
    createPatchedZip((header) => header.writeUInt32LE(1, 24)),
    createPatchedZip((header) => header[16]++),
    createZipBytes({ kick: SOUND, 'kick/a.wav': SOUND }),
  ])
    await assert.rejects(extractFiles(bytes), { code: 'corrupt-zip' });
});

test('a mutated zip is extracted or refused', () =>
  assertMutationsHandled(
    createZipBytes({ 'a/kick.wav': SOUND, 'b.txt': [Uint8Array.of(1, 2, 3), { level: 0 }] }),
    extractFiles,
  ));
