import { unzipSync } from 'fflate';

import { encodeCompressed, VIDEO_ARGUMENTS } from '@/test/support/compressedFiles';
import { assertSignalsClose, createSine, measureFrequency, measureRms } from '@/test/support/signals';

import { expectAccessible } from './support/accessibility';
import {
  chooseFiles,
  clickButton,
  clickMenuItem,
  collectDownloads,
  createProject,
  createWavFile,
  getButton,
  getPad,
  selectTab,
  submitPrompt,
  waitForSounds,
} from './support/app';
import { expect, test } from './support/fixtures';
import { captureOutput, installOutputRecorder } from './support/liveOutput';
import { readStoredSamples } from './support/microphone';

const createTone = (frequencyHz, seconds = 1) => [createSine(frequencyHz, seconds * 48000)];
const createToneFile = (name, frequencyHz, seconds) => createWavFile(name, createTone(frequencyHz, seconds), 48000);
const getRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, `) });

function createCompressedFile(name, frequencyHz, ...outputArguments) {
  const buffer = encodeCompressed(createTone(frequencyHz), 48000, name.split('.')[1], ...outputArguments);
  return { name, mimeType: 'application/octet-stream', buffer };
}

async function openLibrary(page) {
  await selectTab(page, 'Sampler');
  await clickButton(page, 'Library');
}

async function importToLibrary(page, files) {
  await createProject(page);
  await openLibrary(page);
  await expect(page.getByText('No sounds yet')).toBeVisible();
  await chooseFiles(page, () => clickButton(page, 'Import sounds'), files);
}

async function runSampleAction(page, name, action) {
  await getRow(page, name).click();
  await clickMenuItem(page, action);
}

test('imports the sound of compressed files and videos, and names a silent video', async ({ page }) => {
  await importToLibrary(page, [
    createCompressedFile('300.mp3', 300),
    createCompressedFile('400.m4a', 400),
    createCompressedFile('500.flac', 500),
    createCompressedFile('600.mp4', 600, ...VIDEO_ARGUMENTS),
    createCompressedFile('700.mov', 700, ...VIDEO_ARGUMENTS),
    createCompressedFile('silent.mp4', 800, ...VIDEO_ARGUMENTS, '-an'),
  ]);
  await expect(page.getByText('“silent.mp4” has no sound that Chopwax can read')).toBeVisible();
  const samples = await readStoredSamples(page);
  expect(samples.map(({ name }) => name)).toEqual(['300', '400', '500', '600', '700']);
  for (const { name, sampleRate, frames, audio } of samples) {
    const middle = audio[0].subarray(10_000, 40_000);
    expect(sampleRate).toBe(48000);
    expect(frames / sampleRate).toBeCloseTo(1, 1);
    expect(measureFrequency(middle)).toBeCloseTo(Number(name), 0);
    expect(measureRms(middle)).toBeCloseTo(0.5 * Math.SQRT1_2, 1);
  }
});

test('compressed files keep the length and timing of their original', async ({ page }) => {
  const [tone] = createTone(101, 6);
  const encodings = [['mp3'], ['m4a', '-b:a', '192k'], ['ogg'], ['opus'], ['flac']];
  const encodeFile = (options) => ({
    name: `Tone.${options[0]}`,
    mimeType: 'application/octet-stream',
    buffer: encodeCompressed([tone], 48000, ...options),
  });
  await importToLibrary(page, encodings.map(encodeFile));
  await expect(page.getByText('5 sounds', { exact: true })).toBeVisible({ timeout: 30_000 });
  for (const { frames, audio } of await readStoredSamples(page)) {
    expect(frames).toBe(tone.length);
    assertSignalsClose(audio[0].subarray(2048, -2048), tone.subarray(2048, -2048), 0.05);
  }
});

test('a video imported in the Sampler is edited, sliced and exported for an MPC1000', async ({ page }) => {
  await createProject(page);
  await selectTab(page, 'Sampler');
  await chooseFiles(page, () => clickButton(page, 'Import a file or video'), [
    createCompressedFile('ドラム.mp4', 300, ...VIDEO_ARGUMENTS),
  ]);
  await expect(page).toHaveURL(/\/edit$/);
  expect(page.url()).toContain((await readStoredSamples(page))[0].id);
  await clickButton(page, 'Save');
  await clickButton(page, 'Slice');
  await clickButton(page, 'Apply to pads');
  await selectTab(page, 'Kits');
  await clickButton(page, 'Export the project’s kit');
  await clickMenuItem(page, 'MPC1000');
  const [{ name, bytes }] = await collectDownloads(page, () => clickButton(page, 'Share ZIP'));
  expect(name).toBe('New beat kit_MPC1000.zip');
  const extensions = Object.keys(unzipSync(bytes)).map((path) => path.slice(-3).toUpperCase());
  expect(extensions.sort()).toEqual(['PGM', ...Array(8).fill('WAV')]);
});

test('searches, auditions, renames and assigns a sound', async ({ page }) => {
  await installOutputRecorder(page);
  await importToLibrary(page, [createToneFile('Café keys.wav', 500, 20), createToneFile('Kick.wav', 100)]);
  await page.getByRole('searchbox').fill('KEYS cafe');
  await expect(getRow(page, 'Kick')).toBeHidden();
  await clickButton(page, 'Play Café keys');
  await clickButton(page, 'Stop Café keys');
  await runSampleAction(page, 'Café keys', 'Rename');
  await submitPrompt(page, 'Rhodes');
  await expect(page.getByText('No matches')).toBeVisible();
  await clickButton(page, 'Clear text');
  await runSampleAction(page, 'Rhodes', 'Assign to pad');
  await clickButton(page, 'Use A01');
  await waitForSounds(page);
  await expect(getPad(page, 'A01')).toHaveAccessibleName(/Rhodes/);
  const { values, sampleRate } = await captureOutput(page, 0.5, () => getPad(page, 'A01').click());
  expect(measureFrequency(values.subarray(-sampleRate / 4), sampleRate)).toBeCloseTo(500, 0);
});

test('deletes a sound only while nothing uses it', async ({ page }) => {
  await importToLibrary(page, [createToneFile('Kick.wav', 100), createToneFile('Snare.wav', 200)]);
  await expect(getRow(page, 'Snare')).toBeVisible();
  await expect(page.getByText('Imported 2 sounds')).toBeHidden();
  await expectAccessible(page);
  await clickButton(page, 'Back');
  await selectTab(page, 'Pads');
  await getPad(page, 'A02').click();
  await clickMenuItem(page, 'Choose from library');
  await getRow(page, 'Kick').click();
  await expect(getPad(page, 'A02')).toHaveAccessibleName(/Kick/);

  await openLibrary(page);
  await runSampleAction(page, 'Kick', 'Delete');
  await expect(page.getByText('“Kick” is used in')).toBeVisible();
  await clickButton(page, 'OK');
  await runSampleAction(page, 'Snare', 'Delete');
  await clickButton(page, 'Delete');
  await expect(getButton(page, 'Play Kick')).toBeVisible();
  await expect(getRow(page, 'Snare')).toBeHidden();
  expect(await readStoredSamples(page)).toMatchObject([{ name: 'Kick' }]);
});
