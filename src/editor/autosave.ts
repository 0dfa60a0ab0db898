import type { Song } from '@/src/model/song';
import type { ProjectRepository } from '@/src/storage/projectRepository';
import { createStore, type ReadableStore } from '@/src/utils/store';

/** The timer is not restarted by further edits, so continuous editing is also saved at this interval. */
const SAVE_DELAY_MS = 400;

export interface Autosave {
  /** The error of the last save, or null. A failed save is retried by the next edit or `flushChanges`. */
  error: ReadableStore<unknown>;
  /** Saves pending changes now. Resolves with false if that fails. */
  flushChanges(): Promise<boolean>;
  /** Saves pending changes and ignores later edits, which would overwrite a reopened project or restore a deleted one. */
  close(): Promise<boolean>;
}

export function startAutosave(songStore: ReadableStore<Song>, projects: ProjectRepository): Autosave {
  const error = createStore<unknown>(null);
  /** The song of `lastSave`, or null if that save has failed. */
  let submittedSong: Song | null = songStore.getState();
  let lastSave = Promise.resolve(true);
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function saveSong(song: Song): Promise<boolean> {
    submittedSong = song;
    try {
      await projects.saveSong({ ...song, project: { ...song.project, updatedAt: new Date().toISOString() } });
      error.setState(null);
      return true;
    } catch (cause) {
      if (submittedSong === song) submittedSong = null;
      error.setState(cause);
      return false;
    }
  }

  /** Submits the song synchronously, so that a later `loadSong` is queued behind its save. */
  function flushChanges(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    if (songStore.getState() !== submittedSong) lastSave = saveSong(songStore.getState());
    return lastSave;
  }

  // Waiting for `lastSave` keeps saves from piling up on slow storage.
  const unsubscribe = songStore.subscribe(
    () => (timer ??= setTimeout(() => lastSave.then(flushChanges), SAVE_DELAY_MS)),
  );
  return { error, flushChanges, close: () => flushChanges().finally(unsubscribe) };
}
