import type { Voice } from '@/src/sequencing/voices';
import { withTemporaryPath } from '@/src/storage/files';
import type { TaskOptions } from '@/src/utils/tasks';

import { getStemKey } from './exportOutputs';
import type { RangeSchedule, RenderRequest } from './exportVoices';
import { estimateSpilledBytes, type LayerRender, type LayerRenderer } from './layerRenders';
import { createBlocks, listBlockBoundaries } from './rendering/blocks';
import { createClipMix, type OutputAudio, type RetentionBudget } from './rendering/clipMix';
import { createClips } from './rendering/clips';
import { computeFingerprint } from './rendering/fingerprint';

export type { OutputAudio };

/** 64 MB, or three minutes of distinct audio. */
const MAX_RETAINED_WINDOW_COUNT = 3900;

/** The outputs of one range. A `stemKey` is a `getStemKey`, a `ReturnKey`, or null for the mix. */
export interface RenderedRange {
  /** The length of every output. */
  frameCount: number;
  /** Mixes nothing until the result is read. Only the mix keeps audio between passes. */
  openOutput(stemKey: string | null): Promise<OutputAudio>;
  /** Returns a string that is equal, across jobs and launches, only for outputs with equal samples and blocks. */
  computeFingerprint(stemKey: string | null): Promise<string>;
}

/** Returns the longest request for each sound of `schedules`. */
function mergeRequests(schedules: readonly RangeSchedule[]): RenderRequest[] {
  const requests = schedules.flatMap((schedule) => schedule.requests);
  requests.sort((first, second) => first.frameCount - second.frameCount);
  return [...new Map(requests.map((request) => [request.key, request])).values()];
}

/** Returns an upper bound of the size of the temporary files of `withRenderedRanges`. */
export function estimateTemporaryBytes(schedules: readonly RangeSchedule[]): number {
  return estimateSpilledBytes(mergeRequests(schedules));
}

async function openRange(
  schedule: RangeSchedule,
  renders: ReadonlyMap<string, LayerRender>,
  budget: RetentionBudget,
  signal: AbortSignal | undefined,
): Promise<RenderedRange> {
  const { clips, frameCount } = await createClips(schedule, renders, signal);
  const boundaries = listBlockBoundaries(schedule, frameCount);
  const selectStem = <Item extends { voice: Voice }>(items: readonly Item[], stemKey: string | null) =>
    items.filter(({ voice }) => stemKey === null || getStemKey(voice, schedule.options.stemGrouping) === stemKey);
  const createOutput = async (stemKey: string | null, outputBudget: RetentionBudget) =>
    createClipMix(await createBlocks(selectStem(clips, stemKey), boundaries, signal), outputBudget, signal);
  let mix: Promise<OutputAudio> | undefined;
  return {
    frameCount,
    openOutput: (stemKey) =>
      stemKey === null ? (mix ??= createOutput(null, budget)) : createOutput(stemKey, { windowCount: 0 }),
    computeFingerprint: (stemKey) =>
      computeFingerprint(schedule, selectStem(schedule.voices, stemKey), frameCount, signal),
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
  return withTemporaryPath(renderer.fileSystem, async (spillDirectory) => {
    const renders = await renderer.renderLayers(mergeRequests(schedules), spillDirectory, task);
    const budget = { windowCount: MAX_RETAINED_WINDOW_COUNT };
    const ranges: RenderedRange[] = [];
    for (const schedule of schedules) ranges.push(await openRange(schedule, renders, budget, task.signal));
    return operation(ranges);
  });
}
