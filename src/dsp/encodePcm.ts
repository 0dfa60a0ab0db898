import { createPairSegment, PACKERS } from './packSamples';
import { getBytesPerFrame, type BitDepth } from './pcm';
import { createSegment } from './segments';

export interface EncodingOptions {
  bitDepth: BitDepth;
  /** A non-zero 32-bit seed adds TPDF dither to 16-bit output. Samples that are exactly zero stay zero. */
  ditherSeed?: number;
}

/** Returns one or two `channels` as interleaved little-endian PCM. */
export function encodePcm(
  channels: readonly Float32Array[],
  { bitDepth, ditherSeed = 0 }: EncodingOptions,
): Uint8Array {
  const frameCount = channels[0].length;
  const alignedCount = Math.ceil(frameCount / 4) * 4;
  const alignedChannels = channels.map((channel) => {
    if (alignedCount === frameCount) return channel;
    const paddedChannel = new Float32Array(alignedCount);
    paddedChannel.set(channel);
    return paddedChannel;
  });
  const bytesPerFrame = getBytesPerFrame({ channelCount: channels.length, bitDepth });
  const words = new Int32Array((alignedCount * bytesPerFrame) / 4);
  if (channels.length === 1) PACKERS[bitDepth](createPairSegment(alignedChannels[0]), 2, 1, words, ditherSeed);
  else PACKERS[bitDepth](createSegment(alignedChannels, 0, alignedCount), 1, 1, words, ditherSeed);
  return new Uint8Array(words.buffer, 0, frameCount * bytesPerFrame);
}
