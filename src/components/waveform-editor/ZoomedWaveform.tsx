import { useCallback, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { WAVEFORM_BAR_PITCH, WAVEFORM_STROKE_WIDTH } from '@/constants/dimensions';
import type { PcmSource } from '@/src/dsp/pcm';
import { getRangeLength, getSourceRange, type FrameRange, type SampleEdit } from '@/src/dsp/sampleEdit';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import type { SampleAudio } from '@/src/library/samples/sampleAudio';
import { useColors } from '@/src/theme/useColors';
import { clamp } from '@/src/utils/math';

import { createBarSegments } from '../Waveform';
import { getFrameValues, measureBars, type DetailWindow } from './waveformData';

/** A view of at most this many frames is drawn from the audio file, which is read in blocks of this size. */
const DETAIL_FRAMES = 16384;
/** Up to this density the signal is drawn as a line, not as bars. */
const MAX_LINE_FRAMES_PER_POINT = 2;
const MIN_DOT_SPACING = 6;

interface ZoomedWaveformProps {
  audio: SampleAudio;
  edit: SampleEdit;
  visibleRange: FrameRange;
  color: string;
  /** Bars in this range get `activeColor`. */
  activeRange: FrameRange;
  activeColor: string;
  width: number;
  height: number;
}

/** Returns undefined while `range` is too long to read or is being read. */
function useDetailWindow(source: PcmSource, range: FrameRange): DetailWindow | undefined {
  const isDetailed = getRangeLength(range) <= DETAIL_FRAMES;
  const start = isDetailed ? Math.floor(range.start / DETAIL_FRAMES) * DETAIL_FRAMES : null;
  const { value } = useAsyncValue(
    useCallback(async () => {
      if (start === null) return undefined;
      // The margins keep the view covered while the next window is read.
      const readRange = {
        start: Math.max(0, start - DETAIL_FRAMES / 2),
        end: Math.min(source.frameCount, start + 2.5 * DETAIL_FRAMES),
      };
      return { range: readRange, channels: await source.readFrames(readRange.start, getRangeLength(readRange)) };
    }, [source, start]),
  );
  return isDetailed && value && value.range.start <= range.start && value.range.end >= range.end ? value : undefined;
}

/** Draws the visible part of the edited audio, at a cost that does not depend on its length. */
export function ZoomedWaveform({
  audio,
  edit,
  visibleRange,
  color,
  activeRange,
  activeColor,
  width,
  height,
}: ZoomedWaveformProps) {
  const colors = useColors();
  const pointsPerFrame = width / getRangeLength(visibleRange);
  const wholeFrames = { start: Math.floor(visibleRange.start), end: Math.ceil(visibleRange.end) };
  const detail = useDetailWindow(audio.source, getSourceRange(edit, wholeFrames));
  const isLine = detail !== undefined && pointsPerFrame * MAX_LINE_FRAMES_PER_POINT >= 1;
  const segments = useMemo(
    () =>
      isLine
        ? []
        : createBarSegments(
            measureBars(audio, edit, visibleRange, Math.round(width / WAVEFORM_BAR_PITCH), detail),
            height,
          ),
    [isLine, audio, edit, visibleRange, width, height, detail],
  );
  const getX = (frame: number) => (frame - visibleRange.start) * pointsPerFrame;

  if (isLine) {
    const lines = getFrameValues(edit, wholeFrames, detail).map((values) =>
      values.map(
        (value, index) =>
          `${getX(wholeFrames.start + index + 0.5).toFixed(1)} ${(((1 - clamp(value, -1, 1)) * height) / 2).toFixed(1)}`,
      ),
    );
    return (
      <Svg width={width} height={height}>
        <Path d={`M0 ${height / 2}h${width}`} stroke={colors.separator} />
        <Path
          d={lines.map((points) => `M${points.join('L')}`).join('')}
          stroke={activeColor}
          strokeWidth={1.5}
          strokeLinejoin="round"
          fill="none"
        />
        {pointsPerFrame >= MIN_DOT_SPACING && (
          <Path
            d={lines
              .flat()
              .map((point) => `M${point}h0.01`)
              .join('')}
            stroke={activeColor}
            strokeWidth={5}
            strokeLinecap="round"
          />
        )}
      </Svg>
    );
  }
  const [firstBar, endBar] = [activeRange.start, activeRange.end].map((frame) =>
    Math.max(0, Math.round(getX(frame) / WAVEFORM_BAR_PITCH)),
  );
  return (
    <Svg width={width} height={height}>
      <Path
        d={[...segments.slice(0, firstBar), ...segments.slice(endBar)].join('')}
        stroke={color}
        strokeWidth={WAVEFORM_STROKE_WIDTH}
      />
      <Path d={segments.slice(firstBar, endBar).join('')} stroke={activeColor} strokeWidth={WAVEFORM_STROKE_WIDTH} />
    </Svg>
  );
}
