import { constants, statSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, readFile, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import type { FileSystem } from '@/src/platform/fileSystem';

/** Stores under `rootDirectory`. It also accepts absolute paths, which the CLI uses for its inputs and outputs. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const resolvePath = (path: string) => resolve(rootDirectory, path);
  const getStats = (path: string) => statSync(resolvePath(path), { throwIfNoEntry: false });

  async function preparePath(path: string): Promise<string> {
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  return {
    readText: (path) => readFile(resolvePath(path), 'utf8'),
    writeText: async (path, text) => writeFile(await preparePath(path), text),

    async openReader(path) {
      const handle = await open(resolvePath(path), 'r');
      const { size } = await handle.stat();
      return {
        byteCount: size,
        async readBytes(offset, byteCount) {
          const bytes = new Uint8Array(Math.max(0, Math.min(byteCount, size - offset)));
          await handle.read(bytes, 0, bytes.length, offset);
          return bytes;
        },
        close: () => handle.close(),
      };
    },

    async openWriter(path) {
      const handle = await open(await preparePath(path), 'w');
      return {
        async writeBytes(bytes, offset) {
          for (let writtenCount = 0; writtenCount < bytes.length;) {
            writtenCount += (
              await handle.write(bytes, writtenCount, bytes.length - writtenCount, offset + writtenCount)
            ).bytesWritten;
          }
        },
        close: () => handle.close(),
      };
    },

    async listDirectory(path) {
      if (!getStats(path)?.isDirectory()) return [];
      const entries = await readdir(resolvePath(path), { withFileTypes: true });
      return entries.map((entry) => ({ name: entry.name, isDirectory: entry.isDirectory() }));
    },

    hasFile: async (path) => getStats(path)?.isFile() ?? false,
    moveFile: async (sourcePath, targetPath) => rename(resolvePath(sourcePath), await preparePath(targetPath)),
    cloneFile: async (sourcePath, targetPath) =>
      copyFile(resolvePath(sourcePath), await preparePath(targetPath), constants.COPYFILE_FICLONE),
    deletePath: (path) => rm(resolvePath(path), { recursive: true, force: true }),

    async getFreeByteCount() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
