import { measurePeak } from '@/src/dsp/peaks';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import { WINDOW_FRAMES, type FloatWindow } from '../floatStream';
import type { Block } from './blocks';
import { RENDER_PEAK_BUCKET_FRAMES as BUCKET_FRAMES } from './renderStore';

const BUCKETS_PER_WINDOW = WINDOW_FRAMES / BUCKET_FRAMES;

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

/** Returns the larger of `knownPeak` and the peak of `window`, reading only the buckets whose bound exceeds it. */
function raisePeak(knownPeak: number, [left, right]: readonly Float32Array[], bounds: Float64Array): number {
  let peak = knownPeak;
  for (let bucket = 0, start = 0; bucket < bounds.length; bucket++, start += BUCKET_FRAMES) {
    const end = start + BUCKET_FRAMES;
    if (bounds[bucket] > peak) peak = Math.max(peak, measurePeak(left, start, end), measurePeak(right, start, end));
  }
  return peak;
}

/**
 * Returns the larger of `knownPeak` and the exact peak of the mix of `blocks`, by branch and bound: only windows whose
 * upper bound exceeds the largest peak so far are mixed.
 */
export async function findPeak(
  blocks: readonly Block[],
  knownPeak: number,
  openBlock: (block: Block) => Promise<(windowIndex: number) => FloatWindow>,
  signal?: AbortSignal,
): Promise<number> {
  const candidates: { block: Block; bounds: Float64Array; maxBound: number }[] = [];
  for (const block of blocks) {
    if (block.original) continue;
    const bounds = computeUpperBounds(block);
    const maxBound = measurePeak(bounds);
    if (maxBound > knownPeak) candidates.push({ block, bounds, maxBound });
    if (isYieldDue()) await yieldIfDue(signal);
  }

  let peak = knownPeak;
  for (const { block, bounds, maxBound } of candidates.sort((first, second) => second.maxBound - first.maxBound)) {
    if (maxBound <= peak) break;
    const mixWindow = await openBlock(block);
    for (let bucket = 0; bucket < bounds.length; bucket += BUCKETS_PER_WINDOW) {
      const windowBounds = bounds.subarray(bucket, bucket + BUCKETS_PER_WINDOW);
      const window = measurePeak(windowBounds) > peak ? mixWindow(bucket / BUCKETS_PER_WINDOW) : null;
      if (window) peak = raisePeak(peak, window, windowBounds);
      if (isYieldDue()) await yieldIfDue(signal);
    }
  }
  return peak;
}
