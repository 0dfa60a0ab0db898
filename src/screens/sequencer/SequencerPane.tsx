import { StyleSheet, View } from 'react-native';

import { OptionGroup } from '@/src/components/OptionGroup';
import { UndoRedoButtons } from '@/src/components/UndoRedoButtons';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';

import { SongView } from '../song-view/SongView';
import { getGridStore, updateGrid } from './gridState';
import { NotesView } from './NotesView';

const PANE_OPTIONS = [
  { value: 'notes', label: 'Notes' },
  { value: 'song', label: 'Song' },
] as const;

/** The notes of one track or the overview of the song, under the switch between them. It fills its parent. */
export function SequencerPane() {
  const editor = useEditor();
  const pane = useStore(getGridStore(editor), (state) => state.pane);
  return (
    <View style={[layout.fill, layout.inset]}>
      <View style={[layout.row, styles.switchRow]}>
        <OptionGroup
          label="View"
          isStretched
          options={PANE_OPTIONS}
          value={pane}
          onChange={(value) => updateGrid(editor, { pane: value })}
          style={layout.fill}
        />
        <UndoRedoButtons history={editor.history} />
      </View>
      {pane === 'notes' ? <NotesView /> : <SongView />}
    </View>
  );
}

const styles = StyleSheet.create({ switchRow: { gap: 4 } });
