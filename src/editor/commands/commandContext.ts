import type { Song } from '@/src/model/song';
import type { Library } from '@/src/storage/library';
import type { Store } from '@/src/utils/store';

import type { EditHistory } from '../editHistory';
import type { Selection } from '../selection';

export interface CommandContext {
  history: EditHistory<Song>;
  selection: Store<Selection>;
  library: Library;
}

/** Returns a command that passes its arguments to the pure `edit` and applies it with `applyEdit`. */
export function bindEdit<Arguments extends unknown[], Edited, Result>(
  applyEdit: (edit: (song: Song) => Edited) => Result,
  edit: (song: Song, ...editArguments: Arguments) => Edited,
): (...editArguments: Arguments) => Result {
  return (...editArguments) => applyEdit((song) => edit(song, ...editArguments));
}
