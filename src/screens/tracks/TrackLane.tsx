import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { Icon } from '@/src/components/Icon';
import { NameText } from '@/src/components/NameText';
import { Pill } from '@/src/components/Pill';
import { Touchable } from '@/src/components/Touchable';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useStore } from '@/src/hooks/useStore';
import type { NoteEvent, Track } from '@/src/model/project';
import { getTrackNotes } from '@/src/model/song';
import { getNotesInRange } from '@/src/sequencing/notes';
import { getBarTicks } from '@/src/sequencing/ticks';
import { getTrackColor } from '@/src/theme/audioColors';
import { layout } from '@/src/theme/layout';
import { createStylesHook, useColors } from '@/src/theme/useColors';
import { patchState } from '@/src/utils/store';

import { getGridStore } from '../sequencer/gridState';
import { showTrackMenu } from './trackMenu';

export const LANE_HEIGHT = TOUCH_TARGET;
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
    <Svg width={width} height={LANE_HEIGHT} style={layout.overlay}>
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
    <View aria-hidden onLayout={onLayout} style={useStyles().marks}>
      {width > 0 && <OnsetMarks {...deferredProps} spanTicks={spanTicks} width={width} color={color} />}
    </View>
  );
});

interface TrackLaneProps {
  track: Track;
  isSelected: boolean;
  isAudible: boolean;
}

function LaneContent({ track, isSelected, isAudible }: TrackLaneProps) {
  const styles = useStyles();
  const colors = useColors();
  const editor = useEditor();
  const { playHaptic } = useApplication();
  const { id, name, muted, solo } = track;
  const selectTrack = () => patchState(editor.selection, { trackId: id });

  function openMenu() {
    selectTrack();
    void showTrackMenu(editor);
  }

  function toggleFlag(setFlag: (trackId: string, isOn: boolean) => void, isOn: boolean) {
    playHaptic('selection');
    setFlag(id, !isOn);
  }

  return (
    <View style={[styles.lane, isSelected && styles.selectedLane]}>
      <Touchable
        aria-label={`Track ${track.number}: ${name}${isSelected ? ', selected, opens its menu' : ''}`}
        onPress={isSelected ? openMenu : selectTrack}
        onLongPress={openMenu}
        style={[layout.fill, layout.row]}
      >
        <View style={styles.name}>
          <NameText name={name} variant="caption" color={isAudible ? 'text' : 'secondaryText'} />
          {isSelected && <Icon name="chevronDown" size={16} color="accent" />}
        </View>
        <LaneMarks trackId={id} color={isAudible ? getTrackColor(colors, track) : colors.inactiveWaveform} />
      </Touchable>
      <Pill
        label="M"
        aria-label={`Mute ${name}`}
        isSelected={muted}
        onPress={() => toggleFlag(editor.commands.setTrackMuted, muted)}
      />
      <Pill
        label="S"
        aria-label={`Solo ${name}`}
        tone="highlight"
        isSelected={solo}
        onPress={() => toggleFlag(editor.commands.setTrackSolo, solo)}
      />
      <View style={styles.separator} />
    </View>
  );
}

/** A tap selects the track; a tap on the selected track or a long press opens its menu. */
export const TrackLane = memo(function TrackLane(props: TrackLaneProps) {
  const styles = useStyles();
  // The list mounts lanes inside a scroll event. Their content follows in a render that yields to the scheduler.
  const hasContent = useDeferredValue(true, false);
  return hasContent ? <LaneContent {...props} /> : <View style={styles.lane} />;
});

const useStyles = createStylesHook((colors) => ({
  lane: { height: LANE_HEIGHT, flexDirection: 'row', gap: 4, paddingRight: 6 },
  selectedLane: { backgroundColor: colors.accentTint },
  separator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.separator,
  },
  name: { width: '42%', maxWidth: 150, paddingLeft: 14, flexDirection: 'row', alignItems: 'center', gap: 2 },
  marks: { flex: 1, height: LANE_HEIGHT },
}));
