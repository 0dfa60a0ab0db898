import assert from 'node:assert/strict';
import { test } from 'node:test';

import { strToU8, zipSync } from 'fflate';

import { createNote, insertNote } from '@/src/edits/notes';
import { restoreProjectBackup } from '@/src/library/backups/projectBackup';
import { getSampleIds } from '@/src/model/kit';
import { getTrackNotes } from '@/src/model/song';
import { openSettingsStore } from '@/src/settings/settingsStore';
import { readFileBytes } from '@/src/storage/files';
import { readImportReport } from '@/src/storage/importReports';
import { openDownloadQueue } from '@/src/store/downloads/downloadQueue';
import { createMemoryKeyValueStore } from '@/test/fakes/deviceServices';
import { decodeStereo } from '@/test/support/decodeAudio';
import { exportSong, repeatExport } from '@/test/support/exportSong';
import { addPickedFiles, getSampleNamesByPad } from '@/test/support/kitFiles';
import { createTestLibrary, forEachWriteFault, readSampleChannels } from '@/test/support/library';
import { assertSignalsClose, createConstant, LSB_24 } from '@/test/support/signals';
import { assertFields, createFixtureReader, listItems } from '@/test/support/storedFixtures';

const fixture = createFixtureReader(1);

/** One tick is 12 frames. Swing moves tick 120 to 180 and tick 247.5 to 251.25. */
function createExpectedChannel(keysLevel) {
  const channel = new Float32Array(5760);
  for (const frame of [0, 2160]) channel.fill(0.25, frame, frame + 100);
  for (const frame of [3015, 3840]) channel.fill(keysLevel, frame, frame + 100);
  return channel;
}

async function assertFixtureSong(library, song) {
  assertFields(song.project, {
    name: 'Café',
    bpm: 250,
    timeSignature: { num: 1, den: 16 },
    swing: 75,
    quantize: '1/32T',
    swingGrid: '1/32',
    lengthBars: 2,
    sections: [
      { id: 'intro', name: 'Intro', fromBar: 1, toBar: 1 },
      { id: 'hook', name: 'Hook', fromBar: 2, toBar: 2 },
    ],
  });
  assert.deepEqual(
    song.tracks.map(({ number, name, volume, muted }) => [number, name, volume, muted]),
    [
      [1, 'Drums', 1, false],
      [2, 'Keys', 0.5, false],
      [3, 'Muted', 1, true],
    ],
  );
  assert.deepEqual(
    song.tracks
      .flatMap(({ id }) => getTrackNotes(song, id))
      .map((note) => [note.tick, note.origTick, note.padIndex, note.velocity, note.durationTicks, note.bypassSwing]),
    [
      [0, 0, 0, 127, 240, false],
      [120, 120, 0, 127, 240, false],
      [247.5, 255, 1, 127, 30, false],
      [320, 320, 1, 127, 240, true],
      [60, 60, 0, 90, 240, false],
    ],
  );
  assertFields(song.kits[0].pads[63], {
    name: 'Drone',
    tune: -1.5,
    level: 0.5,
    pan: 0.25,
    attackMs: 5,
    releaseMs: 80,
    filter: { type: 'lowpass', cutoffHz: 900, resonance: 0.5 },
    lfo: { shape: 'saw', rateHz: 2, sync: '1/8T', target: 'cutoff', depth: 0.75 },
    loopMode: 'alternate',
    loopStart: 10,
    loopEnd: 90,
    muted: true,
    muteGroup: 1,
    playMode: 'gate',
    voiceMode: 'mono',
  });
  const [mix] = (await exportSong(library, song)).files;
  assertSignalsClose(mix.left, createExpectedChannel(0.125), LSB_24);
  assertSignalsClose(mix.right, createExpectedChannel(-0.125), LSB_24);
}

test('a version 1 project opens at its newest revision and exports its audio', async () => {
  const library = await fixture.openLibrary();
  const [{ project }] = listItems(library.projects);
  await assertFixtureSong(library, await library.projects.loadSong(project.id));
});

test('a version 1 backup restores and exports its audio', async () => {
  const library = await createTestLibrary();
  await assertFixtureSong(library, (await fixture.restoreBackup(library)).song);
});

test('a kill during the first save of a version 1 project leaves it whole', async () => {
  const { fileSystem, projects } = await fixture.openLibrary();
  const [{ project }] = listItems(projects);
  const storedSong = await projects.loadSong(project.id);
  const note = createNote({
    trackId: storedSong.tracks[0].id,
    tick: 7,
    padIndex: 0,
    velocity: 9,
    durationTicks: 5,
    pitch: 3,
  });
  await forEachWriteFault(
    fileSystem,
    async (library) => library.projects.saveSong(insertNote(await library.projects.loadSong(project.id), note)),
    async (library, hasSucceeded) => {
      const song = await library.projects.loadSong(project.id);
      const hasNote = hasSucceeded || getTrackNotes(song, note.trackId).length === 3;
      assert.deepEqual(song, hasNote ? insertNote(storedSong, note) : storedSong);
    },
  );
});

test('a backup of a newer version asks for an update, whatever its notes look like', async () => {
  const library = await createTestLibrary();
  const manifest = strToU8('{"noteEvents":[{"beat":1},{"beat":2}],"schemaVersion":3}');
  const [file] = addPickedFiles(library, { 'backup.chopwax': zipSync({ 'manifest.json': manifest }) });
  await assert.rejects(restoreProjectBackup(library, file), { code: 'newer-version', message: /Update the app/ });
});

test('a version 1 kit opens with its report, audio and peaks', async () => {
  const library = await fixture.openLibrary();
  const [kit] = listItems(library.kits);
  const [sampleId] = getSampleIds([kit]);
  assert.deepEqual([kit.name, kit.source, getSampleNamesByPad(library, kit)], ['Pack', 'imported', { 0: ['rim'] }]);
  assert.match((await readImportReport(library.fileSystem, kit.id)).skippedFiles[0], /^“broken.wav”/);
  assert.deepEqual(await readSampleChannels(library, sampleId), [createConstant(0.125, 64)]);
  assert.deepEqual(
    await library.samples.readPeaks(library.samples.getState().items.get(sampleId)),
    Float32Array.of(0.125),
  );
});

test('a version 1 export job opens with its file', async () => {
  const library = await fixture.openLibrary();
  const [job] = listItems(library.exportJobs);
  assertFields(job, {
    state: 'done',
    mode: 'mix',
    format: 'wav',
    bitDepth: 16,
    fromBar: 1,
    toBar: 1,
    frameCount: 2880,
  });
  const { left } = decodeStereo(await readFileBytes(library.fileSystem, job.outputPaths[0]));
  assertSignalsClose(left, createExpectedChannel(0).subarray(0, 2880), 2 ** -15);
});

test('a version 1 export job can be exported again or retried', async () => {
  const library = await fixture.openLibrary();
  const [storedJob] = listItems(library.exportJobs);
  const song = await library.projects.loadSong(storedJob.projectId);
  assert.equal(storedJob.files[0].frameCount, 2880);
  for (const [state, version] of Object.entries({ done: 2, failed: 1 })) {
    const { job, files } = await repeatExport(library, song, { ...storedJob, state });
    assertFields(job, { version, bitDepth: 16, fromBar: 1, toBar: 1, loudnessTarget: null });
    assertSignalsClose(files[0].left, createExpectedChannel(0).subarray(0, 2880), 2 ** -15);
  }
});

test('the Song preset of version 1 settings gets its loudness target, unless that was turned off', async () => {
  for (const [fields, expected] of [
    [{}, -14],
    [{ loudnessTarget: null }, null],
    [{ format: 'wav' }, null],
  ]) {
    const text = JSON.stringify({ exportPreferences: { mode: 'mix', format: 'mp3', tailMode: 'auto', ...fields } });
    const settings = await openSettingsStore(createMemoryKeyValueStore(new Map([['chopwax.settings', text]])));
    assert.equal(settings.getState().exportPreferences.loudnessTarget, expected);
  }
});

test('a version 1 take that ends inside a frame is recovered', async () => {
  const library = await fixture.openLibrary();
  const sample = listItems(library.samples).find(({ source }) => source === 'recorded');
  assertFields(sample, { name: 'Recovered recording', sampleRate: 48000 });
  assert.deepEqual(await readSampleChannels(library, sample.id), [createConstant(0.75, 200)]);
});

test('a version 1 download opens paused', async () => {
  const download = (await openDownloadQueue(await fixture.openLibrary())).getState().get('test_pack');
  assertFields(download, { state: 'paused', bytesDone: 1200 });
  assertFields(download.pack, { name: 'Test pack', sizeBytes: 5000, version: 3 });
});

test('version 1 settings keep their values', async () => {
  const settings = await fixture.readSettings();
  assertFields(settings, {
    isMetronomeEnabled: false,
    countInBars: 2,
    isHapticsEnabled: false,
    isFullLevel: true,
    latencyOffsetMs: 35,
  });
  assertFields(settings.exportPreferences, {
    mode: 'stems',
    format: 'wav',
    bitDepth: 16,
    bitrate: 192,
    sampleRate: 44100,
    tailMode: 'fixed',
    tailSeconds: 4,
    stemGrouping: 'pad',
    includeMix: true,
    includeMidi: true,
    skipSilentStems: true,
    preventClipping: false,
  });
});
