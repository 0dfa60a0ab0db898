import type { PcmSource } from '@/src/dsp/pcm';
import type { FileSystem } from '@/src/platform/fileSystem';
import { createSerialQueue } from '@/src/utils/tasks';

import { withAudioFile } from './audioFiles';
import { createFileAtomically } from './files';

/** A directory of WAV files that can be computed again from their keys. */
export interface AudioFileCache {
  hasFile(key: string): Promise<boolean>;
  /** Opens the file of `key`. If it is absent, `writeFile` creates it first; files are created one at a time. */
  withFile<Result>(
    key: string,
    writeFile: (path: string) => Promise<void>,
    operation: (source: PcmSource) => Promise<Result>,
  ): Promise<Result>;
  /** Deletes the files that are neither open nor of one of `keys`. */
  deleteOtherFiles(keys: readonly string[]): Promise<void>;
}

export function createAudioFileCache(fileSystem: FileSystem, directory: string): AudioFileCache {
  const enqueueWrite = createSerialQueue();
  const openPaths: string[] = [];
  let deletion = Promise.resolve();
  const getPath = (key: string) => `${directory}/${key.replaceAll(/[^\w.-]/g, '_')}.wav`;

  return {
    hasFile: (key) => fileSystem.hasFile(getPath(key)),

    async withFile(key, writeFile, operation) {
      const path = getPath(key);
      openPaths.push(path);
      try {
        await Promise.allSettled([deletion]);
        if (!(await fileSystem.hasFile(path)))
          await enqueueWrite(
            async () => (await fileSystem.hasFile(path)) || createFileAtomically(fileSystem, path, writeFile),
          );
        return await withAudioFile(fileSystem, { name: key, path }, operation);
      } finally {
        openPaths.splice(openPaths.indexOf(path), 1);
      }
    },

    deleteOtherFiles: (keys) =>
      enqueueWrite(async () => {
        const retainedPaths = new Set(keys.map(getPath));
        for (const { name } of await fileSystem.listDirectory(directory)) {
          const path = `${directory}/${name}`;
          if (!retainedPaths.has(path) && !openPaths.includes(path)) await (deletion = fileSystem.deletePath(path));
        }
      }),
  };
}
