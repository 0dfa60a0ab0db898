import { View } from 'react-native';

import { createStylesHook } from '@/src/theme/useColors';

/** Marks the control `label` as following a lane. */
export function AutomationDot({ label }: { label: string }) {
  return <View accessible role="img" aria-label={`${label} is automated`} style={useStyles().dot} />;
}

const useStyles = createStylesHook((colors) => ({
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: colors.record },
}));
