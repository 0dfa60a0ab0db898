import { useMemo, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { useDoubleTap } from '@/src/hooks/useDoubleTap';
import { createTapGesture, useDragGesture } from '@/src/hooks/useDragGesture';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { createStylesHook, useColors } from '@/src/theme/useColors';
import { clamp, roundToMultiple } from '@/src/utils/math';

import { getScalePosition, getScaleValue, type ValueScale } from './valueScale';

const THUMB_SIZE = 28;
const SNAP_DISTANCE = 6;
/** A shorter drag does not snap, so that the values beside a snap value can be reached. */
const MIN_SNAPPING_DRAG_DISTANCE = 16;

export interface SliderTrackProps extends ValueScale {
  value: number;
  step: number;
  /** Values that a nearby tap or drag lands on exactly. The default is zero, for a range that spans it. */
  snapValues?: readonly number[];
  fillColor?: string;
  /** Replaces the fill with a view that is clipped to a thicker track, behind the thumb. */
  meter?: ReactNode;
  /** Runs when a finger lands on the thumb, and otherwise before the first `onChange` of a gesture. */
  onChangeStart?(): void;
  onChange(value: number): void;
  /** Follows each `onChangeStart`, also if the slider unmounts during the gesture. */
  onChangeEnd?(): void;
}

interface TrackActions {
  adjustableProps: ViewProps;
  /** Sets the value as a gesture of its own. */
  commitValue(value: number): void;
  resetValue?(): void;
}

/** The draggable part of a `Slider`. A range that spans zero fills from zero. */
export function SliderTrack(props: SliderTrackProps & TrackActions) {
  const { value, min, max, step, meter } = props;
  const styles = useStyles();
  const colors = useColors();
  const { width, onLayout } = useLayoutSize();
  const isBipolar = min < 0 && max > 0;
  const snapValues = props.snapValues ?? (isBipolar ? [0] : []);
  const travel = Math.max(1, width - THUMB_SIZE);
  const getOffset = (position: number) => travel * getScalePosition(props, position);
  const getValue = (offset: number) => clamp(roundToMultiple(getScaleValue(props, offset / travel), step), min, max);
  const getSnappedValue = (offset: number) =>
    snapValues.find((snapValue) => Math.abs(getOffset(snapValue) - offset) <= SNAP_DISTANCE) ?? getValue(offset);
  const thumbOffset = getOffset(value);
  const isOnThumb = (x: number) => Math.abs(x - thumbOffset - THUMB_SIZE / 2) <= TOUCH_TARGET / 2;

  const touch = useRef({ offsetInThumb: 0, isChanging: false });
  function setIsChanging(isChanging: boolean) {
    if (touch.current.isChanging === isChanging) return;
    touch.current.isChanging = isChanging;
    (isChanging ? props.onChangeStart : props.onChangeEnd)?.();
  }
  const drag = useDragGesture('x', {
    onBegin({ x }) {
      touch.current.offsetInThumb = isOnThumb(x) ? x - thumbOffset : THUMB_SIZE / 2;
      setIsChanging(isOnThumb(x));
    },
    onMove({ x, startX }) {
      const offset = x - touch.current.offsetInThumb;
      const nextValue = Math.abs(x - startX) < MIN_SNAPPING_DRAG_DISTANCE ? getValue(offset) : getSnappedValue(offset);
      setIsChanging(true);
      if (nextValue !== value) props.onChange(nextValue);
    },
    onFinalize: () => setIsChanging(false),
  });
  const handleTap = useDoubleTap((x) => {
    if (!isOnThumb(x) && !touch.current.isChanging) props.commitValue(getSnappedValue(x - THUMB_SIZE / 2));
  }, props.resetValue);
  const gesture = useMemo(
    () =>
      Gesture.Race(
        drag,
        createTapGesture(({ x }) => handleTap(x)),
      ),
    [drag, handleTap],
  );

  const originX = isBipolar ? getOffset(0) + THUMB_SIZE / 2 : 0;
  const thumbX = thumbOffset + THUMB_SIZE / 2;
  const fillStyle = {
    left: Math.min(originX, thumbX),
    width: Math.abs(thumbX - originX),
    backgroundColor: props.fillColor ?? colors.accentFill,
  };
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View {...props.adjustableProps} onLayout={onLayout} style={styles.target}>
        <View style={[styles.track, meter !== undefined && styles.meterTrack]}>
          {meter ?? (width > 0 && <View style={[styles.fill, fillStyle]} />)}
        </View>
        {width > 0 && <View style={[styles.thumb, { left: thumbOffset }]} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.sliderTrack, pointerEvents: 'none' },
  meterTrack: { height: 10, borderRadius: 5 },
  fill: { position: 'absolute', top: 0, bottom: 0 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.sliderThumb,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)',
  },
}));
