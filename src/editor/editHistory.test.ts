import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createEditHistory, MAX_UNDO_BYTES } from './editHistory';

test('an asynchronous edit keeps an edit that was made while it ran', async () => {
  const history = createEditHistory('a');
  const pendingEdit = history.applyAsyncEdit(async (value) => value.toUpperCase());
  history.applyEdit((value) => `${value}b`);
  await pendingEdit;
  assert.deepEqual(history.listValues(), ['a', 'ab', 'AB']);
});

test('undo is limited by count and by size, and always reaches the last step', () => {
  const countUndoSteps = (stepBytes) => {
    const history = createEditHistory(0, { estimateStepBytes: () => stepBytes });
    for (let count = 0; count < 120; count++) history.applyEdit((value) => value + 1);
    while (history.availability.getState().canUndo) history.undoEdit();
    return 120 - history.getState();
  };
  assert.deepEqual([1, MAX_UNDO_BYTES / 5, MAX_UNDO_BYTES * 2].map(countUndoSteps), [100, 5, 1]);
});

test('a long gesture is measured at its first update and at its final size, not at each update', () => {
  const measuredSteps = [];
  const history = createEditHistory(0, { estimateStepBytes: (...step) => measuredSteps.push(step.join('-')) });
  for (let count = 0; count < 50; count++) history.applyGestureEdit((value) => value + 1);
  history.applyEdit(() => 99);
  assert.deepEqual(measuredSteps, ['0-1', '0-50', '50-99']);
  assert.deepEqual(history.listValues(), [0, 50, 99]);
});
