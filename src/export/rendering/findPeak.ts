import { measurePeak } from '@/src/dsp/peaks';
import { getBreakpoints, getLevelAtOffset } from '@/src/sequencing/envelope';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import type { Block } from './blocks';
import { RENDER_PEAK_BUCKET_FRAMES as BUCKET_FRAMES } from './renderStore';

/** Returns, for each bucket of `block`, the sum of its clips' peaks: an upper bound of the peak of their mix. */
function computeUpperBounds({ startFrame, endFrame, clips }: Block): Float64Array {
  const bounds = new Float64Array(Math.ceil((endFrame - startFrame) / BUCKET_FRAMES));
  for (const clip of clips) {
    const { gain, envelope } = clip;
    const breakpoints = getBreakpoints(envelope);
    // From here on the level only falls, so a bucket is loudest at its start.
    const fadeOffset = Math.min(envelope.releaseOffset, envelope.chokeOffset);
    const blockOffset = startFrame - clip.startFrame + clip.envelopeOffset;
    const { peaks } = clip.render;
    const firstIndex = Math.max(0, Math.floor((clip.startFrame - startFrame) / BUCKET_FRAMES));
    const endIndex = Math.min(bounds.length, Math.ceil((clip.endFrame - startFrame) / BUCKET_FRAMES));
    // A bucket of the block overlaps two buckets of the render.
    let bucket = Math.floor((startFrame - clip.startFrame) / BUCKET_FRAMES) + firstIndex;
    let peak = bucket >= 0 ? peaks[bucket] : 0;
    for (let index = firstIndex, bucketCount = peaks.length; index < endIndex; index++) {
      const nextPeak = ++bucket < bucketCount ? peaks[bucket] : 0;
      const offset = blockOffset + index * BUCKET_FRAMES;
      const level = offset > fadeOffset ? getLevelAtOffset(breakpoints, offset) : 1;
      bounds[index] += gain * level * (peak > nextPeak ? peak : nextPeak);
      peak = nextPeak;
    }
  }
  return bounds;
}

/**
 * Returns the larger of `knownPeak` and the exact peak of the mix of `blocks`, by branch and bound: only buckets whose
 * upper bound exceeds the largest peak so far are mixed. `openBlock` returns the function that measures one.
 */
export async function findPeak(
  blocks: readonly Block[],
  knownPeak: number,
  openBlock: (block: Block) => Promise<(startOffset: number, endOffset: number) => number>,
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
    const measureBucket = await openBlock(block);
    for (let bucket = 0; bucket < bounds.length; bucket++) {
      if (bounds[bucket] <= peak) continue;
      peak = Math.max(peak, measureBucket(bucket * BUCKET_FRAMES, (bucket + 1) * BUCKET_FRAMES));
      if (isYieldDue()) await yieldIfDue(signal);
    }
  }
  return peak;
}
