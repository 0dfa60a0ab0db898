import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { Notice } from '@/src/components/Notice';
import { Pill } from '@/src/components/Pill';
import { Surface } from '@/src/components/Surface';
import { countNotesPastEnd } from '@/src/edits/noteEdits';
import { useEditor, useSelectedTrack } from '@/src/hooks/useEditor';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useStore } from '@/src/hooks/useStore';
import { MAX_BAR_COUNT } from '@/src/model/limits';
import { getTrackNotes } from '@/src/model/song';
import { layout } from '@/src/theme/layout';
import { clamp } from '@/src/utils/math';

import { usePadSources } from '../pads/usePadSources';
import { describeNotesPastEnd } from '../project/SongSettingsDialog';
import { TrackList } from '../tracks/TrackList';
import { TRACK_ROW_HEIGHT } from '../tracks/TrackScroller';
import { getGridStore, updateGrid } from './gridState';
import { GridTools } from './GridTools';
import { NoteGrid } from './NoteGrid';
import { PadRow } from './PadRow';
import { SelectionControls } from './SelectionControls';
import { TimingControls } from './TimingControls';

/** The height that the note grid and its two toolbars get before the track list grows. */
const EDITOR_HEIGHT = 410;

function SequencerNotice() {
  const { song, commands } = useEditor();
  const { isKitEmpty, loadStarterKit } = usePadSources();
  const silentCount = useStore(song, countNotesPastEnd);
  const canExtend = useStore(song, ({ project }) => project.lengthBars < MAX_BAR_COUNT);
  if (silentCount > 0) {
    const action = { label: 'Extend song', onPress: commands.extendSongToLastNote };
    return (
      <Notice tone="warning" message={describeNotesPastEnd(silentCount)} action={canExtend ? action : undefined} />
    );
  }
  if (!isKitEmpty) return null;
  return (
    <Notice tone="info" message="No sounds yet." action={{ label: 'Load starter kit', onPress: loadStarterKit }} />
  );
}

/** The track lanes, or in the piano roll its pad, above the note grid of the selected track. It fills its parent. */
export function NotesView() {
  const editor = useEditor();
  const { height, onLayout } = useLayoutSize();
  const { isKitEmpty, isLoadingStarterKit, loadStarterKit } = usePadSources();
  const track = useSelectedTrack();
  const hasNotes = useStore(editor.song, (song) => getTrackNotes(song, track.id).length > 0);
  const isSelecting = useStore(getGridStore(editor), (state) => state.tool === 'select');
  const isRoll = useStore(getGridStore(editor), (state) => state.viewMode === 'roll');
  const hasGrid = hasNotes || !isKitEmpty;
  return (
    <View onLayout={onLayout} style={layout.fill}>
      {isRoll && hasGrid ? (
        <Surface>
          <PadRow editor={editor} title={track.name} />
        </Surface>
      ) : (
        <TrackList maxLaneCount={clamp(Math.floor((height - EDITOR_HEIGHT) / TRACK_ROW_HEIGHT), 1, 6)} />
      )}
      <View style={styles.toolbar}>
        <View style={[layout.fill, styles.toolbar]}>
          {isSelecting && hasGrid ? <SelectionControls /> : <TimingControls />}
        </View>
        {hasGrid && (
          <Pill
            icon="midi"
            aria-label="Piano roll"
            isSelected={isRoll}
            onPress={() => updateGrid(editor, { viewMode: isRoll ? 'steps' : 'roll' })}
          />
        )}
      </View>
      {hasGrid ? (
        <>
          <SequencerNotice />
          <NoteGrid />
          <View style={styles.toolbar}>
            <GridTools />
          </View>
        </>
      ) : (
        <EmptyState icon="grid" title="No sounds yet" message="Each sound gets a row of steps.">
          <Button label="Load starter kit" isBusy={isLoadingStarterKit} onPress={loadStarterKit} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toolbar: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
