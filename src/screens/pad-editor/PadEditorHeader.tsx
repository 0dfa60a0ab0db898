import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/IconButton';
import { Pill } from '@/src/components/Pill';
import { navigateBack, ScreenHeader } from '@/src/components/Screen';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useStore } from '@/src/hooks/useStore';
import { getPadLabel, getPadName } from '@/src/model/pad';
import { layout } from '@/src/theme/layout';

import { showPadMenu } from './showPadMenu';
import type { PadEditing } from './usePadEditing';
import { useScreenHistory } from './useScreenHistory';

/** The title and the controls that apply in every panel. */
export function PadEditorHeader(editing: PadEditing) {
  const { pad, samples, commitChange } = editing;
  const { song, history, transport, togglePlayback } = useEditor();
  const getProjectPath = useProjectPath();
  const isPlaying = useStore(transport, (state) => state.isPlaying);
  const { canUndo, canRedo } = useScreenHistory(song, history);
  return (
    <>
      <ScreenHeader
        title={`${getPadLabel(pad.index)} · ${getPadName(pad, samples)}`}
        subtitle="Pad Editor"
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
        <Pill icon="mute" label="Mute" isSelected={pad.muted} onPress={() => commitChange({ muted: !pad.muted })} />
        <View style={layout.fill} />
        {canRedo && <Pill icon="redo" label="Redo" onPress={history.redoEdit} style={layout.shrink} />}
        <Pill icon="more" aria-label="Pad menu" onPress={() => showPadMenu(editing)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 5, paddingVertical: 2 } });
