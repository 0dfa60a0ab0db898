import { useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { createTapGesture, useDragGesture } from '@/src/hooks/useDragGesture';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';
import { clamp, roundToMultiple } from '@/src/utils/math';

import { getAdjustableProps } from './adjustableProps';
import { AppText } from './AppText';
import { getScalePosition, getScaleValue, type ValueScale } from './valueScale';

const THUMB_SIZE = 28;
const KEYBOARD_STEP_COUNT = 100;
const SNAP_DISTANCE = 6;
/** A shorter drag does not snap, so that the values beside a snap value can be reached. */
const MIN_SNAPPING_DRAG_DISTANCE = 16;

export interface SliderProps extends ValueScale {
  label: string;
  value: number;
  step: number;
  /** Values that a nearby tap or drag lands on exactly. The default is zero, for a range that spans it. */
  snapValues?: readonly number[];
  /** A small control that shares the label's column. */
  labelAccessory?: ReactNode;
  formatValue(value: number): string;
  onChange(value: number): void;
  /** Runs at the end of a drag, tap or key press. */
  onChangeEnd?(): void;
}

/** The left column of a slider row. The control beside it carries the accessible label. */
export function SliderLabel({ children, accessory }: { children: string; accessory?: ReactNode }) {
  return (
    <View style={useStyles().label}>
      <AppText aria-hidden variant="caption" color="secondaryText" numberOfLines={1}>
        {children}
      </AppText>
      {accessory}
    </View>
  );
}

/** A labeled slider row. A range that spans zero fills from zero. */
export function Slider({
  label,
  value,
  min,
  max,
  step,
  scale,
  snapValues = min < 0 ? [0] : [],
  labelAccessory,
  formatValue,
  onChange,
  onChangeEnd,
}: SliderProps) {
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const travel = Math.max(1, width - THUMB_SIZE);
  const getOffset = (position: number) => travel * getScalePosition({ min, max, scale }, position);
  const getValue = (offset: number) => getScaleValue({ min, max, scale }, offset / travel);
  const getSnappedValue = (offset: number) =>
    snapValues.find((snapValue) => Math.abs(getOffset(snapValue) - offset) <= SNAP_DISTANCE) ?? getValue(offset);
  const thumbOffset = getOffset(value);
  const dragOffset = useRef(0);

  function changeValue(nextValue: number) {
    const steppedValue = clamp(roundToMultiple(nextValue, step), min, max);
    if (steppedValue !== value) onChange(steppedValue);
  }

  const isOnThumb = (x: number) => Math.abs(x - thumbOffset - THUMB_SIZE / 2) <= TOUCH_TARGET / 2;
  const drag = useDragGesture('x', {
    onBegin: ({ x }) => (dragOffset.current = isOnThumb(x) ? x - thumbOffset : THUMB_SIZE / 2),
    onMove: ({ x, startX }) => {
      const offset = x - dragOffset.current;
      changeValue(Math.abs(x - startX) < MIN_SNAPPING_DRAG_DISTANCE ? getValue(offset) : getSnappedValue(offset));
    },
    onEnd: () => onChangeEnd?.(),
  });
  const handleTap = useStableCallback(({ x }: { x: number }) => {
    if (!isOnThumb(x)) changeValue(getSnappedValue(x - THUMB_SIZE / 2));
    onChangeEnd?.();
  });
  const gesture = useMemo(() => Gesture.Race(drag, createTapGesture(handleTap)), [drag, handleTap]);

  function handleStep(direction: number) {
    const coarseStep = Math.abs(getValue(thumbOffset + (direction * travel) / KEYBOARD_STEP_COUNT) - value);
    changeValue(value + direction * Math.max(step, coarseStep));
    onChangeEnd?.();
  }

  const originOffset = getOffset(0);
  return (
    <View style={layout.row}>
      <SliderLabel accessory={labelAccessory}>{label}</SliderLabel>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          {...getAdjustableProps({ label, value, min, max, valueText: formatValue(value), onStep: handleStep })}
          onLayout={onLayout}
          style={styles.target}
        >
          <View style={styles.track} />
          {width > 0 && (
            <>
              <View
                style={[
                  styles.fill,
                  min < 0
                    ? {
                        left: THUMB_SIZE / 2 + Math.min(originOffset, thumbOffset),
                        width: Math.abs(thumbOffset - originOffset),
                      }
                    : { width: thumbOffset + THUMB_SIZE / 2 },
                ]}
              />
              <View style={[styles.thumb, { left: thumbOffset }]} />
            </>
          )}
        </View>
      </GestureDetector>
      <AppText aria-hidden variant="caption" color="secondaryText" numberOfLines={1} style={styles.value}>
        {formatValue(value)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: { minWidth: 94, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { minWidth: 68, textAlign: 'right', fontVariant: ['tabular-nums'] },
  target: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.sliderTrack },
  fill: { position: 'absolute', height: 4, borderRadius: 2, backgroundColor: colors.accentFill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.sliderThumb,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)',
  },
}));
