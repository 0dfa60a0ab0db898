import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { recordPress } from './DoubleTapGuard';

/** react-native-web otherwise delays `onPressIn` and the pressed state by 50 ms. */
const WEB_PRESS_PROPS = { delayPressIn: 0 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that dims while it is pressed or disabled. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...WEB_PRESS_PROPS}
      {...props}
      onPress={(event) => {
        // For Enter on a switch, radio or tab, react-native-web passes a DOM event, which has no `nativeEvent`.
        recordPress(event.nativeEvent?.pageX, event.nativeEvent?.pageY);
        props.onPress?.(event);
      }}
      style={({ pressed }) => [styles.control, style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  control: { userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
