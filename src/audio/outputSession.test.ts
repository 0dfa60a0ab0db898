import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForTask } from 'node:timers/promises';

import { createOutputSession } from './outputSession';

/**
 * Follows AudioPlayer.cpp of react-native-audio-api on Android: the stream starts some time after `resume`, a request
 * in that time fails, and the result of the last request decides whether the stream is audible.
 */
function createAndroidContext(sampleRate, { startDelayMs = 80, canStart = true } = {}) {
  let streamState = 'paused';
  let isAudible = false;
  return {
    sampleRate,
    get state() {
      return streamState === 'closed' ? 'closed' : streamState === 'started' && isAudible ? 'running' : 'suspended';
    },
    async resume() {
      isAudible = canStart && streamState === 'paused';
      if (!isAudible) throw new Error('Failed to resume audio context.');
      streamState = 'starting';
      setTimeout(() => streamState === 'starting' && (streamState = 'started'), startDelayMs);
    },
    suspend: () => void (streamState = 'paused'),
    close: async () => void (streamState = 'closed'),
  };
}

/** `contextOptions` has the options of each context in the order of creation. */
function createFixture({ mock }, contextOptions = []) {
  mock.timers.enable({ apis: ['setTimeout'] });
  const contexts = [];
  function createLiveContext(sampleRate) {
    contexts.push(createAndroidContext(sampleRate, contextOptions[contexts.length]));
    return contexts.at(-1);
  }
  async function advanceClock(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 10) {
      mock.timers.tick(10);
      await waitForTask();
    }
  }
  const services = { audioBackend: { createLiveContext }, audioSession: { activatePlayback: async () => undefined } };
  const session = createOutputSession(services, 44100, (context) => ({ context }));
  return {
    session,
    advanceClock,
    resumeAndGetState: async () => (await session.resumeOutput()).context.state,
    listStates: () => contexts.map((context) => context.state),
  };
}

test('pads that are hit while the stream starts all get the same running output', async (context) => {
  const { advanceClock, resumeAndGetState, listStates } = createFixture(context);
  const states = [resumeAndGetState(), resumeAndGetState()];
  await advanceClock(40);
  states.push(resumeAndGetState());
  await advanceClock(100);
  assert.deepEqual(await Promise.all(states), Array(3).fill('running'));
  assert.deepEqual(listStates(), ['running']);
});

for (const [description, options] of [
  ['rejects', { canStart: false }],
  ['never takes effect', { startDelayMs: 1e6 }],
]) {
  test(`a context whose resume ${description} is replaced`, async (context) => {
    const { advanceClock, resumeAndGetState, listStates } = createFixture(context, [options]);
    const [state] = await Promise.all([resumeAndGetState(), advanceClock(3500)]);
    assert.deepEqual([state, listStates()], ['running', ['closed', 'running']]);
  });
}

test('a failure of the replacement is reported, and a later attempt recovers', async (context) => {
  const { advanceClock, resumeAndGetState } = createFixture(context, Array(2).fill({ canStart: false }));
  await assert.rejects(resumeAndGetState(), /Failed to resume/);
  assert.equal((await Promise.all([resumeAndGetState(), advanceClock(200)]))[0], 'running');
});

test('an interruption during the start leaves the output stopped until the next resume', async (context) => {
  const { session, advanceClock, resumeAndGetState, listStates } = createFixture(context);
  void session.resumeOutput();
  await advanceClock(40);
  session.getOutput().context.suspend();
  session.invalidateSession();
  await advanceClock(3500);
  assert.deepEqual(listStates(), ['suspended']);
  await Promise.all([resumeAndGetState(), advanceClock(200)]);
  assert.deepEqual(listStates(), ['running']);
});

test('only a context that has run and stopped is replaced to free its buffers, and the new one plays', async (context) => {
  const { session, advanceClock, resumeAndGetState, listStates } = createFixture(context);
  const replaceAndListStates = () => Promise.all([session.replaceStoppedContext(), advanceClock(200)]).then(listStates);
  assert.deepEqual(await replaceAndListStates(), ['suspended']);
  void session.resumeOutput();
  await advanceClock(40);
  assert.deepEqual(await replaceAndListStates(), ['running']);
  session.getOutput().context.suspend();
  session.replaceStoppedContext();
  assert.deepEqual(await replaceAndListStates(), ['closed', 'suspended']);
  assert.equal((await Promise.all([resumeAndGetState(), advanceClock(200)]))[0], 'running');
});

test('closing during a change of the sample rate leaves no context open', async (context) => {
  const { session, listStates } = createFixture(context);
  await Promise.all([session.setSampleRate(48000), session.close()]);
  assert.deepEqual(listStates(), ['closed']);
});
