import { mixSegments } from '@/src/dsp/mixSegments';
import { measurePeak } from '@/src/dsp/peaks';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { createWindowBuffers, WINDOW_FRAMES, type Block } from './blocks';
import { loadSegments } from './clips';
import { RENDER_PEAK_BUCKET_FRAMES as BUCKET_FRAMES } from './layerRenders';

const BUCKETS_PER_WINDOW = WINDOW_FRAMES / BUCKET_FRAMES;
/** 64 MB, or three minutes of distinct audio. */
const MAX_RETAINED_WINDOW_COUNT = 3900;

/** Returns, for each bucket of `block`, the sum of its clips' peaks: an upper bound of the peak of their mix. */
function computeUpperBounds({ startFrame, endFrame, clips }: Block): Float64Array {
  const bounds = new Float64Array(Math.ceil((endFrame - startFrame) / BUCKET_FRAMES));
  for (const clip of clips) {
    const { gain } = clip;
    const { peaks } = clip.render;
    const firstIndex = Math.max(0, Math.floor((clip.startFrame - startFrame) / BUCKET_FRAMES));
    const endIndex = Math.min(bounds.length, Math.ceil((clip.endFrame - startFrame) / BUCKET_FRAMES));
    // A bucket of the block overlaps two buckets of the render.
    let bucket = Math.floor((startFrame - clip.startFrame) / BUCKET_FRAMES) + firstIndex;
    let peak = bucket >= 0 ? peaks[bucket] : 0;
    for (let index = firstIndex, bucketCount = peaks.length; index < endIndex; index++) {
      const nextPeak = ++bucket < bucketCount ? peaks[bucket] : 0;
      bounds[index] += gain * (peak > nextPeak ? peak : nextPeak);
      peak = nextPeak;
    }
  }
  return bounds;
}

/**
 * Returns the larger of `knownPeak` and the exact peak of the mix of `blocks`, by branch and bound: only windows whose
 * upper bound exceeds the largest peak so far are mixed. With `retainsWindows`, those go to `Block.mixedWindows`.
 */
export async function findPeak(
  blocks: readonly Block[],
  knownPeak: number,
  retainsWindows: boolean,
  signal?: AbortSignal,
): Promise<number> {
  const candidates: { block: Block; bounds: Float64Array; maxBound: number }[] = [];
  for (const block of blocks) {
    if (block.original) continue;
    const bounds = computeUpperBounds(block);
    const maxBound = Math.max(...bounds);
    if (maxBound > knownPeak) candidates.push({ block, bounds, maxBound });
    if (isYieldDue()) await yieldIfDue(signal);
  }

  let output = createWindowBuffers();
  let retainedCount = 0;
  let peak = knownPeak;
  for (const { block, bounds, maxBound } of candidates.sort((first, second) => second.maxBound - first.maxBound)) {
    if (maxBound <= peak) break;
    const segments = await loadSegments(block.clips, block.startFrame, block.endFrame);
    for (let bucket = 0; bucket < bounds.length; bucket += BUCKETS_PER_WINDOW) {
      const startFrame = block.startFrame + bucket * BUCKET_FRAMES;
      if (measurePeak(bounds.subarray(bucket, bucket + BUCKETS_PER_WINDOW)) <= peak) continue;
      if (!mixSegments(segments, startFrame, Math.min(block.endFrame, startFrame + WINDOW_FRAMES), output)) continue;
      peak = Math.max(peak, measurePeak(output[0]), measurePeak(output[1]));
      if (retainsWindows && retainedCount++ < MAX_RETAINED_WINDOW_COUNT) {
        (block.mixedWindows ??= new Map()).set(startFrame, output);
        output = createWindowBuffers();
      }
      if (isYieldDue()) await yieldIfDue(signal);
    }
  }
  return peak;
}
