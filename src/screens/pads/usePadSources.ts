import { withPickedFiles } from '@/src/actions/importAudio';
import { importToPads } from '@/src/actions/importToPads';
import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { runAction, showAlert } from '@/src/components/dialogs/dialogs';
import { runTask } from '@/src/components/dialogs/runTask';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor, useSelectedKit } from '@/src/hooks/useEditor';
import { useStarterKit } from '@/src/hooks/useStarterKit';
import { getPadLabel } from '@/src/model/pad';
import { replaceKit, setPads } from '@/src/sequencing/songEdits';

/** The ways to put sounds on the pads of the selected kit. */
export function usePadSources() {
  const { library, services } = useApplication();
  const { song } = useEditor();
  const kit = useSelectedKit();
  const getStarterKit = useStarterKit();
  const isKitEmpty = kit.pads.every((pad) => pad.layers.length === 0);

  const importSounds = (padIndex: number) =>
    runAction('Couldn’t import', async () => {
      const result = await withPickedFiles(services, true, (files) =>
        runTask('Importing sounds', (task) => importToPads(library, kit, padIndex, files, task)),
      );
      if (!result) return;
      const { pads, failures } = result;
      if (pads.length > 0) song.applyEdit((current) => setPads(current, kit.id, pads));
      if (failures.length > 0)
        await showAlert(pads.length > 0 ? 'Some sounds weren’t imported' : 'Couldn’t import', failures.join('\n\n'));
    });

  const loadStarterKit = () =>
    runAction('Couldn’t load the starter kit', async () => {
      const starterKit = await getStarterKit();
      song.applyEdit((current) => replaceKit(current, kit.id, starterKit));
    });

  const showSourceMenu = (padIndex: number) =>
    showActionMenu(`Put a sound on ${getPadLabel(padIndex)}`, [
      { label: 'Import sounds', icon: 'import', onSelect: () => importSounds(padIndex) },
      isKitEmpty && { label: 'Load starter kit', icon: 'kits', onSelect: loadStarterKit },
    ]);

  return { isKitEmpty, importSounds, loadStarterKit, showSourceMenu };
}
