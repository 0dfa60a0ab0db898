import { getRangeLength, type FrameRange } from '@/src/dsp/sampleEdit';
import { createStylesHook, useColors } from '@/src/theme/useColors';

import { WaveformEditor, type WaveformEditorProps } from './WaveformEditor';

export const RANGE_EDGES = ['start', 'end'] as const;

export interface RangeProps {
  /** Names the handles, as in “Loop start”. */
  label: string;
  range: FrameRange;
  onChange(range: FrameRange): void;
  onChangeEnd(): void;
}

interface RangeEditorProps
  extends RangeProps, Pick<WaveformEditorProps, 'audio' | 'edit' | 'color' | 'playheadFrame' | 'onTap' | 'style'> {
  minLength: number;
}

/** A zoomable waveform with a yellow frame around `range`. */
export function RangeEditor({ label, range, minLength, color, onChange, ...props }: RangeEditorProps) {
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
      onMarkerChange={(index, frame) => onChange({ ...range, [RANGE_EDGES[index]]: frame })}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { borderTopWidth: 2, borderBottomWidth: 2, borderColor: colors.highlight },
}));
