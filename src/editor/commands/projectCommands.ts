import { extendSongToLastNote } from '@/src/edits/noteEdits';
import { updateProject } from '@/src/edits/songEdits';
import { createUniqueProjectName } from '@/src/library/projects/manageProjects';
import type { QuantizeGrid, StraightGrid, TimeSignature } from '@/src/model/project';

import { bindEdit, type CommandContext } from './commandContext';

export function createProjectCommands({ history, library }: CommandContext) {
  const changeProject = bindEdit(history.applyEdit, updateProject);
  return {
    async renameProject(name: string): Promise<void> {
      changeProject({ name: await createUniqueProjectName(library, history.getState().project.id, name) });
    },
    setQuantizeGrid: (quantize: QuantizeGrid) => changeProject({ quantize }),
    setSwing: (swing: number) => changeProject({ swing }),
    setSwingGrid: (swingGrid: StraightGrid) => changeProject({ swingGrid }),
    setTimeSignature: (timeSignature: TimeSignature) => changeProject({ timeSignature }),
    extendSongToLastNote: bindEdit(history.applyEdit, extendSongToLastNote),
  };
}
