import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { encodePcm } from '@/src/dsp/encodePcm';
import { transcodeAudio } from '@/test/support/decodeAudio';
import { assertMutationsHandled } from '@/test/support/mutations';
import { assertSignalsClose, createSine } from '@/test/support/signals';

import { concatBytes, createByteSource, createDataView, encodeLatin1 } from '../bytes';
import { openAudio } from './openAudio';
import { createWavHeader } from './wavChunks';

const STEREO = [createSine(100, 3000), createSine(150, 3000, 48000, 0.25)];

function createWav(channels, bitDepth = 24) {
  const format = { sampleRate: 48000, channelCount: channels.length, bitDepth };
  return concatBytes(createWavHeader(format, channels[0].length), encodePcm(channels, format));
}

async function decodeBytes(bytes) {
  const source = await openAudio(createByteSource(bytes), 'sound.wav');
  return source.readFrames(0, source.frameCount);
}

test('encoding and decoding is lossless for any length, depth and channel count', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.int32Array({ minLength: 1 }),
      fc.constantFrom(16, 24, 32),
      fc.boolean(),
      async (codes, bitDepth, isStereo) => {
        const bitCount = Math.min(bitDepth, 24);
        const left = Float32Array.from(codes, (code) => (code >> (32 - bitCount)) / 2 ** (bitCount - 1));
        const channels = isStereo ? [left, left.slice().reverse()] : [left];
        assert.deepEqual(await decodeBytes(createWav(channels, bitDepth)), channels);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

const ENCODINGS = {
  wav: {
    pcm_u8: 0.01,
    pcm_s32le: 1e-6,
    pcm_f64le: 1e-6,
    pcm_alaw: 0.02,
    pcm_mulaw: 0.02,
    adpcm_ms: 0.02,
    adpcm_ima_wav: 0.02,
  },
  aiff: {
    pcm_s8: 0.01,
    pcm_u8: 0.01,
    pcm_s16le: 1e-4,
    pcm_s24be: 1e-6,
    pcm_s32be: 1e-6,
    pcm_f32be: 1e-6,
    pcm_f64be: 1e-6,
    pcm_mulaw: 0.02,
    pcm_alaw: 0.02,
    adpcm_ima_qt: 0.02,
  },
};

for (const [extension, tolerances] of Object.entries(ENCODINGS)) {
  for (const [codec, tolerance] of Object.entries(tolerances)) {
    test(`a range of ffmpeg's ${codec} ${extension} decodes to the source signal`, async () => {
      const source = await openAudio(
        createByteSource(transcodeAudio(createWav(STEREO), extension, '-c:a', codec)),
        'sound',
      );
      (await source.readFrames(1001, 1500)).forEach((channel, index) =>
        assertSignalsClose(channel, STEREO[index].subarray(1001, 2501), tolerance),
      );
    });
  }
}

test('wrong sizes, unpadded chunks and truncation still give the audio', async () => {
  const wav = createWav(STEREO, 32);
  const setSize = (offset, value) => {
    const copy = wav.slice();
    createDataView(copy).setUint32(offset, value, true);
    return copy;
  };
  const unpaddedChunk = concatBytes(wav.subarray(0, 12), encodeLatin1('note\x03\0\0\0abc'), wav.subarray(12));
  for (const bytes of [setSize(4, 0), setSize(42, 0), setSize(42, 0xffffffff), unpaddedChunk])
    assert.deepEqual(await decodeBytes(bytes), STEREO);
  assert.deepEqual(
    await decodeBytes(wav.subarray(0, -11)),
    STEREO.map((channel) => channel.subarray(0, -2)),
  );
});

test('a file over 10 minutes is refused from its header', async () => {
  const openWithLength = (frameCount) => {
    const header = createWavHeader({ sampleRate: 48000, channelCount: 2, bitDepth: 16 }, frameCount);
    return openAudio({ ...createByteSource(header), byteCount: header.length + 4 * frameCount }, 'long.wav');
  };
  assert.equal((await openWithLength(28_800_000)).frameCount, 28_800_000);
  await assert.rejects(openWithLength(28_800_001), {
    code: 'audio-too-long',
    message: /“long.wav” is longer than 10 minutes/,
  });
});

test('each unreadable file has its own cause', async () => {
  const wav = createWav(STEREO);
  for (const [bytes, code] of [
    [wav.subarray(0, 0), 'empty-file'],
    [wav.subarray(4), 'unknown-format'],
    [wav.subarray(0, 30), 'corrupt-audio'],
    [wav.subarray(0, 44), 'no-audio-frames'],
  ]) {
    await assert.rejects(decodeBytes(bytes), { code });
  }
});

for (const [extension, ...codecArguments] of [
  ['wav', '-rf64', 'always'],
  ['wav', '-c:a', 'adpcm_ms'],
  ['wav', '-c:a', 'pcm_f32le'],
  ['aiff'],
  ['aiff', '-c:a', 'adpcm_ima_qt'],
]) {
  test(`a mutated ${extension} ${codecArguments.join(' ')} file ends in audio or a UserError`, () =>
    assertMutationsHandled(transcodeAudio(createWav(STEREO), extension, ...codecArguments), decodeBytes, 128));
}
