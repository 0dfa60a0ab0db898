import { LIVE_MASTER_GAIN } from '@/src/audio/liveEngine';
import { getControlValue } from '@/src/sequencing/automation';
import { decodeStereo } from '@/test/support/decodeAudio';
import { createLane } from '@/test/support/lanes';
import { createConstant, createNoise, measureMaxDifference } from '@/test/support/signals';
import { listTicks } from '@/test/support/songArbitraries';

import { expectAccessible } from './support/accessibility';
import {
  clickButton,
  clickSwitch,
  collectDownloads,
  dragBy,
  enterNumber,
  getButton,
  getPad,
  selectOption,
  selectTab,
} from './support/app';
import { expect, test } from './support/fixtures';
import { captureOutput, installOutputRecorder } from './support/liveOutput';
import { expectSavedSong } from './support/sequencer';
import { openStoredSong } from './support/storedSongs';
import { openTouchScreen } from './support/touch';

const TRACKS = [
  { name: 'Kick', notes: [0, 960] },
  { name: 'Keys', notes: [480], padIndex: 0 },
];
const getSlider = (page, name) => page.getByRole('slider', { name, exact: true });
const expectValueText = (page, name, text) => expect(getSlider(page, name)).toHaveAttribute('aria-valuetext', text);

async function openMixer(page, description = {}) {
  await openStoredSong(page, { pads: [{ audio: createNoise(1000) }], tracks: TRACKS, ...description }, 'mixer');
  await expect(getSlider(page, 'Pan')).toBeVisible();
}

test('levels, pan and sends are set per track, and a drag is one undo step', async ({ page }) => {
  await openMixer(page);
  await enterNumber(page, 'Kick volume', '-6');
  await dragBy(page, getSlider(page, 'Kick volume'), -200);
  await expectValueText(page, 'Kick volume', '−∞');
  await clickButton(page, 'Undo');
  await expectValueText(page, 'Kick volume', '−6.0');
  await clickButton(page, 'Track 2: Keys');
  await enterNumber(page, 'Pan', 'L24');
  await enterNumber(page, 'Reverb', 42);
  await dragBy(page, getSlider(page, 'Filter'), -200);
  await expectValueText(page, 'Filter', 'LP 100 Hz');
  await clickSwitch(page, 'Solo Keys');
  const listSettings = (song) =>
    song.tracks.map(({ pan, filter, reverbSend, solo }) => [pan, filter, reverbSend, solo]);
  await expectSavedSong(page, listSettings, [
    [0, 0, 0, false],
    [-0.24, -1, 0.42, true],
  ]);
});

test('the output meter holds the peak of the mix and says how far it is over', async ({ page }) => {
  const tracks = [0, 0].map((padIndex) => ({ notes: [1920], padIndex, pan: 1, volume: 0.5 }));
  await openMixer(page, { pads: [{ audio: createConstant(0.9, 40000) }], tracks });
  await clickButton(page, 'Play');
  await expect(page.getByText('+2.1 dB')).toBeVisible();
  await clickButton(page, 'Stop');
  await expect(page.getByText('over', { exact: true })).toBeVisible();
  await expect(async () => {
    await clickButton(page, /^Output peak/);
    await expect(page.getByText('−∞ dB')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a filter move during Record becomes a lane, keeps the notes and is undone in one step', async ({ page }) => {
  await openMixer(page, { project: { lengthBars: 64 } });
  const touchScreen = await openTouchScreen(page);
  await touchScreen.pressFinger(1, getSlider(page, 'Filter'));
  await touchScreen.tapFinger(2, page.getByLabel('Record', { exact: true }));
  await expect(getButton(page, /^Position −/)).toBeVisible();
  await touchScreen.moveFinger(1, 120);
  await expect(page.getByRole('img', { name: 'Filter is automated' })).toBeVisible();
  await touchScreen.liftFinger(1);
  await expectValueText(page, 'Filter', 'Open');
  await clickButton(page, 'Stop');
  const listValues = (song) => [0, 200_000].map((tick) => getControlValue(song.tracks[0], 'filter', tick));
  await expectSavedSong(page, (song) => [listValues(song), listTicks(song)], [
    [1, 0],
    [0, 960],
  ]);
  await clickButton(page, 'Undo');
  await expect(page.getByRole('img', { name: 'Filter is automated' })).toBeHidden();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a fader follows its lane in playback and rests at its peak', async ({ page }) => {
  const automation = { volume: createLane([0, 0.5], [960, 0.1]) };
  await openMixer(page, { project: { lengthBars: 64 }, tracks: [{ ...TRACKS[0], automation }] });
  await expect(page.getByRole('img', { name: 'Kick volume is automated' })).toBeVisible();
  await clickButton(page, 'Play');
  await expectValueText(page, 'Kick volume', '−20.0');
  await clickButton(page, 'Stop');
  await expectValueText(page, 'Kick volume', '−6.0');
});

test('the export has the lanes and effects that playback has', async ({ page }) => {
  const volume = Array.from({ length: 80 }, (_, index) => ({
    tick: index * 48,
    value: 0.6 + 0.4 * Math.sin(index / 3),
  }));
  const automation = { volume, filter: createLane([0, -0.6], [1500, 0.6], [1500, 0]) };
  const tracks = [
    { notes: [487, { tick: 1201, velocity: 70 }], pan: -0.3, reverbSend: 0.5, delaySend: 0.5, automation },
  ];
  await installOutputRecorder(page);
  await openMixer(page, { pads: [{ audio: createNoise(30000) }], tracks });
  const { values } = await captureOutput(page, 3, () => clickButton(page, 'Play'));
  await clickButton(page, 'Stop');
  await selectTab(page, 'Export');
  await selectOption(page, 'Loop: Seamless WAV');
  await clickButton(page, 'Export loop as WAV');
  const [{ bytes }] = await collectDownloads(page, () => clickButton(page, 'Share'));
  const [live, exported] = [values.map((value) => value / LIVE_MASTER_GAIN), decodeStereo(bytes).left].map((signal) =>
    signal.subarray(signal.findIndex((value) => Math.abs(value) > 0.01)).subarray(0, 60000),
  );
  expect(exported).toHaveLength(60000);
  expect(measureMaxDifference(live, exported)).toBeLessThan(3e-4);
});

test('presets and the Custom dialog set the effects', async ({ page }) => {
  await openMixer(page);
  await clickButton(page, 'Reverb · 1.8 s');
  await selectOption(page, 'Hall');
  await clickButton(page, 'Done');
  await clickButton(page, 'Delay · dotted 1/8');
  await selectOption(page, 'Custom');
  await selectOption(page, '1/4T');
  await enterNumber(page, 'Feedback', 50);
  await expectSavedSong(page, ({ project }) => [project.reverb, project.delay], [
    { decaySeconds: 3 },
    { timeTicks: 640, feedback: 0.5 },
  ]);
});

test('the last of 64 tracks can be mixed on the smallest phone, and beside the pads on a tablet', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openMixer(page, { tracks: Array.from({ length: 64 }, (_, index) => ({ name: `Part ${index + 1}` })) });
  for (const tab of await page.getByRole('tab').all()) {
    await expect(tab).toBeInViewport({ ratio: 1 });
    expect((await tab.boundingBox()).width).toBeGreaterThanOrEqual(44);
  }
  await expect(async () => {
    await page.getByRole('group', { name: 'Tracks' }).evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getSlider(page, 'Part 64 volume')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await enterNumber(page, 'Part 64 volume', -20);
  await expectSavedSong(page, (song) => song.tracks[63].volume, 0.1);
  await page.setViewportSize({ width: 1024, height: 768 });
  await expect(getPad(page, 'A01')).toBeInViewport();
  await expect(getSlider(page, 'Delay')).toBeInViewport();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the Mixer and its dialogs have no serious accessibility finding in the ${colorScheme} scheme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    const automation = { volume: createLane([0, 0.5]), filter: createLane([0, 0.5]) };
    await openMixer(page, { tracks: [{ ...TRACKS[0], automation, muted: true }, TRACKS[1]] });
    await expectAccessible(page);
    await clickButton(page, 'Delay · dotted 1/8');
    await expect(page.getByRole('dialog', { name: 'Delay' })).toBeVisible();
    await expectAccessible(page);
    await selectOption(page, 'Custom');
    await expect(getSlider(page, 'Feedback')).toBeVisible();
    await expectAccessible(page);
  });
}
