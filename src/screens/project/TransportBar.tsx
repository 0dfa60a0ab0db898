import { useWindowDimensions, View } from 'react-native';

import { COLUMN_WIDTH, NARROW_WIDTH, PILL_RADIUS, SCREEN_INSET, TOUCH_TARGET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { runAction } from '@/src/components/dialogs/dialogs';
import { Icon } from '@/src/components/Icon';
import { NumberField } from '@/src/components/NumberField';
import { Touchable } from '@/src/components/Touchable';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { MAX_BPM, MIN_BPM } from '@/src/model/limits';
import { createStylesHook } from '@/src/theme/useColors';

import { PositionReadout } from './PositionReadout';
import { useTransportKey } from './useTransportKey';

/** A slower tempo lengthens stretched pads, which can pass the memory budget. */
const TEMPO_ERROR_TITLE = 'Can’t change the tempo';
const RECORD_BUTTONS = [
  { mode: 'replace', label: 'Record', caption: 'Rec', icon: 'record' },
  { mode: 'overdub', label: 'Overdub', caption: 'Dub', icon: 'add' },
] as const;

export function TransportBar() {
  const styles = useStyles();
  const { playHaptic } = useApplication();
  const { song, commands, transport, startPlayback, setParameter, endGesture } = useEditor();
  const bpm = useStore(song, (state) => state.project.bpm);
  const { isPlaying, recordMode } = useStore(transport);
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  useTransportKey();

  function toggleRecording(mode: 'replace' | 'overdub') {
    playHaptic('medium');
    if (mode === recordMode) transport.stopRecording();
    else startPlayback(mode);
  }

  return (
    <View style={[styles.bar, isNarrow && styles.narrowBar]}>
      <NumberField
        label="BPM"
        value={bpm}
        min={MIN_BPM}
        max={MAX_BPM}
        step={0.1}
        formatValue={(value) => value.toFixed(1)}
        onChange={(value) => runAction(TEMPO_ERROR_TITLE, () => setParameter({ scope: 'project', name: 'bpm' }, value))}
        onChangeEnd={endGesture}
      >
        <View style={[styles.button, styles.filled, styles.bpm, isNarrow && styles.narrowBpm]}>
          <AppText variant="captionStrong" maxFontSizeMultiplier={1}>
            {bpm.toFixed(1)}
          </AppText>
          <AppText variant="tool" color="secondaryText">
            BPM
          </AppText>
        </View>
      </NumberField>
      <Touchable
        aria-label="Tap tempo"
        onPressIn={({ timeStamp }) => runAction(TEMPO_ERROR_TITLE, () => commands.tapTempo(timeStamp))}
        style={[styles.button, styles.filled]}
      >
        <AppText variant="pill">Tap</AppText>
      </Touchable>
      <PositionReadout />
      <Touchable aria-label="Stop" onPress={transport.stopPlayback} style={styles.button}>
        <Icon name="stop" size={26} />
      </Touchable>
      <Touchable
        aria-label="Play"
        onPress={() =>
          isPlaying && recordMode === 'off' ? transport.seekToTick(transport.getStartTick()) : startPlayback('off')
        }
        style={[styles.button, isPlaying && styles.filled]}
      >
        <Icon name="play" size={30} color="success" />
      </Touchable>
      {RECORD_BUTTONS.map(({ mode, label, caption, icon }) => (
        <Touchable
          key={mode}
          isDebounced
          role="switch"
          aria-label={label}
          aria-checked={mode === recordMode}
          onPress={() => toggleRecording(mode)}
          style={[styles.button, mode === recordMode && styles.recording]}
        >
          <Icon name={icon} size={24} color={mode === recordMode ? 'onAccent' : 'record'} />
          <AppText variant="tool" color={mode === recordMode ? 'onAccent' : 'secondaryText'}>
            {caption}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_INSET,
    paddingVertical: 8,
  },
  narrowBar: { paddingHorizontal: 4, paddingVertical: 6 },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.controlFill },
  bpm: { width: 54, marginRight: 5 },
  narrowBpm: { width: 46, marginRight: 2 },
  recording: { backgroundColor: colors.recordFill },
}));
