import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createNote, insertNote, setTrackNotes, shiftNote } from '@/src/edits/notes';
import { listTrackNames } from '@/src/edits/songEdits';
import { createProject, renameProject } from '@/src/library/projects/manageProjects';
import { getTrackNotes } from '@/src/model/song';
import { createTestCommands } from '@/test/support/editorCommands';
import { createTestLibrary } from '@/test/support/library';
import { buildSong, createTestSong } from '@/test/support/songs';

const addNote =
  (trackIndex, padIndex, tick = 0) =>
  (song) =>
    insertNote(
      song,
      createNote({ trackId: song.tracks[trackIndex].id, tick, padIndex, velocity: 100, durationTicks: 240 }),
    );

test('a track with a default name takes the name of its first sound, in the same undo step', async () => {
  const library = await createTestLibrary();
  const pads = ['Kick', 'Snare'].map((name) => ({ name, audio: new Float32Array(16) }));
  const { history } = createTestCommands(
    library,
    await buildSong(library, { pads, tracks: [{}, {}, { name: 'Mine' }, {}] }),
  );
  for (const edit of [addNote(0, 0), addNote(0, 1), addNote(2, 1), addNote(3, 9), addNote(1, 0)])
    history.applyEdit(edit);
  assert.deepEqual(listTrackNames(history.getState()), ['Kick', 'Kick 2', 'Mine', 'Track 4']);
  history.undoEdit();
  assert.deepEqual(listTrackNames(history.getState()), ['Kick', 'Track 2', 'Mine', 'Track 4']);
});

test('in a large song, edits of every note shorten the undo history and edits of one note do not', async () => {
  const song = createTestSong({ tracks: [{ notes: [...Array(20_000).keys()] }] });
  const trackId = song.tracks[0].id;
  const library = await createTestLibrary();
  function countUndoSteps(edit) {
    const { history } = createTestCommands(library, song);
    for (let count = 0; count < 60; count++) history.applyEdit(edit);
    return history.listValues().length - 1;
  }
  const shiftAll = (value) =>
    setTrackNotes(
      value,
      trackId,
      getTrackNotes(value, trackId).map((note) => shiftNote(note, 1)),
    );
  assert.deepEqual([shiftAll, addNote(0, 1, 10_000)].map(countUndoSteps), [26, 60]);
});

test('a project that is renamed to the name of another gets a number, from the list and from the editor', async () => {
  const library = await createTestLibrary();
  const [first, second, third] = [
    await createProject(library),
    await createProject(library),
    await createProject(library),
  ];
  for (const { project } of [first, first, second]) await renameProject(library, project.id, 'Drop');
  const { commands, history } = createTestCommands(library, third);
  await commands.renameProject('drop');
  const songs = [
    await library.projects.loadSong(first.project.id),
    await library.projects.loadSong(second.project.id),
    history.getState(),
  ];
  assert.deepEqual(
    songs.map(({ project }) => project.name),
    ['Drop', 'Drop 2', 'drop 3'],
  );
});
