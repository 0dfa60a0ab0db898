import { test } from 'node:test';

import { createRandomGenerator } from '@/src/utils/math';
import { assertSignalsClose } from '@/test/support/signals';

import { mixSegments } from './mixSegments';

const FRAME_COUNT = 200;

function createSegment(getRandom) {
  const startFrame = Math.floor(getRandom() * FRAME_COUNT) - 20;
  const frameCount = 1 + Math.floor(getRandom() * 90);
  const createChannel = () => new Float32Array(frameCount + 3).map(() => getRandom() - 0.5);
  return {
    startFrame,
    endFrame: startFrame + frameCount,
    gain: getRandom(),
    gainSlope: (getRandom() - 0.5) / frameCount,
    left: createChannel(),
    right: getRandom() < 0.5 ? createChannel() : null,
    rightRatio: 2 * getRandom(),
    originFrame: startFrame - 3,
  };
}

test('random stereo and mono segments mix to their sum, and frames past the range are zero', () => {
  const getRandom = createRandomGenerator(1);
  for (let startFrame = 0; startFrame < 50; startFrame++) {
    const segments = Array.from({ length: 12 }, () => createSegment(getRandom));
    const endFrame = FRAME_COUNT - (startFrame % 9);
    const expected = [0, 1].map(() => new Float64Array(FRAME_COUNT));
    for (const { left, right, rightRatio, originFrame, ...ramp } of segments) {
      for (let frame = Math.max(startFrame, ramp.startFrame); frame < Math.min(endFrame, ramp.endFrame); frame++) {
        const gain = ramp.gain + ramp.gainSlope * (frame - ramp.startFrame);
        const index = frame - originFrame;
        expected[0][frame - startFrame] += gain * left[index];
        expected[1][frame - startFrame] += gain * (right ? right[index] : left[index] * rightRatio);
      }
    }
    const output = [0, 1].map(() => new Float32Array(FRAME_COUNT).fill(1));
    mixSegments(segments, startFrame, endFrame, output);
    output.forEach((channel, index) => assertSignalsClose(channel, expected[index], 2e-7));
  }
});
