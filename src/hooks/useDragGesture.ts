import { useEffect, useMemo } from 'react';
import { Gesture, PointerType, type PanGesture, type TapGesture } from 'react-native-gesture-handler';

import { useStableCallback } from './useStableCallback';

/** Positions are relative to the view that the gesture is attached to. */
export interface DragEvent {
  x: number;
  y: number;
  startX: number;
  startY: number;
}

interface DragHandlers {
  /** Runs on touch-down, before it is known whether the touch is a tap, a drag or a scroll. */
  onBegin?: (event: DragEvent) => void;
  onMove: (event: DragEvent) => void;
  /** Runs after the last `onMove`, also if the view unmounts during the drag. */
  onEnd?: (event: DragEvent) => void;
  /** Follows each `onBegin`, whether or not the touch became a drag. */
  onFinalize?: (event: DragEvent) => void;
}

const ACTIVATION_DISTANCE = 3;
const SCROLL_DISTANCE = 12;
const MAX_TAP_DISTANCE = 8;

/** Returns a tap to race against a drag. `onTap` runs on the JS thread. */
export function createTapGesture(onTap: (position: { x: number; y: number }) => void): TapGesture {
  return Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) => {
      // In a browser, Enter and Space count as a tap on the view's center.
      if (event.pointerType !== PointerType.KEY) onTap(event);
    });
}

function createDrag(axis: 'x' | 'both', dispatchEvent: (name: keyof DragHandlers, event: DragEvent) => void) {
  // The worklets compiler copies the variables that a gesture callback captures, so `touch` is mutated in place.
  const touch = { phase: 'idle', event: { x: 0, y: 0, startX: 0, startY: 0 } };
  function moveTouch({ x, y }: { x: number; y: number }) {
    Object.assign(touch, { phase: 'moved', event: { ...touch.event, x, y } });
    dispatchEvent('onMove', touch.event);
  }
  function finishTouch() {
    const { phase, event } = touch;
    touch.phase = 'idle';
    if (phase === 'moved') dispatchEvent('onEnd', event);
    if (phase !== 'idle') dispatchEvent('onFinalize', event);
  }
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      Object.assign(touch, { phase: 'began', event: { x, y, startX: x, startY: y } });
      dispatchEvent('onBegin', touch.event);
    })
    .onStart(moveTouch)
    .onUpdate(moveTouch)
    .onFinalize(finishTouch);
  if (axis === 'both') gesture.minDistance(ACTIVATION_DISTANCE);
  else
    gesture.activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]).failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]);
  return { gesture, finishTouch };
}

/** Returns a one-finger drag whose handlers run on the JS thread. With axis `x`, a vertical movement scrolls instead. */
export function useDragGesture(axis: 'x' | 'both', handlers: DragHandlers): PanGesture {
  const dispatchEvent = useStableCallback((name: keyof DragHandlers, event: DragEvent) => handlers[name]?.(event));
  const { gesture, finishTouch } = useMemo(() => createDrag(axis, dispatchEvent), [axis, dispatchEvent]);
  useEffect(() => finishTouch, [finishTouch]);
  return gesture;
}
