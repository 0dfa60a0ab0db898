import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PILL_HEIGHT, PILL_RADIUS, TOUCH_TARGET } from '@/constants/dimensions';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export const DENSE_PILL_GAP = 5;
const TONES = {
  accent: { fill: 'accentFill', text: 'onAccent' },
  highlight: { fill: 'highlight', text: 'onHighlight' },
  record: { fill: 'recordFill', text: 'onAccent' },
} as const;

export interface PillProps extends Omit<TouchableProps, 'children'> {
  /** Omit it for an icon-only pill, which then needs `aria-label`. */
  label?: string;
  icon?: IconName;
  /** When defined, the pill is a switch unless `role` says otherwise. */
  isSelected?: boolean;
  /** The fill when selected: `highlight` is the yellow of loop and solo. */
  tone?: keyof typeof TONES;
  /** For a `DensePillRow`: it grows with the row, and the gaps beside it belong to its touch target. */
  isDense?: boolean;
  /** Shows a chevron after the label. */
  hasMenu?: boolean;
  /** Shows a dot after the label. Say what it means in `accessibilityHint`. */
  hasDot?: boolean;
}

export const Pill = memo(function Pill({
  label,
  icon,
  isSelected,
  tone = 'accent',
  isDense,
  hasMenu,
  hasDot,
  style,
  ...props
}: PillProps) {
  const colors = useColors();
  const backgroundColor = colors[isSelected ? TONES[tone].fill : 'controlFill'];
  const textColor = isSelected ? TONES[tone].text : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-checked={isSelected}
      aria-label={label}
      {...props}
      style={[styles.target, isDense && styles.denseTarget, style]}
    >
      <View style={[styles.pill, isDense && styles.densePill, { backgroundColor }]}>
        {icon && <Icon name={icon} size={16} color={textColor} />}
        {label !== undefined && (
          <AppText variant="pill" color={textColor} numberOfLines={1} style={layout.shrink}>
            {label}
          </AppText>
        )}
        {hasMenu && <Icon name="chevronDown" size={14} color={textColor} />}
        {hasDot && <View style={[styles.dot, { backgroundColor: colors[isSelected ? textColor : 'accent'] }]} />}
      </View>
    </Touchable>
  );
});

/** Shares its width among pills with `isDense`, whose outer edges align with the content around it. */
export function DensePillRow({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.denseRow, style]} />;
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
  denseRow: { height: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', marginHorizontal: -DENSE_PILL_GAP / 2 },
  denseTarget: { flexGrow: 1, flexShrink: 1, paddingHorizontal: DENSE_PILL_GAP / 2 },
  densePill: { paddingHorizontal: 3 },
  dot: { width: 5, height: 5, borderRadius: 2.5 },
});
