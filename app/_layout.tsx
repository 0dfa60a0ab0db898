import { Stack } from 'expo-router';

import { ScreenStack } from '@/src/components/ScreenStack';

export default function RootLayout() {
  return (
    <ScreenStack hasBackGesture>
      <Stack.Screen name="index" />
      <Stack.Screen name="project/[projectId]" options={{ gestureEnabled: false }} />
    </ScreenStack>
  );
}
