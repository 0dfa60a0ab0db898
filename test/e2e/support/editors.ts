import { expect } from '@playwright/test';

import { clickButton, clickMenuItem, clickSwitch, getButton, waitForSounds } from './app';
import { captureOutput, installOutputRecorder } from './liveOutput';
import { openStoredSong } from './storedSongs';

export const getSlider = (page, name) => page.getByRole('slider', { name, exact: true });
export const getSliderValue = async (page, name) => Number(await getSlider(page, name).getAttribute('aria-valuenow'));

/** Opens the Pads screen of a stored song, with the output recorder installed and every hit at velocity 127. */
export async function openPads(page, description) {
  await installOutputRecorder(page);
  const song = await openStoredSong(page, description);
  await waitForSounds(page);
  await clickSwitch(page, 'Full level');
  return song;
}

/** From the Pad Editor, opens the first layer's sample with `menuItem`. */
export async function openLayerSample(page, menuItem) {
  await clickButton(page, 'Layer 1 menu');
  await clickMenuItem(page, menuItem);
  await expect(page.getByRole('group', { name: 'Waveform' })).toBeVisible();
}

/** Returns what `operation` plays, from its first sounding frame to its last, without the master gain. */
export async function captureSound(page, seconds, operation) {
  const { values } = await captureOutput(page, seconds, async () => {
    await operation();
    await page.waitForFunction(() => window.recordedQuanta.some((quantum) => quantum.some(Boolean)));
  });
  const isSounding = (value) => Math.abs(value) > 1e-6;
  return values.slice(values.findIndex(isSounding), values.findLastIndex(isSounding) + 1).map((value) => 2 * value);
}

/** Holds the mouse on `locator` for `seconds` of audio and returns that audio. */
export async function captureHeldSound(page, locator, seconds) {
  await expect(locator).not.toHaveAttribute('aria-busy', 'true');
  await locator.hover();
  const values = await captureSound(page, seconds, () => page.mouse.down());
  await page.mouse.up();
  return values;
}

export const captureTrigger = (page, label, seconds = 0.5) =>
  captureHeldSound(page, getButton(page, `Play ${label}`), seconds);
