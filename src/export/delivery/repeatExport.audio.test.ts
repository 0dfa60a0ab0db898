import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { readFileBytes } from '@/src/storage/files';
import { getExportFilesDirectory } from '@/src/storage/paths';
import { waitForMs } from '@/src/utils/tasks';
import { createTestRenderer, exportSong, repeatExport } from '@/test/support/exportSong';
import { createTestLibrary, forEachWriteFault, relaunchLibrary } from '@/test/support/library';
import { assertClose, assertSignalsClose, createConstant, createNoise } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { prepareChangedFiles, prepareSharedFile } from '../deliverExport';
import { createExportRunner } from '../exportRunner';
import { planRepeat } from './repeatExport';

const SONG = {
  project: {
    bpm: 240,
    lengthBars: 2,
    sections: ['Intro', 'Hook'].map((name, index) => ({ id: name, name, fromBar: index + 1, toBar: index + 1 })),
  },
  pads: [
    { audio: createConstant(0.8, 3000) },
    { audio: createConstant(0.8, 3000), level: 0.5 },
    { audio: createNoise(20_000), muteGroup: 1, tune: 3 },
  ],
  tracks: [
    { name: 'Kick', notes: [0, 3840] },
    { name: 'Snare', notes: [0, 4800] },
    { name: 'Hat', notes: [3600, 4500] },
  ],
};

const changeItem = (items, index, changes) => items.with(index, { ...items[index], ...changes });
const changeProject = (changes) => (song) => ({ ...song, project: { ...song.project, ...changes } });
const changeTrack = (index, changes) => (song) => ({ ...song, tracks: changeItem(song.tracks, index, changes) });
const changePad = (index, changes) => (song) => ({
  ...song,
  kits: changeItem(song.kits, 0, { pads: changeItem(song.kits[0].pads, index, changes) }),
});
const changeLastNote = (index, changes) => (song) => {
  const { id } = song.tracks[index];
  return { ...song, notesByTrackId: { ...song.notesByTrackId, [id]: changeItem(song.notesByTrackId[id], 1, changes) } };
};

async function exportTwice(request, editSong, description = SONG) {
  const library = await createTestLibrary();
  const song = await buildSong(library, description);
  const first = await exportSong(library, song, request);
  return { library, song, first, second: await repeatExport(library, editSong(song), first.job) };
}

const STEMS = { mode: 'stems', includeMix: true };
const listComparisons = ({ files }) => files.map((file) => file.comparison);

test('after one track changes, the other stems keep their gain and bytes, and the changed files share alone', async () => {
  const { library, first, second } = await exportTwice(STEMS, changePad(0, { level: 0.2 }));
  assert.ok(first.job.appliedGain < 1);
  assert.equal(second.job.appliedGain, first.job.appliedGain);
  assert.deepEqual(listComparisons(second), ['changed', 'identical', 'identical', 'changed']);
  assert.deepEqual(second.files[2].bytes, first.files[2].bytes);
  assert.match(await prepareSharedFile(library, second.job, {}), /\/Test_240bpm_Stems_v2\.zip$/);
  const zipPath = await prepareChangedFiles(library, second.job, {});
  assert.deepEqual(Object.keys(unzipSync(await readFileBytes(library.fileSystem, zipPath))), [
    'Test_240bpm_01_Kick.wav',
    'Test_240bpm_Mix.wav',
  ]);
});

test('an earlier gain that would clip is lowered, and every file is then changed', async () => {
  const { second } = await exportTwice(STEMS, changePad(1, { level: 1 }));
  assertClose(second.job.appliedGain, 10 ** (-0.1 / 20) / 1.6, 1e-6);
  assert.deepEqual(listComparisons(second), ['changed', 'changed', 'changed', 'changed']);
});

test('the earlier gain is kept for a mix that passes the ceiling but does not clip', async () => {
  const { first, second } = await exportTwice(STEMS, changePad(1, { level: 0.51 }));
  assert.equal(second.job.appliedGain, first.job.appliedGain);
  assertClose(second.files[3].peak, 0.995, 0.001);
});

test('a kill or a full disk while repeating leaves the earlier job whole', async () => {
  const initialLibrary = await createTestLibrary();
  const song = await buildSong(initialLibrary, { ...SONG, tracks: SONG.tracks.slice(0, 2) });
  const { job, files } = await exportSong(initialLibrary, song, { mode: 'stems', toBar: 1 });
  await forEachWriteFault(
    initialLibrary.fileSystem,
    (library) => repeatExport(library, changePad(0, { level: 0.2 })(song), job),
    async ({ fileSystem, exportJobs }) => {
      for (const { id, state, outputPaths } of exportJobs.getState().items.values()) {
        if (state === 'done') assert.deepEqual(await readFileBytes(fileSystem, outputPaths[1]), files[1].bytes);
        else
          assert.deepEqual([id === job.id, await fileSystem.listDirectory(getExportFilesDirectory(id))], [false, []]);
      }
    },
  );
});

test('a single mix gets the gain of a new export', async () => {
  assert.equal((await exportTwice({}, changePad(0, { level: 0.2 }))).second.job.appliedGain, 1);
});

test('a stem that only gains silence at its end is not marked, and a muted one is named', async () => {
  const editSong = (song) => changeTrack(1, { muted: true })(changeLastNote(2, { tick: 7600 })(song));
  const { second } = await exportTwice(STEMS, editSong);
  assert.deepEqual(listComparisons(second), ['equivalent', 'changed', 'changed']);
  assert.deepEqual(second.job.removedNames, ['Snare']);
  assert.equal(new Set(second.files.map((file) => file.left.length)).size, 1);
});

test('a stem that falls silent in one section is named with that section', async () => {
  const request = { ...STEMS, splitBySection: true, skipSilentStems: true };
  const { second } = await exportTwice(request, changeLastNote(1, { tick: 960 }));
  assert.deepEqual(second.job.removedNames, ['Snare in Hook']);
});

test('a job cannot be deleted while its repeat is running', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, SONG);
  const { job } = await exportSong(library, song, STEMS);
  const runner = createExportRunner(library);
  const { cloneFile } = library.fileSystem;
  library.fileSystem.cloneFile = async (...paths) => {
    await assert.rejects(runner.history.deleteJob(job.id), { code: 'export-in-use' });
    return cloneFile(...paths);
  };
  const repeatedJob = await runner.runJob(await planRepeat(library, song, job), createTestRenderer(library));
  assert.equal(repeatedJob.state, 'done', repeatedJob.error);
  await runner.history.deleteJob(job.id);
  assert.deepEqual([...runner.history.getState().keys()], [repeatedJob.id]);
});

test('an effect return is a named stem, and changes with the tracks that send to it', async () => {
  const tracks = changeItem(changeItem(SONG.tracks, 0, { delaySend: 0.2 }), 2, { reverbSend: 0.5 });
  const request = { ...STEMS, tailMode: 'fixed', tailSeconds: 0.5 };
  const { second } = await exportTwice(request, changePad(2, { level: 0.5 }), { ...SONG, tracks });
  assert.deepEqual(
    second.files.slice(3, 5).map(({ fileName, comparison }) => [fileName, comparison]),
    [
      ['Test_240bpm_FX_Reverb.wav', 'changed'],
      ['Test_240bpm_FX_Delay.wav', 'identical'],
    ],
  );
});

test('a stem keeps its bytes when another track plays more of a sound with a pitch LFO and a silent part', async () => {
  const pad = {
    audio: createNoise(30_000, 1, 0.1).fill(0, 2000, 20_000),
    playMode: 'gate',
    lfo: { target: 'pitch', depth: 0.1 },
  };
  const exportFirstStem = async (durationTicks) => {
    const library = await createTestLibrary();
    const notes = [0, 1].map((padIndex) => ({ tick: 0, padIndex, durationTicks: 600 }));
    const tracks = [{ notes }, { notes: [{ tick: 0, padIndex: 0, durationTicks }] }];
    const song = await buildSong(library, { ...SONG, pads: [pad, { audio: createNoise(9000, 2, 0.1) }], tracks });
    return (await exportSong(library, song, { ...STEMS, bitDepth: 16 })).files[0].bytes;
  };
  assert.ok(Buffer.from(await exportFirstStem(10)).equals(await exportFirstStem(3000)));
});

test('the silent side of a float stem has no negative zero, whatever other tracks play', async () => {
  const library = await createTestLibrary();
  const pads = [{ audio: [createNoise(5000, 1), createNoise(5000, 2)], pan: -1 }];
  const song = await buildSong(library, { ...SONG, pads, tracks: [{ notes: [0] }] });
  const [{ left, right }] = (await exportSong(library, song, { ...STEMS, bitDepth: 32 })).files;
  assert.ok(left.some((value) => value < 0));
  assert.ok(right.every((value) => Object.is(value, 0)));
});

test('a failed clone stops those that have not started', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, { ...SONG, tracks: Array(12).fill({ notes: [0], padIndex: 1 }) });
  const { job } = await exportSong(library, song, STEMS);
  const { cloneFile } = library.fileSystem;
  let cloneCount = 0;
  library.fileSystem.cloneFile = async (...paths) => {
    if (++cloneCount === 1) throw new Error('ENOSPC: no space left on device');
    await waitForMs(5);
    return cloneFile(...paths);
  };
  const plan = await planRepeat(library, song, job);
  assert.equal((await createExportRunner(library).runJob(plan, createTestRenderer(library))).state, 'failed');
  assert.equal(cloneCount, 3);
});

test('versions count up after a relaunch, and deleting a job leaves its repeat complete', async () => {
  const { library: firstLibrary, song, first, second } = await exportTwice(STEMS, changePad(0, { level: 0.2 }));
  const library = await relaunchLibrary(firstLibrary.fileSystem);
  const third = await repeatExport(library, song, library.exportJobs.getState().items.get(first.job.id));
  assert.deepEqual([second.job.version, third.job.version], [2, 3]);
  assert.deepEqual(listComparisons(third), ['identical', 'identical', 'identical', 'identical']);
  await library.exportJobs.deleteItem(first.job.id);
  const zipBytes = await readFileBytes(library.fileSystem, await prepareSharedFile(library, second.job, {}));
  assert.deepEqual(unzipSync(zipBytes)['Test_240bpm_03_Hat.wav'], first.files[2].bytes);
});

test('the range of a repeated or retried job follows the song or its section', async () => {
  const movedHook = { id: 'Hook', name: 'Drop', fromBar: 1, toBar: 3 };
  const editSong = changeProject({ lengthBars: 5, sections: [movedHook] });
  const description = { ...SONG, project: { ...SONG.project, lengthBars: 3 } };
  const cases = [
    [{}, [1, 5]],
    [{ fromBar: 2, toBar: 2 }, [1, 3]],
    [{ sectionId: 'Hook' }, [1, 3]],
    [{ fromBar: 2, toBar: 3 }, [2, 3]],
  ];
  for (const [request, expected] of cases) {
    const { library, song, first, second } = await exportTwice(request, editSong, description);
    const retry = await repeatExport(library, editSong(song), { ...first.job, state: 'cancelled' });
    for (const { job } of [second, retry]) assert.deepEqual([job.fromBar, job.toBar], expected);
    assert.equal(retry.job.version, 1);
  }
  await assert.rejects(exportTwice({ sectionId: 'Intro' }, editSong), { code: 'missing-section' });
});

const EDITS = {
  project: (_, changes) => changeProject(changes),
  track: changeTrack,
  pad: changePad,
  note: changeLastNote,
};
const CHANGES = {
  project: [
    { name: 'Other' },
    { bpm: 240.0001 },
    { swing: 60 },
    { lengthBars: 3 },
    { timeSignature: { num: 8, den: 8 } },
    { reverb: { decaySeconds: 0.3 } },
    { delay: { timeTicks: 240, feedback: 0.2 } },
  ],
  track: [
    { name: 'A/B' },
    { name: 'A:B' },
    { number: 9 },
    { volume: 0.5 },
    { solo: true },
    { pan: 0.4 },
    { filter: -0.5 },
    { reverbSend: 0.3 },
    { delaySend: 0.3 },
    { automation: { volume: [0, 5000].map((tick) => ({ tick, value: tick / 5000 })) } },
  ],
  pad: [
    { name: 'Other' },
    { tune: -24 },
    { level: 1 },
    { pan: -1 },
    { muteGroup: 1 },
    { attackMs: 20 },
    { playMode: 'gate', releaseMs: 30 },
    { voiceMode: 'mono' },
    { loopMode: 'alternate' },
    { filter: { type: 'lowpass', cutoffHz: 900, resonance: 0.5 } },
    { tempoMode: 'repitch', sourceBpm: 200 },
  ],
  note: [{ tick: 7600 }, { velocity: 60 }, { pitch: 5 }, { durationTicks: 900 }, { padIndex: 2 }],
};
const editArbitrary = fc.oneof(
  ...Object.entries(CHANGES).map(([kind, changes]) =>
    fc.tuple(fc.constant(kind), fc.nat(2), fc.constantFrom(...changes)),
  ),
);
const requestArbitrary = fc
  .tuple(
    fc.constantFrom({ bitDepth: 16 }, { bitDepth: 24 }, { bitDepth: 32 }, { format: 'mp3', bitrate: 128 }),
    fc.constantFrom(STEMS, STEMS, { mode: 'stems', stemGrouping: 'pad' }, { loudnessTarget: -9 }),
    fc.record({ tailMode: fc.constantFrom('auto', 'fixed', 'wrap'), splitBySection: fc.boolean() }),
  )
  .map((parts) => Object.assign({ tailSeconds: 0.1 }, ...parts));

test('a reused file never differs from a fresh render', async () => {
  const applyEdits = (song, edits) => edits.reduce((result, [kind, ...rest]) => EDITS[kind](...rest)(result), song);
  const editsArbitrary = fc.array(editArbitrary, { minLength: 1, maxLength: 3 });
  const examples = Object.entries(CHANGES).flatMap(([kind, changes]) =>
    changes.map((change) => [{ ...STEMS, bitDepth: 16, tailMode: 'wrap' }, [], [kind, 0, change]]),
  );
  let reusedCount = 0;
  await fc.assert(
    fc.asyncProperty(requestArbitrary, editsArbitrary, editArbitrary, async (request, initialEdits, edit) => {
      const library = await createTestLibrary();
      const song = applyEdits(await buildSong(library, SONG), initialEdits);
      const { job } = await exportSong(library, song, request);
      const repeated = await repeatExport(library, applyEdits(song, [edit]), job);
      for (const { id } of [job, repeated.job]) await library.fileSystem.deletePath(getExportFilesDirectory(id));
      const fresh = await repeatExport(library, applyEdits(song, [edit]), job);
      assert.ok(!listComparisons(fresh).includes('identical'));
      const hasSends = [...initialEdits, edit].some(([, , changes]) => changes.reverbSend || changes.delaySend);
      for (const [index, { bytes, fileName, stemLabel, left }] of fresh.files.entries()) {
        // An engine sums the inputs of an effect in a varying order, so two fresh renders differ by rounding.
        if (!hasSends || /\d/.test(stemLabel))
          assert.ok(Buffer.from(bytes).equals(repeated.files[index].bytes), fileName);
        else assertSignalsClose(repeated.files[index].left, left, request.format === 'mp3' ? 0.05 : 2 ** -14);
      }
      reusedCount += listComparisons(repeated).filter((comparison) => comparison === 'identical').length;
    }),
    { seed: 2027, examples, numRuns: examples.length + 16, endOnFailure: true },
  );
  assert.ok(reusedCount > 20, `reusedCount ${reusedCount}`);
});
