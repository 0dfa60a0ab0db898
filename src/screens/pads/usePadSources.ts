import { router } from 'expo-router';
import { useState } from 'react';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { runAction } from '@/src/components/dialogs/dialogs';
import { pickSample } from '@/src/components/samples/pickSample';
import { useImportSounds } from '@/src/components/samples/useImportSounds';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor, useSelectedKit } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStarterKit } from '@/src/hooks/useStarterKit';
import { importToPads } from '@/src/library/samples/importToPads';
import { getPadLabel } from '@/src/model/pad';
import { patchState } from '@/src/utils/store';

/** The ways to put sounds on the pads of the selected kit. */
export function usePadSources() {
  const { library } = useApplication();
  const { commands, selection } = useEditor();
  const kit = useSelectedKit();
  const getProjectPath = useProjectPath();
  const getStarterKit = useStarterKit();
  const importPickedSounds = useImportSounds();
  const [isLoadingStarterKit, setIsLoadingStarterKit] = useState(false);
  const isKitEmpty = kit.pads.every((pad) => pad.layers.length === 0);

  const importSounds = (padIndex: number) =>
    importPickedSounds(async (files, task) => {
      const result = await importToPads(library, kit, padIndex, files, task);
      if (result.pads.length > 0) commands.replacePads(kit.id, result.pads);
      return result;
    });

  async function loadStarterKit() {
    if (isLoadingStarterKit) return;
    setIsLoadingStarterKit(true);
    await runAction('Couldn’t load the starter kit', async () => commands.loadKit(kit.id, await getStarterKit()));
    setIsLoadingStarterKit(false);
  }

  async function chooseFromLibrary(padIndex: number) {
    const sample = await pickSample(`Choose a sound for ${getPadLabel(padIndex)}`);
    if (sample) commands.assignSample(kit.id, padIndex, sample);
  }

  /** Selecting the pad makes it the default of "Assign to pad" after the recording. */
  function openSampler(padIndex: number) {
    patchState(selection, { padIndex });
    router.replace(getProjectPath('sampler'));
  }

  const showSourceMenu = (padIndex: number) =>
    showActionMenu(`Put a sound on ${getPadLabel(padIndex)}`, [
      { label: 'Record', icon: 'microphone', onSelect: () => openSampler(padIndex) },
      { label: 'Choose from library', icon: 'waveform', onSelect: () => chooseFromLibrary(padIndex) },
      { label: 'Import sounds', icon: 'import', onSelect: () => importSounds(padIndex) },
      isKitEmpty && { label: 'Load starter kit', icon: 'kits', onSelect: loadStarterKit },
    ]);

  return { isKitEmpty, isLoadingStarterKit, importSounds, loadStarterKit, showSourceMenu };
}
