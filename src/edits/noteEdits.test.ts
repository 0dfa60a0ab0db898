import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { getTrackNotes } from '@/src/model/song';
import { getStep, listSteps } from '@/src/sequencing/gridSteps';
import { getSongTicks } from '@/src/sequencing/ticks';
import { assertValidSong, listTicks, songArbitrary } from '@/test/support/songArbitraries';
import { createTestSong } from '@/test/support/songs';

import {
  countNotesPastEnd,
  extendSongToLastNote,
  getMoveDelta,
  getRepeatTick,
  getStepNotes,
  moveNote,
  overwriteNotes,
  pasteNotes,
  resizeNotes,
  setSteps,
  upsertNotes,
} from './noteEdits';
import { getMeanGridDistance, quantizeNotes, unquantizeNotes } from './quantize';
import { updateProject } from './songEdits';

const PARAMETERS = { seed: 1, numRuns: 300 };
const createSong = (notes, project = {}) => createTestSong({ project, tracks: [{ notes }] });
const getNotes = (song) => getTrackNotes(song, song.tracks[0].id);
const saveNotes = (song, notes) => upsertNotes(song, song.tracks[0].id, notes);
const quantizeSong = (song, strength) => saveNotes(song, quantizeNotes(song.project, getNotes(song), strength));
const unquantizeSong = (song) => saveNotes(song, unquantizeNotes(getNotes(song)));

test('quantize at 50 % moves tick 990 to 975, then 967.5, and unquantize gives 990', () => {
  const once = quantizeSong(createSong([990]), 0.5);
  const twice = quantizeSong(once, 0.5);
  assert.deepEqual(
    [once, twice, unquantizeSong(twice)].flatMap((song) => listTicks(song)),
    [975, 967.5, 990],
  );
});

test('a note that is quantized to the end of the song wraps to its start', () => {
  const song = quantizeSong(createSong([480, 3800], { lengthBars: 1 }), 1);
  assert.deepEqual(
    [listTicks(song), listTicks(unquantizeSong(song))],
    [
      [0, 480],
      [480, 3800],
    ],
  );
});

test('any series of quantize passes approaches the grid and is reversed by unquantize', () => {
  const strengthsArbitrary = fc.array(
    fc.nat(20).map((value) => value / 20),
    { maxLength: 5 },
  );
  const indexNotes = (song) => new Map(getNotes(song).map((note) => [note.id, note]));
  fc.assert(
    fc.property(songArbitrary, strengthsArbitrary, (song, strengths) => {
      const quantizedSong = strengths.reduce(quantizeSong, song);
      const getDistance = (value) => getMeanGridDistance(song.project, getNotes(value));
      const expectedDistance = strengths.reduce((distance, strength) => distance * (1 - strength), getDistance(song));
      assertValidSong(quantizedSong);
      assert.ok(Math.abs(getDistance(quantizedSong) - expectedDistance) < 1e-6);
      assert.deepEqual(indexNotes(unquantizeSong(quantizedSong)), indexNotes(song));
    }),
    PARAMETERS,
  );
});

test('painting keeps a note that is near a step, and erasing removes it', () => {
  const song = createSong([230, { tick: 480, padIndex: 1 }]);
  const paintSteps = (value, isOn) => setSteps(value, song.tracks[0].id, 0, [0, 240, 480], isOn);
  assert.deepEqual(listTicks(paintSteps(song, true)), [0, 230, 480, 480]);
  assert.deepEqual(listTicks(paintSteps(paintSteps(song, true), false)), [480]);
});

test('a note entered on a triplet grid bypasses swing', () => {
  const song = createSong([], { quantize: '1/8T' });
  const [note] = getNotes(setSteps(song, song.tracks[0].id, 0, [320], true));
  assert.deepEqual([note.bypassSwing, note.durationTicks], [true, 320]);
});

test('every note belongs to exactly one step', () => {
  fc.assert(
    fc.property(songArbitrary, (song) => {
      const steps = listSteps(song.project, { startTick: 0, endTick: 62_000 });
      assert.deepEqual(
        steps.flatMap(({ startTick }) => getStepNotes(song.project, getNotes(song), startTick)),
        getNotes(song),
      );
    }),
    PARAMETERS,
  );
});

test('a move resets origTick and replaces the note that it lands on', () => {
  const song = createSong([{ tick: 0, origTick: 20, velocity: 5 }, 480]);
  const [note] = getNotes(song);
  const movedNote = moveNote(song.project, note, getMoveDelta(song.project, [note], 450), 0);
  assert.deepEqual(getNotes(overwriteNotes(song, note.trackId, [movedNote])), [{ ...note, tick: 480, origTick: 480 }]);
});

test('move, resize and paste keep the song valid and its notes audible', () => {
  fc.assert(
    fc.property(songArbitrary, fc.integer({ min: -70_000, max: 70_000 }), (song, ticks) => {
      const { project } = song;
      const notes = getNotes(song).filter((note, index) => index % 2 === 0 && note.tick < getSongTicks(project));
      fc.pre(notes.length > 0);
      const deltaTicks = getMoveDelta(project, notes, ticks);
      const movedSong = saveNotes(
        song,
        notes.map((note) => moveNote(project, note, deltaTicks, note.padIndex)),
      );
      const resizedSong = saveNotes(song, resizeNotes(project, notes, notes[0], ticks));
      for (const editedSong of [movedSong, resizedSong]) {
        assertValidSong(editedSong);
        assert.equal(getNotes(editedSong).length, getNotes(song).length);
        assert.equal(countNotesPastEnd(editedSong), countNotesPastEnd(song));
      }
      const paste = pasteNotes(song, song.tracks.at(-1).id, notes, getStep(project, Math.abs(ticks)).startTick);
      assertValidSong(paste.song);
      assert.ok(paste.copies.every((note) => note.tick < getSongTicks(paste.song.project)));
    }),
    PARAMETERS,
  );
});

test('a repeat starts whole beats or whole bars later', () => {
  const getTick = (ticks) => getRepeatTick(createSong([]).project, getNotes(createSong(ticks)));
  assert.deepEqual(
    [
      [0, 240],
      [960, 2880],
      [0, 3600],
      [950, 4000],
    ].map(getTick),
    [960, 4800, 3840, 4800],
  );
});

test('a shorter song or bar keeps its notes and counts those past the end', () => {
  const song = updateProject(createSong([0, 3000, 3840, 9000]), { lengthBars: 1 });
  assert.equal(countNotesPastEnd(song), 2);
  assert.equal(countNotesPastEnd(updateProject(song, { timeSignature: { num: 3, den: 4 } })), 3);
  assert.equal(extendSongToLastNote(song).project.lengthBars, 3);
});
