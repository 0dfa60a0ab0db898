import { getOverallFraction } from '@/src/export/exportRunner';
import type { LayerRenderer } from '@/src/export/layerRenders';
import { planExport } from '@/src/export/planExport';
import { renderExport } from '@/src/export/renderExport';
import type { ExportRequest } from '@/src/model/exportJob';
import { MAX_SAMPLE_SECONDS } from '@/src/model/limits';
import type { Sample } from '@/src/model/sample';
import type { Song } from '@/src/model/song';
import { withTemporaryPath } from '@/src/storage/files';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import { createSubtask, type TaskOptions } from '@/src/utils/tasks';

import { importAudioFile } from './importAudio';

/** Renders the mix of the range and tail in `request`, at the project's sample rate and level, as a new sample. */
export async function bounceToSample(
  library: Library,
  layerRenderer: LayerRenderer,
  song: Song,
  request: ExportRequest,
  task: TaskOptions,
): Promise<Sample> {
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
      splitBySection: false,
    },
    task.signal,
  );
  const { fromBar, toBar, sampleRate } = plan.options;
  if (plan.estimatedFrameCount > MAX_SAMPLE_SECONDS * sampleRate) {
    throw new UserError(
      'audio-too-long',
      `A pad holds up to ${MAX_SAMPLE_SECONDS / 60} minutes of sound. Choose fewer bars.`,
    );
  }
  return withTemporaryPath(library.fileSystem, async (outputDirectory) => {
    const { files } = await renderExport(library, plan, {
      layerRenderer,
      outputDirectory,
      signal: task.signal,
      onProgress: (progress) => createSubtask(task, 0, 2).onProgress?.(getOverallFraction(progress, plan)),
    });
    const name = fromBar === toBar ? `Bounce ${fromBar}` : `Bounce ${fromBar}–${toBar}`;
    return importAudioFile(
      library,
      { name, path: `${outputDirectory}/${files[0].fileName}` },
      createSubtask(task, 1, 2),
      { name, source: 'bounced' },
    );
  });
}
