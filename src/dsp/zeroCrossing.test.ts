import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createConstant, createSine } from '@/test/support/signals';

import { createMemorySource } from './pcm';
import { findZeroCrossing } from './zeroCrossing';

test('a frame moves to the nearest crossing, unless it is an end or none is in reach', async () => {
  // 55 Hz crosses zero every 436.36 frames.
  const source = createMemorySource([createSine(55, 2000)], 48000);
  const frames = await Promise.all([0, 400, 600, 700, 1999, 2000].map((frame) => findZeroCrossing(source, frame)));
  assert.deepEqual(frames, [0, 437, 437, 873, 1746, 2000]);
  assert.equal(await findZeroCrossing(createMemorySource([createConstant(0.5, 2000)], 48000), 700), 700);
});
