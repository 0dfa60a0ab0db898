import { useRef, type ReactNode } from 'react';
import { View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { TRIM_HANDLE_WIDTH } from '@/constants/dimensions';
import { useDragGesture } from '@/src/hooks/useDragGesture';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { createStylesHook } from '@/src/theme/useColors';
import { clamp } from '@/src/utils/math';

import { getAdjustableProps } from './adjustableProps';

type Edge = 'start' | 'end';
export type TrimRange = Record<Edge, number>;

interface TrimFrameProps {
  /** The content spans the integer positions 0 to `length`. */
  length: number;
  range: TrimRange;
  minLength?: number;
  labels: Record<Edge, string>;
  formatValue(position: number, edge: Edge): string;
  onChange(range: TrimRange): void;
  onChangeEnd?(): void;
  /** Must give the view a height. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const EDGES: Edge[] = ['start', 'end'];

/** One side of a trim frame. */
export function TrimHandle({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.handle, style]}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

/** A yellow frame over `children`. A drag anywhere moves the nearer side. */
export function TrimFrame({
  length,
  range,
  minLength = 1,
  labels,
  formatValue,
  onChange,
  onChangeEnd,
  style,
  children,
}: TrimFrameProps) {
  const styles = useStyles();
  const { width, onLayout } = useLayoutSize();
  const pointsPerUnit = Math.max(1, width - 2 * TRIM_HANDLE_WIDTH) / length;
  const dragOrigin = useRef<{ edge: Edge; position: number }>({ edge: 'start', position: 0 });

  function moveEdge(edge: Edge, position: number) {
    const [min, max] = edge === 'start' ? [0, range.end - minLength] : [range.start + minLength, length];
    const clampedPosition = clamp(Math.round(position), min, max);
    if (clampedPosition !== range[edge]) onChange({ ...range, [edge]: clampedPosition });
  }

  const gesture = useDragGesture('x', {
    onBegin({ x }) {
      const edge = (x - TRIM_HANDLE_WIDTH) / pointsPerUnit < (range.start + range.end) / 2 ? 'start' : 'end';
      dragOrigin.current = { edge, position: range[edge] };
    },
    onMove: ({ x, startX }) =>
      moveEdge(dragOrigin.current.edge, dragOrigin.current.position + (x - startX) / pointsPerUnit),
    onEnd: () => onChangeEnd?.(),
  });

  const left = range.start * pointsPerUnit;
  const right = (length - range.end) * pointsPerUnit;
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View onLayout={onLayout} style={[styles.container, style]}>
        {children}
        <View style={[styles.excluded, { left: 0, width: left && left + TRIM_HANDLE_WIDTH }]} />
        <View style={[styles.excluded, { right: 0, width: right && right + TRIM_HANDLE_WIDTH }]} />
        <View style={[styles.frame, { left, right }]}>
          {EDGES.map((edge) => (
            <TrimHandle
              key={edge}
              {...getAdjustableProps({
                label: labels[edge],
                value: range[edge],
                min: 0,
                max: length,
                valueText: formatValue(range[edge], edge),
                onStep(direction) {
                  moveEdge(edge, range[edge] + direction * Math.ceil(length / 1000));
                  onChangeEnd?.();
                },
              })}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    paddingHorizontal: TRIM_HANDLE_WIDTH,
    paddingVertical: 6,
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  excluded: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.dimOverlay },
  frame: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderRadius: 10,
    borderTopWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.highlight,
    overflow: 'hidden',
  },
  handle: {
    width: TRIM_HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.highlight,
  },
  handleIndicator: { width: 3, height: 20, borderRadius: 2, opacity: 0.45, backgroundColor: colors.onHighlight },
}));
