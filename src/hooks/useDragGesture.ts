import { useMemo } from 'react';
import { Gesture, type PanGesture, type TapGesture } from 'react-native-gesture-handler';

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
  onEnd?: (event: DragEvent) => void;
}

const ACTIVATION_DISTANCE = 3;
const SCROLL_DISTANCE = 12;
const MAX_TAP_DISTANCE = 8;

/** Returns a tap to race against a drag. `onTap` runs on the JS thread. */
export function createTapGesture(onTap: (position: { x: number; y: number }) => void): TapGesture {
  return Gesture.Tap().runOnJS(true).maxDistance(MAX_TAP_DISTANCE).onStart(onTap);
}

function createDragGesture(
  axis: 'x' | 'both',
  dispatchEvent: (name: keyof DragHandlers, event: DragEvent) => void,
): PanGesture {
  // The worklets compiler copies the variables that an inline gesture callback captures, so `start` is mutated in place.
  const start = { startX: 0, startY: 0 };
  const dispatchMove = ({ x, y }: { x: number; y: number }) => dispatchEvent('onMove', { x, y, ...start });
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      Object.assign(start, { startX: x, startY: y });
      dispatchEvent('onBegin', { x, y, ...start });
    })
    .onStart(dispatchMove)
    .onUpdate(dispatchMove)
    .onEnd(({ x, y }) => dispatchEvent('onEnd', { x, y, ...start }));
  return axis === 'both'
    ? gesture.minDistance(ACTIVATION_DISTANCE)
    : gesture
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE]);
}

/** Returns a one-finger drag whose handlers run on the JS thread. With axis `x`, a vertical movement scrolls instead. */
export function useDragGesture(axis: 'x' | 'both', handlers: DragHandlers): PanGesture {
  const dispatchEvent = useStableCallback((name: keyof DragHandlers, event: DragEvent) => handlers[name]?.(event));
  return useMemo(() => createDragGesture(axis, dispatchEvent), [axis, dispatchEvent]);
}
