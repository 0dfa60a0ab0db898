import { createNoise } from '@/test/support/signals';

import { clickButton, enterNumber, getButton, getPad, openDemo, selectTab } from './support/app';
import { getSlider, openPads } from './support/editors';
import { expect, test } from './support/fixtures';
import { getKitRow, openKitBrowser } from './support/kits';
import { doubleTapButton, openTouchScreen } from './support/touch';

const expectValueText = (page, label, text) => expect(getSlider(page, label)).toHaveAttribute('aria-valuetext', text);

async function openPadMix(page) {
  await openPads(page, { pads: [{ audio: createNoise(1000) }] });
  await clickButton(page, 'Edit');
  await selectTab(page, 'Mix');
}

test('buttons respond to a second finger while a pad is held', async ({ page }) => {
  await openPads(page, { pads: [{ audio: createNoise(1000), loopMode: 'forward' }] });
  const touchScreen = await openTouchScreen(page);
  await touchScreen.pressFinger(0, getPad(page, 'A01'));
  for (const control of [
    page.getByRole('radio', { name: 'B', exact: true }),
    page.getByRole('switch', { name: 'Record' }),
  ]) {
    await touchScreen.tapFinger(1, control);
    await expect(control).toBeChecked();
  }
});

test('a menu opened by a long press stays open when the finger lifts', async ({ page }) => {
  await openDemo(page);
  const touchScreen = await openTouchScreen(page);
  async function expectMenuAfterLongPress(control) {
    await touchScreen.pressFinger(0, control);
    await expect(page.getByRole('menu')).toBeVisible();
    await touchScreen.liftFinger(0);
    await page.getByRole('menuitem', { name: 'Rename' }).tap();
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
    await getButton(page, 'Cancel').tap();
  }
  const section = page.getByRole('switch', { name: 'Loop Intro' });
  await expectMenuAfterLongPress(section);
  await expectMenuAfterLongPress(section);
  await expect(section).not.toBeChecked();
  await clickButton(page, 'Back');
  await expectMenuAfterLongPress(page.getByRole('button', { name: '88 BPM' }));
});

test('a scroll that starts on a row does not press it', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await page.goto('/settings');
  const row = page.getByRole('switch').first();
  const [checked, { y }] = [await row.isChecked(), await row.boundingBox()];
  const touchScreen = await openTouchScreen(page);
  await touchScreen.pressFinger(0, row);
  await touchScreen.moveFinger(0, 0, -20);
  await touchScreen.moveFinger(0, 0, -40);
  await touchScreen.liftFinger(0);
  await expect.poll(async () => (await row.boundingBox()).y).toBeLessThan(y);
  await expect(row).toBeChecked({ checked });
  await row.press('Enter');
  await expect(row).toBeChecked({ checked: !checked });
});

test('a double tap on Load into project does not press the button that replaces it', async ({ page }) => {
  await page.clock.install();
  await openKitBrowser(page);
  await getKitRow(page, 'Starter kit').click();
  await doubleTapButton(page, 'Load into project', () => expect(getButton(page, 'Undo')).toBeVisible());
  await clickButton(page, 'Go to pads');
  await expect(getPad(page, 'A01')).not.toHaveAccessibleName(/empty/);
});

test('a slider’s value is typed after a tap, and a double tap resets it in one undo step', async ({ page }) => {
  await page.clock.install();
  await openPadMix(page);
  await enterNumber(page, 'Fine tune', '−7');
  await expectValueText(page, 'Fine tune', '−7 ct');
  await getSlider(page, 'Fine tune').hover();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await getSlider(page, 'Fine tune').dblclick({ position: { x: 4, y: 22 } });
  await page.clock.resume();
  await expectValueText(page, 'Fine tune', '0 ct');
  await clickButton(page, 'Undo');
  await expectValueText(page, 'Fine tune', '−7 ct');
});

test('two fingers drag two sliders at once', async ({ page }) => {
  await openPadMix(page);
  const touchScreen = await openTouchScreen(page);
  await touchScreen.pressFinger(0, getSlider(page, 'Pan'));
  await touchScreen.pressFinger(1, getSlider(page, 'Tune'));
  for (let step = 0; step < 3; step++) {
    await touchScreen.moveFinger(0, -40);
    await touchScreen.moveFinger(1, 40);
  }
  await expectValueText(page, 'Pan', /L 100|100 L/);
  await expectValueText(page, 'Tune', '+24 st');
});
