import type { GestureResponderEvent } from 'react-native';

/** An `onTouchEnd` handler. A browser follows a tap with mouse events, which would hit a dialog that the tap has opened. */
export function preventEmulatedClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}
