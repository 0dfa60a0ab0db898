import { mixSegments } from '@/src/dsp/mixSegments';
import { measurePeak } from '@/src/dsp/peaks';
import { isYieldDue, yieldIfDue } from '@/src/utils/tasks';

import type { Block } from './blocks';
import { loadSegments } from './clips';
import { RENDER_PEAK_BUCKET_FRAMES as WINDOW_FRAMES } from './layerRenders';

/** Returns, for each window of `block`, the sum of its clips' peaks: an upper bound of the peak of their mix. */
function computeUpperBounds({ startFrame, endFrame, clips }: Block): Float64Array {
  const bounds = new Float64Array(Math.ceil((endFrame - startFrame) / WINDOW_FRAMES));
  for (const clip of clips) {
    const { gain } = clip;
    const { peaks } = clip.render;
    const firstWindow = Math.max(0, Math.floor((clip.startFrame - startFrame) / WINDOW_FRAMES));
    const endWindow = Math.min(bounds.length, Math.ceil((clip.endFrame - startFrame) / WINDOW_FRAMES));
    // A window overlaps two buckets of the render.
    let bucket = Math.floor((startFrame - clip.startFrame) / WINDOW_FRAMES) + firstWindow;
    let peak = bucket >= 0 ? peaks[bucket] : 0;
    for (let index = firstWindow, bucketCount = peaks.length; index < endWindow; index++) {
      const nextPeak = ++bucket < bucketCount ? peaks[bucket] : 0;
      bounds[index] += gain * (peak > nextPeak ? peak : nextPeak);
      peak = nextPeak;
    }
  }
  return bounds;
}

/**
 * Returns the larger of `knownPeak` and the exact peak of the mix of `blocks`, by branch and bound: only windows whose
 * upper bound exceeds the largest peak so far are mixed.
 */
export async function findPeak(blocks: readonly Block[], knownPeak: number, signal?: AbortSignal): Promise<number> {
  const candidates: { block: Block; bounds: Float64Array; maxBound: number }[] = [];
  for (const block of blocks) {
    if (block.original) continue;
    const bounds = computeUpperBounds(block);
    const maxBound = Math.max(...bounds);
    if (maxBound > knownPeak) candidates.push({ block, bounds, maxBound });
    if (isYieldDue()) await yieldIfDue(signal);
  }

  const output = [new Float32Array(WINDOW_FRAMES), new Float32Array(WINDOW_FRAMES)];
  let peak = knownPeak;
  for (const { block, bounds, maxBound } of candidates.sort((first, second) => second.maxBound - first.maxBound)) {
    if (maxBound <= peak) break;
    const segments = await loadSegments(block.clips, block.startFrame, block.endFrame);
    for (let index = 0; index < bounds.length; index++) {
      const startFrame = block.startFrame + index * WINDOW_FRAMES;
      if (
        bounds[index] <= peak ||
        !mixSegments(segments, startFrame, Math.min(block.endFrame, startFrame + WINDOW_FRAMES), output)
      )
        continue;
      peak = Math.max(peak, measurePeak(output[0]), measurePeak(output[1]));
      if (isYieldDue()) await yieldIfDue(signal);
    }
  }
  return peak;
}
