import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { Dialog } from '@/src/components/dialogs/Dialog';
import { requestConfirmation, runAction } from '@/src/components/dialogs/dialogs';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { runTask } from '@/src/components/dialogs/runTask';
import { formatPadRanges } from '@/src/components/samples/formatPadRanges';
import { showToast } from '@/src/components/Toast';
import { useDiscardConfirmation } from '@/src/components/waveform-editor/useDiscardConfirmation';
import { listOverwrittenPads, listRecutEditedPads, type ChopPlan } from '@/src/edits/chopLayout';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { getPadLabel, type Pad } from '@/src/model/pad';
import { getKit } from '@/src/model/song';
import { formatCount } from '@/src/utils/text';

import type { ChopPlanning } from './useChopPlan';

const formatPads = (pads: readonly Pad[]) => formatPadRanges(pads.map((pad) => getPadLabel(pad.index)));

async function confirmOverwrite(pads: readonly Pad[]): Promise<boolean> {
  if (pads.length === 0) return true;
  return requestConfirmation({
    title: `Replace ${formatCount(pads.length, 'pad')}?`,
    message: `The slices replace what’s on ${formatPads(pads)}. You can undo this.`,
    confirmLabel: 'Replace',
    isDestructive: true,
  });
}

async function confirmRecut(pads: readonly Pad[]): Promise<boolean> {
  if (pads.length === 0) return true;
  return requestConfirmation({
    title: `Cut ${formatCount(pads.length, 'edited chop')} again?`,
    message: `The markers of ${formatPads(pads)} have changed. New chops come from the original sample, without your edits, which stay in your library.`,
    confirmLabel: 'Cut again',
    isDestructive: true,
  });
}

/** Earlier chops that the new ones do not overlap can stay. Resolves with the chosen plan, or with null on Cancel. */
async function resolveEarlierChops({ plan, pattern }: ChopPlanning): Promise<ChopPlan | null> {
  const { earlierChops, startPadIndex, cuts } = plan;
  const isCovered = ({ index }: Pad) => index >= startPadIndex && index <= startPadIndex + cuts.length;
  if (!earlierChops || earlierChops.pads.some(isCovered)) return plan;
  // The earlier pattern stays too, and a second one would double it.
  const additionalPlan = { ...plan, earlierChops: undefined, writesPattern: plan.writesPattern && !pattern.track };
  return presentDialog<ChopPlan>((close) => (
    <Dialog
      title="Replace the earlier chops?"
      message={`Replacing clears ${formatPads(earlierChops.pads)} and moves their notes to the new chops.`}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: () => close(null) },
        { label: 'Keep both', variant: 'secondary', onPress: () => close(additionalPlan) },
        { label: 'Replace', onPress: () => close(plan) },
      ]}
    />
  ));
}

/** The action that puts the slices on the pads. With `hasManualEdits`, leaving before it asks first. */
export function useApplySlices(planning: ChopPlanning, hasManualEdits: boolean) {
  const { plan } = planning;
  const { song, commands } = useEditor();
  const { samples } = useApplication().library;
  const padsPath = useProjectPath()('pads');
  const [isApplying, setIsApplying] = useState(false);
  const [isApplied, setIsApplied] = useState(false);
  const getCurrentKit = () => getKit(song.getState(), plan.kitId);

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

  async function applySlices() {
    setIsApplying(true);
    await runAction('Couldn’t apply the slices', async () => {
      const { startPadIndex, cuts, earlierChops } = plan;
      const overwrittenPads = listOverwrittenPads(getCurrentKit(), startPadIndex, cuts.length + 1, earlierChops);
      const confirmedPlan = (await confirmOverwrite(overwrittenPads)) && (await resolveEarlierChops(planning));
      if (!confirmedPlan || !(await confirmRecut(listRecutEditedPads(confirmedPlan, samples.getState().items)))) return;
      await runTask('Slicing', (task) => commands.applySlices(confirmedPlan, task));
      if (!confirmedPlan.earlierChops && getCurrentKit().pads[startPadIndex].muteGroup === 0)
        showToast('Every mute group is in use, so these slices don’t cut each other off.');
      setIsApplied(true);
    });
    setIsApplying(false);
  }

  return { isApplying: isApplying || isApplied, applySlices };
}
