import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { getTrackNotes } from '@/src/model/song';
import { getStep, listSteps } from '@/src/sequencing/gridSteps';
import { createSwingMapping } from '@/src/sequencing/swing';
import { getSongTicks } from '@/src/sequencing/ticks';
import { assertValidSong, listTicks, songArbitrary } from '@/test/support/songArbitraries';
import { createTestSong } from '@/test/support/songs';

import { createNoteClip, getRepeatTick, pasteNotes } from './noteClips';
import {
  countNotesPastEnd,
  extendSongToLastNote,
  getMoveDelta,
  moveNote,
  offsetNotes,
  replaceNotes,
  resizeNotes,
  upsertNotes,
} from './noteEdits';
import { createNote, insertNote } from './notes';
import { createStepNote, getStepNotes, paintSteps } from './noteSteps';
import { getMeanGridDistance, quantizeNotes, unquantizeNotes } from './quantize';
import { updateProject } from './songEdits';

const PARAMETERS = { seed: 1, numRuns: 300 };
const createSong = (notes, project = {}) => createTestSong({ project, tracks: [{ notes }] });
const getNotes = (song) => getTrackNotes(song, song.tracks[0].id);
const saveNotes = (song, notes) => upsertNotes(song, song.tracks[0].id, notes);
const quantizeSong = (song, strength) => saveNotes(song, quantizeNotes(song.project, getNotes(song), strength));
const unquantizeSong = (song) => saveNotes(song, unquantizeNotes(song.project, getNotes(song)));
const listSoundingTicks = (song) =>
  getNotes(song).map(({ tick, bypassSwing }) =>
    Math.round(bypassSwing ? tick : createSwingMapping(song.project).applySwing(tick)),
  );
const listPitches = (song) =>
  getNotes(song)
    .map(({ pitch }) => pitch)
    .sort((first, second) => first - second);
const FIRST_ROW = { padIndex: 0, pitch: null };
const FIRST_BAR = { fromBar: 1, toBar: 1 };
const CHORD = [0, 3, 7].map((pitch) => ({ tick: 10, pitch }));

/** Pastes all notes at `stepTick`, or without one duplicates them. */
function pasteAll(song, bars, stepTick) {
  const clip = createNoteClip(song.project, getNotes(song), bars);
  return pasteNotes(song, song.tracks[0].id, clip, stepTick ?? getRepeatTick(song.project, clip)).song;
}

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
  const indexNotes = (song) => new Map(getNotes(song).map((note) => [note.id, { ...note, bypassSwing: null }]));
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

test('under swing, notes quantized to triplets sound on the triplet grid, and as played when unquantized', () => {
  const song = createSong([10, 300, 620], { swing: 66, quantize: '1/8T' });
  assert.deepEqual(listSoundingTicks(quantizeSong(song, 1)), [0, 320, 640]);
  assert.deepEqual(listSoundingTicks(unquantizeSong(quantizeSong(song, 1))), listSoundingTicks(song));
});

test('quantizing to the swing grid makes triplets swing, and quantizing to a finer grid changes no swing', () => {
  const notes = [240, { tick: 1080, bypassSwing: true }, { tick: 2240, bypassSwing: true }];
  const quantizeTo = (quantize, count) =>
    listSoundingTicks(quantizeSong(createSong(notes.slice(0, count), { swing: 75, quantize }), 1));
  assert.deepEqual(quantizeTo('1/16', 3), [360, 960, 2280]);
  assert.deepEqual(quantizeTo('1/32', 2), [360, 1080]);
});

test('a copy of a note that wrapped at the loop end is unquantized by its played offset only', () => {
  const song = pasteAll(createSong([{ tick: 0, origTick: 15_280 }]), null, 1440);
  assert.deepEqual(listTicks(unquantizeSong(song)), [1360, 15_280]);
  assert.deepEqual(listTicks(unquantizeSong(updateProject(song, { lengthBars: 88 }))), [0, 1360]);
});

test('painting keeps a note that is near a step', () => {
  const song = createSong([230, { tick: 480, padIndex: 1 }]);
  assert.deepEqual(listTicks(paintSteps(song, song.tracks[0].id, FIRST_ROW, [0, 240, 480])), [0, 230, 480, 480]);
});

test('triplets and painted rolls bypass swing, and a single step on a fine grid does not', () => {
  const paintGrid = (quantize, ticks) => {
    const song = createSong([240], { swing: 75, quantize });
    return listSoundingTicks(paintSteps(song, song.tracks[0].id, FIRST_ROW, ticks));
  };
  assert.deepEqual(paintGrid('1/32', [0, 120, 240, 360]), [0, 120, 240, 360]);
  assert.deepEqual(paintGrid('1/16', [480, 720]), [360, 480, 840]);
  const enterNote = (quantize) => createStepNote(createSong([], { quantize }).project, '', FIRST_ROW, 0);
  assert.deepEqual([enterNote('1/8T').bypassSwing, enterNote('1/32').bypassSwing], [true, false]);
});

test('snares on 2 and 4 stay on 2 and 4 when they are pasted into another bar or duplicated', () => {
  const song = createSong([970, 2870]);
  for (const [bars, stepTick] of [
    [FIRST_BAR, 3840],
    [FIRST_BAR, 4320],
    [FIRST_BAR],
    [null, 3840],
    [null, 4800],
    [null],
  ]) {
    assert.deepEqual(listTicks(pasteAll(song, bars, stepTick)), [970, 2870, 4810, 6710]);
  }
  assert.deepEqual(listTicks(pasteAll(createSong([960]), FIRST_BAR)), [960, 4800]);
  assert.deepEqual(listTicks(pasteAll(createSong([960]), null, 3840)), [960, 3840]);
});

test('a chord survives recording, quantize and a paste onto itself', () => {
  const song = createSong(CHORD);
  const recordPitch = (value, pitch) => insertNote(value, createNote({ ...getNotes(song)[0], pitch }));
  assert.deepEqual(listPitches(pasteAll(quantizeSong([3, 10].reduce(recordPitch, song), 1), null, 0)), [0, 3, 7, 10]);
});

test('transposing steps over the other notes of a chord, keeps the played timing and stops at the limit', () => {
  const song = quantizeSong(createSong([...CHORD, { tick: 10, pitch: 4 }]), 1);
  const transposeThird = (semitones) => offsetNotes(song, song.tracks[0].id, [getNotes(song)[1]], { semitones });
  assert.deepEqual(listPitches(transposeThird(1)), [0, 4, 5, 7]);
  assert.deepEqual(listTicks(unquantizeSong(transposeThird(1))), [10, 10, 10, 10]);
  assert.equal(transposeThird(22), song);
});

test('notes that quantizing stacked move as their loudest note', () => {
  const song = quantizeSong(
    createSong(
      [
        { tick: 240, velocity: 60 },
        { tick: 480, velocity: 90 },
      ],
      { quantize: '1/8' },
    ),
    1,
  );
  const movedSong = offsetNotes(song, song.tracks[0].id, getNotes(song), { stepCount: 1 });
  assert.deepEqual(
    getNotes(movedSong).map(({ tick, velocity }) => [tick, velocity]),
    [[960, 90]],
  );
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
  const movedNote = moveNote(song.project, note, getMoveDelta(song.project, [note], 450));
  assert.deepEqual(getNotes(replaceNotes(song, note.trackId, [note], [movedNote])), [
    { ...note, tick: 480, origTick: 480 },
  ]);
});

test('a note just before its step moves to the first step of the song, and no further than the last', () => {
  const song = createSong([230]);
  const { project } = song;
  const [note] = getNotes(song);
  assert.deepEqual(
    [-99_000, 99_000].map((ticks) => moveNote(project, note, getMoveDelta(project, [note], ticks)).tick),
    [0, getSongTicks(project) - 250],
  );
  assert.equal(getNotes(offsetNotes(song, note.trackId, [note], { stepCount: -1 }))[0].tick, 0);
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
        notes.map((note) => moveNote(project, note, deltaTicks)),
      );
      const resizedSong = saveNotes(song, resizeNotes(project, notes, notes[0], ticks));
      for (const editedSong of [movedSong, resizedSong]) {
        assertValidSong(editedSong);
        assert.equal(getNotes(editedSong).length, getNotes(song).length);
        assert.equal(countNotesPastEnd(editedSong), countNotesPastEnd(song));
      }
      const paste = pasteNotes(
        song,
        song.tracks.at(-1).id,
        createNoteClip(project, notes),
        getStep(project, Math.abs(ticks)).startTick,
      );
      assertValidSong(paste.song);
      assert.ok(paste.copies.every((note) => note.tick < getSongTicks(paste.song.project)));
    }),
    PARAMETERS,
  );
});

test('a repeat starts whole beats or whole bars later', () => {
  const { project } = createSong([]);
  const getTick = (ticks) => getRepeatTick(project, createNoteClip(project, getNotes(createSong(ticks))));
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
