import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { useStore } from '@/src/hooks/useStore';
import { createStore } from '@/src/utils/store';

import { dialogStack } from './dialogs/dialogStack';
import { TouchBlocker } from './TouchBlocker';

const DOUBLE_TAP_TIMEOUT_MS = 350;

interface Press {
  x: number;
  y: number;
  expiryMs: number;
}

let lastPress: Press | null = null;
let expiryTimer: ReturnType<typeof setTimeout> | undefined;
const guardedPress = createStore<Press | null>(null);

/** `x` and `y` are window coordinates. A press by keyboard or screen reader has none and is never guarded. */
export function recordPress(x = 0, y = 0): void {
  lastPress = x > 0 ? { x, y, expiryMs: Date.now() + DOUBLE_TAP_TIMEOUT_MS } : null;
}

/** Call it when the last press must not repeat, or when a screen or dialog replaces the control that was pressed. */
export function guardLastPress(): void {
  if (!lastPress || lastPress.expiryMs <= Date.now()) return;
  guardedPress.setState(lastPress);
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(() => guardedPress.setState(null), lastPress.expiryMs - Date.now());
}

/** A touch can land before the guard's view has mounted, so controls also ask. `x` and `y` are window coordinates. */
export function isPositionGuarded(x: number, y: number): boolean {
  const press = guardedPress.getState();
  return press !== null && Math.max(Math.abs(x - press.x), Math.abs(y - press.y)) < TOUCH_TARGET / 2;
}

/** Absorbs the second tap of a double tap, which would otherwise press the control that has appeared under it. */
export function DoubleTapGuard() {
  const press = useStore(guardedPress);
  useEffect(() => dialogStack.subscribe(guardLastPress), []);

  return press && <TouchBlocker style={[styles.guard, { left: press.x, top: press.y }]} />;
}

const styles = StyleSheet.create({
  guard: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -TOUCH_TARGET / 2,
    marginTop: -TOUCH_TARGET / 2,
  },
});
