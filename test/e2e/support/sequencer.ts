import { expect } from '@playwright/test';

import { getTrackNotes } from '@/src/model/song';
import { LABEL_WIDTH } from '@/src/screens/sequencer/gridGeometry';
import { getProjectDirectory } from '@/src/storage/paths';
import { openProjectRepository } from '@/src/storage/projectRepository';
import { createMemoryFileSystem } from '@/test/fakes/memoryFileSystem';
import { createNoise } from '@/test/support/signals';

import { clickButton, clickMenuItem } from './app';
import { openStoredSong } from './storedSongs';

const VISIBLE_STEP_COUNT = 8;

export const getGrid = (page) => page.getByRole('slider', { name: 'Note grid' });

/** Opens the Sequencer on a song whose pads are `Sound 1` to `Sound 5`. */
export async function openSequencer(page, description) {
  const pads = [1, 2, 3, 4, 5].map((seed) => ({ audio: createNoise(1000, seed) }));
  await openStoredSong(page, { pads, ...description }, 'sequencer');
  await expect(getGrid(page)).toBeVisible();
}

/** Returns the center of a cell at the default zoom of a phone. `column` counts from 0 and may be fractional. */
export async function getCellPoint(page, rowLabel, column) {
  const grid = await getGrid(page).boundingBox();
  const label = await getGrid(page).getByText(rowLabel, { exact: true }).boundingBox();
  return {
    x: grid.x + LABEL_WIDTH + ((grid.width - LABEL_WIDTH) * (column + 0.5)) / VISIBLE_STEP_COUNT,
    y: label.y + label.height / 2,
  };
}

export async function tapCell(page, rowLabel, column) {
  const { x, y } = await getCellPoint(page, rowLabel, column);
  await page.touchscreen.tap(x, y);
}

/** Drags between two cells, each given as `[rowLabel, column]`. */
export async function dragCells(page, startCell, endCell) {
  const [start, end] = [await getCellPoint(page, ...startCell), await getCellPoint(page, ...endCell)];
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 6 });
  await page.mouse.up();
}

export async function chooseTrackAction(page, label) {
  await page.getByRole('button', { name: /^Track \d+: .*selected/ }).click();
  await clickMenuItem(page, label);
}

export async function chooseProjectAction(page, label) {
  await clickButton(page, 'Project menu');
  await clickMenuItem(page, label);
}

async function readSavedSong(page) {
  const projectId = new URL(page.url()).pathname.split('/')[2];
  const entries = await page.evaluate(async (projectDirectory) => {
    let root = await navigator.storage.getDirectory();
    for (const name of projectDirectory.split('/')) root = await root.getDirectoryHandle(name);
    const files = [];
    const directories = [[projectDirectory, root]];
    for (const [path, directory] of directories) {
      for await (const [name, handle] of directory.entries()) {
        if (handle.kind === 'directory') directories.push([`${path}/${name}`, handle]);
        else files.push([`${path}/${name}`, await (await handle.getFile()).text()]);
      }
    }
    return files;
  }, getProjectDirectory(projectId));
  const fileSystem = createMemoryFileSystem();
  for (const [path, text] of entries) await fileSystem.writeText(path, text);
  return (await openProjectRepository(fileSystem)).loadSong(projectId);
}

/** Waits until autosave has stored a song for which `selectValue` returns `expected`. */
export function expectSavedSong(page, selectValue, expected) {
  return expect(async () => expect(selectValue(await readSavedSong(page))).toEqual(expected)).toPass({
    timeout: 20_000,
    intervals: [150],
  });
}

/** As `expectSavedSong`, for `field` of each note on the first track. */
export function expectSavedNotes(page, field, expected) {
  return expectSavedSong(page, (song) => getTrackNotes(song, song.tracks[0].id).map((note) => note[field]), expected);
}
