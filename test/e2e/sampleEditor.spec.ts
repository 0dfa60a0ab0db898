import { measurePeak } from '@/src/dsp/peaks';
import { createConstant, createRamp, createSine, measureMaxDifference, measureMaxStep } from '@/test/support/signals';

import { expectAccessible } from './support/accessibility';
import {
  clickButton,
  clickSwitch,
  dragBy,
  enterNumber,
  getButton,
  getPad,
  selectTab,
  waitForSounds,
} from './support/app';
import { captureSound, captureTrigger, getSlider, getSliderValue, openLayerSample, openPads } from './support/editors';
import { expect, test } from './support/fixtures';

const ramp = createRamp(12_000, 0.25);

async function openSampleEditor(page, audio) {
  await openPads(page, { pads: [{ audio }] });
  await clickButton(page, 'Edit');
  await openLayerSample(page, 'Edit sample');
}

test(
  'reversing a pad’s sample creates a new sample and keeps the original',
  { tag: '@acceptance' },
  async ({ page }) => {
    const { project, kits } = await openPads(page, { pads: [{ audio: ramp }] });
    await clickButton(page, 'Edit');
    await openLayerSample(page, 'Edit sample');
    await selectTab(page, 'Reverse');
    await clickButton(page, 'Reverse');
    await clickButton(page, 'Save');
    await clickButton(page, 'Assign to pad A01');
    await expect(page.getByRole('heading', { name: 'A01 · Sound 1 reversed' })).toBeVisible();
    expect(measureMaxDifference(await captureTrigger(page, 'A01'), ramp.toReversed())).toBeLessThan(1e-4);

    await page.goto(`/project/${project.id}/samples/${kits[0].pads[0].layers[0].sampleId}/edit`);
    await clickButton(page, 'Save');
    await clickButton(page, 'Assign to pad');
    await clickButton(page, 'Use A02');
    await expect(getPad(page, 'A02')).toHaveAccessibleName('Pad A02, Sound 1');
    await waitForSounds(page);
    expect(measureMaxDifference(await captureSound(page, 0.5, () => getPad(page, 'A02').tap()), ramp)).toBeLessThan(
      1e-4,
    );
  },
);

test('trim, normalize, gain and undo are heard in the audition and in the saved sample', async ({ page }) => {
  await openSampleEditor(page, ramp);
  await dragBy(page, getSlider(page, 'Selection start'), 60);
  const startFrame = await getSliderValue(page, 'Selection start');
  expect(startFrame).toBeCloseTo(2000, -2);
  await enterNumber(page, 'Selection end frame', 6000);
  await clickButton(page, 'Trim to selection');
  await expect(getButton(page, `Selection end frame: ${6000 - startFrame}`)).toBeVisible();
  await selectTab(page, 'Normalize');
  await clickButton(page, 'Normalize to −0.1 dB');
  await expect(page.getByText('Peak −0.1 dB')).toBeVisible();
  await selectTab(page, 'Gain');
  await dragBy(page, getSlider(page, 'Gain'), 30);
  await expect(page.getByText('Loud parts will clip')).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Undo');

  const expected = ramp.slice(startFrame, 6000).map((value) => (value / 0.125) * 10 ** (-0.1 / 20));
  expect(
    measureMaxDifference(await captureSound(page, 0.5, () => clickButton(page, 'Play selection')), expected),
  ).toBeLessThan(1e-3);
  await clickButton(page, 'Save');
  await clickButton(page, 'Assign to pad A01');
  const saved = await captureTrigger(page, 'A01');
  expect(saved.length).toBe(expected.length);
  expect(measurePeak(saved)).toBeCloseTo(0.98855, 3);
});

test('handles snap to zero crossings, a loop keeps playing through edits, and fades are saved', async ({ page }) => {
  await openSampleEditor(page, createSine(55, 12_000));
  await clickSwitch(page, 'Snap to zero');
  await dragBy(page, getSlider(page, 'Selection start'), 55);
  // The fourth crossing of 55 Hz at 48 kHz.
  await expect(getButton(page, 'Selection start frame: 1746')).toBeVisible();
  await enterNumber(page, 'Selection end seconds', 0.15);
  await clickSwitch(page, 'Loop');
  const looped = await captureSound(page, 0.4, () => clickButton(page, 'Play selection'));
  const cycleFrames = 7200 - 1746;
  expect(measureMaxDifference(looped.subarray(0, 6000), looped.subarray(cycleFrames, cycleFrames + 6000))).toBeLessThan(
    1e-4,
  );

  await selectTab(page, 'Fade');
  await enterNumber(page, 'Fade out', 10);
  await expect(getButton(page, 'Stop selection')).toBeVisible();
  await clickButton(page, 'Save');
  await clickButton(page, 'Assign to pad A01');
  expect(measureMaxStep(Float32Array.of(0, ...(await captureTrigger(page, 'A01')), 0))).toBeLessThan(0.005);
});

test('the waveform pinches, scrolls and zooms down to single frames', async ({ page }) => {
  await openSampleEditor(page, ramp);
  const { y, height } = await page.getByRole('group', { name: 'Waveform' }).boundingBox();
  const client = await page.context().newCDPSession(page);
  for (let spread = 30; spread <= 120; spread += 10) {
    const touchPoints = [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: y + height / 2 }));
    await client.send('Input.dispatchTouchEvent', { type: spread === 30 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(() => getSliderValue(page, 'Visible part')).toBeGreaterThan(2500);
  await dragBy(page, page.getByRole('group', { name: 'Waveform' }), -170);
  await expect.poll(() => getSliderValue(page, 'Visible part')).toBeGreaterThan(5000);

  await dragBy(page, getSlider(page, 'Visible part'), -125);
  await getSlider(page, 'Visible part').press('ArrowLeft');
  while (await getButton(page, 'Zoom in').isEnabled()) await clickButton(page, 'Zoom in');
  await expect(getSlider(page, 'Visible part')).toHaveAttribute('aria-valuetext', 'Frames 0 to 24');
  await dragBy(page, getSlider(page, 'Selection start'), 45);
  await expect(getButton(page, 'Selection start frame: 3')).toBeVisible();
});

test('silence has nothing to normalize, and leaving with unsaved edits asks first', async ({ page }) => {
  await openSampleEditor(page, createConstant(0, 4800));
  await selectTab(page, 'Normalize');
  await clickButton(page, 'Normalize to −0.1 dB');
  await clickButton(page.getByRole('dialog', { name: 'Nothing to normalize' }), 'OK');
  await expect(getButton(page, 'Undo')).toBeDisabled();

  await selectTab(page, 'Reverse');
  await clickButton(page, 'Reverse');
  await clickButton(page, 'Back');
  await clickButton(page, 'Keep editing');
  await expect(page.getByText('Plays backward')).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'A01 · Sound 1', exact: true })).toBeVisible();
});

test('a link to a deleted sample explains the cause and leads back to Pads', async ({ page }) => {
  const { project } = await openPads(page, { pads: [{ audio: ramp }] });
  await page.goto(`/project/${project.id}/samples/${crypto.randomUUID()}/edit`);
  await expect(page.getByText('This sample is no longer in your library.')).toBeVisible();
  await clickButton(page, 'Go back');
  await expect(getPad(page, 'A01')).toBeVisible();
});
