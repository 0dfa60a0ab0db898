import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import type { MenuItem } from '@/src/components/dialogs/ActionMenu';
import { IconButton } from '@/src/components/IconButton';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { describeSampleFormat, formatSampleSummary } from '@/src/components/samples/sampleText';
import { SampleWaveform } from '@/src/components/samples/SampleWaveform';
import { Surface } from '@/src/components/Surface';
import type { MediaPlayback } from '@/src/components/useMediaPlayback';
import type { Sample } from '@/src/model/sample';
import { layout } from '@/src/theme/layout';
import { formatTimestamp } from '@/src/utils/text';

interface SampleDetailProps {
  sample: Sample;
  playback: MediaPlayback;
  actions: readonly MenuItem[];
}

/** The second pane of the library. */
export function SampleDetail({ sample, playback, actions }: SampleDetailProps) {
  const isPlaying = playback.activeLocation === sample.filePath;
  const detailTexts = [formatSampleSummary(sample), describeSampleFormat(sample), formatTimestamp(sample.createdAt)];
  return (
    <ScrollView contentContainerStyle={[layout.column, styles.content]}>
      <Surface style={styles.card}>
        <View style={[layout.row, styles.heading]}>
          <IconButton
            variant="accent"
            icon={isPlaying ? 'stop' : 'play'}
            label={isPlaying ? 'Stop' : 'Play'}
            onPress={() => playback.toggleMedia({ path: sample.filePath, sample })}
          />
          <View style={layout.fill}>
            <AppText role="heading" variant="header" numberOfLines={2}>
              {sample.name}
            </AppText>
            <AppText variant="footnote" color="secondaryText">
              {detailTexts.join(' · ')}
            </AppText>
          </View>
        </View>
        <SampleWaveform
          sample={sample}
          positionSeconds={isPlaying ? playback.positionSeconds : null}
          style={styles.waveform}
        />
      </Surface>
      <ListSection>
        {actions.map(({ label, icon, isDestructive, onSelect }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            titleColor={isDestructive ? 'destructive' : undefined}
            onPress={() => {
              playback.stopMedia();
              onSelect();
            }}
          />
        ))}
      </ListSection>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingLeft: 0, paddingBottom: 10 },
  card: { flexGrow: 1, padding: SCREEN_INSET, gap: SCREEN_INSET },
  heading: { gap: 12 },
  waveform: { flexGrow: 1, minHeight: 120 },
});
