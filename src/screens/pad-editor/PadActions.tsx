import { StyleSheet, View } from 'react-native';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { promptName } from '@/src/components/dialogs/prompts';
import { Pill } from '@/src/components/Pill';
import { showToast } from '@/src/components/Toast';
import { UndoRedoButtons } from '@/src/components/UndoRedoButtons';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { createEmptyPad, getPadLabel, getPadName, type Pad } from '@/src/model/pad';
import { layout } from '@/src/theme/layout';
import { createStore } from '@/src/utils/store';

import type { PadEditing } from './usePadEditing';

/** Outlives the screen, so that a pad can be pasted into another kit or project. */
const padClipboard = createStore<Pad | null>(null);

export function showPadMenu({ pad, samples, commitChange }: PadEditing): Promise<void> {
  const label = getPadLabel(pad.index);
  const isEmpty = pad.layers.length === 0;
  const copiedPad = padClipboard.getState();
  const canPaste = copiedPad?.layers.every((layer) => samples.has(layer.sampleId));
  const replacePad = (replacement: Pad) => commitChange({ name: undefined, ...replacement });

  async function renamePad() {
    const name = await promptName('Rename pad', getPadName(pad, samples));
    if (name !== null) commitChange({ name });
  }

  function copyPad() {
    padClipboard.setState(pad);
    showToast(`Copied ${label}`);
  }

  return showActionMenu(`Pad ${label}`, [
    { label: 'Rename pad', icon: 'edit', isDisabled: isEmpty, onSelect: renamePad },
    { label: 'Copy pad', icon: 'copy', isDisabled: isEmpty, onSelect: copyPad },
    { label: 'Paste pad', icon: 'paste', isDisabled: !canPaste, onSelect: () => copiedPad && replacePad(copiedPad) },
    { label: 'Clear pad', icon: 'delete', isDestructive: true, onSelect: () => replacePad(createEmptyPad(pad.index)) },
  ]);
}

/** The controls that apply in every panel: the beat, the pad's mute, undo and redo. */
export function PadActions({ pad, commitChange }: PadEditing) {
  const { song, transport, outputError } = useEditor();
  const isPlaying = useStore(transport, (state) => state.isPlaying);
  return (
    <View style={[layout.inset, styles.row]}>
      <Pill
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? 'Stop beat' : 'Play beat'}
        onPress={() => (isPlaying ? transport.stopPlayback() : transport.startPlayback().catch(outputError.setState))}
      />
      <Pill icon="mute" label="Mute" isSelected={pad.muted} onPress={() => commitChange({ muted: !pad.muted })} />
      <View style={layout.fill} />
      <UndoRedoButtons history={song} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 5, paddingVertical: 2 } });
