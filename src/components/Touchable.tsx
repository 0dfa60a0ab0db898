import { useRef, useState } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { usePressGesture } from '@/src/hooks/usePressGesture';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { createEmitter } from '@/src/utils/store';

import { guardLastPress, isPositionGuarded, recordPress } from './DoubleTapGuard';

/** react-native-web otherwise delays `onPressIn` by 50 ms. */
const WEB_PRESS_PROPS = { delayPressIn: 0 };
/** A touch event that is older than this when a press starts belongs to an earlier press. */
const MAX_TOUCH_AGE_MS = 150;

/** Emits when the press of any control begins, before its `onPress` or `onLongPress`. */
export const pressStarts = createEmitter<void>();

export interface TouchableProps extends ViewProps {
  disabled?: boolean;
  /** Ignores the second tap of a double tap, and every press until a promise returned by `onPress` has settled. */
  isDebounced?: boolean;
  onPress?(): unknown;
  onLongPress?(): void;
  /** `timeStamp` is the time of the touch-down on the clock of `performance.now`. */
  onPressIn?(event: { timeStamp: number }): void;
  /** Follows each `onPressIn`, also if the press is cancelled or the control unmounts. */
  onPressOut?(): void;
}

/** For Enter on a switch, radio or tab, react-native-web passes a DOM event, which has no `nativeEvent`. */
function isPointerEvent({ nativeEvent }: { nativeEvent?: { changedTouches?: unknown; detail?: number } }): boolean {
  return Boolean(nativeEvent?.changedTouches ?? nativeEvent?.detail);
}

/**
 * The base of every control: a button that dims while it is pressed or disabled. Touches come from a gesture, so it
 * works while other fingers hold pads or sliders. `Pressable` handles the keyboard and screen readers.
 */
export function Touchable({
  style,
  isDebounced,
  onPress,
  onLongPress,
  onPressIn,
  onPressOut,
  ...props
}: TouchableProps) {
  const [isPressed, setIsPressed] = useState(false);
  // A control whose label has changed offers another action, such as Cancel, which must not wait.
  const label = props['aria-label'];
  const pendingLabel = useRef<string | undefined | null>(null);
  const touchTimeMs = useRef(-Infinity);
  const isBlocked = () => props.disabled || pendingLabel.current === label;

  const handlePressOut = useStableCallback(() => onPressOut?.());
  const handlePress = useStableCallback((x?: number, y?: number) => {
    if (isBlocked()) return;
    recordPress(x, y);
    const result = onPress?.();
    if (!isDebounced) return;
    guardLastPress();
    pendingLabel.current = label;
    void Promise.resolve(result).finally(() => (pendingLabel.current = null));
  });

  /** Only React Native's touch event has the exact time. It may follow the gesture's, and a second finger has none. */
  function schedulePressIn(): () => void {
    const nowMs = performance.now();
    let timer = onPressIn && setTimeout(flushPressIn);
    function flushPressIn() {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      onPressIn?.({ timeStamp: nowMs - touchTimeMs.current < MAX_TOUCH_AGE_MS ? touchTimeMs.current : nowMs });
    }
    return flushPressIn;
  }

  const gesture = usePressGesture((touch) => {
    if (isBlocked() || isPositionGuarded(touch.absoluteX, touch.absoluteY)) return null;
    setIsPressed(true);
    const flushPressIn = schedulePressIn();
    pressStarts.emit();
    return {
      onTap: ({ absoluteX, absoluteY }) => handlePress(absoluteX, absoluteY),
      onLongPress,
      onEnd() {
        setIsPressed(false);
        flushPressIn();
        handlePressOut();
      },
    };
  }, onLongPress !== undefined);

  function activateControl() {
    if (isBlocked()) return;
    onPressIn?.({ timeStamp: performance.now() });
    handlePressOut();
    pressStarts.emit();
    handlePress();
  }

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <Pressable
        role="button"
        {...WEB_PRESS_PROPS}
        {...props}
        onPressIn={({ timeStamp }: GestureResponderEvent) => (touchTimeMs.current = timeStamp)}
        onPress={(event) => isPointerEvent(event) || activateControl()}
        onAccessibilityTap={activateControl}

        style={[styles.control, style, isPressed && styles.pressed, props.disabled && styles.disabled]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  control: { userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
