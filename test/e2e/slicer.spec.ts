import { createDrumLoop } from '@/test/support/drumLoops';
import { createConstant, createRamp, measureMaxDifference } from '@/test/support/signals';

import { expectAccessible } from './support/accessibility';
import { clickButton, dragBy, getButton, getPad, selectOption } from './support/app';
import { captureSound, getSlider, getSliderValue, openLayerSample, openPads } from './support/editors';
import { expect, test } from './support/fixtures';

const getTiles = (page) => page.getByRole('button', { name: /^Slice \d/ });

async function openSlicer(page, audio, sampleRate) {
  await openPads(page, { sampleRate, pads: [{ audio }] });
  await clickButton(page, 'Edit');
  await openLayerSample(page, 'Slice sample');
}

async function chooseStartPad(page, label) {
  await page.getByRole('button', { name: 'Start pad: ' }).click();
  await selectOption(page, label[0]);
  await getPad(page.getByRole('dialog'), label).tap();
  await clickButton(page, `Use ${label}`);
}

test('edited markers are auditioned and applied across banks', async ({ page }) => {
  const ramp = createRamp(32_000);
  await openSlicer(page, ramp);
  await dragBy(page, getSlider(page, 'Marker 4'), 20);
  const movedFrame = await getSliderValue(page, 'Marker 4');
  expect(movedFrame).toBeGreaterThan(13_000);
  await clickButton(page, 'Slice 2, A03');
  await clickButton(page, 'Remove marker');
  await expect(getTiles(page)).toHaveCount(7);
  await clickButton(page, 'Slice 7, A08');
  await clickButton(page, 'Add marker');
  await expect(getSlider(page, 'Marker 8')).toHaveAttribute('aria-valuenow', '30000');
  await chooseStartPad(page, 'A15');

  const expected = ramp.slice(movedFrame, 16_000);
  await expect(getButton(page, 'Play sample')).toBeVisible();
  expect(
    measureMaxDifference(await captureSound(page, 0.4, () => clickButton(page, 'Slice 3, B01')), expected),
  ).toBeLessThan(1e-4);
  await clickButton(page, 'Apply to pads');
  await selectOption(page, 'B');
  await expect(getPad(page, 'B06')).toHaveAccessibleName('Pad B06, Chop 8');
  await expect(getPad(page, 'B07')).toHaveAccessibleName('Pad B07, empty');
  await selectOption(page, 'A');
  await expect(page.getByText('Chop 1 · 0.17 s')).toBeVisible();
  await selectOption(page, 'B');
  expect(measureMaxDifference(await captureSound(page, 0.4, () => getPad(page, 'B01').tap()), expected)).toBeLessThan(
    1e-4,
  );
});

test('transients follow the sensitivity; too few pads and occupied pads are reported', async ({ page }) => {
  const { audio, onsetFrames } = createDrumLoop(3);
  await openSlicer(page, audio, 44100);
  await selectOption(page, 'Transients');
  await expect(getTiles(page)).toHaveCount(onsetFrames.length + 1);
  await dragBy(page, getSlider(page, 'Sensitivity'), -120);
  await expect.poll(() => getTiles(page).count()).toBeLessThan(onsetFrames.length);
  await clickButton(page, 'Undo');

  await chooseStartPad(page, 'D13');
  await clickButton(page, 'Apply to pads');
  await expect(page.getByRole('dialog')).toContainText('Only 4 slices fit from pad D13 on');
  await clickButton(page, 'OK');
  await chooseStartPad(page, 'A01');
  await clickButton(page, 'Apply to pads');
  await clickButton(page.getByRole('dialog', { name: 'Replace 1 pad?' }), 'Replace');
  await expect(getPad(page, 'A01')).toHaveAccessibleName('Pad A01, Chop 1');
  await clickButton(page, 'Undo');
  await expect(getPad(page, 'A01')).toHaveAccessibleName('Pad A01, Sound 1');
  await expect(getPad(page, 'A02')).toHaveAccessibleName('Pad A02, empty');
});

test('edited markers survive a tap on the current mode, and leaving with them asks first', async ({ page }) => {
  await openSlicer(page, createRamp(32_000));
  await clickButton(page, 'Add marker');
  await selectOption(page, 'Equal');
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  await expect(getTiles(page)).toHaveCount(9);
  await expectAccessible(page);
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');
  await expect(page.getByText('Pad Editor')).toBeVisible();
});

test('the slice count snaps to 32, and a short drag reaches the counts beside it', async ({ page }) => {
  await openSlicer(page, createRamp(32_000));
  const slider = getSlider(page, 'Slices');
  const { x, y, width } = await slider.boundingBox();
  // The thumb is 28 points wide, and 32 is at four fifths of the logarithmic range from 2 to 64.
  const thumbX = 14 + 0.8 * (width - 28);
  await slider.click({ position: { x: thumbX + 4, y: 22 } });
  await expect(getTiles(page)).toHaveCount(32);
  await page.mouse.down();
  await page.mouse.move(x + thumbX + 9, y + 22, { steps: 5 });
  await page.mouse.up();
  await expect.poll(() => getSliderValue(page, 'Slices')).toBeGreaterThan(32);
});

test('equal slices range from 2 to 64, and silence has no transients', async ({ page }) => {
  await openSlicer(page, createConstant(0, 24_000));
  for (const [deltaX, expectedCount] of [
    [120, 64],
    [-120, 2],
  ]) {
    await dragBy(page, getSlider(page, 'Slices'), deltaX);
    await expect(getTiles(page)).toHaveCount(expectedCount);
  }
  await selectOption(page, 'Transients');
  await expect(page.getByText('No hits to cut at.')).toBeVisible();
  await expect(getTiles(page)).toHaveCount(1);
});
