import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSampleMetadata } from '@/src/formats/audio/sampleMetadata';
import { concatBytes, createByteSource } from '@/src/formats/bytes';
import { createSamplePad } from '@/src/model/pad';
import { sampleSchema } from '@/src/model/sample';
import { encodeCompressed } from '@/test/support/compressedFiles';
import { importBytes } from '@/test/support/imports';
import { addPickedFiles, createMpc1000Bytes, createWavBytes, createZipBytes } from '@/test/support/kitFiles';
import { createTestLibrary } from '@/test/support/library';
import { assertMutationsHandled } from '@/test/support/mutations';
import { createNoise } from '@/test/support/signals';

import { importKitFiles } from '../kits/importKits';

const AUDIO = createNoise(100);

function createChunk(id, ...fields) {
  const body = concatBytes(...fields);
  return concatBytes(Buffer.from(id), Uint32Array.of(body.length), body);
}

const createAcid = (bpm, flags = 0) => createChunk('acid', Uint32Array.of(flags, 0, 0, 4, 0), Float32Array.of(bpm));
const createLoop = (first, last) =>
  createChunk('smpl', new Uint32Array(7), Uint32Array.of(1, 0, 0, 0, first, last, 0, 0));
const createCues = (...frames) =>
  createChunk('cue ', Uint32Array.of(frames.length, ...frames.flatMap((frame, index) => [index, 0, 0, 0, 0, frame])));
const createWav = (...chunks) => concatBytes(createWavBytes(AUDIO), ...chunks);
const readMetadata = (bytes) => readSampleMetadata(createByteSource(bytes), AUDIO.length);

const WAV = createWav(createAcid(93.3), createLoop(20, 79), createCues(60, 10));
/** Markers at 20 ("in"), 80 ("out") and 50, and a sustain loop from the first to the second. */
const AIFF = Buffer.concat([
  encodeCompressed([AUDIO], 44100, 'aiff'),
  Buffer.from('MARK\0\0\0\x1e\0\x03\0\x01\0\0\0\x14\x02in\0\0\x02\0\0\0\x50\x03out\0\x03\0\0\0\x32\0\0'),
  Buffer.from('INST\0\0\0\x14\0\0\0\0\0\0\0\0\0\x01\0\x01\0\x02\0\0\0\0\0\0'),
]);

test('a sound, a zip and a program all give the file’s tempo, loop and markers, with loop and fit off', async () => {
  const program = createMpc1000Bytes([{ names: ['Keys'] }]);
  for (const files of [
    { 'Keys.wav': WAV },
    { 'Pack.zip': createZipBytes({ 'Keys.wav': WAV }) },
    { 'Kit.pgm': program, 'Keys.wav': WAV },
  ]) {
    const library = await createTestLibrary();
    const [{ kit }] = await importKitFiles(library, addPickedFiles(library, files));
    const { loopStart, loopEnd, loopMode, sourceBpm, tempoMode, layers } = kit.pads[0];
    assert.deepEqual([loopStart, loopEnd, loopMode, sourceBpm, tempoMode], [20, 80, 'off', 93.3, 'off']);
    assert.deepEqual(library.samples.getState().items.get(layers[0].sampleId).cutFrames, [10, 60]);
  }
});

test('an AIFF gives its sustain loop and markers', async () => {
  assert.deepEqual(await readMetadata(AIFF), { loop: { startFrame: 20, endFrame: 80 }, cutFrames: [20, 50, 80] });
});

test('the file’s tempo wins over its name, and a one-shot has none', async () => {
  const importBpm = async (chunk) =>
    createSamplePad(0, (await importBytes('Break 120bpm.wav', createWav(chunk))).sample).sourceBpm;
  assert.deepEqual(await Promise.all([createAcid(93), createAcid(93, 1), createAcid(0)].map(importBpm)), [
    93,
    undefined,
    120,
  ]);
});

test('values outside the audio, and markers that only delimit the loop, are omitted', async () => {
  assert.deepEqual(await readMetadata(createWav(createAcid(1e6), createLoop(95, 500), createCues(0, 100, 500))), {});
  assert.deepEqual(await readMetadata(createWav(createLoop(20, 100), createCues(20))), {
    loop: { startFrame: 20, endFrame: 100 },
  });
  assert.equal((await readMetadata(createWav(createCues(...AUDIO.keys())))).cutFrames.length, 63);
});

test('mutated chunks give valid metadata', async () => {
  for (const bytes of [WAV, AIFF])
    await assertMutationsHandled(bytes, async (mutated) => sampleSchema.partial().parse(await readMetadata(mutated)));
});
