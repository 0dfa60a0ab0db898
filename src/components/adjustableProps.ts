import type { ViewProps } from 'react-native';

interface AdjustableOptions {
  label: string;
  value: number;
  min: number;
  max: number;
  valueText: string;
  /** `direction` is 1 for an increment and −1 for a decrement. */
  onStep(direction: number): void;
}

const KEY_DIRECTIONS: Record<string, number | undefined> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

/** Returns the props that make a draggable view a slider for screen readers and for the arrow keys. */
export function getAdjustableProps({ label, value, min, max, valueText, onStep }: AdjustableOptions): ViewProps {
  const keyboardProps = {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      const direction = KEY_DIRECTIONS[event.nativeEvent.key];
      if (!direction) return;
      event.preventDefault();
      onStep(direction);
    },
  };
  return {
    ...keyboardProps,
    accessible: true,
    tabIndex: 0,
    // iOS has no trait for `role: 'slider'`, and a `role` would take precedence over this prop.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // The native accessibility value is an integer.
    'aria-valuemin': Math.floor(min),
    'aria-valuemax': Math.ceil(max),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
