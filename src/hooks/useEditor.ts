import type { ProjectEditor } from '@/src/editor/projectEditor';
import { getSelectedTrack } from '@/src/editor/selection';
import type { Kit } from '@/src/model/kit';
import type { Project, Track } from '@/src/model/project';
import { getKit } from '@/src/model/song';

import { createRequiredContext } from './createRequiredContext';
import { useStore } from './useStore';

export const [EditorContext, useEditor] = createRequiredContext<ProjectEditor>('EditorContext');

export function useProject(): Project {
  return useStore(useEditor().song, (song) => song.project);
}

export function useSelectedTrack(): Track {
  const { song, selection } = useEditor();
  const trackId = useStore(selection, (state) => state.trackId);
  return useStore(song, (state) => getSelectedTrack(state, trackId));
}

/** Returns the kit that the selected track plays, which is the kit on the pads. */
export function useSelectedKit(): Kit {
  const { song, selection } = useEditor();
  const trackId = useStore(selection, (state) => state.trackId);
  return useStore(song, (state) => getKit(state, getSelectedTrack(state, trackId).kitId));
}

export function useSelectedPadIndex(): number {
  return useStore(useEditor().selection, (state) => state.padIndex);
}
