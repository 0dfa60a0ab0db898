import { useState } from 'react';
import { View } from 'react-native';

import { PILL_RADIUS, SCREEN_INSET, TOUCH_TARGET } from '@/constants/dimensions';
import type { RecordMode } from '@/src/audio/transport';
import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { NumberField } from '@/src/components/NumberField';
import { Touchable } from '@/src/components/Touchable';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { MAX_BPM, MIN_BPM } from '@/src/model/limits';
import { createTapTempoCounter } from '@/src/sequencing/tapTempo';
import { createStylesHook } from '@/src/theme/useColors';

import { PositionReadout } from './PositionReadout';
import { useTransportKey } from './useTransportKey';

export function TransportBar() {
  const styles = useStyles();
  const { playHaptic } = useApplication();
  const { song, transport, startPlayback, setParameter, endGesture } = useEditor();
  const bpm = useStore(song, (state) => state.project.bpm);
  const { isPlaying, recordMode } = useStore(transport);
  const [countTap] = useState(createTapTempoCounter);
  useTransportKey();

  const setBpm = (value: number | null) => value && setParameter({ scope: 'project', name: 'bpm' }, value);

  function toggleRecording(mode: RecordMode, isActive: boolean) {
    playHaptic('medium');
    startPlayback(isActive ? 'off' : mode);
  }

  const isRecording = recordMode !== 'off';
  const isOverdubbing = recordMode === 'overdub';
  return (
    <View style={styles.bar}>
      <NumberField
        label="BPM"
        value={bpm}
        min={MIN_BPM}
        max={MAX_BPM}
        step={0.1}
        formatValue={(value) => value.toFixed(1)}
        onChange={setBpm}
        onChangeEnd={endGesture}
      >
        <View style={[styles.button, styles.filled, styles.bpm]}>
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
        onPressIn={({ timeStamp }) => setBpm(countTap(timeStamp))}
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
          isPlaying && !isRecording ? transport.seekToTick(transport.getStartTick()) : startPlayback('off')
        }
        style={[styles.button, isPlaying && styles.filled]}
      >
        <Icon name="play" size={30} color="success" />
      </Touchable>
      <Touchable
        role="switch"
        aria-label="Record"
        aria-checked={isRecording}
        onPress={() => toggleRecording('replace', isRecording)}
        style={styles.button}
      >
        <View style={[styles.ring, isRecording && styles.activeRing]}>
          <Icon name="record" size={isRecording ? 20 : 30} color={isRecording ? 'onAccent' : 'record'} />
        </View>
      </Touchable>
      <Touchable
        role="switch"
        aria-label="Overdub"
        aria-checked={isOverdubbing}
        onPress={() => toggleRecording('overdub', isOverdubbing)}
        style={styles.button}
      >
        <View style={[styles.ring, isOverdubbing && styles.activeRing]}>
          <Icon name="add" color={isOverdubbing ? 'onAccent' : 'record'} />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_INSET,
    paddingRight: SCREEN_INSET - 5,
    paddingVertical: 8,
  },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.controlFill },
  bpm: { width: 58, marginRight: 5 },
  ring: {
    width: 34,
    height: 34,
    borderRadius: 17,
    borderWidth: 2,
    borderColor: colors.record,
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeRing: { backgroundColor: colors.record },
}));
