import type { PickedFile } from '@/src/platform/fileExchange';
import { openCollection } from '@/src/storage/collection';
import { withTemporaryPath } from '@/src/storage/files';
import { DOWNLOADS_DIRECTORY, getSegmentsDirectory } from '@/src/storage/paths';
import { getUserMessage, reportUnexpectedError } from '@/src/utils/errors';
import { createStore, type ReadableStore } from '@/src/utils/store';
import { createSerialQueue } from '@/src/utils/tasks';

import { hasErrorCode } from '../api/requestErrors';
import {
  createFinishedDownload,
  downloadSchema,
  isDownloadActive,
  packSummarySchema,
  type Download,
  type PackSummary,
} from './download';
import { fetchArchive, type TransferDependencies } from './fetchArchive';

/** The downloads by pack id. They run one at a time. No method rejects; a failure is part of the state. */
export interface DownloadQueue extends ReadableStore<ReadonlyMap<string, Download>> {
  /** Starts, resumes or retries a download. Resolves when it has finished, failed or been paused. */
  startDownload(pack: PackSummary): Promise<void>;
  pauseDownload(packId: string): Promise<void>;
  /** Stops a download and deletes its partial data. An installed version stays. */
  cancelDownload(packId: string): Promise<void>;
  /** Continues the downloads that were running when the app last stopped. */
  resumeInterruptedDownloads(): Promise<void>;
}

interface QueueDependencies extends TransferDependencies {
  /** Adds the archive's kits to the library and returns their ids. It must be safe to repeat. */
  installArchive(packId: string, archive: PickedFile, signal: AbortSignal): Promise<string[]>;
}

export async function openDownloadQueue(dependencies: QueueDependencies): Promise<DownloadQueue> {
  const { fileSystem, installArchive } = dependencies;
  const records = await openCollection(fileSystem, DOWNLOADS_DIRECTORY, { migrations: [], schema: downloadSchema });
  await records.loadAll();
  // A record holds nothing that cannot be downloaded again.
  for (const [packId, failure] of records.getState().readFailures) {
    if (failure === 'corrupt') await records.deleteItem(packId);
  }
  const store = createStore(records.getState().items);
  const activeTasks = new Map<string, { abortController: AbortController; completion: Promise<void> }>();
  const enqueueTask = createSerialQueue();
  let runningTask: { packId: string; completion: Promise<void> } | undefined;

  const deleteSegments = (packId: string) =>
    fileSystem.deletePath(getSegmentsDirectory(packId)).catch(reportUnexpectedError);

  function updateDownload(packId: string, changes: Partial<Download>): void {
    const download = store.getState().get(packId);
    if (download) store.setState(new Map(store.getState()).set(packId, { ...download, ...changes }));
  }

  /** A record that cannot be written only makes the next launch resume from an earlier state. */
  async function saveDownload(packId: string, changes: Partial<Download>): Promise<void> {
    updateDownload(packId, changes);
    const download = store.getState().get(packId);
    if (download) await records.saveItem(packId, download).catch(reportUnexpectedError);
  }

  async function runDownload(pack: PackSummary, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;

    const onProgress = (bytesDone: number) => signal.aborted || updateDownload(pack.id, { bytesDone });
    updateDownload(pack.id, { state: 'downloading' });
    try {
      const kitIds = await withTemporaryPath(fileSystem, async (directory) => {
        const archive = { name: pack.name, path: `${directory}/archive.zip` };
        await fetchArchive({ ...dependencies, pack, signal, onProgress }, archive.path);
        return installArchive(pack.id, archive, signal);
      });
      // The record is stored first, so that a pack that has been shown as done is never fetched again.
      const download = createFinishedDownload({ pack, kitIds });
      await records.saveItem(pack.id, download);
      // A pause during that write has stored its own state after it.
      if (signal.aborted) await saveDownload(pack.id, download);
      else updateDownload(pack.id, download);
      await deleteSegments(pack.id);
    } catch (error) {
      if (signal.aborted) return;
      reportUnexpectedError(error);
      if (hasErrorCode(error, 'wrong-size', 'corrupt-zip', 'invalid-pack')) {
        await deleteSegments(pack.id);
        onProgress(0);
      }
      await saveDownload(pack.id, { state: 'failed', error: getUserMessage(error) });
    }
  }

  function scheduleDownload(pack: PackSummary): Promise<void> {
    const abortController = new AbortController();
    const saving = saveDownload(pack.id, { state: 'queued' });
    const completion = enqueueTask(() => {
      runningTask = { packId: pack.id, completion: saving.then(() => runDownload(pack, abortController.signal)) };
      return runningTask.completion;
    });
    activeTasks.set(pack.id, { abortController, completion });
    return completion;
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    async startDownload(listing) {
      const pack = packSummarySchema.parse(listing);
      const previous = store.getState().get(pack.id);
      if (previous && isDownloadActive(previous) && activeTasks.has(pack.id))
        return activeTasks.get(pack.id)?.completion;
      const bytesDone = previous?.pack.version === pack.version && previous.state !== 'done' ? previous.bytesDone : 0;
      const download: Download = { pack, state: 'queued', bytesDone, installation: previous?.installation };
      store.setState(new Map(store.getState()).set(pack.id, download));
      return scheduleDownload(pack);
    },

    async pauseDownload(packId) {
      const download = store.getState().get(packId);
      if (!download || !isDownloadActive(download)) return;
      activeTasks.get(packId)?.abortController.abort();
      await saveDownload(packId, { state: 'paused' });
    },

    async cancelDownload(packId) {
      activeTasks.get(packId)?.abortController.abort();
      const installation = store.getState().get(packId)?.installation;
      if (installation) await saveDownload(packId, createFinishedDownload(installation));
      else store.setState(new Map([...store.getState()].filter(([id]) => id !== packId)));
      if (runningTask?.packId === packId) await runningTask.completion;
      // The download may have been started again in the meantime.
      const download = store.getState().get(packId);
      if (!download) await records.deleteItem(packId).catch(reportUnexpectedError);
      else if (download.state === 'done') await deleteSegments(packId);
    },

    async resumeInterruptedDownloads() {
      for (const { pack, state } of store.getState().values()) {
        if (state === 'done') void enqueueTask(() => deleteSegments(pack.id));
      }
      const downloads = [...store.getState().values()].filter(
        (download) => isDownloadActive(download) && !activeTasks.has(download.pack.id),
      );
      await Promise.all(downloads.map(({ pack }) => scheduleDownload(pack)));
    },
  };
}
