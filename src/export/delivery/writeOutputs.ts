import { getRelativePath, type ExportedFile } from '@/src/model/exportJob';
import type { CoreServices } from '@/src/platform/services';
import { mapInBatches, withResource } from '@/src/utils/tasks';

import { encodeBlocks } from '../encodeBlocks';
import { getTaggedFields, writeMp3Export, writeWavExport, type AudioFileRequest } from '../fileWriters';
import { measureFileLevels } from '../mastering/fileLevels';
import type { LevelStage } from '../mastering/levelStage';
import type { ExportPlan } from '../planExport';
import { compareWithPreviousJob, type IdentifiedOutput } from './previousFiles';

/** Where a clone is a copy, each takes a core, and a cancelled job waits for those that have started. */
const CONCURRENT_CLONE_COUNT = 3;

export type WritingServices = Pick<CoreServices, 'fileSystem' | 'mp3Encoder' | 'audioDecoder'>;

interface WriteOptions {
  stage: LevelStage;
  outputDirectory: string;
  signal?: AbortSignal;
  onProgress(output: IdentifiedOutput, fraction: number, waveform: readonly number[]): void;
}

/** Writes the file of `output`. An MP3 above `stage.maxUnmeasuredPeak` gets its `levels`. */
async function encodeOutput(
  services: WritingServices,
  plan: ExportPlan,
  output: IdentifiedOutput,
  { stage, outputDirectory, signal, onProgress }: WriteOptions,
): Promise<ExportedFile> {
  const { fileSystem, mp3Encoder } = services;
  const { options } = plan;
  const project = getTaggedFields(plan.song.project);
  const { rangeIndex: _, ...fields } = output;
  const path = `${outputDirectory}/${getRelativePath(output)}`;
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
        onProgress: (fraction, { waveform }) => onProgress(output, fraction, waveform),
      }),
  };
  const file = await withResource(fileSystem.openWriter(path), (writer) =>
    options.format === 'wav' ? writeWavExport(writer, request) : writeMp3Export(writer, mp3Encoder, request),
  );
  const needsLevels = options.format === 'mp3' && file.peak > stage.maxUnmeasuredPeak;
  return {
    ...fields,
    ...file,
    waveform: file.waveform.map((value) => Number(value.toPrecision(3))),
    levels: needsLevels ? await measureFileLevels(services, path, options, output.frameCount, signal) : undefined,
  };
}

/** Writes the files of `outputs`. Those that the repeated job already has are cloned while the others are encoded. */
export async function writeOutputs(
  services: WritingServices,
  plan: ExportPlan,
  outputs: readonly IdentifiedOutput[],
  options: WriteOptions,
): Promise<ExportedFile[]> {
  const { fileSystem } = services;
  const entries = await mapInBatches(outputs, async (output) => ({
    output,
    ...(await compareWithPreviousJob(fileSystem, plan, output, options.stage.gain)),
  }));

  const unclonedEntries = entries.values();
  let hasFailed = false;

  async function cloneFiles(): Promise<void> {
    for (const { output, original } of unclonedEntries) {
      if (original && !hasFailed && !options.signal?.aborted)
        await fileSystem.cloneFile(original.path, `${options.outputDirectory}/${getRelativePath(output)}`);
    }
  }

  async function encodeFiles(): Promise<ExportedFile[]> {
    const files: ExportedFile[] = [];
    for (const { output, original, comparison } of entries) {
      const file = original?.file ?? (await encodeOutput(services, plan, output, options));
      options.onProgress(output, 1, file.waveform);
      files.push({ ...file, section: output.section, comparison });
    }
    return files;
  }

  const operations = [encodeFiles(), ...Array.from({ length: CONCURRENT_CLONE_COUNT }, cloneFiles)] as const;
  // After one fails, the others must stop writing before the directory is deleted.
  await Promise.all(operations.map((operation) => operation.catch(() => (hasFailed = true))));
  return (await Promise.all(operations))[0];
}
