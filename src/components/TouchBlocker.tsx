import { View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { usePressGesture } from '@/src/hooks/usePressGesture';

/** An invisible view that takes touches. On Android, gestures pass through a view that has no background or gesture. */
export function TouchBlocker({ onTap, ...props }: ViewProps & { onTap?(): void }) {
  const gesture = usePressGesture(() => ({ onTap }));
  return (
    <GestureDetector gesture={gesture}>
      <View {...props} />
    </GestureDetector>
  );
}
