import { useEffect, useMemo } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';

import { useStableCallback } from '@/src/hooks/useStableCallback';

import { recordPress } from '../DoubleTapGuard';

/** Runs on touch-down, before any render, and returns the handler of that finger's release. */
type TouchDownHandler = (x: number, y: number) => () => void;

function createTouchTracker(handleTouchDown: TouchDownHandler) {
  const releasesByTouchId = new Map<number, () => void>();
  function releaseTouch(id: number) {
    releasesByTouchId.get(id)?.();
    releasesByTouchId.delete(id);
  }
  const releaseTouches = ({ changedTouches }: GestureTouchEvent) =>
    changedTouches.forEach(({ id, absoluteX, absoluteY }) => {
      recordPress(absoluteX, absoluteY);
      releaseTouch(id);
    });
  const releaseAllTouches = () => [...releasesByTouchId.keys()].forEach(releaseTouch);
  const gesture = Gesture.Manual()
    .runOnJS(true)
    .onTouchesDown(({ changedTouches }) => {
      for (const { id, x, y } of changedTouches) {
        if (!releasesByTouchId.has(id)) releasesByTouchId.set(id, handleTouchDown(x, y));
      }
    })
    .onTouchesUp(releaseTouches)
    .onTouchesCancelled(releaseTouches)
    .onFinalize(releaseAllTouches);
  return { gesture, releaseAllTouches };
}

/** A browser follows a tap with a click, which would hit a dialog that the tap has opened. */
function preventEmulatedClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}

/** A view that tracks each finger separately, also while other fingers operate other controls. */
export function TouchSurface({ onFingerDown, ...props }: ViewProps & { onFingerDown: TouchDownHandler }) {
  const handleTouchDown = useStableCallback(onFingerDown);
  const { gesture, releaseAllTouches } = useMemo(() => createTouchTracker(handleTouchDown), [handleTouchDown]);
  useEffect(() => releaseAllTouches, [releaseAllTouches]);
  return (
    <GestureDetector gesture={gesture}>
      <View {...props} collapsable={false} onTouchEnd={preventEmulatedClick} />
    </GestureDetector>
  );
}
