import { useLayoutEffect, useMemo, useRef, useState } from 'react';

import type { NoteRow } from '@/src/edits/noteSteps';
import { useEditor, useSelectedKit, useSelectedPadIndex, useSelectedTrack } from '@/src/hooks/useEditor';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { MAX_PITCH_SEMITONES, PAD_COUNT } from '@/src/model/limits';
import { findFirstNoteIndex, getNotesInRange } from '@/src/sequencing/notes';
import { sumBy } from '@/src/utils/math';
import { patchState } from '@/src/utils/store';

import type { GridGeometry } from './gridGeometry';
import { updateGrid, type GridState } from './gridState';
import type { NoteSource } from './visibleNotes';

const PITCHES = Array.from({ length: 2 * MAX_PITCH_SEMITONES + 1 }, (_, index) => index - MAX_PITCH_SEMITONES);

/** Returns the pads that have had a note since the track was selected, so that erasing a pad's last note keeps its row. */
function usePlayedPads({ pitchLimitsByPad }: NoteSource): readonly number[] {
  const trackId = useSelectedTrack().id;
  const [played, setPlayed] = useState({ trackId, padIndexes: [] as number[] });
  const { pads } = useSelectedKit();
  const keptIndexes = played.trackId === trackId ? played.padIndexes : [];
  const newIndexes = pads
    .filter(({ index, layers }) => layers.length === 0 && index in pitchLimitsByPad && !keptIndexes.includes(index))
    .map(({ index }) => index);
  const padIndexes = [...keptIndexes, ...newIndexes];
  if (newIndexes.length > 0 || played.trackId !== trackId) setPlayed({ trackId, padIndexes });
  return padIndexes;
}

/**
 * Returns the rows from the bottom up. The step grid has the pads with a sound or a note, and as many others as
 * `minRowCount` needs.
 */
export function useGridRows(source: NoteSource, viewMode: GridState['viewMode'], minRowCount: number): NoteRow[] {
  const { pads } = useSelectedKit();
  const selectedPadIndex = useSelectedPadIndex();
  const playedPads = usePlayedPads(source);
  const usedPads = pads.filter(({ index, layers }) => layers.length > 0 || playedPads.includes(index));
  let extraRowCount = (viewMode === 'pads' ? PAD_COUNT : minRowCount) - usedPads.length;
  const rowPads =
    viewMode === 'roll'
      ? [pads[selectedPadIndex]]
      : pads.filter((pad) => usedPads.includes(pad) || extraRowCount-- > 0);
  // Compared by value, so that a note edit keeps the rows and redraws only the notes.
  const padsKey = rowPads.map(({ index }) => index).join();
  return useMemo(
    () =>
      padsKey
        .split(',')
        .flatMap((padIndex) =>
          (viewMode === 'roll' ? PITCHES : [null]).map((pitch) => ({ padIndex: Number(padIndex), pitch })),
        ),
    [padsKey, viewMode],
  );
}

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

/** Scrolls to the selected pad, or in the piano roll to its next note. Selecting a track selects a pad that it plays. */
export function useSelectedRowInView(geometry: GridGeometry, source: NoteSource): void {
  const editor = useEditor();
  const trackId = useSelectedTrack().id;
  const padIndex = useSelectedPadIndex();
  const kitName = useSelectedKit().name;
  const { viewMode, scrollTick, visibleRows, getRowIndex } = geometry;
  const contentKey = [trackId, kitName, viewMode === 'roll' ? padIndex : viewMode].join();
  const shown = useRef({ trackId, contentKey: '' });

  const scrollToSelectedRow = useStableCallback(() => {
    const { notes, pitchLimitsByPad } = source;
    const nextNote = notes.at(findFirstNoteIndex(notes, scrollTick)) ?? notes.at(-1);
    const isNewTrack = shown.current.trackId !== trackId;
    if (isNewTrack && nextNote && !(padIndex in pitchLimitsByPad)) {
      return patchState(editor.selection, { padIndex: nextNote.padIndex });
    }
    const padRow = getRowIndex({ padIndex, pitch: nextNote?.pitch ?? 0 });
    const isNewContent = shown.current.contentKey !== contentKey;
    shown.current = { trackId, contentKey };
    if (!isNewContent && (padRow < 0 || visibleRows.includes(padRow))) return;
    const row = padRow < 0 && nextNote ? getRowIndex(nextNote) : padRow;
    updateGrid(editor, { scrollRow: findScrollRow(geometry, source, row) });
  });
  useLayoutEffect(scrollToSelectedRow, [scrollToSelectedRow, contentKey, padIndex, geometry.visibleRowCount]);
}
