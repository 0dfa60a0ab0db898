import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { createTapGesture, useDragGesture } from '@/src/hooks/useDragGesture';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';
import { clamp, roundToStep } from '@/src/utils/math';

import { getAdjustableProps } from './adjustableProps';
import { AppText } from './AppText';
import { getScalePosition, getScaleValue, type ValueScale } from './valueScale';

const THUMB_SIZE = 28;
const KEYBOARD_STEP_COUNT = 100;

export interface SliderProps extends ValueScale {
  label: string;
  value: number;
  step: number;
  formatValue(value: number): string;
  onChange(value: number): void;
  /** Runs at the end of a drag, tap or key press. */
  onChangeEnd?(): void;
}

/** The left column of a slider row. The control beside it carries the accessible label. */
export function SliderLabel({ children }: { children: string }) {
  return (
    <AppText aria-hidden variant="caption" color="secondaryText" numberOfLines={1} style={useStyles().label}>
      {children}
    </AppText>
  );
}

/** A labeled slider row. A range that spans zero fills from zero. */
export function Slider({ label, value, min, max, step, scale, formatValue, onChange, onChangeEnd }: SliderProps) {
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const travel = Math.max(1, width - THUMB_SIZE);
  const getOffset = (position: number) => travel * getScalePosition({ min, max, scale }, position);
  const getValue = (offset: number) => getScaleValue({ min, max, scale }, offset / travel);
  const thumbOffset = getOffset(value);
  const grabOffset = useRef(0);

  function changeValue(nextValue: number) {
    const steppedValue = clamp(roundToStep(nextValue, step), min, max);
    if (steppedValue !== value) onChange(steppedValue);
  }

  const isOnThumb = (x: number) => Math.abs(x - thumbOffset - THUMB_SIZE / 2) <= TOUCH_TARGET / 2;
  const drag = useDragGesture('x', {
    onBegin: ({ x }) => (grabOffset.current = isOnThumb(x) ? x - thumbOffset : THUMB_SIZE / 2),
    onMove: ({ x }) => changeValue(getValue(x - grabOffset.current)),
    onEnd: () => onChangeEnd?.(),
  });
  const handleTap = useStableCallback(({ x }: { x: number }) => {
    if (!isOnThumb(x)) changeValue(getValue(x - THUMB_SIZE / 2));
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
      <SliderLabel>{label}</SliderLabel>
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
  label: { minWidth: 88 },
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
