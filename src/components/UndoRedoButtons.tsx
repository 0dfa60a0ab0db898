import { memo, useDeferredValue } from 'react';

import type { EditHistory } from '@/src/editor/editHistory';
import { useStore } from '@/src/hooks/useStore';

import { Pill } from './Pill';

const MemoizedPill = memo(Pill);

export function UndoRedoButtons({
  history,
}: {
  history: Pick<EditHistory<unknown>, 'availability' | 'undoEdit' | 'redoEdit'>;
}) {
  // Deferred, so that the result of an edit is drawn before these buttons change.
  const { canUndo, canRedo } = useDeferredValue(useStore(history.availability));
  return (
    <>
      <MemoizedPill icon="undo" aria-label="Undo" disabled={!canUndo} onPress={history.undoEdit} />
      <MemoizedPill icon="redo" aria-label="Redo" disabled={!canRedo} onPress={history.redoEdit} />
    </>
  );
}
