import { arrangeLoop } from '@/src/edits/arrangeLoop';
import {
  appendSection,
  deleteRegion,
  doubleRegion,
  duplicateRegion,
  moveRegion,
  saveRegion,
  splitRegion,
} from '@/src/edits/sectionEdits';

import { bindEdit, type CommandContext } from './commandContext';

export function createSectionCommands({ history: { applyEdit, applyAsyncEdit } }: CommandContext) {
  return {
    saveRegion: bindEdit(applyEdit, saveRegion),
    splitRegion: bindEdit(applyEdit, splitRegion),
    appendSection: bindEdit(applyAsyncEdit, appendSection),
    duplicateRegion: bindEdit(applyAsyncEdit, duplicateRegion),
    doubleRegion: bindEdit(applyAsyncEdit, doubleRegion),
    moveRegion: bindEdit(applyAsyncEdit, moveRegion),
    deleteRegion: bindEdit(applyAsyncEdit, deleteRegion),
    arrangeLoop: bindEdit(applyAsyncEdit, arrangeLoop),
  };
}
