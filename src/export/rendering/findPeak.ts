import { measurePeak } from '@/src/dsp/peaks';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import type { Block } from './blocks';
import type { Clip } from './clips';
import { RENDER_PEAK_BUCKET_FRAMES as BUCKET_FRAMES } from './renderStore';

/** Adds the peak of each channel of `clip` to its bounds, for each bucket from `startFrame` on. */
function addClipPeaks(clip: Clip, startFrame: number, leftBounds: Float64Array, rightBounds: Float64Array): void {
  const { gain, envelope, render } = clip;
  const { releaseOffset, releaseFrames } = envelope;
  const releaseEndFrame = clip.startFrame - clip.envelopeOffset + releaseOffset + releaseFrames;
  const firstIndex = Math.max(0, Math.floor((clip.startFrame - startFrame) / BUCKET_FRAMES));
  const endIndex = Math.min(leftBounds.length, Math.ceil((clip.endFrame - startFrame) / BUCKET_FRAMES));
  const baseBucket = Math.floor((startFrame - clip.startFrame) / BUCKET_FRAMES);
  const leftPeaks = render.peaks[0];
  const rightPeaks = render.peaks[1];
  for (let index = firstIndex, lastBucket = leftPeaks.length - 1; index < endIndex; index++) {
    // An attack or a choke only lowers the level further.
    const releaseLevel = (releaseEndFrame - startFrame - index * BUCKET_FRAMES) / releaseFrames;
    const maxGain = releaseLevel < 1 ? gain * releaseLevel : gain;
    // A bucket of the block overlaps two buckets of the render.
    const bucket = baseBucket + index;
    const first = bucket < 0 ? 0 : bucket;
    const second = bucket < lastBucket ? bucket + 1 : lastBucket;
    const left = leftPeaks[first];
    const right = rightPeaks[first];
    leftBounds[index] += maxGain * (left > leftPeaks[second] ? left : leftPeaks[second]);
    rightBounds[index] += maxGain * (right > rightPeaks[second] ? right : rightPeaks[second]);
  }
}

/** Returns, for each bucket of `block`, the larger channel's sum of its clips' peaks: an upper bound of their mix. */
function computeUpperBounds({ startFrame, endFrame, clips }: Block): Float64Array {
  const leftBounds = new Float64Array(Math.ceil((endFrame - startFrame) / BUCKET_FRAMES));
  const rightBounds = new Float64Array(leftBounds.length);
  for (const clip of clips) addClipPeaks(clip, startFrame, leftBounds, rightBounds);
  return leftBounds.map((bound, index) => Math.max(bound, rightBounds[index]));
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
