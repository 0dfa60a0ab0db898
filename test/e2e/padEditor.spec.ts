import { measurePeak } from '@/src/dsp/peaks';
import { createConstant, createRamp, createSine, measureFrequency, measureMaxDifference } from '@/test/support/signals';

import { expectAccessible } from './support/accessibility';
import {
  chooseFiles,
  clickButton,
  clickMenuItem,
  clickSwitch,
  createProject,
  createWavFile,
  dragBy,
  enterNumber,
  getButton,
  getPad,
  selectOption,
  selectTab,
  submitPrompt,
  waitForSounds,
} from './support/app';
import { captureHeldSound, captureSound, captureTrigger, getSlider, getSliderValue, openPads } from './support/editors';
import { expect, test } from './support/fixtures';
import { captureOutput, installOutputRecorder } from './support/liveOutput';

const sine = createSine(480, 14_400, 48000, 0.25);
const getOption = (page, name) => page.getByRole('radio', { name, exact: true });

async function runPadMenuItem(page, name) {
  await clickButton(page, 'Pad menu');
  await clickMenuItem(page, name);
}

test('holding a pad with loop mode alternate plays start to end to start', { tag: '@acceptance' }, async ({ page }) => {
  const ramp = createRamp(4800);
  await openPads(page, { pads: [{ audio: ramp }] });
  await clickButton(page, 'Edit');
  await selectTab(page, 'Loop');
  await selectOption(page, 'Alternate');
  await clickButton(page, 'Done');
  await waitForSounds(page);

  const held = await captureHeldSound(page, getPad(page, 'A01'), 1.1);
  const expected = Float32Array.from({ length: 48_000 }, (_, frame) => ramp[4799 - Math.abs(4799 - (frame % 9598))]);
  expect(measureMaxDifference(held.subarray(0, 48_000), expected)).toBeLessThan(1e-3);
  await expect(getPad(page, 'A01')).toBeVisible();
  await expect.poll(async () => measurePeak((await captureOutput(page, 0.1, () => {})).values)).toBe(0);
});

test('a long press opens the editor every time, but not while recording', async ({ page }) => {
  await openPads(page, { pads: [{ audio: sine }] });
  const client = await page.context().newCDPSession(page);
  for (const [label, title] of [
    ['A01', 'A01 · Sound 1'],
    ['A02', 'A02 · Empty'],
  ]) {
    const { x, y } = await getPad(page, label).boundingBox();
    await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 20, y: y + 20 }] });
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await clickButton(page, 'Done');
    await getPad(page, label).hover();
    await page.mouse.down();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await page.mouse.up();
    await clickButton(page, 'Done');
  }
  await clickSwitch(page, 'Record');
  await captureHeldSound(page, getPad(page, 'A01'), 1);
  await expect(getPad(page, 'A01')).toBeVisible();
});

test('undo stops at the edits made before the editor opened, and every tool is accessible', async ({ page }) => {
  await openPads(page, { pads: [{ audio: createRamp(4800) }] });
  await enterNumber(page, 'BPM', 93);
  await clickButton(page, 'Edit');
  await clickSwitch(page, 'Mute');
  await clickButton(page, 'Undo');
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await clickButton(page, 'Redo');
  await expect(getButton(page, 'A01 is muted')).toBeVisible();
  for (const toolName of ['Layers', 'Mix', 'Envelope', 'Filter', 'LFO', 'Loop']) {
    await selectTab(page, toolName);
    await expectAccessible(page);
  }
});

test('undo returns to the pad and the tool that it changes, and the loop length follows the tune', async ({ page }) => {
  await openPads(page, { pads: [{ audio: sine, loopMode: 'forward' }, { audio: sine }] });
  await enterNumber(page, 'BPM', 93);
  await clickButton(page, 'Undo');
  await clickButton(page, 'Edit');
  await selectTab(page, 'Mix');
  await expect(getButton(page, 'Redo')).toBeHidden();
  await clickButton(page, 'Tune: 0 st');
  await submitPrompt(page, '11');
  await clickButton(page, 'Increase Tune');
  await selectTab(page, 'Loop');
  await expect(page.getByText('Repeats 150 ms')).toBeVisible();
  await clickButton(page, 'Next pad');
  await clickButton(page, 'Undo');
  await expect(page.getByRole('heading', { name: 'A01 · Sound 1' })).toBeVisible();
  expect(await getSliderValue(page, 'Tune')).toBe(11);
});

test('a loop whose name states its tempo is offered a fit to the project', async ({ page }) => {
  await installOutputRecorder(page);
  await createProject(page);
  await chooseFiles(
    page,
    () => clickButton(page, 'Import sounds'),
    createWavFile('Keys 96bpm.wav', [createSine(480, 120_000)], 48000),
  );
  await clickButton(page, 'Fit 120 BPM');
  await clickMenuItem(page, 'Repitch');
  await clickButton(page, 'Edit');
  await expect(page.getByText('1 bar · 96 BPM')).toBeVisible();
  await expect(getOption(page, 'Repitch')).toBeChecked();
  expect(measureFrequency(await captureTrigger(page, 'A01', 0.3))).toBeCloseTo(600, 0);
});

test('a second finger changes the tune of a held pad', async ({ page }) => {
  await openPads(page, { pads: [{ audio: sine, loopMode: 'forward' }] });
  await clickButton(page, 'Edit');
  await selectTab(page, 'Mix');
  const client = await page.context().newCDPSession(page);
  const [padPoint, sliderPoint] = await Promise.all(
    [getButton(page, 'Play A01'), getSlider(page, 'Tune')].map(async (locator, id) => {
      const { x, y, width, height } = await locator.boundingBox();
      return { id, x: x + width / 2, y: y + height / 2 };
    }),
  );
  const dispatchTouches = (type, ...touchPoints) => client.send('Input.dispatchTouchEvent', { type, touchPoints });
  expect(measureFrequency(await captureSound(page, 0.2, () => dispatchTouches('touchStart', padPoint)))).toBeCloseTo(
    480,
    0,
  );
  const values = await captureSound(page, 0.5, async () => {
    await dispatchTouches('touchStart', padPoint, sliderPoint);
    for (let offset = 20; offset <= 120; offset += 20)
      await dispatchTouches('touchMove', padPoint, { ...sliderPoint, x: sliderPoint.x + offset });
    await expect(getSlider(page, 'Tune')).toHaveAttribute('aria-valuetext', '+24 st');
  });
  expect(measureFrequency(values.subarray(-4800))).toBeCloseTo(1920, 0);
});

test('dragging the envelope, filter, LFO and loop pictures changes the sound and can be undone', async ({ page }) => {
  await openPads(page, { pads: [{ audio: sine }] });
  await clickButton(page, 'Edit');
  await selectTab(page, 'Filter');
  await dragBy(page, page.getByTestId('filter-handle'), -270);
  await expect(getOption(page, 'Low-pass')).toBeChecked();
  const expectedGain = ((await getSliderValue(page, 'Cutoff')) / 480) ** 2;
  expect(measurePeak(await captureTrigger(page, 'A01'), 6000, 12_000)).toBeCloseTo(0.25 * expectedGain, 3);
  await clickButton(page, 'Undo');
  await expect(getOption(page, 'Off')).toBeChecked();

  await selectTab(page, 'LFO');
  await selectOption(page, 'Square');
  await dragBy(page, page.getByTestId('lfo-handle'), -100, -150);
  expect(measureFrequency((await captureTrigger(page, 'A01')).subarray(500, 6000))).toBeCloseTo(960, 0);
  await clickButton(page, 'Undo');

  await selectTab(page, 'Envelope');
  await dragBy(page, page.getByTestId('attack-handle'), 45);
  await dragBy(page, page.getByTestId('release-handle'), 40);
  await expect(getOption(page, 'Gate')).toBeChecked();
  const halfAttackFrames = 24 * (await getSliderValue(page, 'Attack'));
  const attacked = await captureTrigger(page, 'A01');
  expect(measurePeak(attacked, 0, halfAttackFrames)).toBeCloseTo(0.125, 1);
  expect(measurePeak(attacked)).toBeCloseTo(0.25, 2);

  await selectTab(page, 'Loop');
  await dragBy(page, getSlider(page, 'Loop end'), -150);
  await expect(getOption(page, 'Forward')).toBeChecked();
  expect((await captureTrigger(page, 'A01')).length).toBeGreaterThan(20_000);
  const loopEnd = await getSliderValue(page, 'Loop end');
  await enterNumber(page, 'Loop end frame', 15);
  await expect(page.getByRole('dialog')).toContainText('A loop must be at least 16 frames long.');
  await clickButton(page, 'OK');
  expect(await getSliderValue(page, 'Loop end')).toBe(loopEnd);
});

test('layers, rename, copy, paste, clear and mute work while the beat can be played', async ({ page }) => {
  await openPads(page, {
    pads: [{ audio: createConstant(0.1, 4800) }, { audio: createConstant(0.2, 4800) }],
    tracks: [{ notes: [0] }],
  });
  await clickButton(page, 'Edit');
  await page.getByRole('button', { name: 'Add layer' }).click();
  await page.getByRole('dialog').getByText('Sound 2', { exact: true }).click();
  await expect(getButton(page, 'Layer 2 menu')).toBeVisible();
  expect(measurePeak(await captureTrigger(page, 'A01'))).toBeCloseTo(0.3, 3);
  await runPadMenuItem(page, 'Rename pad');
  await submitPrompt(page, 'Stack');
  await runPadMenuItem(page, 'Copy pad');
  await dragBy(page, getSlider(page, 'Max velocity'), -10);
  expect(measurePeak(await captureTrigger(page, 'A01'))).toBeCloseTo(0.1, 3);
  expect(measurePeak(await captureSound(page, 0.2, () => clickButton(page, 'Play beat')))).toBeCloseTo(0.1, 3);
  await clickButton(page, 'Stop beat');
  await runPadMenuItem(page, 'Clear pad');
  await expect(page.getByText('A01 is empty')).toBeVisible();

  await clickButton(page, 'Previous pad');
  await runPadMenuItem(page, 'Paste pad');
  await clickButton(page, 'Layer 1 menu');
  await clickMenuItem(page, 'Remove layer');
  expect(measurePeak(await captureTrigger(page, 'D16'))).toBeCloseTo(0.2, 3);
  await clickSwitch(page, 'Mute');
  await clickButton(page, 'Done');
  await expect(getPad(page, 'D16')).toHaveAccessibleName('Pad D16, Stack, muted');
});
