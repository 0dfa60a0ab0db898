import { useLayoutEffect, useMemo } from 'react';

import { useEditor, useProject } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';

import { countVisibleRows, createGridGeometry, createGridScale } from './gridGeometry';
import { getGridStore, updateGrid } from './gridState';
import type { GridView } from './gridTouches';
import { useGridNotes } from './useGridNotes';
import { useGridRows } from './useGridRows';
import { useSelectedRowInView } from './useSelectedRowInView';
import { listVisibleNotes, summarizeNotes } from './visibleNotes';

/** Returns the visible part of the selected track for cells of `width` × `height`. */
export function useGridView(width: number, height: number): GridView {
  const editor = useEditor();
  const project = useProject();
  const { viewMode, zoom, fitsBar, selectedIds, scrollTick: tick, scrollRow: row } = useStore(getGridStore(editor));
  const { notes } = useGridNotes(editor);
  const summary = useMemo(() => summarizeNotes(notes), [notes]);
  const source = useMemo(() => ({ ...summary, notes, selectedIds }), [summary, notes, selectedIds]);
  const rows = useGridRows(source, viewMode, countVisibleRows(height, viewMode));
  const scale = useMemo(
    () => createGridScale({ project, rows, width, height, viewMode, zoom, fitsBar }),
    [project, rows, width, height, viewMode, zoom, fitsBar],
  );
  const geometry = useMemo(() => createGridGeometry(scale, scale.clampScroll({ tick, row })), [scale, tick, row]);
  const { scrollTick } = geometry;

  useSelectedRowInView(geometry, source);
  // The track lanes read the scroll position, so it is stored as clamped.
  useLayoutEffect(() => updateGrid(editor, { scrollTick }), [editor, scrollTick, tick]);

  return { editor, geometry, source, visibleNotes: listVisibleNotes(geometry, source) };
}
