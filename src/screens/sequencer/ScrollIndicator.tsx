import { View } from 'react-native';

import { createStylesHook } from '@/src/theme/useColors';

interface ScrollIndicatorProps {
  /** Where the scrolling area starts in the parent. */
  top?: number;
  height: number;
  contentHeight: number;
  scrollOffset: number;
}

/** A permanent scroll bar in the screen inset to the right of its parent, for content that overflows. */
export function ScrollIndicator({ top = 0, height, contentHeight, scrollOffset }: ScrollIndicatorProps) {
  const styles = useStyles();
  const scale = height / contentHeight;
  if (contentHeight < height + 1) return null;
  return <View style={[styles.indicator, { top: top + scrollOffset * scale, height: height * scale }]} />;
}

const useStyles = createStylesHook((colors) => ({
  indicator: {
    position: 'absolute',
    right: -7,
    width: 3,
    minHeight: 6,
    borderRadius: 2,
    backgroundColor: colors.inactiveWaveform,
  },
}));
