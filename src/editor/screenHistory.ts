import { createStore, type ReadableStore } from '@/src/utils/store';

import type { HistoryState, UndoControls } from './editHistory';

export interface ScreenHistory extends Omit<UndoControls<unknown>, 'listValues'> {
  /** Attributes edits to the screen until the returned function is called. */
  trackEdits(): () => void;
}

/**
 * Limits undo and redo to the edits made on one screen, because others are not visible on it. Undoing or redoing an
 * edit also restores the view in which it was made.
 */
export function createScreenHistory<Value extends object, View>(
  store: ReadableStore<Value>,
  history: UndoControls<Value>,
  { getView, showView }: { getView(): View; showView(view: View): void },
): ScreenHistory {
  const availability = createStore<HistoryState>({ canUndo: false, canRedo: false });
  const viewsByResult = new WeakMap<Value, View>();
  let undoneCount = 0;
  let isRestoring = false;

  function updateAvailability(): void {
    const next = { canUndo: viewsByResult.has(store.getState()), canRedo: undoneCount > 0 };
    const { canUndo, canRedo } = availability.getState();
    if (next.canUndo !== canUndo || next.canRedo !== canRedo) availability.setState(next);
  }

  function restoreValue(moveInHistory: () => void, undoneChange: number): void {
    const previousValue = store.getState();
    isRestoring = true;
    moveInHistory();
    isRestoring = false;
    if (store.getState() === previousValue) return;
    undoneCount += undoneChange;
    showView(viewsByResult.get(undoneChange > 0 ? previousValue : store.getState())!);
    updateAvailability();
  }

  return {
    availability,
    undoEdit: () => void (availability.getState().canUndo && restoreValue(history.undoEdit, 1)),
    redoEdit: () => void (availability.getState().canRedo && restoreValue(history.redoEdit, -1)),
    trackEdits: () =>
      store.subscribe(() => {
        if (isRestoring) return;
        viewsByResult.set(store.getState(), getView());
        undoneCount = 0;
        updateAvailability();
      }),
  };
}
