import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { PatternOverview as Overview } from '@/src/sequencing/patternOverview';
import { getTrackColor } from '@/src/theme/audioColors';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';

const MAX_LANE_HEIGHT = 14;

/** Draws one lane of colored marks per track. `style` must give the view a size. */
export const PatternOverview = memo(function PatternOverview({
  lanes,
  style,
}: {
  lanes: Overview;
  style: StyleProp<ViewStyle>;
}) {
  const colors = useColors();
  const { width, height, onLayout } = useLayoutSize();
  const laneHeight = Math.min(MAX_LANE_HEIGHT, height / lanes.length);
  const top = (height - laneHeight * lanes.length) / 2;
  return (
    <View aria-hidden onLayout={onLayout} style={style}>
      {width > 0 && (
        <Svg width={width} height={height} style={layout.overlay}>
          {lanes.map((lane, laneIndex) => {
            const columnWidth = width / lane.cells.length;
            const markWidth = Math.min(columnWidth * 0.72, laneHeight * 0.5);
            const path = [...lane.cells].map((cell, column) => {
              const length = Math.max(0.1, ((laneHeight * 0.75 - markWidth) * Number(cell) ** 2) / 81);
              const y = top + laneHeight * (laneIndex + 0.5) - length / 2;
              return cell === '0'
                ? ''
                : `M${(columnWidth * (column + 0.5)).toFixed(1)} ${y.toFixed(1)}v${length.toFixed(1)}`;
            });
            return (
              <Path
                key={laneIndex}
                d={path.join('')}
                stroke={getTrackColor(colors, lane)}
                strokeWidth={markWidth}
                strokeLinecap="round"
              />
            );
          })}
        </Svg>
      )}
    </View>
  );
});
