import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Pill } from '@/src/components/Pill';
import { Touchable } from '@/src/components/Touchable';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import type { Track } from '@/src/model/project';
import { createStylesHook } from '@/src/theme/useColors';
import { patchState } from '@/src/utils/store';

import { showTrackMenu } from './trackMenu';
import type { TrackRowProps } from './TrackScroller';

const MuteSoloButtons = memo(function MuteSoloButtons(track: Pick<Track, 'id' | 'name' | 'muted' | 'solo'>) {
  const styles = useStyles();
  const { commands } = useEditor();
  const { playHaptic } = useApplication();

  function toggleFlag(setFlag: (trackId: string, isOn: boolean) => void, isOn: boolean) {
    playHaptic('selection');
    setFlag(track.id, !isOn);
  }

  return (
    <>
      <Pill
        label="M"
        aria-label={`Mute ${track.name}`}
        isSelected={track.muted}
        style={styles.toggle}
        onPress={() => toggleFlag(commands.setTrackMuted, track.muted)}
      />
      <Pill
        label="S"
        aria-label={`Solo ${track.name}`}
        tone="highlight"
        isSelected={track.solo}
        style={styles.toggle}
        onPress={() => toggleFlag(commands.setTrackSolo, track.solo)}
      />
    </>
  );
});

interface TrackPartProps extends Pick<TrackRowProps, 'track' | 'isSelected'> {
  children: ReactNode;
}

/** A tap selects the track; a tap on the selected track or a long press opens its menu. */
export function TrackButton({ track, isSelected, ...props }: TrackPartProps & { style: StyleProp<ViewStyle> }) {
  const editor = useEditor();
  const selectTrack = () => patchState(editor.selection, { trackId: track.id });

  function openMenu() {
    selectTrack();
    void showTrackMenu(editor);
  }

  return (
    <Touchable
      {...props}
      aria-label={`Track ${track.number}: ${track.name}${isSelected ? ', selected, opens its menu' : ''}`}
      onPress={isSelected ? openMenu : selectTrack}
      onLongPress={openMenu}
    />
  );
}

/** A row of a track list: `children`, then mute and solo. */
export function TrackRowFrame({ track: { id, name, muted, solo }, isSelected, children }: TrackPartProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isSelected && styles.selectedRow]}>
      {children}
      <MuteSoloButtons id={id} name={name} muted={muted} solo={solo} />
      <View style={styles.separator} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flex: 1, flexDirection: 'row', paddingRight: 4 },
  selectedRow: { backgroundColor: colors.accentTint },
  toggle: { paddingLeft: 6 },
  separator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.separator,
  },
}));
