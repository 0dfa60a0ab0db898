import { useMemo } from 'react';

import type { ProjectEditor } from '@/src/editor/projectEditor';
import { getSelectedTrack } from '@/src/editor/selection';
import { useStore } from '@/src/hooks/useStore';
import { getTrackNotes } from '@/src/model/song';

import { filterGridNotes, getGridStore } from './gridState';

/** Subscribes to the notes that the grid has rows for and to the selected ones among them. */
export function useGridNotes(editor: ProjectEditor) {
  const trackId = useStore(editor.selection, (state) => state.trackId);
  const padIndex = useStore(editor.selection, (state) => state.padIndex);
  const viewMode = useStore(getGridStore(editor), (state) => state.viewMode);
  const trackNotes = useStore(editor.song, (song) => getTrackNotes(song, getSelectedTrack(song, trackId).id));
  const notes = useMemo(() => filterGridNotes(trackNotes, viewMode, padIndex), [trackNotes, viewMode, padIndex]);
  const selectedIds = useStore(getGridStore(editor), (state) => state.selectedIds);
  const selectedNotes = useMemo(
    () => (selectedIds.size === 0 ? [] : notes.filter((note) => selectedIds.has(note.id))),
    [notes, selectedIds],
  );
  return { notes, selectedNotes };
}
