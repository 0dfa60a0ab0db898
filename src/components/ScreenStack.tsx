import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { DARK_COLORS } from '@/constants/colors';
import { useColors } from '@/src/theme/useColors';

import { guardLastPress } from './DoubleTapGuard';

interface ScreenStackProps {
  /** Turn it off where screens have horizontal drags, which compete with the iOS back gesture. */
  hasBackGesture: boolean;
  children?: ReactNode;
}

/** A stack whose screens draw their own headers. */
export function ScreenStack({ hasBackGesture, children }: ScreenStackProps) {
  const colors = useColors();
  return (
    <ThemeProvider value={colors === DARK_COLORS ? DarkTheme : DefaultTheme}>
      <Stack
        screenListeners={{ focus: guardLastPress }}
        screenOptions={{
          headerShown: false,
          gestureEnabled: hasBackGesture,
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        {children}
      </Stack>
    </ThemeProvider>
  );
}
