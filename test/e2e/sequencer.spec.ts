import { unzipSync } from 'fflate';

import { readMidi } from '@/src/formats/midi/readMidi';
import { decodeStereo } from '@/test/support/decodeAudio';
import { measureRms } from '@/test/support/signals';
import { listTicks } from '@/test/support/songArbitraries';

import {
  clickButton,
  clickMenuItem,
  clickSwitch,
  collectDownloads,
  createProject,
  enterNumber,
  getButton,
  getPad,
  openDemo,
  selectOption,
  selectTab,
  submitPrompt,
} from './support/app';
import { expect, test } from './support/fixtures';
import {
  chooseProjectAction,
  chooseTrackAction,
  expectSavedNotes,
  expectSavedSong,
  getGrid,
  openSequencer,
  tapCell,
} from './support/sequencer';

test('exploding a track with 5 pads adds 5 tracks and mutes the source', { tag: '@acceptance' }, async ({ page }) => {
  const notes = [0, 1, 2, 3, 4, 0].map((padIndex, step) => ({ tick: step * 240, padIndex }));
  await openSequencer(page, { tracks: [{ name: 'Drums', notes }] });
  await chooseTrackAction(page, 'Explode');
  await expect(page.getByRole('switch', { name: 'Mute Drums' })).toBeChecked();
  await expect(page.getByRole('switch', { name: /^Mute Sound \d/, checked: false })).toHaveCount(5);
  await expectSavedSong(page, (song) => song.tracks.map((_, index) => listTicks(song, index)), [
    notes.map(({ tick }) => tick),
    [0, 1200],
    [240],
    [480],
    [720],
    [960],
  ]);
});

test(
  'quantizing twice at 50 % leaves 7.5 of 30 ticks, and unquantize restores them',
  { tag: '@acceptance' },
  async ({ page }) => {
    await openSequencer(page, { tracks: [{ notes: [30, 450, 990] }] });
    await clickButton(page, 'Quantize');
    const dialog = page.getByRole('dialog');
    await dialog.getByRole('slider', { name: 'Strength' }).click();
    await expect(dialog.getByText('50%')).toBeVisible();
    await clickButton(dialog, 'Quantize');
    await clickButton(dialog, 'Quantize');
    await expect(dialog.getByText('7.5 ticks off the grid on average.')).toBeVisible();
    await expectSavedNotes(page, 'tick', [7.5, 472.5, 967.5]);
    await page.reload();
    await clickButton(page, 'Quantize');
    await clickButton(dialog, 'Unquantize');
    await expectSavedNotes(page, 'tick', [30, 450, 990]);
  },
);

test('a 4-bar loop becomes a three-minute song and exports as stems with MIDI', async ({ page }) => {
  test.slow();
  await createProject(page);
  await selectTab(page, 'Sequencer');
  await clickButton(page, 'Load starter kit');
  await tapCell(page, 'Kick', 0);
  await tapCell(page, 'Snare', 4);
  await chooseTrackAction(page, 'Rename');
  await submitPrompt(page, 'Drums');
  await chooseTrackAction(page, 'Explode');
  await clickButton(page, 'Arrange song');
  await clickSwitch(page, 'Kick');
  await clickButton(page, 'Arrange');
  await expect(page.getByText('88 bars · 4/4 · 2:56')).toBeVisible();

  async function chooseSectionAction(name, label) {
    await clickButton(page, `Edit ${name}`);
    await clickMenuItem(page, label);
  }
  await clickButton(page, 'Edit sections');
  await clickButton(page, 'Duplicate Hook 3');
  await chooseSectionAction('Hook 3', 'Rename');
  await submitPrompt(page, 'Bridge');
  await chooseSectionAction('Bridge', 'Clear a track');
  await clickMenuItem(page, 'Snare');
  await chooseSectionAction('Bridge', 'Move to position');
  await clickMenuItem(page, 'After Hook 2');
  await expect(getButton(page, 'Edit Bridge')).toContainText('Bars 57–64');
  await clickButton(page, 'Done');
  await clickSwitch(page, 'Loop Verse');
  await expect(getGrid(page)).toHaveAttribute('aria-valuetext', 'From 9.1, 1 note in view');

  await selectTab(page, 'Export');
  for (const option of ['Stems', 'WAV', '16-bit']) await selectOption(page, option);
  await clickSwitch(page, 'Include MIDI');
  await clickButton(page, 'Export 2 stems');
  await expect(getButton(page, 'Share ZIP')).toBeVisible({ timeout: 120_000 });
  const [zip] = await collectDownloads(page, () => clickButton(page, 'Share ZIP'));
  const files = unzipSync(zip.bytes);
  const listSilentLoops = (name) => {
    const { left } = decodeStereo(files[`New beat_120bpm_${name}.wav`]);
    const loopFrames = 8 * 44_100;
    expect(left.length).toBe(24 * loopFrames);
    return [...Array(24).keys()].filter(
      (index) => measureRms(left.subarray(index * loopFrames, (index + 1) * loopFrames)) === 0,
    );
  };
  expect(listSilentLoops('02_Kick')).toEqual([0, 1, 22, 23]);
  expect(listSilentLoops('03_Snare')).toEqual([14, 15]);
  const { channels } = await readMidi(files['New beat_120bpm.mid']);
  expect(channels.map(({ name, notes }) => `${name} ${notes.length}`)).toEqual(['Kick 20', 'Snare 22']);
});

test('a track is duplicated, renamed, moved, given its own kit and deleted', async ({ page }) => {
  await openDemo(page);
  await selectTab(page, 'Sequencer');
  await chooseTrackAction(page, 'Duplicate');
  await chooseTrackAction(page, 'Rename');
  await submitPrompt(page, 'Sub');
  await chooseTrackAction(page, 'Move up');
  await clickSwitch(page, 'Solo Sub');
  await chooseTrackAction(page, 'Kit');
  await clickButton(page, 'Load Starter kit');
  await expect(page.getByText('Starter kit 2')).toBeVisible();
  await clickButton(page, 'Done');
  await expectSavedSong(page, ({ tracks: [track], kits }) => [track.name, track.solo, track.kitId === kits[1]?.id], [
    'Sub',
    true,
    true,
  ]);
  await chooseTrackAction(page, 'Clear notes');
  await expectSavedNotes(page, 'tick', []);
  await chooseTrackAction(page, 'Delete');
  await expectSavedSong(page, ({ tracks, kits }) => [tracks[0].name, kits.length], ['Kick', 1]);
});

test('shortening the song shows how many notes are past the end', async ({ page }) => {
  await openSequencer(page, { tracks: [{ notes: [0, 3000, 8000] }] });
  await page.getByRole('button', { name: /4 bars · 4\/4/ }).click();
  await enterNumber(page, 'Length in bars', 1);
  await enterNumber(page, 'Beats per bar', 6);
  await selectOption(page, '8');
  await clickButton(page, 'Done');
  await expect(page.getByText('2 notes past the end are silent.')).toBeVisible();
  await clickButton(page, 'Extend song');
  await expect(page.getByText(/^3 bars · 6\/8/)).toBeVisible();
});

test('settings are reached from a project and survive a reload', async ({ page }) => {
  await createProject(page);
  await chooseProjectAction(page, 'Settings');
  await clickSwitch(page, 'Haptics');
  await selectOption(page, '2 bars');
  await page.getByRole('slider', { name: 'Offset' }).press('ArrowRight');
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
  await expect(page.getByRole('radio', { name: '2 bars' })).toBeChecked();
  await expect(page.getByRole('slider', { name: 'Offset' })).toHaveAttribute('aria-valuetext', '5 ms');
  await clickButton(page, 'About Chopwax');
  await expect(page.getByText(/^Version/)).toBeVisible();
});

test('a wide screen shows the pads beside the grid', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openDemo(page);
  await clickSwitch(page, 'Loop Hook');
  for (const tab of ['Pads', 'Sequencer']) {
    await selectTab(page, tab);
    await expect(getGrid(page)).toHaveAttribute('aria-valuetext', /^From 13\.1/);
    await expect(getPad(page, 'A01')).toBeVisible();
    await expect(getButton(page, 'Play')).toHaveCount(1);
  }
});
