import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useApplication } from '@/src/hooks/useApplication';

import { DENSE_PILL_GAP, Pill } from './Pill';

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shows a dot after the label, which a screen reader announces as this text. */
  dotDescription?: string;
}

export interface OptionGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Stretches the options over the full width. */
  isStretched?: boolean;
  /** Limits the options per row, so that a group that wraps has even rows. */
  maxColumnCount?: number;
  /** For a `DensePillRow`. */
  isDense?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A single choice among a few pills. It wraps when the width is too small. */
export function OptionGroup<const Value>({
  label,
  options,
  value,
  onChange,
  isStretched,
  maxColumnCount,
  isDense,
  style,
}: OptionGroupProps<Value>) {
  const { playHaptic } = useApplication();
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      <View style={[styles.row, !isDense && (isStretched ? styles.stretchedRows : styles.rows)]}>
        {options.map((option) => (
          <Pill
            key={option.label}
            role="radio"
            label={option.label}
            isDense={isDense || isStretched}
            hasDot={option.dotDescription !== undefined}
            accessibilityHint={option.dotDescription}
            isSelected={option.value === value}
            style={maxColumnCount !== undefined && { minWidth: `${Math.floor(100 / maxColumnCount)}%` }}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  rows: { flexWrap: 'wrap', columnGap: DENSE_PILL_GAP },
  stretchedRows: { flexWrap: 'wrap', marginHorizontal: -DENSE_PILL_GAP / 2 },
});
