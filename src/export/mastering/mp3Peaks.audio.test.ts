import assert from 'node:assert/strict';
import { test } from 'node:test';

import { copySource } from '@/src/dsp/pcm';
import { measurePeak } from '@/src/dsp/peaks';
import { createByteSource } from '@/src/formats/bytes';
import { EXPORT_SAMPLE_RATES } from '@/src/model/exportJob';
import { measureWithFfmpeg } from '@/test/support/decodeAudio';
import { exportSong } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { assertClose, assertSignalsClose, createNoise, createSine } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

import { DECODING_GAIN, openDecodedMp3 } from './decodedMp3';

const CLIPPED_NOISE = [1, 2].map((seed) => createNoise(24_000, seed).map(Math.sign));
const HAT = createNoise(4001, 3, 0.5).map(
  (value, frame, values) => (value - values.at(frame - 1)) * (1 - frame / 4000),
);

async function exportMp3(sounds, request = {}, lengthBars = 1) {
  const library = await createTestLibrary();
  const notes = Array.from({ length: 4 * lengthBars }, (_, beat) => beat * 960);
  const song = await buildSong(library, {
    project: { lengthBars },
    pads: sounds.map((audio) => ({ audio })),
    tracks: sounds.map(() => ({ notes })),
  });
  return { library, ...(await exportSong(library, song, { format: 'mp3', ...request })) };
}

const measureFilePeak = ({ left, right }) => Math.max(measurePeak(left), measurePeak(right));

for (const [name, audio] of Object.entries({ 'full-scale hats': HAT, 'hard-clipped noise': CLIPPED_NOISE })) {
  for (const bitrate of [128, 320]) {
    test(`an MP3 of ${name} at ${bitrate} kbps decodes within full scale`, async () => {
      const [mix] = (await exportMp3([audio], { bitrate })).files;
      assert.ok(measureFilePeak(mix) <= 1);
      assertClose(measureWithFfmpeg(mix.bytes).truePeakDecibels, -1.25, 1.25);
    });
  }
}

test('an MP3 that decodes within full scale keeps its level', async () => {
  const { job } = await exportMp3([createSine(440, 24_000, 48000, 0.85)]);
  assert.equal(job.appliedGain, 1);
});

test('one MP3 stem that would clip lowers every file by the same gain', async () => {
  const request = { mode: 'stems', includeMix: true, bitrate: 128 };
  const { job, files } = await exportMp3([CLIPPED_NOISE, createSine(440, 24_000, 48000, 0.01)], request);
  assert.ok(job.appliedGain < 0.6 && files.every((file) => measureFilePeak(file) <= 1));
  assertClose(files[1].peak, 0.01 * job.appliedGain, 1e-6);
});

for (const sampleRate of EXPORT_SAMPLE_RATES) {
  test(`decoding in bounded pieces at ${sampleRate} Hz gives ffmpeg's samples, also above full scale`, async () => {
    const request = { sampleRate, bitrate: 128, preventClipping: false };
    const { library, job, files } = await exportMp3([CLIPPED_NOISE], request, 8);
    const pieceLengths = [];
    async function decodeFile(file) {
      const buffer = await library.audioDecoder.decodeFile(file);
      pieceLengths.push(buffer.length);
      return buffer;
    }
    const services = { ...library, audioDecoder: { decodeFile } };
    const channels = [0, 1].map(() => new Float32Array(job.frameCount));
    await copySource(await openDecodedMp3(services, createByteSource(files[0].bytes), job, job.frameCount), channels);
    assert.ok(measureFilePeak(files[0]) > 1.5);
    assertSignalsClose(
      channels[1].map((value) => value / DECODING_GAIN),
      files[0].right,
      1e-3,
    );
    assert.ok(pieceLengths.length > 2 && pieceLengths.every((length) => length < 7 * sampleRate));
  });
}
