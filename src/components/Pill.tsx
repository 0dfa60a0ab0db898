import { StyleSheet, View } from 'react-native';

import { PILL_HEIGHT, PILL_RADIUS, TOUCH_TARGET } from '@/constants/dimensions';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface PillProps extends Omit<TouchableProps, 'children'> {
  /** Omit it for an icon-only pill, which then needs `aria-label`. */
  label?: string;
  icon?: IconName;
  /** When defined, the pill is a switch unless `role` says otherwise. */
  isSelected?: boolean;
  /** The fill when selected: `highlight` is the yellow of loop and solo. */
  tone?: 'accent' | 'highlight';
}

export function Pill({ label, icon, isSelected, tone = 'accent', style, ...props }: PillProps) {
  const colors = useColors();
  const selectedFill = tone === 'accent' ? colors.accentFill : colors.highlight;
  const textColor = isSelected ? (tone === 'accent' ? 'onAccent' : 'onHighlight') : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-checked={isSelected}
      aria-label={label}
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? selectedFill : colors.controlFill }]}>
        {icon && <Icon name={icon} size={16} color={textColor} />}
        {label !== undefined && (
          <AppText variant="pill" color={textColor} numberOfLines={1} style={layout.shrink}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    height: PILL_HEIGHT,
    borderRadius: PILL_RADIUS,
    paddingHorizontal: 9,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
