import { router } from 'expo-router';

import { setPads } from '@/src/edits/songEdits';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { createSamplePad } from '@/src/model/pad';
import type { Sample } from '@/src/model/sample';
import { getKit } from '@/src/model/song';
import { patchState } from '@/src/utils/store';

import { pickPad } from './pickPad';

/**
 * Returns a function that asks for a pad, puts `sample` on it, selects it and returns to Pads. It resolves with false
 * if the user cancels. The picker starts on the selected pad if that pad is empty.
 */
export function useAssignToPad(): (sample: Sample) => Promise<boolean> {
  const { song, selection, getSelectedTrack } = useEditor();
  const getProjectPath = useProjectPath();
  return async (sample) => {
    const kit = getKit(song.getState(), getSelectedTrack().kitId);
    const selectedPad = kit.pads[selection.getState().padIndex];
    const padIndex = await pickPad({
      title: 'Assign to pad',
      kit,
      initialPadIndex: selectedPad.layers.length === 0 ? selectedPad.index : undefined,
    });
    if (padIndex === null) return false;
    song.applyEdit((current) => setPads(current, kit.id, [createSamplePad(padIndex, sample)]));
    patchState(selection, { padIndex });
    router.dismissTo(getProjectPath('pads'));
    return true;
  };
}
