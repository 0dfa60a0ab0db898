import { StyleSheet, View } from 'react-native';

import { AppText, CompactTextScope } from '@/src/components/AppText';
import { Surface } from '@/src/components/Surface';
import { useStore } from '@/src/hooks/useStore';
import { MAX_SAMPLE_SECONDS } from '@/src/model/limits';
import type { SamplerSession } from '@/src/recording/samplerSession';
import { layout } from '@/src/theme/layout';
import { useColors } from '@/src/theme/useColors';
import { formatClockTime } from '@/src/utils/text';

import { InputMeter } from './InputMeter';
import { LiveWaveform } from './LiveWaveform';

const STATUSES = {
  opening: { text: 'Starting…', color: 'inactiveWaveform' },
  idle: { text: 'Ready', color: 'success' },
  armed: { text: 'Waiting for sound', color: 'highlight' },
  recording: { text: 'Recording', color: 'record' },
  saving: { text: 'Saving…', color: 'inactiveWaveform' },
} as const;

function StatusLine({ session }: { session: SamplerSession }) {
  const colors = useColors();
  const isOpening = useStore(session.input, (state) => state.status === 'opening');
  const phase = useStore(session.recorder, (state) => state.phase);
  const tenths = useStore(session.recorder, (state) => Math.floor(state.recordedSeconds * 10));
  const { text, color } = STATUSES[isOpening ? 'opening' : phase];
  return (
    <View style={[layout.row, layout.inset, styles.statusLine]}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText role="status" variant="captionStrong" numberOfLines={1} style={layout.fill}>
        {text}
      </AppText>
      <AppText role="timer" variant="readout">
        {formatClockTime(tenths / 10)}.{tenths % 10}
        <AppText variant="footnote" color="secondaryText">
          {` / ${formatClockTime(MAX_SAMPLE_SECONDS)}`}
        </AppText>
      </AppText>
    </View>
  );
}

export function InputCard({ session }: { session: SamplerSession }) {
  return (
    <CompactTextScope>
      <Surface style={styles.card}>
        <StatusLine session={session} />
        <LiveWaveform session={session} />
        <InputMeter session={session} />
      </Surface>
    </CompactTextScope>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: 8 },
  statusLine: { paddingVertical: 10 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
