import type { Song } from '@/src/model/song';
import type { ProjectRepository } from '@/src/storage/projectRepository';
import { createStore, type ReadableStore } from '@/src/utils/store';
import { createSerialQueue } from '@/src/utils/tasks';

/** The timer is not restarted by further edits, so continuous editing is also saved at this interval. */
const SAVE_DELAY_MS = 400;

export interface Autosave {
  /** The error of the last save, or null. A failed save is retried by the next edit or `flushChanges`. */
  error: ReadableStore<unknown>;
  /** Saves pending changes now. Resolves with false if that fails. */
  flushChanges(): Promise<boolean>;
}

export function startAutosave(songStore: ReadableStore<Song>, projects: ProjectRepository): Autosave {
  const error = createStore<unknown>(null);
  const enqueueSave = createSerialQueue();
  let savedSong = songStore.getState();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function saveChanges(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    const song = songStore.getState();
    try {
      if (song !== savedSong)
        await projects.saveSong({ ...song, project: { ...song.project, updatedAt: new Date().toISOString() } });
      savedSong = song;
      error.setState(null);
      return true;
    } catch (cause) {
      error.setState(cause);
      return false;
    }
  }

  const flushChanges = () => enqueueSave(saveChanges);
  songStore.subscribe(() => (timer ??= setTimeout(flushChanges, SAVE_DELAY_MS)));
  return { error, flushChanges };
}
