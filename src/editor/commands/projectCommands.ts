import { extendSongToLastNote } from '@/src/edits/noteEdits';
import { updateProject } from '@/src/edits/songEdits';
import { createUniqueProjectName } from '@/src/library/projects/manageProjects';
import type { QuantizeGrid, StraightGrid, TimeSignature } from '@/src/model/project';
import { createTapTempoCounter } from '@/src/sequencing/tapTempo';

import { bindEdit, type CommandContext } from './commandContext';

export function createProjectCommands({ history, library }: CommandContext) {
  const changeProject = bindEdit(history.applyEdit, updateProject);
  const countTap = createTapTempoCounter();
  let applyTapEdit = history.beginSeries();
  return {
    /** Each series of taps is one undo step. */
    tapTempo(timeMs: number): void {
      const bpm = countTap(timeMs);
      if (bpm === null) applyTapEdit = history.beginSeries();
      else applyTapEdit((song) => updateProject(song, { bpm }));
    },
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
