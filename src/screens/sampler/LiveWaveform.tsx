import { View } from 'react-native';

import { WAVEFORM_BAR_PITCH } from '@/constants/dimensions';
import { Waveform } from '@/src/components/Waveform';
import { useLayoutSize } from '@/src/hooks/useLayoutSize';
import { useStore } from '@/src/hooks/useStore';
import { MONITOR_BAR_SECONDS } from '@/src/recording/inputMonitor';
import { MIN_INPUT_DECIBELS, type SamplerSession } from '@/src/recording/samplerSession';
import { appendAlpha } from '@/src/theme/audioColors';
import { createStylesHook, useColors } from '@/src/theme/useColors';
import { convertDecibelsToGain } from '@/src/utils/math';

const CURSOR_POSITION = 0.8;

/** A square-root scale keeps quiet input and low thresholds visible. */
const getDisplayHeight = (gain: number) => Math.sqrt(gain);

/** The recent input, scrolling left from a cursor: gray while monitored and red once recorded. */
export function LiveWaveform({ session }: { session: SamplerSession }) {
  const styles = useStyles();
  const colors = useColors();
  const { width, height, onLayout } = useLayoutSize();
  const barPeaks = useStore(session.monitor, (state) => state.barPeaks);
  const thresholdDecibels = useStore(session.options, (state) => state.thresholdDecibels);
  const barCount = Math.floor((width * CURSOR_POSITION) / WAVEFORM_BAR_PITCH);
  // The recorder's state is read without a subscription: `barPeaks` already changes once per bar.
  const recordedCount = Math.min(
    barCount,
    Math.ceil(session.recorder.getState().recordedSeconds / MONITOR_BAR_SECONDS),
  );
  const heights = Array.from({ length: barCount }, (_, index) =>
    getDisplayHeight(barPeaks[barPeaks.length - barCount + index] ?? 0),
  );
  const renderBars = (peaks: number[], color: string) => (
    <Waveform peaks={peaks} color={color} style={{ width: barCount * WAVEFORM_BAR_PITCH, height }} />
  );

  return (
    <View aria-hidden onLayout={onLayout} style={styles.canvas}>
      {thresholdDecibels > MIN_INPUT_DECIBELS && (
        <View
          style={[
            styles.thresholdBand,
            { height: height * getDisplayHeight(convertDecibelsToGain(thresholdDecibels)) },
          ]}
        />
      )}
      <View style={[styles.section, { width: (barCount - recordedCount) * WAVEFORM_BAR_PITCH }]}>
        {recordedCount < barCount && (
          <View style={styles.monitoredBars}>{renderBars(heights, colors.inactiveWaveform)}</View>
        )}
      </View>
      <View style={[styles.section, { width: recordedCount * WAVEFORM_BAR_PITCH }]}>
        {recordedCount > 0 && <View style={styles.recordedBars}>{renderBars(heights, colors.record)}</View>}
      </View>
      <View style={[styles.cursor, { backgroundColor: recordedCount > 0 ? colors.record : colors.accent }]} />
      <View style={styles.baseline} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  canvas: { flex: 1, minHeight: 72, flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  section: { alignSelf: 'stretch', overflow: 'hidden' },
  monitoredBars: { position: 'absolute', left: 0 },
  recordedBars: { position: 'absolute', right: 0 },
  cursor: { width: 1.5, alignSelf: 'stretch' },
  baseline: { flex: 1, height: 1, backgroundColor: colors.separator },
  thresholdBand: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.highlight,
    backgroundColor: appendAlpha(colors.highlight, 0.1),
  },
}));
