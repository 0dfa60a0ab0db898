import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { confirmLowStorage } from '@/src/components/dialogs/confirmLowStorage';
import { runAction } from '@/src/components/dialogs/dialogs';
import { Touchable } from '@/src/components/Touchable';
import { useApplication } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import { LOW_STORAGE_BYTES } from '@/src/model/limits';
import { MIN_INPUT_DECIBELS, type SamplerSession } from '@/src/recording/samplerSession';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';

const TIMING = { duration: FADE_DURATION_MS };

export function ArmButton({ session: { input, options, recorder, monitor } }: { session: SamplerSession }) {
  const styles = useStyles();
  const { library, playHaptic } = useApplication();
  const isListening = useStore(input, (state) => state.status === 'listening');
  const hasThreshold = useStore(options, (state) => state.thresholdDecibels > MIN_INPUT_DECIBELS);
  const phase = useStore(recorder, (state) => state.phase);
  const isIdle = phase === 'idle';
  const [startLabel, cancelLabel] = hasThreshold ? ['Arm', 'Disarm'] : ['Record', 'Stop'];
  const label = { idle: startLabel, armed: cancelLabel, recording: 'Stop', saving: 'Stop' }[phase];
  const glyphStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(isIdle ? 27 : 11, TIMING),
    transform: [{ scale: withTiming(isIdle ? 1 : 0.52, TIMING) }],
  }));

  async function armRecording() {
    const freeByteCount = await library.fileSystem.getFreeByteCount();
    if (freeByteCount < LOW_STORAGE_BYTES && !(await confirmLowStorage(freeByteCount, 'Record anyway'))) return;
    // The input may have been interrupted while the warning was shown.
    if (input.getState().status !== 'listening') return;
    monitor.resetClip();
    recorder.armRecording();
  }

  function handlePress() {
    void runAction('Couldn’t record', () => (isIdle ? armRecording() : recorder.stopRecording('request')));
    playHaptic('medium');
  }

  return (
    <Touchable
      aria-label={label}
      disabled={!isListening || phase === 'saving'}
      onPress={handlePress}
      style={styles.button}
    >
      <View style={[layout.center, styles.ring, phase === 'armed' && hasThreshold && styles.armedRing]}>
        <Animated.View style={[styles.glyph, glyphStyle]} />
      </View>
      <AppText variant="pill">{label}</AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', gap: 3 },
  ring: { width: 66, height: 66, borderRadius: 33, borderWidth: 3, borderColor: colors.secondaryText },
  armedRing: { borderColor: colors.highlight },
  glyph: { width: 54, height: 54, backgroundColor: colors.record },
}));
