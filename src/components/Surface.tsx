import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import { View, type ViewProps } from 'react-native';

import { CARD_RADIUS } from '@/constants/dimensions';
import { createStylesHook } from '@/src/theme/useColors';

interface SurfaceProps extends ViewProps {
  /** Uses Liquid Glass where the system has it: for controls that float over content. */
  isFloating?: boolean;
}

export function Surface({ isFloating, style, ...props }: SurfaceProps) {
  const styles = useStyles();
  if (isFloating && isLiquidGlassAvailable()) return <GlassView {...props} style={[styles.shape, style]} />;
  return <View {...props} style={[styles.shape, styles.card, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  shape: { borderRadius: CARD_RADIUS },
  card: { backgroundColor: colors.card, overflow: 'hidden' },
}));
