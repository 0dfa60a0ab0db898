import { useMemo, useRef, useState } from 'react';

import { runAction } from '@/src/components/dialogs/dialogs';
import { runTask } from '@/src/components/dialogs/runTask';
import { getRangeLength } from '@/src/dsp/sampleEdit';
import { createEqualCuts, findSliceIndex, getSliceRanges, normalizeCuts } from '@/src/dsp/slices';
import { DEFAULT_SENSITIVITY, detectTransients, selectTransientCuts, type Transient } from '@/src/dsp/transients';
import { createEditHistory } from '@/src/editor/editHistory';
import { useApplication } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import { PAD_COUNT } from '@/src/model/limits';
import type { Sample } from '@/src/model/sample';
import { yieldIfDue } from '@/src/utils/tasks';

export const DEFAULT_EQUAL_COUNT = 8;

interface SlicingState {
  mode: 'saved' | 'equal' | 'transients';
  equalCount: number;
  sensitivity: number;
  cuts: readonly number[];
  /** Whether `sensitivity` finds more hits than there are pads. */
  hasOmittedHits: boolean;
  /** Whether a marker was moved, added or removed since `cuts` was computed. */
  hasManualEdits: boolean;
}

export type Slicing = ReturnType<typeof useSlicing>;

/** The cuts of `sample` with their undo history, and the selected slice. It starts from `savedCuts` if there are any. */
export function useSlicing(sample: Sample, savedCuts: readonly number[]) {
  const hasSavedCuts = savedCuts.length > 0;
  const { samples } = useApplication().library;
  const [history] = useState(() =>
    createEditHistory<SlicingState>({
      mode: hasSavedCuts ? 'saved' : 'equal',
      equalCount: DEFAULT_EQUAL_COUNT,
      sensitivity: DEFAULT_SENSITIVITY,
      cuts: hasSavedCuts ? savedCuts : createEqualCuts(sample.frames, DEFAULT_EQUAL_COUNT),
      hasOmittedHits: false,
      hasManualEdits: false,
    }),
  );
  const state = useStore(history);
  const { cuts } = state;
  const slices = useMemo(() => getSliceRanges(cuts, sample.frames), [cuts, sample]);
  const [selectedFrame, selectFrame] = useState(0);
  const selectedIndex = findSliceIndex(slices, selectedFrame);
  const selectedSlice = slices[selectedIndex];
  const transients = useRef<Transient[] | null>(null);
  const isDetecting = useRef(false);

  const changeState = (changes: Partial<SlicingState>) =>
    history.applyGestureEdit((current) => ({ ...current, ...changes }));

  function setEqualCount(equalCount: number) {
    changeState({
      mode: 'equal',
      equalCount,
      cuts: createEqualCuts(sample.frames, equalCount),
      hasOmittedHits: false,
      hasManualEdits: false,
    });
  }

  function setSensitivity(sensitivity: number) {
    changeState({
      mode: 'transients',
      sensitivity,
      hasManualEdits: false,
      ...selectTransientCuts(transients.current ?? [], sensitivity, PAD_COUNT - 1),
    });
  }

  async function setMode(mode: SlicingState['mode']) {
    if (mode === state.mode || isDetecting.current) return;
    isDetecting.current = true;
    await runAction('Couldn’t find the hits', async () => {
      if (mode === 'saved') {
        changeState({ mode, cuts: savedCuts, hasOmittedHits: false, hasManualEdits: false });
      } else if (mode === 'equal') {
        setEqualCount(state.equalCount);
      } else {
        transients.current ??= await runTask('Finding hits', async (task) => {
          const hits = await samples.withAudio(sample, sample.sampleRate, (source) => detectTransients(source, task));
          // Ranking the hits of a long sample and rendering its slices must not share a JS task.
          await yieldIfDue(task.signal);
          return hits;
        });
        setSensitivity(state.sensitivity);
      }
      history.endGesture();
    });
    isDetecting.current = false;
  }

  const editCuts = (nextCuts: readonly number[]) =>
    history.applyEdit((current) => ({ ...current, cuts: nextCuts, hasManualEdits: true }));

  function moveSliceStart(sliceIndex: number, frame: number) {
    editCuts(cuts.map((cut, index) => (index === sliceIndex - 1 ? frame : cut)));
    selectFrame(frame);
  }

  /** Cuts where the selected slice was tapped, or else in its middle. */
  function addCut() {
    const { start, end } = selectedSlice;
    const frame = selectedFrame > start ? selectedFrame : Math.floor((start + end) / 2);
    editCuts(normalizeCuts([...cuts, frame], sample.frames));
    selectFrame(frame);
  }

  return {
    ...state,
    history,
    hasSavedCuts,
    slices,
    selectedIndex,
    canAddCut: slices.length < PAD_COUNT && getRangeLength(selectedSlice) > 1,
    selectFrame,
    setMode,
    setEqualCount,
    setSensitivity,
    moveSliceStart,
    addCut,
    /** Joins the selected slice to the one before it. */
    removeCut: () => editCuts(cuts.filter((cut) => cut !== selectedSlice.start)),
  };
}
