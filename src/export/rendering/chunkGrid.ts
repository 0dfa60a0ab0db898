import { RENDER_QUANTUM_FRAMES } from '@/src/audio/contextTime';
import { getMixerTailFrames, type MixerOutput } from '@/src/audio/mixer/offlineMixer';
import { EFFECT_NAMES } from '@/src/audio/mixer/trackStages';
import { sumBy } from '@/src/utils/math';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { getStemKey } from '../exportOutputs';
import type { ExportVoice } from '../exportVoices';
import type { ExportRange, RangeOptions } from './exportRange';
import { needsMixer, type Strip } from './voiceRoutes';

/** About 12 s. Every chunk also pays for the tails of the effects. */
export const MAX_CHUNK_FRAMES = 2 ** 19;
/** Bounds the memory of one context, and keeps it under the 1,024 operations at which the phone's engine blocks. */
export const MAX_STRIPS_PER_CONTEXT = 16;

/** Returns what is rendered for `stemKey`. A mix that comes with stems adds their returns instead of rendering them again. */
export function getMixerOutputs(stemKey: string | null, mode: RangeOptions['mode']): MixerOutput[] {
  if (stemKey === null && mode === 'mix') return ['dry', ...EFFECT_NAMES];
  return [EFFECT_NAMES.find((effectName) => effectName === stemKey) ?? 'dry'];
}

/** Divides a song into chunks of a power of two bars, so that repeated sections give equal chunks. */
export function createChunkGrid({ timeline, originFrame }: ExportRange) {
  const maxTicks = timeline.getTick(MAX_CHUNK_FRAMES - 2 * RENDER_QUANTUM_FRAMES);
  const chunkTicks = timeline.barTicks * 2 ** Math.floor(Math.log2(maxTicks / timeline.barTicks));
  const getStartFrame = (index: number) => timeline.getFrame(index * chunkTicks, true) - originFrame;
  return {
    getStartFrame,
    getIndex(frame: number): number {
      const nearestIndex = Math.round(timeline.getTick(originFrame + frame) / chunkTicks);
      return getStartFrame(nearestIndex) > frame ? nearestIndex - 1 : nearestIndex;
    },
  };
}

/** Returns an upper bound of the frames that the mixer graph renders for the mix of `voices` and for their stems. */
export async function estimateMixerFrames(
  range: ExportRange,
  { mode, stemGrouping, sampleRate }: RangeOptions,
  voices: readonly ExportVoice[],
  signal: AbortSignal | undefined,
): Promise<number> {
  const grid = createChunkGrid(range);
  const usageByStemKey = new Map<string | null, { strips: Set<Strip>; chunkIndexes: Set<number> }>();

  function addUsage(stemKey: string | null, { voice, route, frameCount }: ExportVoice): void {
    const usage = usageByStemKey.get(stemKey) ?? { strips: new Set(), chunkIndexes: new Set() };
    usageByStemKey.set(stemKey, usage);
    usage.strips.add(route.strip);
    const wraps = range.isLoop && voice.startFrame + frameCount > range.frameCount;
    const firstIndex = grid.getIndex(wraps ? 0 : Math.max(voice.startFrame, -route.preRollFrames));
    const lastIndex = grid.getIndex(
      (wraps ? range.frameCount : Math.min(voice.startFrame + frameCount, range.cutFrame)) - 1,
    );
    for (let index = firstIndex; index <= lastIndex; index++) usage.chunkIndexes.add(index);
  }

  for (const exportVoice of voices) {
    const { voice, route } = exportVoice;
    if (route.directVolume !== null && route.effectNames.length === 0) continue;
    for (const stemKey of mode === 'mix' ? [null] : [null, getStemKey(voice, stemGrouping), ...route.effectNames]) {
      if (needsMixer(route, getMixerOutputs(stemKey, mode))) addUsage(stemKey, exportVoice);
    }
    if (isYieldDue()) await yieldIfDue(signal);
  }

  const chunkFrames = grid.getStartFrame(1) - grid.getStartFrame(0) + 2 * RENDER_QUANTUM_FRAMES;
  return sumBy([...usageByStemKey], ([stemKey, { strips, chunkIndexes }]) => {
    const tails = [...strips].map(({ track }) =>
      getMixerTailFrames(range.project, track, getMixerOutputs(stemKey, mode), sampleRate),
    );
    return chunkIndexes.size * Math.ceil(strips.size / MAX_STRIPS_PER_CONTEXT) * (chunkFrames + Math.max(...tails));
  });
}
