import {
  clickButton,
  clickMenuItem,
  clickSwitch,
  enterNumber,
  getButton,
  selectOption,
  submitPrompt,
} from './support/app';
import { expect, test } from './support/fixtures';
import { dragCells, expectSavedNotes, getCellPoint, getGrid, openSequencer, tapCell } from './support/sequencer';

const expectView = (page, text) => expect(getGrid(page)).toHaveAttribute('aria-valuetext', text);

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
