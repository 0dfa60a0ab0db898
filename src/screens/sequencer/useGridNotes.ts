import { useMemo } from 'react';

import type { ProjectEditor } from '@/src/editor/projectEditor';
import { getSelectedTrack } from '@/src/editor/selection';
import { useStore } from '@/src/hooks/useStore';
import { getTrackNotes } from '@/src/model/song';

import { getGridStore } from './gridState';

/** Subscribes to the notes of the selected track and to the selected ones among them. */
export function useGridNotes(editor: ProjectEditor) {
  const trackId = useStore(editor.selection, (state) => state.trackId);
  const notes = useStore(editor.song, (song) => getTrackNotes(song, getSelectedTrack(song, trackId).id));
  const selectedIds = useStore(getGridStore(editor), (state) => state.selectedIds);
  const selectedNotes = useMemo(
    () => (selectedIds.size === 0 ? [] : notes.filter((note) => selectedIds.has(note.id))),
    [notes, selectedIds],
  );
  return { notes, selectedNotes };
}
