import { addLanePoint, clearLanes, deleteLanePoint, moveLanePoint, writeLaneShape } from '@/src/edits/automationEdits';
import { updateProject } from '@/src/edits/songEdits';
import type { Project } from '@/src/model/project';

import { bindEdit, type CommandContext } from './commandContext';

export function createMixerCommands({ history }: CommandContext) {
  const changeProject = bindEdit(history.applyEdit, updateProject);
  return {
    setReverb: (reverb: Project['reverb']) => changeProject({ reverb }),
    setDelay: (delay: Project['delay']) => changeProject({ delay }),
    writeLaneShape: bindEdit(history.applyEdit, writeLaneShape),
    addLanePoint: bindEdit(history.applyEdit, addLanePoint),
    /** The calls up to `endGesture` are one undo step. */
    moveLanePoint: bindEdit(history.applyGestureEdit, moveLanePoint),
    deleteLanePoint: bindEdit(history.applyEdit, deleteLanePoint),
    clearLanes: bindEdit(history.applyEdit, clearLanes),
  };
}
