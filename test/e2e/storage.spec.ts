import { createMemorySource } from '@/src/dsp/pcm';
import { exportSong } from '@/test/support/exportSong';
import { createTestLibrary } from '@/test/support/library';
import { createNoise } from '@/test/support/signals';
import { addTestSample, buildSong } from '@/test/support/songs';

import { expectAccessible } from './support/accessibility';
import { clickButton, clickMenuItem, getButton, getPad, selectTab, waitForSounds } from './support/app';
import { expect, test } from './support/fixtures';
import { expectSavedSong } from './support/sequencer';
import { installStoredFiles } from './support/storedSongs';

/** A project with one converted sound and one export, an unused import and an unused recording. */
async function createStoredLibrary() {
  const library = await createTestLibrary();
  const song = await buildSong(library, {
    project: { lengthBars: 1 },
    sampleRate: 44100,
    pads: [{ audio: createNoise(44100) }],
    tracks: [{ notes: [0] }],
  });
  const [sample] = library.samples.getState().items.values();
  await library.projects.saveSong(song);
  await exportSong(library, song);
  await addTestSample(library, createNoise(4800), 48000, 'Spare');
  await library.samples.createSample(
    { name: 'Voice', source: 'recorded' },
    createMemorySource([createNoise(4800)], 48000),
  );
  return { files: library.fileSystem.files, sample, padsPath: `/project/${song.project.id}/pads` };
}

/** Makes reads of the files whose name starts with `prefix` fail, until the returned function is called. */
async function injectReadFault(page, prefix) {
  await page.addInitScript((faultyPrefix) => {
    const { getFile } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.getFile = function () {
      const isFaulty = !window.isFaultCleared && this.name.startsWith(faultyPrefix);
      return isFaulty ? Promise.reject(new DOMException('I/O error', 'NotReadableError')) : getFile.call(this);
    };
  }, prefix);
  return () => page.evaluate(() => void (window.isFaultCleared = true));
}

const confirmDialog = (page, label) => clickButton(page.getByRole('dialog'), label);

test('Storage frees caches, past exports and the chosen unused sounds', async ({ page }) => {
  const { files, padsPath } = await createStoredLibrary();
  await installStoredFiles(page, files);
  await page.goto('/settings');
  await page.getByRole('button', { name: /^Manage storage/ }).click();
  await expect(page.getByText(/^1 export · 5\d\d KB$/)).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Clear caches');
  await expect(page.getByRole('dialog')).toContainText('Clear 193 KB of caches?');
  await confirmDialog(page, 'Clear');
  await expect(getButton(page, 'Clear caches')).toBeDisabled();
  await clickButton(page, 'Delete past exports');
  await confirmDialog(page, 'Delete');
  await expect(getButton(page, 'Delete past exports')).toBeDisabled();

  await clickButton(page, 'Review unused sounds');
  await expect(page.getByRole('checkbox', { name: /^Voice/ })).not.toBeChecked();
  await expectAccessible(page);
  await clickButton(page, 'Delete 1 sound · 20 KB');
  await confirmDialog(page, 'Delete');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: /^Voice/ }).click();
  await clickButton(page, 'Delete 1 sound · 20 KB');
  await expect(page.getByRole('dialog')).toContainText('includes 1 recording');
  await confirmDialog(page, 'Delete');
  await expect(page.getByText('No unused sounds')).toBeVisible();

  await page.goto(padsPath);
  await expect(getPad(page, 'A01')).toHaveAccessibleName(/Sound 1/);
});

test('Storage does not offer a sound that Undo can bring back in the open project', async ({ page }) => {
  const { files, padsPath } = await createStoredLibrary();
  await installStoredFiles(page, files);
  await page.goto(padsPath.replace('pads', 'kits'));
  await page.getByRole('button', { name: /^Starter kit,/ }).click();
  await clickButton(page, 'Load into project');
  await expectSavedSong(page, ({ kits }) => kits.map((kit) => kit.name), ['Starter kit']);
  await clickButton(page, 'Back');
  await selectTab(page, 'Pads');
  await clickButton(page, 'Project menu');
  await clickMenuItem(page, 'Settings');
  await page.getByRole('button', { name: /^Manage storage/ }).click();
  await expect(page.getByText(/^2 sounds · /)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/^3 sounds · /)).toBeVisible();
});

test('a project that could not be read offers Try again and no deletion', async ({ page }) => {
  await installStoredFiles(page, (await createStoredLibrary()).files);
  const clearFault = await injectReadFault(page, 'manifest.');
  await page.goto('/');
  await expect(page.getByText('Couldn’t read a project')).toBeVisible();
  await expect(page.getByRole('button', { name: /Delete/ })).toHaveCount(0);
  await clearFault();
  await clickButton(page, 'Try again');
  await page.getByRole('button', { name: /^Test/ }).click();
  await expect(getPad(page, 'A01')).toHaveAccessibleName(/Sound 1/);
});

test('a pad whose sound could not be read loads it on Try again', async ({ page }) => {
  const { files, padsPath } = await createStoredLibrary();
  await installStoredFiles(page, files);
  const clearFault = await injectReadFault(page, 'audio.');
  await page.goto(padsPath);
  await expect(page.getByText(/“Sound 1” couldn’t be read/)).toBeVisible();
  await clearFault();
  await clickButton(page, 'Try again');
  await waitForSounds(page);
  await expect(page.getByText(/couldn’t be read/)).toBeHidden();
});

test('a truncated sound is named as damaged on the pads and in the sample library', async ({ page }) => {
  const { files, sample, padsPath } = await createStoredLibrary();
  await installStoredFiles(page, files.set(sample.filePath, files.get(sample.filePath).slice(0, 9000)));
  await page.goto(padsPath);
  await expect(page.getByText(/“Sound 1” is damaged/)).toBeVisible();
  await page.goto(padsPath.replace('pads', 'samples'));
  await clickButton(page, 'Play Sound 1');
  await expect(page.getByRole('dialog')).toContainText('“Sound 1” is damaged');
});
