import type { CommandContext } from './commandContext';
import { createKitCommands } from './kitCommands';
import { createMidiCommands } from './midiCommands';
import { createMixerCommands } from './mixerCommands';
import { createNoteCommands } from './noteCommands';
import { createPadCommands } from './padCommands';
import { createProjectCommands } from './projectCommands';
import { createSectionCommands } from './sectionCommands';
import { createTrackCommands } from './trackCommands';

/** Each command is one undo step unless its comment says otherwise. One that throws changes nothing. */
export function createCommands(context: CommandContext) {
  return {
    ...createProjectCommands(context),
    ...createSectionCommands(context),
    ...createTrackCommands(context),
    ...createMixerCommands(context),
    ...createNoteCommands(context),
    ...createMidiCommands(context),
    ...createKitCommands(context),
    ...createPadCommands(context),
  };
}

export type EditorCommands = ReturnType<typeof createCommands>;
