import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { identifyCompressedAudio } from '@/src/formats/audio/compressedAudio';
import { createId3Tag } from '@/src/formats/audio/mp3Tags';
import { createByteSource } from '@/src/formats/bytes';
import { writeFileBytes } from '@/src/storage/files';
import { CancellationError } from '@/src/utils/errors';
import { encodeCompressed, VIDEO_ARGUMENTS } from '@/test/support/compressedFiles';
import { importBytes } from '@/test/support/imports';
import { createTestLibrary, forEachWriteFault, readSampleChannels } from '@/test/support/library';
import {
  assertClose,
  assertSignalsClose,
  createSine,
  LSB_24,
  measureFrequency,
  measureRms,
} from '@/test/support/signals';

import { importAudioFile } from './importAudio';
import { importAudioFiles } from './importAudioFiles';

const createTones = (sampleRate) => [440, 660].map((frequencyHz) => createSine(frequencyHz, sampleRate, sampleRate));
const encodeTones = (sampleRate, ...options) => encodeCompressed(createTones(sampleRate), sampleRate, ...options);
const encodeSilence = (seconds, extension) => encodeCompressed([new Float32Array(seconds * 8000)], 8000, extension);

async function storeFile(library, name, bytes) {
  const file = { name, path: `picked/${name}` };
  await writeFileBytes(library.fileSystem, file.path, bytes);
  return file;
}

for (const [description, sampleRate, ...options] of [
  ['MP3', 44100, 'mp3'],
  ['variable-bitrate MPEG-2 MP3 without tags', 22050, 'mp3', '-q:a', '2', '-id3v2_version', '0', '-write_xing', '0'],
  ['M4A', 48000, 'm4a'],
  ['MP4 video', 44100, 'mp4', ...VIDEO_ARGUMENTS],
  ['MOV video', 48000, 'mov', ...VIDEO_ARGUMENTS],
]) {
  test(`imports ${description} at its own rate, whatever its extension`, async () => {
    const { sample, channels } = await importBytes('Tones.wav', encodeTones(sampleRate, ...options));
    assert.deepEqual([sample.name, sample.sampleRate, sample.channels], ['Tones', sampleRate, 2]);
    assertClose(sample.frames / sampleRate, 1, 0.1);
    for (const [index, frequencyHz] of [440, 660].entries()) {
      const middle = channels[index].subarray(sampleRate * 0.2, sampleRate * 0.8);
      assertClose(measureFrequency(middle, sampleRate), frequencyHz, 0.5);
      assertClose(measureRms(middle), 0.5 * Math.SQRT1_2, 0.03);
    }
  });
}

test('imports FLAC without loss, also after an ID3 tag', async () => {
  const bytes = encodeTones(96000, 'flac');
  for (const file of [bytes, Buffer.concat([createId3Tag('Title', 90), bytes])]) {
    const { channels } = await importBytes('tones.flac', file);
    createTones(96000).forEach((expected, index) => assertSignalsClose(channels[index], expected, LSB_24));
  }
});

test('refuses a file over 10 minutes without decoding it', async () => {
  const library = await createTestLibrary();
  library.audioDecoder.decodeFile = () => assert.fail('decodeFile was called');
  for (const extension of ['mp3', 'flac', 'm4a']) {
    const file = await storeFile(library, `long.${extension}`, encodeSilence(601, extension));
    await assert.rejects(importAudioFile(library, file), {
      code: 'audio-too-long',
      message: /long\.\w+” is longer than 10 minutes/,
    });
  }
});

test('accepts exactly 10 minutes despite encoder padding', async () => {
  assert.equal((await importBytes('limit.m4a', encodeSilence(600, 'm4a'))).sample.frames, 600 * 8000);
});

test('names each unreadable file and imports the others', async () => {
  const library = await createTestLibrary();
  const files = [
    await storeFile(library, 'a silent video.mp4', encodeTones(44100, 'mp4', ...VIDEO_ARGUMENTS, '-an')),
    await storeFile(library, 'b truncated.m4a', encodeTones(44100, 'm4a').subarray(0, 4000)),
    await storeFile(library, 'c notes.mp3', Buffer.from('Verse one, then the hook')),
    await storeFile(library, 'd valid.mp3', encodeTones(44100, 'mp3')),
  ];
  const { samples, failures } = await importAudioFiles(library, files, {});
  assert.deepEqual(
    samples.map(({ name }) => name),
    ['d valid'],
  );
  assert.match(failures[0], /silent video\.mp4” has no sound that Chopwax can read/);
  assert.match(failures[1], /truncated\.m4a” has no sound that Chopwax can read/);
  assert.match(failures[2], /notes\.mp3” isn’t a sound file/);
});

test('cancels without waiting for the decoder', async () => {
  const library = await createTestLibrary();
  const abortController = new AbortController();
  library.audioDecoder.decodeFile = () => new Promise(() => abortController.abort());
  const file = await storeFile(library, 'tones.mp3', encodeTones(44100, 'mp3'));
  await assert.rejects(importAudioFile(library, file, { signal: abortController.signal }), CancellationError);
});

test('a write fault leaves a complete sample or none', async () => {
  const initialLibrary = await createTestLibrary();
  const file = await storeFile(initialLibrary, 'tones.flac', encodeTones(44100, 'flac'));
  await forEachWriteFault(
    initialLibrary.fileSystem,
    (library) => importAudioFile(library, file),
    async (library, hasSucceeded) => {
      const samples = [...library.samples.getState().items.values()];
      assert.ok(hasSucceeded ? samples.length === 1 : samples.length <= 1);
      for (const sample of samples) assert.equal((await readSampleChannels(library, sample.id))[0].length, 44100);
    },
  );
});

test('does not identify arbitrary bytes as audio', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 20_000, size: 'max' }), async (bytes) =>
      assert.equal(await identifyCompressedAudio(createByteSource(bytes)), null),
    ),
    { seed: 1, numRuns: 50 },
  );
});
