import { measurePeak } from '@/src/dsp/peaks';
import { getTrackNotes } from '@/src/model/song';
import { createConstant, createSine, findOnsets, measureFrequency } from '@/test/support/signals';

import { expectAccessible } from './support/accessibility';
import { clickButton, clickMenuItem, clickSwitch, getButton, getPad, selectTab, waitForSounds } from './support/app';
import { expect, test } from './support/fixtures';
import { captureOutput, installOutputRecorder } from './support/liveOutput';
import { expectSavedNotes, expectSavedSong } from './support/sequencer';
import { openStoredSong } from './support/storedSongs';
import { openTouchScreen } from './support/touch';

const CLICK_PADS = [0, 1, 2].map(() => ({ audio: createConstant(0.8, 100) }));
/** 56 s with a note of the first pad on every beat. */
const LONG_SONG = {
  pads: CLICK_PADS,
  project: { lengthBars: 28 },
  tracks: [{ notes: Array.from({ length: 112 }, (_, beat) => beat * 960) }],
};

const getSwitch = (page, name) => page.getByRole('switch', { name, exact: true });
const getKey = (page, label) => page.getByRole('button', { name: `Key ${label},` });
const getPosition = (page) => page.getByRole('button', { name: /^Position \d/ });
const listPadTicks = (song, padIndex) =>
  getTrackNotes(song, song.tracks[0].id).flatMap((note) => (note.padIndex === padIndex ? note.tick : []));

async function openPads(page, description) {
  await installOutputRecorder(page);
  await openStoredSong(page, description);
  await waitForSounds(page);
  // The first interaction lets the browser start the audio.
  await clickButton(page, 'Stop');
}

async function waitForBeats(page, beatCount) {
  for (let beat = 0; beat < beatCount; beat++) {
    await expect(getPosition(page)).not.toHaveText(await getPosition(page).innerText());
  }
}

async function startTake(page, name) {
  await clickButton(page, 'Play');
  await waitForBeats(page, 1);
  await clickSwitch(page, name);
}

test('Overdub during Record keeps both parts and the rest of the track, as one undo step', async ({ page }) => {
  await openPads(page, LONG_SONG);
  await startTake(page, 'Record');
  await getPad(page, 'A02').tap();
  await clickSwitch(page, 'Overdub');
  await expect(getSwitch(page, 'Overdub')).toBeChecked();
  await getPad(page, 'A03').tap();
  await clickButton(page, 'Stop');
  const describeTake = (song) => [
    listPadTicks(song, 0).length > 100,
    ...[1, 2].map((pad) => listPadTicks(song, pad).length),
  ];
  await expectSavedSong(page, describeTake, [true, 1, 1]);
  await clickButton(page, 'Undo');
  await expectSavedNotes(page, 'tick', LONG_SONG.tracks[0].notes);
});

test('a take survives a double tap and a tab with the transport, and ends on any other screen', async ({ page }) => {
  await openPads(page, LONG_SONG);
  await getSwitch(page, 'Record').dblclick({ delay: 30 });
  for (const name of ['Sequencer', 'Pads']) await selectTab(page, name);
  await expect(getSwitch(page, 'Record')).toBeChecked();
  await waitForBeats(page, 1);
  await clickButton(page, 'Edit');
  await clickButton(page, 'Play A01');
  await page.goBack();
  await expect(getSwitch(page, 'Record')).not.toBeChecked();
  await expect(getButton(page, 'Undo')).toBeDisabled();

  await clickSwitch(page, 'Overdub');
  for (const name of ['Kits', 'Pads']) await selectTab(page, name);
  await expect(getSwitch(page, 'Overdub')).not.toBeChecked();
});

test('Keys plays and records the selected pad in a scale, by touch and by keyboard', async ({ page }) => {
  await openPads(page, { pads: [CLICK_PADS[0], { audio: createSine(440, 24_000) }], project: { lengthBars: 28 } });
  await captureOutput(page, 0.7, () => getPad(page, 'A02').tap());
  await clickSwitch(page, 'Keys');
  await expectAccessible(page);
  async function capturePitch(playKey) {
    const { values } = await captureOutput(page, 1.2, playKey);
    return 12 * Math.log2(measureFrequency(values.subarray(findOnsets(values)[0]).subarray(0, 4800)) / 440);
  }
  expect(await capturePitch(() => getKey(page, '+3').tap())).toBeCloseTo(3, 1);
  expect(await capturePitch(() => getKey(page, '−5').press('Enter'))).toBeCloseTo(-5, 1);
  await getKey(page, '0').click({ delay: 800 });
  await clickButton(page, 'Scale: Minor');
  await clickMenuItem(page, 'Major');
  await clickButton(page, 'Octave up');
  await expect(getButton(page, 'Octave up')).toBeDisabled();

  await startTake(page, 'Overdub');
  for (const action of ['down', 'up']) for (const key of 'zca') await page.keyboard[action](key);
  await expectSavedNotes(page, 'pitch', [0, 4, 7]);
  await expectSavedNotes(page, 'padIndex', [1, 1, 1]);
});

test('a second finger changes the rate of a repeating pad, and sliding changes its level', async ({ page }) => {
  await openPads(page, { pads: CLICK_PADS });
  await clickSwitch(page, 'Repeat');
  await expectAccessible(page);
  const { pressFinger, moveFinger, liftFinger, tapFinger } = await openTouchScreen(page);
  async function captureLastHit(operation) {
    const { values } = await captureOutput(page, 0.8, operation);
    const [previousFrame, frame] = findOnsets(values).slice(-2);
    return [frame - previousFrame, Number(values[frame].toFixed(1))];
  }

  expect(await captureLastHit(() => pressFinger(0, getPad(page, 'A01')))).toEqual([6000, 0.2]);
  expect(await captureLastHit(() => tapFinger(1, page.getByRole('radio', { name: '1/32' })))).toEqual([3000, 0.2]);
  expect(await captureLastHit(() => moveFinger(0, 0, -60))).toEqual([3000, 0.4]);
  const { values } = await captureOutput(page, 0.4, () => liftFinger(0));
  expect(measurePeak(values.subarray(-0.3 * 48_000))).toBe(0);
});

test('Erase removes the notes of a pad while Enter holds it', async ({ page }) => {
  await openPads(page, LONG_SONG);
  await clickSwitch(page, 'Erase');
  await expect(page.getByText(/^Start Dub, then hold a pad/)).toBeVisible();
  await startTake(page, 'Overdub');
  await expectAccessible(page);
  await getPad(page, 'A01').focus();
  await page.keyboard.down('Enter');
  await waitForBeats(page, 3);
  await page.keyboard.up('Enter');
  await waitForBeats(page, 1);
  const [bar, beat] = (await getPosition(page).innerText()).split('.').map(Number);
  await waitForBeats(page, 2);
  await clickButton(page, 'Stop');
  await expect(getSwitch(page, 'Erase')).not.toBeChecked();
  const nextTick = ((bar - 1) * 4 + beat) * 960;
  const describeTicks = (ticks) => [ticks.length <= 110, ticks[0], ticks.includes(nextTick)];
  await expectSavedSong(page, (song) => describeTicks(listPadTicks(song, 0)), [true, 0, true]);
});

test('Slice opens the sample of the selected pad', async ({ page }) => {
  await openPads(page, { pads: [CLICK_PADS[0], { audio: createSine(440, 24_000) }] });
  await getPad(page, 'A02').tap();
  await clickButton(page, 'Slice');
  await expect(page.getByRole('heading', { name: 'Sound 2' })).toBeVisible();
  await expect(page).toHaveURL(/\/slice\?pad=1$/);
});

test('on the smallest phone, pads keep a full touch target and their names in every mode', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPads(page, { pads: CLICK_PADS });
  const box = await getPad(page, 'A01').boundingBox();
  expect(box.height).toBeGreaterThanOrEqual(44);
  const nameBox = await getPad(page, 'A01').getByText(/^So/).first().boundingBox();
  expect([nameBox.height >= 11, nameBox.y + nameBox.height <= box.y + box.height]).toEqual([true, true]);
  for (const name of ['Mute pads', 'Erase', 'Repeat']) {
    await clickSwitch(page, name);
    expect(await getPad(page, 'A01').boundingBox()).toEqual(box);
    await expect(getButton(page, 'Edit')).toBeInViewport({ ratio: 1 });
  }
  await clickSwitch(page, 'Keys');
  expect(await getKey(page, '−12').boundingBox()).toEqual(box);
  for (const name of ['Triplets', 'Erase', 'Overdub']) await expect(getSwitch(page, name)).toBeInViewport({ ratio: 1 });
});
