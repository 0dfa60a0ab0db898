import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useDragGesture } from '@/src/hooks/useDragGesture';
import { clamp, roundToMultiple } from '@/src/utils/math';

import { promptNumber, type NumberPromptOptions } from './dialogs/prompts';
import { Pill } from './Pill';
import { Touchable } from './Touchable';

const POINTS_PER_DRAG_STEP = 6;

interface NumberFieldProps extends Omit<NumberPromptOptions, 'title'> {
  label: string;
  /** The change per 6 points of drag; defaults to 1. */
  dragStep?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
  onChangeEnd?(): void;
  /** Replaces the default pill. */
  children?: ReactNode;
}

/** A number that changes by dragging right or up, or by tapping and typing. */
export function NumberField({
  label,
  dragStep = 1,
  formatValue = String,
  onChange,
  onChangeEnd,
  children,
  ...options
}: NumberFieldProps) {
  const { value, min, max, step } = options;
  const startValue = useRef(value);
  const gesture = useDragGesture('both', {
    onBegin: () => (startValue.current = value),
    onMove({ x, y, startX, startY }) {
      const change = dragStep * Math.trunc((x - startX - (y - startY)) / POINTS_PER_DRAG_STEP);
      const nextValue = clamp(roundToMultiple(startValue.current + change, step), min, max);
      if (nextValue !== value) onChange(nextValue);
    },
    onEnd: () => onChangeEnd?.(),
  });

  async function handlePress() {
    const typedValue = await promptNumber({ ...options, title: label });
    if (typedValue === null) return;
    onChange(typedValue);
    onChangeEnd?.();
  }

  const buttonProps = { 'aria-label': `${label}: ${formatValue(value)}`, onPress: handlePress };
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        {children ? (
          <Touchable {...buttonProps}>{children}</Touchable>
        ) : (
          <Pill {...buttonProps} label={formatValue(value)} style={styles.pill} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pill: { minWidth: 52 } });
