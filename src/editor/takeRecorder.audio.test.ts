import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { measurePeak } from '@/src/dsp/peaks';
import { createNote, insertNote, setTrackNotes, shiftNote } from '@/src/edits/notes';
import { getTrackNotes } from '@/src/model/song';
import { patchState } from '@/src/utils/store';
import {
  createFinger,
  FRAMES_PER_TICK,
  IMPULSE_PAD,
  performSong,
  setModes,
  START,
  START_FRAME,
  startPlayback,
  stopPlayback,
  tapPad,
} from '@/test/support/performance';
import { assertValidSong } from '@/test/support/songArbitraries';

const BEATS = [0, 960, 1920, 2880];
const FOUR_BEATS = { tracks: [{ notes: BEATS }] };
const undoEdit = ({ history }) => history.undoEdit();

test('Record changes only the ticks between the first hit and Stop', async () => {
  const notes = Array.from({ length: 112 }, (_, beat) => beat * 960);
  const { listTicks } = await performSong({ project: { lengthBars: 28 }, tracks: [{ notes }] }, 2400, [
    [START, startPlayback('replace')],
    [1216, tapPad()],
    [2304, stopPlayback],
  ]);
  assert.deepEqual(listTicks(), [0, 960, 1200, ...notes.slice(3)]);
});

test('Record silences and replaces one loop length from the first hit, then adds, as one undo step', async () => {
  const { editor, listTicks, onsetTimes } = await performSong(FOUR_BEATS, 9000, [
    [START, startPlayback('replace')],
    [1152, tapPad()],
    [3840 + 512, ({ commands }) => commands.setQuantizeGrid('1/4')],
    [3840 + 1984, tapPad()],
  ]);
  assert.deepEqual(listTicks(), [1200, 1920]);
  assert.deepEqual(onsetTimes, [0, 960, 1152, 3840 + 1200, 3840 + 1984, 7680 + 1200]);
  editor.history.undoEdit();
  assert.deepEqual([listTicks(), editor.history.availability.getState().canUndo], [BEATS, false]);
});

test('a late first hit replaces from the tick that it is quantized to, across the loop end too', async () => {
  const description = { pads: [IMPULSE_PAD, IMPULSE_PAD], tracks: [{ notes: BEATS, padIndex: 1 }] };
  for (const [time, expectedPads] of [
    [1024, [1, 0, 1, 1]],
    [3776, [0, 1, 1, 1]],
    [3904, [0, 1, 1, 1]],
  ]) {
    const { listNotes } = await performSong(description, time + 400, [
      [START, startPlayback('replace')],
      [time, tapPad()],
    ]);
    assert.deepEqual(
      listNotes().map((note) => note.padIndex),
      expectedPads,
    );
  }
});

test('a swung note is replaced when it sounds, not at its stored tick', async () => {
  const description = { project: { swing: 75, swingGrid: '1/8' }, tracks: [{ notes: [480, 1440] }] };
  const { listTicks } = await performSong(description, 1700, [
    [START, startPlayback('replace')],
    [0, tapPad()],
    [1600, stopPlayback],
  ]);
  assert.deepEqual(listTicks(), [0, 1440]);
});

test('Overdub during a take keeps recording, and the notes inside the lookahead sound again', async () => {
  const { editor, listTicks, onsetTimes } = await performSong(FOUR_BEATS, 3200, [
    [START, startPlayback('replace')],
    [512, tapPad()],
    [1792, startPlayback('overdub')],
    [2432, tapPad()],
  ]);
  assert.deepEqual(listTicks(), [0, 480, 1920, 2400, 2880]);
  assert.deepEqual(onsetTimes, [0, 512, 1920, 2432, 2880]);
  editor.history.undoEdit();
  assert.deepEqual(listTicks(), BEATS);
});

test('a seek during Record keeps the notes that it skips', async () => {
  const { listTicks } = await performSong(FOUR_BEATS, 1400, [
    [START, startPlayback('replace')],
    [256, tapPad()],
    [512, ({ transport }) => transport.seekToTick(2640)],
  ]);
  assert.deepEqual(listTicks(), [0, 240, 960, 1920]);
});

test('Record stops replacing when another track is selected, and adds to that track', async () => {
  const { listTicks } = await performSong({ tracks: [{ notes: BEATS }, { notes: BEATS, padIndex: 0 }] }, 3200, [
    [START, startPlayback('replace')],
    [512, tapPad()],
    [1216, ({ selection, song }) => patchState(selection, { trackId: song.getState().tracks[1].id })],
    [1472, tapPad()],
  ]);
  assert.deepEqual(listTicks(0), [0, 480, 1920, 2880]);
  assert.deepEqual(listTicks(1), [0, 960, 1440, 1920, 2880]);
});

test('Undo during Record restores the notes, and nothing is replaced until the next hit', async () => {
  const { listTicks } = await performSong(FOUR_BEATS, 3200, [
    [START, startPlayback('replace')],
    [512, tapPad()],
    [1216, undoEdit],
    [2432, tapPad()],
  ]);
  assert.deepEqual(listTicks(), [0, 960, 1920, 2400]);
});

test('Record keeps a note that is entered in the grid during the take', async () => {
  const addNote = ({ history, getSelectedTrack }) =>
    history.applyEdit((song) =>
      insertNote(
        song,
        createNote({ trackId: getSelectedTrack().id, tick: 1440, padIndex: 0, velocity: 1, durationTicks: 1 }),
      ),
    );
  const { listTicks } = await performSong(FOUR_BEATS, 2200, [
    [START, startPlayback('replace')],
    [512, tapPad(), addNote],
  ]);
  assert.deepEqual(listTicks(), [0, 480, 1440, 2880]);
});

test('Record keeps a note that an edit moves out of its way during the take', async () => {
  const delayNotes = ({ history, getSelectedTrack }) =>
    history.applyEdit((song) => {
      const { id } = getSelectedTrack();
      return setTrackNotes(
        song,
        id,
        getTrackNotes(song, id).map((note) => shiftNote(note, 3840)),
      );
    });
  const { listTicks } = await performSong({ ...FOUR_BEATS, project: { lengthBars: 2 } }, 2200, [
    [START, startPlayback('replace')],
    [512, tapPad(), delayNotes],
  ]);
  assert.deepEqual(listTicks(), [3840, 4320, 4800, 5760, 6720]);
});

test('a hit before playback has begun is not the first hit of the take', async () => {
  function hitWhileStarting(editor) {
    const start = startPlayback('replace')(editor);
    createFinger().press(editor);
    return start;
  }
  assert.deepEqual((await performSong(FOUR_BEATS, 1200, [[START, hitWhileStarting]])).listTicks(), BEATS);
});

test('an auditioned pad and a hit during the count-in record nothing and erase nothing', async () => {
  const { editor, left } = await performSong({ ...FOUR_BEATS, settings: { countInBars: 1 } }, 3840 + 1200, [
    [START, startPlayback('replace')],
    [512, tapPad()],
    [3840 + 512, ({ triggerPad }) => triggerPad(0, 127)()],
  ]);
  const clickFrames = BEATS.map((tick) => START_FRAME + tick * FRAMES_PER_TICK);
  assert.ok(clickFrames.every((frame) => measurePeak(left, frame, frame + 50) > 0.3));
  assert.equal(editor.history.availability.getState().canUndo, false);
});

test('recording subtracts the latency offset, from the replaced ticks too, and stores the held duration', async () => {
  const finger = createFinger({ velocity: 90 });
  const description = { ...FOUR_BEATS, project: { quantize: 'off' }, settings: { latencyOffsetMs: 100 } };
  const { listNotes, listTicks } = await performSong(description, 2200, [
    [START, startPlayback('replace')],
    [1024, finger.press],
    [1216, finger.release],
    [2112, stopPlayback],
  ]);
  assert.deepEqual(listTicks(), [0, 724, 1920, 2880]);
  assert.deepEqual([listNotes()[1].durationTicks, listNotes()[1].velocity], [192, 90]);
});

test('a chord is recorded with the pitch and the duration of each note', async () => {
  const fingers = [0, 3, 7].map((pitch) => createFinger({ pitch }));
  const { listNotes } = await performSong({}, 1500, [
    [START, startPlayback('overdub')],
    [960, ...fingers.map((finger) => finger.press)],
    ...fingers.map((finger, index) => [1088 + 128 * index, finger.release]),
  ]);
  assert.deepEqual(
    listNotes().flatMap((note) => [note.tick, note.pitch, note.durationTicks]),
    [960, 0, 128, 960, 3, 256, 960, 7, 384],
  );
});

test('Erase silently removes the passed notes of the held pad, on the selected track only', async () => {
  const finger = createFinger();
  const tracks = [
    { notes: [...BEATS, { tick: 1200, pitch: 5 }, { tick: 1440, padIndex: 1 }] },
    { notes: [1680], padIndex: 0 },
  ];
  const { editor, listTicks, onsetTimes } = await performSong({ pads: [IMPULSE_PAD, IMPULSE_PAD], tracks }, 3200, [
    [START, startPlayback('replace'), setModes({ padAction: 'erase' })],
    [896, finger.press],
    [2816, finger.release],
    [3072, stopPlayback],
  ]);
  assert.deepEqual([listTicks(0), listTicks(1)], [[0, 1440, 2880], [1680]]);
  assert.deepEqual(onsetTimes, [0, 1440, 1680, 2880]);
  assert.equal(editor.padPlayer.modes.getState().padAction, 'play');
});

test('Erase in Keys removes only the held pitch', async () => {
  const notes = [0, 3, 7].map((pitch) => ({ tick: 480, pitch }));
  const { listNotes } = await performSong({ tracks: [{ notes }] }, 700, [
    [START, startPlayback('overdub'), setModes({ padAction: 'erase', isKeys: true }), createFinger({ pitch: 3 }).press],
  ]);
  assert.deepEqual(
    listNotes().map((note) => note.pitch),
    [0, 7],
  );
});

test('Erase removes nothing outside a take, also when the pad is still held after one', async () => {
  const { listTicks, onsetTimes } = await performSong(FOUR_BEATS, 3200, [
    [START, startPlayback(), setModes({ padAction: 'erase' })],
    [512, createFinger().press],
    [1216, startPlayback('overdub'), createFinger().press],
    [1792, ({ transport }) => transport.stopRecording()],
  ]);
  assert.deepEqual([listTicks(), onsetTimes], [BEATS, [0, 512, 960, 1920, 2880]]);
});

test('any take leaves other tracks and unplayed ticks unchanged, and one Undo restores the song', () => {
  const fingers = [createFinger(), createFinger({ pitch: 7 })];
  const actionArbitrary = fc.constantFrom(
    ...fingers.flatMap(({ press, release }) => [press, [press, release]]),
    ...['replace', 'overdub'].map(startPlayback),
    ...['play', 'repeat', 'erase'].map((padAction) => setModes({ padAction })),
    ...['1/8', '1/32T'].map((repeatRate) => setModes({ repeatRate })),
    ...['1/8T', 'off'].map((grid) => (editor) => editor.commands.setQuantizeGrid(grid)),
    undoEdit,
  );
  const notes = Array.from({ length: 32 }, (_, step) => step * 120);
  const isUnplayed = (tick) => tick < 720 || tick > 2880;
  return fc.assert(
    fc.asyncProperty(fc.array(actionArbitrary, { minLength: 12, maxLength: 12 }), async (actions) => {
      const description = { project: { swing: 66 }, tracks: [{ notes }, { notes, padIndex: 0 }] };
      const { editor, listTicks } = await performSong(description, 3500, [
        [START, startPlayback('replace')],
        ...actions.map((action, index) => [1024 + 128 * index, action]),
        [2624, stopPlayback],
      ]);
      assertValidSong(editor.song.getState());
      assert.deepEqual([listTicks(0).filter(isUnplayed), listTicks(1)], [notes.filter(isUnplayed), notes]);
      editor.history.undoEdit();
      assert.deepEqual([listTicks(0), editor.history.availability.getState().canUndo], [notes, false]);
    }),
    { seed: 1, numRuns: 15 },
  );
});
