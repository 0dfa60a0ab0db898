import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { createEmitter, createStore } from '@/src/utils/store';
import { createFakeDeviceServices } from '@/test/fakes/deviceServices';
import { createTestLibrary } from '@/test/support/library';
import { createConstant } from '@/test/support/signals';

import { createSamplerSession } from './samplerSession';

async function createFixture() {
  const calls = [];
  const results = [];
  const changes = createEmitter();
  const deviceServices = createFakeDeviceServices();
  const audioInput = {
    isGranted: true,
    streamOptions: null,
    hasPermission: async () => audioInput.isGranted,
    requestPermission: async () => (calls.push('requestPermission'), audioInput.isGranted),
    addChangeListener: changes.addListener,
    async openStream(options) {
      calls.push('openStream');
      audioInput.streamOptions = options;
      return { sources: [], activeSourceId: options.sourceId, close: async () => void calls.push('closeStream') };
    },
  };
  const session = createSamplerSession({
    library: await createTestLibrary(),
    services: { ...deviceServices, audioInput },
    options: createStore({ sourceId: null, channelCount: 1, thresholdDecibels: -20 }),
    getSampleRate: () => 48000,
    suspendPlayback: () => calls.push('suspendPlayback'),
    resumePlayback: async () => calls.push('resumePlayback'),
    onTakeEnd: (result) => results.push(result),
    onDisarm: () => calls.push('onDisarm'),
  });
  const sendLevels = (...levels) =>
    audioInput.streamOptions.onBuffer({
      channels: levels.map((level) => createConstant(level, 4800)),
      sampleRate: 48000,
    });
  return { ...deviceServices, session, audioInput, calls, results, sendLevels, emitChange: changes.emit };
}

test('prompts once, opens nothing while denied, and recovers once granted', async () => {
  const { session, audioInput, calls, emitChange } = await createFixture();
  audioInput.isGranted = false;
  await session.startSession();
  await session.reopenInput();
  assert.deepEqual([session.input.getState().status, calls], ['denied', ['requestPermission']]);
  audioInput.isGranted = true;
  emitChange();
  await setImmediate();
  assert.equal(session.input.getState().status, 'listening');
});

for (const eventName of ['emitInterruption', 'emitBackground']) {
  test(`${eventName} keeps the take and releases the input`, async () => {
    const { session, calls, results, sendLevels, ...events } = await createFixture();
    await session.startSession();
    session.recorder.armRecording();
    for (const level of [0.09, 0.09, 0.11, 0]) sendLevels(level);
    events[eventName]();
    await setImmediate();
    assert.deepEqual([session.input.getState().status, calls.at(-1)], ['interrupted', 'closeStream']);
    await session.stopSession();
    assert.deepEqual([results[0].reason, results[0].sample.frames], ['interruption', 3 * 4800]);
  });
}

test('an interruption reports that it disarmed the recorder, and leaving the screen does not', async () => {
  for (const isInterrupted of [true, false]) {
    const { session, calls, emitBackground } = await createFixture();
    await session.startSession();
    session.recorder.armRecording();
    if (isInterrupted) emitBackground();
    await setImmediate();
    await session.stopSession();
    assert.equal(calls.includes('onDisarm'), isInterrupted);
  }
});

test('stopping the session keeps the take and restores playback after the input is closed', async () => {
  const { session, calls, results, sendLevels, emitChange } = await createFixture();
  await session.startSession();
  session.recorder.armRecording();
  sendLevels(0.5);
  await session.stopSession();
  emitChange();
  await setImmediate();
  assert.deepEqual(calls, ['suspendPlayback', 'openStream', 'closeStream', 'resumePlayback']);
  assert.equal(results[0].sample.frames, 4800);
});

test('a session that is stopped while it starts never opens the input', async () => {
  const { session, calls } = await createFixture();
  await Promise.all([session.startSession(), session.stopSession()]);
  assert.deepEqual(calls, ['resumePlayback']);
});

test('a source or channel change reopens the input, and a threshold change does not', async () => {
  const { session, audioInput, calls } = await createFixture();
  await session.startSession();
  session.updateOptions({ thresholdDecibels: -10 });
  session.updateOptions({ sourceId: 'usb', channelCount: 2 });
  await setImmediate();
  assert.deepEqual(
    calls.filter((name) => name.endsWith('Stream')),
    ['openStream', 'closeStream', 'openStream'],
  );
  assert.deepEqual([session.input.getState().activeSourceId, audioInput.streamOptions.channelCount], ['usb', 2]);
});

test('an input that fails to open can be retried', async (context) => {
  const { session, audioInput } = await createFixture();
  context.mock.method(audioInput, 'openStream', () => Promise.reject(new Error('Busy')), { times: 1 });
  await session.startSession();
  assert.equal(session.input.getState().status, 'unavailable');
  await session.reopenInput();
  assert.equal(session.input.getState().status, 'listening');
});

test('the monitor measures each channel and holds a clip until it is reset', async () => {
  const { session, sendLevels } = await createFixture();
  await session.startSession();
  sendLevels(0.5, -1);
  sendLevels(0.25, -0.125);
  assert.deepEqual(session.monitor.getState(), {
    channelPeaks: [0.25, 0.125],
    barPeaks: [1, 1, 0.25, 0.25],
    hasClipped: true,
    sampleRate: 48000,
  });
  session.monitor.resetClip();
  sendLevels(0.99, 0.99);
  assert.equal(session.monitor.getState().hasClipped, false);
});
