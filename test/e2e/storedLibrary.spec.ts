import { unzipSync } from 'fflate';

import { getTrackNotes } from '@/src/model/song';
import { decodeStereo } from '@/test/support/decodeAudio';
import { assertSignalsClose, findOnsets, LSB_24, sumSignals } from '@/test/support/signals';
import { createFixtureReader } from '@/test/support/storedFixtures';

import {
  clickButton,
  clickSwitch,
  collectDownloads,
  getPad,
  selectOption,
  selectTab,
  waitForSounds,
} from './support/app';
import { expect, test } from './support/fixtures';
import { expectSavedSong } from './support/sequencer';
import { installStoredFiles } from './support/storedSongs';

const FRAMES_PER_TICK = 12;

test('a library stored by version 1.0 opens, takes an overdub and exports its stems', async ({ page }) => {
  await installStoredFiles(page, await createFixtureReader(1).readFiles());
  await page.goto('/');
  await page.getByRole('button', { name: /^Café/ }).click();
  await waitForSounds(page);

  await clickSwitch(page, 'Overdub');
  await expect(page.getByRole('button', { name: /^Position 2/ })).toBeVisible();
  await getPad(page, 'A02').tap({ position: { x: 20, y: 10 } });
  await clickButton(page, 'Stop');
  let recordedNote;
  const listDrumNotes = (song) => {
    const notes = getTrackNotes(song, song.tracks[0].id);
    recordedNote = notes.find((note) => note.padIndex === 1);
    return [notes.length, notes.filter((note) => note !== recordedNote).map((note) => note.tick)];
  };
  await expectSavedSong(page, listDrumNotes, [3, [0, 120]]);

  await page.reload();
  await selectTab(page, 'Export');
  await selectOption(page, 'Stems: WAV for a DAW');
  await clickButton(page, 'Export 2 stems and mix');
  const [zip] = await collectDownloads(page, () => clickButton(page, 'Share ZIP'));
  const entries = Object.entries(unzipSync(zip.bytes));
  const [drums, keys, mix] = ['01_Drums', '02_Keys', 'Mix'].map(
    (name) => decodeStereo(entries.find(([path]) => path.endsWith(`${name}.wav`))[1]).left,
  );
  const createHit = (frame, level) => new Float32Array(drums.length).fill(level, frame, frame + 100);
  const overdub = createHit(recordedNote.tick * FRAMES_PER_TICK, (0.25 * recordedNote.velocity) / 127);
  assertSignalsClose(drums, sumSignals([createHit(0, 0.25), createHit(2160, 0.25), overdub]), 2 * LSB_24);
  expect(findOnsets(keys)).toEqual([3015, 3840]);
  assertSignalsClose(sumSignals([drums, keys]), mix, 2 * LSB_24);
});
