import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { requestConfirmation, runAction } from '@/src/components/dialogs/dialogs';
import { runTask } from '@/src/components/dialogs/runTask';
import { pickPad } from '@/src/components/pads/pickPad';
import { formatPadRanges } from '@/src/components/samples/formatPadRanges';
import { showToast } from '@/src/components/Toast';
import { useDiscardConfirmation } from '@/src/components/waveform-editor/useDiscardConfirmation';
import type { FrameRange } from '@/src/dsp/sampleEdit';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor, useSelectedKit } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { createSlicePads, findStartPadIndex, getTargetPads } from '@/src/library/samples/applySlices';
import { getPadLabel, type Pad } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import { patchState } from '@/src/utils/store';
import { formatCount } from '@/src/utils/text';

async function confirmReplacement(targetPads: readonly Pad[]): Promise<boolean> {
  const labels = targetPads.filter((pad) => pad.layers.length > 0).map((pad) => getPadLabel(pad.index));
  if (labels.length === 0) return true;
  return requestConfirmation({
    title: `Replace ${formatCount(labels.length, 'pad')}?`,
    message: `The slices replace what’s on ${formatPadRanges(labels)}. You can undo this.`,
    confirmLabel: 'Replace',
    isDestructive: true,
  });
}

/**
 * The start pad, which defaults to the first run of empty pads that fits, and the action that fills the pads. With
 * `hasManualEdits`, leaving before that action asks first.
 */
export function useApplySlices(sample: Sample, slices: readonly FrameRange[], hasManualEdits: boolean) {
  const { library } = useApplication();
  const { commands, selection } = useEditor();
  const kit = useSelectedKit();
  const padsPath = useProjectPath()('pads');
  const [chosenPadIndex, setChosenPadIndex] = useState<number | null>(null);
  const [isApplying, setIsApplying] = useState(false);
  const [isApplied, setIsApplied] = useState(false);
  const startPadIndex = chosenPadIndex ?? findStartPadIndex(kit, slices.length);

  useDiscardConfirmation({
    hasUnsavedEdits: hasManualEdits && !isApplied,
    isSaving: isApplying,
    title: 'Discard your markers?',
    message: 'These slices aren’t on your pads yet.',
  });
  // Navigation must follow the render that turns the confirmation off.
  useEffect(() => {
    if (isApplied) router.dismissTo(padsPath);
  }, [isApplied, padsPath]);

  async function chooseStartPad() {
    const padIndex = await pickPad({
      title: 'Start pad',
      kit,
      initialPadIndex: startPadIndex,
      rangeLength: slices.length,
    });
    if (padIndex !== null) setChosenPadIndex(padIndex);
  }

  async function applySlices() {
    await runAction('Couldn’t apply the slices', async () => {
      if (!(await confirmReplacement(getTargetPads(kit, startPadIndex, slices.length)))) return;
      setIsApplying(true);
      setChosenPadIndex(startPadIndex);
      const pads = await runTask('Slicing', (task) =>
        createSlicePads(library, { sample, slices, kit, startPadIndex }, task),
      );
      commands.replacePads(kit.id, pads);
      patchState(selection, { padIndex: startPadIndex });
      if (pads[0].muteGroup === 0) showToast('Every mute group is in use, so these slices don’t cut each other off.');
      setIsApplied(true);
    });
    setIsApplying(false);
  }

  return { startPadIndex, isApplying, chooseStartPad, applySlices };
}
