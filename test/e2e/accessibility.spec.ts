import { createNoise } from '@/test/support/signals';

import { expectAccessible } from './support/accessibility';
import {
  clickButton,
  clickMenuItem,
  clickSwitch,
  enterNumber,
  getButton,
  getPad,
  openDemo,
  selectOption,
  selectTab,
  submitPrompt,
} from './support/app';
import { expect, test } from './support/fixtures';
import { getGrid } from './support/sequencer';
import { openStoredSong } from './support/storedSongs';

/** Scans and closes the dialog that a button, or an item of that button's menu, opens. */
async function scanDialog(page, buttonName, menuItemName) {
  await clickButton(page, buttonName);
  if (menuItemName) await clickMenuItem(page, menuItemName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} scheme has no serious accessibility finding`, () => {
    test.use({ colorScheme });
    test.slow();

    test('Projects, an empty project and Settings', async ({ page }) => {
      await page.goto('/');
      await expect(page.getByText('No projects yet')).toBeVisible();
      await expectAccessible(page);
      await clickButton(page, 'New project');
      await expect(getPad(page, 'A01')).toBeVisible();
      await expectAccessible(page);
      await scanDialog(page, 'Arrange song');
      await enterNumber(page, 'BPM', 'fast');
      await expectAccessible(page);
      await submitPrompt(page, '90');
      await clickButton(page, 'Back');
      await clickButton(page, 'Search');
      await expectAccessible(page);
      await scanDialog(page, 'Options for New beat', 'Delete');
      await clickButton(page, 'More');
      await clickMenuItem(page, 'Settings');
      await expect(getButton(page, 'About Chopwax')).toBeVisible();
      await expectAccessible(page);
    });

    test('Pads, Sequencer and their dialogs', async ({ page }) => {
      await openDemo(page);
      await clickSwitch(page, 'Loop Hook');
      await expectAccessible(page);
      await selectTab(page, 'Sequencer');
      await expect(getGrid(page)).toBeVisible();
      await expectAccessible(page);
      const selectedTrack = /^Track \d+: .*selected/;
      for (const name of [/^Position/, /^Swing/, 'Quantize', 'View options', 'Edit sections', selectedTrack])
        await scanDialog(page, name);
      await scanDialog(page, selectedTrack, 'Kit');
      await scanDialog(page, selectedTrack, 'Copy to other bars');
      await scanDialog(page, 'Project menu', 'Length and time signature');
      await scanDialog(page, 'Project menu', 'Export MIDI');
      await page.setViewportSize({ width: 1024, height: 768 });
      await clickSwitch(page, 'Mute Kick');
      await selectOption(page, 'Select');
      await expectAccessible(page);
      await clickSwitch(page, 'Piano roll');
      await expectAccessible(page);
      await scanDialog(page, /^Selection/, 'Transpose, move, resize');
    });

    test('export setup, cancellation, result and history', async ({ page }) => {
      await openStoredSong(
        page,
        { project: { lengthBars: 400 }, pads: [{ audio: createNoise(1000) }], tracks: [{ solo: true, notes: [0] }] },
        'export',
      );
      await expect(page.getByText(/is soloed/)).toBeVisible();
      await expectAccessible(page);
      await clickButton(page, 'Export mix as MP3');
      await clickButton(page, 'Cancel');
      await expect(page.getByText('Export cancelled')).toBeVisible();
      await expectAccessible(page);
      await clickButton(page, 'Close');
      await enterNumber(page, 'Last bar', 100);
      await selectOption(page, 'Stems');
      await clickSwitch(page, 'Include full mix');
      await clickButton(page, 'Export 1 stem and mix');
      await expect(page.getByRole('progressbar', { name: 'Export progress' })).toBeVisible();
      await expectAccessible(page);
      await expect(page.getByText('Stems ready')).toBeVisible({ timeout: 120_000 });
      await expectAccessible(page);
      await clickButton(page, 'Done');
      await clickButton(page, 'Past exports');
      await expect(getButton(page, 'Delete all exports')).toBeVisible();
      await expectAccessible(page);
    });
  });
}
