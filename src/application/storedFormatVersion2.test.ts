import assert from 'node:assert/strict';
import { test } from 'node:test';

import decodeWav from '@audio/decode-wav';

import { getTrackNotes } from '@/src/model/song';
import { exportSong, repeatExport } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { assertClose, assertSignalsClose, measureFrequency } from '@/test/support/signals';
import { assertFields, createFixtureReader, listItems } from '@/test/support/storedFixtures';

const fixture = createFixtureReader(2);

const createLane = (...points) => points.map(([tick, value]) => ({ tick, value }));
const loadFixtureSong = ({ projects }) => projects.loadSong(listItems(projects)[0].project.id);

function assertFixtureKit({ samples }, { pads }) {
  assertFields(pads[1], { tune: -24.5, sourceBpm: 125, tempoMode: 'off' });
  assertFields(pads[2], { sourceBpm: 125, tempoMode: 'repitch' });
  assertFields(pads[3], { sourceBpm: 375, tempoMode: 'stretch' });
  const { items } = samples.getState();
  const [hit, tone, chop] = [0, 1, 4].map((index) => items.get(pads[index].layers[0].sampleId));
  assertFields(hit, { name: 'Hit', source: 'recorded', isOneShot: true });
  assertFields(tone, { bpm: 125, loop: { startFrame: 48, endFrame: 1968 } });
  assertFields(chop, { source: 'sliced', chop: { sourceId: chop.parentId, index: 1, cutFrames: [200, 400] } });
  assertFields(items.get(chop.parentId), { name: 'Break', cutFrames: [200, 400] });
}

function assertFixtureValues(library, song) {
  assertFields(song.project, {
    name: 'Métro',
    bpm: 250,
    reverb: { decaySeconds: 0.3 },
    delay: { timeTicks: 240, feedback: 0.5 },
  });
  const [echo, keys, , , chop, sweep] = song.tracks;
  assertFields(echo, { pan: -0.5, filter: 0, reverbSend: 0, delaySend: 0.5, automation: {} });
  assertFields(keys, { pan: 0, filter: -0.25, reverbSend: 0.25, delaySend: 0 });
  assert.deepEqual(
    getTrackNotes(song, keys.id).map((note) => note.pitch),
    [24, 12],
  );
  assert.deepEqual(chop.automation, { volume: createLane([480, 1], [480, 0.5]) });
  assert.deepEqual(sweep.automation, {
    filter: createLane([0, -0.5], [960, 0.5]),
    reverbSend: createLane([0, 0], [960, 0.75]),
    delaySend: createLane([0, 0.25]),
  });
  assertFixtureKit(library, song.kits[0]);
}

/** One tick is 12 frames. "Hit" and the chop are constants of 0.25 and 0.125, and "Tone" is 2,400 frames of 1 kHz. */
async function assertFixtureAudio(library, song) {
  const { files } = await exportSong(library, song, { mode: 'stems', bitDepth: 32 });
  const stems = Object.fromEntries(files.map((file) => [file.name, file]));
  const assertFrequency = (name, startFrame, expected) =>
    assertClose(
      measureFrequency(stems[name].left.subarray(startFrame + 200, startFrame + 1100)),
      expected,
      expected / 200,
    );
  const getEndFrame = (name) => stems[name].left.findLastIndex((value) => value !== 0) + 1;
  const [leftLevel, rightLevel] = [0.25 * 1.3066, 0.25 * 0.5412];

  assertSignalsClose([stems.Echo.left[50], stems.Echo.right[50]], [leftLevel, rightLevel], 1e-4);
  assertSignalsClose([stems.Delay.left[2930], stems.Delay.left[5810]], [leftLevel / 2, leftLevel / 4], 1e-4);
  assertFrequency('Keys', 0, 1000 * 2 ** (-0.5 / 12));
  assertFrequency('Keys', 5760, 1000 * 2 ** (-12.5 / 12));
  assertFrequency('Repitch', 0, 2000);
  assertClose(getEndFrame('Repitch'), 1200, 2);
  assertFrequency('Stretch', 5760, 1000);
  assertClose(getEndFrame('Stretch'), 5760 + 3600, 2);
  assertSignalsClose([stems.Chop.left[100], stems.Chop.left[8740]], [0.125, 0.0625], 1e-4);
}

test('a version 2 project opens at its newest revision and exports its audio', async () => {
  const library = await fixture.openLibrary();
  const song = await loadFixtureSong(library);
  assertFixtureValues(library, song);
  await assertFixtureAudio(library, song);
});

test('a version 2 backup restores and exports its audio', async () => {
  const library = await createTestLibrary();
  const { song } = await fixture.restoreBackup(library);
  assertFixtureValues(library, song);
  await assertFixtureAudio(library, song);
});

test('a version 2 kit opens with its tempo settings and samples', async () => {
  const library = await fixture.openLibrary();
  assertFixtureKit(library, listItems(library.kits)[0]);
});

test('a version 2 export with filters, reverb and delay sounds the same when it is exported again', async () => {
  const library = await fixture.openLibrary();
  const job = listItems(library.exportJobs).find(({ bitDepth }) => bitDepth === 32);
  assertFields(job, { state: 'done', sectionId: 'hook', fromBar: 2, toBar: 2, frameCount: 8160, version: 1 });
  const expected = decodeWav(library.fileSystem.files.get(job.outputPaths[0])).channelData;
  // A stored file that is still current would be copied instead of rendered.
  await library.fileSystem.deletePath(job.outputPaths[0]);
  const [mix] = (await repeatExport(library, await loadFixtureSong(library), job)).files;
  assertSignalsClose(mix.left, expected[0], 1e-3);
  assertSignalsClose(mix.right, expected[1], 1e-3);
});

test('a repeated version 2 export opens with its sections, loudness and comparison', async () => {
  const library = await fixture.openLibrary();
  const [firstJob, job] = listItems(library.exportJobs)
    .filter(({ format }) => format === 'mp3')
    .sort((first, second) => first.version - second.version);
  assertFields(job, {
    loudnessTarget: -20,
    splitBySection: true,
    version: 2,
    previous: { id: firstJob.id, firstJobId: firstJob.id, version: 1, appliedGain: firstJob.appliedGain },
    removedNames: ['Outro'],
  });
  assertSignalsClose([job.master.loudness, job.master.minLimiterGain], [-20, 1], 0.1);
  const [file] = job.files;
  assertFields(file, {
    section: { id: 'intro', name: 'Intro', directoryName: '01_Intro' },
    frameCount: 20160,
    stemKey: null,
    comparison: 'equivalent',
  });
  assert.ok(file.fingerprint && file.fingerprint === firstJob.files[0].fingerprint);
  assertClose(file.levels.loudness, -20, 3);
  assert.equal(library.fileSystem.files.get(job.outputPaths[0]).length, file.byteCount);
});

test('version 2 settings keep their values', async () => {
  const { exportPreferences, exportRange } = await fixture.readSettings();
  assertFields(exportPreferences, { bitDepth: 32, loudnessTarget: -9 });
  assertFields(exportRange, { fromBar: 2, toBar: 2, sectionId: 'hook', splitBySection: true });
});
