import { useEffect, useRef } from 'react';

import { TOUCH_TARGET } from '@/constants/dimensions';

import { useStableCallback } from './useStableCallback';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Returns a tap handler that tells single from double taps at position `x`. With `onDoubleTap`, `onSingleTap` waits
 * until no second tap can follow, so that a double tap makes only one change.
 */
export function useDoubleTap(onSingleTap: (x: number) => void, onDoubleTap?: () => void) {
  const pendingTap = useRef<{ x: number; timer: ReturnType<typeof setTimeout> } | null>(null);
  useEffect(() => () => clearTimeout(pendingTap.current?.timer), []);
  const finishSingleTap = useStableCallback((x: number) => {
    pendingTap.current = null;
    onSingleTap(x);
  });

  return useStableCallback((x: number) => {
    if (!onDoubleTap) return onSingleTap(x);
    const firstTap = pendingTap.current;
    clearTimeout(firstTap?.timer);
    pendingTap.current = null;
    if (firstTap && Math.abs(firstTap.x - x) <= TOUCH_TARGET / 2) onDoubleTap();
    else pendingTap.current = { x, timer: setTimeout(() => finishSingleTap(x), DOUBLE_TAP_INTERVAL_MS) };
  });
}
