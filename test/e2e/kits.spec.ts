import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { unzipSync } from 'fflate';

import { createMpc1000Bytes, createWavBytes, createZipBytes } from '@/test/support/kitFiles';
import { createSine, measureFrequency } from '@/test/support/signals';

import { expectAccessible } from './support/accessibility';
import {
  clickButton,
  clickMenuItem,
  clickSwitch,
  collectDownloads,
  getButton,
  getPad,
  selectOption,
  submitPrompt,
} from './support/app';
import { expect, test } from './support/fixtures';
import { chooseKitInput, getKitRow, importKit, openKitBrowser } from './support/kits';
import { captureOutput, installOutputRecorder } from './support/liveOutput';

const SOUND = createWavBytes(createSine(440, 44100, 44100));
const TEXT = Buffer.from('Not a sound');
const OCTAVE_UP = { 0x14: 1200 % 256, 0x15: 1200 >> 8 };
const PROGRAM = createMpc1000Bytes([
  { names: ['kick'], note: 37, bytes: OCTAVE_UP },
  { names: ['snare'], note: 36 },
  { names: ['hat'] },
]);
const PROGRAM_FILES = { 'Boom.PGM': PROGRAM, 'KICK.WAV': SOUND };
const PACK = {
  'Drums/kick 10.wav': SOUND,
  'Drums/Kick 2.WAV': SOUND,
  'Drums/bad.wav': TEXT,
  '__MACOSX/._kick.wav': TEXT,
  'cover.jpg': TEXT,
};

const getSectionRows = (page, name) => page.getByRole('group', { name }).getByRole('listitem');

test('a program with 2 missing samples loads, and its report lists them', { tag: '@acceptance' }, async ({ page }) => {
  await openKitBrowser(page);
  await importKit(page, PROGRAM_FILES);
  await expect(getSectionRows(page, 'Missing samples')).toHaveText(['hat', 'snare']);
  await clickButton(page, 'Done');
  await expect(page.getByText('2 samples are missing.')).toBeVisible();
  await expect(page).toHaveURL(/\/kit\//);

  await page.reload();
  await clickButton(page, 'Import report');
  await expect(getSectionRows(page, 'Missing samples')).toHaveText(['hat', 'snare']);
  await expect(getSectionRows(page, 'Moved pads').first()).toContainText('A01 → A02');
  await clickButton(page, 'Done');
  await clickButton(page, 'Load into project');
  await clickButton(page, 'Go to pads');
  await expect(getButton(page, 'BPM: 120.0')).toBeVisible();
  await expect(getPad(page, 'A02')).toHaveAccessibleName('Pad A02, KICK');
  await expect(page.getByRole('button', { name: /^Pad A\d\d, empty$/ })).toHaveCount(15);
});

test('a program keeps its pad positions, is auditioned with its tune, and loading it is undone', async ({ page }) => {
  await installOutputRecorder(page);
  await openKitBrowser(page);
  await clickButton(page, 'Import kit');
  await clickSwitch(page, 'Keep pad positions');
  await chooseKitInput(page, { 'Boom.zip': createZipBytes(PROGRAM_FILES) });
  await clickButton(page, 'Done');
  await expect(page.getByText('Tap a pad to hear it')).toBeVisible();
  const { values, sampleRate } = await captureOutput(page, 0.6, () => getPad(page, 'A01').tap());
  expect(Math.abs(measureFrequency(values, sampleRate) - 880)).toBeLessThan(10);

  await clickButton(page, 'Load into project');
  await clickButton(page, 'Undo');
  await clickButton(page, 'Back');
  await selectOption(page, 'My kits');
  await expect(page.getByText('Empty. Load a kit from below.')).toBeVisible();
});

test('a zip and a directory of sounds import in natural order, and another layout is refused', async ({
  page,
}, testInfo) => {
  const directory = testInfo.outputPath('Crate');
  for (const [path, bytes] of Object.entries(PACK)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), bytes);
  }
  await openKitBrowser(page);
  for (const input of [{ 'Dusty.zip': createZipBytes(PACK) }, directory]) {
    await importKit(page, input);
    await expect(getSectionRows(page, 'Skipped files')).toHaveText([/Drums\/bad\.wav/]);
    await clickButton(page, 'Done');
    await expect(getPad(page, 'A01')).toHaveAccessibleName('Pad A01, Kick 2');
    await expect(getPad(page, 'A02')).toHaveAccessibleName('Pad A02, kick 10');
    await clickButton(page, 'Back');
  }
  await importKit(page, { 'Old.pgm': Buffer.from([7, 0, 0, 0]) });
  await expect(page.getByRole('dialog')).toContainText('“Old.pgm” is an MPC3000 program.');
  await clickButton(page, 'OK');
  await expect(getKitRow(page, '(Crate|Dusty|Old)')).toHaveCount(2);
});

test('the project’s kit is saved, renamed, duplicated, found and deleted', async ({ page }) => {
  await openKitBrowser(page);
  await getKitRow(page, 'Starter kit').click();
  await clickButton(page, 'Load into project');
  await clickButton(page, 'Kit options');
  await expect(page.getByRole('menuitem')).toHaveText([/Duplicate/, /Export/]);
  await clickMenuItem(page, 'Duplicate');
  await clickButton(page, 'Back');
  await clickButton(page, 'Save to My kits');
  await submitPrompt(page, 'Live set');
  await clickButton(page, 'Options for Live set');
  await clickMenuItem(page, 'Rename');
  await submitPrompt(page, 'Café set');

  await page.getByRole('searchbox').fill('CAFE');
  await expect(getKitRow(page, 'Starter kit')).toBeHidden();
  await getKitRow(page, 'Café set').click();
  await clickButton(page, 'Kit options');
  await clickMenuItem(page, 'Delete');
  await clickButton(page, 'Delete');
  await expect(page.getByText('No matches')).toBeVisible();
  await expect(page).toHaveURL(/\/kits$/);
  await page.reload();
  await expect(page.getByRole('button', { name: /, 16 sounds/ })).toHaveText([/^Starter kit16/, /^Starter kit copy/]);
});

test('a kit exports as a program and as WAV files', async ({ page }) => {
  await openKitBrowser(page);
  async function exportStarterKit(format, expectedReportText) {
    await clickButton(page, 'Options for Starter kit');
    await clickMenuItem(page, 'Export…');
    await clickMenuItem(page, format);
    await expect(page.getByRole('dialog')).toContainText(expectedReportText);
    return (await collectDownloads(page, () => clickButton(page, 'Share ZIP')))[0];
  }
  const wavNames = Object.keys(unzipSync((await exportStarterKit('WAV files', 'Level and pan')).bytes));
  expect([wavNames.length, wavNames[0]]).toEqual([16, 'A01 Kick.wav']);
  const oneShots = await exportStarterKit('WAV one-shots, as the pads sound', '16 WAV files');
  expect(Object.keys(unzipSync(oneShots.bytes))).toContain('A01 Kick.wav');

  const { name, bytes } = await exportStarterKit('MPC2000XL', 'CLOSEDHA.WAV');
  expect(name).toBe('Starter kit_MPC2000XL.zip');
  await expect(await importKit(page, { [name]: bytes })).toContainText('MPC2000/2000XL program · 16 sounds');
  await clickButton(page, 'Done');
  await expect(getPad(page, 'A03')).toHaveAccessibleName('Pad A03, CLOSEDHA');
});

test('a wide window shows the list beside the kit, with no serious accessibility finding', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openKitBrowser(page);
  await expect(getPad(page, 'A01')).toHaveAccessibleName('Pad A01, Kick');
  await expectAccessible(page);
  await expect(await importKit(page, PROGRAM_FILES)).toBeVisible();
  await expectAccessible(page);
  await clickButton(page, 'Done');
  await expect(getKitRow(page, 'Boom')).toHaveAccessibleName(/selected$/);
  await selectOption(page, 'Purchased');
  await expect(getButton(page, 'Browse the Store')).toBeVisible();
  await expectAccessible(page);
  await selectOption(page, 'Imported');
  await clickButton(page, 'Load into project');
  await clickButton(page, 'Go to pads');
  await expect(getButton(page, 'BPM: 120.0')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
});
