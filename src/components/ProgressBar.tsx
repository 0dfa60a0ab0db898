import { View } from 'react-native';

import { createStylesHook } from '@/src/theme/useColors';
import { clamp } from '@/src/utils/math';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 4, borderRadius: 2, alignSelf: 'stretch', overflow: 'hidden', backgroundColor: colors.sliderTrack },
  fill: { height: 4, backgroundColor: colors.accentFill },
}));
