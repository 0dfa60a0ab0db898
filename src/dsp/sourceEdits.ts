import type { PcmSource } from './pcm';

export function reverseSource(source: PcmSource): PcmSource {
  return {
    ...source,
    async readFrames(startFrame, frameCount) {
      const channels = await source.readFrames(source.frameCount - startFrame - frameCount, frameCount);
      return channels.map((channel) => channel.slice().reverse());
    },
  };
}

/** Returns `first` followed by `second`. Both must have the same format. */
export function concatSources(first: PcmSource, second: PcmSource): PcmSource {
  return {
    ...first,
    frameCount: first.frameCount + second.frameCount,
    async readFrames(startFrame, frameCount) {
      const firstCount = first.frameCount - startFrame;
      if (firstCount >= frameCount) return first.readFrames(startFrame, frameCount);
      if (firstCount <= 0) return second.readFrames(-firstCount, frameCount);
      const secondChannels = await second.readFrames(0, frameCount - firstCount);
      return (await first.readFrames(startFrame, firstCount)).map((firstChannel, index) => {
        const channel = new Float32Array(frameCount);
        channel.set(firstChannel);
        channel.set(secondChannels[index], firstCount);
        return channel;
      });
    },
  };
}
