import { Fragment } from 'react';
import { View } from 'react-native';

import { getRangeLength, type FrameRange } from '@/src/dsp/sampleEdit';
import { layout } from '@/src/theme/layout';
import { createStylesHook, useColors } from '@/src/theme/useColors';

import { AppText } from '../AppText';
import { NumberField } from '../NumberField';
import { WaveformEditor, type WaveformEditorProps } from './WaveformEditor';

const EDGES = ['start', 'end'] as const;

interface RangeProps {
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
      onMarkerChange={(index, frame) => onChange({ ...range, [EDGES[index]]: frame })}
    />
  );
}

/** The two ends of `range` as frame numbers, to type or to nudge by dragging. */
export function RangeFields({ label, range, frameCount, onChange, onChangeEnd }: RangeProps & { frameCount: number }) {
  const limits = { start: { min: 0, max: range.end - 1 }, end: { min: range.start + 1, max: frameCount } };
  return (
    <View style={layout.row}>
      {EDGES.map((edge) => (
        <Fragment key={edge}>
          {edge === 'end' && <View style={layout.fill} />}
          <AppText aria-hidden variant="caption" color="secondaryText" numberOfLines={1} style={layout.shrink}>
            {edge === 'start' ? 'Start frame' : 'End'}
          </AppText>
          <NumberField
            {...limits[edge]}
            label={`${label} ${edge} frame`}
            value={range[edge]}
            step={1}
            onChange={(frame) => onChange({ ...range, [edge]: frame })}
            onChangeEnd={onChangeEnd}
          />
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { borderTopWidth: 2, borderBottomWidth: 2, borderColor: colors.highlight },
}));
