import { useEffect, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, type TouchData } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '@/src/hooks/useStableCallback';

import { recordPress } from '../DoubleTapGuard';

interface FingerHandlers {
  /** Runs on touch-down, before any render, and returns the handler of that finger's release. */
  onFingerDown(x: number, y: number, touchId: number): () => void;
  /** Runs while a finger is down, also outside the view. */
  onFingerMove?(x: number, y: number, touchId: number): void;
}

function createTouchTracker({ onFingerDown, onFingerMove }: Required<FingerHandlers>) {
  const releasesByTouchId = new Map<number, () => void>();
  function releaseTouch(id: number) {
    releasesByTouchId.get(id)?.();
    releasesByTouchId.delete(id);
  }
  const pressTouches = (touches: TouchData[]) =>
    touches.forEach(({ id, x, y }) => releasesByTouchId.has(id) || releasesByTouchId.set(id, onFingerDown(x, y, id)));
  const moveTouches = (touches: TouchData[]) =>
    touches.forEach(({ id, x, y }) => releasesByTouchId.has(id) && onFingerMove(x, y, id));
  const releaseTouches = (touches: TouchData[]) =>
    touches.forEach(({ id, absoluteX, absoluteY }) => {
      recordPress(absoluteX, absoluteY);
      releaseTouch(id);
    });
  const releaseAllTouches = () => [...releasesByTouchId.keys()].forEach(releaseTouch);

  // A manual gesture stays open until a worklet sets its state. It fails instead of ending, because a gesture that ends
  // counts as recognized on iOS and cancels the touches of other views.
  const gesture = Gesture.Manual()
    .onTouchesDown(({ changedTouches }) => scheduleOnRN(pressTouches, changedTouches))
    .onTouchesMove(({ changedTouches }) => scheduleOnRN(moveTouches, changedTouches))
    .onTouchesUp(({ changedTouches, numberOfTouches }, stateManager) => {
      scheduleOnRN(releaseTouches, changedTouches);
      if (numberOfTouches === 0) stateManager.fail();
    })
    .onTouchesCancelled((_, stateManager) => {
      scheduleOnRN(releaseAllTouches);
      stateManager.fail();
    });
  return { gesture, releaseAllTouches };
}

/** A view that tracks each finger separately, also while other fingers operate other controls. */
export function TouchSurface({ onFingerDown, onFingerMove, ...props }: ViewProps & FingerHandlers) {
  const handleDown = useStableCallback(onFingerDown);
  const handleMove = useStableCallback((x: number, y: number, touchId: number) => onFingerMove?.(x, y, touchId));
  const { gesture, releaseAllTouches } = useMemo(
    () => createTouchTracker({ onFingerDown: handleDown, onFingerMove: handleMove }),
    [handleDown, handleMove],
  );
  useEffect(() => releaseAllTouches, [releaseAllTouches]);
  return (
    <GestureDetector gesture={gesture}>
      <View {...props} collapsable={false} />
    </GestureDetector>
  );
}
