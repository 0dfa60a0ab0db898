import type { Sample } from '@/src/model/sample';
import { getFileByteCount, listFilesRecursively } from '@/src/storage/files';
import type { Library } from '@/src/storage/library';
import {
  DOWNLOADS_DIRECTORY,
  EXPORTS_DIRECTORY,
  getSampleDirectory,
  isCachedAudioPath,
  KITS_DIRECTORY,
  PROJECTS_DIRECTORY,
  TAKES_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from '@/src/storage/paths';
import { getPeaksByteCount } from '@/src/storage/samplePeaks';
import { mapInBatches, throwIfAborted, type TaskOptions } from '@/src/utils/tasks';

export type StorageKind = 'recordings' | 'sounds' | 'exports' | 'caches' | 'projects' | 'temporary';

export interface StoredFile {
  path: string;
  byteCount: number;
}

export interface StorageUsage {
  byteCounts: Record<StorageKind, number>;
  freeByteCount: number;
  cacheFiles: StoredFile[];
}

const KINDS_BY_DIRECTORY: Record<string, StorageKind> = {
  [PROJECTS_DIRECTORY]: 'projects',
  [KITS_DIRECTORY]: 'projects',
  [EXPORTS_DIRECTORY]: 'exports',
  [DOWNLOADS_DIRECTORY]: 'temporary',
  [TAKES_DIRECTORY]: 'temporary',
  [TEMPORARY_DIRECTORY]: 'temporary',
};

/** A sample's audio never changes, so its file is opened once. */
const byteCountsBySample = new WeakMap<Sample, number>();

/** Tests whether the audio was made in the app, so that it may exist nowhere else. */
export function isRecording({ source }: Sample): boolean {
  return source === 'recorded' || source === 'bounced';
}

/** Returns the size of the audio and peaks of `sample`. */
export async function measureSample({ fileSystem }: Library, sample: Sample): Promise<number> {
  const byteCount =
    byteCountsBySample.get(sample) ?? (await getFileByteCount(fileSystem, sample.filePath)) + getPeaksByteCount(sample);
  byteCountsBySample.set(sample, byteCount);
  return byteCount;
}

export async function measureStorage(library: Library, task: TaskOptions = {}): Promise<StorageUsage> {
  const { fileSystem, samples } = library;
  const byteCounts = { recordings: 0, sounds: 0, exports: 0, caches: 0, projects: 0, temporary: 0 };
  const cacheFiles: StoredFile[] = [];

  async function listPaths(directory: string): Promise<string[]> {
    throwIfAborted(task.signal);
    return (await listFilesRecursively(fileSystem, directory)).map((path) => `${directory}/${path}`);
  }

  async function addFiles(paths: readonly string[], kind: StorageKind): Promise<void> {
    await mapInBatches(paths, async (path) => {
      const byteCount = await getFileByteCount(fileSystem, path);
      const isCache = isCachedAudioPath(path);
      byteCounts[isCache ? 'caches' : kind] += byteCount;
      if (isCache) cacheFiles.push({ path, byteCount });
    });
  }

  await samples.loadAll();
  const { items, readFailures } = samples.getState();
  let measuredCount = 0;
  await mapInBatches([...items.values()], async (sample) => {
    const [byteCount, paths] = await Promise.all([
      measureSample(library, sample),
      listPaths(getSampleDirectory(sample.id)),
    ]);
    byteCounts[isRecording(sample) ? 'recordings' : 'sounds'] += byteCount;
    await addFiles(paths.filter(isCachedAudioPath), 'caches');
    task.onProgress?.(++measuredCount / items.size);
  });
  for (const id of readFailures.keys()) await addFiles(await listPaths(getSampleDirectory(id)), 'sounds');
  for (const [directory, kind] of Object.entries(KINDS_BY_DIRECTORY)) await addFiles(await listPaths(directory), kind);
  return { byteCounts, cacheFiles, freeByteCount: await fileSystem.getFreeByteCount() };
}
