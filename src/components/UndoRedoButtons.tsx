import type { EditHistory } from '@/src/actions/editHistory';
import { useStore } from '@/src/hooks/useStore';

import { Pill } from './Pill';

export function UndoRedoButtons({
  history,
}: {
  history: Pick<EditHistory<unknown>, 'availability' | 'undoEdit' | 'redoEdit'>;
}) {
  const { canUndo, canRedo } = useStore(history.availability);
  return (
    <>
      <Pill icon="undo" aria-label="Undo" disabled={!canUndo} onPress={history.undoEdit} />
      <Pill icon="redo" aria-label="Redo" disabled={!canRedo} onPress={history.redoEdit} />
    </>
  );
}
