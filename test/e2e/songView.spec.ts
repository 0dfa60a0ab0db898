import { createLane } from '@/test/support/lanes';
import { listTicks } from '@/test/support/songArbitraries';

import { expectAccessible } from './support/accessibility';
import { clickButton, clickMenuItem, enterNumber, getButton, selectOption } from './support/app';
import { expect, test } from './support/fixtures';
import { expectSavedSong, getGrid, openSequencer } from './support/sequencer';

const SONG = {
  project: {
    lengthBars: 6,
    sections: ['Intro', 'Hook', 'Outro'].map((name, index) => ({
      id: name,
      name,
      fromBar: 2 * index + 1,
      toBar: 2 * index + 2,
    })),
  },
  tracks: [
    { name: 'Kick', notes: [0, 960] },
    { name: 'Keys', notes: [7680], volume: 0.5 },
  ],
};
const getVolumeLane = (song) => song.tracks[0].automation.volume;

async function openSongView(page, description = SONG) {
  await openSequencer(page, description);
  await selectOption(page, 'Song');
}

/** Returns the point of the lane at the start of a column, `fraction` of the way down. */
async function getLanePoint(page, columnName, fraction) {
  const column = await getButton(page, `Zoom to ${columnName}`).boundingBox();
  const lane = await page.getByRole('img', { name: /lane of/ }).boundingBox();
  return [column.x + 1, lane.y + fraction * lane.height];
}

test('a cell copies, pastes, clears and opens its notes', async ({ page }) => {
  await openSongView(page);
  for (const [cell, action] of [
    ['Kick · Intro · 2 notes', 'Copy'],
    ['Kick · Outro · 0 notes', 'Paste'],
    ['Kick · Intro · 2 notes', 'Clear'],
    ['Keys · Hook · 1 note', 'Open notes'],
  ]) {
    await clickButton(page, cell);
    await clickMenuItem(page, action);
  }
  await expect(getGrid(page)).toBeVisible();
  await expect(getButton(page, /^Track 2: Keys, selected/)).toBeVisible();
  await expectSavedSong(page, listTicks, [15360, 16320]);
});

test('a fade is written for all tracks and a sweep for one, and Clear removes a lane', async ({ page }) => {
  await openSongView(page);
  await clickButton(page, 'Fade out');
  await selectOption(page, 'All tracks');
  await clickButton(page, 'Apply');
  await selectOption(page, 'Filter');
  await clickButton(page, 'Sweep in');
  await selectOption(page, 'Hook');
  await clickButton(page, 'Apply');
  const createFade = (level) => createLane([15360, level], [23040, 0], [23040, level]);
  await expectSavedSong(page, (song) => song.tracks.map((track) => track.automation), [
    { volume: createFade(1), filter: createLane([7680, 0], [7680, -1], [15360, 0]) },
    { volume: createFade(0.5) },
  ]);
  await clickButton(page, 'Clear');
  await clickButton(page.getByRole('dialog'), 'Clear');
  await expectSavedSong(page, (song) => song.tracks[0].automation, { volume: createFade(1) });
});

test('points are added by a tap, dragged, typed and deleted', async ({ page }) => {
  await openSongView(page);
  const hookPoint = await getLanePoint(page, 'Hook', 0.5);
  await page.touchscreen.tap(...hookPoint);
  await expectSavedSong(page, getVolumeLane, createLane([7680, 0.5]));
  await page.mouse.move(...hookPoint);
  await page.mouse.down();
  await page.mouse.move(...(await getLanePoint(page, 'Outro', 0.99)), { steps: 6 });
  await page.mouse.up();
  await page.touchscreen.tap(...hookPoint);
  await expectSavedSong(page, getVolumeLane, createLane([7680, 0.5], [15360, 0]));
  await page.touchscreen.tap(...hookPoint);
  await enterNumber(page, 'Volume', -20);
  await clickButton(page, 'Next point');
  await clickButton(page, 'Delete');
  await expectSavedSong(page, getVolumeLane, createLane([7680, 0.1]));
});

test('999 bars without sections fit the smallest phone and zoom down to one bar', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSongView(page, { project: { lengthBars: 999 }, tracks: [{ name: 'Kick', notes: [998 * 3840] }] });
  for (const bars of ['Bars 897–999', 'Bars 993–999', 'Bar 999']) {
    await expect(getButton(page, `Kick · ${bars} · 1 note`)).toBeInViewport({ ratio: 1 });
    await clickButton(page, `Zoom to ${bars}`);
  }
  await clickButton(page, 'Fade out');
  await clickButton(page, 'Apply');
  await expectSavedSong(page, getVolumeLane, createLane([998 * 3840, 1], [999 * 3840, 0], [999 * 3840, 1]));
  await clickButton(page, 'Zoom out');
  await expect(getButton(page, 'Zoom to Bar 993')).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the Song view and its dialogs have no serious accessibility finding in the ${colorScheme} scheme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openSongView(page);
    await clickButton(page, 'Fade in');
    await expect(page.getByRole('dialog')).toBeVisible();
    await expectAccessible(page);
    await clickButton(page, 'Apply');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expectAccessible(page);
    await clickButton(page, 'Points');
    await expect(page.getByText('Point 1 of 2')).toBeVisible();
    await expectAccessible(page);
  });
}
