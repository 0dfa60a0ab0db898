import { createSections } from '@/src/edits/arrangeLoop';
import { createNoise } from '@/test/support/signals';

import {
  clickButton,
  clickMenuItem,
  clickSwitch,
  enterNumber,
  getButton,
  getPad,
  selectOption,
  selectTab,
  submitPrompt,
} from './support/app';
import { expect, test } from './support/fixtures';
import { dragCells, expectSavedNotes, getCellPoint, getGrid, openSequencer, tapCell } from './support/sequencer';

const expectView = (page, text) => expect(getGrid(page)).toHaveAttribute('aria-valuetext', text);

async function chooseSelectionAction(page, label) {
  await page.getByRole('button', { name: /^Selection: / }).click();
  await clickMenuItem(page, label);
}

test('a tap adds or erases a note, and a paint stroke is one undo step', async ({ page }) => {
  await openSequencer(page, {});
  await tapCell(page, 'Sound 1', 0);
  await tapCell(page, 'Sound 2', 7);
  await expectSavedNotes(page, 'tick', [0, 1680]);
  await tapCell(page, 'Sound 1', 0);
  await expectSavedNotes(page, 'padIndex', [1]);

  await selectOption(page, 'Paint');
  await dragCells(page, ['Sound 3', 1], ['Sound 4', 4]);
  await expectSavedNotes(page, 'padIndex', [2, 2, 2, 2, 1]);
  await dragCells(page, ['Sound 3', 3], ['Sound 3', 2]);
  await expectSavedNotes(page, 'tick', [240, 960, 1680]);
  await clickButton(page, 'Undo');
  await clickButton(page, 'Undo');
  await expectSavedNotes(page, 'tick', [1680]);
  await clickButton(page, 'Redo');
  await expectView(page, 'From 1.1, 5 notes in view');
});

test('notes are moved, resized, selected, copied, pasted and deleted', async ({ page }) => {
  await openSequencer(page, { tracks: [{ notes: [0, 490] }] });
  await selectOption(page, 'Select');
  await dragCells(page, ['Sound 1', 2], ['Sound 3', 1]);
  await expectSavedNotes(page, 'origTick', [0, 250]);
  await expectSavedNotes(page, 'padIndex', [0, 2]);
  await dragCells(page, ['Sound 3', 1.55], ['Sound 3', 3.55]);
  await expectSavedNotes(page, 'durationTicks', [240, 710]);

  await dragCells(page, ['Sound 5', 3], ['Sound 1', 0]);
  await expect(getButton(page, 'Selection: 2 notes')).toBeVisible();
  await clickButton(page, 'Copy');
  await tapCell(page, 'Sound 5', 5);
  await clickButton(page, 'Paste');
  await expectSavedNotes(page, 'tick', [0, 250, 1200, 1450]);
  await clickButton(page, 'Selection: 2 notes');
  await clickMenuItem(page, 'Velocity');
  await submitPrompt(page, '40');
  await tapCell(page, 'Sound 1', 5);
  await clickButton(page, 'Delete notes');
  await expectSavedNotes(page, 'velocity', [127, 127, 40]);
});

test('a drag in the velocity lane changes the steps that it crosses', async ({ page }) => {
  await openSequencer(page, { tracks: [{ notes: [0, { tick: 10, padIndex: 1 }, 240, 960] }] });
  await dragCells(page, ['Velocity', 0], ['Velocity', 2]);
  const middleVelocity = expect.closeTo(73, -1);
  await expectSavedNotes(page, 'velocity', [middleVelocity, 127, middleVelocity, 127]);
});

test('scrolling, pinching and following the playhead change the view and no note', async ({ page }) => {
  await openSequencer(page, { project: { lengthBars: 999 }, tracks: [{ notes: [0, 2000, 998 * 3840] }] });
  await expectView(page, 'From 1.1, 1 note in view');
  const client = await page.context().newCDPSession(page);
  const { x, y } = await getCellPoint(page, 'Sound 3', 3);
  for (const distance of [100, 90, 75, 60, 45, 30]) {
    const touchPoints = [-1, 1].map((side, id) => ({ id, x: x + side * distance, y }));
    await client.send('Input.dispatchTouchEvent', { type: distance === 100 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expectView(page, 'From 1.1, 2 notes in view');
  await dragCells(page, ['Sound 2', 7], ['Sound 2', 0]);
  await expect(getGrid(page)).not.toHaveAttribute('aria-valuetext', /^From 1\.1/);

  await clickButton(page, 'View options');
  await selectOption(page, 'Piano roll');
  await enterNumber(page, 'Go to bar', 999);
  await clickButton(page, 'Done');
  await expectView(page, /^From 99\d\.\d, 1 note/);
  await clickButton(page, 'Play');
  await expectView(page, /^From [2-9]\./);
  await clickButton(page, 'Stop');
  await expectView(page, /^From 1\.1/);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('the large step buttons edit a bar without gestures', async ({ page }) => {
  await openSequencer(page, { tracks: [{ notes: [3840] }] });
  await clickButton(page, 'View options');
  await clickButton(page, 'Large step buttons');
  await enterNumber(page, 'Bar', 2);
  await clickSwitch(page, 'Step 1');
  await clickSwitch(page, 'Step 5');
  await expectSavedNotes(page, 'tick', [4800]);
});

test('a melody is added, moved, resized and transposed in the piano roll, and the step grid shows its pitches', async ({
  page,
}) => {
  await openSequencer(page, {
    tracks: [
      {
        notes: [
          { tick: 0, origTick: 20 },
          { tick: 1680, padIndex: 1 },
        ],
      },
    ],
  });
  await clickSwitch(page, 'Piano roll');
  await tapCell(page, '+3', 2);
  await selectOption(page, 'Select');
  await dragCells(page, ['0', 0], ['−2', 0]);
  await dragCells(page, ['−2', 0.55], ['−2', 1.55]);
  await expectSavedNotes(page, 'durationTicks', [480, 240, 240]);
  await expectSavedNotes(page, 'origTick', [20, 480, 1680]);

  await chooseSelectionAction(page, 'Select all');
  await chooseSelectionAction(page, 'Transpose, move, resize');
  await getButton(page, 'Octave up').press('Enter');
  await clickButton(page, 'Done');
  await expectSavedNotes(page, 'pitch', [10, 15, 0]);
  await clickSwitch(page, 'Piano roll');
  await expect(getGrid(page).getByText(/^\+1[05]$/)).toHaveCount(2);
});

test('notes are edited one by one with the keyboard', async ({ page }) => {
  await openSequencer(page, { tracks: [{ notes: [0, 960] }] });
  const buttonNames = ['View options', 'Edit note by note', 'Next note', 'Later', 'Semitone down', 'Longer', 'Softer'];
  for (const name of buttonNames) await getButton(page, name).press('Enter');
  await expect(page.getByRole('dialog').getByRole('status')).toHaveText('A01 Sound 1 in bar 1, step 6, pitch −1');
  await expectSavedNotes(page, 'velocity', [127, 119]);
  await expectSavedNotes(page, 'durationTicks', [240, 480]);
});

test('a selected bar keeps its beats at a playhead set on the ruler, and is copied to chosen sections in one undo step', async ({
  page,
}) => {
  const sections = createSections(['Verse', 'Break', 'Hook'].map((name) => ({ name, barCount: 2 })));
  await openSequencer(page, { project: { lengthBars: 6, sections }, tracks: [{ notes: [960, 16_000] }] });
  await clickSwitch(page, 'Whole bar');
  await selectOption(page, 'Select');
  await chooseSelectionAction(page, 'Select bar 1');
  await clickButton(page, 'Copy');
  await getGrid(page).press('ArrowRight');
  await tapCell(page, '2.1', 0);
  await getGrid(page).press('ArrowLeft');
  await clickButton(page, 'Paste');
  await expectSavedNotes(page, 'tick', [960, 4800, 16_000]);

  await chooseSelectionAction(page, 'Copy to other bars');
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByRole('switch', { name: 'Break' })).not.toBeChecked();
  await enterNumber(page, 'Last bar', 3);
  await enterNumber(page, 'First bar', 3);
  await expect(dialog.getByRole('switch', { name: 'Hook' })).toContainText('Removes 1 note');
  await enterNumber(page, 'Last bar', 1);
  await expect(dialog.getByRole('switch', { name: 'Hook' })).toContainText('Adds 2 notes, removes 1');
  await clickButton(dialog, 'Copy');
  await expectSavedNotes(page, 'tick', [960, 4800, 16_320, 20_160]);
  await clickButton(page, 'Undo');
  await expectSavedNotes(page, 'tick', [960, 4800, 16_000]);
});

test('Paint erases from the middle of a long note, and a row stays when its last note is erased', async ({ page }) => {
  await openSequencer(page, {
    tracks: [
      {
        notes: [
          { tick: 0, durationTicks: 1500 },
          { tick: 240, padIndex: 40 },
        ],
      },
    ],
  });
  const rowPoint = await getCellPoint(page, 'C09', 1);
  await tapCell(page, 'C09', 1);
  await expectSavedNotes(page, 'tick', [0]);
  expect(await getCellPoint(page, 'C09', 1)).toEqual(rowPoint);
  await clickSwitch(page, 'Piano roll');
  await selectOption(page, 'Paint');
  await dragCells(page, ['0', 3], ['0', 4]);
  await expectSavedNotes(page, 'tick', []);
});

test('the grid opens on the selected pad, and the velocity lane reaches selected notes on other rows', async ({
  page,
}) => {
  const pads = Array.from({ length: 16 }, (_, seed) => ({ audio: createNoise(100, seed) }));
  await openSequencer(page, { pads, tracks: [{ notes: [0] }] });
  await selectTab(page, 'Pads');
  await getPad(page, 'A15').tap();
  await selectTab(page, 'Sequencer');
  await expectView(page, 'From 1.1, 0 notes in view');
  await tapCell(page, 'A15', 4);
  await selectOption(page, 'Select');
  await chooseSelectionAction(page, 'Select all');
  await tapCell(page, 'Velocity', 0);
  await expectSavedNotes(page, 'velocity', [expect.closeTo(73, -1), 100]);
  await expectSavedNotes(page, 'padIndex', [0, 14]);
});
