import { useDeferredValue, useRef } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { TRIM_HANDLE_WIDTH } from '@/constants/dimensions';
import { getRangeLength, type FrameRange, type SampleEdit } from '@/src/dsp/sampleEdit';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import type { SampleAudio } from '@/src/library/samples/sampleAudio';
import { createStylesHook } from '@/src/theme/useColors';
import { clamp } from '@/src/utils/math';

import { FLAG_WIDTH, MarkerView, type Marker } from './MarkerView';
import { TimeRuler } from './TimeRuler';
import { useCanvasGesture } from './useCanvasGesture';
import { useViewport } from './useViewport';
import { ViewportControls } from './ViewportControls';
import { ZoomedWaveform } from './ZoomedWaveform';

const VERTICAL_PADDING = 10;
const MIN_FLAG_SPACING = FLAG_WIDTH - 2;

export interface WaveformEditorProps {
  audio: SampleAudio;
  /** Must be memoized. Every frame in the other props is a frame of the edited audio. */
  edit: SampleEdit;
  color: string;
  activeRange: FrameRange;
  activeColor: string;
  /** The style of the band behind `activeRange`. */
  activeStyle: StyleProp<ViewStyle>;
  /** Ordered by frame. */
  markers: readonly Marker[];
  playheadFrame?: SharedValue<number | null>;
  onMarkerChange(index: number, frame: number): void;
  onChangeEnd(): void;
  onTap?(frame: number): void;
  /** Must give the view a height. */
  style: StyleProp<ViewStyle>;
}

/** A full-width waveform with draggable markers, which zooms and scrolls down to single frames. */
export function WaveformEditor({
  markers,
  playheadFrame,
  activeStyle,
  onMarkerChange,
  onChangeEnd,
  onTap,
  style,
  ...waveformProps
}: WaveformEditorProps) {
  const styles = useStyles();
  const { audio, edit, activeRange } = waveformProps;
  const { width, height, onLayout } = useLayoutSize();
  const viewport = useViewport(getRangeLength(edit.range));
  const { visibleRange } = viewport;
  const plotWidth = Math.max(1, width - 2 * TRIM_HANDLE_WIDTH);
  const pointsPerFrame = plotWidth / getRangeLength(visibleRange);
  const originX = TRIM_HANDLE_WIDTH - visibleRange.start * pointsPerFrame;
  const getX = (frame: number) => originX + frame * pointsPerFrame;
  const lastTouchedFrame = useRef<number | null>(null);
  // Up to 63 markers are added at once, so they mount in an interruptible render.
  const mountedMarkerCount = useDeferredValue(markers.length);

  function moveMarker(index: number, frame: number) {
    const marker = markers[index];
    const limitedFrame = clamp(Math.round(frame), marker.minFrame, marker.maxFrame);
    lastTouchedFrame.current = limitedFrame;
    if (limitedFrame !== marker.frame) onMarkerChange(index, limitedFrame);
  }

  /** Centers on the last touched frame if it is in view, so that zooming in keeps the marker being placed. */
  const stepZoom = useStableCallback((factor: number) => {
    const frame = lastTouchedFrame.current ?? activeRange.start;
    const isVisible = frame >= visibleRange.start && frame <= visibleRange.end;
    viewport.zoomBy(factor, isVisible ? frame : (visibleRange.start + visibleRange.end) / 2, 0.5);
  });

  const stepMarker = useStableCallback((index: number, direction: number) => {
    moveMarker(index, markers[index].frame + direction * Math.ceil(1 / pointsPerFrame));
    onChangeEnd();
  });
  const gesture = useCanvasGesture({
    viewport,
    plotWidth,
    markers,
    getX,
    onMarkerMove: moveMarker,
    onMarkerMoveEnd: onChangeEnd,
    onTap(frame) {
      lastTouchedFrame.current = frame;
      onTap?.(frame);
    },
  });
  const playheadStyle = useAnimatedStyle(() => {
    const frame = playheadFrame?.get() ?? null;
    return {
      opacity: frame === null ? 0 : 1,
      transform: [{ translateX: clamp(originX + (frame ?? 0) * pointsPerFrame, -4, width + 4) }],
    };
  });

  const [activeLeft, activeRight] = [activeRange.start, activeRange.end].map((frame) => clamp(getX(frame), 0, width));
  return (
    <View style={style}>
      <ViewportControls audio={audio} edit={edit} viewport={viewport} onZoom={stepZoom} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View role="group" aria-label="Waveform" onLayout={onLayout} style={styles.canvas}>
          {width > 0 && (
            <>
              <View style={[styles.band, activeStyle, { left: activeLeft, width: activeRight - activeLeft }]} />
              <View aria-hidden style={styles.plot}>
                <ZoomedWaveform
                  {...waveformProps}
                  visibleRange={visibleRange}
                  width={plotWidth}
                  height={Math.max(1, height - 2 * VERTICAL_PADDING)}
                />
              </View>
              {markers.slice(0, mountedMarkerCount).map((marker, index) => {
                const x = getX(marker.frame);
                if (x < 0 || x > width) return null;
                const nextX = getX(markers[index + 1]?.frame ?? getRangeLength(edit.range));
                const isUnderActiveFlag = x > activeLeft && x < activeLeft + MIN_FLAG_SPACING;
                const hasFlag =
                  marker.frame === activeRange.start || (nextX - x >= MIN_FLAG_SPACING && !isUnderActiveFlag);
                return <MarkerView key={index} {...marker} index={index} x={x} hasFlag={hasFlag} onStep={stepMarker} />;
              })}
            </>
          )}
          <Animated.View testID="playhead" style={[styles.band, styles.playhead, playheadStyle]} />
        </View>
      </GestureDetector>
      <TimeRuler range={visibleRange} sampleRate={audio.sample.sampleRate} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.card },
  plot: { position: 'absolute', left: TRIM_HANDLE_WIDTH, top: VERTICAL_PADDING, pointerEvents: 'none' },
  band: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  playhead: { left: -1, width: 2, backgroundColor: colors.accent },
}));
