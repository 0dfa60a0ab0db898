import type { Entry, FileEntry } from '@zip.js/zip.js';
import { Zip, ZipPassThrough } from 'fflate';

import type { Archiver } from '@/src/platform/fileExchange';
import type { FileSystem } from '@/src/platform/fileSystem';
import { listFilesRecursively } from '@/src/storage/files';
import { splitPath } from '@/src/utils/fileNames';
import { withResource, yieldIfDue } from '@/src/utils/tasks';

const CHUNK_BYTES = 2 ** 20;
const MAX_ZIP_BYTES = 2 ** 32 - 1;

/** Loads zip.js on first use, which keeps it out of start-up. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
const loadZipReader = (): typeof import('./zipReader') => require('./zipReader');

/** Some Windows tools end a directory's name with a backslash. */
const isFileEntry = (entry: Entry): entry is FileEntry => !entry.directory && !entry.filename.endsWith('\\');

export function createZipArchiver(fileSystem: FileSystem): Archiver {
  return {
    listEntries: async (zipPath) =>
      (await withResource(fileSystem.openReader(zipPath), loadZipReader().readZipEntries)).map((entry) => ({
        path: entry.filename,
        byteCount: entry.uncompressedSize,
        isDirectory: !isFileEntry(entry),
        isEncrypted: entry.encrypted,
      })),

    extractZip: (zipPath, targetDirectory, { signal, onProgress } = {}) =>
      withResource(fileSystem.openReader(zipPath), async (reader) => {
        const { readZipEntries, extractEntry } = loadZipReader();
        const entries = (await readZipEntries(reader)).filter(isFileEntry);
        for (const [index, entry] of entries.entries()) {
          const path = [targetDirectory, ...splitPath(entry.filename)].join('/');
          await withResource(fileSystem.openWriter(path), (writer) => extractEntry(entry, writer, signal));
          onProgress?.((index + 1) / entries.length);
        }
      }),

    createZip: (sourceDirectory, zipPath, { signal, onProgress } = {}) =>
      withResource(fileSystem.openWriter(zipPath), async (writer) => {
        const pendingChunks: Uint8Array[] = [];
        const zip = new Zip((error, chunk) => {
          if (error) throw error;
          pendingChunks.push(chunk);
        });
        let zipByteCount = 0;

        async function writePendingChunks(): Promise<void> {
          for (const chunk of pendingChunks.splice(0)) {
            await writer.writeBytes(chunk, zipByteCount);
            zipByteCount += chunk.length;
          }
          if (zipByteCount > MAX_ZIP_BYTES)
            throw new Error('fflate does not write Zip64, which a zip over 4 GiB requires');
          await yieldIfDue(signal);
        }

        const relativePaths = await listFilesRecursively(fileSystem, sourceDirectory);
        for (const [index, relativePath] of relativePaths.entries()) {
          const entry = new ZipPassThrough(relativePath);
          zip.add(entry);
          await withResource(fileSystem.openReader(`${sourceDirectory}/${relativePath}`), async (reader) => {
            for (let offset = 0; offset < reader.byteCount; offset += CHUNK_BYTES) {
              entry.push(await reader.readBytes(offset, CHUNK_BYTES));
              onProgress?.((index + offset / reader.byteCount) / relativePaths.length);
              await writePendingChunks();
            }
          });
          entry.push(new Uint8Array(0), true);
        }
        zip.end();
        await writePendingChunks();
      }),
  };
}
