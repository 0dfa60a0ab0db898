import { useCallback, useMemo, useState } from 'react';

import { runAction } from '@/src/components/dialogs/dialogs';
import { useTempoCorrection } from '@/src/components/tempo/useTempoCorrection';
import { RANGE_EDGES } from '@/src/components/waveform-editor/RangeEditor';
import { NO_FADES } from '@/src/dsp/fades';
import { applySampleEdit, getSourceRange, type FrameRange } from '@/src/dsp/sampleEdit';
import { findZeroCrossing } from '@/src/dsp/zeroCrossing';
import { createEditHistory } from '@/src/editor/editHistory';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { useStore } from '@/src/hooks/useStore';
import type { SampleAudio } from '@/src/library/samples/sampleAudio';
import {
  createDraft,
  createFades,
  getDraftGain,
  measureSelectionPeak,
  moveSelectionEdge,
} from '@/src/library/samples/sampleDraft';

import { useSourceLayer } from './useSourceLayer';

export type DraftEditing = ReturnType<typeof useSampleDraft>;

/** The draft of `audio` with its undo history, the values derived from it, and the editor's two switches. */
export function useSampleDraft(audio: SampleAudio) {
  const [history] = useState(() => createEditHistory(createDraft(audio.sample.frames)));
  const [isLooping, setIsLooping] = useState(false);
  const [isSnapping, setIsSnapping] = useState(false);
  const sourceLayer = useSourceLayer(audio.sample.id);
  const padBpm = sourceLayer?.layerIndex === 0 ? sourceLayer.pad.sourceBpm : undefined;
  const draft = useStore(history);
  const { range, isReversed, selection, fadeInFrames, fadeOutFrames } = draft;
  const { value: selectionPeak } = useAsyncValue(
    useCallback((signal: AbortSignal) => measureSelectionPeak(audio, draft, signal), [audio, draft]),
  );
  const gain = getDraftGain(draft, selectionPeak ?? 0);
  const fades = useMemo(
    () => createFades(selection, fadeInFrames, fadeOutFrames),
    [selection, fadeInFrames, fadeOutFrames],
  );
  /** Includes the audio outside the handles. */
  const visibleEdit = useMemo(() => ({ range, isReversed, fades, gain }), [range, isReversed, fades, gain]);

  const moveEdge = (edge: keyof FrameRange, frame: number, beatBpm?: number) =>
    history.applyGestureEdit((current) => moveSelectionEdge(current, edge, frame, beatBpm));

  /** Ends the current gesture. A result that arrives after another edit is dropped. */
  async function snapEdges(edges: readonly (keyof FrameRange)[]) {
    const unsnappedDraft = history.getState();
    const source = applySampleEdit(audio.source, { range, isReversed, fades: NO_FADES, gain: 1 });
    const frames = await runAction('Couldn’t snap the handles', () =>
      Promise.all(edges.map((edge) => findZeroCrossing(source, unsnappedDraft.selection[edge]))),
    );
    if (history.getState() === unsnappedDraft) frames?.forEach((frame, index) => moveEdge(edges[index], frame));
    history.endGesture();
  }

  return {
    ...useTempoCorrection(audio.sample, getSourceRange(draft, selection), padBpm, draft.beatBpm),
    audio,
    history,
    draft,
    visibleEdit,
    selectionPeak,
    isLooping,
    setIsLooping,
    isSnapping,
    moveEdge,
    toggleSnapping() {
      setIsSnapping(!isSnapping);
      if (!isSnapping) void snapEdges(RANGE_EDGES);
    },
    /** Moves a handle as one undo step, to the nearest zero crossing while `isSnapping` is true. */
    moveHandle(edge: keyof FrameRange, frame: number) {
      moveEdge(edge, frame);
      void snapEdges(isSnapping ? [edge] : []);
    },
  };
}
