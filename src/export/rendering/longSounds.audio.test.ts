import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getConvertedAudioPath } from '@/src/storage/paths';
import { sumBy } from '@/src/utils/math';
import { createTestRenderer, exportSong } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { assertStereoClose, recordAllocations, renderReference } from '@/test/support/referenceRender';
import { assertClose, createNoise, createSine, LSB_24, measureMaxStep } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { scheduleRange } from '../exportVoices';
import { planExport, resolveExportOptions } from '../planExport';
import { estimateTemporaryBytes } from '../renderRanges';
import { MAX_PIECE_FRAMES } from './soundPieces';

const BAR_FRAMES = 96000;
const UNITY_GAIN = { preventClipping: false };
const longTone = [createSine(200, 700_000, 48000, 0.3), createSine(300, 700_000, 48000, 0.3)];
const shortTone = createSine(200, 4800, 48000, 0.3);
const filter = { type: 'lowpass', cutoffHz: 220, resonance: 0.3 };

async function buildHeldNote(pad, lengthBars = 13) {
  const library = await createTestLibrary();
  const tracks = [{ notes: [{ tick: 0, durationTicks: lengthBars * 3840 }] }];
  return { library, song: await buildSong(library, { project: { lengthBars }, pads: [pad], tracks }) };
}

const PADS = {
  'an unprocessed record': { layers: [{ audio: longTone, offsetSamples: 777 }] },
  'a tuned and filtered record': { audio: longTone, tune: -5, filter, attackMs: 20 },
  'a record that is tuned up': { audio: longTone, tune: 7, pan: 0.4 },
  'a record with a pitch LFO': { audio: longTone, tune: 0.3, lfo: { target: 'pitch', rateHz: 3, depth: 0.2 } },
  'an unprocessed loop': { audio: createNoise(5000), loopMode: 'forward', loopStart: 1234 },
  'a short loop with a cutoff LFO': {
    audio: shortTone,
    loopMode: 'forward',
    tune: 12,
    filter,
    lfo: { target: 'cutoff', rateHz: 0.7, depth: 0.3 },
  },
  'a long alternating loop with a level LFO': {
    audio: longTone,
    loopMode: 'alternate',
    loopStart: 500_000,
    tune: 3,
    lfo: { target: 'level', rateHz: 2, depth: 1 },
  },
  'a stretched and tuned record': {
    audio: createSine(200, 450_000, 48000, 0.3),
    tempoMode: 'stretch',
    sourceBpm: 150,
    tune: 1,
  },
  'two records and a short layer': {
    layers: [{ audio: longTone }, { audio: shortTone }, { audio: longTone[1], offsetSamples: 300_000 }],
    level: 0.5,
    tune: -2,
    filter,
  },
  'a short loop after a long start': { audio: longTone, loopMode: 'forward', loopStart: 699_520, tune: 1 },
};

for (const [name, pad] of Object.entries(PADS)) {
  test(`the pieces of ${name} add up to one uninterrupted render`, async () => {
    const { library, song } = await buildHeldNote(pad);
    const [mix] = (await exportSong(library, song, UNITY_GAIN)).files;
    assert.ok(mix.peak > 0.1);
    // An engine's playback rate is a 32-bit float, so over 26 s its position drifts by a fraction of a frame.
    assertStereoClose(mix, await renderReference(library, song), 2e-3);
  });
}

for (const shape of ['square', 'saw', 'random']) {
  test(`the pieces of a sound with a ${shape} pitch LFO join without a click`, async () => {
    const { library, song } = await buildHeldNote({
      audio: longTone,
      tune: -7,
      lfo: { shape, target: 'pitch', rateHz: 7, depth: 0.5 },
    });
    const [mix] = (await exportSong(library, song, { ...UNITY_GAIN, toBar: 8, tailMode: 'fixed', tailSeconds: 0 }))
      .files;
    assertClose(measureMaxStep(mix.left), 0, 1.1 * measureMaxStep(longTone[0]));
  });
}

test('an excerpt of a long sound equals its slice of the song, and renders and loads only its own pieces', async () => {
  const { library, song } = await buildHeldNote({ audio: createNoise(2_000_000), tune: -2, filter }, 22);
  const [whole] = (await exportSong(library, song, UNITY_GAIN)).files;
  const { bufferLengths, contextLengths } = recordAllocations(library);
  const [excerpt] = (await exportSong(library, song, { ...UNITY_GAIN, fromBar: 11, toBar: 12, tailMode: 'fixed' }))
    .files;
  assertStereoClose(excerpt, whole, 0, 10 * BAR_FRAMES, 2 * BAR_FRAMES);
  assertClose(excerpt.left.at(-1), 0, 1e-3);
  for (const lengths of [bufferLengths, contextLengths]) assert.ok(sumBy(lengths, Number) < 1.5 * MAX_PIECE_FRAMES);
});

test('a fixed tail fades a sound that it cuts just after the start of a piece', async () => {
  const { library, song } = await buildHeldNote({ audio: new Float32Array(600_000).fill(0.5) }, 5);
  const tailSeconds = (MAX_PIECE_FRAMES + 100 - 5 * BAR_FRAMES) / 48000;
  const [{ left }] = (await exportSong(library, song, { tailMode: 'fixed', tailSeconds })).files;
  left.subarray(-240).forEach((value, frame) => assertClose(value, 0.5 * (1 - frame / 240), LSB_24));
});

test('a loop wraps every piece of a sound that outlasts it', async () => {
  const { library, song } = await buildHeldNote({ audio: new Float32Array(7.5 * BAR_FRAMES).fill(0.1), pan: -1 }, 1);
  const [{ left }] = (await exportSong(library, song, { tailMode: 'wrap', bitDepth: 32 })).files;
  left.forEach((value, frame) => assertClose(value / Math.SQRT2, frame < BAR_FRAMES / 2 ? 0.8 : 0.7, 1e-6));
});

test('hundreds of overlapping voices are read from disk in shorter parts, with the same samples', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, {
    project: { lengthBars: 1 },
    pads: [{ audio: createNoise(40_000), pan: 0.5 }],
    tracks: [{ notes: Array.from({ length: 260 }, (_, tick) => tick) }],
  });
  const request = { bitDepth: 16 };
  const [expected] = (await exportSong(library, song, request)).files;
  const { openReader } = library.fileSystem;
  let maxByteCount = 0;
  library.fileSystem.openReader = async (path) => {
    const reader = await openReader(path);
    const readBytes = (offset, byteCount) => {
      if (!path.endsWith('.wav')) maxByteCount = Math.max(maxByteCount, byteCount);
      return reader.readBytes(offset, byteCount);
    };
    return { ...reader, readBytes };
  };
  assertStereoClose((await exportSong(library, song, request, createTestRenderer(library, 0))).files[0], expected, 0);
  assert.equal(maxByteCount, 8192 * 4);
});

test('short notes at offsets into a long sample at another rate neither load nor convert all of it', async () => {
  const library = await createTestLibrary();
  const song = await buildSong(library, {
    project: { lengthBars: 1 },
    sampleRate: 44100,
    pads: [{ audio: createNoise(600_000), playMode: 'gate' }],
    tracks: [{ notes: [0, 1, 2, 3].map((padIndex) => ({ tick: 0, padIndex })) }],
  });
  const { pads } = song.kits[0];
  for (const index of [1, 2, 3])
    pads[index] = { ...pads[0], index, layers: [{ ...pads[0].layers[0], offsetSamples: index * 99_999 }] };
  const { bufferLengths } = recordAllocations(library);
  const [expected] = (await exportSong(library, song)).files;
  assertStereoClose((await exportSong(library, song, {}, createTestRenderer(library, 0))).files[0], expected, 0);
  assert.deepEqual(bufferLengths, []);
  assert.equal(await library.fileSystem.hasFile(getConvertedAudioPath(pads[0].layers[0].sampleId, 48000)), false);
  assertStereoClose(expected, await renderReference(library, song), 2 * LSB_24);
});

test('the free-space check counts temporary files', async () => {
  const { library, song } = await buildHeldNote({ audio: shortTone, loopMode: 'forward', tune: 1 }, 300);
  const request = { format: 'mp3' };
  const samples = library.samples.getState().items;
  const temporaryByteCount = estimateTemporaryBytes([
    await scheduleRange(song, samples, resolveExportOptions(song, samples, request)),
  ]);
  assertClose(temporaryByteCount / (8 * 300 * BAR_FRAMES), 1, 0.01);
  library.fileSystem.freeByteCount = temporaryByteCount;
  await assert.rejects(planExport(library, song, request), { code: 'insufficient-storage' });
});
