import { useLayoutEffect, useMemo } from 'react';

import { useEditor, useProject, useSelectedKit, useSelectedTrack } from '@/src/hooks/useEditor';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { useStore } from '@/src/hooks/useStore';
import { PAD_COUNT } from '@/src/model/limits';
import type { Pad } from '@/src/model/pad';
import type { NoteEvent } from '@/src/model/project';
import { getNotesInRange } from '@/src/sequencing/notes';
import { sumBy } from '@/src/utils/math';

import { countVisibleRows, createGridGeometry } from './gridGeometry';
import { getGridStore, updateGrid } from './gridState';
import type { GridView } from './gridTouches';
import { useGridNotes } from './useGridNotes';

function summarizeNotes(notes: readonly NoteEvent[]) {
  const noteCountsByPad = new Array<number>(PAD_COUNT).fill(0);
  let maxDurationTicks = 0;
  for (const { padIndex, durationTicks } of notes) {
    noteCountsByPad[padIndex]++;
    if (durationTicks > maxDurationTicks) maxDurationTicks = durationTicks;
  }
  return { noteCountsByPad, maxDurationTicks };
}

/** Lists the pads that have a sound or a note, and as many others as `minRowCount` needs. */
function listRowPads(pads: readonly Pad[], noteCountsByPad: readonly number[], minRowCount: number): number[] {
  const isInUse = (pad: Pad) => pad.layers.length > 0 || noteCountsByPad[pad.index] > 0;
  let extraRowCount = minRowCount - pads.filter(isInUse).length;
  return pads.filter((pad) => isInUse(pad) || extraRowCount-- > 0).map((pad) => pad.index);
}

/** Returns the visible part of the selected track for cells of `width` × `height`. */
export function useGridView(width: number, height: number): GridView {
  const editor = useEditor();
  const state = useStore(getGridStore(editor));
  const { pads, name: kitName } = useSelectedKit();
  const trackId = useSelectedTrack().id;
  const { notes } = useGridNotes(editor);
  const { noteCountsByPad, maxDurationTicks } = useMemo(() => summarizeNotes(notes), [notes]);
  const minRowCount = state.viewMode === 'roll' ? PAD_COUNT : countVisibleRows(height, state.viewMode);
  const project = useProject();
  // Compared by value, so that a note edit keeps the geometry and redraws only the notes.
  const rowPadsKey = listRowPads(pads, noteCountsByPad, minRowCount).join();
  const geometry = useMemo(
    () => createGridGeometry(project, state, rowPadsKey.split(',').map(Number), width, height),
    [project, state, rowPadsKey, width, height],
  );
  const { rowPads, scrollTick, stepTicks, visibleRange, visibleRows, visibleRowCount } = geometry;

  const scrollToDensestRows = useStableCallback(() => {
    const noteCounts = rowPads.map((_, row) =>
      sumBy(rowPads.slice(row, row + visibleRowCount), (padIndex) => noteCountsByPad[padIndex]),
    );
    const maxCount = Math.max(...noteCounts);
    if (maxCount > noteCounts[Math.round(geometry.scrollRow)])
      updateGrid(editor, { scrollRow: noteCounts.lastIndexOf(maxCount) });
  });
  useLayoutEffect(scrollToDensestRows, [scrollToDensestRows, trackId, kitName, state.viewMode]);
  // The track lanes read the scroll position, so it is stored as clamped.
  useLayoutEffect(() => updateGrid(editor, { scrollTick }), [editor, scrollTick, state.scrollTick]);

  const visiblePads = new Set(visibleRows.map((row) => rowPads[row]));
  const searchRange = {
    startTick: scrollTick - Math.max(maxDurationTicks, 2 * stepTicks),
    endTick: visibleRange.endTick + stepTicks,
  };
  const visibleNotes = getNotesInRange(notes, searchRange).filter(
    (note) => visiblePads.has(note.padIndex) && geometry.getDrawnEndTick(note) > scrollTick - stepTicks,
  );
  return { editor, geometry, visibleNotes };
}
