import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createRiffHeader } from '@/src/formats/audio/wavChunks';
import { concatBytes } from '@/src/formats/bytes';
import { UserError } from '@/src/utils/errors';
import { encodeCompressed } from '@/test/support/compressedFiles';
import { decodeStereo } from '@/test/support/decodeAudio';
import { importBytes, listSoundingSides, measureDelay } from '@/test/support/imports';
import { addPickedFiles } from '@/test/support/kitFiles';
import { createTestLibrary } from '@/test/support/library';
import { assertSignalsClose, createNoise, createSine } from '@/test/support/signals';

import { importAudioFile } from './importAudio';

/** Longer than one decoded piece, and no multiple of a packet. */
const FRAME_COUNT = 300_001;
const SWEEPS = [4e-7, 6e-7].map((rate) =>
  new Float32Array(FRAME_COUNT).map((_, frame) => 0.4 * Math.sin((0.02 + rate * frame) * frame)),
);
const encodeSweeps = (...options) => encodeCompressed(SWEEPS, 48000, ...options);

for (const [description, ...options] of [
  ['MP3', 'mp3'],
  ['variable-bitrate MP3', 'mp3', '-q:a', '7'],
  ['M4A', 'm4a', '-aac_pns', '0'],
  ['Ogg Vorbis', 'ogg'],
  ['Opus', 'opus'],
  ['FLAC', 'flac'],
  ['Apple Lossless', 'm4a', '-c:a', 'alac'],
  ['big-endian PCM in MOV', 'mov', '-c:a', 'pcm_s24be'],
]) {
  test(`${description} has the length and timing of its original, and no seam between pieces`, async () => {
    const bytes = encodeSweeps(...options);
    const { channels } = await importBytes('Sweep', bytes);
    // At the low start of the sweep, a lossy codec's phase error can amount to a frame.
    const delayFrames = measureDelay(channels[1].subarray(150_000), SWEEPS[1].subarray(150_000));
    assert.deepEqual([channels[1].length, delayFrames], [FRAME_COUNT, 0]);
    const endFrame = FRAME_COUNT - 2048;
    assertSignalsClose(channels[1].subarray(0, endFrame), decodeStereo(bytes).right.subarray(0, endFrame), 0.002);
  });
}

test('Vorbis in a WAV gives the audio of its Ogg file', async () => {
  const ogg = encodeCompressed([createNoise(9000)], 44100, 'ogg');
  const formatBody = concatBytes(Uint16Array.of(0x674f, 1), Uint32Array.of(44100, 16000), Uint16Array.of(1, 16, 0));
  const { channels } = await importBytes('Hat.wav', concatBytes(createRiffHeader(formatBody, ogg.length), ogg));
  assert.equal(channels[0].length, 9000);
  assert.deepEqual(channels, (await importBytes('Hat.ogg', ogg)).channels);
});

test('ADTS imports with its encoder delay, which it does not state', async () => {
  assert.equal(measureDelay((await importBytes('Sweep.aac', encodeSweeps('aac'))).channels[0], SWEEPS[0]), 1024);
});

test('two joined MP3 files are not cut to the length that the first states', async () => {
  const bytes = encodeCompressed([createNoise(44100)], 44100, 'mp3');
  assert.ok((await importBytes('Joined.mp3', Buffer.concat([bytes, bytes]))).sample.frames >= 2 * 44100);
});

test('a long file is decoded in bounded pieces, with progress that only rises', async () => {
  const library = await createTestLibrary();
  const { decodeFile } = library.audioDecoder;
  const pieceLengths = [];
  library.audioDecoder.decodeFile = async (file) => {
    const buffer = await decodeFile(file);
    pieceLengths.push(buffer.length);
    return buffer;
  };
  const [file] = addPickedFiles(library, { 'Long.flac': encodeCompressed([new Float32Array(2e6)], 96000, 'flac') });
  const fractions = [];
  const sample = await importAudioFile(library, file, { onProgress: (fraction) => fractions.push(fraction) });
  assert.equal(sample.frames, 2e6);
  assert.ok(Math.max(...pieceLengths) < 300_000);
  assert.deepEqual([fractions, fractions.at(-1)], [fractions.toSorted((first, second) => first - second), 1]);
});

test('a truncated or overwritten file is imported or refused by name', async () => {
  for (const extension of ['mp3', 'm4a', 'ogg', 'flac', 'aac']) {
    const bytes = encodeCompressed([createNoise(30_000)], 44100, extension);
    for (const offset of [20, 0.1 * bytes.length, 0.5 * bytes.length, bytes.length - 300].map(Math.floor)) {
      for (const damaged of [bytes.subarray(0, offset), Buffer.from(bytes).fill(0x5a, offset, offset + 200)])
        await importBytes('Damaged', damaged).catch((error) =>
          assert.ok(error instanceof UserError && error.message.includes('“Damaged”'), error),
        );
    }
  }
});

for (const [layout, expected, extensions] of [
  ['5.1', 'L R LR - L R', ['wav', 'flac', 'ogg', 'opus']],
  ['quad', 'L R L R', ['wav', 'flac', 'ogg']],
  ['3.1', 'L R LR -', ['wav']],
  ['7.1', 'L R LR - L R L R', ['wav', 'flac']],
]) {
  test(`${layout} keeps each speaker on its side and drops LFE`, async () => {
    const { length } = expected.split(' ');
    const tone = createSine(100, length * 9600);
    const channels = Array.from({ length }, (_, index) =>
      tone.map((value, frame) => (Math.floor(frame / 9600) === index ? value : 0)),
    );
    const channelMap = `channelmap=${channels.map((_, index) => index).join('|')}:${layout}`;
    for (const extension of extensions) {
      const result = await importBytes('Surround', encodeCompressed(channels, 48000, extension, '-af', channelMap));
      assert.equal(listSoundingSides(result.channels, length), expected, extension);
    }
  });
}
