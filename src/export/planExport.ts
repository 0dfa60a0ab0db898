import { getBytesPerFrame } from '@/src/dsp/pcm';
import { estimateMp3Bytes } from '@/src/formats/audio/mp3Tags';
import { MAX_WAV_BYTES } from '@/src/formats/audio/wavChunks';
import { exportRequestSchema, isZipped, type ExportJob, type ExportOptions } from '@/src/model/exportJob';
import { LOW_STORAGE_BYTES } from '@/src/model/limits';
import { getPadLabel } from '@/src/model/pad';
import type { SampleMap } from '@/src/model/sample';
import { getProjectSampleRate, type Song } from '@/src/model/song';
import { parseOrThrow } from '@/src/model/validation';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import { sumBy } from '@/src/utils/math';
import { mapInBatches } from '@/src/utils/tasks';
import { formatByteCount } from '@/src/utils/text';

import { listRanges, resolveBars, type PlannedRange } from './delivery/exportRanges';
import { listOutputs, type ExportOutput } from './exportOutputs';
import { scheduleRange } from './exportVoices';
import { SPOOL_BYTES_PER_FRAME } from './mastering/spool';
import { estimateTemporaryBytes } from './renderRanges';

/** Upper bound of the headers and tags of one file. */
const METADATA_BYTES = 1024;

/** Everything that is known about a job before any audio is rendered. */
export interface ExportPlan {
  song: Song;
  options: ExportOptions;
  /** One range, or one per section. */
  ranges: PlannedRange[];
  outputs: ExportOutput[];
  /** Set if the plan repeats a finished job. */
  repeat?: { previousJob: ExportJob; version: number };
  /** The sum over `ranges`. */
  estimatedFrameCount: number;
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
  const parsedRequest = parseOrThrow(
    exportRequestSchema,
    request,
    'invalid-export-options',
    'These export settings aren’t valid.',
  );
  return {
    ...parsedRequest,
    ...resolveBars(song.project, parsedRequest),
    sampleRate: parsedRequest.sampleRate ?? getProjectSampleRate(song.kits, samples),
    loudnessTarget: parsedRequest.mode === 'mix' ? parsedRequest.loudnessTarget : null,
  };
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
  await library.samples.loadPadSamples(song.kits.flatMap((kit) => kit.pads));
  const samples = library.samples.getState().items;
  const options = resolveExportOptions(song, samples, request);
  const ranges: PlannedRange[] = [];
  for (const { bars, ...names } of listRanges(song.project, options))
    ranges.push({ ...(await scheduleRange(song, samples, { ...options, ...bars }, signal)), ...names });
  if (ranges.every((range) => range.voices.length === 0)) throw createNothingAudibleError();
  const requests = ranges.flatMap((range) => range.requests);
  const padIndexesBySample = new Map(
    requests.flatMap(({ layers, padIndex }) => layers.map(({ buffer }) => [buffer.sample, padIndex])),
  );
  await mapInBatches([...padIndexesBySample], ([sample, index]) =>
    library.samples.verifyAudio(sample, getPadLabel(index)),
  );

  const outputs = listOutputs(song, samples, options, ranges);
  const estimatedFrameCount = sumBy(ranges, (range) => range.estimatedFrameCount);
  const estimatedByteCount = sumBy(outputs, ({ rangeIndex }) =>
    estimateFileBytes(options, ranges[rangeIndex].estimatedFrameCount),
  );
  const spoolByteCount = options.loudnessTarget === null ? 0 : estimatedFrameCount * SPOOL_BYTES_PER_FRAME;
  // Sharing makes a zip of the same size, after the temporary files are deleted.
  const zipByteCount = isZipped(options) ? estimatedByteCount : 0;
  const requiredByteCount =
    estimatedByteCount + Math.max(zipByteCount, estimateTemporaryBytes(ranges) + spoolByteCount);
  const freeByteCount = await library.fileSystem.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new UserError(
      'insufficient-storage',
      `This export needs ${formatByteCount(requiredByteCount)}, but only ${formatByteCount(freeByteCount)} is free. Free some space or export less.`,
    );
  }
  return {
    song,
    options,
    ranges,
    outputs,
    estimatedFrameCount,
    estimatedByteCount,
    freeByteCount,
    isStorageLow: freeByteCount < LOW_STORAGE_BYTES,
  };
}
