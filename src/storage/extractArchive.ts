import { CorruptZipError, type PickedFile, type ZipEntry } from '@/src/platform/fileExchange';
import type { CoreServices } from '@/src/platform/services';
import { UserError } from '@/src/utils/errors';
import { isContainedPath, splitPath } from '@/src/utils/fileNames';
import { sumBy } from '@/src/utils/math';
import { yieldIfDue, type TaskOptions } from '@/src/utils/tasks';
import { formatByteCount, formatCount } from '@/src/utils/text';

import { withTemporaryPath } from './files';

export const MAX_IMPORT_ENTRY_COUNT = 10_000;
export const MAX_IMPORT_BYTES = 4e9;
const MAX_PATH_SEGMENT_BYTES = 255;
/** Leaves room for the app's container directory within iOS's limit of 1024 bytes. */
const MAX_PATH_BYTES = 768;

type ArchiveServices = Pick<CoreServices, 'fileSystem' | 'archiver'>;

/** Throws for an archive or directory named `name` that exceeds the import limits or `freeByteCount`. */
export function checkImportSize(name: string, entryCount: number, byteCount: number, freeByteCount: number): void {
  if (entryCount > MAX_IMPORT_ENTRY_COUNT) {
    throw new UserError(
      'too-many-entries',
      `“${name}” holds more than ${formatCount(MAX_IMPORT_ENTRY_COUNT, 'file')}. Import it in smaller parts.`,
    );
  }
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new UserError(
      'archive-too-large',
      `“${name}” holds more than ${formatByteCount(MAX_IMPORT_BYTES)} of files. Import it in smaller parts.`,
    );
  }
  if (byteCount > freeByteCount) {
    throw new UserError(
      'insufficient-storage',
      `“${name}” needs at least ${formatByteCount(byteCount)}, and this device has ${formatByteCount(freeByteCount)} free.`,
    );
  }
}

/** Throws unless every file of `entries` can be created. */
async function checkFilePaths(entries: readonly ZipEntry[], signal?: AbortSignal): Promise<void> {
  const encoder = new TextEncoder();
  const filePaths = new Set<string>();
  for (const entry of entries.filter(({ isDirectory }) => !isDirectory)) {
    await yieldIfDue(signal);
    const segments = splitPath(entry.path);
    const isTooLong =
      encoder.encode(entry.path).length > MAX_PATH_BYTES ||
      segments.some((segment) => encoder.encode(segment).length > MAX_PATH_SEGMENT_BYTES);
    if (segments.length === 0 || isTooLong) throw new CorruptZipError(`The path "${entry.path}" is empty or too long`);
    filePaths.add(segments.join('/'));
  }
  for (const path of filePaths) {
    await yieldIfDue(signal);
    for (let index = path.indexOf('/'); index >= 0; index = path.indexOf('/', index + 1)) {
      if (filePaths.has(path.slice(0, index))) throw new CorruptZipError(`A directory of "${path}" is also a file`);
    }
  }
}

async function extractArchive(
  { fileSystem, archiver }: ArchiveServices,
  zip: PickedFile,
  directory: string,
  task: TaskOptions,
): Promise<void> {
  const entries = await archiver.listEntries(zip.path);
  const byteCount = sumBy(entries, (entry) => entry.byteCount);
  checkImportSize(zip.name, entries.length, byteCount, await fileSystem.getFreeByteCount());
  // Dropbox starts its zips with a directory entry named `/`.
  if (entries.some(({ path }) => path !== '/' && !isContainedPath(path))) {
    throw new UserError(
      'unsafe-archive',
      `“${zip.name}” has files that point outside its own folder, so it wasn’t opened.`,
    );
  }
  if (entries.some((entry) => entry.isEncrypted)) {
    throw new UserError(
      'encrypted-archive',
      `“${zip.name}” is protected by a password. Unzip it first, then import the folder.`,
    );
  }
  await checkFilePaths(entries, task.signal);
  await archiver.extractZip(zip.path, directory, task);
}

/**
 * Lists `zip`, refuses it if it exceeds the limits or has a path outside its root, and extracts it to a temporary
 * directory that exists for the duration of `operation`. `task` covers the extraction only.
 */
export function withExtractedArchive<Result>(
  services: ArchiveServices,
  zip: PickedFile,
  task: TaskOptions,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  return withTemporaryPath(services.fileSystem, async (directory) => {
    try {
      await extractArchive(services, zip, directory, task);
    } catch (cause) {
      if (!(cause instanceof CorruptZipError)) throw cause;
      throw new UserError(
        'corrupt-zip',
        `“${zip.name}” can’t be unpacked. It’s damaged, incomplete or not a standard zip file.`,
        { cause },
      );
    }
    return operation(directory);
  });
}
