import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { promptName } from '@/src/components/dialogs/prompts';
import { showToast } from '@/src/components/Toast';
import { getPadLabel, getPadName, type Pad } from '@/src/model/pad';

import type { PadEditing } from './usePadEditing';

/** Outlives the screen, so that a pad can be pasted into another kit or project. */
let copiedPad: Pad | null = null;

export function showPadMenu({ kitId, pad, samples, scope, commands, correctTempo }: PadEditing): Promise<void> {
  const label = getPadLabel(pad.index);
  const isEmpty = pad.layers.length === 0;
  const canPaste = copiedPad?.layers.every((layer) => samples.has(layer.sampleId));

  async function renamePad() {
    const name = await promptName('Rename pad', getPadName(pad, samples));
    if (name !== null) commands.renamePad(kitId, pad.index, name);
  }

  function copyPad() {
    copiedPad = pad;
    showToast(`Copied ${label}`);
  }

  return showActionMenu(`Pad ${label}`, [
    { label: 'Rename pad', icon: 'edit', isDisabled: isEmpty, onSelect: renamePad },
    { label: 'Set tempo', icon: 'metronome', isDisabled: isEmpty, onSelect: correctTempo },
    { label: 'Copy pad', icon: 'copy', isDisabled: isEmpty, onSelect: copyPad },
    {
      label: 'Paste pad',
      icon: 'paste',
      isDisabled: !canPaste,
      onSelect: () => copiedPad && commands.pastePad(kitId, pad.index, copiedPad),
    },
    {
      label: scope.padIndexes.length > 1 ? `Clear all ${scope.padIndexes.length} chops` : 'Clear pad',
      icon: 'delete',
      isDisabled: isEmpty,
      isDestructive: true,
      onSelect: () => commands.clearPads(scope),
    },
  ]);
}
