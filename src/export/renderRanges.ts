import { withTemporaryPath } from '@/src/storage/files';
import { sumBy } from '@/src/utils/math';
import { createSubtask, isYieldDue, yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { getStemKey } from './exportOutputs';
import type { ExportVoice, RangeSchedule } from './exportVoices';
import type { LayerRenderer } from './layerRenders';
import { createBlockGroups } from './rendering/blocks';
import { getMixerOutputs } from './rendering/chunkGrid';
import { createClipMix, type OutputAudio, type RetentionBudget } from './rendering/clipMix';
import { mergeClips, type Clip } from './rendering/clips';
import { getOutputFrameCount } from './rendering/exportRange';
import { computeFingerprint } from './rendering/fingerprint';
import { createOutputClips, type RenderResources } from './rendering/outputClips';
import { createRenderStore, getRenderByteCount, RENDER_MEMORY_LIMIT_BYTES } from './rendering/renderStore';
import { estimateConversionBytes } from './rendering/sampleConversion';
import { isUnprocessed, type RenderRequest } from './rendering/soundPieces';

export type { OutputAudio };

/** 24 MB, or over a minute of distinct audio. */
const MAX_RETAINED_WINDOW_COUNT = 1450;
const MAX_RETAINED_STEM_WINDOW_COUNT = 1000;

/** The outputs of one range. A `stemKey` is a `getStemKey`, one of `returnKeys`, or null for the mix. */
export interface RenderedRange {
  /** The length of every output. */
  frameCount: number;
  /**
   * The first call for an output renders what it needs of the mixer graph, which `onProgress` reports. The rest is mixed
   * when the result is read. Only the mix keeps audio between passes.
   */
  openOutput(stemKey: string | null, onProgress?: TaskOptions['onProgress']): Promise<OutputAudio>;
  /** Returns a string that is equal, across jobs and launches, only for outputs that differ at most in `frameCount`. */
  computeFingerprint(stemKey: string | null): Promise<string>;
}

/** Returns the longest request for each sound of `schedules`. */
function mergeRequests(schedules: readonly RangeSchedule[]): RenderRequest[] {
  const requests = schedules.flatMap((schedule) => schedule.requests);
  requests.sort((first, second) => first.frameCount - second.frameCount);
  return [...new Map(requests.map((request) => [request.key, request])).values()];
}

/** Returns an upper bound of what `withRenderedRanges` writes: spilled renders, and converted or stretched samples. */
export function estimateTemporaryBytes(schedules: readonly RangeSchedule[]): number {
  const requests = mergeRequests(schedules);
  const countBytes = (items: readonly RenderRequest[]) =>
    getRenderByteCount(
      sumBy(items, (request) => request.frameCount) + sumBy(schedules, (schedule) => schedule.mixerFrameCount),
    );
  const spilledByteCount =
    countBytes(requests) > RENDER_MEMORY_LIMIT_BYTES
      ? countBytes(requests.filter((request) => !isUnprocessed(request)))
      : 0;
  return spilledByteCount + estimateConversionBytes(requests);
}

async function openRange(
  { range, options, voices, returnKeys }: RangeSchedule,
  resources: RenderResources,
  budget: RetentionBudget,
  signal: AbortSignal | undefined,
): Promise<RenderedRange> {
  const voicesByStemKey = new Map<string, ExportVoice[]>();
  let lastEndFrame = 0;

  function addVoice(exportVoice: ExportVoice): void {
    const { voice, pieces, route } = exportVoice;
    for (const stemKey of [getStemKey(voice, options.stemGrouping), ...route.effectNames]) {
      const stemVoices = voicesByStemKey.get(stemKey) ?? [];
      voicesByStemKey.set(stemKey, stemVoices);
      stemVoices.push(exportVoice);
    }
    for (const piece of pieces) {
      const { frameCount, endFrame = frameCount } = resources.getRender(piece);
      const endOffset = endFrame > 0 ? Math.min(piece.startFrame + endFrame, exportVoice.frameCount) : 0;
      lastEndFrame = Math.max(lastEndFrame, voice.startFrame + endOffset + route.tailFrames);
    }
  }

  for (const exportVoice of voices) {
    addVoice(exportVoice);
    if (isYieldDue()) await yieldIfDue(signal);
  }
  const frameCount = getOutputFrameCount(range, lastEndFrame);
  const getVoices = (stemKey: string | null) => (stemKey === null ? voices : (voicesByStemKey.get(stemKey) ?? []));
  const clipsByStemKey = new Map<string | null, Clip[]>();
  let mix: OutputAudio | undefined;

  async function getClips(stemKey: string | null, task: TaskOptions): Promise<Clip[]> {
    let clips = clipsByStemKey.get(stemKey);
    if (clips) return clips;
    const outputs = getMixerOutputs(stemKey, options.mode);
    const addedKeys = stemKey === null ? returnKeys.filter((returnKey) => !outputs.includes(returnKey)) : [];
    const getSubtask = (index: number) => createSubtask(task, index, addedKeys.length + 1);
    clips = await createOutputClips(resources, range, getVoices(stemKey), outputs, getSubtask(0));
    for (const [index, returnKey] of addedKeys.entries())
      clips = mergeClips(await getClips(returnKey, getSubtask(index + 1)), clips);
    clipsByStemKey.set(stemKey, clips);
    return clips;
  }

  return {
    frameCount,
    async openOutput(stemKey, onProgress) {
      if (stemKey === null && mix) return mix;
      const groups = await createBlockGroups(
        await getClips(stemKey, { signal, onProgress }),
        range,
        frameCount,
        signal,
      );
      if (stemKey !== null) return createClipMix(groups, { windowCount: MAX_RETAINED_STEM_WINDOW_COUNT }, signal);
      return (mix = await createClipMix(groups, budget, signal));
    },
    computeFingerprint: (stemKey) =>
      computeFingerprint(range, getVoices(stemKey), getMixerOutputs(stemKey, 'mix'), signal),
  };
}

/**
 * Renders each distinct sound of `schedules` once, which `task.onProgress` reports, and runs `operation` with one range
 * per schedule. The ranges are valid until it settles.
 */
export function withRenderedRanges<Result>(
  renderer: LayerRenderer,
  schedules: readonly RangeSchedule[],
  task: TaskOptions,
  operation: (ranges: RenderedRange[]) => Promise<Result>,
): Promise<Result> {
  const { audioBackend, fileSystem, memoryLimitBytes } = renderer;
  return withTemporaryPath(fileSystem, async (spillDirectory) => {
    const store = createRenderStore(fileSystem, spillDirectory, memoryLimitBytes, task.signal);
    const renders = await renderer.renderLayers(mergeRequests(schedules), store, task);
    const resources: RenderResources = {
      audioBackend,
      store,
      freeBuffers: [],
      getRender({ key }) {
        const render = renders.get(key);
        if (!render) throw new Error(`renders has no entry for the request ${key}`);
        return render;
      },
    };
    const budget = { windowCount: MAX_RETAINED_WINDOW_COUNT };
    const ranges: RenderedRange[] = [];
    for (const schedule of schedules) ranges.push(await openRange(schedule, resources, budget, task.signal));
    return operation(ranges);
  });
}
