import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForTask } from 'node:timers/promises';

import { getStretchDirectory } from '@/src/storage/paths';
import { exportSong, renderPad } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { recordLiveOutput, STEP_FRAMES, waitUntilLoaded } from '@/test/support/livePlayback';
import {
  assertClose,
  assertSignalsClose,
  createConstant,
  createNoise,
  createSine,
  measureFrequency,
  measureMaxStep,
  measureRms,
} from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

const FRAMES_PER_MS = 48;
const STRETCH = { tempoMode: 'stretch', sourceBpm: 150 };
const SOURCE_BEAT_FRAMES = 19_200;
const findEndFrame = (values) => values.findLastIndex((value) => value !== 0) + 1;
const setBpm = (editor, bpm) => editor.setParameter({ scope: 'project', name: 'bpm' }, bpm);

/** Returns a noise burst on each beat at 150 BPM. */
function createBeats(beatCount) {
  return createNoise(beatCount * SOURCE_BEAT_FRAMES, 1, 0.8).map(
    (value, frame) => value * Math.exp(-(frame % SOURCE_BEAT_FRAMES) / 400),
  );
}

function findHitFrames(values) {
  const loudFrames = [...values.keys()].filter((frame) => Math.abs(values[frame]) > 0.1);
  return loudFrames.filter((frame, index) => index === 0 || frame - loudFrames[index - 1] > 10 * FRAMES_PER_MS);
}

/** Runs `operation` as if it took no time. Returns the function that runs the timers that were set meanwhile. */
async function deferTimers(mock, operation) {
  const { mock: timerMock } = mock.method(globalThis, 'setTimeout', () => undefined);
  await operation();
  timerMock.restore();
  return () => timerMock.calls.forEach((call) => call.arguments[0]());
}

for (const [bpm, tune] of [
  [90, 0],
  [187.3, 0],
  [120, -5],
  [120, 7.5],
]) {
  test(`a 4-bar loop at ${bpm} BPM and tune ${tune} keeps its pitch and ends within 1 ms of its bar line`, async () => {
    const audio = createSine(440, 16 * SOURCE_BEAT_FRAMES);
    const { left } = await renderPad({ audio, tune, ...STRETCH }, {}, { project: { bpm, lengthBars: 4 } });
    assertClose(findEndFrame(left), (16 * 60 * 48000) / bpm, FRAMES_PER_MS);
    assertClose(measureFrequency(left.subarray(0, 200_000)), 440 * 2 ** (tune / 12), 1);
  });
}

for (const [description, fields, expectedBeats] of [
  ['a start offset', { offsetSamples: 1.5 * SOURCE_BEAT_FRAMES }, [0.5, 1.5]],
  [
    'a loop',
    { loopMode: 'forward', loopStart: SOURCE_BEAT_FRAMES, loopEnd: 2.5 * SOURCE_BEAT_FRAMES },
    [0, 1, 2, 2.5, 3.5],
  ],
]) {
  test(`${description} stays on the same audio when it is stretched`, async () => {
    const { offsetSamples = 0, ...padFields } = fields;
    const { left } = await renderPad({ layers: [{ audio: createBeats(4), offsetSamples }], ...padFields, ...STRETCH });
    const expectedFrames = expectedBeats.map((beat) => beat * 24_000);
    assertSignalsClose(findHitFrames(left.subarray(0, 95_000)), expectedFrames, 2 * FRAMES_PER_MS);
  });
}

for (const cycleFrames of [100, 9000]) {
  test(`a stretched loop of ${cycleFrames} frames keeps its pitch and has no click at its seams`, async () => {
    const loop = { loopMode: 'forward', loopStart: 7025, loopEnd: 7025 + cycleFrames };
    const { left } = await renderPad({ audio: createSine(480, 20_000), ...loop, ...STRETCH, sourceBpm: 163 });
    assertClose(measureFrequency(left.subarray(0, 90_000)), 480, 2);
    assert.ok(measureMaxStep(left) < 0.04, `largest step is ${measureMaxStep(left)}`);
  });
}

test('sounds of a few frames stretch to either extreme', async () => {
  for (const frameCount of [1, 40, 700]) {
    for (const sourceBpm of [15, 600]) {
      const { left } = await renderPad({ audio: createConstant(0.5, frameCount), ...STRETCH, sourceBpm });
      assertClose(left[0], 0.5, 1e-6);
      assert.ok(findEndFrame(left) <= Math.ceil((frameCount * sourceBpm) / 120));
    }
  }
});

test('playback, export and a reopened project use one stretch', async ({ mock }) => {
  const library = await createTestLibrary();
  const song = await buildSong(library, { pads: [{ audio: createBeats(2), ...STRETCH }], tracks: [{ notes: [0] }] });
  const moveFile = mock.method(library.fileSystem, 'moveFile');
  const options = { frameCount: 48_000, actions: { 0: (editor) => editor.triggerPad(0, 127) } };
  await recordLiveOutput(library, song, { frameCount: STEP_FRAMES, actions: {} });
  const { left, editor } = await recordLiveOutput(library, song, options);
  const [mix] = (await exportSong(library, song, { preventClipping: false }, editor.layerRenderer)).files;
  assertSignalsClose(findHitFrames(left), [0, 24_000], 2 * FRAMES_PER_MS);
  assertSignalsClose(left, mix.left.subarray(0, 48_000), 1e-4);
  const directory = getStretchDirectory(song.project.id);
  assert.equal(moveFile.mock.calls.filter((call) => call.arguments[1].startsWith(directory)).length, 1);
});

for (const [tempoMode, interimHz, finalHz] of [
  ['repitch', 720, 720],
  ['stretch', (480 * 150) / 110, 480],
]) {
  test(`a sounding ${tempoMode} pad follows a drag of the tempo without a gap, and leaves at most one file`, async ({
    mock,
  }) => {
    const library = await createTestLibrary();
    const pad = { audio: createSine(480, 48_000), tempoMode, sourceBpm: 100 };
    const song = await buildSong(library, { project: { bpm: 110 }, pads: [pad] });
    const directory = getStretchDirectory(song.project.id);
    const moveFile = mock.method(library.fileSystem, 'moveFile');
    let runTimers;
    const actions = {
      0: (editor) => editor.triggerPad(0, 127),
      async [4 * STEP_FRAMES](editor) {
        runTimers = await deferTimers(mock, async () => {
          for (let bpm = 111; bpm <= 150; bpm++) await waitForTask(setBpm(editor, bpm));
        });
      },
      [16 * STEP_FRAMES](editor) {
        runTimers();
        return waitUntilLoaded(editor);
      },
    };
    const { left } = await recordLiveOutput(library, song, { frameCount: 40 * STEP_FRAMES, actions });

    assertClose(measureFrequency(left.subarray(6 * STEP_FRAMES, 16 * STEP_FRAMES)), interimHz, 2);
    assertClose(measureFrequency(left.subarray(18 * STEP_FRAMES, 30 * STEP_FRAMES)), finalHz, 2);
    // The first step of the drag ramps at once, and the others together one step later.
    const rampMidpointFrame = 5 * STEP_FRAMES + 512 + 360;
    assertClose(findEndFrame(left), rampMidpointFrame + (48_000 - 1.1 * rampMidpointFrame) / 1.5, FRAMES_PER_MS);
    for (let frame = 0; frame < 30 * STEP_FRAMES; frame += STEP_FRAMES)
      assert.ok(measureRms(left.subarray(frame, frame + STEP_FRAMES)) > 0.25);
    const writeCount = moveFile.mock.calls.filter((call) => call.arguments[1].startsWith(directory)).length;
    const fileCount = (await library.fileSystem.listDirectory(directory)).length;
    assert.deepEqual([writeCount, fileCount], tempoMode === 'stretch' ? [2, 1] : [0, 0]);
  });
}
