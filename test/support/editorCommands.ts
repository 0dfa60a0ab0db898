import { createCommands } from '@/src/editor/commands/createCommands';
import { createEditHistory } from '@/src/editor/editHistory';
import { createInitialSelection } from '@/src/editor/selection';
import { createStore } from '@/src/utils/store';

/** Creates the editor's commands on `song`, without audio or autosave. */
export function createTestCommands(library, song) {
  const context = { library, history: createEditHistory(song), selection: createStore(createInitialSelection(song)) };
  return { ...context, commands: createCommands(context) };
}
