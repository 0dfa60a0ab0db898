import type { BitDepth } from './pcm';
import { raisePeak } from './peaks';
import { createSegment, type Segment } from './segments';
import { createView } from './views';

/**
 * Writes the sample pairs of `segment` times `gain` to `words`, which starts at frame 0, and returns their peak
 * magnitude. `stride` is the distance between two frames in the segment's channels.
 * Hermes has no JIT, so each loop writes whole little-endian words and calls a function only for a new peak.
 */
type Packer = (segment: Segment, stride: number, gain: number, words: Int32Array, ditherSeed: number) => number;

/** Adding this rounds a number to an integer, whose two's complement is then the low 32 bits of the sum. */
const ROUNDING_OFFSET = 1.5 * 2 ** 52;
const MAX_24_BIT_VALUE = 0x7fffff / 0x800000;

const pack16: Packer = (segment, stride, gain, words, ditherSeed) => {
  const { startFrame, endFrame, left, right, rightRatio } = segment;
  const roundingOffset = ROUNDING_OFFSET;
  const isDithered = ditherSeed !== 0;
  const slope = 0x8000 * gain * segment.gainSlope;
  let scale = 0x8000 * gain * segment.baseGain + slope * startFrame;
  let noise = ditherSeed;
  let max = 0;
  let min = 0;
  for (let frame = startFrame | 0, index = segment.baseIndex + frame; frame < endFrame; frame++) {
    let sample0 = left[index] * scale;
    let sample1 = rightRatio > 0 ? sample0 * rightRatio : right[index] * scale;
    index += stride;
    scale += slope;
    if (sample0 > max || sample1 > max || sample0 < min || sample1 < min) {
      max = raisePeak(max, sample0, sample1);
      min = -max;
    }
    // The difference of the two halves of a xorshift word has a triangular distribution of ±1 LSB.
    if (isDithered && sample0 !== 0) {
      noise ^= noise << 13;
      noise ^= noise >>> 17;
      noise ^= noise << 5;
      sample0 += ((noise & 0xffff) - (noise >>> 16)) / 0x10000;
    }
    if (isDithered && sample1 !== 0) {
      noise ^= noise << 13;
      noise ^= noise >>> 17;
      noise ^= noise << 5;
      sample1 += ((noise & 0xffff) - (noise >>> 16)) / 0x10000;
    }
    if (max > 0x7ffe) {
      sample0 = sample0 > 0x7fff ? 0x7fff : sample0 < -0x8000 ? -0x8000 : sample0;
      sample1 = sample1 > 0x7fff ? 0x7fff : sample1 < -0x8000 ? -0x8000 : sample1;
    }
    words[frame] = ((sample0 + roundingOffset) & 0xffff) | ((sample1 + roundingOffset) << 16);
  }
  return max / 0x8000;
};

/** Does not saturate: a value outside the 24-bit range wraps around. */
const packWrapping24: Packer = (segment, stride, gain, words) => {
  const { startFrame, left, right, rightRatio } = segment;
  // Each code is rounded to a multiple of 256, so that it fills the top 24 bits of a word.
  const roundingOffset = 256 * ROUNDING_OFFSET;
  const slope = 0x80000000 * gain * segment.gainSlope;
  const endWordIndex = 3 * (segment.endFrame >> 1);
  let scale = 0x80000000 * gain * segment.baseGain + slope * startFrame;
  let max = 0;
  let min = 0;
  for (let wordIndex = 3 * (startFrame >> 1), index = (segment.baseIndex + startFrame) | 0; wordIndex < endWordIndex;) {
    const sample0 = left[index] * scale;
    const sample1 = rightRatio > 0 ? sample0 * rightRatio : right[index] * scale;
    index += stride;
    scale += slope;
    const sample2 = left[index] * scale;
    const sample3 = rightRatio > 0 ? sample2 * rightRatio : right[index] * scale;
    index += stride;
    scale += slope;
    // prettier-ignore
    if (sample0 > max || sample1 > max || sample2 > max || sample3 > max || sample0 < min || sample1 < min || sample2 < min || sample3 < min) {
      max = raisePeak(raisePeak(max, sample0, sample1), sample2, sample3);
      min = -max;
    }
    const code1 = sample1 + roundingOffset;
    const code2 = sample2 + roundingOffset;
    words[wordIndex] = ((sample0 + roundingOffset) >>> 8) | (code1 << 16);
    words[wordIndex + 1] = (code1 >>> 16) | (code2 << 8);
    words[wordIndex + 2] = (code2 >>> 24) | (sample3 + roundingOffset);
    wordIndex += 3;
  }
  return max / 0x80000000;
};

const pack32: Packer = (segment, stride, gain, words) => {
  const { startFrame, left, right, rightRatio } = segment;
  const values = new Float32Array(words.buffer, words.byteOffset, words.length);
  const slope = gain * segment.gainSlope;
  const endValueIndex = 2 * segment.endFrame;
  let scale = gain * segment.baseGain + slope * startFrame;
  let max = 0;
  let min = 0;
  for (let valueIndex = startFrame << 1, index = (segment.baseIndex + startFrame) | 0; valueIndex < endValueIndex;) {
    const sample0 = left[index] * scale;
    const sample1 = rightRatio > 0 ? sample0 * rightRatio : right[index] * scale;
    index += stride;
    scale += slope;
    if (sample0 > max || sample1 > max || sample0 < min || sample1 < min) {
      max = raisePeak(max, sample0, sample1);
      min = -max;
    }
    // Adding 0 turns −0 into 0. Which of them an engine renders depends on the other sounds of a job.
    values[valueIndex] = sample0 + 0;
    values[valueIndex + 1] = sample1 + 0;
    valueIndex += 2;
  }
  return max;
};

/** Returns `values` as a segment whose frames are its pairs, for a `stride` of 2. */
export function createPairSegment(values: Float32Array): Segment {
  return createSegment([values, createView(values, 1)], 0, values.length / 2);
}

const pack24: Packer = (segment, stride, gain, words) => {
  const peak = packWrapping24(segment, stride, gain, words, 0);
  if (peak > MAX_24_BIT_VALUE) {
    const { startFrame, endFrame } = segment;
    const values = new Float32Array(2 * endFrame);
    pack32(segment, stride, gain, new Int32Array(values.buffer), 0);
    for (let index = 2 * startFrame; index < values.length; index++) {
      const value = values[index];
      if (value > MAX_24_BIT_VALUE) values[index] = MAX_24_BIT_VALUE;
      else if (value < -1) values[index] = -1;
    }
    packWrapping24({ ...createPairSegment(values), startFrame, endFrame, baseIndex: startFrame }, 2, 1, words, 0);
  }
  return peak;
};

/** The frames of a segment must be even. Integer formats saturate, and the peak is that before saturation. */
export const PACKERS: Record<BitDepth, Packer> = { 16: pack16, 24: pack24, 32: pack32 };
