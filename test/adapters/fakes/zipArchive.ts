import { readFileSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { inflateRawSync } from 'node:zlib';

import { createNodeFileSystem } from '@/dev/node/nodeFileSystem';
import { createZipArchiver } from '@/dev/portable/zipArchiver';
import { readZipEntries } from '@/dev/portable/zipReader';
import { createByteSource } from '@/src/formats/bytes';

import { APP_DIRECTORY } from './files';
import { IS_IOS } from './system';

const SOURCE_PATH = IS_IOS ? 'ios/RNZipArchive.mm' : 'android/src/main/java/com/rnziparchive/ZipSecurity.java';
/** The library limits an entry's size only with the project's patch, so the fake does only if that is installed. */
const HAS_SIZE_LIMIT = readFileSync(`node_modules/react-native-zip-archive/${SOURCE_PATH}`, 'utf8').includes(
  'exceeds its declared size',
);

const archiver = createZipArchiver(createNodeFileSystem(APP_DIRECTORY));
const createError = (code) => Object.assign(new Error(code), { code });
const listEntries = async (zipPath) =>
  readZipEntries(createByteSource(new Uint8Array(await readFile(zipPath)))).catch(() =>
    Promise.reject(createError('ERR_CORRUPT_ARCHIVE')),
  );
let isCancelled = false;

function readEntry(zip, { offset: headerOffset, compressedSize, compressionMethod }) {
  const dataOffset = headerOffset + 30 + zip.readUInt16LE(headerOffset + 26) + zip.readUInt16LE(headerOffset + 28);
  const data = zip.subarray(dataOffset, dataOffset + compressedSize);
  return compressionMethod === 0 ? data : inflateRawSync(data);
}

/** react-native-zip-archive's native module, which takes plain paths. */
export const zipArchiveModule = {
  addListener() {},
  removeListeners() {},
  cancel: async () => void (isCancelled = true),
  listContents: async (zipPath) =>
    (await listEntries(zipPath)).map((entry) => ({
      path: entry.filename,
      size: entry.uncompressedSize,
      isDirectory: entry.directory,
      isEncrypted: entry.encrypted,
    })),
  zipFolder: (directory, zipPath) =>
    archiver.createZip(relative(APP_DIRECTORY, directory), relative(APP_DIRECTORY, zipPath)),

  async unzip(zipPath, targetDirectory, _charset, selectedPaths) {
    isCancelled = false;
    const zip = await readFile(zipPath);
    for (const entry of await listEntries(zipPath)) {
      if (selectedPaths && !selectedPaths.includes(entry.filename)) continue;
      if (isCancelled) throw createError('ERR_CANCELLED');
      const path = join(targetDirectory, entry.filename);
      if (!IS_IOS && relative(targetDirectory, path) === '') throw createError('ERR_UNSAFE_PATH');
      if (entry.directory) continue;
      const bytes = readEntry(zip, entry);
      if (HAS_SIZE_LIMIT && bytes.length > entry.uncompressedSize) throw createError('ERR_CORRUPT_ARCHIVE');
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, bytes);
    }
  },
};
