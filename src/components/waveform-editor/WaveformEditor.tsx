import { useRef, useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { TRIM_HANDLE_WIDTH } from '@/constants/dimensions';
import { getRangeLength } from '@/src/dsp/sampleEdit';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { createStylesHook } from '@/src/theme/useColors';
import { clamp } from '@/src/utils/math';
import { createStore } from '@/src/utils/store';

import { TimeRuler } from './TimeRuler';
import { useCanvasGesture } from './useCanvasGesture';
import { useViewport } from './useViewport';
import { ViewportControls } from './ViewportControls';
import { WaveformCanvas, type MarkerDrag, type WaveformContent } from './WaveformCanvas';

export interface WaveformEditorProps extends WaveformContent {
  playheadFrame?: SharedValue<number | null>;
  /** Runs for each step of a drag. The waveform follows the finger without it. */
  onMarkerDrag?(index: number, frame: number): void;
  /** Runs at the end of a drag, and for a key press. */
  onMarkerChange(index: number, frame: number): void;
  onTap?(frame: number): void;
  /** Must give the view a height. */
  style: StyleProp<ViewStyle>;
}

/** A full-width waveform with draggable markers, which zooms and scrolls down to single frames. */
export function WaveformEditor({
  playheadFrame,
  onMarkerDrag,
  onMarkerChange,
  onTap,
  style,
  ...content
}: WaveformEditorProps) {
  const styles = useStyles();
  const { audio, edit, activeRange, markers } = content;
  const { width, height, onLayout } = useLayoutSize();
  const viewport = useViewport(getRangeLength(edit.range));
  const { visibleRange } = viewport;
  const plotWidth = Math.max(1, width - 2 * TRIM_HANDLE_WIDTH);
  const pointsPerFrame = plotWidth / getRangeLength(visibleRange);
  const originX = TRIM_HANDLE_WIDTH - visibleRange.start * pointsPerFrame;
  const getX = (frame: number) => originX + frame * pointsPerFrame;
  const lastTouchedFrame = useRef<number | null>(null);
  const [dragStore] = useState(() => createStore<MarkerDrag | null>(null));

  function dragMarker(index: number, targetFrame: number) {
    const marker = markers[index];
    const frame = clamp(Math.round(targetFrame), marker.minFrame, marker.maxFrame);
    lastTouchedFrame.current = frame;
    if (frame === (dragStore.getState() ?? marker).frame) return;
    dragStore.setState({ index, frame });
    onMarkerDrag?.(index, frame);
  }

  function endMarkerDrag() {
    const drag = dragStore.getState();
    dragStore.setState(null);
    if (drag) onMarkerChange(drag.index, drag.frame);
  }

  /** Centers on the last touched frame if it is in view, so that zooming in keeps the marker being placed. */
  const stepZoom = useStableCallback((factor: number) => {
    const frame = lastTouchedFrame.current ?? activeRange.start;
    const isVisible = frame >= visibleRange.start && frame <= visibleRange.end;
    viewport.zoomBy(factor, isVisible ? frame : (visibleRange.start + visibleRange.end) / 2, 0.5);
  });

  const stepMarker = useStableCallback((index: number, direction: number) => {
    dragMarker(index, markers[index].frame + direction * Math.ceil(1 / pointsPerFrame));
    endMarkerDrag();
  });
  const gesture = useCanvasGesture({
    viewport,
    plotWidth,
    markers,
    getX,
    onMarkerMove: dragMarker,
    onMarkerMoveEnd: endMarkerDrag,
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

  return (
    <View style={style}>
      <ViewportControls audio={audio} edit={edit} viewport={viewport} onZoom={stepZoom} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View role="group" aria-label="Waveform" onLayout={onLayout} style={styles.canvas}>
          {width > 0 && (
            <WaveformCanvas
              {...content}
              dragStore={dragStore}
              visibleRange={visibleRange}
              width={width}
              height={height}
              getX={getX}
              onMarkerStep={stepMarker}
            />
          )}
          <Animated.View testID="playhead" style={[styles.playhead, playheadStyle]} />
        </View>
      </GestureDetector>
      <TimeRuler range={visibleRange} sampleRate={audio.sample.sampleRate} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.card },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    pointerEvents: 'none',
    backgroundColor: colors.accent,
  },
}));
