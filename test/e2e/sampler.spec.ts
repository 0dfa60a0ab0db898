import { measurePeak } from '@/src/dsp/peaks';
import { createSine, measureFrequency } from '@/test/support/signals';

import { expectAccessible } from './support/accessibility';
import {
  clickButton,
  clickMenuItem,
  createProject,
  getButton,
  getPad,
  selectOption,
  selectTab,
  setFreeSpace,
} from './support/app';
import { expect } from './support/fixtures';
import { createMicrophoneTest, readStoredSamples, waitForRecordedSeconds } from './support/microphone';

const EDITOR_URL = /samples\/[\w-]+\/edit$/;

/** One second with a 200 ms tone in its middle. */
function createBurst(frequencyHz, amplitude) {
  const channel = new Float32Array(44100);
  channel.set(createSine(frequencyHz, 8820, 44100, amplitude), 17640);
  return channel;
}

const test = createMicrophoneTest([createBurst(440, 1.2), createBurst(660, 0.25)]);

async function openSampler(page) {
  await page.context().grantPermissions(['microphone']);
  await createProject(page);
  await selectTab(page, 'Sampler');
  await expect(getButton(page, 'Record')).toBeEnabled();
}

async function startRecording(page) {
  await openSampler(page);
  await clickButton(page, 'Record');
  await waitForRecordedSeconds(page, 1.5);
}

async function expectStoredTake(page, name) {
  const samples = await readStoredSamples(page);
  expect(samples).toMatchObject([{ name, source: 'recorded', channels: 1 }]);
  expect(samples[0].frames / samples[0].sampleRate).toBeGreaterThan(1);
  expect(measurePeak(samples[0].audio[0])).toBeGreaterThan(0.4);
}

test(
  'with the permission denied, the Sampler explains why and records nothing',
  { tag: '@acceptance' },
  async ({ page, context }) => {
    await createProject(page);
    await selectTab(page, 'Sampler');
    await expect(page.getByText('Chopwax needs the microphone')).toBeVisible();
    await expect(getButton(page, 'Open settings')).toBeVisible();
    await expect(getButton(page, 'Record')).toBeDisabled();
    expect(await readStoredSamples(page)).toEqual([]);

    await context.grantPermissions(['microphone']);
    await clickButton(page, 'Record');
    await waitForRecordedSeconds(page, 1.5);
    await clickButton(page, 'Stop');
    await expect(page).toHaveURL(EDITOR_URL);
    await expectStoredTake(page, 'Recording');
  },
);

test('uses the microphone only while the Sampler is open', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await page.addInitScript(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    window.inputStreams = [];
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      window.inputStreams.push(await getUserMedia(constraints));
      return window.inputStreams.at(-1);
    };
  });
  const listStreamStates = () => page.evaluate(() => window.inputStreams.map((stream) => stream.active));
  await createProject(page);
  await getPad(page, 'A03').click();
  expect(await listStreamStates()).toEqual([]);
  await clickMenuItem(page, 'Record');
  await page.getByRole('button', { name: /^Input/ }).click();
  await clickMenuItem(page, 'Fake Audio Input 2');
  await expect(page.getByRole('button', { name: /^Input/ })).toContainText('Fake Audio Input 2');
  expect(await listStreamStates()).toEqual([false, true]);
  await selectTab(page, 'Pads');
  await expect.poll(listStreamStates).toEqual([false, false]);
});

test('records both channels from 100 ms before the threshold and shows clipping', async ({ page }) => {
  await openSampler(page);
  await expect(getButton(page, 'Clip light off')).toBeVisible();
  await selectOption(page, 'Stereo');
  await expect(getButton(page, 'Clip light on. Reset')).toBeVisible();
  const slider = page.getByRole('slider', { name: 'Threshold' });
  await slider.click();
  await clickButton(page, 'Arm');
  const thresholdGain = 10 ** (parseFloat((await slider.getAttribute('aria-valuetext')).replace('−', '-')) / 20);
  await waitForRecordedSeconds(page, 2);
  await clickButton(page, 'Stop');
  await expect(page).toHaveURL(EDITOR_URL);

  const [{ audio, sampleRate }] = await readStoredSamples(page);
  const preRollFrames = sampleRate / 10;
  const isLoud = (frame) => audio.some((channel) => Math.abs(channel[frame]) >= thresholdGain);
  expect(isLoud(preRollFrames)).toBe(true);
  // The first burst may have been sounding when the recorder was armed; the second is complete.
  const burstFrame = audio[0].findIndex((_, frame) => frame > sampleRate / 2 && isLoud(frame));
  const [left, right] = audio.map((channel) => channel.subarray(burstFrame + 100, burstFrame + preRollFrames));
  expect(measureFrequency(left, sampleRate)).toBeCloseTo(440, 0);
  expect(measureFrequency(right, sampleRate)).toBeCloseTo(660, 0);
  expect(measurePeak(right)).toBeCloseTo(0.25, 2);
});

test('the channels and the threshold survive a relaunch', async ({ page }) => {
  await openSampler(page);
  await selectOption(page, 'Stereo');
  await page.getByRole('slider', { name: 'Threshold' }).press('ArrowRight');
  await expect(getButton(page, 'Arm')).toBeEnabled();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Stereo' })).toBeChecked();
  await expect(page.getByRole('slider', { name: 'Threshold' })).toHaveAttribute('aria-valuetext', '−59 dB');
  await expect(getButton(page, 'Arm')).toBeEnabled();
  await expectAccessible(page);
});

test('opening the Sampler stops the beat and says so', async ({ page, context }) => {
  await context.grantPermissions(['microphone']);
  await createProject(page);
  await clickButton(page, 'Play');
  await selectTab(page, 'Sampler');
  await expect(page.getByText('Sampling stops the beat')).toBeVisible();
});

test('warns before recording with under 200 MB free', async ({ page }) => {
  await openSampler(page);
  await setFreeSpace(page, 150e6);
  await clickButton(page, 'Record');
  await expect(page.getByText('Only 150 MB is free')).toBeVisible();
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Record');
  await clickButton(page, 'Record anyway');
  await waitForRecordedSeconds(page, 0.2);
});

test('leaving the tab keeps the take', async ({ page }) => {
  await startRecording(page);
  await selectTab(page, 'Pads');
  await selectTab(page, 'Sampler');
  await page.getByRole('button', { name: /^Recording/ }).click();
  await expect(page).toHaveURL(EDITOR_URL);
  await expectStoredTake(page, 'Recording');
});

test('an interruption keeps the take and says so', async ({ page }) => {
  await startRecording(page);
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await clickButton(page.getByRole('dialog', { name: 'Recording interrupted' }), 'OK');
  await expect(page).toHaveURL(EDITOR_URL);
  await expectStoredTake(page, 'Recording');
});

test('the next launch recovers a take that was cut off, and shows it on a short screen', async ({ page }) => {
  await startRecording(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.reload();
  await expect(page.getByText('saved as “Recovered recording”')).toBeInViewport();
  await clickButton(page, 'Open');
  await expect(page).toHaveURL(EDITOR_URL);
  await expectStoredTake(page, 'Recovered recording');
});
