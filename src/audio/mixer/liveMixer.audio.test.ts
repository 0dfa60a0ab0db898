import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measurePeak } from '@/src/dsp/peaks';
import { createLane } from '@/test/support/lanes';
import { FRAMES_PER_TICK, performSong, START, START_FRAME, startPlayback } from '@/test/support/performance';
import { assertClose, createConstant, createSine, measureMaxStep, measureRms } from '@/test/support/signals';

const TONE_PAD = { audio: createSine(220, 150_000, 48000, 0.2) };
const TONE_STEP = measureMaxStep(TONE_PAD.audio);
const getFrame = (time) => START_FRAME + time * FRAMES_PER_TICK;
const getTrackId = (editor, trackIndex = 0) => editor.song.getState().tracks[trackIndex].id;
const setControl = (name, value) => (editor) =>
  editor.setParameter({ scope: 'track', trackId: getTrackId(editor), name }, value);

for (const [track, name, value] of [
  [{}, 'volume', 0.1],
  [{}, 'pan', 0.9],
  [{}, 'filter', -1],
  [{}, 'reverbSend', 1],
  [{}, 'delaySend', 1],
  [{ filter: -0.3 }, 'pan', 0.9],
  [{ filter: -0.3, pan: 0.2 }, 'filter', 0.8],
]) {
  test(`${name} ${value} reaches a sounding track with ${JSON.stringify(track)} without a click`, async () => {
    const { left } = await performSong({ pads: [TONE_PAD], tracks: [{ notes: [0], ...track }] }, 2560, [
      [START, startPlayback()],
      [640, setControl(name, value)],
    ]);
    const [before, after] = [300, 2200].map((time) => measureRms(left.subarray(getFrame(time), getFrame(time + 300))));
    assert.ok(Math.abs(after / before - 1) > 0.1, `level ${before} before and ${after} after`);
    assertClose(measureMaxStep(left), 0, (1.5 * TONE_STEP * measurePeak(left)) / 0.2);
  });
}

test('dragging the tempo and the effect settings makes no click in the returns', async () => {
  const changes = Array.from({ length: 30 }, (_, index) => [
    640 + 64 * index,
    (editor) => editor.setParameter({ scope: 'project', name: 'bpm' }, 187 - index),
    (editor) => editor.commands.setReverb({ decaySeconds: 0.3 + index / 100 }),
  ]);
  const tracks = [{ notes: [0], reverbSend: 0.5, delaySend: 0.5 }];
  const { left } = await performSong({ pads: [TONE_PAD], tracks }, 3800, [[START, startPlayback()], ...changes]);
  assertClose(measureMaxStep(left), 0, (1.5 * TONE_STEP * measurePeak(left)) / 0.2);
});

test('the delay follows a tempo change', async () => {
  const project = { delay: { timeTicks: 240, feedback: 0 } };
  const { onsetTimes } = await performSong({ project, tracks: [{ notes: [0, 1920], delaySend: 1 }] }, 4000, [
    [START, startPlayback()],
    [320, (editor) => editor.setParameter({ scope: 'project', name: 'bpm' }, 93.75)],
  ]);
  assert.equal(onsetTimes.length, 4);
  assertClose(onsetTimes[1] - onsetTimes[0], 240, 0.2);
  assertClose(onsetTimes[3] - onsetTimes[2], 480, 0.2);
});

test('the meters read each channel of the mix and each track, and change no sample', async () => {
  const pads = [{ audio: [createConstant(0.9, 60000), createConstant(-0.3, 60000)] }];
  const description = { pads, tracks: [{ notes: [0] }, { notes: [0], padIndex: 0, volume: 0.5 }] };
  let peaks;
  function readMeters(editor) {
    const mixer = editor.engine.getMixer();
    peaks = [...mixer.readOutputPeaks(), mixer.readTrackPeak(getTrackId(editor, 1))];
  }
  const metered = await performSong(description, 1280, [
    [START, startPlayback()],
    [320, readMeters],
    [640, readMeters],
  ]);
  [1.35, 0.45, 0.15].forEach((expected, index) => assertClose(peaks[index], expected, 1e-4));
  assert.deepEqual(metered.left, (await performSong(description, 1280, [[START, startPlayback()]])).left);
});

test('64 tracks with every stage and lane all sound from their first note', async () => {
  const ramp = createLane([0, 0], [3840, 1e-6]);
  const automation = {
    volume: createLane([0, 0.5], [3840, 1]),
    filter: createLane([0, -0.2], [1920, -0.1], [3840, 1]),
    reverbSend: ramp,
    delaySend: ramp,
  };
  const tracks = Array.from({ length: 64 }, () => ({ notes: [0], padIndex: 0, pan: -1, automation }));
  const { left } = await performSong({ pads: [{ audio: createConstant(0.01, 30000) }], tracks }, 1100, [
    [START, startPlayback()],
  ]);
  for (const time of [5, 960]) assertClose(left[getFrame(time)], 0.64 * Math.SQRT2 * (0.5 + time / 7680), 1e-3);
});

test('a sweep that is written on 64 sounding tracks reaches all of them', async () => {
  const tracks = Array.from({ length: 64 }, () => ({ notes: [0], padIndex: 0 }));
  const sweepAllTracks = ({ song, commands }) =>
    commands.writeLaneShape(
      song.getState().tracks.map(({ id }) => id),
      'sweepIn',
      { fromBar: 1, toBar: 8 },
    );
  const description = { project: { lengthBars: 8 }, pads: [{ audio: createSine(4000, 40000, 48000, 0.01) }], tracks };
  const { left } = await performSong(description, 1600, [
    [START, startPlayback()],
    [320, sweepAllTracks],
  ]);
  assertClose(measurePeak(left, getFrame(0), getFrame(300)), 0.64, 1e-3);
  assertClose(measurePeak(left, getFrame(1400)), 0, 0.002);
});
