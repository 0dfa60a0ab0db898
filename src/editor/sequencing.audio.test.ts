import assert from 'node:assert/strict';
import { test } from 'node:test';

import { paintSteps } from '@/src/edits/noteSteps';
import { updateProject } from '@/src/edits/songEdits';
import { explodeTrack } from '@/src/edits/trackEdits';
import { readMidi } from '@/src/formats/midi/readMidi';
import { readFileBytes } from '@/src/storage/files';
import { getExportFilesDirectory } from '@/src/storage/paths';
import { exportSong } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { recordLiveOutput, STEP_FRAMES } from '@/test/support/livePlayback';
import { createImpulse, createNoise, findOnsets, LSB_24, measureMaxDifference } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

const getRelativeOnsets = (values) => findOnsets(values).map((frame, _, onsets) => frame - onsets[0]);

for (const [description, sourceFields, otherFields] of [
  ['an audible track', {}, {}],
  ['a soloed track', { solo: true }, {}],
  ['a track while another is soloed', {}, { solo: true }],
]) {
  test(`exploding ${description} with five pads and a mute group changes the mix by at most 1 LSB`, async () => {
    const library = await createTestLibrary();
    const pads = [0, 1, 2, 3, 4].map((index) => ({
      audio: createNoise(30_000, index),
      muteGroup: index < 3 ? 1 : 0,
      pan: index / 5,
    }));
    const notes = Array.from({ length: 40 }, (_, index) => ({
      tick: (index >> 1) * 240,
      padIndex: (index * 3) % 5,
      velocity: 40 + 2 * index,
    }));
    const tracks = [
      { notes, volume: 0.7, ...sourceFields },
      { notes: [100, 1000], ...otherFields },
    ];
    const song = await buildSong(library, { project: { swing: 60 }, pads, tracks });
    const explodedSong = explodeTrack(song, song.tracks[0].id, library.samples.getState().items);
    const [before] = (await exportSong(library, song)).files;
    const [after] = (await exportSong(library, explodedSong)).files;
    assert.equal(explodedSong.tracks.length, 7);
    for (const channel of ['left', 'right']) assert.ok(measureMaxDifference(after[channel], before[channel]) <= LSB_24);
  });
}

test('a looped section plays edits and their undo on the next pass', async () => {
  const library = await createTestLibrary();
  const project = { timeSignature: { num: 1, den: 4 }, sections: [{ id: 'hook', name: 'Hook', fromBar: 2, toBar: 2 }] };
  const song = await buildSong(library, {
    project,
    pads: [{ audio: createImpulse() }],
    tracks: [{ notes: [120, 960, 2000] }],
  });
  const { left, editor } = await recordLiveOutput(library, song, {
    frameCount: 74 * STEP_FRAMES,
    actions: {
      0: ({ transport }) => {
        transport.setLoopSection('hook');
        return transport.startPlayback();
      },
      [20 * STEP_FRAMES]: ({ song: history }) =>
        history.applyEdit((current) => paintSteps(current, song.tracks[0].id, { padIndex: 0, pitch: 0 }, [1440])),
      [45 * STEP_FRAMES]: ({ song: history }) => history.undoEdit(),
    },
  });
  assert.deepEqual(getRelativeOnsets(left), [0, 24_000, 36_000, 48_000]);
  editor.history.applyEdit((current) => updateProject(current, { lengthBars: 1 }));
  assert.equal(editor.transport.getState().loopSectionId, null);
});

test('the MIDI file of a stems job starts with its range', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, { pads: [{ audio: createImpulse() }], tracks: [{ notes: [0, 4080, 11_520] }] });
  const { job, files } = await exportSong(library, song, { mode: 'stems', includeMidi: true, fromBar: 2, toBar: 3 });
  const { channels } = await readMidi(
    await readFileBytes(library.fileSystem, `${getExportFilesDirectory(job.id)}/Test_120bpm_Bars2-3.mid`),
  );
  assert.deepEqual(
    channels[0].notes.map((note) => note.startTime),
    [240],
  );
  assert.deepEqual(findOnsets(files[0].left), [240 * 25]);
});
