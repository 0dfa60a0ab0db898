import { applyLimiterGains } from '@/src/dsp/limiter';
import type { PcmSource } from '@/src/dsp/pcm';
import { measurePeak } from '@/src/dsp/peaks';
import { isFloatFormat, isZipped, type ExportJob, type FileLevels } from '@/src/model/exportJob';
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
/** Hard-clipped noise, the worst case found, decodes about 8 dB above its sample peak. */
const MAX_MP3_OVERSHOOT = convertDecibelsToGain(12);
/** An MP3's overshoot varies from one encoding to the next, so each further pass adds this much headroom. */
const PASS_MARGIN_DECIBELS = 0.2;
/** At its lower bitrates, LAME lowers the level and cuts the highs. */
const MAX_ENCODING_LOSS_LU = 0.2;

/** The audio of a job's files at their final level. */
export interface LevelStage {
  /** The encoder applies it to every stream. */
  gain: number;
  master?: ExportJob['master'];
  /** An MP3 with a higher sample peak must be decoded and measured for `reviseStage`. */
  maxUnmeasuredPeak: number;
  openStream(output: ExportOutput): Promise<FloatStream>;
  /** Given the levels of the decoded MP3s, returns the stage to encode them with again, or null if they are right. */
  reviseStage(decodedLevels: readonly FileLevels[], passIndex: number): Promise<LevelStage | null>;
}

export function getSampleCeiling(format: ExportJob['format']): number {
  return convertDecibelsToGain(CEILING_DECIBELS[format]);
}

/** Returns the factor that brings the decoded true peaks under `maxPeak`, or 1 if they are. */
function computePeakCorrection(decodedLevels: readonly FileLevels[], maxPeak: number, passIndex: number): number {
  const peak = measurePeak(decodedLevels.map((levels) => levels.truePeak));
  return peak > maxPeak ? (maxPeak / peak) * convertDecibelsToGain(-PASS_MARGIN_DECIBELS * (passIndex + 1)) : 1;
}

function createGainStage(ranges: readonly RenderedRange[], gain: number, maxDecodedPeak = Infinity): LevelStage {
  return {
    gain,
    maxUnmeasuredPeak: maxDecodedPeak / MAX_MP3_OVERSHOOT,
    openStream: ({ rangeIndex, stemKey }) => ranges[rangeIndex].openOutput(stemKey),
    async reviseStage(decodedLevels, passIndex) {
      const correction = computePeakCorrection(decodedLevels, maxDecodedPeak, passIndex);
      return correction < 1 ? createGainStage(ranges, gain * correction, maxDecodedPeak) : null;
    },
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
  // because its peak prunes most of the search in the stems.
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
  const findMaster = await createMasterSearch(mixes, isLoop, createSubtask(task, 2, 3));
  if (!findMaster) return createGainStage(ranges, 1);

  /** `encodingLoss` is the loudness in LU that an earlier pass lost in the encoder. */
  const createStage = async (ceiling: number, encodingLoss: number): Promise<LevelStage> => {
    const master = await findMaster(loudnessTarget + encodingLoss, ceiling);
    return {
      gain: master.gain,
      master: { loudness: master.loudness - encodingLoss, minLimiterGain: master.minLimiterGain },
      maxUnmeasuredPeak: 0,
      openStream: async ({ rangeIndex }) =>
        createSourceStream(applyLimiterGains(mixes[rangeIndex], master.limiterGains[rangeIndex])),
      async reviseStage(decodedLevels, passIndex) {
        const correction = computePeakCorrection(decodedLevels, MAX_DECODED_MASTER_PEAK, passIndex);
        const loss = master.maxMixLoudness - Math.max(...decodedLevels.map(({ loudness }) => loudness ?? -Infinity));
        const needsMakeup = passIndex === 0 && Number.isFinite(loss) && loss > MAX_ENCODING_LOSS_LU;
        return correction < 1 || needsMakeup
          ? createStage(ceiling * correction, needsMakeup ? loss : encodingLoss)
          : null;
      },
    };
  };
  return createStage(LIMITER_CEILING, 0);
}
