import type { ExportJob } from '@/src/model/exportJob';
import type { Library } from '@/src/storage/library';
import { getExportFilesDirectory } from '@/src/storage/paths';
import { reportUnexpectedError, UserError } from '@/src/utils/errors';
import { createStore, type ReadableStore } from '@/src/utils/store';

import { measureFileLevels } from '../mastering/fileLevels';

/** The export jobs by id, with the final states that storage refused to write. */
export interface JobHistory extends ReadableStore<ReadonlyMap<string, ExportJob>> {
  /** Deletes the files of the failed or cancelled `job` and records its state. It never rejects. */
  endWithoutFiles(job: ExportJob): Promise<ExportJob>;
  /** Tests whether the job is running, or is repeated by a running job, which clones its files. */
  isJobInUse(jobId: string): boolean;
  /** Rejects with a `UserError` if the job is in use. */
  deleteJob(jobId: string): Promise<void>;
  /** Measures and stores the `levels` of each mix of a finished job that has none yet. */
  measureMixes(jobId: string, signal?: AbortSignal): Promise<void>;
}

export function isUnfinished({ state }: ExportJob): boolean {
  return state === 'queued' || state === 'rendering';
}

export function createJobHistory(library: Library): JobHistory {
  const { fileSystem, exportJobs } = library;
  const unsavedJobs = new Map<string, ExportJob>();
  const deletedIds = new Set<string>();
  const listJobs = () => new Map([...exportJobs.getState().items, ...unsavedJobs]);
  const store = createStore<ReadonlyMap<string, ExportJob>>(listJobs());
  exportJobs.subscribe(() => store.setState(listJobs()));

  function isJobInUse(jobId: string): boolean {
    return [...store.getState().values()].some(
      (job) => isUnfinished(job) && (job.id === jobId || job.previous?.id === jobId),
    );
  }

  async function recordJob(job: ExportJob): Promise<ExportJob> {
    try {
      unsavedJobs.delete(job.id);
      await exportJobs.saveItem(job.id, job);
    } catch (error) {
      reportUnexpectedError(error);
      unsavedJobs.set(job.id, job);
      store.setState(listJobs());
    }
    return job;
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    isJobInUse,

    async endWithoutFiles(job) {
      await fileSystem.deletePath(getExportFilesDirectory(job.id)).catch(reportUnexpectedError);
      return recordJob(job);
    },

    async deleteJob(jobId) {
      if (isJobInUse(jobId))
        throw new UserError(
          'export-in-use',
          'A running export is reusing these files. Try again when it has finished.',
        );
      deletedIds.add(jobId);
      await exportJobs.deleteItem(jobId);
      if (unsavedJobs.delete(jobId)) store.setState(listJobs());
    },

    async measureMixes(jobId, signal) {
      const job = store.getState().get(jobId);
      if (!job) return;
      const files = [...job.files];
      for (const [index, file] of job.files.entries()) {
        if (file.stemLabel !== null || file.levels) continue;
        const levels = await measureFileLevels(library, job.outputPaths[index], job, file.frameCount, signal);
        if (deletedIds.has(jobId)) return;
        files[index] = { ...file, levels };
        await recordJob({ ...job, files: [...files] });
      }
    },
  };
}
