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

function amplifyChannel(channel: Float32Array, gain: number): Float32Array {
  const result = new Float32Array(channel.length);
  for (let frame = 0, frameCount = channel.length; frame < frameCount; frame++) {
    const value = channel[frame] * gain;
    result[frame] = value > 1 ? 1 : value < -1 ? -1 : value;
  }
  return result;
}

/** Saturates at full scale. 16-bit audio becomes 24-bit, so that rounding adds no audible noise. */
export function amplifySource(source: PcmSource, gain: number): PcmSource {
  if (gain === 1) return source;
  return {
    ...source,
    bitDepth: source.bitDepth === 16 ? 24 : source.bitDepth,
    readFrames: async (startFrame, frameCount) =>
      (await source.readFrames(startFrame, frameCount)).map((channel) => amplifyChannel(channel, gain)),
  };
}
