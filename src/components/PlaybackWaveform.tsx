import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';

import { Waveform } from './Waveform';

interface PlaybackWaveformProps {
  peaks: ArrayLike<number>;
  color: string;
  /** Null while the sound is not playing. */
  positionSeconds: SharedValue<number> | null;
  durationSeconds: number;
  /** Must give the view a size. */
  style: StyleProp<ViewStyle>;
}

/** A waveform that, while playing, is colored only up to the playback position. */
export function PlaybackWaveform({ peaks, color, positionSeconds, durationSeconds, style }: PlaybackWaveformProps) {
  const colors = useColors();
  const { width, onLayout } = useLayoutSize();
  const playedStyle = useAnimatedStyle(() => ({
    width: Math.min(1, (positionSeconds?.get() ?? 0) / durationSeconds) * width,
  }));
  return (
    <View onLayout={onLayout} style={style}>
      <Waveform peaks={peaks} color={positionSeconds ? colors.inactiveWaveform : color} style={layout.overlay} />
      {positionSeconds && (
        <Animated.View style={[styles.played, playedStyle]}>
          <Waveform peaks={peaks} color={color} style={{ width, flex: 1 }} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  played: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden', pointerEvents: 'none' },
});
