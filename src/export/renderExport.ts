import type { ExportedFile, ExportJob } from '@/src/model/exportJob';
import type { CoreServices } from '@/src/platform/services';
import { convertDecibelsToGain } from '@/src/utils/math';
import { withResource } from '@/src/utils/tasks';

import { encodeBlocks } from './encodeBlocks';
import { writeMp3Export, writeWavExport, type AudioFileRequest } from './fileWriters';
import type { LayerRenderer } from './layerRenders';
import { createNothingAudibleError, type ExportPlan } from './planExport';
import { withRenderedRanges } from './renderRanges';

const CEILING_DECIBELS = { wav: -0.1, mp3: -1 };

export type RenderProgress =
  | { phase: 'sounds' | 'levels'; fraction: number }
  | { phase: 'files'; fraction: number; outputIndex: number; waveform: readonly number[] };

export type RenderResult = Pick<ExportJob, 'files' | 'frameCount' | 'appliedGain'>;

export interface RenderOptions {
  layerRenderer: LayerRenderer;
  /** Receives the files. After a failure it may hold partial ones. */
  outputDirectory: string;
  signal?: AbortSignal;
  onProgress?: (progress: RenderProgress) => void;
}

/** Renders each distinct sound once, finds the clipping gain, and streams every output of `plan` to its file. */
export function renderExport(
  { fileSystem, mp3Encoder }: Pick<CoreServices, 'fileSystem' | 'mp3Encoder'>,
  plan: ExportPlan,
  { layerRenderer, outputDirectory, signal, onProgress }: RenderOptions,
): Promise<RenderResult> {
  const { options, outputs } = plan;
  const { project } = plan.song;
  const task = { signal, onProgress: (fraction: number) => onProgress?.({ phase: 'sounds', fraction }) };
  return withRenderedRanges(layerRenderer, [plan], task, async ([{ frameCount, openOutput }]) => {
    // The mix counts even when it is not written, so that the stems can be summed without clipping.
    const ceiling = convertDecibelsToGain(CEILING_DECIBELS[options.format]);
    const stemKeys = outputs.map((output) => output.stemKey);
    const measuredKeys = options.preventClipping ? [...new Set([null, ...stemKeys])] : [];
    let peak = ceiling;
    for (const [index, stemKey] of measuredKeys.entries()) {
      onProgress?.({ phase: 'levels', fraction: index / measuredKeys.length });
      peak = await (await openOutput(stemKey)).findPeak(peak, stemKeys.includes(stemKey));
    }
    const appliedGain = ceiling / peak;

    const files: ExportedFile[] = [];
    for (const [outputIndex, { stemKey, ...output }] of outputs.entries()) {
      const audio = await openOutput(stemKey);
      const request: AudioFileRequest = {
        project,
        options,
        frameCount,
        title: stemKey === null ? project.name : `${project.name} - ${output.name}`,
        streamPcm: (bitDepth, writeBlock) =>
          encodeBlocks(audio, writeBlock, {
            bitDepth,
            gain: appliedGain,
            ditherSeed: stemKey === null ? 0 : output.colorIndex + 1,
            signal,
            onProgress: (fraction, { waveform }) => onProgress?.({ phase: 'files', fraction, outputIndex, waveform }),
          }),
      };
      const path = `${outputDirectory}/${output.fileName}`;
      const file = await withResource(fileSystem.openWriter(path), (writer) =>
        options.format === 'wav' ? writeWavExport(writer, request) : writeMp3Export(writer, mp3Encoder, request),
      );
      // A stem can have notes and still be silent, for example if its sample is.
      if (options.skipSilentStems && stemKey !== null && file.peak === 0) await fileSystem.deletePath(path);
      else files.push({ ...output, ...file, waveform: file.waveform.map((value) => Number(value.toPrecision(3))) });
    }
    if (files.length === 0) throw createNothingAudibleError();
    return { files, frameCount, appliedGain };
  });
}
