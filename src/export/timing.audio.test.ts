import assert from 'node:assert/strict';
import { test } from 'node:test';

import { exportSong, renderFiles } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import {
  assertClose,
  assertConstant,
  assertSignalsClose,
  createConstant,
  createImpulse,
  createNoise,
  createSine,
  findOnsets,
  findPeakIndex,
  measureSnrDecibels,
} from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

const BAR_TICKS = 3840;
const impulsePad = { audio: createImpulse(0.25) };
const ALL_FILES = { mode: 'stems', includeMix: true };

test('no drift: bar 70 at 93.7 BPM starts on the exact frame in every file', async () => {
  const track = { notes: [69 * BAR_TICKS] };
  const files = await renderFiles(
    {
      sampleRate: 44100,
      project: { bpm: 93.7, lengthBars: 70 },
      pads: [impulsePad, impulsePad],
      tracks: [track, track],
    },
    { ...ALL_FILES, sampleRate: 44100, tailMode: 'fixed', tailSeconds: 0 },
  );
  assert.deepEqual(
    files.map(({ left }) => [findOnsets(left), left.length]),
    Array(3).fill([[7_793_981], 7_906_937]),
  );
});

test('stems start on the same frame and have the same length', async () => {
  const files = await renderFiles(
    { pads: [impulsePad, impulsePad], tracks: [{ notes: [0] }, { notes: [2 * BAR_TICKS] }] },
    { ...ALL_FILES, tailMode: 'fixed', tailSeconds: 1 },
  );
  assert.deepEqual(
    files.map(({ left }) => findOnsets(left)),
    [[0], [192_000], [0, 192_000]],
  );
  assert.deepEqual(
    files.map(({ left }) => left.length),
    [432_000, 432_000, 432_000],
  );
});

for (const [description, parameters] of [
  ['an unprocessed', {}],
  ['a panned and filtered', { pan: -0.3, filter: { type: 'lowpass', cutoffHz: 5000 } }],
]) {
  test(`the first hit of ${description} pad equals a later hit`, async () => {
    const [{ left }] = await renderFiles({
      pads: [{ audio: createNoise(1000), ...parameters }],
      tracks: [{ notes: [0, 960] }],
    });
    assert.notEqual(left[0], 0);
    assert.deepEqual(left.subarray(0, 1000), left.subarray(24_000, 25_000));
  });
}

test('an auto tail ends with the last voice, and a fixed tail fades the voice that it cuts', async () => {
  const description = { pads: [{ audio: createConstant(0.5, 144_000) }], tracks: [{ notes: [14_400] }] };
  const [automatic] = await renderFiles(description);
  assert.equal(automatic.left.length, 504_000);
  assertConstant(automatic.left.subarray(360_000), 0.5);
  const [{ left }] = await renderFiles(description, { tailMode: 'fixed', tailSeconds: 1 });
  assert.equal(left.length, 432_000);
  assertConstant(left.subarray(360_000, -240), 0.5);
  assertSignalsClose(
    left.subarray(-240),
    Float64Array.from({ length: 240 }, (_, index) => 0.5 * (1 - index / 240)),
    1e-6,
  );
});

test('a looped pad held past the end is released there', async () => {
  const [{ left }] = await renderFiles({
    pads: [{ audio: createConstant(0.5, 1000), loopMode: 'forward', releaseMs: 5000 }],
    tracks: [{ notes: [{ tick: 0, durationTicks: 100 * BAR_TICKS }] }],
  });
  assert.equal(left.length, 624_000);
  assertConstant(left.subarray(0, 384_000), 0.5);
  assertClose(left[504_000], 0.25, 1e-6);
});

test('no note starts in the tail', async () => {
  const [{ left }] = await renderFiles(
    { project: { lengthBars: 8 }, pads: [impulsePad], tracks: [{ notes: [0, 4 * BAR_TICKS] }] },
    { toBar: 4, tailMode: 'fixed', tailSeconds: 2 },
  );
  assert.deepEqual([findOnsets(left), left.length], [[0], 480_000]);
});

test('a range includes a sound that began before it', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, {
    project: { lengthBars: 8 },
    pads: [{ audio: createNoise(192_000), tune: -1 }],
    tracks: [{ notes: [3 * BAR_TICKS] }],
  });
  const [whole] = (await exportSong(library, song)).files;
  const [range] = (await exportSong(library, song, { fromBar: 5 })).files;
  assert.notEqual(range.left[0], 0);
  assertSignalsClose(range.left, whole.left.subarray(384_000, 768_000), 0);
});

for (const [bpm, expectedLength] of [
  [90, 470_400],
  [93, 455_226],
]) {
  test(`a loop at ${bpm} BPM has exactly ${expectedLength} frames in every file`, async () => {
    const files = await renderFiles(
      { sampleRate: 44100, project: { bpm }, pads: [{ audio: createNoise(88_200) }], tracks: [{ notes: [15_000] }] },
      { ...ALL_FILES, sampleRate: 44100, tailMode: 'wrap' },
    );
    assert.deepEqual(
      files.map(({ left }) => left.length),
      [expectedLength, expectedLength],
    );
  });
}

test('a loop holds the decay of earlier passes, and a mono pad chokes it across the seam', async () => {
  const renderLoop = async (voiceMode) =>
    (
      await renderFiles(
        {
          project: { lengthBars: 1 },
          pads: [{ audio: createConstant(0.1, 240_000), voiceMode }],
          tracks: [{ notes: [0] }],
        },
        { tailMode: 'wrap' },
      )
    )[0].left;
  const poly = await renderLoop('poly');
  assertConstant(poly.subarray(0, 48_000), 0.3);
  assertConstant(poly.subarray(48_000), 0.2);
  const mono = await renderLoop('mono');
  assertClose(mono[72], 0.15, 1e-6);
  assertConstant(mono.subarray(144), 0.1);
});

test('a loop contains only the notes of its own range', async () => {
  const [{ left }] = await renderFiles(
    {
      pads: [{ audio: createConstant(0.1, 240_000) }, impulsePad],
      tracks: [{ notes: [0] }, { notes: [BAR_TICKS + 960] }],
    },
    { tailMode: 'wrap', fromBar: 2, toBar: 2 },
  );
  assert.deepEqual(findOnsets(left), [24_000]);
});

test('an MP3 decodes with no offset and the exact length', async () => {
  const [{ left }] = await renderFiles(
    { sampleRate: 44100, pads: [{ audio: createImpulse(0.8) }], tracks: [{ notes: [960] }] },
    { format: 'mp3', sampleRate: 44100 },
  );
  assert.deepEqual([findPeakIndex(left), left.length], [22_050, 352_800]);
});

test('swing 66 on 1/16 delays every second step', async () => {
  const [{ left }] = await renderFiles({
    project: { swing: 66 },
    pads: [impulsePad],
    tracks: [{ notes: [0, 240, 480, 720] }],
  });
  assert.deepEqual(findOnsets(left), [0, 7920, 12_000, 19_920]);
});

for (const [frequencyHz, sampleRate] of [
  [1000, 44100],
  [10_000, 44100],
  [10_000, 44101],
  [10_000, 96000],
]) {
  test(`${frequencyHz} Hz stored at ${sampleRate} Hz keeps its pitch at 48 kHz with an SNR of at least 80 dB`, async () => {
    const [{ left }] = await renderFiles({
      sampleRate,
      pads: [{ audio: createSine(frequencyHz, sampleRate, sampleRate) }],
      tracks: [{ notes: [0] }],
    });
    assertClose(left.findLastIndex((value) => value !== 0) + 1, 48_000, 1);
    const snr = measureSnrDecibels(left.subarray(200, 47_800), createSine(frequencyHz, 48_000).subarray(200, 47_800));
    assert.ok(snr >= 80, `SNR is ${snr} dB`);
  });
}
