import { strFromU8, unzipSync } from 'fflate';

import { measurePeak } from '@/src/dsp/peaks';
import { decodeStereo, measureWithFfmpeg } from '@/test/support/decodeAudio';
import { createNoise, LSB_24, measureMaxDifference, sumSignals } from '@/test/support/signals';

import {
  clickButton,
  clickMenuItem,
  clickSwitch,
  collectDownloads,
  dragBy,
  enterNumber,
  getButton,
  getPad,
  openDemo,
  selectOption,
  selectTab,
  setFreeSpace,
} from './support/app';
import { expect, test } from './support/fixtures';
import { openStoredSong } from './support/storedSongs';

/** Four bars of the demo: 88 BPM at 44.1 kHz. */
const FOUR_BAR_FRAMES = 481_091;

async function openDemoExport(page) {
  await openDemo(page);
  await selectTab(page, 'Export');
}

test(
  '24-bit stems give one file per unmuted track, four bars plus the tail',
  { tag: '@acceptance' },
  async ({ page }) => {
    const tracks = [
      { name: 'Kick', notes: [0] },
      { name: 'Muted', padIndex: 0, notes: [0], muted: true },
      { name: 'Empty' },
    ];
    await openStoredSong(page, { pads: [{ audio: createNoise(1000) }], tracks }, 'export');
    await selectOption(page, 'Stems');
    await selectOption(page, 'WAV');
    await selectOption(page, 'Fixed');
    await expect(page.getByText('2 files · 10.0 s · 5.8 MB')).toBeVisible();
    await clickButton(page, 'Export 2 stems');
    const [, ...stems] = await collectDownloads(page, () => clickButton(page, 'Save to Files'), 3);
    expect(stems.map(({ name, bytes }) => [name, bytes.readUInt16LE(34), decodeStereo(bytes).left.length])).toEqual([
      ['Test_120bpm_01_Kick.wav', 24, 480_000],
      ['Test_120bpm_03_Empty.wav', 24, 480_000],
    ]);
    await page.reload();
    await clickButton(page, 'Done');
    await expect(page.getByRole('radio', { name: 'Fixed' })).toBeChecked();
  },
);

test('Song: two taps make an MP3 that plays, is shared again and is deleted', async ({ page }) => {
  await openDemoExport(page);
  await selectOption(page, 'Song: MP3 to share');
  await clickButton(page, 'Export mix as MP3');
  await expect(page.getByText('The mix was brought to −14 LUFS.')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('img', { name: 'LUFS: −14.0' })).toBeVisible();
  await clickButton(page, 'Play Full mix');
  await expect(page.getByText(/^0:0[1-9] \/ 1:\d\d/)).toBeVisible();
  await clickButton(page, 'Done');
  await clickButton(page, 'Past exports');
  await expect(page.getByText(/1 export · 3\.\d MB/)).toBeVisible();
  await expect(page.getByText(/Whole song · −14\u00a0LUFS/)).toBeVisible();
  const [{ name, bytes }] = await collectDownloads(page, () => clickButton(page, 'Share Mix · MP3'));
  expect(name).toBe('Late Platform_88bpm_Mix.mp3');
  expect(decodeStereo(bytes).left.length).toBeGreaterThan(8 * FOUR_BAR_FRAMES - 8);
  expect(measureWithFfmpeg(bytes).loudness).toBeCloseTo(-14, 0);
  await clickButton(page, 'Delete Mix · MP3');
  await clickButton(page, 'Delete');
  await expect(page.getByText('No exports yet')).toBeVisible();
});

test('Stems: the zip holds aligned stems that sum to the mix', async ({ page }) => {
  await openDemoExport(page);
  await selectOption(page, 'Stems: WAV for a DAW');
  await clickButton(page, 'Range: Whole song');
  await clickMenuItem(page, 'Hook (13–20)');
  await clickButton(page, 'Export 10 stems and mix');
  const [zip] = await collectDownloads(page, () => clickButton(page, 'Share ZIP'));
  const { 'Song info.txt': notes, 'Late Platform_88bpm_Hook_Mix.wav': mix, ...stems } = unzipSync(zip.bytes);
  const stemSignals = Object.values(stems).map((bytes) => decodeStereo(bytes).left);
  expect(strFromU8(notes)).toContain('Range: bars 13-20');
  expect(stemSignals.filter((signal) => measurePeak(signal) > 0.05)).toHaveLength(10);
  expect(measureMaxDifference(sumSignals(stemSignals), decodeStereo(mix).left)).toBeLessThanOrEqual(4 * LSB_24);
});

test('Loop: a range set by handle and by number has its exact length', async ({ page }) => {
  await openDemoExport(page);
  await dragBy(page, page.getByRole('slider', { name: 'Range start' }), 41);
  await expect(getButton(page, 'First bar: 5')).toBeVisible();
  await enterNumber(page, 'Last bar', 8);
  await selectOption(page, 'Loop: Seamless WAV');
  await clickButton(page, 'Export loop as WAV');
  const [{ bytes }] = await collectDownloads(page, () => clickButton(page, 'Share'));
  expect(decodeStereo(bytes).left).toHaveLength(FOUR_BAR_FRAMES);
  expect(bytes.includes('smpl')).toBe(true);
});

test('a range over the whole song grows with the song', async ({ page }) => {
  await openDemoExport(page);
  await enterNumber(page, 'Last bar', 32);
  await selectTab(page, 'Pads');
  await clickButton(page, /^Position/);
  await enterNumber(page, 'Length in bars', 40);
  await clickButton(page, 'Done');
  await selectTab(page, 'Export');
  await expect(getButton(page, 'Last bar: 40')).toBeVisible();
});

test('a bounce puts the range on a pad', async ({ page }) => {
  await openDemoExport(page);
  await enterNumber(page, 'Last bar', 1);
  await selectOption(page, 'Loop');
  await page.getByRole('button', { name: 'Bounce to pad' }).click();
  await clickButton(page, 'Use B01');
  await expect(getPad(page, 'B01')).toHaveAccessibleName('Pad B01, Bounce 1');
  await expect(page.getByText('Bounce 1 · 2.73 s')).toBeVisible();
});

test('a cancelled job and a job cut off by a reload can be retried', async ({ page }) => {
  await openStoredSong(
    page,
    { project: { lengthBars: 400 }, pads: [{ audio: createNoise(1000) }], tracks: [{ notes: [0] }] },
    'export',
  );
  await selectOption(page, 'Off');
  await clickButton(page, 'Export mix as MP3');
  await clickButton(page, 'Cancel');
  await expect(page.getByText('Export cancelled')).toBeVisible();
  await clickButton(page, 'Retry');
  await expect(page.getByText(/Writing the file · about/)).toBeVisible();
  await page.reload();
  await expect(page.getByText('Chopwax was closed before this export finished.')).toBeVisible();
  await clickButton(page, 'Retry');
  await expect(page.getByText('Mix ready')).toBeVisible({ timeout: 90_000 });
});

test('solo, low storage and clipping are announced', async ({ page }) => {
  const pad = { audio: createNoise(1000, 1, 0.9) };
  await openStoredSong(
    page,
    { pads: [pad, pad], tracks: [{ name: 'Kick', solo: true, notes: [0] }, { notes: [0] }] },
    'export',
  );
  await expect(page.getByText('“Kick” is soloed')).toBeVisible();
  await setFreeSpace(page, 1e5);
  await clickButton(page, 'Export all');
  await expect(page.getByRole('alert')).toContainText('only 100 KB is free');
  await setFreeSpace(page, 150e6);
  await selectOption(page, 'Off');
  await clickSwitch(page, 'Prevent clipping');
  await clickButton(page, 'Export mix as MP3');
  await expect(page.getByRole('dialog')).toContainText('Only 150 MB is free');
  await clickButton(page, 'Export anyway');
  await expect(page.getByText(/The loudest peaks clip by \d\.\d dB/)).toBeVisible();
});

const LONG_PROJECT = { bpm: 30, lengthBars: 999, timeSignature: { num: 8, den: 4 } };
const ERROR_CASES = {
  'nothing to hear': { tracks: [{}] },
  'sound file of pad A01 is missing': {
    pads: [{ layers: [{ audio: createNoise(100), sampleId: crypto.randomUUID() }] }],
  },
  'holds up to 4 GB': { project: LONG_PROJECT },
  'more than 15 minutes': {
    project: LONG_PROJECT,
    pads: [{ audio: createNoise(100), loopMode: 'forward' }],
    tracks: [{ notes: [{ tick: 0, durationTicks: 500_000 }] }],
  },
};

for (const [message, description] of Object.entries(ERROR_CASES)) {
  test(`the error "${message}" appears before any rendering`, async ({ page }) => {
    await openStoredSong(
      page,
      { pads: [{ audio: createNoise(100) }], tracks: [{ notes: [0] }], ...description },
      'export',
    );
    await selectOption(page, 'WAV');
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(getButton(page, 'Export mix as WAV')).toBeDisabled();
  });
}
