import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createStore } from '@/src/utils/store';

import { createEditHistory } from './editHistory';
import { createScreenHistory } from './screenHistory';

/** Opens a screen after one kept and one undone edit of `bpm`. */
function createFixture() {
  const history = createEditHistory({ bpm: 120, tune: 0 });
  const applyChanges = (changes) => history.applyEdit((value) => ({ ...value, ...changes }));
  for (const bpm of [90, 93]) applyChanges({ bpm });
  history.undoEdit();
  const view = createStore('A01');
  const screenHistory = createScreenHistory(history, history, { getView: view.getState, showView: view.setState });
  screenHistory.trackEdits();
  return { history, view, screenHistory, applyChanges };
}

test('edits made before the screen opened are neither undone nor redone', () => {
  const { history, screenHistory } = createFixture();
  for (const moveInHistory of [screenHistory.redoEdit, screenHistory.undoEdit]) {
    moveInHistory();
    assert.equal(history.getState().bpm, 90);
  }
});

test('undo and redo show the view of their edit', () => {
  const { history, view, screenHistory, applyChanges } = createFixture();
  applyChanges({ tune: 5 });
  for (const [moveInHistory, tune, canUndo] of [
    [screenHistory.undoEdit, 0, false],
    [screenHistory.redoEdit, 5, true],
  ]) {
    view.setState('A02');
    moveInHistory();
    assert.deepEqual(
      [view.getState(), history.getState(), screenHistory.availability.getState()],
      ['A01', { bpm: 90, tune }, { canUndo, canRedo: !canUndo }],
    );
  }
});
