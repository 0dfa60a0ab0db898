import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStore } from '@/src/hooks/useStore';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';
import { createStore } from '@/src/utils/store';

import { AppText } from './AppText';

const TOAST_DURATION_MS = 2800;
const currentToast = createStore<{ message: string } | null>(null);

/** Briefly confirms an action whose result is not otherwise visible. */
export function showToast(message: string): void {
  currentToast.setState({ message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const styles = useStyles();
  const toast = useStore(currentToast);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const timer = toast ? setTimeout(() => currentToast.setState(null), TOAST_DURATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  return (
    <View style={[layout.overlay, styles.container, { paddingTop: top + 6 }]}>
      <View role="status" style={styles.toast}>
        <AppText variant="pill" color="background" isCentered numberOfLines={3}>
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { alignItems: 'center', paddingHorizontal: 64 },
  toast: {
    minHeight: 44,
    minWidth: 180,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: 22,
    backgroundColor: colors.text,
  },
}));
