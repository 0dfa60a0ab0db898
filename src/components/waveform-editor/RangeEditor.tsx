import { getRangeLength, type FrameRange } from '@/src/dsp/sampleEdit';
import { createStylesHook, useColors } from '@/src/theme/useColors';

import { WaveformEditor, type WaveformEditorProps } from './WaveformEditor';

export const RANGE_EDGES = ['start', 'end'] as const;

export type EdgeHandler = (edge: keyof FrameRange, frame: number) => void;

interface RangeEditorProps extends Pick<
  WaveformEditorProps,
  'audio' | 'edit' | 'color' | 'playheadFrame' | 'onTap' | 'style'
> {
  /** Names the handles, as in “Loop start”. */
  label: string;
  range: FrameRange;
  minLength: number;
  /** Runs for each step of a drag. */
  onEdgeDrag?: EdgeHandler;
  /** Runs at the end of a drag, and for a key press. */
  onEdgeChange: EdgeHandler;
}

/** A zoomable waveform with a yellow frame around `range`. */
export function RangeEditor({ label, range, minLength, color, onEdgeDrag, onEdgeChange, ...props }: RangeEditorProps) {
  return (
    <WaveformEditor
      {...props}
      color={useColors().inactiveWaveform}
      activeRange={range}
      activeColor={color}
      activeStyle={useStyles().frame}
      markers={[
        { kind: 'start', label: `${label} start`, frame: range.start, minFrame: 0, maxFrame: range.end - minLength },
        {
          kind: 'end',
          label: `${label} end`,
          frame: range.end,
          minFrame: range.start + minLength,
          maxFrame: getRangeLength(props.edit.range),
        },
      ]}
      onMarkerDrag={(index, frame) => onEdgeDrag?.(RANGE_EDGES[index], frame)}
      onMarkerChange={(index, frame) => onEdgeChange(RANGE_EDGES[index], frame)}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { borderTopWidth: 2, borderBottomWidth: 2, borderColor: colors.highlight },
}));
