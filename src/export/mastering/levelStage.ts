import { applyLimiterGains } from '@/src/dsp/limiter';
import type { PcmSource } from '@/src/dsp/pcm';
import { isFloatFormat, isZipped, type ExportJob } from '@/src/model/exportJob';
import type { FileSystem } from '@/src/platform/fileSystem';
import { convertDecibelsToGain } from '@/src/utils/math';
import { createSubtask, type TaskOptions } from '@/src/utils/tasks';

import { findEquivalentFileIndex, type IdentifiedOutput } from '../delivery/previousFiles';
import type { ExportOutput } from '../exportOutputs';
import type { FloatStream } from '../floatStream';
import type { ExportPlan } from '../planExport';
import type { RenderedRange } from '../renderRanges';
import { createMasterSearch } from './loudnessMaster';
import { createSourceStream, spoolStream } from './spool';

const CEILING_DECIBELS = { wav: -0.1, mp3: -1 };
/** −1 dBTP, less the spread between true-peak meters. */
export const LIMITER_CEILING = convertDecibelsToGain(-1.05);
const MAX_DECODED_PEAK = convertDecibelsToGain(-0.05);
const MAX_DECODED_MASTER_PEAK = convertDecibelsToGain(-0.55);

/** The audio of a job's files at their final level. */
export interface LevelStage {
  /** The encoder applies it to every stream. */
  gain: number;
  master?: ExportJob['master'];
  /** The true peak that a decoded MP3 must stay under. */
  maxDecodedPeak: number;
  openStream(output: ExportOutput): Promise<FloatStream>;
  /** Returns the stage whose peaks are `ratio` times those of this one. */
  lowerPeaks(ratio: number): Promise<LevelStage>;
}

export function getSampleCeiling(format: ExportJob['format']): number {
  return convertDecibelsToGain(CEILING_DECIBELS[format]);
}

function createGainStage(ranges: readonly RenderedRange[], gain: number, maxDecodedPeak = Infinity): LevelStage {
  return {
    gain,
    maxDecodedPeak,
    openStream: ({ rangeIndex, stemKey }) => ranges[rangeIndex].openOutput(stemKey),
    lowerPeaks: async (ratio) => createGainStage(ranges, gain * ratio, maxDecodedPeak),
  };
}

/** Returns the one gain that keeps `outputs` under the ceiling. A repeated set keeps its gain up to full scale. */
export async function createClippingStage(
  { options, repeat }: ExportPlan,
  ranges: readonly RenderedRange[],
  outputs: readonly IdentifiedOutput[],
  task: TaskOptions,
): Promise<LevelStage> {
  const needsPeak = options.preventClipping && !isFloatFormat(options);
  const previousJob = isZipped(options) ? repeat?.previousJob : undefined;
  const preferredGain = previousJob?.appliedGain ?? 1;
  const ceiling = getSampleCeiling(options.format);
  const newOutputs = outputs.filter((output) => !previousJob || findEquivalentFileIndex(previousJob, output) < 0);
  const hasMix = outputs.some((output) => output.stemKey === null);
  // The mix counts even when it is not written, so that the stems can be summed without clipping. It goes first,
  // because its peak spares most of the search in the stems.
  const measuredOutputs = [
    ...(hasMix || !needsPeak ? [] : ranges.map((_, rangeIndex) => ({ rangeIndex, stemKey: null }))),
    ...newOutputs.filter((output) => output.stemKey === null),
    ...newOutputs.filter((output) => output.stemKey !== null),
  ];
  const maxPeak = previousJob ? 1 / preferredGain : ceiling;
  let peak = maxPeak;
  for (const [index, { rangeIndex, stemKey }] of measuredOutputs.entries()) {
    const { onProgress } = createSubtask(task, index, measuredOutputs.length);
    onProgress?.(0);
    // Opening an output renders its effects, which the progress of this stage covers.
    const audio = await ranges[rangeIndex].openOutput(stemKey, onProgress);
    if (needsPeak) peak = await audio.findPeak(peak, stemKey !== null || hasMix);
  }
  const gain = peak > maxPeak ? ceiling / peak : preferredGain;
  return createGainStage(ranges, gain, needsPeak ? MAX_DECODED_PEAK : Infinity);
}

interface LoudnessStageOptions extends TaskOptions {
  loudnessTarget: number;
  fileSystem: FileSystem;
  /** Must exist as long as the stage is used. */
  spoolDirectory: string;
}

/** Brings the mixes of `ranges` together to `loudnessTarget`, with one gain and a limiter. Silence stays as it is. */
export async function createLoudnessStage(
  { options }: ExportPlan,
  ranges: readonly RenderedRange[],
  { loudnessTarget, fileSystem, spoolDirectory, ...task }: LoudnessStageOptions,
): Promise<LevelStage> {
  const mixes: PcmSource[] = [];
  for (const [index, range] of ranges.entries()) {
    const [effectsTask, spoolTask] = [0, 1].map((step) => createSubtask(task, 2 * index + step, 3 * ranges.length));
    const stream = await range.openOutput(null, effectsTask.onProgress);
    mixes.push(await spoolStream(fileSystem, `${spoolDirectory}/${index}`, stream, options.sampleRate, spoolTask));
  }
  const isLoop = options.tailMode === 'wrap';
  const findMaster = await createMasterSearch(mixes, { loudnessTarget, isLoop }, createSubtask(task, 2, 3));
  if (!findMaster) return createGainStage(ranges, 1);

  const createStage = async (ceiling: number): Promise<LevelStage> => {
    const { gain, limiterGains, ...master } = await findMaster(ceiling);
    return {
      gain,
      master,
      maxDecodedPeak: MAX_DECODED_MASTER_PEAK,
      openStream: async ({ rangeIndex }) =>
        createSourceStream(applyLimiterGains(mixes[rangeIndex], limiterGains[rangeIndex])),
      lowerPeaks: (ratio) => createStage(ceiling * ratio),
    };
  };
  return createStage(LIMITER_CEILING);
}
