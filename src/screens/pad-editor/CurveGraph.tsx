import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { CARD_RADIUS } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { useDragGesture } from '@/src/hooks/useDragGesture';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { layout } from '@/src/theme/layout';
import { createStylesHook, useColors } from '@/src/theme/useColors';
import { clamp } from '@/src/utils/math';

const HANDLE_SIZE = 22;
const PADDING = 16;
const LABEL_HEIGHT = 30;
const LABEL_WIDTH = 80;

/** Both coordinates run from 0 to 1, with the origin at the bottom left. */
export interface GraphPoint {
  x: number;
  y: number;
}

interface CurveGraphProps {
  /** Describes the picture. The sliders beside it are its accessible controls. */
  label: string;
  points: readonly GraphPoint[];
  gridLines: readonly { x: number; label: string }[];
  handles: readonly (GraphPoint & { name: string; onMove(point: GraphPoint): void })[];
  /** Whether the curve affects the sound; it is gray otherwise. */
  isActive: boolean;
  onMoveEnd(): void;
}

/** Returns `count` evenly spaced points of the function `getY`. */
export function sampleCurve(count: number, getY: (x: number) => number): GraphPoint[] {
  return Array.from({ length: count }, (_, index) => ({ x: index / (count - 1), y: getY(index / (count - 1)) }));
}

/** A filled curve with handles. A drag anywhere moves the nearest handle. */
export function CurveGraph({ label, points, gridLines, handles, isActive, onMoveEnd }: CurveGraphProps) {
  const styles = useStyles();
  const colors = useColors();
  const { width, height, onLayout } = useLayoutSize();
  const plotWidth = width - 2 * PADDING;
  const plotHeight = height - PADDING - LABEL_HEIGHT;
  const getLeft = (x: number) => PADDING + x * plotWidth;
  const getTop = (y: number) => PADDING + (1 - clamp(y, 0, 1)) * plotHeight;
  const dragOrigin = useRef({ index: 0, x: 0, y: 0 });

  const gesture = useDragGesture('both', {
    onBegin({ x, y }) {
      const distances = handles.map((handle) => Math.hypot(getLeft(handle.x) - x, getTop(handle.y) - y));
      const index = distances.indexOf(Math.min(...distances));
      dragOrigin.current = { index, x: handles[index].x, y: handles[index].y };
    },
    onMove: ({ x, y, startX, startY }) =>
      handles[dragOrigin.current.index].onMove({
        x: clamp(dragOrigin.current.x + (x - startX) / plotWidth, 0, 1),
        y: clamp(dragOrigin.current.y - (y - startY) / plotHeight, 0, 1),
      }),
    onEnd: () => onMoveEnd(),
  });

  const color = isActive ? colors.accent : colors.inactiveWaveform;
  const curve = `M${points.map(({ x, y }) => `${getLeft(x).toFixed(1)} ${getTop(y).toFixed(1)}`).join('L')}`;
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.graph}>
        {width > 0 && (
          <>
            <Svg width={width} height={height} style={layout.overlay}>
              <Path
                d={gridLines.map(({ x }) => `M${getLeft(x)} 0V${getTop(0)}`).join('')}
                stroke={colors.controlFill}
              />
              <Path d={`${curve}V${getTop(0)}H${getLeft(0)}Z`} fill={color} fillOpacity={0.18} />
              <Path d={curve} stroke={color} strokeWidth={2} strokeLinejoin="round" fill="none" />
            </Svg>
            {gridLines.map((line, index) => (
              <AppText
                key={index}
                variant="tool"
                color="secondaryText"
                isCentered
                style={[styles.label, { left: getLeft(line.x) - LABEL_WIDTH / 2 }]}
              >
                {line.label}
              </AppText>
            ))}
            {handles.map(({ name, x, y }) => (
              <View
                key={name}
                testID={`${name}-handle`}
                style={[styles.handle, { left: getLeft(x) - HANDLE_SIZE / 2, top: getTop(y) - HANDLE_SIZE / 2 }]}
              />
            ))}
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  graph: {
    flexGrow: 1,
    minHeight: 100,
    marginBottom: 6,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  label: { position: 'absolute', bottom: 4, width: LABEL_WIDTH },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    backgroundColor: colors.sliderThumb,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.45)',
  },
}));
