import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createFinger,
  FRAMES_PER_TICK,
  performSong,
  setModes,
  START,
  START_FRAME,
  startPlayback,
  stopPlayback,
} from '@/test/support/performance';
import { assertConstant, createConstant } from '@/test/support/signals';

const setRate = (repeatRate) => setModes({ padAction: 'repeat', repeatRate });
const getFrame = (time) => START_FRAME + time * FRAMES_PER_TICK;
const finger = createFinger();

for (const [rate, expectedTimes, expectedTicks] of [
  ['1/4', [64, 960], [0, 960]],
  ['1/8T', [64, 320, 640, 960], [0, 320, 640, 960]],
  ['1/16', [64, 360, 480, 840, 960], [0, 240, 480, 720, 960]],
  ['1/32', [64, 240, 360, 480, 600, 720, 840, 960], [120, 240, 360, 480, 600, 720, 840, 960]],
]) {
  test(`Repeat at ${rate} in a song with 75 % swing sounds and records its steps until the finger lifts`, async () => {
    const { onsetTimes, listTicks } = await performSong({ project: { swing: 75 } }, 3840 + 1100, [
      [START, startPlayback('overdub'), setRate(rate)],
      [64, finger.press],
      [1024, finger.release],
    ]);
    assert.deepEqual(listTicks(), expectedTicks);
    const secondPassTimes = [expectedTicks[0], ...expectedTimes.slice(1)].map((time) => time + 3840);
    assert.deepEqual(onsetTimes, [...expectedTimes, ...secondPassTimes]);
  });
}

test('a slide and a new rate apply from the next hit, in the sound and in the take', async () => {
  const { onsetTimes, onsetVelocities, listNotes, listTicks } = await performSong({}, 1600, [
    [START, startPlayback('overdub'), setRate('1/16')],
    [0, finger.press],
    [384, finger.slideTo(60)],
    [768, setRate('1/32')],
    [1024, finger.release],
  ]);
  assert.deepEqual(onsetTimes, [0, 240, 480, 720, 840, 960]);
  assert.deepEqual(onsetVelocities, [127, 127, 60, 60, 60, 60]);
  assert.deepEqual([listTicks(), listNotes().map((note) => note.velocity)], [onsetTimes, onsetVelocities]);
});

test('a pad that is held from the count-in over two passes replaces the track and doubles no hit', async () => {
  const project = { timeSignature: { num: 1, den: 4 } };
  const description = { project, tracks: [{ notes: [100] }], settings: { countInBars: 1 } };
  const { onsetTimes, onsetVelocities, listTicks } = await performSong(description, 3100, [
    [START, startPlayback('replace'), setRate('1/8')],
    [512, finger.press],
  ]);
  assert.deepEqual(listTicks(), [0, 480]);
  assert.deepEqual(onsetTimes.slice(-5), [960, 1440, 1920, 2400, 2880]);
  assert.deepEqual(onsetVelocities.slice(-5), Array(5).fill(127));
});

test('with a latency offset, Repeat records the steps that were heard while the pad was held', async () => {
  const { listTicks } = await performSong({ settings: { latencyOffsetMs: 200 } }, 2000, [
    [START, startPlayback('overdub'), setRate('1/16')],
    [640, finger.press],
    [1408, finger.release],
  ]);
  assert.deepEqual(listTicks(), [0, 240, 480, 720]);
});

test('while the song is stopped, held pads repeat on one grid that starts with the first touch', async () => {
  const secondFinger = createFinger({ pitch: 12, velocity: 20 });
  const { editor, onsetTimes } = await performSong({}, 1800, [
    [64, setRate('1/16'), finger.press],
    [384, secondFinger.press],
    [640, finger.release],
    [1088, secondFinger.release],
  ]);
  assert.deepEqual(onsetTimes, [64, 304, 384, 544, 784, 1024]);
  assert.equal(editor.history.availability.getState().canUndo, false);
});

test('a held pad moves to the grid of the song at Play, and ends at Stop', async () => {
  const { onsetTimes } = await performSong({}, 2400, [
    [0, setRate('1/8'), finger.press],
    [704, startPlayback()],
    [1728, stopPlayback],
  ]);
  assert.deepEqual(onsetTimes, [0, 480, 1024, 1504]);
});

test('a pad that is still held after Stop records and replaces nothing in the next take', async () => {
  const { listTicks } = await performSong({ tracks: [{ notes: [1200] }] }, 3200, [
    [START, setRate('1/8'), startPlayback(), finger.press],
    [512, stopPlayback],
    [1024, startPlayback('replace')],
  ]);
  assert.deepEqual(listTicks(), [1200]);
});

for (const [name, endRepeats] of [
  ['turning Repeat off', setModes({ padAction: 'play' })],
  ['an interruption', (_, services) => services.emitInterruption()],
]) {
  test(`${name} ends the repeats of a held pad`, async () => {
    const { onsetTimes } = await performSong({}, 1600, [
      [0, setRate('1/16'), finger.press],
      [384, endRepeats],
      [640, ({ engine }) => engine.resumeOutput()],
    ]);
    assert.deepEqual(onsetTimes, [0, 240]);
  });
}

test('the last hit of a mono pad rings out after the finger lifts', async () => {
  const { left } = await performSong({ pads: [{ audio: createConstant(0.25, 20_000), voiceMode: 'mono' }] }, 1500, [
    [0, setRate('1/16'), finger.press],
    [384, finger.release],
  ]);
  assertConstant(left.subarray(getFrame(260), getFrame(1400)), 0.25);
});

test('each hit of a looped pad lasts one step', async () => {
  const { left } = await performSong({ pads: [{ audio: createConstant(0.25, 100), loopMode: 'forward' }] }, 1200, [
    [0, setRate('1/16'), finger.press],
    [384, finger.release],
  ]);
  assertConstant(left.subarray(getFrame(260), getFrame(480)), 0.25);
  assertConstant(left.subarray(getFrame(500)), 0, 0);
});
