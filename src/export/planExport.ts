import { getBytesPerFrame } from '@/src/dsp/pcm';
import { estimateMp3Bytes } from '@/src/formats/audio/mp3Tags';
import { MAX_WAV_BYTES } from '@/src/formats/audio/wavChunks';
import { exportRequestSchema, type ExportOptions } from '@/src/model/exportJob';
import { LOW_STORAGE_BYTES } from '@/src/model/limits';
import { getPadLabel } from '@/src/model/pad';
import type { SampleMap } from '@/src/model/sample';
import { getProjectSampleRate, type Song } from '@/src/model/song';
import { parseOrThrow } from '@/src/model/validation';
import type { Library } from '@/src/storage/library';
import { createMissingSampleError } from '@/src/storage/sampleRepository';
import { UserError } from '@/src/utils/errors';
import { mapInBatches } from '@/src/utils/tasks';
import { formatByteCount, formatCount } from '@/src/utils/text';

import { listOutputs, type ExportOutput } from './exportOutputs';
import { scheduleRange, type RangeSchedule } from './exportVoices';
import { estimateTemporaryBytes } from './renderRanges';

/** Upper bound of the headers and tags of one file. */
const METADATA_BYTES = 1024;

/** Everything that is known about a job before any audio is rendered. */
export interface ExportPlan extends RangeSchedule {
  options: ExportOptions;
  outputs: ExportOutput[];
  estimatedByteCount: number;
  freeByteCount: number;
  isStorageLow: boolean;
}

export function createNothingAudibleError(): UserError {
  return new UserError(
    'nothing-audible',
    'There’s nothing to hear in these bars. Record some notes, or check your mutes and levels.',
  );
}

/** Validates `request` and fills in the defaults that depend on the song. */
export function resolveExportOptions(song: Song, samples: SampleMap, request: unknown): ExportOptions {
  const { lengthBars } = song.project;
  const parsedRequest = parseOrThrow(
    exportRequestSchema,
    request,
    'invalid-export-options',
    'These export settings aren’t valid.',
  );
  const { fromBar = 1, toBar = lengthBars, sampleRate = getProjectSampleRate(song.kits, samples) } = parsedRequest;
  if (fromBar > toBar || toBar > lengthBars) {
    throw new UserError(
      'invalid-range',
      `Bars ${fromBar}–${toBar} aren’t a range in this song, which has ${formatCount(lengthBars, 'bar')}.`,
    );
  }
  return { ...parsedRequest, fromBar, toBar, sampleRate };
}

function estimateFileBytes(options: ExportOptions, frameCount: number): number {
  if (options.format === 'mp3') return estimateMp3Bytes(options, frameCount) + METADATA_BYTES;
  const byteCount = frameCount * getBytesPerFrame({ channelCount: 2, bitDepth: options.bitDepth }) + METADATA_BYTES;
  if (byteCount <= MAX_WAV_BYTES) return byteCount;
  throw new UserError(
    'wav-too-large',
    `A WAV file holds up to 4 GB, and this one would be ${formatByteCount(byteCount)}. Choose fewer bars or MP3.`,
  );
}

/** Schedules the job and runs every check that precedes rendering. Each error is a `UserError` with its own code. */
export async function planExport(
  library: Library,
  song: Song,
  request: unknown,
  signal?: AbortSignal,
): Promise<ExportPlan> {
  const samples = library.samples.getState().items;
  const options = resolveExportOptions(song, samples, request);
  const schedule = await scheduleRange(song, samples, options, signal);
  if (schedule.voices.length === 0) throw createNothingAudibleError();
  await mapInBatches(schedule.requests, async ({ sound, padIndex }) => {
    if (!(await library.fileSystem.hasFile(sound.buffer.sample.filePath)))
      throw createMissingSampleError(`pad ${getPadLabel(padIndex)}`);
  });

  const outputs = listOutputs(song, samples, options, schedule.voices);
  const estimatedByteCount = outputs.length * estimateFileBytes(options, schedule.estimatedFrameCount);
  // Sharing stems makes a zip of the same size, after the temporary files are deleted.
  const zipByteCount = options.mode === 'stems' ? estimatedByteCount : 0;
  const requiredByteCount = estimatedByteCount + Math.max(zipByteCount, estimateTemporaryBytes([schedule]));
  const freeByteCount = await library.fileSystem.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new UserError(
      'insufficient-storage',
      `This export needs ${formatByteCount(requiredByteCount)}, but only ${formatByteCount(freeByteCount)} is free. Free some space or export less.`,
    );
  }
  return {
    ...schedule,
    options,
    outputs,
    estimatedByteCount,
    freeByteCount,
    isStorageLow: freeByteCount < LOW_STORAGE_BYTES,
  };
}
