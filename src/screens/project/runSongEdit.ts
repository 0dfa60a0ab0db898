import { runTask } from '@/src/components/dialogs/runTask';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import type { Song } from '@/src/model/song';
import type { TaskOptions } from '@/src/utils/tasks';

/** Applies a long `edit` as one undo step, with progress and Cancel. Call it inside `runAction` or a menu item. */
export function runSongEdit(
  editor: ProjectEditor,
  title: string,
  edit: (song: Song, task: TaskOptions) => Promise<Song>,
): Promise<void> {
  return runTask(title, (task) => editor.song.applyAsyncEdit((song) => edit(song, task)));
}
