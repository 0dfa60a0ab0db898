import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { measurePeak } from '@/src/dsp/peaks';
import { createTimeline } from '@/src/sequencing/timeline';
import { sumBy } from '@/src/utils/math';
import { createTestRenderer, exportSong } from '@/test/support/exportSong';
import { createLane } from '@/test/support/lanes';
import { createTestLibrary } from '@/test/support/library';
import { assertStereoClose, recordAllocations, renderReference } from '@/test/support/referenceRender';
import { assertClose, createConstant, createNoise, LSB_24, sumSignals } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { createExportRunner } from '../exportRunner';
import { scheduleRange } from '../exportVoices';
import { planExport, resolveExportOptions } from '../planExport';

const BAR_TICKS = 3840;
/** −80 dBFS. */
const TOLERANCE = 1e-4;
const pads = [
  { audio: createNoise(30_000, 1, 0.1) },
  { audio: [createNoise(50_000, 2, 0.1), createNoise(50_000, 3, 0.1)] },
  { audio: createNoise(9000, 4, 0.1) },
];

const repeatBars = (barCount, ticks) =>
  Array.from({ length: barCount }).flatMap((_, barIndex) => ticks.map((tick) => barIndex * BAR_TICKS + tick));

/** Six bars, so that notes, tails and moves cross the chunk boundary after bar 4. */
const MIXED_SONG = {
  project: { bpm: 131.3, lengthBars: 6, reverb: { decaySeconds: 0.8 }, delay: { timeTicks: 360, feedback: 0.6 } },
  pads,
  tracks: [
    { notes: repeatBars(6, [77, 3500]), pan: -0.5, volume: 0.7, reverbSend: 0.6 },
    {
      notes: repeatBars(6, [3001]),
      pan: 0.3,
      delaySend: 0.5,
      automation: { filter: createLane([2 * BAR_TICKS, -0.8], [5 * BAR_TICKS, 0.5]) },
    },
    {
      notes: repeatBars(6, [0, 3700]),
      volume: 0,
      automation: {
        volume: createLane([3 * BAR_TICKS, 0.9], [6 * BAR_TICKS, 0.2]),
        delaySend: createLane([BAR_TICKS, 0], [BAR_TICKS, 1], [1.5 * BAR_TICKS, 0]),
      },
    },
    { notes: repeatBars(6, [1900]), padIndex: 0, volume: 0.5 },
  ],
};

async function createFixture(description) {
  const library = await createTestLibrary();
  const song = await buildSong(library, description);
  const exportFiles = async (request = {}) =>
    (await exportSong(library, song, { preventClipping: false, ...request })).files;
  return { library, song, exportFiles };
}

async function assertMatchesReference(description) {
  const { library, song, exportFiles } = await createFixture(description);
  const [mix] = await exportFiles();
  const expected = await renderReference(library, song);
  assert.ok(mix.peak > 0.05);
  assertStereoClose(mix, expected, TOLERANCE);
  assertClose(measurePeak(expected.left.subarray(mix.left.length)), 0, 1e-6);
}

test('the mix equals one uninterrupted render, and an auto tail waits for the effects', () =>
  assertMatchesReference(MIXED_SONG));

test('chunks that are shorter than a bar join up', () =>
  assertMatchesReference({
    project: { bpm: 31, lengthBars: 1, timeSignature: { num: 7, den: 4 } },
    pads,
    tracks: [{ notes: [3300], filter: -0.4, reverbSend: 0.5 }],
  }));

test('lone notes keep their gains, also when a chunk has more of them than a param queues', async () => {
  const notes = Array.from({ length: 80 }, (_, index) => ({ tick: index * 192, velocity: 127 - index }));
  const project = { bpm: 90, lengthBars: 4, delay: { timeTicks: 240, feedback: 0 } };
  await assertMatchesReference({
    project,
    pads: [{ audio: createNoise(5000, 1, 0.1) }],
    tracks: [{ notes, delaySend: 0.5 }],
  });
});

test('more tracks than one context holds, each with dense lanes, all reach the mix', () => {
  const createZigzag = (low, high, seed) =>
    Array.from({ length: 24 }, (_, index) => ({ tick: index * 150 + seed, value: index % 2 ? low : high }));
  return assertMatchesReference({
    project: { ...MIXED_SONG.project, lengthBars: 1 },
    pads,
    tracks: Array.from({ length: 18 }, (_, index) => ({
      notes: [index * 190],
      padIndex: 2,
      automation: {
        volume: createZigzag(0.3, 1, index),
        filter: createZigzag(-0.5, 0.5, index),
        reverbSend: createZigzag(0, 0.4, index),
        delaySend: createZigzag(0.4, 0, index),
      },
    })),
  });
});

test('a range has the tails of earlier notes and the lanes at its position', async () => {
  const { song, exportFiles } = await createFixture(MIXED_SONG);
  const { getFrame } = createTimeline(song.project, 48000);
  const [whole] = await exportFiles();
  for (const fromBar of [3, 5]) {
    const startFrame = getFrame((fromBar - 1) * BAR_TICKS);
    const [range] = await exportFiles({ fromBar, toBar: 5 });
    assertStereoClose(range, whole, TOLERANCE, startFrame, getFrame(5 * BAR_TICKS) - startFrame);
  }
});

test('a range with random settings and lanes equals its slice of one uninterrupted render', () => {
  const tick = fc.integer({ min: 0, max: 6 * 32 - 1 }).map((step) => step * 120);
  const level = fc.constantFrom(0, 0, 0.4, 1);
  const position = fc.constantFrom(0, 0, -0.6, 0.3);
  const createLaneArbitrary = (value) =>
    fc
      .array(fc.record({ tick, value }), { maxLength: 4 })
      .map((points) => points.sort((first, second) => first.tick - second.tick));
  const controls = { volume: level, filter: position, reverbSend: level, delaySend: level };
  const lanes = Object.fromEntries(Object.entries(controls).map(([name, value]) => [name, createLaneArbitrary(value)]));
  const track = fc.record({
    ...controls,
    pan: position,
    notes: fc.uniqueArray(tick, { minLength: 6, maxLength: 10 }),
    automation: fc.record(lanes, { requiredKeys: [] }),
  });
  const property = fc.asyncProperty(
    track,
    track,
    fc.integer({ min: 1, max: 6 }),
    fc.constantFrom('mix', 'stems'),
    async (first, second, fromBar, mode) => {
      const tracks = [first, second, { notes: [5 * BAR_TICKS] }];
      const { library, song, exportFiles } = await createFixture({ ...MIXED_SONG, tracks });
      const mix = (await exportFiles({ fromBar, toBar: 6, mode, includeMix: true })).at(-1);
      const startFrame = createTimeline(song.project, 48000).getFrame((fromBar - 1) * BAR_TICKS);
      assertStereoClose(mix, await renderReference(library, song), TOLERANCE, startFrame);
    },
  );
  return fc.assert(property, { seed: 2027, numRuns: 4, endOnFailure: true });
});

test('a range without notes of its own has the echoes of an earlier one', async () => {
  const { exportFiles } = await createFixture({ pads, tracks: [{ notes: [2880], padIndex: 2, delaySend: 1 }] });
  const [range] = await exportFiles({ fromBar: 2, toBar: 4 });
  assert.ok(range.peak > 0.03);
  assertStereoClose(range, (await exportFiles())[0], TOLERANCE, 96000);
});

test('a loop equals the steady state of its bars, with lanes and tails wrapped', async () => {
  const describePasses = (passCount) => ({
    project: { ...MIXED_SONG.project, bpm: 120, lengthBars: passCount },
    pads,
    tracks: [
      {
        notes: repeatBars(passCount, [500, 3333]),
        reverbSend: 0.5,
        delaySend: 0.5,
        automation: {
          filter: repeatBars(passCount, [0, BAR_TICKS]).map((tick, index) => ({
            tick,
            value: index % 2 ? -0.1 : -0.6,
          })),
        },
      },
    ],
  });
  const { library, song, exportFiles } = await createFixture(describePasses(5));
  const [loop] = await exportFiles({ tailMode: 'wrap', fromBar: 2, toBar: 2 });
  assert.equal(loop.left.length, 96000);
  assertStereoClose(loop, await renderReference(library, song), TOLERANCE, 3 * 96000);
});

const STEM_REQUESTS = [
  { stemGrouping: 'track' },
  { stemGrouping: 'pad', fromBar: 2, toBar: 5, tailMode: 'fixed', tailSeconds: 0.465 },
  { stemGrouping: 'track', fromBar: 2, toBar: 4, tailMode: 'wrap' },
];

for (const request of STEM_REQUESTS) {
  test(`dry stems and returns sum to the mix, within the estimated work, for ${JSON.stringify(request)}`, async () => {
    const { library, song, exportFiles } = await createFixture(MIXED_SONG);
    const options = { ...request, sampleRate: 48000, mode: 'stems', includeMix: true };
    const { contextLengths } = recordAllocations(library);
    const files = await exportFiles(options);
    const mix = files.pop();
    assert.deepEqual(
      files.slice(-2).map(({ fileName }) => /FX_\w+/.exec(fileName)[0]),
      ['FX_Reverb', 'FX_Delay'],
    );
    assert.ok(files.every(({ peak }) => peak > 0.02));
    const [left, right] = ['left', 'right'].map((side) => sumSignals(files.map((file) => file[side])));
    assertStereoClose({ left, right }, mix, files.length * LSB_24);
    const samples = library.samples.getState().items;
    const { mixerFrameCount } = await scheduleRange(song, samples, resolveExportOptions(song, samples, options));
    assert.ok(sumBy(contextLengths.slice(1), Number) <= mixerFrameCount);
  });
}

test('a fixed tail fades the effects out', async () => {
  const { exportFiles } = await createFixture({
    project: { lengthBars: 1 },
    pads: [{ audio: createConstant(0.4, 9000) }],
    tracks: [{ notes: [3000], delaySend: 1 }],
  });
  const [{ left }] = await exportFiles({ tailMode: 'fixed', tailSeconds: 0 });
  left.subarray(-240).forEach((value, frame) => assertClose(value, 0.4 * (1 - frame / 240), TOLERANCE));
});

test('the clipping gain covers what the effects add', async () => {
  const { library, song } = await createFixture({
    pads: [{ audio: createConstant(0.8, 30_000) }],
    tracks: [{ notes: [0], delaySend: 1 }],
  });
  assertClose((await exportSong(library, song)).job.appliedGain, 0.98855 / 1.6, TOLERANCE);
});

test('chunks that spill to disk give the same samples', async () => {
  const { library, song, exportFiles } = await createFixture(MIXED_SONG);
  const { files } = await exportSong(library, song, { preventClipping: false }, createTestRenderer(library, 0));
  // The phone's engine sums the inputs of a node in an order that varies.
  assertStereoClose(files[0], (await exportFiles())[0], LSB_24);
});

test('cancelling while the mixer renders starts no further chunk and leaves no temporary file', async () => {
  const { library, song } = await createFixture(MIXED_SONG);
  const runner = createExportRunner(library);
  const { contextLengths } = recordAllocations(library);
  const { createOfflineContext } = library.audioBackend;
  library.audioBackend.createOfflineContext = (frameCount, sampleRate) => {
    if (contextLengths.length === 1) runner.cancelJob();
    return createOfflineContext(frameCount, sampleRate);
  };
  const job = await runner.runJob(await planExport(library, song, {}), createTestRenderer(library, 0));
  const temporaryPaths = [...library.fileSystem.files.keys()].filter((path) => path.startsWith('temporary'));
  assert.deepEqual([job.state, contextLengths.length, temporaryPaths], ['cancelled', 2, []]);
});

test('an auto tail waits for the effects of a faded track, and not for its silent voices', async () => {
  const volume = createLane([0, 1], [BAR_TICKS, 0], [BAR_TICKS, 1], [1.5 * BAR_TICKS, 0]);
  const { library, song, exportFiles } = await createFixture({
    project: { lengthBars: 2, delay: { timeTicks: 240, feedback: 0.5 } },
    pads: [{ audio: createNoise(480_000, 1, 0.1) }],
    tracks: [{ notes: [77], delaySend: 0.5, automation: { volume } }],
  });
  const [wholeSong] = await exportFiles();
  const [firstBar] = await exportFiles({ toBar: 1 });
  assert.deepEqual([wholeSong.left.length, firstBar.left.length], [192_000, 96_000 + 8 * 6000]);
  assertStereoClose(wholeSong, await renderReference(library, song), TOLERANCE, 0, 192_000);
});

const WORK_CASES = [
  ['a pan renders each sound once', { pan: 0.5 }, 10_000],
  [
    'a fade renders only its own chunk',
    { automation: { volume: createLane([14 * BAR_TICKS, 0.8], [16 * BAR_TICKS, 0]) } },
    384_000,
  ],
  ['a filter on repeated bars renders one chunk', { filter: 0.3 }, 384_000],
];

for (const [title, settings, maxFrameCount] of WORK_CASES) {
  test(title, async () => {
    const tracks = [{ notes: repeatBars(16, [0, 1000]), padIndex: 2, ...settings }];
    const { library, song, exportFiles } = await createFixture({ project: { lengthBars: 16 }, pads, tracks });
    const expected = await renderReference(library, song);
    const { contextLengths } = recordAllocations(library);
    assertStereoClose((await exportFiles())[0], expected, TOLERANCE);
    assert.ok(sumBy(contextLengths, Number) <= maxFrameCount, String(contextLengths));
  });
}
