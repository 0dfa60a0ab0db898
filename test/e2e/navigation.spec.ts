import { clickButton, clickSwitch, createProject, enterNumber, getButton, selectTab } from './support/app';
import { expect, test } from './support/fixtures';
import { doubleTapButton } from './support/touch';

test('a double tap opens a menu once and goes back one screen', async ({ page }) => {
  await page.clock.install();
  await createProject(page);
  const menu = page.getByRole('menu');
  await doubleTapButton(page, 'Project menu', () => expect(menu).toBeVisible());
  await menu.getByRole('menuitem', { name: 'Settings' }).click();
  await expect(getButton(page, 'About Chopwax')).toBeVisible();
  await doubleTapButton(page, 'Back', () => expect(getButton(page, 'Project menu')).toBeVisible());
  await enterNumber(page, 'BPM', 90);
  await expect(getButton(page, 'BPM: 90.0')).toBeVisible();
});

test('leaving a project closes its dialog', async ({ page }) => {
  await createProject(page);
  await expect(page).toHaveURL(/pads$/);
  await clickButton(page, 'Project menu');
  await page.goBack();
  await expect(getButton(page, 'New project')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a tab without the transport ends recording and offers Stop', async ({ page }) => {
  await createProject(page);
  await clickSwitch(page, 'Record');
  await selectTab(page, 'Export');
  await expect(page.getByText('The song is playing.')).toBeVisible();
  await selectTab(page, 'Pads');
  await expect(page.getByRole('switch', { name: 'Record' })).not.toBeChecked();
  await selectTab(page, 'Export');
  await clickButton(page.getByRole('status'), 'Stop');
  await expect(page.getByText('The song is playing.')).toBeHidden();
});

test('Enter presses a switch', async ({ page }) => {
  await createProject(page);
  const fullLevelSwitch = page.getByRole('switch', { name: 'Full level' });
  await fullLevelSwitch.press('Enter');
  await expect(fullLevelSwitch).toBeChecked();
});

test('Space runs the transport after a click, and presses a button after Tab', async ({ page }) => {
  await createProject(page);
  await enterNumber(page, 'BPM', 90);
  await enterNumber(page, 'BPM', 100);
  await clickSwitch(page, 'Record');
  await clickButton(page, 'Undo');
  await page.keyboard.press('Space');
  await expect(page.getByRole('switch', { name: 'Record' })).not.toBeChecked();
  await expect(getButton(page, 'BPM: 90.0')).toBeVisible();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Space');
  await expect(getButton(page, 'BPM: 100.0')).toBeVisible();
});
