import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createDrumLoop } from '@/test/support/drumLoops';
import { hasAttackNear, scoreStretch } from '@/test/support/drumRecordings';
import { createNoise, createSine } from '@/test/support/signals';

import { createMemorySource } from './pcm';
import { measurePeak } from './peaks';
import { stretchSource } from './stretch';

for (const ratio of [0.5, 0.85, 1.3, 2]) {
  test(`at ${ratio}× every hit keeps its attack, within 2 ms of its scaled position, and none is added`, async () => {
    const { hitCount, onTimeCount, addedCount } = await scoreStretch(createDrumLoop(7).audio, ratio);
    assert.ok(hitCount > 15);
    assert.deepEqual([onTimeCount, addedCount], [hitCount, 0]);
  });

  test(`at ${ratio}× a hit shortly after the start, as in an equal slice of a played break, moves to its scaled position`, async () => {
    for (const onsetFrame of [0, 300, 900, 1500, 2000]) {
      const input = createNoise(9600).map((value, frame) =>
        frame < onsetFrame ? 0.01 * value : value * Math.exp((onsetFrame - frame) / 1000),
      );
      const stretched = await stretchSource(createMemorySource([input], 48000), ratio * input.length);
      const [output] = await stretched.readFrames(0, stretched.frameCount);
      const threshold = 0.1 * measurePeak(input);
      const outputFrame = output.findIndex((value) => Math.abs(value) > threshold);
      assert.ok(Math.abs(outputFrame - ratio * onsetFrame) <= 96, `Frame ${onsetFrame} moved to ${outputFrame}`);
    }
  });

  test(`at ${ratio}× a kick 12 ms before a hi-hat is kept whole with it`, async () => {
    const [kickFrame, hatFrame] = [12_000, 12_576];
    const kick = createSine(60, 12_000);
    const input = createNoise(24_000).map(
      (value, frame) =>
        (frame < hatFrame ? 0.001 : Math.exp((hatFrame - frame) / 1000)) * value +
        (frame < kickFrame ? 0.05 * kick[frame] : kick[frame - kickFrame] * Math.exp((kickFrame - frame) / 2000)),
    );
    const stretched = await stretchSource(createMemorySource([input], 48000), ratio * input.length);
    const [output] = await stretched.readFrames(0, stretched.frameCount);
    assert.ok(
      hasAttackNear(output, input.subarray(kickFrame, hatFrame), Math.round(ratio * hatFrame) - hatFrame + kickFrame),
    );
  });

  test(`at ${ratio}× a tone keeps its pitch and level`, async () => {
    for (const frequencyHz of [55, 440, 1760]) {
      const input = createSine(frequencyHz, 96_000);
      const stretched = await stretchSource(createMemorySource([input, input], 48000), ratio * input.length);
      const [, output] = await stretched.readFrames(0, stretched.frameCount);
      const cycleCount = output.filter((value, frame) => value >= 0 && output[frame - 1] < 0).length;
      assert.ok(Math.abs(cycleCount - 2 * ratio * frequencyHz) <= 1, `${frequencyHz} Hz has ${cycleCount} cycles`);
      for (let frame = 0; frame + 480 <= output.length; frame += 480) {
        const level = measurePeak(output, frame, frame + 480) / measurePeak(input);
        assert.ok(Math.abs(level - 1) < 0.06, `${frequencyHz} Hz has level ${level} at frame ${frame}`);
      }
    }
  });
}

test('any audio stretches to finite samples that do not depend on how they are read', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 9000 }),
      fc.integer({ min: 1, max: 30000 }),
      fc.nat(),
      async (inputCount, outputCount, seed) => {
        const input = createNoise(inputCount).map((value, frame) => (frame % 500 < seed % 500 ? value : 0));
        const stretched = await stretchSource(createMemorySource([input], 8000), outputCount);
        const splitFrame = seed % outputCount;
        const [[whole], [first], [second]] = await Promise.all([
          stretched.readFrames(0, outputCount),
          stretched.readFrames(0, splitFrame),
          stretched.readFrames(splitFrame, outputCount - splitFrame),
        ]);
        assert.ok(whole.length === outputCount && whole.every(Number.isFinite));
        assert.deepEqual(Float32Array.from([...first, ...second]), whole);
      },
    ),
    { seed: 1, numRuns: 60 },
  ));
