import { useState } from 'react';

import type { EditHistory, HistoryState } from '@/src/editor/editHistory';
import { useStore } from '@/src/hooks/useStore';

/** Limits undo to the edits made since the screen opened: earlier ones, such as recorded notes, are not visible on it. */
export function useScreenHistory<Value>(history: EditHistory<Value>): HistoryState {
  const [initialValue] = useState(history.getState);
  const hasChanged = useStore(history, (value) => value !== initialValue);
  const { canUndo, canRedo } = useStore(history.availability);
  return { canUndo: canUndo && hasChanged, canRedo };
}
