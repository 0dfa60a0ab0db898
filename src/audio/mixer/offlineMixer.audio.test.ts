import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measurePeak } from '@/src/dsp/peaks';
import { createSong } from '@/src/model/song';
import { getBufferChannels } from '@/src/platform/audioBackend';
import { convertGainToDecibels } from '@/src/utils/math';
import { testAudioBackend } from '@/test/support/audioEngines';
import { createLane } from '@/test/support/lanes';
import { assertClose, createConstant, createSine, measureMaxStep, measureRms } from '@/test/support/signals';

import { createOfflineMixer, getMixerTailFrames } from './offlineMixer';

const RATE = 48000;
/** An upper bound of what one `connectTrack` adds to the operation count, both effects included. */
const MAX_TRACK_OPERATION_COUNT = 92;
const ALL_OUTPUTS = ['dry', 'reverb', 'delay'];
const song = createSong('Mixer');
const createTone = (hertz, frameCount, sampleRate = RATE) => createSine(hertz, frameCount, sampleRate, 0.1);

async function renderTrack(settings, signal, { sampleRate = RATE, ...options } = {}) {
  const { project, outputs } = { project: song.project, outputs: ALL_OUTPUTS, ...options };
  const track = { ...song.tracks[0], ...settings };
  const frameCount = signal.length + getMixerTailFrames(project, track, outputs, sampleRate);
  const context = testAudioBackend.createOfflineContext(frameCount, sampleRate);
  const range = { startTick: 0, endTick: 15360 };
  const mixerOptions = { project, outputs, range, isLoop: false, startFrame: 0, frameCount, ...options };
  const mixer = createOfflineMixer(testAudioBackend, context, mixerOptions);
  const buffer = context.createBuffer(2, frameCount + 1, sampleRate);
  getBufferChannels(buffer).forEach((channel) => channel.set(signal));
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.start(0);
  mixer.connectTrack(track, source);
  mixer.output.connect(context.destination);
  const channels = getBufferChannels(await context.startRendering()).map((channel) => channel.slice());
  assert.ok(mixer.getOperationCount() <= MAX_TRACK_OPERATION_COUNT, `${mixer.getOperationCount()} operations`);
  return channels;
}

test('pan is equal-power for a centered sound', async () => {
  const [left, right] = await renderTrack({ pan: -0.5 }, createConstant(0.1, 1000));
  assertClose(left[999], 0.1307, 1e-4);
  assertClose(right[999], 0.0541, 1e-4);
});

test('the filter is 3 dB down at its cutoff on both sides', async () => {
  for (const [filter, hertz] of [
    [-0.5, 20000 * 0.005 ** 0.5],
    [0.5, 400],
  ]) {
    for (const channel of await renderTrack({ filter }, createTone(hertz, RATE))) {
      assertClose(measureRms(channel.subarray(4800, RATE)), 0.05, 2e-4);
    }
  }
});

test('a filter lane at 0 changes no sample, and its steps make no click', async () => {
  const signal = createTone(55, 2 * RATE);
  const filter = createLane(
    [500, 0],
    [500, 1],
    [1010, 1],
    [1010, 0],
    [1500, -1],
    [1500, 1],
    [2000, 1],
    [2000, 0.02],
    [3000, -0.3],
  );
  const [left] = await renderTrack({ automation: { filter } }, signal);
  assert.deepEqual(left.subarray(0, 10000), signal.subarray(0, 10000));
  assertClose(measurePeak(left.subarray(0, 40000)), 0.1, 0.02);
  // A high-pass that jumps to just above 0 lets this bass swell for one cycle.
  assertClose(measurePeak(left), 0.1, 0.07);
  assertClose(measureMaxStep(left.subarray(0, signal.length)), 0, 0.002);
});

test('the delay has eight taps that keep the pan', async () => {
  const impulse = new Float32Array(200);
  impulse[77] = 0.5;
  const channels = await renderTrack({ pan: -0.5, delaySend: 0.8 }, impulse, { outputs: ['delay'] });
  [1.3066, 0.5412].forEach((panGain, channelIndex) => {
    for (let tap = 1; tap <= 8; tap++) {
      assertClose(channels[channelIndex][77 + tap * 18000] / 0.35 ** (tap - 1), 0.4 * panGain, 1e-3);
      channels[channelIndex][77 + tap * 18000] = 0;
    }
    assert.ok(measurePeak(channels[channelIndex]) < 1e-6);
  });
});

test('the reverb is decorrelated, falls 60 dB in its decay time and has one level at every rate', async () => {
  const options = { outputs: ['reverb'] };
  const [left, right] = await renderTrack({ reverbSend: 1 }, createTone(800, 120), options);
  const getLevel = (seconds) =>
    convertGainToDecibels(measureRms(left.subarray(seconds * RATE, (seconds + 0.3) * RATE)));
  assertClose(getLevel(1.2) - getLevel(0.3), -30, 2);
  const correlation = left.reduce((sum, value, frame) => sum + value * right[frame], 0) / left.length;
  assertClose(correlation / measureRms(left) / measureRms(right), 0, 0.15);
  const levels = [];
  for (const sampleRate of [44100, 48000]) {
    const tone = createTone(800, sampleRate, sampleRate);
    const [channel] = await renderTrack({ reverbSend: 1 }, tone, { ...options, sampleRate });
    levels.push(convertGainToDecibels(measureRms(channel)));
  }
  assertClose(levels[0], levels[1], 0.1);
});

test('a volume lane is linear, reaches a step on time and holds its value after the range', async () => {
  const volume = createLane([0, 1], [960, 0], [960, 0.5], [1920, 0.25], [1920, 1]);
  const range = { startTick: 0, endTick: 1920 };
  const [left] = await renderTrack({ automation: { volume } }, createConstant(0.5, 60000), { range });
  for (const [frame, gain] of [
    [6000, 0.75],
    [24000, 0.5],
    [36000, 0.375],
    [59000, 0.25],
  ]) {
    assertClose(left[frame], 0.5 * gain, 1e-4);
  }
  assertClose(measureMaxStep(left), 0, 0.0014);
});

test('a looped range repeats its part of a lane', async () => {
  const options = { range: { startTick: 960, endTick: 1920 }, isLoop: true, startFrame: 24000 };
  const automation = { volume: createLane([0, 0], [1920, 1]) };
  const [left] = await renderTrack({ automation }, createConstant(0.5, 60000), options);
  for (const [frame, gain] of [
    [0, 0.5],
    [12000, 0.75],
    [24000, 0.5],
    [36000, 0.75],
  ]) {
    assertClose(left[frame], 0.5 * gain, 1e-4);
  }
});

test('a lane with hundreds of points plays all of them', async () => {
  const volume = Array.from({ length: 200 }, (_, index) => ({ tick: index * 32, value: index % 2 }));
  const [left] = await renderTrack({ automation: { volume } }, createConstant(0.5, 160000));
  for (const { tick, value } of volume) assertClose(left[tick * 25], 0.5 * value, 1e-3);
});

test('overlapping chunks add up to one uninterrupted render', async () => {
  const automation = { filter: createLane([0, -0.8], [3000, 0.6]), volume: createLane([0, 0.2], [2000, 1]) };
  const settings = { pan: 0.3, reverbSend: 0.5, delaySend: 0.5, automation };
  const signal = createTone(330, 2 * RATE);
  const whole = await renderTrack(settings, signal);
  const first = await renderTrack(settings, signal.subarray(0, 25600));
  const second = await renderTrack(settings, signal.subarray(25600), { startFrame: 25600 });
  whole.forEach((channel, index) => {
    const error = channel.map(
      (value, frame) => value - (first[index][frame] ?? 0) - (second[index][frame - 25600] ?? 0),
    );
    assertClose(measurePeak(error), 0, 1e-4);
  });
});
