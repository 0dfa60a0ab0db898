import assert from 'node:assert/strict';
import { test } from 'node:test';

import { synthesizeCymbal, synthesizeDrum } from '@/scripts/synthesis/drums';
import { createDrumLoop } from '@/test/support/drumLoops';
import { createConstant, createNoise, createSine } from '@/test/support/signals';

import { createMemorySource, sliceSource } from './pcm';
import { concatSources } from './sourceEdits';
import { estimateTempo } from './tempo';

test('loops of 1 to 4 bars get their bar count and tempo', async () => {
  for (let seed = 1; seed <= 6; seed++) {
    const twoBars = createMemorySource([createDrumLoop(seed).audio], 44100);
    for (const barCount of [1, 2, 3, 4]) {
      const tempo = await estimateTempo(
        sliceSource(concatSources(twoBars, twoBars), 0, (barCount * twoBars.frameCount) >> 1),
      );
      assert.equal(tempo.barCount, barCount, `seed ${seed}`);
      assert.ok(Math.abs(tempo.bpm - (480 * 44100) / twoBars.frameCount) < 0.01);
    }
  }
});

test('one-shots, steady sounds and silence have no tempo', async () => {
  for (const audio of [
    synthesizeCymbal({ decaySeconds: 0.6 })[0],
    synthesizeDrum({ frequencyHz: 45, decaySeconds: 0.5 })[0],
    createSine(220, 100_000),
    createNoise(100_000),
    createConstant(0, 100_000),
    createNoise(1),
  ])
    assert.equal(await estimateTempo(createMemorySource([audio], 44100)), null);
});
