import { useEffect, useMemo } from 'react';
import { Gesture, PointerType, type GestureTouchEvent, type TouchData } from 'react-native-gesture-handler';

import { useStableCallback } from './useStableCallback';

const LONG_PRESS_DELAY_MS = 500;
const MAX_INT32 = 2 ** 31 - 1;

/** The handlers of one finger, from touch-down until it lifts, leaves the view or starts a scroll or drag. */
export interface Press {
  /** Runs if the finger lifts inside the view, unless `onLongPress` has run. */
  onTap?(touch: TouchData): void;
  onLongPress?(): void;
  /** Always runs, before `onTap`, and also if the view unmounts. */
  onEnd?(): void;
}

/** Returns null to ignore the touch. */
type StartPress = (touch: TouchData) => Press | null;

function createPressGesture(startPress: StartPress, hasLongPress: boolean) {
  // The worklets compiler copies the variables that a gesture callback captures, so `current` is mutated in place.
  const current: { press: Press | null } = { press: null };
  function endPress() {
    const { press } = current;
    current.press = null;
    press?.onEnd?.();
    return press;
  }
  function handleTouchesDown({ changedTouches, pointerType }: GestureTouchEvent) {
    if (pointerType !== PointerType.KEY) current.press ??= startPress(changedTouches[0]);
  }
  // A long press that is never recognized reports its touches for any duration, and cancels no other gesture.
  const gesture = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(hasLongPress ? LONG_PRESS_DELAY_MS : MAX_INT32)
    .maxDistance(MAX_INT32)
    .shouldCancelWhenOutside(true)
    .onTouchesDown(handleTouchesDown)
    .onTouchesUp(({ changedTouches }) => endPress()?.onTap?.(changedTouches[0]))
    .onStart(() => endPress()?.onLongPress?.())
    .onTouchesCancelled(endPress)
    .onFinalize(endPress);
  return { gesture, endPress };
}

/**
 * Returns a gesture that follows one finger on its view, whatever other fingers do. React Native's own touch responder
 * serves one view at a time, and on Android it sends every finger to the view under the first.
 */
export function usePressGesture(startPress: StartPress, hasLongPress = false) {
  const handleStart = useStableCallback(startPress);
  const { gesture, endPress } = useMemo(
    () => createPressGesture(handleStart, hasLongPress),
    [handleStart, hasLongPress],
  );
  useEffect(() => () => void endPress(), [endPress]);
  return gesture;
}
