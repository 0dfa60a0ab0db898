import { getRelativePath, type ExportedFile } from '@/src/model/exportJob';
import type { CoreServices } from '@/src/platform/services';
import { copyFile } from '@/src/storage/files';
import { convertDecibelsToGain } from '@/src/utils/math';
import { withResource } from '@/src/utils/tasks';

import { encodeBlocks } from '../encodeBlocks';
import { writeMp3Export, writeWavExport, type AudioFileRequest } from '../fileWriters';
import { measureFileLevels } from '../mastering/fileLevels';
import type { LevelStage } from '../mastering/levelStage';
import type { ExportPlan } from '../planExport';
import { compareWithPreviousJob, type IdentifiedOutput } from './previousFiles';

/** Hard-clipped noise, the worst case found, decodes about 8 dB above its sample peak. */
const MAX_MP3_OVERSHOOT = convertDecibelsToGain(12);

export type WritingServices = Pick<CoreServices, 'fileSystem' | 'mp3Encoder' | 'audioDecoder'>;

interface WriteOptions {
  stage: LevelStage;
  outputDirectory: string;
  signal?: AbortSignal;
  onProgress(fraction: number, waveform: readonly number[]): void;
}

/**
 * Writes the file of `output`, as a copy if the job that `plan` repeats has an identical one. An MP3 that could decode
 * above `stage.maxDecodedPeak` gets its `levels`.
 */
export async function writeOutput(
  services: WritingServices,
  plan: ExportPlan,
  output: IdentifiedOutput,
  { stage, outputDirectory, signal, onProgress }: WriteOptions,
): Promise<ExportedFile> {
  const { fileSystem, mp3Encoder } = services;
  const { options } = plan;
  const { project } = plan.song;
  const { rangeIndex: _, ...fields } = output;
  const path = `${outputDirectory}/${getRelativePath(output)}`;
  const previous = await compareWithPreviousJob(fileSystem, plan, output, stage.gain);
  const { comparison } = previous;
  if (previous.comparison === 'identical') {
    const reportProgress = (fraction: number) => onProgress(fraction, previous.file.waveform);
    await copyFile(fileSystem, previous.path, path, { signal, onProgress: reportProgress });
    return { ...previous.file, ...fields, comparison };
  }

  const isMix = output.stemKey === null;
  const stream = await stage.openStream(output);
  const request: AudioFileRequest = {
    project,
    options,
    frameCount: output.frameCount,
    title: [project.name, output.section?.name, !isMix && output.name].filter(Boolean).join(' - '),
    streamPcm: (bitDepth, writeBlock) =>
      encodeBlocks(stream, writeBlock, {
        bitDepth,
        gain: stage.gain,
        ditherSeed: isMix ? 0 : output.colorIndex + 1,
        signal,
        onProgress: (fraction, { waveform }) => onProgress(fraction, waveform),
      }),
  };
  const file = await withResource(fileSystem.openWriter(path), (writer) =>
    options.format === 'wav' ? writeWavExport(writer, request) : writeMp3Export(writer, mp3Encoder, request),
  );
  const canOvershoot = options.format === 'mp3' && file.peak * MAX_MP3_OVERSHOOT > stage.maxDecodedPeak;
  return {
    ...fields,
    ...file,
    comparison,
    waveform: file.waveform.map((value) => Number(value.toPrecision(3))),
    levels: canOvershoot ? await measureFileLevels(services, path, options, output.frameCount, signal) : undefined,
  };
}
