import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { Dialog } from '@/src/components/dialogs/Dialog';
import { requestConfirmation, runAction } from '@/src/components/dialogs/dialogs';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { runTask } from '@/src/components/dialogs/runTask';
import { formatPadRanges } from '@/src/components/samples/formatPadRanges';
import { showToast } from '@/src/components/Toast';
import { useDiscardConfirmation } from '@/src/components/waveform-editor/useDiscardConfirmation';
import { listAlteredTracks } from '@/src/edits/chopEdits';
import { findStartPadIndex, listOverwrittenPads, listRecutEditedPads, type ChopPlan } from '@/src/edits/chopLayout';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import type { Kit } from '@/src/model/kit';
import { getPadLabel, type Pad } from '@/src/model/pad';
import { getKit, type Song } from '@/src/model/song';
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

/** Returns the plan that keeps the earlier chops. If `isOverlapping`, it needs enough empty pads, and is null without. */
function createAdditionalPlan(kit: Kit, { plan, pattern }: ChopPlanning, isOverlapping: boolean): ChopPlan | null {
  const sliceCount = plan.cuts.length + 1;
  const startPadIndex = isOverlapping ? findStartPadIndex(kit, sliceCount) : plan.startPadIndex;
  if (isOverlapping && listOverwrittenPads(kit, startPadIndex, sliceCount).length > 0) return null;
  // The earlier pattern stays too, and a second one would double it.
  return { ...plan, startPadIndex, earlierChops: undefined, writesPattern: plan.writesPattern && !pattern.track };
}

/**
 * Asks about earlier chops that the new ones do not overlap, or whose replacement changes how a track sounds. Resolves
 * with the chosen plan, or with null on Cancel.
 */
async function resolveEarlierChops(song: Song, planning: ChopPlanning): Promise<ChopPlan | null> {
  const { plan } = planning;
  const { earlierChops, startPadIndex, cuts } = plan;
  if (!earlierChops) return plan;
  const isOverlapping = earlierChops.pads.some(
    ({ index }) => index >= startPadIndex && index <= startPadIndex + cuts.length,
  );
  const alteredTracks = listAlteredTracks(song, plan);
  if (isOverlapping && alteredTracks.length === 0) return plan;
  const additionalPlan = createAdditionalPlan(getKit(song, plan.kitId), planning, isOverlapping);
  const tracksText = alteredTracks.length === 1 ? `“${alteredTracks[0].name}”` : `${alteredTracks.length} tracks`;
  return presentDialog<ChopPlan>((close) => (
    <Dialog
      title="Replace the earlier chops?"
      message={
        alteredTracks.length > 0
          ? `Replacing moves your notes to the nearest new chops, so ${tracksText} will sound different.`
          : `Replacing clears ${formatPads(earlierChops.pads)} and moves their notes to the new chops.`
      }
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: () => close(null) },
        { label: 'Keep both', variant: 'secondary', disabled: !additionalPlan, onPress: () => close(additionalPlan) },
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
      const confirmedPlan =
        (await confirmOverwrite(overwrittenPads)) && (await resolveEarlierChops(song.getState(), planning));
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
