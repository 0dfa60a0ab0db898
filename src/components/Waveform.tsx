import { memo, useMemo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { WAVEFORM_BAR_PITCH, WAVEFORM_STROKE_WIDTH } from '@/constants/dimensions';
import { resizePeaks } from '@/src/dsp/peaks';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { layout } from '@/src/theme/layout';
import { clamp } from '@/src/utils/math';

interface WaveformProps {
  /** Magnitudes from 0 to 1, stretched or reduced to the bars that fit. */
  peaks: ArrayLike<number>;
  color: string;
  /** Must give the view a size. */
  style?: StyleProp<ViewStyle>;
}

const MIN_BAR_HEIGHT = 1.5;

/** Returns one vertical SVG path segment per value of `peaks`. */
export function createBarSegments(peaks: readonly number[], height: number): string[] {
  return peaks.map((peak, index) => {
    const barHeight = clamp(peak * height, MIN_BAR_HEIGHT, height);
    return `M${index * WAVEFORM_BAR_PITCH + WAVEFORM_STROKE_WIDTH / 2} ${((height - barHeight) / 2).toFixed(1)}v${barHeight.toFixed(1)}`;
  });
}

function createBarsPath(peaks: ArrayLike<number>, width: number, height: number): string {
  return createBarSegments(resizePeaks(peaks, Math.floor((width + 1) / WAVEFORM_BAR_PITCH)), height).join('');
}

export const Waveform = memo(function Waveform({ peaks, color, style }: WaveformProps) {
  const { width, height, onLayout } = useLayoutSize();
  const path = useMemo(() => createBarsPath(peaks, width, height), [peaks, width, height]);
  return (
    <View aria-hidden onLayout={onLayout} style={style}>
      {width > 0 && (
        <Svg width={width} height={height} style={layout.overlay}>
          <Path d={path} stroke={color} strokeWidth={WAVEFORM_STROKE_WIDTH} />
        </Svg>
      )}
    </View>
  );
});
