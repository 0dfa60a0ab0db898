import type { ExportJob } from '@/src/model/exportJob';
import { withTemporaryPath } from '@/src/storage/files';
import type { Library } from '@/src/storage/library';
import { getExportFilesDirectory } from '@/src/storage/paths';
import { CancellationError, getUserMessage, reportUnexpectedError, UserError } from '@/src/utils/errors';
import { createStore, type ReadableStore } from '@/src/utils/store';
import { throwIfAborted } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

import type { LayerRenderer } from './layerRenders';
import { exportMidiFile } from './midiFile';
import type { ExportPlan } from './planExport';
import { renderExport, type RenderProgress } from './renderExport';
import { createStemNotes, STEM_NOTES_FILE_NAME } from './stemNotes';

const PROGRESS_INTERVAL_MS = 100;
const INTERRUPTED_MESSAGE = 'Chopwax was closed before this export finished.';
/** Where each phase starts and ends on the progress bar. */
const PHASE_RANGES = { sounds: [0, 0.1], levels: [0.1, 0.15], files: [0.15, 1] };

export interface ActiveExport {
  jobId: string;
  outputs: ExportPlan['outputs'];
  progress: RenderProgress;
  /** Progress of the whole job. */
  fraction: number;
  /** Null until the first file is being written. */
  remainingSeconds: number | null;
  /** One entry per output that has been started. */
  waveforms: readonly (readonly number[])[];
}

/** Runs one export job at a time and stores its states. The observable value is the running job. */
export interface ExportRunner extends ReadableStore<ActiveExport | null> {
  /** Resolves with the job in a final state. It rejects only if that state cannot be stored. */
  runJob(plan: ExportPlan, layerRenderer: LayerRenderer): Promise<ExportJob>;
  cancelJob(): void;
  /** Loads the stored jobs and marks those that a previous launch left unfinished as failed. */
  recoverJobs(): Promise<void>;
}

export function getOverallFraction(progress: RenderProgress, outputCount: number): number {
  const [start, end] = PHASE_RANGES[progress.phase];
  const phaseFraction =
    progress.phase === 'files' ? (progress.outputIndex + progress.fraction) / outputCount : progress.fraction;
  return start + (end - start) * phaseFraction;
}

export function createExportRunner(library: Library): ExportRunner {
  const { fileSystem, exportJobs } = library;
  const store = createStore<ActiveExport | null>(null);
  let abortController = new AbortController();

  async function saveJob(job: ExportJob): Promise<ExportJob> {
    await exportJobs.saveItem(job.id, job);
    return job;
  }

  async function endWithoutFiles(job: ExportJob, changes: Pick<ExportJob, 'state' | 'error'>): Promise<ExportJob> {
    await fileSystem.deletePath(getExportFilesDirectory(job.id));
    return saveJob({ ...job, ...changes });
  }

  function createProgressReporter(jobId: string, { outputs }: ExportPlan) {
    const waveforms: (readonly number[])[] = [];
    let filesStartMs = 0;
    let reportedAtMs = 0;
    return (progress: RenderProgress) => {
      const nowMs = Date.now();
      if (progress.phase === 'files') waveforms[progress.outputIndex] = progress.waveform;
      else filesStartMs = nowMs;
      if (nowMs - reportedAtMs < PROGRESS_INTERVAL_MS) return;
      reportedAtMs = nowMs;
      const fraction = getOverallFraction(progress, outputs.length);
      const writtenFraction = fraction - PHASE_RANGES.files[0];
      const remainingSeconds =
        writtenFraction > 0 ? ((nowMs - filesStartMs) / 1000) * ((1 - fraction) / writtenFraction) : null;
      // The waveform of the current output is still being mutated, so it is copied.
      const snapshots = waveforms.map((waveform, index) => (index === waveforms.length - 1 ? [...waveform] : waveform));
      store.setState({ jobId, outputs, progress, fraction, remainingSeconds, waveforms: snapshots });
    };
  }

  /** Renders into a temporary directory and moves the files to the job's directory only when all are complete. */
  function renderJob(
    job: ExportJob,
    plan: ExportPlan,
    layerRenderer: LayerRenderer,
    onProgress: (progress: RenderProgress) => void,
  ) {
    const { signal } = abortController;
    return withTemporaryPath(fileSystem, async (outputDirectory): Promise<ExportJob> => {
      const result = await renderExport(library, plan, { layerRenderer, outputDirectory, signal, onProgress });
      throwIfAborted(signal);
      const filesDirectory = getExportFilesDirectory(job.id);
      const outputPaths = result.files.map(({ fileName }) => `${filesDirectory}/${fileName}`);
      const finishedJob: ExportJob = { ...job, ...result, outputPaths, state: 'done' };
      if (job.mode === 'stems') {
        await fileSystem.writeText(`${outputDirectory}/${STEM_NOTES_FILE_NAME}`, createStemNotes(finishedJob));
        if (job.includeMidi) await exportMidiFile(fileSystem, plan.song, outputDirectory, { signal }, job);
      }
      for (const { name } of await fileSystem.listDirectory(outputDirectory)) {
        await fileSystem.moveFile(`${outputDirectory}/${name}`, `${filesDirectory}/${name}`);
      }
      return finishedJob;
    });
  }

  async function runJob(plan: ExportPlan, layerRenderer: LayerRenderer): Promise<ExportJob> {
    if (store.getState()) throw new UserError('export-in-progress', 'Another export is still running.');
    const { project } = plan.song;
    const job: ExportJob = {
      ...plan.options,
      id: createUuid(),
      projectId: project.id,
      project,
      state: 'queued',
      outputPaths: [],
      files: [],
      frameCount: plan.estimatedFrameCount,
      appliedGain: 1,
      createdAt: new Date().toISOString(),
    };
    abortController = new AbortController();
    const reportProgress = createProgressReporter(job.id, plan);
    reportProgress({ phase: 'sounds', fraction: 0 });
    try {
      await saveJob(job);
      await saveJob({ ...job, state: 'rendering' });
      return await saveJob(await renderJob(job, plan, layerRenderer, reportProgress));
    } catch (error) {
      reportUnexpectedError(error);
      return await endWithoutFiles(
        job,
        error instanceof CancellationError ? { state: 'cancelled' } : { state: 'failed', error: getUserMessage(error) },
      );
    } finally {
      store.setState(null);
    }
  }

  async function recoverJobs(): Promise<void> {
    await exportJobs.loadAll();
    const interruptedJobs = [...exportJobs.getState().items.values()].filter(
      ({ id, state }) => (state === 'queued' || state === 'rendering') && id !== store.getState()?.jobId,
    );
    for (const job of interruptedJobs) await endWithoutFiles(job, { state: 'failed', error: INTERRUPTED_MESSAGE });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    runJob,
    recoverJobs,
    cancelJob: () => abortController.abort(),
  };
}
