import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useApplication } from '@/src/hooks/useApplication';

import { Pill } from './Pill';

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
  isDense,
  style,
}: OptionGroupProps<Value>) {
  const { playHaptic } = useApplication();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isDense && styles.wrapping, style]}>
      {options.map((option) => (
        <Pill
          key={option.label}
          role="radio"
          label={option.label}
          isDense={isDense}
          hasDot={option.dotDescription !== undefined}
          accessibilityHint={option.dotDescription}
          isSelected={option.value === value}
          style={isStretched && styles.stretched}
          onPress={() => {
            playHaptic('selection');
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap', columnGap: 5 },
  stretched: { flexGrow: 1 },
});
