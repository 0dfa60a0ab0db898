import { getRelativePath, type ExportedFile, type ExportJob } from '@/src/model/exportJob';
import { withTemporaryPath } from '@/src/storage/files';
import { sumBy } from '@/src/utils/math';

import { listRemovedNames, type IdentifiedOutput } from './delivery/previousFiles';
import { writeOutputs, type WritingServices } from './delivery/writeOutputs';
import type { LayerRenderer } from './layerRenders';
import { createClippingStage, createLoudnessStage, type LevelStage } from './mastering/levelStage';
import { createNothingAudibleError, type ExportPlan } from './planExport';
import { withRenderedRanges, type RenderedRange } from './renderRanges';

export type RenderProgress =
  | { phase: 'sounds' | 'levels'; fraction: number }
  | { phase: 'files'; fraction: number; passIndex: number; outputIndex: number; waveform: readonly number[] };

export type RenderResult = Pick<ExportJob, 'files' | 'frameCount' | 'appliedGain' | 'master' | 'removedNames'>;

export interface RenderOptions {
  layerRenderer: LayerRenderer;
  /** Receives the files and holds nothing else. After a failure it may hold partial ones. */
  outputDirectory: string;
  signal?: AbortSignal;
  onProgress?: (progress: RenderProgress) => void;
}

/** Renders each distinct sound once, sets the level of the job, and streams every output of `plan` to its file. */
export function renderExport(
  services: WritingServices,
  plan: ExportPlan,
  { layerRenderer, outputDirectory, signal, onProgress }: RenderOptions,
): Promise<RenderResult> {
  const { fileSystem } = services;
  const { loudnessTarget, skipSilentStems } = plan.options;
  const createTask = (phase: 'sounds' | 'levels') => ({
    signal,
    onProgress: (fraction: number) => onProgress?.({ phase, fraction }),
  });

  /** Writes all files, and again for as long as the decoded MP3s miss their level. */
  async function writeFiles(outputs: readonly IdentifiedOutput[], initialStage: LevelStage) {
    for (let stage = initialStage, passIndex = 0; ; passIndex++) {
      const files = await writeOutputs(services, plan, outputs, {
        stage,
        outputDirectory,
        signal,
        onProgress: (output, fraction, waveform) =>
          onProgress?.({ phase: 'files', fraction, passIndex, outputIndex: outputs.indexOf(output), waveform }),
      });
      const decodedLevels = files.flatMap((file) => file.levels ?? []);
      const nextStage = plan.options.format === 'mp3' && (await stage.reviseStage(decodedLevels, passIndex));
      if (!nextStage) return { files, stage };
      stage = nextStage;
      await fileSystem.deletePath(outputDirectory);
    }
  }

  async function exportRanges(ranges: readonly RenderedRange[], spoolDirectory: string): Promise<RenderResult> {
    const outputs: IdentifiedOutput[] = [];
    for (const output of plan.outputs) {
      const { frameCount, computeFingerprint } = ranges[output.rangeIndex];
      outputs.push({ ...output, frameCount, fingerprint: await computeFingerprint(output.stemKey) });
    }
    const task = createTask('levels');
    const { files: writtenFiles, stage } = await writeFiles(
      outputs,
      loudnessTarget === null
        ? await createClippingStage(plan, ranges, outputs, task)
        : await createLoudnessStage(plan, ranges, { ...task, loudnessTarget, fileSystem, spoolDirectory }),
    );

    const files: ExportedFile[] = [];
    for (const file of writtenFiles) {
      // A stem can have notes and still be silent, for example if its sample is.
      if (skipSilentStems && file.stemLabel !== null && file.peak === 0)
        await fileSystem.deletePath(`${outputDirectory}/${getRelativePath(file)}`);
      else files.push(file);
    }
    if (files.length === 0) throw createNothingAudibleError();
    return {
      files,
      frameCount: sumBy(ranges, (range) => range.frameCount),
      appliedGain: stage.gain,
      master: stage.master,
      removedNames: plan.repeat ? listRemovedNames(plan.repeat.previousJob, files) : [],
    };
  }

  return withRenderedRanges(layerRenderer, plan.ranges, createTask('sounds'), (ranges) =>
    withTemporaryPath(fileSystem, (spoolDirectory) => exportRanges(ranges, spoolDirectory)),
  );
}
