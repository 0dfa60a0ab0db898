import { useMemo, useState } from 'react';

import type { NoteRow } from '@/src/edits/noteSteps';
import { useSelectedKit, useSelectedPadIndex, useSelectedTrack } from '@/src/hooks/useEditor';
import { MAX_PITCH_SEMITONES, PAD_COUNT } from '@/src/model/limits';

import type { GridState } from './gridState';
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
