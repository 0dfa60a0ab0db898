import { createCommands } from '@/src/editor/commands/createCommands';
import { createInitialSelection } from '@/src/editor/selection';
import { createSongHistory } from '@/src/editor/songHistory';
import { createStore } from '@/src/utils/store';

/** Creates the editor's commands on `song`, without audio or autosave. */
export function createTestCommands(library, song) {
  const context = {
    library,
    history: createSongHistory(song, library),
    selection: createStore(createInitialSelection(song)),
  };
  return { ...context, commands: createCommands(context) };
}
