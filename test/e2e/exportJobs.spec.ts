import { unzipSync } from 'fflate';

import { createNoise } from '@/test/support/signals';

import {
  clickButton,
  clickMenuItem,
  clickSwitch,
  collectDownloads,
  enterNumber,
  getButton,
  getPad,
  selectOption,
  selectTab,
  submitPrompt,
} from './support/app';
import { expect, test } from './support/fixtures';
import { openStoredSong } from './support/storedSongs';
import { doubleTapButton } from './support/touch';

const SONG = {
  project: {
    sections: [
      { id: 'intro', name: 'Intro', fromBar: 1, toBar: 2 },
      { id: 'hook', name: 'Hook', fromBar: 3, toBar: 4 },
    ],
  },
  pads: [{ audio: createNoise(9000) }, { audio: createNoise(9000, 2) }],
  tracks: [
    { name: 'Kick', notes: [0, 7680] },
    { name: 'Snare', notes: [960, 8640] },
  ],
};
const SLOW_SONG = { ...SONG, project: { name: 'Long', lengthBars: 600 } };

const expectHeading = (page, name) => expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

async function shareZip(page, buttonName) {
  const [{ name, bytes }] = await collectDownloads(page, () => clickButton(page, buttonName));
  return { name, entries: unzipSync(bytes) };
}

test('four taps share every section as one zip', async ({ page }) => {
  await openStoredSong(page, { ...SONG, project: { ...SONG.project, lengthBars: 5 } }, 'export');
  await clickButton(page, 'Range: Whole song');
  await clickMenuItem(page, 'Every section');
  await expect(page.getByText('1 bar is in no section and left out.')).toBeVisible();
  await clickButton(page, 'Export 2 sections as MP3');
  expect(Object.keys((await shareZip(page, 'Share ZIP')).entries)).toEqual([
    '01_Intro/Test_120bpm_Intro_Mix.mp3',
    '02_Hook/Test_120bpm_Hook_Mix.mp3',
  ]);
  await expect(page.getByText('1 bar is in no section and left out.').filter({ visible: true })).toHaveCount(1);
});

test('Export again asks before a solo leaves tracks out', async ({ page }) => {
  await openStoredSong(page, SONG, 'export');
  await selectOption(page, 'Stems: WAV for a DAW');
  await clickButton(page, 'Export 2 stems and mix');
  await clickButton(page, 'Done');
  await selectTab(page, 'Mixer');
  await clickSwitch(page, 'Solo Kick');
  await selectTab(page, 'Export');
  await clickButton(page, 'Past exports');
  await clickButton(page, 'Export again: Stems · WAV');
  await clickButton(page.getByRole('dialog'), 'Export all');
  await expect(
    page.getByText('No stem changed. They are identical to your last export.', { exact: true }),
  ).toBeVisible();
  await clickButton(page, 'Export again');
  await clickButton(page, 'Export soloed only');
  await expect(page.getByText('Snare is no longer included.')).toBeVisible();
});

test('Export again marks the changed stem and shares it alone', async ({ page }) => {
  await openStoredSong(page, SONG, 'export');
  await selectOption(page, 'Stems: WAV for a DAW');
  await clickButton(page, 'Export 2 stems and mix');
  const first = await shareZip(page, 'Share ZIP');
  await clickButton(page, 'Export again');
  await expect(page.getByText('No stem changed. They are identical to your last export.')).toBeVisible();
  const second = await shareZip(page, 'Share ZIP');
  expect(second.name).toBe('Test_120bpm_Stems_v2.zip');
  expect(Buffer.compare(...[first, second].map(({ entries }) => entries['Test_120bpm_01_Kick.wav']))).toBe(0);

  await clickButton(page, 'Done');
  await selectTab(page, 'Mixer');
  await page.getByRole('slider', { name: /Kick/ }).press('ArrowLeft');
  await selectTab(page, 'Export');
  await clickButton(page, 'Past exports');
  await clickButton(page, 'Export again: Stems · WAV · v2');
  await expectHeading(page, 'Stems ready · v3');
  await expect(page.getByText('Only Kick changed.')).toBeVisible();
  await expect(getButton(page, 'Play 01 Kick, Changed')).toBeVisible();
  expect(Object.keys((await shareZip(page, 'Share changed')).entries)).toEqual([
    'Test_120bpm_01_Kick.wav',
    'Test_120bpm_Mix.wav',
  ]);
});

test('Retry exports the project of its job, and keeps the entry while another export runs', async ({ page }) => {
  await openStoredSong(page, { ...SLOW_SONG, project: { ...SLOW_SONG.project, name: 'Other' } }, 'export');
  await selectOption(page, 'Off');
  await clickButton(page, 'Export mix as MP3');
  await clickButton(page, 'Cancel');
  await expect(page.getByText('Export cancelled')).toBeVisible();
  await openStoredSong(page, SLOW_SONG, 'export');
  await clickButton(page, 'Export mix as MP3');
  await expectHeading(page, 'Exporting');
  await page.goBack();
  await expect(getButton(page, 'Show running export')).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, /^Other/);
  await selectTab(page, 'Export');

  await clickButton(page, 'Past exports');
  await clickButton(page, 'Retry: Mix · MP3');
  await expect(page.getByRole('dialog')).toContainText('Another export is still running.');
  await clickButton(page, 'OK');
  await expect(page.getByText('Whole song · Cancelled')).toBeVisible();

  await clickButton(page, 'Back');
  await clickButton(page, 'Show running export');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Retry');
  await expectHeading(page, 'Exporting');
  await expect(page.getByText('Long', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('a loop keeps its range after a reload, and Stems returns to the whole song', async ({ page }) => {
  await openStoredSong(page, SONG, 'export');
  await enterNumber(page, 'Last bar', 2);
  await selectOption(page, 'Loop: Seamless WAV');
  await page.reload();
  await expect(page.getByText('Test_120bpm_Intro_Loop_Mix.wav')).toBeVisible();
  await selectOption(page, 'Stems: WAV for a DAW');
  await expect(page.getByText('Test_120bpm_01_Kick.wav')).toBeVisible();
  await selectOption(page, 'Loop: Seamless WAV');
  await openStoredSong(page, SONG, 'export');
  await expect(page.getByRole('radio', { name: 'Auto' })).toBeChecked();
});

test('the overview has a lane for each exported track', async ({ page }) => {
  const tracks = Array.from({ length: 8 }, (_, index) => ({ padIndex: 0, notes: [0], muted: index === 1 }));
  await openStoredSong(page, { ...SONG, tracks }, 'export');
  await expect(page.locator('path[stroke-linecap="round"]')).toHaveCount(7);
});

test('the file list renames a track, and Save to Files counts every file', async ({ page }) => {
  await openStoredSong(page, SONG, 'export');
  await selectOption(page, 'Stems: WAV for a DAW');
  await clickSwitch(page, 'Include MIDI');
  await clickButton(page, /^Rename Snare/);
  await submitPrompt(page, 'Clap');
  await expect(page.getByText(/^3 files \+ MIDI/)).toBeVisible();
  await clickButton(page, 'Export 2 stems and mix');
  const files = await collectDownloads(page, () => clickButton(page, 'Save to Files'), 5);
  await expect(page.getByText('Saved 5 files')).toBeVisible();
  expect(files.map((file) => file.name)).toContain('Test_120bpm_02_Clap.wav');
});

test('a result stops the playing song and bounces its file to a pad', async ({ page }) => {
  await openStoredSong(page, SONG);
  await clickButton(page, 'Play');
  await selectTab(page, 'Export');
  await selectOption(page, 'Loop: Seamless WAV');
  await clickButton(page, 'Export loop as WAV');
  await expect(page.getByRole('img', { name: /^True peak: −\d/ })).toBeVisible();
  await clickButton(page, 'Stop');
  await expect(page.getByText('The song is playing.')).toHaveCount(0);
  await clickButton(page, 'Bounce to pad');
  await clickButton(page, 'Use A03');
  await expect(getPad(page, 'A03')).toHaveAccessibleName('Pad A03, Bounce 1–4');
});

test.describe('with touch', () => {
  test.use({ hasTouch: true });

  test('a double tap shares once, on the result and in the history', async ({ page }) => {
    await page.clock.install();
    await openStoredSong(page, SONG, 'export');
    await clickButton(page, 'Export mix as MP3');
    let shareCount = 0;
    page.on('download', () => shareCount++);
    await doubleTapButton(page, 'Share', () => expect.poll(() => shareCount).toBe(1));
    await clickButton(page, 'Done');
    await clickButton(page, 'Past exports');
    await doubleTapButton(page, 'Share Mix · MP3', () => expect.poll(() => shareCount).toBe(2));
    await clickButton(page, 'Delete Mix · MP3');
    await expect(page.getByRole('dialog')).toBeVisible();
    expect(shareCount).toBe(2);
  });
});
