import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { createRamp } from '@/test/support/signals';

import { createMemorySource } from './pcm';
import { repeatSource } from './repeatSource';

test('any read of a repeated source continues its cycle without a gap', async () => {
  const count = fc.integer({ min: 1, max: 200 });
  await fc.assert(
    fc.asyncProperty(count, fc.nat(500), count, async (cycleFrames, startFrame, frameCount) => {
      const cycle = createRamp(cycleFrames);
      const [actual] = await repeatSource(createMemorySource([cycle], 48000), 1000).readFrames(startFrame, frameCount);
      assert.deepEqual(
        actual,
        new Float32Array(frameCount).map((_, offset) => cycle[(startFrame + offset) % cycleFrames]),
      );
    }),
    { seed: 1 },
  );
});
