import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accentFill', text: 'onAccent' },
  secondary: { fill: 'controlFill', text: 'text' },
  destructive: { fill: 'controlFill', text: 'destructive' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({ label, icon, variant = 'primary', isBusy, style, onPress, ...props }: ButtonProps) {
  const colors = useColors();
  const { fill, text } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDebounced
      {...props}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} color={text} size={20} />
      )}
      <AppText variant="header" color={text} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    borderRadius: 14,
    paddingHorizontal: 8,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
