import type { LiveEngine } from '@/src/audio/liveEngine';
import { setPads } from '@/src/edits/songEdits';
import type { Pad } from '@/src/model/pad';
import { getKit, type Song } from '@/src/model/song';
import { createStore, type ReadableStore } from '@/src/utils/store';

import type { EditHistory } from './editHistory';

/** Edits one pad of the open song. Every method throws a `UserError` for an invalid pad and then changes nothing. */
export interface PadEditSession {
  /** Changes that the screen shows but the song does not have yet. */
  deferredChanges: ReadableStore<Partial<Pad> | null>;
  /** Applies one step of a drag. The steps up to `endChange` are one undo step. */
  changePad(changes: Partial<Pad>): void;
  /**
   * As `changePad`, for loop points and offsets. Each such step makes the engine build a new buffer, so steps are
   * deferred while it is still building one.
   */
  changePlayedFrames(changes: Partial<Pad>): void;
  endChange(): void;
  /** Applies `changes` as an undo step of their own. */
  commitChange(changes: Partial<Pad>): void;
}

export function createPadEditSession(
  history: EditHistory<Song>,
  engine: Pick<LiveEngine, 'loading'>,
  kitId: string,
  padIndex: number,
): PadEditSession {
  const deferredChanges = createStore<Partial<Pad> | null>(null);

  function applyChanges(changes: Partial<Pad> | null, applyEdit = history.applyGestureEdit): void {
    const allChanges = { ...deferredChanges.getState(), ...changes, index: padIndex };
    deferredChanges.setState(null);
    applyEdit((current: Song) => {
      const pad = getKit(current, kitId).pads[padIndex];
      const nextPad = { ...pad, ...allChanges };
      return JSON.stringify(nextPad) === JSON.stringify(pad) ? current : setPads(current, kitId, [nextPad]);
    });
  }

  return {
    deferredChanges,
    changePad: (changes) => applyChanges(changes),
    changePlayedFrames(changes) {
      if (engine.loading.getState().isLoading) deferredChanges.setState({ ...deferredChanges.getState(), ...changes });
      else applyChanges(changes);
    },
    endChange() {
      applyChanges(null);
      history.endGesture();
    },
    commitChange: (changes) => applyChanges(changes, history.applyEdit),
  };
}
