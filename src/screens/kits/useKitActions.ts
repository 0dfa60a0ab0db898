import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { requestConfirmation, runAction } from '@/src/components/dialogs/dialogs';
import { promptName } from '@/src/components/dialogs/prompts';
import { showToast } from '@/src/components/Toast';
import { useApplication } from '@/src/hooks/useApplication';
import { deleteKit, renameKit, saveKitCopy } from '@/src/library/kits/manageKits';
import type { Kit } from '@/src/model/kit';
import { createName } from '@/src/model/names';

import { CATEGORIES_BY_SOURCE, type KitCategory } from './kitText';
import { useKitExport } from './useKitExport';

const SOUNDS_DELETED_MESSAGE = 'Its sounds are deleted too, except those that a project or another kit uses.';
const DELETION_MESSAGES: Record<KitCategory, string> = {
  own: 'Its sounds stay in your library, and your projects don’t change.',
  imported: SOUNDS_DELETED_MESSAGE,
  purchased: `${SOUNDS_DELETED_MESSAGE} You can download packs that you own again.`,
};

function confirmDeletion(name: string, category: KitCategory): Promise<boolean> {
  return requestConfirmation({
    title: `Delete “${name}”?`,
    message: DELETION_MESSAGES[category],
    confirmLabel: 'Delete',
    isDestructive: true,
  });
}

export function useKitActions() {
  const { library, playHaptic } = useApplication();
  const showExportMenu = useKitExport();

  async function saveCopy(kit: Kit, name: string | null) {
    if (name !== null) showToast(`Saved “${(await saveKitCopy(library, kit, name)).name}” to My kits`);
  }

  async function promptRename(kit: Kit) {
    const name = await promptName('Rename kit', kit.name);
    if (name !== null) await renameKit(library, kit, name);
  }

  async function promptDeletion(kit: Kit, onDelete?: () => void) {
    if (!(await confirmDeletion(kit.name, CATEGORIES_BY_SOURCE[kit.source]))) return;
    onDelete?.();
    await deleteKit(library, kit);
  }

  function showKitMenu(kit: Kit, onDelete?: () => void) {
    const isEditable = kit.source !== 'factory';
    playHaptic('medium');
    void showActionMenu(kit.name, [
      isEditable && { label: 'Rename', icon: 'edit', onSelect: () => promptRename(kit) },
      { label: 'Duplicate', icon: 'duplicate', onSelect: () => saveCopy(kit, createName(kit.name, ' copy')) },
      { label: 'Export…', icon: 'share', onSelect: () => showExportMenu(kit) },
      isEditable && {
        label: 'Delete',
        icon: 'delete',
        isDestructive: true,
        onSelect: () => promptDeletion(kit, onDelete),
      },
    ]);
  }

  return {
    showKitMenu,
    saveProjectKit: (kit: Kit) =>
      runAction('Couldn’t save the kit', async () => saveCopy(kit, await promptName('Save to My kits', kit.name))),
    deleteCorruptKit: (kitId: string) =>
      runAction('Couldn’t delete the kit', async () => {
        if (await confirmDeletion('Damaged kit', 'own')) await library.kits.deleteItem(kitId);
      }),
  };
}
