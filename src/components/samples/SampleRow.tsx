import { memo } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { ListRow } from '@/src/components/ListRow';
import type { Sample } from '@/src/model/sample';
import { createStylesHook } from '@/src/theme/useColors';

import { SamplePlayButton } from './SamplePlayButton';
import { formatSampleSummary } from './sampleText';
import { SampleWaveform } from './SampleWaveform';

interface SampleRowProps {
  sample: Sample;
  isSelected: boolean;
  /** Null while `sample` is not playing. */
  positionSeconds: SharedValue<number> | null;
  onSelect(sample: Sample): void;
  onTogglePlayback(sample: Sample): void;
}

export const SampleRow = memo(function SampleRow({
  sample,
  isSelected,
  positionSeconds,
  onSelect,
  onTogglePlayback,
}: SampleRowProps) {
  const styles = useStyles();
  const summary = formatSampleSummary(sample);
  return (
    <View style={isSelected && styles.selected}>
      <ListRow
        aria-label={`${sample.name}, ${summary}`}
        title={sample.name}
        subtitle={summary}
        onPress={() => onSelect(sample)}
        trailing={<SampleWaveform sample={sample} positionSeconds={positionSeconds} style={styles.waveform} />}
      >
        <SamplePlayButton
          sample={sample}
          isPlaying={positionSeconds !== null}
          onPress={() => onTogglePlayback(sample)}
        />
      </ListRow>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  selected: { backgroundColor: colors.accentTint },
  waveform: { width: '32%', height: 30 },
}));
