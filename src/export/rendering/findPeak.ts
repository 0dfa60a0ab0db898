import { measurePeak } from '@/src/dsp/peaks';
import { getBreakpoints, getLevelAtOffset, type Breakpoint } from '@/src/sequencing/envelope';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import type { Block } from './blocks';
import type { Clip } from './clips';
import { RENDER_PEAK_BUCKET_FRAMES as BUCKET_FRAMES } from './renderStore';

/** Adds the peak of each channel of `clip` to `bounds`, for each bucket from `startFrame` on. */
function addClipPeaks(clip: Clip, startFrame: number, bounds: readonly Float64Array[]): void {
  const { gain, envelope, render } = clip;
  // From here on the level only falls, so a bucket is loudest at its start.
  const fadeOffset = Math.min(envelope.releaseOffset, envelope.chokeOffset);
  const blockOffset = startFrame - clip.startFrame + clip.envelopeOffset;
  const firstIndex = Math.max(0, Math.floor((clip.startFrame - startFrame) / BUCKET_FRAMES));
  const endIndex = Math.min(bounds[0].length, Math.ceil((clip.endFrame - startFrame) / BUCKET_FRAMES));
  const baseBucket = Math.floor((startFrame - clip.startFrame) / BUCKET_FRAMES);
  const bucketCount = render.peaks[0].length;
  let breakpoints: Breakpoint[] | undefined;
  for (let index = firstIndex; index < endIndex; index++) {
    const offset = blockOffset + index * BUCKET_FRAMES;
    const level = offset > fadeOffset ? getLevelAtOffset((breakpoints ??= getBreakpoints(envelope)), offset) : 1;
    // A bucket of the block overlaps two buckets of the render.
    for (let channel = 0, bucket = baseBucket + index; channel < 2; channel++) {
      const peaks = render.peaks[channel];
      const peak = bucket >= 0 ? peaks[bucket] : 0;
      const nextPeak = bucket + 1 < bucketCount ? peaks[bucket + 1] : 0;
      bounds[channel][index] += gain * level * (peak > nextPeak ? peak : nextPeak);
    }
  }
}

/** Returns, for each bucket of `block`, the larger channel's sum of its clips' peaks: an upper bound of their mix. */
function computeUpperBounds({ startFrame, endFrame, clips }: Block): Float64Array {
  const bounds = [0, 1].map(() => new Float64Array(Math.ceil((endFrame - startFrame) / BUCKET_FRAMES)));
  for (const clip of clips) addClipPeaks(clip, startFrame, bounds);
  return bounds[0].map((bound, index) => Math.max(bound, bounds[1][index]));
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
