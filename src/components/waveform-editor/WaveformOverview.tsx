import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { PILL_HEIGHT, PILL_RADIUS, TOUCH_TARGET, WAVEFORM_BAR_PITCH } from '@/constants/dimensions';
import { getRangeLength, type SampleEdit } from '@/src/dsp/sampleEdit';
import { useDragGesture } from '@/src/hooks/useDragGesture';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import type { SampleAudio } from '@/src/library/samples/sampleAudio';
import { layout } from '@/src/theme/layout';
import { createStylesHook, useColors } from '@/src/theme/useColors';
import { clamp } from '@/src/utils/math';

import { getAdjustableProps } from '../adjustableProps';
import { Waveform } from '../Waveform';
import type { Viewport } from './useViewport';
import { measureBars } from './waveformData';

const MIN_WINDOW_WIDTH = 10;

/** The whole sound with a window over its visible part. A drag scrolls. */
export function WaveformOverview({
  audio,
  edit,
  viewport,
}: {
  audio: SampleAudio;
  edit: SampleEdit;
  viewport: Viewport;
}) {
  const styles = useStyles();
  const colors = useColors();
  const { width, onLayout } = useLayoutSize();
  const { visibleRange, scrollTo } = viewport;
  const frameCount = getRangeLength(edit.range);
  const visibleLength = getRangeLength(visibleRange);
  const peaks = useMemo(
    () => measureBars(audio, edit, { start: 0, end: frameCount }, Math.ceil(width / WAVEFORM_BAR_PITCH)),
    [audio, edit, frameCount, width],
  );
  const windowWidth = Math.max(MIN_WINDOW_WIDTH, (width * visibleLength) / frameCount);
  const windowLeft = clamp((width * visibleRange.start) / frameCount, 0, width - windowWidth);
  const dragOffsetFrames = useRef(0);
  const gesture = useDragGesture('x', {
    onBegin({ x }) {
      const frame = (x * frameCount) / width;
      const isOnWindow = Math.abs(x - windowLeft - windowWidth / 2) <= Math.max(windowWidth, TOUCH_TARGET) / 2;
      dragOffsetFrames.current = isOnWindow ? frame - visibleRange.start : visibleLength / 2;
      scrollTo(frame - dragOffsetFrames.current);
    },
    onMove: ({ x }) => scrollTo((x * frameCount) / width - dragOffsetFrames.current),
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getAdjustableProps({
          label: 'Visible part',
          value: visibleRange.start,
          min: 0,
          max: frameCount,
          valueText: `Frames ${Math.round(visibleRange.start)} to ${Math.round(visibleRange.end)}`,
          onStep: (direction) => scrollTo(visibleRange.start + (direction * visibleLength) / 2),
        })}
        onLayout={onLayout}
        style={styles.target}
      >
        <View style={styles.strip}>
          <Waveform peaks={peaks} color={colors.inactiveWaveform} style={layout.fill} />
        </View>
        {viewport.canZoomOut && <View style={[styles.window, { left: windowLeft, width: windowWidth }]} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center' },
  strip: {
    height: PILL_HEIGHT,
    paddingVertical: 3,
    borderRadius: PILL_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.card,
  },
  window: { position: 'absolute', height: PILL_HEIGHT, borderRadius: 6, borderWidth: 2, borderColor: colors.accent },
}));
