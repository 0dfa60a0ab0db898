import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/src/components/AppText';
import type { NoteEvent } from '@/src/model/project';
import { formatPitch } from '@/src/sequencing/keyLayout';
import { mergeStackedNotes } from '@/src/sequencing/soundingNotes';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';

import {
  createGridGeometry,
  VELOCITY_LANE_HEIGHT,
  type GridGeometry,
  type GridScale,
  type GridScroll,
} from './gridGeometry';
import { drawBlackKeyRows, drawCells, drawNote, drawPitchMark, drawResizeHandle, drawVelocityBars } from './gridPaths';
import { listVisibleNotes, type NoteSource } from './visibleNotes';

const MIN_PITCH_LABEL_WIDTH = 26;

interface TileProps extends GridScroll {
  scale: GridScale;
  source: NoteSource;
  padColors: readonly string[];
}

/** An edit changes the path of one color and leaves the others. */
const MemoizedPath = memo(Path);

function useTile({ scale, source, scrollTick, scrollRow }: TileProps) {
  const geometry = useMemo(() => createGridGeometry(scale, { scrollTick, scrollRow }), [scale, scrollTick, scrollRow]);
  return { geometry, listNotes: (area = geometry) => mergeStackedNotes(listVisibleNotes(area, source)) };
}

/** Joins `paths`, which has one entry per note, into one path per color. */
function joinPathsByColor(notes: readonly NoteEvent[], paths: string[], padColors: readonly string[]) {
  const pathsByColor = new Map<string, string>();
  notes.forEach(({ padIndex }, index) =>
    pathsByColor.set(padColors[padIndex], (pathsByColor.get(padColors[padIndex]) ?? '') + paths[index]),
  );
  return [...pathsByColor];
}

const Cells = memo(function Cells({ geometry }: { geometry: GridGeometry }) {
  const colors = useColors();
  const [evenCells, oddCells] = drawCells(geometry);
  return (
    <>
      <MemoizedPath d={evenCells} fill={colors.controlFill} />
      <MemoizedPath d={oddCells} fill={colors.card} />
      {geometry.viewMode === 'roll' && (
        <Path d={drawBlackKeyRows(geometry)} fill={colors.background} fillOpacity={0.45} />
      )}
    </>
  );
});

/** In the step grid, a note of a pad that plays pitches shows its own: as a number or, in a chord or a narrow cell, a dash. */
function partitionPitchedNotes(geometry: GridGeometry, notes: readonly NoteEvent[], { pitchLimitsByPad }: NoteSource) {
  const pitchedNotes = geometry.viewMode === 'steps' ? notes.filter(({ padIndex }) => pitchLimitsByPad[padIndex]) : [];
  const overlaps = (first: NoteEvent, second: NoteEvent) =>
    first !== second &&
    first.padIndex === second.padIndex &&
    Math.abs(first.tick - second.tick) < geometry.stepTicks * 0.75;
  const isWide = geometry.stepTicks * geometry.tickWidth >= MIN_PITCH_LABEL_WIDTH;
  const labeledNotes = pitchedNotes.filter((note) => isWide && !pitchedNotes.some((other) => overlaps(note, other)));
  return { labeledNotes, markedNotes: pitchedNotes.filter((note) => !labeledNotes.includes(note)) };
}

function PitchLabel({ geometry, note }: { geometry: GridGeometry; note: NoteEvent }) {
  const { getX, getY, getRowIndex, stepTicks, tickWidth, rowHeight } = geometry;
  const frame = {
    left: getX(note.tick),
    top: getY(getRowIndex(note) + 1),
    width: stepTicks * tickWidth,
    height: rowHeight,
  };
  return (
    <View style={[layout.center, styles.pitchLabel, frame]}>
      <AppText variant="tool" color="onHighlight" allowFontScaling={false} style={styles.pitchText}>
        {formatPitch(note.pitch)}
      </AppText>
    </View>
  );
}

/** The cells and notes of one tile, with one path per color. */
export const NoteTile = memo(function NoteTile(props: TileProps) {
  const colors = useColors();
  const { source, padColors } = props;
  const { selectedIds, pitchLimitsByPad } = source;
  const { geometry, listNotes } = useTile(props);
  const notes = listNotes();
  const selectedNotes = notes.filter((note) => selectedIds.has(note.id));
  const { labeledNotes, markedNotes } = partitionPitchedNotes(geometry, notes, source);
  const drawNotes = (list: readonly NoteEvent[]) => list.map((note) => drawNote(geometry, note, selectedIds));
  return (
    <>
      <Svg width={geometry.width} height={geometry.height}>
        <Cells geometry={geometry} />
        {joinPathsByColor(notes, drawNotes(notes), padColors).map(([color, path]) => (
          <MemoizedPath key={color} d={path} fill={color} stroke={colors.background} strokeWidth={0.5} />
        ))}
        {markedNotes.length > 0 && (
          <Path
            d={markedNotes.map((note) => drawPitchMark(geometry, note, pitchLimitsByPad[note.padIndex]!)).join('')}
            fill={colors.onHighlight}
          />
        )}
        {selectedNotes.length > 0 && (
          <>
            <Path d={drawNotes(selectedNotes).join('')} fill="none" stroke={colors.text} strokeWidth={1.5} />
            <Path
              d={selectedNotes.map((note) => drawResizeHandle(geometry, note, selectedIds)).join('')}
              fill={colors.text}
            />
          </>
        )}
      </Svg>
      {labeledNotes
        .filter((note) => geometry.isTickVisible(note.tick))
        .map((note) => (
          <PitchLabel key={note.id} geometry={geometry} note={note} />
        ))}
    </>
  );
});

/** The velocity bars of one tile: those of the rows from `scrollRow`, and of the selected notes on any row. */
export const VelocityTile = memo(function VelocityTile(props: TileProps) {
  const { geometry, listNotes } = useTile(props);
  const notes = listNotes({ ...geometry, visibleRows: [...geometry.rows.keys()] }).filter(
    (note) => props.source.selectedIds.has(note.id) || geometry.visibleRows.includes(geometry.getRowIndex(note)),
  );
  return (
    <Svg width={geometry.width} height={VELOCITY_LANE_HEIGHT}>
      {joinPathsByColor(notes, drawVelocityBars(geometry, notes), props.padColors).map(([color, path]) => (
        <MemoizedPath key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
});

const styles = StyleSheet.create({
  pitchLabel: { position: 'absolute' },
  pitchText: { fontWeight: '700' },
});
