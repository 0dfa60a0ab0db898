import { useDeferredValue } from 'react';

import type { EditHistory } from '@/src/editor/editHistory';
import { useStore } from '@/src/hooks/useStore';

import { Pill } from './Pill';

export function UndoRedoButtons({
  history,
}: {
  history: Pick<EditHistory<unknown>, 'availability' | 'undoEdit' | 'redoEdit'>;
}) {
  // Deferred, so that the result of an edit is drawn before these buttons change.
  const { canUndo, canRedo } = useDeferredValue(useStore(history.availability));
  return (
    <>
      <Pill icon="undo" aria-label="Undo" disabled={!canUndo} onPress={history.undoEdit} />
      <Pill icon="redo" aria-label="Redo" disabled={!canRedo} onPress={history.redoEdit} />
    </>
  );
}
