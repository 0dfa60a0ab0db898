import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { SamplePlayButton } from '@/src/components/samples/SamplePlayButton';
import { formatSampleSummary } from '@/src/components/samples/sampleText';
import { SampleWaveform } from '@/src/components/samples/SampleWaveform';
import type { MediaPlayback } from '@/src/components/useMediaPlayback';
import type { UnusedSample } from '@/src/library/storage/freeStorage';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';
import { formatByteCount } from '@/src/utils/text';

interface UnusedSoundRowProps {
  sample: UnusedSample;
  isChecked: boolean;
  hasWaveform: boolean;
  /** Null while `sample` is not playing. */
  positionSeconds: MediaPlayback['positionSeconds'] | null;
  onChange(samples: readonly UnusedSample[], isChecked: boolean): void;
  onTogglePlayback(sample: UnusedSample): void;
}

export const UnusedSoundRow = memo(function UnusedSoundRow(props: UnusedSoundRowProps) {
  const { sample, isChecked, hasWaveform, positionSeconds, onChange, onTogglePlayback } = props;
  const styles = useStyles();
  const summary = `${formatSampleSummary(sample)} · ${formatByteCount(sample.byteCount)}`;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      aria-label={`${sample.name}, ${summary}`}
      title={sample.name}
      subtitle={summary}
      onPress={() => onChange([sample], !isChecked)}
      leading={
        <View style={[layout.center, styles.checkbox, isChecked && styles.checked]}>
          {isChecked && <Icon name="check" size={16} color="onAccent" />}
        </View>
      }
      trailing={
        hasWaveform && <SampleWaveform sample={sample} positionSeconds={positionSeconds} style={styles.waveform} />
      }
    >
      <SamplePlayButton sample={sample} isPlaying={positionSeconds !== null} onPress={() => onTogglePlayback(sample)} />
    </ListRow>
  );
});

const useStyles = createStylesHook((colors) => ({
  checkbox: { width: 24, height: 24, borderRadius: 12, borderWidth: 1.5, borderColor: colors.secondaryText },
  checked: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  waveform: { width: '20%', height: 30 },
}));
