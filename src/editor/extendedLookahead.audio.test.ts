import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { measurePeak } from '@/src/dsp/peaks';
import { updateProject, updateTrack } from '@/src/edits/songEdits';
import { waitUntilLoaded } from '@/test/support/livePlayback';
import { updatePad } from '@/test/support/padEdits';
import { performSong, START, startPlayback, stopPlayback } from '@/test/support/performance';
import { createSine } from '@/test/support/signals';

/** A tick lasts a third of a millisecond. */
const NOTE_TICKS = Array.from({ length: 16 }, (_, step) => step * 240);

const extendLookahead = (editor) => editor.transport.extendLookahead();
const applyEdit = (edit) => (editor) => editor.history.applyEdit(edit);
const runScheduler = (editor) => editor.engine.processOutput();
const blockScheduler = (editor) => void mock.method(editor.engine, 'processOutput', () => {});
const unblockScheduler = (editor) => editor.engine.processOutput.mock.restore();

for (const [cause, events] of [
  ['a request', [[512, extendLookahead]]],
  [
    'a short stall',
    [
      [128, blockScheduler],
      [448, unblockScheduler],
    ],
  ],
]) {
  test(`after ${cause}, a stall of 600 ms delays no note`, async () => {
    const { onsetTimes } = await performSong({ tracks: [{ notes: NOTE_TICKS }] }, 3800, [
      [START, startPlayback()],
      ...events,
      [576, blockScheduler],
      [2376, unblockScheduler],
    ]);
    assert.deepEqual(onsetTimes, NOTE_TICKS);
  });
}

/** A reversed loop needs a buffer of its own. */
const reversePad = applyEdit((song) => updatePad(song, song.project.kitId, 0, { loopMode: 'reverse' }));
const fadeOut = [
  { tick: 0, value: 1 },
  { tick: 3840, value: 0.2 },
];

for (const [name, recordMode, actions] of [
  ['a new tempo', 'overdub', applyEdit((song) => updateProject(song, { bpm: 125 }))],
  ['a new swing', 'off', applyEdit((song) => updateProject(song, { swing: 75 }))],
  ['a mute', 'off', applyEdit((song) => updateTrack(song, song.tracks[0].id, { muted: true }))],
  ['a sound that loads', 'off', [reversePad, waitUntilLoaded]],
  ['the first click of a take', 'off', startPlayback('overdub')],
  ['the last click of a take', 'overdub', (editor) => editor.transport.stopRecording()],
  ['a stop', 'overdub', stopPlayback],
]) {
  test(`an extended lookahead does not delay ${name}`, async () => {
    const description = {
      pads: [{ audio: createSine(480, 2400) }],
      tracks: [{ notes: NOTE_TICKS, automation: { volume: fadeOut } }],
      settings: { isMetronomeEnabled: true },
    };
    const recordOutput = (...extraEvents) =>
      performSong(description, 3800, [
        [START, startPlayback(recordMode)],
        ...extraEvents,
        [640, runScheduler, actions],
      ]);
    const expected = await recordOutput();
    const { left } = await recordOutput([512, extendLookahead]);
    const error = measurePeak(left.map((value, frame) => value - expected.left[frame]));
    assert.ok(measurePeak(left) > 0.1 && error < 1e-3, `largest difference is ${error}`);
  });
}
