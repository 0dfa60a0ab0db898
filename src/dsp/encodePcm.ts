import type { BitDepth } from './pcm';

/*
 * Each packer reads sample pairs (first[index], second[index]) at steps of `stride` and returns their peak magnitude
 * before gain. Stereo passes its two channels; mono passes one channel twice, offset by a frame, with a stride of 2.
 * Hermes has no JIT, so the loops write whole little-endian words and call no function.
 */

function pack16(
  first: Float32Array,
  second: Float32Array,
  stride: number,
  length: number,
  gain: number,
  words: Int32Array,
  ditherSeed: number,
): number {
  const scale = gain * 0x8000;
  const ditherScale = ditherSeed === 0 ? 0 : 1 / 0x10000;
  let noise = ditherSeed;
  let max = 0;
  let min = 0;
  for (let index = 0, wordIndex = 0; index < length; index += stride) {
    let sample0 = first[index];
    let sample1 = second[index];
    if (sample0 > max) max = sample0;
    else if (sample0 < min) min = sample0;
    if (sample1 > max) max = sample1;
    else if (sample1 < min) min = sample1;
    // The difference of the two halves of a xorshift word has a triangular distribution of ±1 LSB.
    if (sample0 !== 0) {
      noise ^= noise << 13;
      noise ^= noise >>> 17;
      noise ^= noise << 5;
      sample0 = sample0 * scale + ((noise & 0xffff) - (noise >>> 16)) * ditherScale;
      sample0 = sample0 >= 0x7fff ? 0x7fff : sample0 <= -0x8000 ? 0x8000 : (sample0 + 32768.5) ^ 0x8000;
    }
    if (sample1 !== 0) {
      noise ^= noise << 13;
      noise ^= noise >>> 17;
      noise ^= noise << 5;
      sample1 = sample1 * scale + ((noise & 0xffff) - (noise >>> 16)) * ditherScale;
      sample1 = sample1 >= 0x7fff ? 0x7fff : sample1 <= -0x8000 ? 0x8000 : (sample1 + 32768.5) ^ 0x8000;
    }
    words[wordIndex++] = sample0 | (sample1 << 16);
  }
  return Math.max(max, -min);
}

/** Does not saturate: a value outside the 24-bit range corrupts its word. */
function pack24(
  first: Float32Array,
  second: Float32Array,
  stride: number,
  length: number,
  gain: number,
  words: Int32Array,
): number {
  const scale = gain * 0x800000;
  let max = 0;
  let min = 0;
  for (let index = 0, wordIndex = 0; index < length; index += stride, wordIndex += 3) {
    const sample0 = first[index];
    const sample1 = second[index];
    index += stride;
    const sample2 = first[index];
    const sample3 = second[index];
    if (sample0 > max) max = sample0;
    else if (sample0 < min) min = sample0;
    if (sample1 > max) max = sample1;
    else if (sample1 < min) min = sample1;
    if (sample2 > max) max = sample2;
    else if (sample2 < min) min = sample2;
    if (sample3 > max) max = sample3;
    else if (sample3 < min) min = sample3;
    // Adding 2^23 + 0.5 makes truncation round to nearest; the XOR converts offset binary to two's complement.
    const code1 = (sample1 * scale + 8388608.5) ^ 0x800000;
    const code2 = (sample2 * scale + 8388608.5) ^ 0x800000;
    words[wordIndex] = ((sample0 * scale + 8388608.5) ^ 0x800000) | (code1 << 24);
    words[wordIndex + 1] = (code1 >> 8) | (code2 << 16);
    words[wordIndex + 2] = (code2 >> 16) | (((sample3 * scale + 8388608.5) ^ 0x800000) << 8);
  }
  return Math.max(max, -min);
}

function pack32(
  first: Float32Array,
  second: Float32Array,
  stride: number,
  length: number,
  gain: number,
  words: Int32Array,
): number {
  const values = new Float32Array(words.buffer, words.byteOffset, words.length);
  let max = 0;
  let min = 0;
  for (let index = 0, valueIndex = 0; index < length; index += stride) {
    const sample0 = first[index];
    const sample1 = second[index];
    if (sample0 > max) max = sample0;
    else if (sample0 < min) min = sample0;
    if (sample1 > max) max = sample1;
    else if (sample1 < min) min = sample1;
    values[valueIndex++] = sample0 * gain;
    values[valueIndex++] = sample1 * gain;
  }
  return Math.max(max, -min);
}

const PACKERS = { 16: pack16, 24: pack24, 32: pack32 };
const MAX_24_BIT_VALUE = 0x7fffff / 0x800000;

/** Rounds `frameCount` up to the multiple of 4 that `packPcm` processes. */
export function alignFrameCount(frameCount: number): number {
  return Math.ceil(frameCount / 4) * 4;
}

function saturateChannel(channel: Float32Array, frameCount: number, gain: number): Float32Array {
  const output = new Float32Array(frameCount);
  for (let frame = 0; frame < frameCount; frame++) {
    const value = channel[frame] * gain;
    output[frame] = value > MAX_24_BIT_VALUE ? MAX_24_BIT_VALUE : value < -1 ? -1 : value;
  }
  return output;
}

export interface PackOptions {
  bitDepth: BitDepth;
  gain?: number;
  /** A non-zero 32-bit seed adds TPDF dither to 16-bit output. Samples that are exactly zero stay zero. */
  ditherSeed?: number;
}

/**
 * Writes `frameCount` interleaved frames of one or two `channels` to `words`. Integer formats saturate.
 * `frameCount` must be a multiple of 4. Returns the peak magnitude after gain and before saturation.
 */
export function packPcm(
  channels: readonly Float32Array[],
  frameCount: number,
  words: Int32Array,
  options: PackOptions,
): number {
  const { bitDepth, gain = 1, ditherSeed = 0 } = options;
  const isMono = channels.length === 1;
  const runPacker = (inputs: readonly Float32Array[], inputGain: number) =>
    PACKERS[bitDepth](
      inputs[0],
      isMono ? inputs[0].subarray(1) : inputs[1],
      isMono ? 2 : 1,
      frameCount,
      inputGain,
      words,
      ditherSeed,
    );
  const peak = gain * runPacker(channels, gain);
  if (bitDepth === 24 && peak > MAX_24_BIT_VALUE) {
    runPacker(
      channels.map((channel) => saturateChannel(channel, frameCount, gain)),
      1,
    );
  }
  return peak;
}

/** Returns one or two `channels` as interleaved little-endian PCM. */
export function encodePcm(channels: readonly Float32Array[], options: PackOptions): Uint8Array {
  const frameCount = channels[0].length;
  const alignedCount = alignFrameCount(frameCount);
  const alignedChannels = channels.map((channel) => {
    if (alignedCount === frameCount) return channel;
    const paddedChannel = new Float32Array(alignedCount);
    paddedChannel.set(channel);
    return paddedChannel;
  });
  const bytesPerFrame = (channels.length * options.bitDepth) / 8;
  const words = new Int32Array((alignedCount * bytesPerFrame) / 4);
  packPcm(alignedChannels, alignedCount, words, options);
  return new Uint8Array(words.buffer, 0, frameCount * bytesPerFrame);
}
