import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { replaceKit } from '@/src/edits/songEdits';
import { readMidi } from '@/src/formats/midi/readMidi';
import { createKit } from '@/src/model/kit';
import { createSamplePad } from '@/src/model/pad';
import { getTrackNotes } from '@/src/model/song';
import { getBarTicks } from '@/src/sequencing/ticks';
import { UserError } from '@/src/utils/errors';
import { createRandomGenerator } from '@/src/utils/math';
import { patchState } from '@/src/utils/store';
import { listCommandCases } from '@/test/support/commandCases';
import { createTestCommands } from '@/test/support/editorCommands';
import { createTestLibrary } from '@/test/support/library';
import { createMidiBytes, createNoteEvents } from '@/test/support/midiFiles';
import { createNoise } from '@/test/support/signals';
import { createSimulatedPlayback } from '@/test/support/simulatedPlayback';
import { assertValidSong, songArbitrary } from '@/test/support/songArbitraries';
import { addTestSample } from '@/test/support/songs';

const listNotes = (song) => song.tracks.flatMap(({ id }) => getTrackNotes(song, id));
const createSnapshot = (song) => JSON.parse(JSON.stringify({ ...song, notesByTrackId: listNotes(song) }));

function assertWithinScope(song, editedSong, { parts = [], hasNote = () => false, addsTo, movesBars }) {
  for (const part of ['project', 'kits']) if (!parts.includes(part)) assert.equal(editedSong[part], song[part]);
  const listFixedTracks = ({ tracks }) => tracks.filter(({ id }) => !parts.includes('tracks') && !parts.includes(id));
  assert.deepEqual(listFixedTracks(editedSong), listFixedTracks(song));

  const editedNotes = new Map(listNotes(editedSong).map((note) => [note.id, note]));
  for (const note of listNotes(song)) {
    const editedNote = editedNotes.get(note.id);
    editedNotes.delete(note.id);
    if (editedNote === note || hasNote(note)) continue;
    assert.ok(movesBars && editedNote, 'a note outside the scope must not change');
    const deltaBars = (editedNote.tick - note.tick) / getBarTicks(song.project.timeSignature);
    assert.ok(
      editedNote.tick === 0 || Math.abs(deltaBars - Math.round(deltaBars)) < 1e-9,
      'a note must move by whole bars',
    );
    assert.deepEqual({ ...editedNote, tick: note.tick, origTick: note.origTick }, note);
  }
  for (const { trackId } of editedNotes.values())
    assert.ok([true, trackId].includes(addsTo), 'no note must be added outside the scope');
}

/** Holds one pad and one control of the lane's track through a take of about `tickCount` ticks. */
async function recordTake(editor, { recordMode, padAction, press, startTick, tickCount, lane, laneValue }) {
  const { transport, controls, padPlayer, advanceClock } = createSimulatedPlayback(editor);
  let passedTickCount = 0;
  transport.passedTicks.addListener((range) => (passedTickCount += range.endTick - range.startTick));
  patchState(editor.selection, { trackId: lane.trackId });
  patchState(padPlayer.modes, { padAction });
  transport.seekToTick(startTick);
  await transport.startPlayback(recordMode);
  while (passedTickCount === 0) advanceClock();
  const heldPad = padPlayer.pressPad(press);
  controls.moveControl({ scope: 'track', ...lane }, laneValue);
  while (passedTickCount < tickCount) advanceClock();
  transport.stopPlayback();
  heldPad.release();
  controls.releaseControl();
}

test('any sequence of commands keeps the song valid, stays in its scope, can be undone and survives a reload', async () => {
  const library = await createTestLibrary();
  const sample = await addTestSample(library, createNoise(4000));
  const kit = createKit(
    'Drums',
    'user',
    [0, 1, 2].map((padIndex) => createSamplePad(padIndex, sample)),
  );
  const midiSequence = await readMidi(
    createMidiBytes([[36, 38].map((noteNumber) => createNoteEvents({ noteNumber }))]),
  );

  async function runCommand(editor, seed) {
    const { history } = editor;
    const commands = {
      ...editor.commands,
      applyEdit: history.applyEdit,
      recordTake: (take) => recordTake(editor, take),
    };
    const song = history.getState();
    const getRandom = createRandomGenerator(seed);
    const cases = listCommandCases(
      song,
      { sample, samples: library.samples.getState().items, kit, midiSequence },
      getRandom,
    );
    const [name, commandArguments, scope] = cases[Math.floor(getRandom() * cases.length)];
    try {
      await commands[name](...commandArguments);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      return assert.equal(history.getState(), song, `${name} must change nothing when it throws`);
    }
    history.endGesture();
    const editedSong = history.getState();
    assert.doesNotThrow(() => assertWithinScope(song, editedSong, scope), name);
    assertValidSong(editedSong);
    assert.equal(
      new Set(editedSong.tracks.map((track) => track.name)).size,
      editedSong.tracks.length,
      `${name} must keep track names unique`,
    );
    assert.ok(editedSong === song || history.listValues().at(-2) === song, `${name} must be one undo step`);
  }

  const seedsArbitrary = fc.array(fc.noBias(fc.noShrink(fc.nat())), { maxLength: 40, size: 'max' });
  await fc.assert(
    fc.asyncProperty(songArbitrary, seedsArbitrary, async (song, seeds) => {
      const editor = createTestCommands(library, replaceKit(song, song.project.kitId, kit));
      const { history } = editor;
      const initialSnapshot = createSnapshot(history.getState());
      for (const seed of seeds) await runCommand(editor, seed);

      await library.projects.saveSong(history.getState());
      assert.deepEqual(
        createSnapshot(await library.projects.loadSong(song.project.id)),
        createSnapshot(history.getState()),
      );
      await library.projects.deleteProject(song.project.id);
      while (history.availability.getState().canUndo) history.undoEdit();
      assert.deepEqual(createSnapshot(history.getState()), initialSnapshot);
    }),
    { seed: 1, numRuns: 80, endOnFailure: true },
  );
});
