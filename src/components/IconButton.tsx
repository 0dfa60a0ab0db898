import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { TOUCH_TARGET } from '@/constants/dimensions';
import { createStylesHook } from '@/src/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Surface } from './Surface';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** `floating` is the round header button, `accent` its confirming form, and `plain` has no background. */
  variant?: 'floating' | 'accent' | 'plain';
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, variant = 'floating', color = 'accent', size, ...props }: IconButtonProps) {
  const styles = useStyles();
  const glyph = <Icon name={icon} size={size} color={variant === 'accent' ? 'onAccent' : color} />;
  return (
    <Touchable aria-label={label} {...props}>
      {variant === 'floating' ? (
        <Surface isFloating style={styles.circle}>
          {glyph}
        </Surface>
      ) : (
        <View style={[styles.circle, variant === 'accent' && styles.accent]}>{glyph}</View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  circle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  accent: { backgroundColor: colors.accentFill },
}));
