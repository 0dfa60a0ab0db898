import { memo } from 'react';
import { View } from 'react-native';

import { TRIM_HANDLE_WIDTH } from '@/constants/dimensions';
import { appendAlpha } from '@/src/theme/audioColors';
import { createStylesHook } from '@/src/theme/useColors';

import { getAdjustableProps } from '../adjustableProps';
import { AppText } from '../AppText';
import { TrimHandle } from '../TrimFrame';
import { FLAG_WIDTH } from './selectFlagIndexes';

const LINE_WIDTH = 1;
const TICK_HEIGHT = 8;

/** A position on a waveform that can be dragged from `minFrame` to `maxFrame`. */
export interface Marker {
  /** `start` and `end` are the sides of a trim frame; `cut` is a line with a numbered flag. */
  kind: 'start' | 'end' | 'cut';
  label: string;
  frame: number;
  minFrame: number;
  maxFrame: number;
}

/** The distance from a marker's frame to the middle of its picture. */
export const MARKER_CENTER_OFFSETS = { start: -TRIM_HANDLE_WIDTH / 2, end: TRIM_HANDLE_WIDTH / 2, cut: 0 };

interface MarkerViewProps extends Marker {
  index: number;
  x: number;
  hasFlag: boolean;
  onStep(index: number, direction: number): void;
}

export const MarkerView = memo(function MarkerView({
  kind,
  label,
  frame,
  minFrame,
  maxFrame,
  index,
  x,
  hasFlag,
  onStep,
}: MarkerViewProps) {
  const styles = useStyles();
  const adjustableProps =
    minFrame < maxFrame
      ? getAdjustableProps({
          label,
          value: frame,
          min: minFrame,
          max: maxFrame,
          valueText: `Frame ${frame}`,
          onStep: (direction) => onStep(index, direction),
        })
      : { 'aria-hidden': true };
  if (kind !== 'cut') {
    const left = x + MARKER_CENTER_OFFSETS[kind] - TRIM_HANDLE_WIDTH / 2;
    return <TrimHandle {...adjustableProps} style={[styles.marker, styles[kind], { left }]} />;
  }
  return (
    <View
      {...adjustableProps}
      style={[styles.marker, styles.line, hasFlag && styles.flaggedLine, { left: x - LINE_WIDTH / 2 }]}
    >
      {hasFlag && (
        <View style={styles.flag}>
          <AppText variant="tool" color="onHighlight" style={styles.number}>
            {index + 1}
          </AppText>
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  marker: { position: 'absolute', top: 0, bottom: 0 },
  start: { borderTopLeftRadius: 10, borderBottomLeftRadius: 10 },
  end: { borderTopRightRadius: 10, borderBottomRightRadius: 10 },
  /** A marker without a flag is faint above a solid tick, so that many of them do not hide the waveform. */
  line: {
    width: LINE_WIDTH,
    borderBottomWidth: TICK_HEIGHT,
    borderColor: colors.highlight,
    backgroundColor: appendAlpha(colors.highlight, 0.25),
  },
  flaggedLine: { zIndex: 1, backgroundColor: colors.highlight },
  flag: {
    width: FLAG_WIDTH,
    height: FLAG_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: 5,
    borderBottomRightRadius: 5,
    backgroundColor: colors.highlight,
  },
  number: { fontWeight: '700' },
}));
