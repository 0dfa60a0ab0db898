import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SCREEN_INSET, TOUCH_TARGET } from '@/constants/dimensions';
import { layout } from '@/src/theme/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { OptionGroup, type OptionGroupProps } from './OptionGroup';
import { Touchable, type TouchableProps } from './Touchable';

const ROW_END_INSET = 10;

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  /** A picture before the title. */
  leading?: ReactNode;
  value?: string;
  /** A picture after the title, inside the pressable area. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Controls at the end of the row, outside the pressable area. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  leading,
  value,
  trailing,
  hasChevron,
  children,
  ...props
}: ListRowProps) {
  const content = (
    <>
      {icon ? <Icon name={icon} color={titleColor ?? 'accent'} /> : leading}
      <View style={styles.text}>
        <AppText color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon name="chevronRight" size={18} color="secondaryText" />}
    </>
  );
  return (
    <View style={[layout.row, styles.row]}>
      {props.onPress ? (
        <Touchable {...props} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {children}
    </View>
  );
}

/** A row whose options move to a second line when they do not fit beside the label, or with `isStretched`. */
export function OptionRow<const Value>(props: OptionGroupProps<Value>) {
  return (
    <View style={[styles.row, styles.optionRow]}>
      <AppText aria-hidden style={styles.optionLabel}>
        {props.label}
      </AppText>
      <OptionGroup {...props} style={props.isStretched ? styles.stretchedOptions : layout.shrink} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: SCREEN_INSET, paddingRight: ROW_END_INSET },
  content: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, minWidth: 0, paddingVertical: 8, gap: 1 },
  value: { maxWidth: '55%', marginRight: 2 },
  optionRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', columnGap: 8 },
  stretchedOptions: { width: '100%', paddingRight: SCREEN_INSET - ROW_END_INSET },
  optionLabel: { flexGrow: 1, paddingVertical: 8 },
});
