import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { SampleWaveform } from '@/src/components/samples/SampleWaveform';
import { sortNewestFirst } from '@/src/components/samples/sortSamples';
import { useSamples } from '@/src/hooks/useApplication';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { getSampleSeconds } from '@/src/model/sample';
import { formatSeconds, formatTimestamp } from '@/src/utils/text';

export function RecentRecordings({ maxCount, isDisabled }: { maxCount: number; isDisabled: boolean }) {
  const samples = useSamples();
  const getProjectPath = useProjectPath();
  const recordings = useMemo(
    () => sortNewestFirst([...samples.values()].filter(({ source, parentId }) => source === 'recorded' && !parentId)),
    [samples],
  );
  if (recordings.length === 0 && maxCount === 1) return null;
  return (
    <ListSection title={maxCount === 1 ? 'Last recording' : 'Recent recordings'}>
      {recordings.length === 0 && (
        <ListRow title="No recordings yet" subtitle="Each take is saved as soon as you stop." />
      )}
      {recordings.slice(0, maxCount).map((sample) => (
        <ListRow
          key={sample.id}
          hasChevron
          disabled={isDisabled}
          title={sample.name}
          subtitle={`${formatSeconds(getSampleSeconds(sample))} · ${formatTimestamp(sample.createdAt)}`}
          trailing={<SampleWaveform sample={sample} positionSeconds={null} style={styles.waveform} />}
          onPress={() => router.push(getProjectPath(`samples/${sample.id}/edit`))}
        />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({ waveform: { width: '28%', height: 30 } });
