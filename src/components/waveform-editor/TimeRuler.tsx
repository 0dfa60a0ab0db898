import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRangeLength, type FrameRange } from '@/src/dsp/sampleEdit';
import { layout } from '@/src/theme/layout';
import { clamp } from '@/src/utils/math';

import { AppText } from '../AppText';
import { formatPreciseTime } from '../samples/sampleText';

/** The times at the left edge, middle and right edge of a waveform. */
export const TimeRuler = memo(function TimeRuler({ range, sampleRate }: { range: FrameRange; sampleRate: number }) {
  const decimalCount = clamp(Math.ceil(2 - Math.log10(getRangeLength(range) / sampleRate)), 1, 5);
  return (
    <View aria-hidden style={[layout.inset, styles.ruler]}>
      {[0, 0.5, 1].map((position) => (
        <AppText key={position} variant="tool" color="secondaryText" style={styles.time}>
          {formatPreciseTime((range.start + position * getRangeLength(range)) / sampleRate, decimalCount)}
        </AppText>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  ruler: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 4 },
  time: { fontVariant: ['tabular-nums'] },
});
