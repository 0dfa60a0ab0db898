import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { createMemorySource } from '@/src/dsp/pcm';
import { yieldIfDue } from '@/src/utils/tasks';
import { createTestLibrary } from '@/test/support/library';
import { recordLiveOutput, STEP_FRAMES } from '@/test/support/livePlayback';
import {
  assertClose,
  assertConstant,
  assertSignalsClose,
  createConstant,
  createNoise,
  createSine,
  findOnsets,
  measureFrequency,
  measureMaxStep,
} from '@/test/support/signals';
import { createTestSong } from '@/test/support/songs';

import { startAudition } from './audition';

const FRAME_COUNT = 40 * STEP_FRAMES;

/** Auditions `source` on a 44.1 kHz context and calls `handleMidpoint` halfway through the recording. */
async function recordAudition(source, handleMidpoint) {
  const onEnded = mock.fn();
  let audition;
  // Each step lets a pending read finish.
  const actions = Object.fromEntries(
    Array.from({ length: 40 }, (_, step) => [step * STEP_FRAMES, () => setImmediate()]),
  );
  actions[0] = ({ engine }) => void (audition = startAudition(engine, engine.getRunningOutput(), source, onEnded));
  if (handleMidpoint) actions[FRAME_COUNT / 2] = (_, services) => handleMidpoint(audition, services);
  const output = await recordLiveOutput(await createTestLibrary(), createTestSong(), {
    frameCount: FRAME_COUNT,
    actions,
  });
  return { ...output, audition, endings: onEnded.mock.calls.map((call) => call.arguments[0]) };
}

test('an audition plays every frame once, across its chunks', async () => {
  const channels = [createNoise(36_000, 1), createNoise(36_000, 2)];
  const { right, audition, endings } = await recordAudition(createMemorySource(channels, 44100));
  const played = right.subarray(findOnsets(right)[0]);
  assertSignalsClose(played.subarray(0, 36_000), channels[1], 1e-5);
  assertConstant(played.subarray(36_000), 0, 1e-5);
  assert.deepEqual([audition.getProgress(), endings], [1, [undefined]]);
});

test('an audition at another sample rate keeps its pitch', async (context) => {
  // With the time standing still, the resampler never waits for a timer, which the audio clock would outrun.
  context.mock.method(Date, 'now', () => 0);
  await yieldIfDue();
  const { left } = await recordAudition(createMemorySource([createSine(440, 30_000)], 48000));
  const played = left.subarray(findOnsets(left)[0]).subarray(100, 27_000);
  assertClose(measureFrequency(played, 44100), 440, 0.05);
  assert.ok(measureMaxStep(played) < 0.033);
});

for (const [name, handleMidpoint, expectedEndings] of [
  ['stopping', (audition) => audition.stop(), []],
  ['an interruption', (_, services) => services.emitInterruption(), [undefined]],
]) {
  test(`${name} fades an audition out`, async () => {
    const { left, endings } = await recordAudition(
      createMemorySource([createConstant(0.5, 500_000)], 44100),
      handleMidpoint,
    );
    assertClose(left[FRAME_COUNT / 2], 0.5, 1e-6);
    assertConstant(left.subarray(FRAME_COUNT / 2 + STEP_FRAMES), 0, 0);
    assert.ok(measureMaxStep(left.subarray(FRAME_COUNT / 2)) < 0.01);
    assert.deepEqual(endings, expectedEndings);
  });
}

test('a failed read ends the audition with its error', async () => {
  const error = new Error('EIO');
  const source = { ...createMemorySource([createNoise(100)], 44100), readFrames: () => Promise.reject(error) };
  assert.deepEqual((await recordAudition(source)).endings, [error]);
});
