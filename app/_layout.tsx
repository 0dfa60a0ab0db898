import { Stack } from 'expo-router';

import { ErrorBoundary } from '@/src/components/ErrorBoundary';
import { ScreenStack } from '@/src/components/ScreenStack';

export default function RootLayout() {
  return (
    <ErrorBoundary>
      <ScreenStack hasBackGesture>
        <Stack.Screen name="index" />
        <Stack.Screen name="project/[projectId]" options={{ gestureEnabled: false }} />
      </ScreenStack>
    </ErrorBoundary>
  );
}
