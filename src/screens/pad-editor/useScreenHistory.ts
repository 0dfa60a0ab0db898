import { useState } from 'react';

import type { HistoryState, UndoControls } from '@/src/editor/editHistory';
import { useStore } from '@/src/hooks/useStore';
import type { ReadableStore } from '@/src/utils/store';

/** Limits undo to the edits made since the screen opened: earlier ones, such as recorded notes, are not visible on it. */
export function useScreenHistory<Value>(store: ReadableStore<Value>, history: UndoControls<Value>): HistoryState {
  const [initialValue] = useState(store.getState);
  const hasChanged = useStore(store, (value) => value !== initialValue);
  const { canUndo, canRedo } = useStore(history.availability);
  return { canUndo: canUndo && hasChanged, canRedo };
}
