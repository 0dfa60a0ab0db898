import { useLayoutEffect, useRef } from 'react';

import type { ProjectEditor } from '@/src/editor/projectEditor';
import { useEditor, useSelectedKit, useSelectedPadIndex, useSelectedTrack } from '@/src/hooks/useEditor';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import type { NoteEvent } from '@/src/model/project';
import { getTrackNotes } from '@/src/model/song';
import { findFirstNoteIndex, getNotesInRange } from '@/src/sequencing/notes';
import { sumBy } from '@/src/utils/math';
import { patchState } from '@/src/utils/store';

import type { GridGeometry } from './gridGeometry';
import { getGridStore, updateGrid } from './gridState';
import type { NoteSource } from './visibleNotes';

/** Returns the scroll row that shows `row`, with as many of the next notes as possible and otherwise in the middle. */
function findScrollRow(geometry: GridGeometry, { notes }: NoteSource, row: number): number {
  const { rows, visibleRowCount, scrollTick, visibleTicks } = geometry;
  const noteCounts = rows.map(() => 0);
  for (const note of getNotesInRange(notes, { startTick: scrollTick, endTick: scrollTick + 8 * visibleTicks })) {
    noteCounts[geometry.getRowIndex(note)]++;
  }
  const countNotes = (scrollRow: number) => sumBy(noteCounts.slice(scrollRow, scrollRow + visibleRowCount), Number);
  const getDistance = (scrollRow: number) => Math.abs(scrollRow + (visibleRowCount - 1) / 2 - row);
  return Array.from({ length: visibleRowCount }, (_, offset) => Math.max(0, row - offset)).sort(
    (first, second) => countNotes(second) - countNotes(first) || getDistance(first) - getDistance(second),
  )[0];
}

const findNextNote = (notes: readonly NoteEvent[], tick: number) =>
  notes.at(findFirstNoteIndex(notes, tick)) ?? notes.at(-1);

/** Selects the pad of the selected track's next note from `tick`, unless the track plays the selected pad. */
function selectTrackPad(editor: ProjectEditor, tick: number): void {
  const notes = getTrackNotes(editor.song.getState(), editor.getSelectedTrack().id);
  const { padIndex } = editor.selection.getState();
  const nextNote = findNextNote(notes, tick);
  if (nextNote && !notes.some((note) => note.padIndex === padIndex))
    patchState(editor.selection, { padIndex: nextNote.padIndex });
  updateGrid(editor, { needsPad: false });
}

/** Scrolls to the selected pad, or in the piano roll to its next note. */
export function useSelectedRowInView(geometry: GridGeometry, source: NoteSource): void {
  const editor = useEditor();
  const trackId = useSelectedTrack().id;
  const padIndex = useSelectedPadIndex();
  const kitName = useSelectedKit().name;
  const { viewMode, scrollTick, visibleRows, getRowIndex } = geometry;
  const contentKey = [trackId, kitName, viewMode === 'roll' ? padIndex : viewMode].join();
  const shownKey = useRef('');

  const scrollToSelectedRow = useStableCallback(() => {
    if (getGridStore(editor).getState().needsPad) selectTrackPad(editor, scrollTick);
    // A change of the pad runs this effect again.
    if (editor.selection.getState().padIndex !== padIndex) return;
    const nextNote = findNextNote(source.notes, scrollTick);
    const padRow = getRowIndex({ padIndex, pitch: nextNote?.pitch ?? 0 });
    if (shownKey.current === contentKey && (padRow < 0 || visibleRows.includes(padRow))) return;
    shownKey.current = contentKey;
    const row = padRow < 0 && nextNote ? getRowIndex(nextNote) : padRow;
    updateGrid(editor, { scrollRow: findScrollRow(geometry, source, row) });
  });
  useLayoutEffect(scrollToSelectedRow, [scrollToSelectedRow, contentKey, padIndex, geometry.visibleRowCount]);
}
