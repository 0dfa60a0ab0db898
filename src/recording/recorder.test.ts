import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';

import { deinterleaveChannels } from '@/src/dsp/deinterleave';
import { measureBucketPeaks } from '@/src/dsp/peaks';
import { PEAK_BUCKET_FRAMES } from '@/src/storage/samplePeaks';
import { sumBy } from '@/src/utils/math';
import { createFaultyFileSystem } from '@/test/fakes/faultyFileSystem';
import { createMemoryFileSystem } from '@/test/fakes/memoryFileSystem';
import { decodeStereo } from '@/test/support/decodeAudio';
import { createTestLibrary, forEachWriteFault, readSampleChannels, relaunchLibrary } from '@/test/support/library';
import { assertSignalsClose, createNoise, LSB_24 } from '@/test/support/signals';

import { createRecorder } from './recorder';

const SAMPLE_RATE = 48000;
const PRE_ROLL_FRAMES = 4800;
const listSamples = (library) => [...library.samples.getState().items.values()];

function createFixture(library, thresholdGain = null) {
  const results = [];
  const recorder = createRecorder(library, {
    getThresholdGain: () => thresholdGain,
    onTakeEnd: (result) => results.push(result),
  });
  async function sendAudio(channels, bufferFrames = 4800, sampleRate = SAMPLE_RATE) {
    for (let frame = 0; frame < channels[0].length; frame += bufferFrames) {
      recorder.processBuffer({
        channels: channels.map((channel) => channel.slice(frame, frame + bufferFrames)),
        sampleRate,
      });
      await setImmediate();
    }
  }
  return { recorder, results, sendAudio };
}

async function assertStoredAudio(library, sample, expectedChannels) {
  const channels = await readSampleChannels(library, sample.id);
  assert.deepEqual([sample.channels, sample.frames], [expectedChannels.length, expectedChannels[0].length]);
  expectedChannels.forEach((expected, index) => assertSignalsClose(channels[index], expected, LSB_24));
  assertSignalsClose(
    await library.samples.readPeaks(sample),
    measureBucketPeaks(expectedChannels, PEAK_BUCKET_FRAMES),
    LSB_24,
  );
}

test('without a threshold, stores every frame between arming and stopping', async () => {
  const library = await createTestLibrary();
  const { recorder, results, sendAudio } = createFixture(library);
  const channels = [createNoise(20_001, 1), createNoise(20_001, 2)];
  for (const expectedName of ['Recording', 'Recording 2']) {
    await sendAudio([createNoise(9000, 3), createNoise(9000, 4)]);
    recorder.armRecording();
    await sendAudio(channels);
    assert.deepEqual(recorder.getState(), { phase: 'recording', recordedSeconds: 20_001 / SAMPLE_RATE });
    await Promise.all([recorder.stopRecording('request'), recorder.stopRecording('request')]);
    const { sample, reason, error } = results.at(-1);
    assert.deepEqual([sample.name, sample.source, reason, error], [expectedName, 'recorded', 'request', null]);
    await assertStoredAudio(library, sample, channels);
    assertSignalsClose(decodeStereo(library.fileSystem.files.get(sample.filePath)).right, channels[1], LSB_24);
  }
  assert.equal(results.length, 2);
  assert.equal(library.fileSystem.openHandleCount, 0);
  assert.ok([...library.fileSystem.files.keys()].every((path) => path.startsWith('samples/')));
});

test('starts exactly 100 ms before the threshold, for any buffer size and on either channel', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 50, max: 12_000 }),
      fc.nat(15_000),
      fc.nat(1),
      async (bufferFrames, triggerFrame, channelIndex) => {
        const library = await createTestLibrary();
        const { recorder, results, sendAudio } = createFixture(library, 0.25);
        const channels = [createNoise(16_000, 1), createNoise(16_000, 2)];
        channels[channelIndex][triggerFrame] = -0.25;
        recorder.armRecording();
        await sendAudio(channels, bufferFrames);
        await recorder.stopRecording('request');
        await assertStoredAudio(
          library,
          results[0].sample,
          channels.map((channel) => channel.subarray(Math.max(0, triggerFrame - PRE_ROLL_FRAMES))),
        );
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test('sound before arming or under the threshold writes nothing', async () => {
  const library = await createTestLibrary();
  const { recorder, results, sendAudio } = createFixture(library, 0.25);
  await sendAudio([createNoise(4800, 1, 0.9)]);
  recorder.armRecording();
  await sendAudio([createNoise(48_000, 2, 0.24)]);
  assert.equal(recorder.getState().phase, 'armed');
  await recorder.stopRecording('request');
  assert.deepEqual([recorder.getState().phase, results, library.fileSystem.files.size], ['idle', [], 0]);
});

test('stops at exactly 10 minutes', async () => {
  const library = await createTestLibrary();
  const { recorder, results, sendAudio } = createFixture(library);
  const signal = createNoise(620_000);
  recorder.armRecording();
  await sendAudio([signal], 7001, 1000);
  await recorder.stopRecording('request');
  assert.deepEqual(
    results.map(({ reason }) => reason),
    ['length-limit'],
  );
  await assertStoredAudio(library, results[0].sample, [signal.subarray(0, 600_000)]);
});

test('buffers that arrive during a write are written together', async () => {
  const fileSystem = createFaultyFileSystem(createMemoryFileSystem());
  const library = await createTestLibrary({ fileSystem });
  const { recorder, results } = createFixture(library);
  const signal = createNoise(48_000);
  recorder.armRecording();
  for (let frame = 0; frame < signal.length; frame += 480)
    recorder.processBuffer({ channels: [signal.subarray(frame, frame + 480)], sampleRate: SAMPLE_RATE });
  await recorder.stopRecording('request');
  assert.ok(fileSystem.getStepCount() < 20);
  await assertStoredAudio(library, results[0].sample, [signal]);
});

test('a change of format ends the take', async () => {
  const library = await createTestLibrary();
  const { recorder, results, sendAudio } = createFixture(library);
  recorder.armRecording();
  await sendAudio([createNoise(9600)]);
  await sendAudio([createNoise(9600)], 1600, 16_000);
  await recorder.stopRecording('request');
  assert.equal(results[0].reason, 'interruption');
  await assertStoredAudio(library, results[0].sample, [createNoise(9600)]);
});

test('the next launch recovers a take that a crash cut off, once', async () => {
  const { fileSystem, ...library } = await createTestLibrary();
  const { recorder, sendAudio } = createFixture({ fileSystem, ...library });
  const channels = [createNoise(50_000, 1), createNoise(50_000, 2)];
  recorder.armRecording();
  await sendAudio(channels);
  await relaunchLibrary(fileSystem);
  const relaunchedLibrary = await relaunchLibrary(fileSystem);
  const samples = listSamples(relaunchedLibrary);
  assert.deepEqual(
    samples.map(({ name }) => name),
    ['Recovered recording'],
  );
  await assertStoredAudio(relaunchedLibrary, samples[0], channels);
  assertSignalsClose(decodeStereo(fileSystem.files.get(samples[0].filePath)).left, channels[0], LSB_24);
});

test('a take that fills the disk is stored at once', async () => {
  const memoryFileSystem = createMemoryFileSystem();
  function checkSpace(addedByteCount) {
    if (sumBy([...memoryFileSystem.files.values()], (bytes) => bytes.length) + addedByteCount > 1.2e6)
      throw new Error('ENOSPC');
  }
  const fileSystem = {
    ...memoryFileSystem,
    async openWriter(path) {
      const writer = await memoryFileSystem.openWriter(path);
      async function writeBytes(bytes, offset) {
        checkSpace(offset + bytes.length - memoryFileSystem.files.get(path).length);
        await writer.writeBytes(bytes, offset);
      }
      return { ...writer, writeBytes };
    },
  };
  const library = await createTestLibrary({ fileSystem });
  const { recorder, results, sendAudio } = createFixture(library);
  const signal = createNoise(100_000);
  recorder.armRecording();
  await sendAudio([signal], PEAK_BUCKET_FRAMES);
  await recorder.stopRecording('request');
  const [{ sample, reason, error }] = results;
  assert.deepEqual([reason, error.message], ['write-error', 'ENOSPC']);
  assert.ok(sample.frames > 70_000 && sample.frames < signal.length);
  await assertStoredAudio(library, sample, [signal.subarray(0, sample.frames)]);
});

test('a fault at any write step keeps every frame that reached the disk', async () => {
  const signal = createNoise(3 * 4800);
  let writtenFrameCount;
  await forEachWriteFault(
    createMemoryFileSystem(),
    async (library) => {
      const { recorder, sendAudio } = createFixture(library);
      writtenFrameCount = 0;
      recorder.armRecording();
      for (let frame = 0; frame < signal.length; frame += 4800) {
        await sendAudio([signal.subarray(frame, frame + 4800)]);
        if (recorder.getState().phase === 'recording') writtenFrameCount += 4800;
      }
      await recorder.stopRecording('request');
    },
    async (library) => {
      const samples = listSamples(library);
      assert.ok(samples.length <= 1 && (samples[0]?.frames ?? 0) >= writtenFrameCount);
      assert.deepEqual(await library.fileSystem.listDirectory('takes'), []);
      for (const sample of samples) {
        assertSignalsClose(
          (await readSampleChannels(library, sample.id))[0],
          signal.subarray(0, sample.frames),
          LSB_24,
        );
        assert.equal((await library.samples.readPeaks(sample)).length, Math.ceil(sample.frames / PEAK_BUCKET_FRAMES));
      }
    },
  );
});

test('deinterleaves the phone’s buffers', () => {
  assert.deepEqual(deinterleaveChannels(Float32Array.of(1, 2, 3, 4), 2), [
    Float32Array.of(1, 3),
    Float32Array.of(2, 4),
  ]);
});
