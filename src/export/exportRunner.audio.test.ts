import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFailingMp3Encoder } from '@/test/fakes/failingMp3Encoder';
import { createFaultyFileSystem } from '@/test/fakes/faultyFileSystem';
import { createMemoryFileSystem } from '@/test/fakes/memoryFileSystem';
import { createTestRenderer, exportSong } from '@/test/support/exportSong';
import { createTestLibrary, forEachWriteFault } from '@/test/support/library';
import { createNoise } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { createExportRunner } from './exportRunner';
import { planExport } from './planExport';

const noisePad = { audio: createNoise(4000), tune: 1 };
const TWO_TRACKS = {
  project: { lengthBars: 1 },
  pads: [noisePad, { audio: createNoise(100) }],
  tracks: [{ notes: [0] }, { notes: [960] }],
};

const listOutputPaths = ({ fileSystem }) =>
  [...fileSystem.files.keys()].filter((path) => /^temporary|\/files\//.test(path));

async function runJob(library, song, request, runner = createExportRunner(library)) {
  return runner.runJob(await planExport(library, song, request), createTestRenderer(library));
}

test('a job is stored as queued, rendering and done', async () => {
  const library = await createTestLibrary();
  const states = [];
  library.exportJobs.subscribe(() =>
    states.push(...[...library.exportJobs.getState().items.values()].map((job) => job.state)),
  );
  await exportSong(library, await buildSong(library, TWO_TRACKS));
  assert.deepEqual(states, ['queued', 'rendering', 'done']);
  assert.equal(library.fileSystem.openHandleCount, 0);
});

test('a kill or a full disk at any write step leaves all files or none, and a retry works', async () => {
  const initialLibrary = await createTestLibrary();
  const song = await buildSong(initialLibrary, { ...TWO_TRACKS, pads: [TWO_TRACKS.pads[1], TWO_TRACKS.pads[1]] });
  await forEachWriteFault(
    initialLibrary.fileSystem,
    (library) => runJob(library, song, { mode: 'stems', includeMidi: true }),
    async (library) => {
      const [job] = library.exportJobs.getState().items.values();
      assert.ok([undefined, 'done', 'failed'].includes(job?.state));
      assert.equal(listOutputPaths(library).length, job?.state === 'done' ? 4 : 0);
      if (job?.state === 'failed') assert.equal((await exportSong(library, song, job)).files.length, 2);
    },
  );
});

for (const stepIndex of [0, 6]) {
  test(`if every write fails from step ${stepIndex}, the history says that the job failed`, async () => {
    const fileSystem = createFaultyFileSystem(createMemoryFileSystem());
    const library = await createTestLibrary({ fileSystem });
    const song = await buildSong(library, TWO_TRACKS);
    const runner = createExportRunner(library);
    fileSystem.injectFault('kill', stepIndex);
    const { id } = await runJob(library, song, {}, runner);
    assert.equal(runner.history.getState().get(id).state, 'failed');
    fileSystem.clearFault();
    await runner.history.deleteJob(id);
    assert.equal(runner.history.getState().size, 0);
  });
}

test('a retry replaces its job only once it is stored itself', async () => {
  const library = await createTestLibrary({ mp3Encoder: createFailingMp3Encoder(0) });
  const plan = await planExport(library, await buildSong(library, TWO_TRACKS), { format: 'mp3' });
  const runner = createExportRunner(library);
  const listStoredIds = () => [...library.exportJobs.getState().items.keys()];
  const failedJob = await runner.runJob(plan, createTestRenderer(library));
  const { writeText } = library.fileSystem;
  library.fileSystem.writeText = () => Promise.reject(new Error('ENOSPC: no space left on device'));
  await runner.runJob(plan, createTestRenderer(library), failedJob.id);
  assert.deepEqual([failedJob.state, listStoredIds()], ['failed', [failedJob.id]]);
  library.fileSystem.writeText = writeText;
  const retriedJob = await runner.runJob(plan, createTestRenderer(library), failedJob.id);
  assert.deepEqual(listStoredIds(), [retriedJob.id]);
});

test('a second job is refused at once while the first is running', async () => {
  const library = await createTestLibrary();
  const plan = await planExport(library, await buildSong(library, TWO_TRACKS), {});
  const runner = createExportRunner(library);
  const firstJob = runner.runJob(plan, createTestRenderer(library));
  assert.throws(() => runner.runJob(plan, createTestRenderer(library)), { code: 'export-in-progress' });
  assert.equal((await firstJob).state, 'done');
});

test('an encoder failure marks the job failed, closes the stream and leaves no file', async () => {
  const mp3Encoder = createFailingMp3Encoder(1);
  const library = await createTestLibrary({ mp3Encoder });
  const job = await runJob(library, await buildSong(library, TWO_TRACKS), { format: 'mp3' });
  assert.deepEqual(
    [job.state, listOutputPaths(library), mp3Encoder.openStreamCount, library.fileSystem.openHandleCount],
    ['failed', [], 0, 0],
  );
  assert.match(job.error, /status -1/);
});

for (const cancelledPath of ['audio.wav', '02_Track 2.wav']) {
  test(`cancelling when ${cancelledPath} is opened leaves a cancelled job and no file`, async () => {
    const library = await createTestLibrary();
    const song = await buildSong(library, TWO_TRACKS);
    const runner = createExportRunner(library);
    for (const method of ['openReader', 'openWriter']) {
      const openFile = library.fileSystem[method];
      library.fileSystem[method] = (path) => {
        if (path.endsWith(cancelledPath)) runner.cancelJob();
        return openFile(path);
      };
    }
    const job = await runJob(library, song, { mode: 'stems' }, runner);
    assert.deepEqual([job.state, listOutputPaths(library), runner.getState()], ['cancelled', [], null]);
    assert.equal((await exportSong(library, song, job)).files.length, 2);
  });
}

const LONG_SONG = { bpm: 30, lengthBars: 999 };
const ERROR_CASES = [
  ['nothing-audible', { tracks: [{ notes: [0], muted: true }] }],
  ['nothing-audible', { pads: [{ ...noisePad, level: 0 }], tracks: [{ notes: [0] }] }],
  ['invalid-range', {}, { fromBar: 1, toBar: 2 }],
  ['invalid-export-options', {}, { bitrate: 100 }],
  ['wav-too-large', { project: { ...LONG_SONG, timeSignature: { num: 8, den: 4 } } }],
  [
    'note-too-long',
    {
      project: LONG_SONG,
      pads: [{ ...noisePad, loopMode: 'forward' }],
      tracks: [{ notes: [{ tick: 0, durationTicks: 451 * 960 }] }],
    },
  ],
];

for (const [code, description, request = {}] of ERROR_CASES) {
  test(`planExport refuses with ${code}`, async () => {
    const library = await createTestLibrary();
    await assert.rejects(planExport(library, await buildSong(library, { ...TWO_TRACKS, ...description }), request), {
      code,
    });
  });
}

test('planExport names the pad whose sample file is missing', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, TWO_TRACKS);
  await library.fileSystem.deletePath(`samples/${song.kits[0].pads[1].layers[0].sampleId}`);
  await assert.rejects(planExport(library, song, {}), { code: 'missing-sample', message: /pad A02/ });
});

test('planExport warns under 200 MB and refuses under the size of the files and their zip', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, TWO_TRACKS);
  const { estimatedByteCount, isStorageLow } = await planExport(library, song, { mode: 'stems' });
  assert.equal(isStorageLow, false);
  library.fileSystem.freeByteCount = 2 * estimatedByteCount;
  assert.equal((await planExport(library, song, { mode: 'stems' })).isStorageLow, true);
  library.fileSystem.freeByteCount--;
  await assert.rejects(planExport(library, song, { mode: 'stems' }), { code: 'insufficient-storage' });
});
