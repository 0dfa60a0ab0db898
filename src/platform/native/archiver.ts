import { cancel, ErrorCodes, listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';

import { reportUnexpectedError } from '@/src/utils/errors';
import { createSerialQueue, throwIfAborted, type TaskOptions } from '@/src/utils/tasks';

import { CorruptZipError, type Archiver } from '../fileExchange';
import { prepareFile, resolveDirectory, resolveFile } from './fileSystem';

const CORRUPT_ZIP_CODES: unknown[] = [
  ErrorCodes.CORRUPT_ARCHIVE,
  ErrorCodes.UNZIP,
  ErrorCodes.UNSAFE_PATH,
  ErrorCodes.UNSUPPORTED,
];

/** The library's progress events and cancellation are global, so operations must not overlap. */
const enqueueOperation = createSerialQueue();

/** react-native-zip-archive removes the `file://` scheme but does not percent-decode. */
function getNativePath({ uri }: { uri: string }): string {
  return decodeURIComponent(uri).replace(/\/$/, '');
}

/** Uses `cancel` because the library's `signal` option rejects while the native side is still writing files. */
function runOperation<Result>({ signal, onProgress }: TaskOptions, operation: () => Promise<Result>): Promise<Result> {
  return enqueueOperation(async () => {
    throwIfAborted(signal);
    const cancelOperation = () => void cancel().catch(reportUnexpectedError);
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    signal?.addEventListener('abort', cancelOperation);
    try {
      return await operation();
    } catch (cause) {
      throwIfAborted(signal);
      const isCorrupt = cause instanceof Error && 'code' in cause && CORRUPT_ZIP_CODES.includes(cause.code);
      throw isCorrupt ? new CorruptZipError(cause.message, { cause }) : cause;
    } finally {
      signal?.removeEventListener('abort', cancelOperation);
      subscription.remove();
    }
  });
}

export const nativeArchiver: Archiver = {
  async listEntries(zipPath) {
    const entries = await runOperation({}, () => listContents(getNativePath(resolveFile(zipPath))));
    return entries.map((entry) => ({ ...entry, byteCount: entry.size }));
  },

  async extractZip(zipPath, targetDirectory, task = {}) {
    // Android rejects an entry for the root directory (`/` or `./`), so a zip that has one is extracted by file name.
    const allEntries = await nativeArchiver.listEntries(zipPath);
    const filePaths = allEntries.filter((entry) => !entry.isDirectory).map((entry) => entry.path);
    if (filePaths.length === 0) return;
    const entries = allEntries.some(({ path }) => /^\.?\/$/.test(path)) ? filePaths : undefined;
    await runOperation(task, () =>
      unzip(getNativePath(resolveFile(zipPath)), getNativePath(resolveDirectory(targetDirectory)), { entries }),
    );
  },

  async createZip(sourceDirectory, zipPath, task = {}) {
    await runOperation(task, () =>
      zip(getNativePath(resolveDirectory(sourceDirectory)), getNativePath(prepareFile(zipPath)), NO_COMPRESSION),
    );
  },
};
