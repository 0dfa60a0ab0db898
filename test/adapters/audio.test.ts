import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createSamplerSession, MIN_INPUT_DECIBELS } from '@/src/recording/samplerSession';
import { createStore } from '@/src/utils/store';

import { audio, emitMicrophoneBuffer, receiveCall } from './fakes/audio';
import { APP_DIRECTORY } from './fakes/files';
import { setAppState, system, systemEvents } from './fakes/system';
import { exportProject, launchApplication, openTestProject, waitUntil } from './support/application';

let application;
let editor;
let sampler;

beforeEach(async () => {
  application = await launchApplication();
  editor = await openTestProject(application);
  await editor.engine.resumeOutput();
  const takes = [];
  const session = createSamplerSession({
    ...application,
    options: createStore({ sourceId: null, channelCount: 2, thresholdDecibels: MIN_INPUT_DECIBELS }),
    getSampleRate: () => 48000,
    suspendPlayback: editor.engine.interruptOutput,
    resumePlayback: editor.engine.resumeOutput,
    onTakeEnd: (take) => takes.push(take),
  });
  sampler = { ...session, takes };
});
afterEach(() => {
  jest.useRealTimers();
  return sampler.stopSession();
});

const isPlaying = () => editor.transport.getState().isPlaying;
const expectInputStatus = (status) => expect(sampler.input.getState().status).toBe(status);

async function expectAudiblePads(...padIndexes) {
  audio.audibleSourceCount = 0;
  for (const padIndex of padIndexes) editor.triggerPad(padIndex, 127);
  await waitUntil(() => expect(audio.audibleSourceCount).toBe(padIndexes.length));
  expect(audio.contexts.at(-1).isAudible).toBe(true);
}

async function leaveAndReturn() {
  setAppState('background');
  await waitUntil(() => expect(audio.contexts.at(-1).state).toBe('suspended'));
  setAppState('active');
}

test('after the background, the first Play plays', async () => {
  await leaveAndReturn();
  editor.startPlayback();
  await waitUntil(() => expect(audio.audibleSourceCount).toBeGreaterThan(0));
  expect([isPlaying(), system.wakeLockTags.size]).toEqual([true, 1]);
});

test('after the background, two pads hit together both sound', async () => {
  await leaveAndReturn();
  await expectAudiblePads(0, 1);
  expect(audio.contexts).toHaveLength(1);
});

test('unplugging headphones stops playback', async () => {
  await editor.transport.startPlayback();
  systemEvents.emit('outputDisconnected');
  expect(isPlaying()).toBe(false);
  await waitUntil(() => expect(system.wakeLockTags.size).toBe(0));
});

test('a call ends a take on the pads and saves its notes', async () => {
  application.settings.updateSettings({ countInBars: 0 });
  await editor.transport.startPlayback('overdub');
  await waitUntil(() => expect(editor.transport.getPlayheadTick()).toBeGreaterThan(0));
  editor.padPlayer.pressPad({ padIndex: 1, velocity: 99, pitch: 0 });
  receiveCall();
  expect(isPlaying()).toBe(false);
  await waitUntil(async () => {
    const { notesByTrackId } = await application.library.projects.loadSong(editor.song.getState().project.id);
    expect(Object.values(notesByTrackId).flat()).toContainEqual(expect.objectContaining({ padIndex: 1, velocity: 99 }));
  });
  await expectAudiblePads(0);
});

test('an export that a call sends to the background writes the same audio', async () => {
  const readOutput = (job) => readFileSync(join(APP_DIRECTORY, job.outputPaths[0]));
  const unsubscribe = application.exportRunner.subscribe(() => {
    receiveCall();
    setAppState('background');
  });
  const job = await exportProject(application, editor, { format: 'mp3' });
  unsubscribe();
  setAppState('active');
  expect([job.state, audio.contexts.at(-1).state]).toEqual(['done', 'suspended']);
  expect(readOutput(job).length).toBeGreaterThan(80_000);
  expect(readOutput(job).equals(readOutput(await exportProject(application, editor, { format: 'mp3' })))).toBe(true);
});

test('a file plays from its start time, and pads sound after it has ended', async () => {
  const onEnded = jest.fn();
  const path = 'exports/Beat #1.wav';
  const playback = await application.services.mediaPlayer.startPlayback({ path }, { startSeconds: 2, onEnded });
  expect(audio.players).toMatchObject([{ path: join(APP_DIRECTORY, path), state: 'playing' }]);
  expect(playback.getPositionSeconds()).toBe(2);
  systemEvents.emit('playbackStatusUpdate', { didJustFinish: true });
  expect([onEnded.mock.calls, audio.players[0].state]).toEqual([[[undefined]], 'released']);
  await expectAudiblePads(0);
});

test('a denied microphone opens without another prompt once it is allowed in Settings', async () => {
  expect(audio.microphone.promptCount).toBe(0);
  audio.microphone.willGrant = false;
  await sampler.startSession();
  expectInputStatus('denied');
  await expectAudiblePads(0);
  audio.microphone.isGranted = true;
  await leaveAndReturn();
  await waitUntil(() => expectInputStatus('listening'));
  expect(audio.microphone.promptCount).toBe(1);
});

test('the output is silent while the Sampler listens, and pads sound after it', async () => {
  await sampler.startSession();
  expect([audio.session.category, audio.contexts.at(-1).state]).toEqual(['record', 'suspended']);
  await sampler.stopSession();
  await expectAudiblePads(0);
});

test('a call ends a recording and keeps what was recorded', async () => {
  await sampler.startSession();
  sampler.recorder.armRecording();
  emitMicrophoneBuffer(Array.from({ length: 9600 }, (_, index) => (index % 2 ? -0.25 : 0.5)));
  expect(sampler.monitor.getState().channelPeaks).toEqual([0.5, 0.25]);
  receiveCall();
  await waitUntil(() => expect(sampler.takes).toMatchObject([{ reason: 'interruption', sample: { frames: 4800 } }]));
  expectInputStatus('interrupted');
  expect(audio.microphone.streams[0].isStreaming).toBe(false);
});

test('an input whose buffers stop is reopened, and reported if it stays silent', async () => {
  jest.useFakeTimers();
  await sampler.startSession();
  for (let bufferCount = 0; bufferCount < 30; bufferCount++) {
    await jest.advanceTimersByTimeAsync(100);
    emitMicrophoneBuffer(new Float32Array(9600));
  }
  expect(audio.microphone.streams).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(1100);
  expect(audio.microphone.streams.map((stream) => stream.isStreaming)).toEqual([false, true]);
  expectInputStatus('listening');
  await jest.advanceTimersByTimeAsync(6000);
  expectInputStatus('unavailable');
  await sampler.reopenInput();
  expectInputStatus('listening');
});
