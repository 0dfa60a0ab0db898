import { test } from 'node:test';

import { createRandomGenerator } from '@/src/utils/math';
import { assertClose, assertSignalsClose } from '@/test/support/signals';

import { flattenSegments, mixSegments } from './mixSegments';
import { PACKERS } from './packSamples';
import { measurePeak } from './peaks';
import { measureSegmentPeak, sliceSegments } from './segments';

const FRAME_COUNT = 512;

function createSegment(getRandom) {
  const startFrame = Math.floor(getRandom() * FRAME_COUNT) - 20;
  const frameCount = 1 + Math.floor(getRandom() * 200);
  const createChannel = () => new Float32Array(frameCount + 3).map(() => getRandom() - 0.5);
  const isUnity = getRandom() < 0.2;
  const left = createChannel();
  const rightRatio = getRandom() < 0.5 ? 2 * getRandom() : 0;
  return {
    startFrame,
    endFrame: startFrame + frameCount,
    gain: isUnity ? 1 : getRandom(),
    gainSlope: isUnity ? 0 : (getRandom() - 0.5) / frameCount,
    left,
    right: rightRatio === 0 ? createChannel() : left.map((value) => value * rightRatio),
    rightRatio,
    originFrame: startFrame - 3,
  };
}

/** Calls `assertWindow` with 1 to 12 random segments in a window, and with their sum computed frame by frame. */
function forEachRandomWindow(assertWindow) {
  const getRandom = createRandomGenerator(1);
  for (let startFrame = 0; startFrame < 120; startFrame++) {
    const segments = Array.from({ length: 1 + (startFrame % 12) }, () => createSegment(getRandom));
    const endFrame = FRAME_COUNT - (startFrame % 17);
    const expected = [0, 1].map(() => new Float64Array(FRAME_COUNT));
    for (const { left, right, originFrame, ...ramp } of segments) {
      for (let frame = Math.max(startFrame, ramp.startFrame); frame < Math.min(endFrame, ramp.endFrame); frame++) {
        const gain = ramp.gain + ramp.gainSlope * (frame - ramp.startFrame);
        const index = frame - originFrame;
        expected[0][frame - startFrame] += gain * left[index];
        expected[1][frame - startFrame] += gain * right[index];
      }
    }
    assertWindow(sliceSegments(segments, startFrame, endFrame), expected);
  }
}

const createDirtyBuffers = () => [0, 1].map(() => new Float32Array(FRAME_COUNT).fill(1));

test('stereo and mono segments mix to their sum, at the given offset', () => {
  forEachRandomWindow((segments, expected) => {
    const output = [0, 1].map(() => new Float32Array(5 + FRAME_COUNT));
    mixSegments(segments, output, 5);
    output.forEach((channel, index) => assertSignalsClose(channel, [0, 0, 0, 0, 0, ...expected[index]], 3e-7));
  });
});

test('flattened segments have the peak of the sum in any range', () => {
  forEachRandomWindow((segments, expected) => {
    const expectedPeak = Math.max(...expected.map((channel) => measurePeak(channel, 101, 333)));
    assertClose(measureSegmentPeak(flattenSegments(segments, createDirtyBuffers()), 101, 333), expectedPeak, 3e-7);
  });
});

for (const bitDepth of [16, 24, 32]) {
  test(`flattened segments pack to the ${bitDepth}-bit PCM of their sum, also past full scale`, () => {
    const gain = 2;
    const byteCount = bitDepth / 8;
    const step = bitDepth === 32 ? 0 : 2 ** (1 - bitDepth);
    const saturateValue = (value) => (bitDepth === 32 ? value : Math.max(-1, Math.min(1 - step, value)));
    forEachRandomWindow((segments, expected) => {
      const words = new Int32Array(2 * FRAME_COUNT);
      const peaks = flattenSegments(segments, createDirtyBuffers()).map((segment) =>
        PACKERS[bitDepth](segment, 1, gain, words, 0),
      );
      assertClose(measurePeak(peaks), gain * Math.max(...expected.map((channel) => measurePeak(channel))), 6e-7);
      const bytes = Buffer.from(words.buffer);
      expected.forEach((channel, channelIndex) => {
        const actual = channel.map((_, frame) => {
          const offset = (2 * frame + channelIndex) * byteCount;
          return bitDepth === 32 ? bytes.readFloatLE(offset) : bytes.readIntLE(offset, byteCount) * step;
        });
        assertSignalsClose(
          actual,
          channel.map((value) => saturateValue(gain * value)),
          step / 2 + 6e-7,
        );
      });
    });
  });
}
