import type { PcmSource } from '@/src/dsp/pcm';
import type { FileSystem } from '@/src/platform/fileSystem';
import { createSerialQueue, withResource } from '@/src/utils/tasks';

import { openStoredAudio, type StoredAudio } from './audioFiles';
import { createFileAtomically } from './files';

export interface CachedAudioFile {
  path: string;
  frameCount: number;
  writeFile(temporaryPath: string): Promise<void>;
}

/** The WAV files that can be computed again. All access goes through one instance, so none is deleted while in use. */
export interface AudioFileCache {
  /** Opens `file`, after writing it if it is absent or incomplete. */
  withFile<Result>(file: CachedAudioFile, operation: (source: PcmSource) => Promise<Result>): Promise<Result>;
  /** Resolves with false, and deletes nothing, if the file is in use. */
  deleteFile(path: string): Promise<boolean>;
}

type SerialQueue = ReturnType<typeof createSerialQueue>;

export function createAudioFileCache(fileSystem: FileSystem): AudioFileCache {
  const activePaths = new Map<string, { userCount: number; enqueue: SerialQueue }>();

  async function withPath<Result>(path: string, operation: (enqueue: SerialQueue) => Promise<Result>) {
    const entry = activePaths.get(path) ?? { userCount: 0, enqueue: createSerialQueue() };
    activePaths.set(path, entry);
    entry.userCount++;
    try {
      return await operation(entry.enqueue);
    } finally {
      if (--entry.userCount === 0) activePaths.delete(path);
    }
  }

  async function openFile({ path, frameCount, writeFile }: CachedAudioFile): Promise<StoredAudio> {
    const storedAudio = await openStoredAudio(fileSystem, path, frameCount);
    if (typeof storedAudio !== 'string') return storedAudio;
    if (storedAudio === 'corrupt') await fileSystem.deletePath(path);
    await createFileAtomically(fileSystem, path, writeFile);
    const newAudio = await openStoredAudio(fileSystem, path, frameCount);
    if (typeof newAudio === 'string') throw new Error(`writeFile did not write ${frameCount} frames for ${path}`);
    return newAudio;
  }

  return {
    withFile: (file, operation) =>
      withPath(file.path, (enqueue) =>
        withResource(
          enqueue(() => openFile(file)),
          ({ source }) => operation(source),
        ),
      ),

    async deleteFile(path) {
      if (activePaths.has(path)) return false;
      await withPath(path, (enqueue) => enqueue(() => fileSystem.deletePath(path)));
      return true;
    },
  };
}
