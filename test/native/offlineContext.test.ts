import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { test } from 'node:test';

import { testAudioBackend } from '@/test/support/audioEngines';
import { createNoise, measureSnrDecibels } from '@/test/support/signals';

function createStereoBuffer(context, values) {
  const buffer = context.createBuffer(2, values.length, 48000);
  for (const channel of [0, 1]) buffer.getChannelData(channel).set(values);
  return buffer;
}

test(
  'offline contexts create no worklet runtime and keep no thread',
  { skip: process.platform !== 'linux' },
  async ({ mock }) => {
    const createRuntime = mock.method(createRequire(__filename)('react-native-worklets'), 'createWorkletRuntime');
    const countThreads = () => readdirSync('/proc/self/task').length;
    const initialCount = countThreads();
    const contexts = Array.from({ length: 30 }, () => testAudioBackend.createOfflineContext(128, 48000));
    for (const context of contexts) await context.startRendering();
    // The last render threads may not have exited yet.
    assert.ok(countThreads() - initialCount < contexts.length / 2);
    assert.equal(createRuntime.mock.callCount(), 0);
  },
);

for (const leadingZeroCount of [0, 200, 896]) {
  test(`the convolver equals direct convolution for a response with ${leadingZeroCount} leading zeros`, async () => {
    const response = createNoise(3001, 1, 0.02).fill(0, 0, leadingZeroCount);
    const input = createNoise(6400, 2);
    const context = testAudioBackend.createOfflineContext(6144, 48000);
    const convolver = context.createConvolver();
    convolver.normalize = false;
    convolver.buffer = createStereoBuffer(context, response);
    const source = context.createBufferSource();
    source.buffer = createStereoBuffer(context, input);
    source.connect(convolver);
    convolver.connect(context.destination);
    source.start(0);
    const actual = (await context.startRendering()).getChannelData(1);
    const expected = actual.map((_, frame) =>
      response.reduce((sum, value, lag) => (lag > frame ? sum : sum + value * input[frame - lag]), 0),
    );
    assert.ok(measureSnrDecibels(actual, expected) > 110);
  });
}
