import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import type { FrameRange } from '@/src/dsp/sampleEdit';
import { layout } from '@/src/theme/layout';
import { clamp, roundToMultiple } from '@/src/utils/math';
import { formatCount } from '@/src/utils/text';

import { AppText, CompactTextScope } from '../AppText';
import { NumberField } from '../NumberField';
import { RANGE_EDGES } from './RangeEditor';

const EDGE_LABELS = { start: 'Start', end: 'End' };

interface RangeFieldsProps {
  /** Names the fields, as in “Loop start seconds”. */
  label: string;
  range: FrameRange;
  frameCount: number;
  sampleRate: number;
  /** Without a tempo, no beats are shown. */
  bpm: number | undefined;
  /** `beatBpm` is `bpm` if the value was given in beats. */
  onChange(edge: keyof FrameRange, frame: number, beatBpm?: number): void;
  onChangeEnd(): void;
}

function EdgeFields({ edge, ...props }: RangeFieldsProps & { edge: keyof FrameRange }) {
  const { label, range, frameCount, sampleRate, bpm, onChange, onChangeEnd } = props;
  const [minFrame, maxFrame] = edge === 'start' ? [0, range.end - 1] : [range.start + 1, frameCount];

  function getFieldProps(unitName: string, framesPerUnit: number, step: number, beatBpm?: number) {
    const [value, min, max] = [range[edge], minFrame, maxFrame].map((frame) =>
      roundToMultiple(frame / framesPerUnit, step),
    );
    return {
      label: `${label} ${edge} ${unitName}`,
      value,
      min,
      max,
      step,
      dragStep: step,
      onChange: (amount: number) =>
        onChange(edge, clamp(Math.round(amount * framesPerUnit), minFrame, maxFrame), beatBpm),
      onChangeEnd,
    };
  }

  return (
    <View style={[layout.row, styles.row]}>
      <CompactTextScope>
        <AppText aria-hidden variant="caption" color="secondaryText" numberOfLines={1} style={styles.label}>
          {EDGE_LABELS[edge]}
        </AppText>
      </CompactTextScope>
      <View style={layout.fill}>
        <NumberField
          {...getFieldProps('seconds', sampleRate, 0.001)}
          formatValue={(value) => `${value.toFixed(3)} s`}
        />
      </View>
      {bpm !== undefined && (
        <View style={styles.beats}>
          <NumberField
            {...getFieldProps('beats', (60 * sampleRate) / bpm, 0.01, bpm)}
            formatValue={(value) => formatCount(value, 'beat')}
          />
        </View>
      )}
      <NumberField {...getFieldProps('frame', 1, 1)}>
        <View style={styles.frame}>
          <AppText variant="tool" color="secondaryText">
            Frame
          </AppText>
          <AppText variant="tool" color="accent">
            {range[edge]}
          </AppText>
        </View>
      </NumberField>
    </View>
  );
}

/** The two ends of `range` in seconds, beats and frames, to type or to nudge by dragging. */
export function RangeFields(props: RangeFieldsProps) {
  return RANGE_EDGES.map((edge) => <EdgeFields key={edge} {...props} edge={edge} />);
}

const styles = StyleSheet.create({
  row: { gap: 5 },
  label: { minWidth: 38 },
  beats: { flex: 1.15 },
  frame: { minWidth: 50, height: TOUCH_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
});
