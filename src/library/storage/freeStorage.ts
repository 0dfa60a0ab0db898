import type { ExportRunner } from '@/src/export/exportRunner';
import type { Sample } from '@/src/model/sample';
import type { Library } from '@/src/storage/library';
import { mapInBatches, yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { getRequiredSampleIds } from '../samples/sampleUsage';
import { measureSample, type StoredFile } from './measureStorage';

/** Usage is checked again, and the sample lists are updated, once per batch. */
const DELETION_BATCH_SIZE = 50;

export interface UnusedSample extends Sample {
  byteCount: number;
}

/** Deletes those of `cacheFiles` that are not being read or written, and returns their size. */
export async function clearCaches({ samples }: Library, cacheFiles: readonly StoredFile[], task: TaskOptions = {}) {
  let freedByteCount = 0;
  for (const [index, { path, byteCount }] of cacheFiles.entries()) {
    await yieldIfDue(task.signal);
    if (await samples.audioCache.deleteFile(path)) freedByteCount += byteCount;
    task.onProgress?.((index + 1) / cacheFiles.length);
  }
  return freedByteCount;
}

export async function listPastExportIds({ exportJobs }: Library, { history }: ExportRunner): Promise<string[]> {
  await exportJobs.loadAll();
  const corruptIds = [...exportJobs.getState().readFailures].flatMap(([id, failure]) =>
    failure === 'corrupt' ? id : [],
  );
  return [...history.getState().keys(), ...corruptIds].filter((id) => !history.isJobInUse(id));
}

export async function deleteExports(runner: ExportRunner, jobIds: readonly string[], task: TaskOptions = {}) {
  for (const [index, jobId] of jobIds.entries()) {
    await yieldIfDue(task.signal);
    await runner.history.deleteJob(jobId);
    task.onProgress?.((index + 1) / jobIds.length);
  }
}

/** Rejects as `getRequiredSampleIds` does. */
export async function listUnusedSamples(library: Library): Promise<UnusedSample[]> {
  await library.samples.loadAll();
  const samples = [...library.samples.getState().items.values()];
  const requiredIds = await getRequiredSampleIds(library);
  return mapInBatches(
    samples.filter(({ id }) => !requiredIds.has(id)),
    async (sample) => ({ ...sample, byteCount: await measureSample(library, sample) }),
  );
}

/** Deletes those of `sampleIds` that are unused at that moment, and returns their count. */
export async function deleteUnusedSamples(library: Library, sampleIds: readonly string[], task: TaskOptions = {}) {
  let deletedCount = 0;
  for (let index = 0; index < sampleIds.length; index += DELETION_BATCH_SIZE) {
    task.onProgress?.(index / sampleIds.length);
    await yieldIfDue(task.signal);
    const requiredIds = await getRequiredSampleIds(library);
    const unusedIds = sampleIds.slice(index, index + DELETION_BATCH_SIZE).filter((id) => !requiredIds.has(id));
    await library.samples.deleteItems(unusedIds);
    deletedCount += unusedIds.length;
  }
  return deletedCount;
}
