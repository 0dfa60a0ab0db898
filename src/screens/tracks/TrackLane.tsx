import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/src/components/Icon';
import { NameText } from '@/src/components/NameText';
import { useEditor } from '@/src/hooks/useEditor';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useStore } from '@/src/hooks/useStore';
import type { NoteEvent } from '@/src/model/project';
import { getTrackNotes } from '@/src/model/song';
import { getNotesInRange } from '@/src/sequencing/notes';
import { getBarTicks } from '@/src/sequencing/ticks';
import { getTrackColor } from '@/src/theme/audioColors';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';

import { getGridStore } from '../sequencer/gridState';
import { TrackButton, TrackRowFrame } from './TrackRowFrame';
import { TRACK_ROW_HEIGHT, type TrackRowProps } from './TrackScroller';

const MARK_WIDTH = 3;
const MIN_BAR_WIDTH = 64;

interface OnsetMarksProps {
  notes: readonly NoteEvent[];
  startTick: number;
  spanTicks: number;
  width: number;
  color: string;
}

const OnsetMarks = memo(function OnsetMarks({ notes, startTick, spanTicks, width, color }: OnsetMarksProps) {
  const marks = getNotesInRange(notes, { startTick, endTick: startTick + spanTicks }).map(({ tick }) => {
    const x = MARK_WIDTH / 2 + ((tick - startTick) / spanTicks) * (width - MARK_WIDTH);
    return `M${x.toFixed(1)} 17v10`;
  });
  return (
    <Svg width={width} height={TRACK_ROW_HEIGHT} style={layout.overlay}>
      <Path d={marks.join('')} stroke={color} strokeWidth={MARK_WIDTH} strokeLinecap="round" />
    </Svg>
  );
});

/** Draws one mark per onset for the bars in which the note grid starts: as many as fit, up to four. */
const LaneMarks = memo(function LaneMarks({ trackId, color }: { trackId: string; color: string }) {
  const editor = useEditor();
  const { width, onLayout } = useLayoutSize();
  const notes = useStore(editor.song, (song) => getTrackNotes(song, trackId));
  const barCount = [4, 2].find((count) => width >= count * MIN_BAR_WIDTH) ?? 1;
  const spanTicks = useStore(
    editor.song,
    ({ project }) => Math.min(barCount, project.lengthBars) * getBarTicks(project.timeSignature),
  );
  const startTick = useStore(getGridStore(editor), ({ scrollTick }) => Math.floor(scrollTick / spanTicks) * spanTicks);
  // All lanes change together. Deferred, they render in short tasks after the grid and do not hold up the scheduler.
  const deferredProps = { notes: useDeferredValue(notes), startTick: useDeferredValue(startTick) };
  return (
    <View aria-hidden onLayout={onLayout} style={styles.marks}>
      {width > 0 && <OnsetMarks {...deferredProps} spanTicks={spanTicks} width={width} color={color} />}
    </View>
  );
});

export function TrackLane({ track, isSelected, isAudible }: TrackRowProps) {
  const colors = useColors();
  return (
    <TrackRowFrame track={track} isSelected={isSelected}>
      <TrackButton track={track} isSelected={isSelected} style={[layout.fill, layout.row]}>
        <View style={styles.name}>
          <NameText name={track.name} variant="caption" color={isAudible ? 'text' : 'secondaryText'} />
          {isSelected && <Icon name="chevronDown" size={16} color="accent" />}
        </View>
        <LaneMarks trackId={track.id} color={isAudible ? getTrackColor(colors, track) : colors.inactiveWaveform} />
      </TrackButton>
    </TrackRowFrame>
  );
}

const styles = StyleSheet.create({
  name: {
    width: '42%',
    minWidth: 104,
    maxWidth: 150,
    paddingLeft: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  marks: { flex: 1, height: TRACK_ROW_HEIGHT },
});
