import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileSystem } from '../fileSystem';

export function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

export function resolveDirectory(path: string): Directory {
  return new Directory(Paths.document, path);
}

/** Resolves `path` and creates its parent directory. */
export function prepareFile(path: string): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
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
  moveFile: async (sourcePath, targetPath) => resolveFile(sourcePath).move(prepareFile(targetPath)),

  async deletePath(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) (isDirectory ? resolveDirectory(path) : resolveFile(path)).delete();
  },

  getFreeByteCount: async () => Paths.availableDiskSpace,
};
