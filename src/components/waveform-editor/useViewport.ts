import { useMemo, useState } from 'react';

import { getRangeLength, type FrameRange } from '@/src/dsp/sampleEdit';
import { clamp } from '@/src/utils/math';

const MIN_VISIBLE_FRAMES = 24;

export interface Viewport {
  /** Its ends may be fractional. */
  visibleRange: FrameRange;
  canZoomIn: boolean;
  canZoomOut: boolean;
  scrollTo(startFrame: number): void;
  /** Magnifies by `factor` and shows `frame` at `position`, from 0 at the left edge to 1 at the right. */
  zoomBy(factor: number, frame: number, position: number): void;
}

function createViewport(frameCount: number, visibleRange: FrameRange, onChange: (range: FrameRange) => void): Viewport {
  const visibleLength = getRangeLength(visibleRange);

  function showRange(startFrame: number, length: number) {
    const start = clamp(startFrame, 0, frameCount - length);
    onChange({ start, end: Math.min(frameCount, start + length) });
  }

  return {
    visibleRange,
    canZoomIn: Math.round(visibleLength) > MIN_VISIBLE_FRAMES,
    canZoomOut: Math.round(visibleLength) < frameCount,
    scrollTo: (startFrame) => showRange(startFrame, visibleLength),
    zoomBy(factor, frame, position) {
      const length = clamp(visibleLength / factor, MIN_VISIBLE_FRAMES, frameCount);
      showRange(frame - position * length, length);
    },
  };
}

/** Holds the visible part of audio with `frameCount` frames. A change of `frameCount` shows all of it. */
export function useViewport(frameCount: number): Viewport {
  const fullRange = useMemo(() => ({ start: 0, end: frameCount }), [frameCount]);
  const [state, setState] = useState({ fullRange, range: fullRange });
  const visibleRange = state.fullRange === fullRange ? state.range : fullRange;
  return useMemo(
    () => createViewport(fullRange.end, visibleRange, (range) => setState({ fullRange, range })),
    [fullRange, visibleRange],
  );
}
