import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { useStore } from '@/src/hooks/useStore';
import { createStore } from '@/src/utils/store';

import { dialogStack } from './dialogs/dialogStack';

const DOUBLE_TAP_TIMEOUT_MS = 350;

interface Press {
  x: number;
  y: number;
  expiryMs: number;
}

let lastPress: Press | null = null;
const guardedPress = createStore<Press | null>(null);

/** `x` and `y` are window coordinates. A press by keyboard or screen reader has none and is never guarded. */
export function recordPress(x = 0, y = 0): void {
  lastPress = x > 0 ? { x, y, expiryMs: Date.now() + DOUBLE_TAP_TIMEOUT_MS } : null;
}

/** Call it when a screen or dialog replaces the control that was just pressed. */
export function guardLastPress(): void {
  if (lastPress && lastPress.expiryMs > Date.now()) guardedPress.setState(lastPress);
}

/** Absorbs the second tap of a double tap, which would otherwise press the control that has appeared under it. */
export function DoubleTapGuard() {
  const press = useStore(guardedPress);
  useEffect(() => dialogStack.subscribe(guardLastPress), []);
  useEffect(() => {
    if (!press) return;
    const timer = setTimeout(() => guardedPress.setState(null), press.expiryMs - Date.now());
    return () => clearTimeout(timer);
  }, [press]);

  return press && <View collapsable={false} style={[styles.guard, { left: press.x, top: press.y }]} />;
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
