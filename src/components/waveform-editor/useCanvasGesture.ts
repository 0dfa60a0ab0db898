import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { TOUCH_TARGET, TRIM_HANDLE_WIDTH } from '@/constants/dimensions';
import { getRangeLength } from '@/src/dsp/sampleEdit';
import { createTapGesture, useDragGesture } from '@/src/hooks/useDragGesture';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { clamp } from '@/src/utils/math';

import { MARKER_CENTER_OFFSETS, type Marker } from './MarkerView';
import type { Viewport } from './useViewport';

interface CanvasGestureOptions {
  viewport: Viewport;
  /** The width of the waveform, which is inset by a trim handle on each side. */
  plotWidth: number;
  markers: readonly Marker[];
  getX(frame: number): number;
  /** `frame` is neither rounded nor limited. */
  onMarkerMove(index: number, frame: number): void;
  onMarkerMoveEnd(): void;
  onTap(frame: number): void;
}

/** A drag moves the marker under the finger, or else scrolls. A pinch zooms. */
export function useCanvasGesture({
  viewport,
  plotWidth,
  markers,
  getX,
  onMarkerMove,
  onMarkerMoveEnd,
  onTap,
}: CanvasGestureOptions) {
  const { visibleRange } = viewport;
  const getPosition = (x: number) => clamp((x - TRIM_HANDLE_WIDTH) / plotWidth, 0, 1);
  const getFrame = (x: number) => visibleRange.start + getPosition(x) * getRangeLength(visibleRange);
  const dragOrigin = useRef({ markerIndex: -1, frame: 0 });
  const pinch = useRef({ frame: 0, visibleLength: 1 });

  function findMarkerIndex(x: number): number {
    const distances = markers.map(({ kind, frame, minFrame, maxFrame }) =>
      minFrame < maxFrame ? Math.abs(getX(frame) + MARKER_CENTER_OFFSETS[kind] - x) : Infinity,
    );
    const minDistance = Math.min(...distances);
    return minDistance <= TOUCH_TARGET / 2 ? distances.indexOf(minDistance) : -1;
  }

  const drag = useDragGesture('x', {
    onBegin({ x }) {
      const markerIndex = findMarkerIndex(x);
      dragOrigin.current = { markerIndex, frame: markerIndex < 0 ? visibleRange.start : markers[markerIndex].frame };
    },
    onMove({ x, startX }) {
      const { markerIndex, frame } = dragOrigin.current;
      const movedFrames = ((x - startX) * getRangeLength(visibleRange)) / plotWidth;
      if (markerIndex < 0) viewport.scrollTo(frame - movedFrames);
      else if (markerIndex < markers.length) onMarkerMove(markerIndex, frame + movedFrames);
    },
    onEnd: () => onMarkerMoveEnd(),
  });
  const handleTap = useStableCallback(({ x }: { x: number }) =>
    onTap(Math.min(Math.floor(getFrame(x)), Math.ceil(visibleRange.end) - 1)),
  );
  const handlePinchStart = useStableCallback(({ focalX, scale }: { focalX: number; scale: number }) => {
    pinch.current = { frame: getFrame(focalX), visibleLength: getRangeLength(visibleRange) * scale };
  });
  const handlePinch = useStableCallback(
    ({ focalX, scale, numberOfPointers }: { focalX: number; scale: number; numberOfPointers: number }) => {
      // The focal point jumps to the remaining finger when the other one lifts.
      if (numberOfPointers < 2) return;
      const { frame, visibleLength } = pinch.current;
      viewport.zoomBy((scale * getRangeLength(visibleRange)) / visibleLength, frame, getPosition(focalX));
    },
  );
  return useMemo(
    () =>
      Gesture.Race(
        Gesture.Simultaneous(drag, Gesture.Pinch().runOnJS(true).onStart(handlePinchStart).onUpdate(handlePinch)),
        createTapGesture(handleTap),
      ),
    [drag, handlePinchStart, handlePinch, handleTap],
  );
}
