import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createNote, insertNote, setTrackNotes } from '@/src/edits/notes';
import { updateProject, updateTrack } from '@/src/edits/songEdits';
import { getTrackNotes } from '@/src/model/song';
import { updatePad } from '@/test/support/padEdits';
import {
  FRAMES_PER_TICK,
  IMPULSE_PAD,
  performSong,
  START,
  START_FRAME,
  startPlayback,
} from '@/test/support/performance';
import { assertConstant, createConstant, createImpulse } from '@/test/support/signals';

const applyEdit = (edit) => (editor) => editor.history.applyEdit(edit);
const editTrack = (changes, index = 0) => applyEdit((song) => updateTrack(song, song.tracks[index].id, changes));
const editPad = (changes) => applyEdit((song) => updatePad(song, song.project.kitId, 0, changes));
const editNotes = (mapNotes) =>
  applyEdit((song) => setTrackNotes(song, song.tracks[0].id, mapNotes(getTrackNotes(song, song.tracks[0].id))));
const addNote = (tick) =>
  applyEdit((song) =>
    insertNote(song, createNote({ trackId: song.tracks[0].id, tick, padIndex: 0, velocity: 127, durationTicks: 1 })),
  );
const useSecondSound = applyEdit((song) =>
  updatePad(song, song.project.kitId, 0, { layers: song.kits[0].pads[1].layers }),
);

const CASES = [
  ['unmuting a track', { tracks: [{ notes: [960], muted: true }] }, editTrack({ muted: false }), { 960: 127 }],
  ['ending a solo', { tracks: [{ notes: [960] }, { solo: true }] }, editTrack({ solo: false }, 1), { 960: 127 }],
  ['unmuting a pad', { pads: [{ ...IMPULSE_PAD, muted: true }] }, editPad({ muted: false }), { 960: 127 }],
  ['muting and unmuting', {}, [editTrack({ muted: true }), editTrack({ muted: false })], { 960: 127 }],
  ['adding a note', {}, addNote(720), { 720: 127, 960: 127 }],
  ['deleting a note', {}, editNotes(() => []), {}],
  ['undoing a deletion', {}, [editNotes(() => []), ({ history }) => history.undoEdit()], { 960: 127 }],
  ['moving a note', {}, editNotes(([note]) => [{ ...note, tick: 840 }]), { 840: 127 }],
  ['changing a velocity', {}, editNotes(([note]) => [{ ...note, velocity: 50 }]), { 960: 50 }],
  ['changing a sound', { pads: [IMPULSE_PAD, { audio: createImpulse(1) }] }, useSecondSound, { 960: 254 }],
  [
    'adding a note that swing delays past the playhead',
    { project: { swing: 75, swingGrid: '1/8' } },
    addNote(480),
    { 720: 127, 960: 127 },
  ],
];

for (const [name, description, actions, expectedVelocitiesByTick] of CASES) {
  test(`${name} inside the lookahead is heard in the same pass`, async () => {
    const { onsetTimes, onsetVelocities } = await performSong({ tracks: [{ notes: [960] }], ...description }, 1300, [
      [START, startPlayback()],
      [512, actions],
    ]);
    assert.deepEqual(onsetTimes, Object.keys(expectedVelocitiesByTick).map(Number));
    assert.deepEqual(onsetVelocities, Object.values(expectedVelocitiesByTick));
  });
}

test('a note that is deleted inside the lookahead chokes nothing', async () => {
  const pads = [{ audio: createConstant(0.25, 30_000), voiceMode: 'mono' }];
  const { left } = await performSong({ pads, tracks: [{ notes: [0, 960] }] }, 1300, [
    [START, startPlayback()],
    [768, editNotes(([note]) => [note])],
  ]);
  assertConstant(left.subarray(START_FRAME, START_FRAME + 1200 * FRAMES_PER_TICK), 0.25);
});

const sections = [{ id: 'intro', name: 'Intro', fromBar: 1, toBar: 1 }];
const loopSection = (sectionId) => (editor) => editor.transport.setLoopSection(sectionId);

for (const [name, initialActions, action, expectedVelocities] of [
  ['looping a section', [], loopSection('intro'), [10, 10]],
  ['leaving a loop', [loopSection('intro')], loopSection(null), [10, 20]],
  ['shortening the song', [], applyEdit((song) => updateProject(song, { lengthBars: 1 })), [10, 10]],
]) {
  test(`${name} just before the bar line takes effect on that line`, async () => {
    const project = { lengthBars: 2, timeSignature: { num: 1, den: 4 }, sections };
    const notes = [0, 1].map((bar) => ({ tick: bar * 960, velocity: 10 + 10 * bar }));
    const { onsetTimes, onsetVelocities } = await performSong({ project, tracks: [{ notes }] }, 1800, [
      [START, initialActions, startPlayback()],
      [768, action],
    ]);
    assert.deepEqual([onsetTimes, onsetVelocities], [[0, 960], expectedVelocities]);
  });
}
