import { getOverallFraction } from '@/src/export/exportRunner';
import type { LayerRenderer } from '@/src/export/layerRenders';
import { planExport, resolveExportOptions } from '@/src/export/planExport';
import { renderExport } from '@/src/export/renderExport';
import { isFloatFormat, type ExportJob, type ExportRequest } from '@/src/model/exportJob';
import { MAX_SAMPLE_SECONDS } from '@/src/model/limits';
import type { BarRange } from '@/src/model/project';
import type { Sample } from '@/src/model/sample';
import type { Song } from '@/src/model/song';
import { withTemporaryPath } from '@/src/storage/files';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import { createSubtask, type TaskOptions } from '@/src/utils/tasks';

import { importAudioFile } from './importAudio';

export interface Bounce {
  sample: Sample;
  /** Under 1 if the bounce lowered the level to prevent clipping. */
  appliedGain: number;
}

function checkPadLength(frameCount: number, sampleRate: number): void {
  if (frameCount <= MAX_SAMPLE_SECONDS * sampleRate) return;
  throw new UserError(
    'audio-too-long',
    `A pad holds up to ${MAX_SAMPLE_SECONDS / 60} minutes of sound. Choose fewer bars.`,
  );
}

function getBounceName({ fromBar, toBar }: BarRange): string {
  return fromBar === toBar ? `Bounce ${fromBar}` : `Bounce ${fromBar}–${toBar}`;
}

function importBounce(library: Library, path: string, name: string, task: TaskOptions): Promise<Sample> {
  return importAudioFile(library, { name, path }, task, { name, source: 'bounced' });
}

/** Renders the mix of the range and tail in `request`, at the project's sample rate and level, as a new sample. */
export async function bounceToSample(
  library: Library,
  layerRenderer: LayerRenderer,
  song: Song,
  request: ExportRequest,
  task: TaskOptions,
): Promise<Bounce> {
  const options = resolveExportOptions(song, library.samples.getState().items, request);
  const plan = await planExport(
    library,
    song,
    {
      ...request,
      mode: 'mix',
      format: 'wav',
      bitDepth: 24,
      sampleRate: undefined,
      loudnessTarget: null,
      // A limiter or a float file does not clip, whatever `preventClipping` is, so neither does their bounce.
      preventClipping: options.preventClipping || options.loudnessTarget !== null || isFloatFormat(options),
      splitBySection: false,
    },
    task.signal,
  );
  checkPadLength(plan.estimatedFrameCount, plan.options.sampleRate);
  return withTemporaryPath(library.fileSystem, async (outputDirectory) => {
    const { files, appliedGain } = await renderExport(library, plan, {
      layerRenderer,
      outputDirectory,
      signal: task.signal,
      onProgress: (progress) => createSubtask(task, 0, 2).onProgress?.(getOverallFraction(progress, plan)),
    });
    const path = `${outputDirectory}/${files[0].fileName}`;
    const sample = await importBounce(library, path, getBounceName(plan.options), createSubtask(task, 1, 2));
    return { sample, appliedGain };
  });
}

/** Stores a file of the finished `job` as a new sample, as it was exported. */
export async function bounceExportedFile(
  library: Library,
  job: ExportJob,
  fileIndex: number,
  task: TaskOptions,
): Promise<Bounce> {
  const { frameCount, section, stemLabel, name } = job.files[fileIndex];
  checkPadLength(frameCount, job.sampleRate);
  const rangeName = section?.name ?? getBounceName(job);
  const sampleName = stemLabel === null ? rangeName : `${rangeName} ${name}`;
  return { sample: await importBounce(library, job.outputPaths[fileIndex], sampleName, task), appliedGain: 1 };
}
