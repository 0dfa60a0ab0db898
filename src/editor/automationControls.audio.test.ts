import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_LANE_POINT_COUNT } from '@/src/model/limits';
import { getControlValue } from '@/src/sequencing/automation';
import { createLane } from '@/test/support/lanes';
import {
  FRAMES_PER_TICK,
  performSong,
  START,
  START_FRAME,
  startPlayback,
  stopPlayback,
  tapPad,
} from '@/test/support/performance';
import { assertClose, createConstant, measureMaxStep } from '@/test/support/signals';

const LEVEL = 0.5;
const LONG_PAD = { audio: createConstant(LEVEL, 150_000), voiceMode: 'mono', attackMs: 3 };
const getTrack = (editor) => editor.song.getState().tracks[0];
const getTarget = (editor, name) => ({ scope: 'track', trackId: getTrack(editor).id, name });
const moveControl = (name, value) => (editor) => editor.setParameter(getTarget(editor, name), value);
const releaseControl = (name) => (editor) => editor.controls.releaseControl(getTarget(editor, name));

/** Plays a track that holds a constant level. The result's `getGain` returns the gain that was heard at a time. */
async function performMoves(track, endTime, events) {
  const result = await performSong({ pads: [LONG_PAD], tracks: [{ notes: [0], ...track }] }, endTime, events);
  return { ...result, getGain: (time) => result.left[START_FRAME + time * FRAMES_PER_TICK] / LEVEL };
}

function assertValues(getValue, expectedByTick, tolerance = 1e-3) {
  for (const [tick, expected] of Object.entries(expectedByTick))
    assertClose(getValue(Number(tick)), expected, tolerance);
}

test('a move during Record writes its lane as one undo step, erases no note and plays back', async () => {
  const moves = Array.from({ length: 17 }, (_, index) => [960 + 64 * index, moveControl('volume', 0.8 - index / 32)]);
  const { editor, listTicks, getGain, left } = await performMoves(
    { volume: 0.8, notes: [0, { tick: 1500, padIndex: 9 }] },
    7680,
    [[START, startPlayback('replace')], ...moves, [2560, releaseControl('volume')], [7424, stopPlayback]],
  );
  const track = getTrack(editor);
  const expectedByTick = { 500: 0.8, 1504: 0.55, 2300: 0.3, 3000: 0.8 };
  assertValues((tick) => getControlValue(track, 'volume', tick), expectedByTick);
  assertValues((tick) => getGain(3840 + tick), expectedByTick);
  assertValues(getGain, expectedByTick, 0.04);
  assertClose(measureMaxStep(left.subarray(START_FRAME + 200, START_FRAME + 60000)), 0, 0.001);
  assert.equal(track.automation.volume.length, 4);
  assert.deepEqual(listTicks(), [0, 1500]);
  editor.history.undoEdit();
  assert.deepEqual([getTrack(editor).volume, getTrack(editor).automation], [0.8, {}]);
  assert.equal(editor.history.availability.getState().canUndo, false);
});

test('a recorded curve is thinned to within 1 % of the range', async () => {
  const getValue = (index) => Math.sin(index / 12);
  const moves = Array.from({ length: 56 }, (_, index) => [64 * index, moveControl('filter', getValue(index))]);
  const { editor } = await performMoves({}, 3712, [[START, startPlayback('overdub')], ...moves, [3584, stopPlayback]]);
  moves.forEach(([time], index) =>
    assertClose(getControlValue(getTrack(editor), 'filter', time + 32), getValue(index), 0.02),
  );
  assert.ok(getTrack(editor).automation.filter.length < 25);
});

test('a control held across the loop end overwrites both ends, and releasing another control leaves it held', async () => {
  const { editor } = await performMoves({ automation: { filter: createLane([0, -1], [3840, 1]) } }, 5120, [
    [START, startPlayback('overdub')],
    [2880, moveControl('filter', 0.1), moveControl('delaySend', 0.6), moveControl('pan', 0.4)],
    [3200, releaseControl('delaySend'), releaseControl('pan')],
    [4480, releaseControl('filter')],
  ]);
  const track = getTrack(editor);
  assertValues((tick) => getControlValue(track, 'filter', tick), {
    0: 0.1,
    600: 0.1,
    960: -0.5,
    1920: 0,
    3000: 0.1,
    3839: 0.1,
  });
  assertValues((tick) => getControlValue(track, 'delaySend', tick), { 0: 0, 3000: 0.6, 3400: 0 });
  assert.equal(track.pan, 0.4);
});

test('moving an automated volume without recording scales its lane', async () => {
  const { editor, getGain } = await performMoves(
    { automation: { volume: createLane([1920, 0.4], [2880, 0.8]) } },
    3584,
    [
      [START, startPlayback()],
      [640, moveControl('volume', 0.3)],
      [704, moveControl('volume', 0.2), releaseControl('volume')],
    ],
  );
  assertValues(getGain, { 300: 0.4, 1000: 0.2, 3200: 0.4 });
  editor.history.undoEdit();
  assert.deepEqual(getTrack(editor).automation.volume, createLane([1920, 0.4], [2880, 0.8]));
});

test('another automated control is heard while it is held, and returns to its lane', async () => {
  const { editor, getGain } = await performMoves({ automation: { filter: createLane([0, -0.2]) } }, 2560, [
    [START, startPlayback()],
    [640, moveControl('filter', 0.8)],
    [1600, releaseControl('filter')],
  ]);
  assertValues(getGain, { 500: 1, 1500: 0, 2200: 1 });
  assert.equal(editor.history.availability.getState().canUndo, false);
});

test('only a move against a lane outside a take is temporary', async () => {
  const results = [];
  const moveAndRelease = (name) => (editor) => {
    moveControl(name, 0.8)(editor);
    results.push(editor.controls.isMoveTemporary(getTarget(editor, name)));
    releaseControl(name)(editor);
  };
  await performMoves({ automation: { filter: createLane([0, -0.2]), volume: createLane([0, 0.5]) } }, 1920, [
    [START, startPlayback()],
    [320, moveAndRelease('filter')],
    [640, moveAndRelease('volume')],
    [960, moveAndRelease('reverbSend')],
    [1280, startPlayback('overdub')],
    [1600, moveAndRelease('filter')],
  ]);
  assert.deepEqual(results, [true, false, false, false]);
});

test('a seek and a tempo change give the value of the lane at once', async () => {
  const track = { notes: [0, 1920], automation: { volume: createLane([0, 0], [3840, 1]) } };
  const heardValues = [];
  const { getGain, left } = await performMoves(track, 2560, [
    [START, startPlayback()],
    [320, (editor) => editor.transport.seekToTick(1920)],
    [960, (editor) => editor.setParameter({ scope: 'project', name: 'bpm' }, 60)],
    [2240, (editor) => heardValues.push(editor.controls.getCurrentValue(getTrack(editor), 'volume'))],
  ]);
  assertValues(getGain, { 650: 1930 / 3840, 2240: heardValues[0] });
  assert.ok(heardValues[0] < 0.85);
  assertClose(measureMaxStep(left.subarray(START_FRAME + 650 * FRAMES_PER_TICK)), 0, 1e-4);
});

test('pads sound at the peak of a volume lane while the transport is stopped', async () => {
  const { getGain } = await performMoves({ automation: { volume: createLane([0, 0], [3840, 0.6]) } }, 1280, [
    [START, startPlayback()],
    [320, stopPlayback],
    [640, tapPad()],
  ]);
  assertValues(getGain, { 700: 0.6 });
});

test('a move that no longer fits its lane ends the take with a message', async () => {
  const filter = Array.from({ length: MAX_LANE_POINT_COUNT }, (_, index) => ({ tick: 3000 + index, value: index % 2 }));
  const errors = [];
  await performMoves({ automation: { filter } }, 640, [
    [
      START,
      startPlayback('overdub'),
      (editor) => editor.controls.recordingErrors.addListener((error) => errors.push(error)),
    ],
    [64, moveControl('filter', -0.5)],
    [320, (editor) => assert.equal(editor.transport.getState().recordMode, 'off')],
  ]);
  assert.deepEqual(
    errors.map((error) => error.code),
    ['lane-limit'],
  );
});

test('a control that is held still overwrites its lane, but creates none', async () => {
  const holdControl = (name) => (editor) => editor.controls.holdControl(getTarget(editor, name));
  const { editor } = await performMoves({ automation: { filter: createLane([0, 0], [3840, 1]) } }, 2560, [
    [START, startPlayback('overdub')],
    [960, holdControl('volume'), holdControl('filter')],
    [1920, (heldEditor) => heldEditor.endGesture()],
  ]);
  const track = getTrack(editor);
  assertValues((tick) => getControlValue(track, 'filter', tick), { 1800: 0.25, 2880: 0.75 });
  assert.deepEqual(Object.keys(track.automation), ['filter']);
});

test('Undo during a take removes the move of a control that is still held, which records on from there', async () => {
  const { editor } = await performMoves({}, 3200, [
    [START, startPlayback('overdub')],
    [512, moveControl('filter', -0.5)],
    [1536, ({ history }) => history.undoEdit()],
    [2560, releaseControl('filter')],
  ]);
  assertValues((tick) => getControlValue(getTrack(editor), 'filter', tick), { 1000: 0, 2000: -0.5, 3000: 0 });
});
