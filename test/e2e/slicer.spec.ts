import { createDrumLoop } from '@/test/support/drumLoops';
import { createConstant, createNoise, createRamp, measureMaxDifference, measureMaxStep } from '@/test/support/signals';

import { expectAccessible } from './support/accessibility';
import {
  chooseFiles,
  clickButton,
  clickSwitch,
  createProject,
  createWavFile,
  dragBy,
  enterNumber,
  getButton,
  getPad,
  selectOption,
  selectTab,
  waitForSounds,
} from './support/app';
import { captureSound, getSlider, getSliderValue, openLayerSample, openPads } from './support/editors';
import { expect, test } from './support/fixtures';
import { getKitRow } from './support/kits';
import { installOutputRecorder } from './support/liveOutput';

const getTiles = (page) => page.getByRole('button', { name: /^Slice \d/ });

async function openSlicer(page, audio, sampleRate) {
  await openPads(page, { sampleRate, pads: [{ audio }] });
  await clickButton(page, 'Edit');
  await openLayerSample(page, 'Slice sample');
}

async function selectStartPad(page, label) {
  await page.getByRole('button', { name: 'Start pad: ' }).click();
  await selectOption(page, label[0]);
  await getPad(page.getByRole('dialog'), label).tap();
}

async function chooseStartPad(page, label) {
  await selectStartPad(page, label);
  await clickButton(page, `Use ${label}`);
}

/** Two bars at 104.7 BPM, with a short hit on each beat and a quieter one between. */
function createBreak() {
  const eighthFrames = (30 * 48000) / 104.7;
  const audio = new Float32Array(Math.round(16 * eighthFrames));
  for (let index = 0; index < 16; index++) {
    const hit = createNoise(3000, 1, index % 2 === 0 ? 0.8 : 0.15).map(
      (value, frame) => value * Math.exp(-frame / 500),
    );
    audio.set(hit, Math.round(index * eighthFrames));
  }
  return audio;
}

test('four taps take an imported break to its chops playing in time with the project', async ({ page }) => {
  await installOutputRecorder(page);
  await createProject(page);
  await chooseFiles(
    page,
    () => clickButton(page, 'Import sounds'),
    createWavFile('Dusty break.wav', [createBreak()], 48000),
  );
  await waitForSounds(page);
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });

  await clickButton(page, 'Slice');
  await expect(page.getByText('Slicer · 2 bars · 104.7 BPM')).toBeVisible();
  await selectOption(page, 'Repitch');
  await expectAccessible(page);
  await clickButton(page, 'Apply to pads');
  await expect(getPad(page, 'A09')).toHaveAccessibleName('Pad A09, Dusty break chop 8');
  await waitForSounds(page);
  const values = await captureSound(page, 2.2, () => clickButton(page, 'Play'));
  expect((await taps.jsonValue()).count).toBe(4);
  for (let eighth = 1; eighth <= 8; eighth++) {
    const onsetOffset = values.subarray(12_000 * eighth - 4000).findIndex((value) => Math.abs(value) > 0.02);
    expect(Math.abs(onsetOffset - 4000)).toBeLessThan(48);
  }
});

test('a correction of a stated tempo passes from the Slicer to the Sample Editor and back', async ({ page }) => {
  await createProject(page);
  await chooseFiles(
    page,
    () => clickButton(page, 'Import sounds'),
    createWavFile('Break 104.7 BPM.wav', [createBreak()], 48000),
  );
  await waitForSounds(page);
  await clickButton(page, 'Slice');
  await page.getByText('Slicer · 2 bars · 104.7 BPM').click();
  await clickButton(page, 'Double');
  await clickButton(page, 'Done');
  await clickButton(page, 'Back');

  await clickButton(page, 'Edit');
  await selectOption(page, 'Repitch');
  await openLayerSample(page, 'Edit sample');
  await page.getByRole('button', { name: '4 bars · 209.4 BPM. Set the tempo' }).click();
  await clickButton(page, 'Fewer bars');
  await clickButton(page, 'Done');
  await clickButton(page, 'Save');
  await clickButton(page, 'Slice');
  await expect(page.getByText(/Slicer · 3 bars/)).toBeVisible();
});

test('a selection typed in beats keeps the estimated tempo, also when it is saved and sliced', async ({ page }) => {
  await openPads(page, { pads: [{ audio: createBreak() }] });
  await clickButton(page, 'Edit');
  await openLayerSample(page, 'Edit sample');
  await enterNumber(page, 'Selection end beats', 7);
  await expect(page.getByText('1.75 bars · 104.7 BPM')).toBeVisible();
  await clickButton(page, 'Save');
  await clickButton(page, 'Slice');
  await expect(page.getByText('Slicer · 1.75 bars · 104.7 BPM')).toBeVisible();
});

test('a kit loaded for the track above a written pattern leaves the pattern its chops', async ({ page }) => {
  await openSlicer(page, createBreak());
  await selectOption(page, 'Repitch');
  await clickButton(page, 'Apply to pads');
  await selectTab(page, 'Kits');
  await getKitRow(page, 'Starter kit').click();
  await clickButton(page, 'Load into project');
  await clickButton(page, 'This track only');
  await clickButton(page, 'Go to pads');
  await expect(getPad(page, 'A02')).toHaveAccessibleName('Pad A02, Snare');

  await selectTab(page, 'Sequencer');
  await page.getByRole('button', { name: /^Track 2: / }).click();
  await selectTab(page, 'Pads');
  await expect(getPad(page, 'A02')).toHaveAccessibleName(/chop 1$/);
});

test('a corrected tempo and the markers are kept, and chops are edited and replaced as a group', async ({ page }) => {
  await openSlicer(page, createBreak());
  await page.getByText('Slicer · 2 bars · 104.7 BPM').click();
  await clickButton(page, 'Half');
  await expect(page.getByRole('dialog')).toContainText('1 bar · 52.4 BPM');
  await clickButton(page, 'Double');
  await clickButton(page, 'More bars');
  await clickButton(page, 'Use this tempo');
  await expectAccessible(page);
  await clickButton(page, 'Done');
  await expect(page.getByRole('radiogroup', { name: 'Fit 157.1 BPM' })).toBeVisible();
  await dragBy(page, getSlider(page, 'Marker 4'), 20);
  const movedFrame = await getSliderValue(page, 'Marker 4');
  await clickButton(page, 'Apply to pads');

  await clickButton(page, 'Edit');
  await expect(page.getByText('3 bars · 157.1 BPM')).toBeVisible();
  await selectOption(page, 'All 8 chops');
  await selectTab(page, 'Mix');
  await clickButton(page, 'Decrease Tune');
  await clickButton(page, 'Done');

  await clickButton(page, 'Slice');
  expect(await getSliderValue(page, 'Marker 4')).toBe(movedFrame);
  await clickButton(page, 'Slice 8, A09');
  await clickButton(page, 'Remove marker');
  await clickButton(page, 'Apply to pads');
  await expect(getPad(page, 'A09')).toHaveAccessibleName('Pad A09, empty');
  await getPad(page, 'A08').tap();
  await clickButton(page, 'Edit');
  await selectTab(page, 'Mix');
  await expect(page.getByRole('heading', { name: 'A08 · Sound 1 chop 7' })).toBeVisible();
  expect(await getSliderValue(page, 'Tune')).toBe(-1);
});

test('joining chops that a track plays asks first, and can put the new set on empty pads', async ({ page }) => {
  await openSlicer(page, createBreak());
  await selectOption(page, 'Repitch');
  for (const label of ['Apply to pads', 'Slice', 'Slice 8, A09', 'Remove marker']) await clickButton(page, label);
  await clickSwitch(page, 'Write the pattern');
  await clickButton(page, 'Apply to pads');
  await expect(page.getByRole('dialog')).toContainText('“Sound 1 chops” will sound different');
  await clickButton(page, 'Keep both');
  await expect(getPad(page, 'A10')).toHaveAccessibleName('Pad A10, Sound 1 chop 1');
  await expect(getPad(page, 'A09')).toHaveAccessibleName('Pad A09, Sound 1 chop 8');
});

test('an edited chop survives a change of other markers, and changing its own asks first', async ({ page }) => {
  await openSlicer(page, createRamp(32_000));
  await clickButton(page, 'Apply to pads');
  await clickButton(page, 'Edit');
  await openLayerSample(page, 'Edit sample');
  await selectTab(page, 'Reverse');
  for (const label of ['Reverse', 'Save', 'Assign to pad A02', 'Done']) await clickButton(page, label);

  for (const label of ['Slice', 'Slice 8, A09', 'Remove marker', 'Apply to pads']) await clickButton(page, label);
  await expect(getPad(page, 'A09')).toHaveAccessibleName('Pad A09, empty');
  await expect(getPad(page, 'A02')).toHaveAccessibleName('Pad A02, Sound 1 chop 1 reversed');

  for (const label of ['Slice', 'Slice 2, A03', 'Remove marker', 'Apply to pads']) await clickButton(page, label);
  await expect(page.getByRole('dialog')).toContainText('The markers of A02 have changed');
  await clickButton(page, 'Cut again');
  await expect(getPad(page, 'A02')).toHaveAccessibleName('Pad A02, Sound 1 chop 1');
});

test('the beat can be stopped from the Slicer and the Sample Editor', async ({ page }) => {
  await openPads(page, { pads: [{ audio: createRamp(4800) }] });
  await clickButton(page, 'Edit');
  for (const menuItem of ['Slice sample', 'Edit sample']) {
    await clickButton(page, 'Play beat');
    await openLayerSample(page, menuItem);
    await clickButton(page, 'Stop');
    await clickButton(page, 'Back');
    await expect(getButton(page, 'Play beat')).toBeVisible();
  }
});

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
  await expect(getPad(page, 'B06')).toHaveAccessibleName('Pad B06, Sound 1 chop 8');
  await expect(getPad(page, 'B07')).toHaveAccessibleName('Pad B07, empty');
  const chop = await captureSound(page, 0.4, () => getPad(page, 'B01').tap());
  expect(measureMaxDifference(chop.subarray(48, expected.length), expected.subarray(48))).toBeLessThan(1e-4);
  expect(measureMaxStep(Float32Array.of(0, ...chop, 0))).toBeLessThan(0.01);
});

test('transients follow the sensitivity; too few pads and occupied pads are reported', async ({ page }) => {
  const { audio, onsetFrames } = createDrumLoop(3);
  await openSlicer(page, audio, 44100);
  await selectOption(page, 'Transients');
  await expect(getTiles(page)).toHaveCount(onsetFrames.length + 1);
  await dragBy(page, getSlider(page, 'Sensitivity'), -120);
  await expect.poll(() => getTiles(page).count()).toBeLessThan(onsetFrames.length);
  await clickButton(page, 'Undo');

  await selectStartPad(page, 'D13');
  await expect(getButton(page, 'Use D13')).toBeDisabled();
  await expect(page.getByRole('dialog')).toContainText('Only 4 slices fit from pad D13 on');
  await clickButton(page, 'Cancel');
  await chooseStartPad(page, 'A01');
  await clickButton(page, 'Apply to pads');
  await clickButton(page.getByRole('dialog', { name: 'Replace 1 pad?' }), 'Replace');
  await expect(getPad(page, 'A01')).toHaveAccessibleName('Pad A01, Sound 1 chop 1');
  await clickButton(page, 'Undo');
  await expect(getPad(page, 'A01')).toHaveAccessibleName('Pad A01, Sound 1');
  await expect(getPad(page, 'A02')).toHaveAccessibleName('Pad A02, empty');
  await clickButton(page, 'Slice');
  await expect(page.getByRole('radio', { name: 'Saved' })).toBeChecked();
  await expect(getTiles(page)).toHaveCount(onsetFrames.length + 1);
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
