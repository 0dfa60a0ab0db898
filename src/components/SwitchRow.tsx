import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '@/constants/dimensions';
import { useApplication } from '@/src/hooks/useApplication';
import { createStylesHook } from '@/src/theme/useColors';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A list row that is one switch, so the whole row is its touch target. */
export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const { playHaptic } = useApplication();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? 20 : 0, { duration: FADE_DURATION_MS }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      onPress={() => {
        playHaptic('selection');
        onChange(!isOn);
      }}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: 51, height: 31, borderRadius: 16, padding: 2, backgroundColor: colors.sliderTrack },
  activeTrack: { backgroundColor: colors.audio.green },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    backgroundColor: colors.sliderThumb,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.25)',
  },
}));
