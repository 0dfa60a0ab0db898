import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { measurePeak } from '@/src/dsp/peaks';
import { concatBytes } from '@/src/formats/bytes';
import { createTimeline } from '@/src/sequencing/timeline';
import { createTestRenderer, exportSong } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { assertClose, assertSignalsClose, createNoise, LSB_24, sumSignals } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { encodeBlocks } from './encodeBlocks';
import { planExport } from './planExport';
import { withRenderedRanges } from './renderRanges';

const BAR_TICKS = 3840;
const BAR_COUNT = 6;
const fraction = fc.integer({ min: 0, max: 10 }).map((value) => value / 10);

const audioArbitrary = fc
  .tuple(fc.integer({ min: 600, max: 30_000 }), fc.constantFrom([1], [2, 3]))
  .map(([frameCount, seeds]) => seeds.map((seed) => createNoise(frameCount, seed, 0.05)));

const padArbitrary = fc.record({
  layers: fc.array(fc.record({ audio: audioArbitrary }), { minLength: 1, maxLength: 3 }),
  tune: fc.constantFrom(0, 0, -5, 0.37, 12),
  pan: fc.constantFrom(0, -0.5, 1),
  attackMs: fc.constantFrom(0, 40),
  releaseMs: fc.constantFrom(0, 200),
  playMode: fc.constantFrom('oneShot', 'gate'),
  voiceMode: fc.constantFrom('poly', 'mono'),
  muteGroup: fc.integer({ min: 0, max: 2 }),
  loopMode: fc.constantFrom('off', 'off', 'forward', 'reverse', 'alternate'),
  loopStart: fc.integer({ min: 0, max: 500 }),
  filter: fc.record({
    type: fc.constantFrom('off', 'lowpass', 'highpass', 'bandpass'),
    cutoffHz: fc.integer({ min: 200, max: 9000 }),
  }),
  lfo: fc.record({
    shape: fc.constantFrom('sine', 'triangle'),
    target: fc.constantFrom('pitch', 'cutoff', 'level'),
    depth: fraction,
  }),
});

const noteArbitrary = fc.record({
  tick: fc.integer({ min: 0, max: 2 * BAR_TICKS - 1 }).map((value) => value / 2),
  padIndex: fc.integer({ min: 0, max: 3 }),
  velocity: fc.integer({ min: 20, max: 127 }),
  durationTicks: fc.integer({ min: 1, max: 2000 }),
});

/** Every track repeats a one-bar pattern, so that later bars are duplicates. */
const songArbitrary = fc.record({
  project: fc.record({
    bpm: fc.constantFrom(151.3, 187.7, 240),
    swing: fc.integer({ min: 50, max: 75 }),
    lengthBars: fc.constant(BAR_COUNT),
  }),
  pads: fc.array(padArbitrary, { minLength: 4, maxLength: 4 }),
  tracks: fc.array(
    fc.array(noteArbitrary, { minLength: 1, maxLength: 5 }).map((pattern) => ({
      notes: Array.from({ length: BAR_COUNT }).flatMap((_, barIndex) =>
        pattern.map((note) => ({ ...note, tick: note.tick + barIndex * BAR_TICKS })),
      ),
    })),
    { minLength: 2, maxLength: 4 },
  ),
});

function testSongProperty(title, assertProperty) {
  test(title, () =>
    fc.assert(
      fc.asyncProperty(songArbitrary, async (description) => {
        const library = await createTestLibrary();
        await assertProperty(library, await buildSong(library, description));
      }),
      { seed: 2027, numRuns: 8, endOnFailure: true },
    ),
  );
}

testSongProperty('track stems and pad stems sum to the mix', async (library, song) => {
  for (const stemGrouping of ['track', 'pad']) {
    const { files } = await exportSong(library, song, { mode: 'stems', includeMix: true, stemGrouping });
    const mix = files.pop();
    assertSignalsClose(
      sumSignals(files.map((file) => file.right)),
      mix.right,
      Math.ceil((files.length + 1) / 2) * LSB_24,
    );
  }
});

testSongProperty('a range equals its slice of the whole song', async (library, song) => {
  const { getFrame } = createTimeline(song.project, 48000);
  const [whole] = (await exportSong(library, song, { preventClipping: false })).files;
  const [range] = (await exportSong(library, song, { preventClipping: false, fromBar: 2, toBar: 4 })).files;
  const expected = whole.right.subarray(getFrame(BAR_TICKS), getFrame(4 * BAR_TICKS));
  assertSignalsClose(range.right.subarray(0, expected.length), expected, 0);
});

testSongProperty('block reuse changes no 24-bit sample', async (library, song) => {
  const plan = await planExport(library, song, {});
  async function encodeToBytes(stream) {
    const parts = [];
    await encodeBlocks(stream, async ({ bytes }) => void parts.push(bytes.slice()), {
      bitDepth: 24,
      gain: 1,
      ditherSeed: 0,
    });
    return Buffer.from(concatBytes(...parts));
  }
  await withRenderedRanges(createTestRenderer(library), plan.ranges, {}, async ([range]) => {
    const mix = await range.openOutput(null);
    assert.ok(mix.blocks.some((block) => block.remainingRepeatCount > 0));
    const blocks = mix.blocks.map((block, index) => ({ ...block, contentId: index, remainingRepeatCount: 0 }));
    assert.ok((await encodeToBytes({ ...mix, blocks })).equals(await encodeToBytes(mix)));
  });
});

testSongProperty('renders that are cached or spilled to disk give the same samples', async (library, song) => {
  const layerRenderer = createTestRenderer(library);
  const [expected] = (await exportSong(library, song, {}, layerRenderer)).files;
  for (const renderer of [layerRenderer, createTestRenderer(library, 0)]) {
    assertSignalsClose((await exportSong(library, song, {}, renderer)).files[0].right, expected.right, 0);
  }
});

testSongProperty('the bounded peak search lowers a loud mix exactly to the ceiling', async (library, song) => {
  const {
    job,
    files: [mix],
  } = await exportSong(library, { ...song, tracks: song.tracks.map((track) => ({ ...track, volume: 1e5 })) });
  assert.ok(job.appliedGain < 1);
  assertClose(Math.max(measurePeak(mix.left), measurePeak(mix.right)), 10 ** (-0.1 / 20), LSB_24);
});
