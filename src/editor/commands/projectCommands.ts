import { extendSongToLastNote } from '@/src/edits/noteEdits';
import { updateProject } from '@/src/edits/songEdits';
import type { QuantizeGrid, StraightGrid, TimeSignature } from '@/src/model/project';

import { bindEdit, type CommandContext } from './commandContext';

export function createProjectCommands({ history }: CommandContext) {
  const changeProject = bindEdit(history.applyEdit, updateProject);
  return {
    renameProject: (name: string) => changeProject({ name }),
    setQuantizeGrid: (quantize: QuantizeGrid) => changeProject({ quantize }),
    setSwing: (swing: number) => changeProject({ swing }),
    setSwingGrid: (swingGrid: StraightGrid) => changeProject({ swingGrid }),
    setTimeSignature: (timeSignature: TimeSignature) => changeProject({ timeSignature }),
    extendSongToLastNote: bindEdit(history.applyEdit, extendSongToLastNote),
  };
}
