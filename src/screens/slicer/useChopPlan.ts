import { useState } from 'react';

import { pickPad } from '@/src/components/pads/pickPad';
import { useTempoCorrection } from '@/src/components/tempo/useTempoCorrection';
import { findStartPadIndex, getCommonSettings, type ChopPlan } from '@/src/edits/chopLayout';
import { planChopPattern, shouldWritePattern } from '@/src/edits/chopPattern';
import { useProject } from '@/src/hooks/useEditor';
import { getKit, type Song } from '@/src/model/song';

/** What the Slicer was opened on. */
export interface SlicerOrigin extends Pick<ChopPlan, 'kitId' | 'source' | 'sourcePad' | 'earlierChops'> {
  song: Song;
  /** Takes precedence over the tempo of the pads. */
  initialBpm?: number;
}

export type ChopPlanning = ReturnType<typeof useChopPlan>;

/** The choices about the chops, each with a default that applies until the user makes it. */
export function useChopPlan({ song, initialBpm, ...origin }: SlicerOrigin, cuts: readonly number[]) {
  const { source, sourcePad, earlierChops } = origin;
  const kit = getKit(song, origin.kitId);
  const sliceCount = cuts.length + 1;
  const { bpm } = useProject();
  const chopFit = earlierChops && getCommonSettings(earlierChops);
  const isSourceFitted = sourcePad && sourcePad.tempoMode !== 'off' && !earlierChops?.pads.includes(sourcePad);
  const initialFit = !chopFit || (chopFit.tempoMode === 'off' && isSourceFitted) ? sourcePad : chopFit;
  const { tempo, correctTempo } = useTempoCorrection(
    source,
    { start: 0, end: source.frames },
    initialBpm ?? initialFit?.sourceBpm,
  );
  const [chosenTempoMode, setTempoMode] = useState(initialFit?.tempoMode ?? 'off');
  const [chosenWritesPattern, setWritesPattern] = useState<boolean>();
  const [chosenPadIndex, setChosenPadIndex] = useState<number>();
  const startPadIndex = chosenPadIndex ?? findStartPadIndex(kit, sliceCount, earlierChops);
  const tempoMode = tempo ? chosenTempoMode : 'off';
  const draftPlan = { ...origin, cuts, startPadIndex, sourceBpm: tempo?.bpm, tempoMode, writesPattern: true };
  const pattern = planChopPattern({ ...song, project: { ...song.project, bpm } }, draftPlan);
  const writesPattern = chosenWritesPattern ?? shouldWritePattern(song, draftPlan);

  async function chooseStartPad() {
    const padIndex = await pickPad({ title: 'Start pad', kit, initialPadIndex: startPadIndex, sliceCount });
    if (padIndex !== null) setChosenPadIndex(padIndex);
  }

  const plan: ChopPlan = { ...draftPlan, writesPattern };
  return { plan, pattern, tempo, correctTempo, setTempoMode, setWritesPattern, chooseStartPad };
}
