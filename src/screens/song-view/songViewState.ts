import type { ProjectEditor } from '@/src/editor/projectEditor';
import type { BarClip } from '@/src/edits/barClips';
import { createRequiredContext } from '@/src/hooks/createRequiredContext';
import type { LaneName } from '@/src/model/mixer';
import type { BarRange } from '@/src/model/project';
import { createStore, type Store } from '@/src/utils/store';

import type { SongAxis } from './songAxis';

/** Neither stored nor undoable. */
interface SongViewState {
  laneName: LaneName;
  /** The ranges that were zoomed into, outermost first. */
  zoomedRanges: readonly BarRange[];
  clip: BarClip | null;
}

/** The axis starts `labelWidth` from the left edge of both cards. */
export const [SongLayoutContext, useSongLayout] = createRequiredContext<{ axis: SongAxis; labelWidth: number }>(
  'SongLayoutContext',
);

const storesByEditor = new WeakMap<ProjectEditor, Store<SongViewState>>();

/** Returns the state of an open project's Song view, which outlives the view. */
export function getSongViewStore(editor: ProjectEditor): Store<SongViewState> {
  const store =
    storesByEditor.get(editor) ?? createStore<SongViewState>({ laneName: 'volume', zoomedRanges: [], clip: null });
  storesByEditor.set(editor, store);
  return store;
}
