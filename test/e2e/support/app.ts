import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { encodePcm } from '@/src/dsp/encodePcm';
import { createWavHeader } from '@/src/formats/audio/wavChunks';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getPad = (scope, label) => scope.getByRole('button', { name: `Pad ${label},` });
export const clickButton = (scope, name) => getButton(scope, name).click();
export const clickMenuItem = (page, name) => page.getByRole('menuitem', { name, exact: true }).click();
export const clickSwitch = (scope, name) => scope.getByRole('switch', { name, exact: true }).click();
export const selectOption = (scope, name) => scope.getByRole('radio', { name, exact: true }).click();
export const selectTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export async function createProject(page) {
  await page.goto('/');
  await clickButton(page, 'New project');
  await expect(getPad(page, 'A01')).toBeVisible();
}

export async function waitForSounds(page) {
  await expect(getPad(page, 'A01')).not.toHaveAccessibleName(/empty/);
  await expect(page.getByText('Loading sounds…')).toBeHidden();
}

export async function openDemo(page) {
  await page.goto('/');
  await clickButton(page, 'Open demo');
  await waitForSounds(page);
}

/** Fills the open prompt dialog and saves it. */
export async function submitPrompt(page, text) {
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await clickButton(page.getByRole('dialog'), 'Save');
}

/** Types a value into the NumberField with `label`. */
export async function enterNumber(page, label, value) {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await submitPrompt(page, String(value));
}

/** Returns a 24-bit WAV file in the form that `chooseFiles` takes. */
export function createWavFile(name, channels, sampleRate = 44100) {
  const format = { sampleRate, channelCount: channels.length, bitDepth: 24 };
  return {
    name,
    mimeType: 'audio/wav',
    buffer: Buffer.concat([createWavHeader(format, channels[0].length), encodePcm(channels, format)]),
  };
}

/** Runs `openPicker` and answers the file dialog with `files`. */
export async function chooseFiles(page, openPicker, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(files);
}

/** Runs `startDownload` and returns the name and bytes of the `fileCount` files that it downloads. */
export async function collectDownloads(page, startDownload, fileCount = 1) {
  const downloads = [];
  const addDownload = (download) => downloads.push(download);
  page.on('download', addDownload);
  await startDownload();
  await expect.poll(() => downloads.length, { timeout: 60_000 }).toBe(fileCount);
  page.off('download', addDownload);
  return Promise.all(
    downloads.map(async (download) => ({
      name: download.suggestedFilename(),
      bytes: await readFile(await download.path()),
    })),
  );
}

/** Makes the storage estimate report `byteCount` free bytes until the page is reloaded. */
export function setFreeSpace(page, byteCount) {
  return page.evaluate((quota) => void (navigator.storage.estimate = async () => ({ quota, usage: 0 })), byteCount);
}

/** Drags with the mouse from the center of `locator`. */
export async function dragBy(page, locator, deltaX, deltaY = 0) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 8 });
  await page.mouse.up();
}
