import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openAudio } from '@/src/formats/audio/openAudio';
import { createByteSource } from '@/src/formats/bytes';
import { transcodeAudio } from '@/test/support/decodeAudio';

import { createWavFile } from './app';
import { expect, test } from './fixtures';

/** Returns a `test` whose browser has a fake microphone that plays `channels`, at 44.1 kHz, in a loop. */
export function createMicrophoneTest(channels) {
  return test.extend({
    launchOptions: async ({ launchOptions }, runWorker) => {
      const directory = mkdtempSync(join(tmpdir(), 'chopwax-microphone-'));
      const path = join(directory, 'input.wav');
      // Chromium plays silence for a 24-bit file; ffmpeg writes 16 bits.
      writeFileSync(path, transcodeAudio(createWavFile('input.wav', channels).buffer, 'wav'));
      await runWorker({
        ...launchOptions,
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-audio-capture=${path}`,
          '--deny-permission-prompts',
        ],
      });
      rmSync(directory, { recursive: true });
    },
  });
}

export function waitForRecordedSeconds(page, seconds) {
  const getSeconds = async () => parseFloat((await page.getByRole('timer').textContent()).split(':')[1]);
  return expect.poll(getSeconds, { timeout: 60_000, intervals: [50] }).toBeGreaterThanOrEqual(seconds);
}

/** Returns the manifest of every sample in the browser's storage, oldest first, with its audio as `audio`. */
export async function readStoredSamples(page) {
  const entries = await page.evaluate(async () => {
    const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('samples', { create: true });
    const results = [];
    for await (const directory of root.values()) {
      const files = await Array.fromAsync(directory.values(), (handle) => handle.getFile());
      const reader = new FileReader();
      reader.readAsDataURL(files.find(({ name }) => name === 'audio.wav'));
      await new Promise((resolve) => (reader.onload = resolve));
      results.push([await files.find(({ name }) => name.startsWith('manifest')).text(), reader.result.split(',')[1]]);
    }
    return results;
  });
  const samples = await Promise.all(
    entries.map(async ([manifestText, base64]) => {
      const source = await openAudio(createByteSource(Buffer.from(base64, 'base64')), 'audio.wav');
      return { ...JSON.parse(manifestText), audio: await source.readFrames(0, source.frameCount) };
    }),
  );
  return samples.sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}
