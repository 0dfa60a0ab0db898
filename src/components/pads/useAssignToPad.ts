import { router } from 'expo-router';

import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import type { Sample } from '@/src/model/sample';
import { getKit } from '@/src/model/song';

import { pickPad } from './pickPad';

/**
 * Returns a function that asks for a pad, puts `sample` on it, selects it and returns to Pads. It resolves with false
 * if the user cancels. The picker starts on the selected pad if that pad is empty.
 */
export function useAssignToPad(): (sample: Sample) => Promise<boolean> {
  const { song, commands, selection, getSelectedTrack } = useEditor();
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
    commands.assignSample(kit.id, padIndex, sample);
    router.dismissTo(getProjectPath('pads'));
    return true;
  };
}
