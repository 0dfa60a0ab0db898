import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/IconButton';
import { OptionGroup } from '@/src/components/OptionGroup';
import { Pill } from '@/src/components/Pill';
import { navigateBack, ScreenHeader } from '@/src/components/Screen';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStore } from '@/src/hooks/useStore';
import { getPadChop } from '@/src/model/chops';
import { getPadLabel, getPadName } from '@/src/model/pad';
import { layout } from '@/src/theme/layout';

import { showPadMenu } from './showPadMenu';
import type { PadEditing } from './usePadEditing';

/** The title and the controls that apply in every panel. */
export function PadEditorHeader(editing: PadEditing) {
  const { pad, samples, scope, chopCount, history, commands } = editing;
  const { transport, togglePlayback } = useEditor();
  const getProjectPath = useProjectPath();
  const isPlaying = useStore(transport, (state) => state.isPlaying);
  const { canUndo, canRedo } = useStore(history.availability);
  const chop = getPadChop(pad, samples);
  return (
    <>
      <ScreenHeader
        title={`${getPadLabel(pad.index)} · ${getPadName(pad, samples)}`}
        subtitle={chop ? `Pad Editor · Chop ${chop.index + 1}` : 'Pad Editor'}
        left={<IconButton icon="undo" label="Undo" disabled={!canUndo} onPress={history.undoEdit} />}
        right={
          <IconButton icon="check" label="Done" variant="accent" onPress={() => navigateBack(getProjectPath('pads'))} />
        }
      />
      <View style={[layout.inset, styles.row]}>
        <Pill
          icon={isPlaying ? 'stop' : 'play'}
          label={isPlaying ? 'Stop beat' : 'Play beat'}
          onPress={togglePlayback}
        />
        <Pill
          icon="mute"
          label="Mute"
          isSelected={pad.muted}
          onPress={() => commands.setPadsMuted(scope, !pad.muted)}
        />
        <View style={layout.fill} />
        {canRedo && <Pill icon="redo" label="Redo" onPress={history.redoEdit} style={layout.shrink} />}
        <Pill icon="more" aria-label="Pad menu" onPress={() => showPadMenu(editing)} />
      </View>
      {chopCount > 1 && (
        <OptionGroup
          label="Apply changes to"
          options={[
            { value: false, label: 'This pad' },
            { value: true, label: `All ${chopCount} chops` },
          ]}
          value={editing.editsAllChops}
          onChange={(editsAllChops) => editing.changeView({ editsAllChops })}
          isStretched
          style={[layout.inset, styles.scope]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5, paddingVertical: 2 },
  scope: { marginTop: -2, marginBottom: 2 },
});
