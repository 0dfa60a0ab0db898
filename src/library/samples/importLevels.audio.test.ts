import assert from 'node:assert/strict';
import { test } from 'node:test';

import { measureBucketPeaks, measurePeak } from '@/src/dsp/peaks';
import { createWavHeader } from '@/src/formats/audio/wavChunks';
import { concatBytes } from '@/src/formats/bytes';
import { getConvertedAudioPath, getSamplePeaksPath } from '@/src/storage/paths';
import { PEAK_BUCKET_FRAMES } from '@/src/storage/samplePeaks';
import { exportSong } from '@/test/support/exportSong';
import { importBytes } from '@/test/support/imports';
import { createTestLibrary, relaunchLibrary } from '@/test/support/library';
import { assertClose, assertSignalsClose, createSine, measureRms } from '@/test/support/signals';
import { buildSong } from '@/test/support/songs';

const TONE = createSine(440, 4800);
const scaleTone = (gain) => TONE.map((value) => value * gain);
const replaceValues = (audio, valuesByFrame) => Object.assign(audio.slice(), valuesByFrame);
const createFloatWav = (audio, sampleRate = 48000) =>
  concatBytes(createWavHeader({ sampleRate, channelCount: 1, bitDepth: 32 }, audio.length), audio);
const importFloats = async (audio) => (await importBytes('Float.wav', createFloatWav(audio))).channels[0];

test('isolated huge values are clamped, non-finite ones are silenced, and the rest is unchanged', async () => {
  for (const value of [12, 1e3, 1e8, 3e38]) {
    assert.deepEqual(
      await importFloats(replaceValues(TONE, { 10: value, 20: -value, 30: NaN, 40: Infinity })),
      replaceValues(TONE, { 10: 1, 20: -1, 30: 0, 40: 0 }),
    );
  }
});

test('data of every magnitude after the audio does not lower the audio', async () => {
  const channel = await importFloats(
    Float32Array.of(...TONE, ...Array.from({ length: 120 }, (_, index) => 2 ** index)),
  );
  assert.deepEqual([channel.subarray(0, TONE.length), measurePeak(channel)], [TONE, 1]);
});

test('loud float audio keeps its level, and audio on an integer scale is scaled without distortion', async () => {
  assert.deepEqual(await importFloats(scaleTone(20)), scaleTone(20));
  assertSignalsClose(await importFloats(scaleTone(1.5 * 32768)), scaleTone(1.5), 1e-7);
});

test('a huge value that version 1.0 stored does not silence an export at either rate', async () => {
  const { fileSystem, ...initialLibrary } = await createTestLibrary();
  const song = await buildSong(initialLibrary, { pads: [{ audio: TONE }], tracks: [{ notes: [0] }] });
  const [{ id, filePath }] = initialLibrary.samples.getState().items.values();
  const audio = replaceValues(TONE, { 4000: 1e8 });
  fileSystem.files.set(filePath, createFloatWav(audio));
  fileSystem.files.set(getConvertedAudioPath(id, 44100), createFloatWav(audio.subarray(0, 4410), 44100));
  fileSystem.files.set(getSamplePeaksPath(id), concatBytes(measureBucketPeaks([audio], PEAK_BUCKET_FRAMES)));
  const library = await relaunchLibrary(fileSystem);
  for (const sampleRate of [48000, 44100]) {
    const { files } = await exportSong(library, song, { sampleRate });
    assertClose(measureRms(files[0].left.subarray(0, 3000)), measureRms(TONE), 0.02);
  }
  assert.equal(measurePeak(await library.samples.readPeaks(library.samples.getState().items.get(id))), 1);
  assert.deepEqual(fileSystem.files.get(filePath), createFloatWav(audio));
});
