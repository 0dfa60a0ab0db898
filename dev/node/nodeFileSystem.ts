import fs from 'node:fs';
import { dirname, resolve } from 'node:path';

import type { FileSystem } from '@/src/platform/fileSystem';

/**
 * Stores under `rootDirectory`. It also accepts absolute paths, which the CLI uses for its inputs and outputs. As on the
 * phone, the calls are synchronous, which costs less than a round trip to the thread pool.
 */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (path: string) => resolve(rootDirectory, path);
  const getStats = (path: string) => fs.statSync(resolvePath(path), { throwIfNoEntry: false });

  function preparePath(path: string): string {
    fs.mkdirSync(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    readText: async (path) => fs.readFileSync(resolvePath(path), 'utf8'),
    writeText: async (path, text) => fs.writeFileSync(preparePath(path), text),

    async openReader(path) {
      const descriptor = fs.openSync(resolvePath(path), 'r');
      const { size } = fs.fstatSync(descriptor);
      return {
        byteCount: size,
        async readBytes(offset, byteCount) {
          const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, size - offset)));
          fs.readSync(descriptor, bytes, 0, bytes.length, offset);
          return bytes;
        },
        close: async () => fs.closeSync(descriptor),
      };
    },

    async openWriter(path) {
      const descriptor = fs.openSync(preparePath(path), 'w');
      return {
        async writeBytes(bytes, offset) {
          for (let writtenCount = 0; writtenCount < bytes.length;) {
            writtenCount += fs.writeSync(
              descriptor,
              bytes,
              writtenCount,
              bytes.length - writtenCount,
              offset + writtenCount,
            );
          }
        },
        close: async () => fs.closeSync(descriptor),
      };
    },

    async listDirectory(path) {
      if (!getStats(path)?.isDirectory()) return [];
      const entries = fs.readdirSync(resolvePath(path), { withFileTypes: true });
      return entries.map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
    },

    hasFile: async (path) => getStats(path)?.isFile() ?? false,
    moveFile: async (sourcePath, targetPath) => fs.renameSync(resolvePath(sourcePath), preparePath(targetPath)),
    cloneFile: async (sourcePath, targetPath) =>
      fs.copyFileSync(resolvePath(sourcePath), preparePath(targetPath), fs.constants.COPYFILE_FICLONE),
    deletePath: async (path) => fs.rmSync(resolvePath(path), { recursive: true, force: true }),

    async getFreeByteCount() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
  };
}
