import { useDeferredValue, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { Separator } from '@/src/components/ListSection';
import { Notice } from '@/src/components/Notice';
import { Surface } from '@/src/components/Surface';
import { SearchField } from '@/src/components/TextField';
import { useApplication } from '@/src/hooks/useApplication';
import { useSearchQuery } from '@/src/hooks/useSearchQuery';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import type { Sample } from '@/src/model/sample';
import type { CollectionState } from '@/src/storage/collection';
import { layout } from '@/src/theme/layout';
import { formatCount, matchesQuery } from '@/src/utils/text';

import type { MediaPlayback } from '../useMediaPlayback';
import { SampleRow } from './SampleRow';
import { getSourceLabel } from './sampleText';
import { sortNewestFirst } from './sortSamples';

interface SampleBrowserProps {
  listing: CollectionState<Sample>;
  playback: MediaPlayback;
  selectedId?: string;
  /** Lets the rows span the full width, for a parent that is a card itself. */
  isFullWidth?: boolean;
  onSelect(sample: Sample): void;
}

/** A search field over a virtualized list of every stored sample. The search covers names and sources. */
export function SampleBrowser({ listing, playback, selectedId, isFullWidth, onSelect }: SampleBrowserProps) {
  const { items, readFailures, isLoaded } = listing;
  const { loadAll } = useApplication().library.samples;
  const unavailableCount = [...readFailures.values()].filter((failure) => failure === 'unavailable').length;
  const samples = useMemo(() => sortNewestFirst(items.values()), [items]);
  const [query, setQuery] = useSearchQuery(samples.length, '');
  const deferredQuery = useDeferredValue(query).trim();
  const matches = useMemo(
    () =>
      deferredQuery === ''
        ? samples
        : samples.filter((sample) => matchesQuery(`${sample.name} ${getSourceLabel(sample)}`, deferredQuery)),
    [samples, deferredQuery],
  );
  const handleSelect = useStableCallback(onSelect);
  const togglePlayback = useStableCallback((sample: Sample) => playback.toggleMedia({ path: sample.filePath, sample }));

  if (!isLoaded) return <LoadingState label="Loading sounds" />;
  if (samples.length + unavailableCount === 0)
    return (
      <EmptyState
        icon="waveform"
        title="No sounds yet"
        message="Record in the Sampler, or import audio files and the sound of videos."
      />
    );
  return (
    <View style={styles.browser}>
      <View style={layout.inset}>
        <SearchField label="Search sounds" value={query} onChangeText={setQuery} />
      </View>
      {unavailableCount > 0 && (
        <View style={layout.inset}>
          <Notice
            tone="warning"
            message={`${formatCount(unavailableCount, 'sound')} couldn’t be read just now.`}
            action={{ label: 'Try again', onPress: loadAll }}
          />
        </View>
      )}
      {matches.length === 0 && deferredQuery !== '' ? (
        <EmptyState icon="search" title="No matches" message="Check the spelling or try a shorter word." />
      ) : (
        <View style={[layout.fill, !isFullWidth && layout.inset]}>
          <Surface style={layout.shrink}>
            <FlatList
              data={matches}
              initialNumToRender={6}
              maxToRenderPerBatch={3}
              updateCellsBatchingPeriod={16}
              windowSize={5}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              ItemSeparatorComponent={Separator}
              renderItem={({ item }) => (
                <SampleRow
                  sample={item}
                  isSelected={item.id === selectedId}
                  positionSeconds={playback.activeLocation === item.filePath ? playback.positionSeconds : null}
                  onSelect={handleSelect}
                  onTogglePlayback={togglePlayback}
                />
              )}
            />
          </Surface>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ browser: { flex: 1, gap: 10, paddingTop: 4 } });
