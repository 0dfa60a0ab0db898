import type { PcmSource } from './pcm';
import { concatSources } from './sourceEdits';

/** Returns `frameCount` frames of `source` played in a loop. */
export function repeatSource(source: PcmSource, frameCount: number): PcmSource {
  const cycleFrames = source.frameCount;
  const twoCycles = concatSources(source, source);
  return {
    ...source,
    frameCount,
    async readFrames(startFrame, readCount) {
      const cycles = await twoCycles.readFrames(startFrame % cycleFrames, Math.min(readCount, cycleFrames));
      if (readCount <= cycleFrames) return cycles;
      return cycles.map((cycle) => {
        const channel = new Float32Array(readCount);
        channel.set(cycle);
        for (let filledCount = cycleFrames; filledCount < readCount; filledCount *= 2)
          channel.copyWithin(filledCount, 0, filledCount);
        return channel;
      });
    },
  };
}
