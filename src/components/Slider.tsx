import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { useDoubleTap } from '@/src/hooks/useDoubleTap';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { layout } from '@/src/theme/layout';
import { clamp, roundToMultiple } from '@/src/utils/math';

import { getAdjustableProps } from './adjustableProps';
import { AppText, CompactTextScope, type AppTextProps } from './AppText';
import { promptAmount } from './dialogs/prompts';
import { Pill } from './Pill';
import { SliderTrack, type SliderTrackProps } from './SliderTrack';
import { Touchable } from './Touchable';
import { getScalePosition, getScaleValue } from './valueScale';
import type { ValueUnit } from './valueUnits';

const KEYBOARD_STEP_COUNT = 100;

export interface SliderProps extends SliderTrackProps {
  label: string;
  formatValue(value: number): string;
  /** The unit in which a tapped value is typed; the default is the stored number. Null turns typing off. */
  unit?: ValueUnit | null;
  /** The value that a double tap restores. The default is zero, for a range that spans it. */
  defaultValue?: number;
  /** Adds − and + buttons, and moves the value under the label to make room. */
  hasStepButtons?: boolean;
  /** Narrows the label and value columns, for a row that holds other controls too. */
  isCompact?: boolean;
  /** Replaces the minimum width of the value's column. */
  valueWidth?: number;
  /** A small control that shares the label's column. */
  labelAccessory?: ReactNode;
  /** Replaces the label's column. */
  labelView?: ReactNode;
}

function ColumnText(props: AppTextProps) {
  return (
    <CompactTextScope>
      <AppText aria-hidden variant="caption" color="secondaryText" numberOfLines={1} style={styles.text} {...props} />
    </CompactTextScope>
  );
}

interface SliderLabelProps {
  children: string;
  accessory?: ReactNode;
  isCompact?: boolean;
}

/** The left column of a slider row. The control beside it carries the accessible label. */
export function SliderLabel({ children, accessory, isCompact }: SliderLabelProps) {
  return (
    <View style={[styles.labelRow, isCompact ? styles.compactLabel : styles.label]}>
      <ColumnText>{children}</ColumnText>
      {accessory}
    </View>
  );
}

/** A row of label, track and value. A tap on the value types it, and a double tap on it or on the track resets it. */
export function Slider(props: SliderProps) {
  const { label, value, min, max, step, unit = { symbol: '' }, hasStepButtons, isCompact } = props;
  const defaultValue = props.defaultValue ?? (min < 0 && max > 0 ? 0 : undefined);
  const valueText = props.formatValue(value);

  const commitValue = useStableCallback((nextValue: number) => {
    if (nextValue === value) return;
    props.onChangeStart?.();
    props.onChange(nextValue);
    props.onChangeEnd?.();
  });
  const resetValue = defaultValue === undefined ? undefined : () => commitValue(defaultValue);
  const addToValue = (change: number) => commitValue(clamp(roundToMultiple(value + change, step), min, max));
  function handleKeyboardStep(direction: number) {
    const coarseValue = getScaleValue(props, getScalePosition(props, value) + direction / KEYBOARD_STEP_COUNT);
    addToValue(direction * Math.max(step, Math.abs(coarseValue - value)));
  }
  const handleValueTap = useDoubleTap(async () => {
    const typedValue = unit && (await promptAmount(label, value, { min, max, step, unit }));
    if (typedValue !== null) commitValue(typedValue);
  }, resetValue);

  const [labelStyle, valueStyle] = isCompact
    ? [styles.compactLabel, styles.compactValue]
    : [styles.label, styles.value];
  const ValueColumn = unit ? Touchable : View;
  const valueColumn = (
    <ValueColumn
      {...(unit && { 'aria-label': `${label}: ${valueText}`, onPress: () => handleValueTap(0) })}
      style={[
        styles.column,
        hasStepButtons ? labelStyle : valueStyle,
        props.valueWidth !== undefined && { minWidth: props.valueWidth },
      ]}
    >
      {hasStepButtons && <ColumnText variant="footnote">{label}</ColumnText>}
      <ColumnText color={hasStepButtons ? 'text' : 'secondaryText'}>{valueText}</ColumnText>
    </ValueColumn>
  );
  const track = (
    <SliderTrack
      {...props}
      adjustableProps={getAdjustableProps({ label, value, min, max, valueText, onStep: handleKeyboardStep })}
      commitValue={commitValue}
      resetValue={resetValue}
    />
  );

  return hasStepButtons ? (
    <View style={layout.row}>
      {valueColumn}
      {track}
      <View style={styles.stepButtons}>
        <Pill
          icon="remove"
          aria-label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => addToValue(-step)}
        />
        <Pill icon="add" aria-label={`Increase ${label}`} disabled={value >= max} onPress={() => addToValue(step)} />
      </View>
    </View>
  ) : (
    <View style={layout.row}>
      {props.labelView ?? (
        <SliderLabel accessory={props.labelAccessory} isCompact={isCompact}>
          {label}
        </SliderLabel>
      )}
      {track}
      {valueColumn}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { minWidth: 94 },
  compactLabel: { width: 58 },
  column: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  value: { minWidth: 68, alignItems: 'flex-end' },
  compactValue: { minWidth: TOUCH_TARGET, alignItems: 'flex-end' },
  stepButtons: { flexDirection: 'row', gap: 2 },
});
