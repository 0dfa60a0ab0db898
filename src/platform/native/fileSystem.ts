import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import { excludeFromBackup } from '@/modules/backup-exclusion';
import { getDirectoryPrefix } from '@/src/utils/fileNames';

import type { FileSystem } from '../fileSystem';
import { encodePath, findBackupExclusion } from './storagePaths';

/** Ends with `/`. */
const ROOT_URI = Paths.document.uri;

const resolveUri = (path: string) => ROOT_URI + encodePath(path);

function applyBackupExclusion(path: string): void {
  const excludedPath = findBackupExclusion(path);
  if (excludedPath) excludeFromBackup(resolveUri(excludedPath));
}

export function resolveFile(path: string): File {
  return new File(resolveUri(path));
}

export function resolveDirectory(path: string): Directory {
  return new Directory(resolveUri(path));
}

/** Resolves `path` and creates its parent directory. */
export function prepareFile(path: string): File {
  // `File.parentDirectory` would undo `encodePath`.
  const directoryPath = getDirectoryPrefix(path);
  resolveDirectory(directoryPath).create({ intermediates: true, idempotent: true });
  applyBackupExclusion(directoryPath);
  return resolveFile(path);
}

export const nativeFileSystem: FileSystem = {
  readText: async (path) => resolveFile(path).text(),
  writeText: async (path, text) => prepareFile(path).write(text),

  async openReader(path) {
    const file = resolveFile(path);
    const handle = file.open(FileMode.ReadOnly);
    const fileSize = file.size;
    return {
      byteCount: fileSize,
      async readBytes(offset, byteCount) {
        if (offset >= fileSize) return new Uint8Array(0);
        handle.offset = offset;
        return handle.readBytes(Math.min(byteCount, fileSize - offset));
      },
      close: async () => handle.close(),
    };
  },

  async openWriter(path) {
    const file = prepareFile(path);
    file.create({ overwrite: true });
    const handle = file.open(FileMode.ReadWrite);
    return {
      async writeBytes(bytes, offset) {
        handle.offset = offset;
        handle.writeBytes(bytes);
      },
      close: async () => handle.close(),
    };
  },

  async listDirectory(path) {
    const directory = resolveDirectory(path);
    if (!directory.exists) return [];
    return directory.list().map((entry) => ({ name: entry.name, isDirectory: entry instanceof Directory }));
  },

  hasFile: async (path) => resolveFile(path).exists,
  async moveFile(sourcePath, targetPath) {
    await resolveFile(sourcePath).move(prepareFile(targetPath));
    applyBackupExclusion(targetPath);
  },

  cloneFile: async (sourcePath, targetPath) => resolveFile(sourcePath).copy(prepareFile(targetPath)),

  async deletePath(path) {
    const { exists, isDirectory } = Paths.info(resolveUri(path));
    if (exists) (isDirectory ? resolveDirectory(path) : resolveFile(path)).delete();
  },

  // `Paths.availableDiskSpace` leaves out what iOS purges on demand, and counts Android's reserved blocks.
  getFreeByteCount: getFreeDiskStorageAsync,
};
