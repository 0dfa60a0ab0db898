import { getRelativePath, type ExportJob } from '@/src/model/exportJob';
import { getSampleIds } from '@/src/model/kit';
import { listFilesRecursively, withTemporaryPath } from '@/src/storage/files';
import type { Library } from '@/src/storage/library';
import { getExportFilesDirectory } from '@/src/storage/paths';
import { CancellationError, getUserMessage, reportUnexpectedError, UserError } from '@/src/utils/errors';
import { sumBy } from '@/src/utils/math';
import { createStore, type ReadableStore } from '@/src/utils/store';
import { throwIfAborted } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

import { createJobHistory, isUnfinished, type JobHistory } from './delivery/jobHistory';
import { getFirstJobId } from './delivery/repeatExport';
import type { LayerRenderer } from './layerRenders';
import { writeMidiFiles } from './midiFile';
import type { ExportPlan } from './planExport';
import { renderExport, type RenderProgress } from './renderExport';
import { createStemNotes, STEM_NOTES_FILE_NAME } from './stemNotes';

const PROGRESS_INTERVAL_MS = 100;
const INTERRUPTED_MESSAGE = 'Chopwax was closed before this export finished.';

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
  history: JobHistory;
  /**
   * Resolves with the job in a final state. If another job is running, it throws a `UserError` synchronously.
   * `replacedJobId` is deleted once the new job is stored.
   */
  runJob(plan: ExportPlan, layerRenderer: LayerRenderer, replacedJobId?: string): Promise<ExportJob>;
  cancelJob(): void;
  /** Loads the stored jobs and marks those that a previous launch left unfinished as failed. */
  recoverJobs(): Promise<void>;
}

/** Returns where each phase starts and ends on the progress bar. Effects and a loudness target lengthen `levels`. */
function getPhaseRanges({ options, ranges, estimatedFrameCount }: ExportPlan) {
  const mixerShare = Math.min(1, sumBy(ranges, (range) => range.mixerFrameCount) / estimatedFrameCount);
  const filesStart = Math.max(options.loudnessTarget === null ? 0.15 : 0.5, 0.75 * mixerShare);
  return { sounds: [0, 0.1], levels: [0.1, filesStart], files: [filesStart, 1] };
}

export function getOverallFraction(progress: RenderProgress, plan: ExportPlan): number {
  const [start, end] = getPhaseRanges(plan)[progress.phase];
  const phaseFraction =
    progress.phase === 'files' ? (progress.outputIndex + progress.fraction) / plan.outputs.length : progress.fraction;
  return start + (end - start) * phaseFraction;
}

function createJob({ song: { project }, options, repeat, estimatedFrameCount }: ExportPlan): ExportJob {
  const previousJob = repeat?.previousJob;
  return {
    ...options,
    id: createUuid(),
    projectId: project.id,
    project,
    state: 'queued',
    outputPaths: [],
    files: [],
    frameCount: estimatedFrameCount,
    appliedGain: 1,
    version: repeat?.version ?? 1,
    previous: previousJob && {
      id: previousJob.id,
      firstJobId: getFirstJobId(previousJob),
      version: previousJob.version,
      appliedGain: previousJob.appliedGain,
    },
    removedNames: [],
    createdAt: new Date().toISOString(),
  };
}

export function createExportRunner(library: Library): ExportRunner {
  const { fileSystem, exportJobs } = library;
  const store = createStore<ActiveExport | null>(null);
  const history = createJobHistory(library);
  let abortController = new AbortController();

  async function saveJob(job: ExportJob): Promise<ExportJob> {
    await exportJobs.saveItem(job.id, job);
    return job;
  }

  function createProgressReporter(jobId: string, plan: ExportPlan) {
    const { outputs } = plan;
    const waveforms: (readonly number[])[] = [];
    let passIndex = -1;
    let passStartMs = 0;
    let reportedAtMs = 0;
    return (progress: RenderProgress) => {
      const nowMs = Date.now();
      if (progress.phase === 'files') {
        if (progress.passIndex !== passIndex) {
          passIndex = progress.passIndex;
          passStartMs = nowMs;
          waveforms.length = 0;
        }
        waveforms[progress.outputIndex] = progress.waveform;
      }
      if (nowMs - reportedAtMs < PROGRESS_INTERVAL_MS) return;
      reportedAtMs = nowMs;
      const fraction = getOverallFraction(progress, plan);
      const writtenFraction = fraction - getPhaseRanges(plan).files[0];
      const remainingSeconds =
        writtenFraction > 0 ? ((nowMs - passStartMs) / 1000) * ((1 - fraction) / writtenFraction) : null;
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
      const outputPaths = result.files.map((file) => `${filesDirectory}/${getRelativePath(file)}`);
      const finishedJob: ExportJob = { ...job, ...result, outputPaths, state: 'done' };
      if (job.mode === 'stems')
        await fileSystem.writeText(`${outputDirectory}/${STEM_NOTES_FILE_NAME}`, createStemNotes(finishedJob));
      await writeMidiFiles(fileSystem, plan, outputDirectory, signal);
      for (const path of await listFilesRecursively(fileSystem, outputDirectory))
        await fileSystem.moveFile(`${outputDirectory}/${path}`, `${filesDirectory}/${path}`);
      return finishedJob;
    });
  }

  async function executeJob(
    plan: ExportPlan,
    layerRenderer: LayerRenderer,
    replacedJobId?: string,
  ): Promise<ExportJob> {
    const job = createJob(plan);
    abortController = new AbortController();
    const reportProgress = createProgressReporter(job.id, plan);
    const releaseSamples = library.samples.retainSamples(() => getSampleIds(plan.song.kits));
    reportProgress({ phase: 'sounds', fraction: 0 });
    try {
      await saveJob(job);
      if (replacedJobId) await history.deleteJob(replacedJobId);
      await saveJob({ ...job, state: 'rendering' });
      return await saveJob(await renderJob(job, plan, layerRenderer, reportProgress));
    } catch (error) {
      reportUnexpectedError(error);
      return await history.endWithoutFiles(
        error instanceof CancellationError
          ? { ...job, state: 'cancelled' }
          : { ...job, state: 'failed', error: getUserMessage(error) },
      );
    } finally {
      releaseSamples();
      store.setState(null);
    }
  }

  async function recoverJobs(): Promise<void> {
    await exportJobs.loadAll();
    const interruptedJobs = [...exportJobs.getState().items.values()].filter(
      (job) => isUnfinished(job) && job.id !== store.getState()?.jobId,
    );
    for (const job of interruptedJobs)
      await history.endWithoutFiles({ ...job, state: 'failed', error: INTERRUPTED_MESSAGE });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    history,
    runJob(plan, layerRenderer, replacedJobId) {
      if (store.getState())
        throw new UserError('export-in-progress', 'Another export is still running. Try again when it has finished.');
      return executeJob(plan, layerRenderer, replacedJobId);
    },
    recoverJobs,
    cancelJob: () => abortController.abort(),
  };
}
