import { ErrorCodes, listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';

import { createSerialQueue, type TaskOptions } from '@/src/utils/tasks';

import { CorruptZipError, type Archiver } from '../fileExchange';
import { prepareFile, resolveDirectory, resolveFile } from './fileSystem';

const CORRUPT_ZIP_CODES: unknown[] = [ErrorCodes.CORRUPT_ARCHIVE, ErrorCodes.UNZIP, ErrorCodes.UNSUPPORTED];

/** The library's progress events and cancellation are global, so operations must not overlap. */
const enqueueOperation = createSerialQueue();

/** react-native-zip-archive removes the `file://` scheme but does not percent-decode. */
function getNativePath({ uri }: { uri: string }): string {
  return decodeURIComponent(uri).replace(/\/$/, '');
}

function runOperation<Result>({ onProgress }: TaskOptions, operation: () => Promise<Result>): Promise<Result> {
  return enqueueOperation(async () => {
    const subscription = subscribe(({ progress }) => onProgress?.(progress));
    try {
      return await operation();
    } catch (cause) {
      const isCorrupt = cause instanceof Error && 'code' in cause && CORRUPT_ZIP_CODES.includes(cause.code);
      throw isCorrupt ? new CorruptZipError(cause.message, { cause }) : cause;
    } finally {
      subscription.remove();
    }
  });
}

export const nativeArchiver: Archiver = {
  async listEntries(zipPath) {
    const entries = await runOperation({}, () => listContents(getNativePath(resolveFile(zipPath))));
    return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
      path,
      byteCount: size,
      isDirectory,
      isEncrypted,
    }));
  },

  async extractZip(zipPath, targetDirectory, task = {}) {
    await runOperation(task, () =>
      unzip(getNativePath(resolveFile(zipPath)), getNativePath(resolveDirectory(targetDirectory)), {
        signal: task.signal,
      }),
    );
  },

  async createZip(sourceDirectory, zipPath, task = {}) {
    await runOperation(task, () =>
      zip(getNativePath(resolveDirectory(sourceDirectory)), getNativePath(prepareFile(zipPath)), {
        compressionLevel: NO_COMPRESSION,
        signal: task.signal,
      }),
    );
  },
};
