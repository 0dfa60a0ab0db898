import { View, type StyleProp, type ViewStyle } from 'react-native';

import { TRIM_HANDLE_WIDTH } from '@/constants/dimensions';
import { getRangeLength, type FrameRange, type SampleEdit } from '@/src/dsp/sampleEdit';
import { useGrowingCount } from '@/src/hooks/useGrowingCount';
import { useStore } from '@/src/hooks/useStore';
import type { SampleAudio } from '@/src/library/samples/sampleAudio';
import { createStylesHook } from '@/src/theme/useColors';
import { clamp } from '@/src/utils/math';
import type { ReadableStore } from '@/src/utils/store';

import { AppText } from '../AppText';
import { formatPreciseTime } from '../samples/sampleText';
import { MarkerView, type Marker } from './MarkerView';
import { selectFlagIndexes } from './selectFlagIndexes';
import { ZoomedWaveform } from './ZoomedWaveform';

const VERTICAL_PADDING = 10;

export interface WaveformContent {
  audio: SampleAudio;
  /** Must be memoized. Every frame in the other props is a frame of the edited audio. */
  edit: SampleEdit;
  color: string;
  /** An end that lies on a marker follows it during a drag. */
  activeRange: FrameRange;
  activeColor: string;
  /** The style of the band behind `activeRange`. */
  activeStyle: StyleProp<ViewStyle>;
  /** Ordered by frame. */
  markers: readonly Marker[];
}

export interface MarkerDrag {
  index: number;
  frame: number;
}

interface WaveformCanvasProps extends WaveformContent {
  /** A store, so that a step of a drag renders only this component. */
  dragStore: ReadableStore<MarkerDrag | null>;
  visibleRange: FrameRange;
  width: number;
  height: number;
  getX(frame: number): number;
  /** Must have a stable identity. */
  onMarkerStep(index: number, direction: number): void;
}

/** Draws the waveform, its active range and its markers, with the dragged marker at its current frame. */
export function WaveformCanvas({
  markers,
  activeStyle,
  dragStore,
  width,
  height,
  getX,
  onMarkerStep,
  ...waveformProps
}: WaveformCanvasProps) {
  const styles = useStyles();
  const drag = useStore(dragStore);
  const getShownFrame = (frame: number) => (drag && frame === markers[drag.index]?.frame ? drag.frame : frame);
  const { start, end } = waveformProps.activeRange;
  const activeRange = { start: getShownFrame(start), end: getShownFrame(end) };
  const [activeLeft, activeRight] = [activeRange.start, activeRange.end].map((frame) => clamp(getX(frame), 0, width));
  const frames = markers.slice(0, useGrowingCount(markers.length)).map(({ frame }) => getShownFrame(frame));
  const xs = frames.map(getX);
  const flagIndexes = selectFlagIndexes(
    xs,
    getX(getRangeLength(waveformProps.edit.range)),
    drag?.index ?? frames.indexOf(activeRange.start),
  );
  return (
    <>
      <View style={[styles.band, activeStyle, { left: activeLeft, width: activeRight - activeLeft }]} />
      <View aria-hidden style={styles.plot}>
        <ZoomedWaveform
          {...waveformProps}
          activeRange={activeRange}
          width={Math.max(1, width - 2 * TRIM_HANDLE_WIDTH)}
          height={Math.max(1, height - 2 * VERTICAL_PADDING)}
        />
      </View>
      {xs.map(
        (x, index) =>
          x >= 0 &&
          x <= width && (
            <MarkerView
              key={index}
              {...markers[index]}
              frame={frames[index]}
              index={index}
              x={x}
              hasFlag={flagIndexes.has(index)}
              onStep={onMarkerStep}
            />
          ),
      )}
      {drag && (
        <AppText aria-hidden variant="pill" color="onHighlight" style={styles.position}>
          {formatPreciseTime(drag.frame / waveformProps.audio.sample.sampleRate, 3)}
        </AppText>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  plot: { position: 'absolute', left: TRIM_HANDLE_WIDTH, top: VERTICAL_PADDING, pointerEvents: 'none' },
  band: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  position: {
    position: 'absolute',
    zIndex: 2,
    bottom: 8,
    alignSelf: 'center',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 6,
    overflow: 'hidden',
    fontVariant: ['tabular-nums'],
    backgroundColor: colors.highlight,
  },
}));
