import {
  chooseFiles,
  clickButton,
  clickMenuItem,
  collectDownloads,
  createProject,
  enterNumber,
  getButton,
  getPad,
  openDemo,
  submitPrompt,
} from './support/app';
import { expect, test } from './support/fixtures';
import { createUploads } from './support/kits';

const getCard = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, `) });

test('a new project opens with an empty bank A at 120 BPM', { tag: '@acceptance' }, async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No projects yet')).toBeVisible();
  await clickButton(page, 'New project');
  await expect(page.getByRole('button', { name: /^Pad A\d\d, empty$/ })).toHaveCount(16);
  await expect(getButton(page, 'BPM: 120.0')).toBeVisible();
});

test('a project is saved, renamed, duplicated, found and deleted', async ({ page }) => {
  await createProject(page);
  await enterNumber(page, 'BPM', 'fast');
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 30 to 300.');
  await submitPrompt(page, ' 93,7 ');
  await clickButton(page, 'Back');
  await expect(getCard(page, 'New beat')).toContainText('93.7 BPM');
  // The router updates the address after it has rendered the screen.
  await expect(page).toHaveURL('/');
  await page.reload();

  await getCard(page, 'New beat').click({ delay: 700 });
  await clickMenuItem(page, 'Rename');
  await submitPrompt(page, '  ');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await submitPrompt(page, 'Café <b>');
  await clickButton(page, 'Options for Café <b>');
  await clickMenuItem(page, 'Duplicate');
  await expect(getCard(page, 'Café <b> copy')).toContainText('93.7 BPM');

  await clickButton(page, 'Search');
  await page.getByRole('searchbox').fill('COPY cafe');
  await expect(getCard(page, 'Café <b>')).toBeHidden();
  await clickButton(page, 'Options for Café <b> copy');
  await clickMenuItem(page, 'Delete');
  await clickButton(page, 'Delete');
  await expect(page.getByText('No matches')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: /BPM/ })).toHaveCount(1);
});

test('a backup restores as a second project with its sounds, and a damaged one is refused', async ({ page }) => {
  async function restoreBackup(bytes) {
    await clickButton(page, 'More');
    await chooseFiles(page, () => clickMenuItem(page, 'Restore backup'), createUploads({ 'Beat.chopwax': bytes }));
  }
  await openDemo(page);
  await clickButton(page, 'Back');
  await page.getByRole('button', { name: /^Options for / }).click();
  await clickMenuItem(page, 'Back up');
  const [{ name, bytes }] = await collectDownloads(page, () => clickButton(page, 'Share'));
  expect(name).toMatch(/\.chopwax$/);

  await restoreBackup(bytes.subarray(0, bytes.length >> 1));
  await expect(page.getByRole('dialog')).toContainText('“Beat.chopwax” can’t be unpacked.');
  await clickButton(page, 'OK');
  await restoreBackup(bytes);
  await expect(page.getByRole('button', { name: /BPM/ })).toHaveCount(2);
  await page.reload();
  await getCard(page, name.replace('.chopwax', ' 2')).click();
  await expect(getPad(page, 'A01')).toHaveAccessibleName('Pad A01, Kick');
});
