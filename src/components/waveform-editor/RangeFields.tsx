import { Fragment } from 'react';
import { View } from 'react-native';

import { layout } from '@/src/theme/layout';

import { AppText } from '../AppText';
import { NumberField } from '../NumberField';
import { RANGE_EDGES, type RangeProps } from './RangeEditor';

/** The two ends of `range` as frame numbers, to type or to nudge by dragging. */
export function RangeFields({ label, range, frameCount, onChange, onChangeEnd }: RangeProps & { frameCount: number }) {
  const limits = { start: { min: 0, max: range.end - 1 }, end: { min: range.start + 1, max: frameCount } };
  return (
    <View style={layout.row}>
      {RANGE_EDGES.map((edge) => (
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
