import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createDrumLoop, scoreTransientDetection } from '@/test/support/drumLoops';
import { createConstant, createNoise, createSine } from '@/test/support/signals';

import { createMemorySource } from './pcm';
import { DEFAULT_SENSITIVITY, detectTransients, selectTransientCuts } from './transients';

async function findCuts(channels, { sampleRate = 48000, sensitivity = DEFAULT_SENSITIVITY } = {}) {
  return selectTransientCuts(await detectTransients(createMemorySource(channels, sampleRate)), sensitivity, 63);
}

/** Returns one decaying noise burst per value of `levels`, `periodFrames` apart. */
function createBursts(levels, periodFrames) {
  return createNoise(levels.length * periodFrames, 1, 1).map(
    (value, frame) =>
      value * levels[Math.floor(frame / periodFrames)] * Math.exp((-10 * (frame % periodFrames)) / periodFrames),
  );
}

test('the default sensitivity finds 95% of drum hits, with at most 5% false cuts', async () => {
  const { foundRatio, falseRatio } = await scoreTransientDetection(500, 10);
  assert.ok(foundRatio >= 0.95, `foundRatio is ${foundRatio}`);
  assert.ok(falseRatio <= 0.05, `falseRatio is ${falseRatio}`);
});

test('raising the sensitivity only adds cuts', async () => {
  const { audio } = createDrumLoop(1);
  const [low, high] = await Promise.all(
    [0, 50].map((sensitivity) => findCuts([audio], { sampleRate: 44100, sensitivity })),
  );
  assert.ok(low.cuts.length > 0 && low.cuts.length < high.cuts.length);
  assert.ok(low.cuts.every((cut) => high.cuts.includes(cut)));
});

test('cuts do not depend on the level, the side or the polarity of the channels', async () => {
  const { audio } = createDrumLoop(2);
  const expected = await findCuts([audio]);
  for (const channels of [
    [audio.map((value) => value / 256)],
    [new Float32Array(audio.length), audio],
    [audio, audio.map((value) => -value)],
  ])
    assert.deepEqual(await findCuts(channels), expected);
});

for (const sampleRate of [8000, 22050, 96000]) {
  test(`at ${sampleRate} Hz each cut is within 3 ms before its attack`, async () => {
    const periodFrames = sampleRate / 5;
    const { cuts } = await findCuts([createBursts([0.9, 0.3, 0.6, 0.9], periodFrames)], { sampleRate });
    const leadsMs = cuts.map((cut, index) => (1000 * ((index + 1) * periodFrames - cut)) / sampleRate);
    assert.deepEqual(
      leadsMs.map((leadMs) => leadMs >= 0 && leadMs <= 3),
      [true, true, true],
    );
  });
}

test('silence, steady sounds and very short audio have no cuts', async () => {
  for (const audio of [
    createConstant(0, 48_000),
    createConstant(0.5, 48_000),
    createNoise(48_000),
    createSine(55, 48_000),
    createSine(440, 48_000),
    createNoise(1),
    createNoise(1500),
  ])
    assert.deepEqual((await findCuts([audio])).cuts, []);
});

test('of more than 64 hits, the strongest make 64 slices', async () => {
  const levels = Array.from({ length: 128 }, (_, index) => (index % 2 === 0 ? 0.9 : 0.1));
  const { cuts, hasOmittedHits } = await findCuts([createBursts(levels, 4800)]);
  assert.equal(hasOmittedHits, true);
  assert.deepEqual(
    cuts.map((cut) => Math.round(cut / 4800)),
    Array.from({ length: 63 }, (_, index) => 2 * index + 2),
  );
});
