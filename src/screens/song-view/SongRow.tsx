import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { showToast } from '@/src/components/Toast';
import { Touchable } from '@/src/components/Touchable';
import type { ProjectEditor } from '@/src/editor/projectEditor';
import { useEditor, useProject } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import type { NoteEvent } from '@/src/model/project';
import { getTrackNotes } from '@/src/model/song';
import { getBarNotes } from '@/src/sequencing/barNotes';
import { findFirstNoteIndex } from '@/src/sequencing/notes';
import { appendAlpha, getTrackColor } from '@/src/theme/audioColors';
import { layout } from '@/src/theme/layout';
import { createStylesHook, useColors } from '@/src/theme/useColors';
import { patchState } from '@/src/utils/store';
import { formatCount } from '@/src/utils/text';

import { openTrackNotes } from '../sequencer/gridState';
import { CompactTrackName } from '../tracks/CompactTrackName';
import { TrackButton } from '../tracks/TrackRowFrame';
import { TRACK_ROW_HEIGHT, type TrackRowProps } from '../tracks/TrackScroller';
import type { SongColumn } from './songAxis';
import { getSongViewStore, useSongLayout } from './songViewState';

const MARK_PITCH = 4;
const MARK_INSET = 3;
const MARK_RANGE = 22;
const MAX_MARKS_PER_SLOT = 2;

/** Pictures the notes as marks that rise with pad and pitch. The cost is logarithmic in the note count. */
function getMarksPath(notes: readonly NoteEvent[], columns: readonly SongColumn[]): string {
  const marks = columns.flatMap(({ x, width, startTick, endTick }) => {
    const slotCount = Math.floor((width - 2 * MARK_INSET) / MARK_PITCH);
    const findIndex = (slot: number) =>
      findFirstNoteIndex(notes, startTick + ((endTick - startTick) * slot) / slotCount);
    return Array.from({ length: slotCount }, (_, slot) => {
      const firstIndex = findIndex(slot);
      return notes.slice(firstIndex, Math.min(findIndex(slot + 1), firstIndex + MAX_MARKS_PER_SLOT)).map((note) => ({
        x: x + width / 2 + (slot + 0.5 - slotCount / 2) * MARK_PITCH,
        row: note.padIndex + note.pitch,
      }));
    }).flat();
  });
  const rows = [...new Set(marks.map(({ row }) => row))].sort((first, second) => second - first);
  const rowHeight = MARK_RANGE / Math.max(2, rows.length - 1);
  const getY = (row: number) => TRACK_ROW_HEIGHT / 2 + (rows.indexOf(row) - (rows.length - 1) / 2) * rowHeight;
  return marks.map(({ x, row }) => `M${Math.round(x)} ${Math.round(getY(row)) - 2}v4`).join('');
}

function showCellMenu(editor: ProjectEditor, trackId: string, column: SongColumn, title: string, isEmpty: boolean) {
  const { commands } = editor;
  const store = getSongViewStore(editor);
  const { clip } = store.getState();
  patchState(editor.selection, { trackId });
  return showActionMenu(title, [
    { label: 'Open notes', icon: 'grid', onSelect: () => openTrackNotes(editor, trackId, column.fromBar) },
    {
      label: 'Copy',
      icon: 'copy',
      isDisabled: isEmpty,
      onSelect() {
        patchState(store, { clip: commands.copyTrackBars(trackId, column) });
        showToast('Copied. Tap another cell to paste.');
      },
    },
    {
      label: isEmpty ? 'Paste' : 'Paste and replace',
      icon: 'paste',
      isDisabled: !clip,
      onSelect: () => clip && commands.pasteTrackBars(trackId, clip, column),
    },
    {
      label: 'Clear',
      icon: 'erase',
      isDestructive: true,
      isDisabled: isEmpty,
      onSelect: () => commands.clearTrackBars(trackId, column),
    },
  ]);
}

const Cells = memo(function Cells({ trackId, name, color }: { trackId: string; name: string; color: string }) {
  const styles = useStyles();
  const editor = useEditor();
  const project = useProject();
  const { axis } = useSongLayout();
  const notes = useStore(editor.song, (song) => getTrackNotes(song, trackId));
  return (
    <View style={styles.row}>
      {axis.columns.map((column) => {
        const noteCount = getBarNotes(project, notes, column).length;
        const label = `${name} · ${column.name} · ${formatCount(noteCount, 'note')}`;
        return (
          <Touchable
            key={column.fromBar}
            aria-label={label}
            style={{ width: column.width }}
            onPress={() => showCellMenu(editor, trackId, column, label, noteCount === 0)}
          >
            <View style={[styles.cell, noteCount > 0 && { backgroundColor: appendAlpha(color, 0.2) }]} />
          </Touchable>
        );
      })}
      <View style={layout.overlay}>
        <Svg aria-hidden width={axis.width} height={TRACK_ROW_HEIGHT}>
          <Path d={getMarksPath(notes, axis.columns)} stroke={color} strokeWidth={2} />
        </Svg>
      </View>
    </View>
  );
});

/** One track against all parts of the song. A tap on a cell opens its menu. */
export function SongRow({ track, isSelected, isAudible }: TrackRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const { labelWidth } = useSongLayout();
  return (
    <View style={styles.row}>
      <TrackButton track={track} isSelected={isSelected} style={[styles.name, { width: labelWidth }]}>
        <CompactTrackName name={track.name} color={isSelected ? 'accent' : isAudible ? 'text' : 'secondaryText'} />
      </TrackButton>
      <Cells
        trackId={track.id}
        name={track.name}
        color={isAudible ? getTrackColor(colors, track) : colors.inactiveWaveform}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { height: TRACK_ROW_HEIGHT, flexDirection: 'row' },
  name: { paddingLeft: 10, justifyContent: 'center' },
  cell: {
    flex: 1,
    marginHorizontal: 1,
    marginVertical: 3,
    borderRadius: 5,
    backgroundColor: appendAlpha(colors.controlFill, 0.45),
  },
}));
