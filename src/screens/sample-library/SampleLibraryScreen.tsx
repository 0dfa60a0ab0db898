import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/Button';
import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import { SampleBrowser } from '@/src/components/samples/SampleBrowser';
import { sortNewestFirst } from '@/src/components/samples/sortSamples';
import { useSampleListing } from '@/src/components/samples/useSampleListing';
import { navigateBack, Screen, ScreenFooter, ScreenHeader } from '@/src/components/Screen';
import { showToast } from '@/src/components/Toast';
import { useMediaPlayback } from '@/src/components/useMediaPlayback';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import type { Sample } from '@/src/model/sample';
import { layout } from '@/src/theme/layout';
import { formatCount } from '@/src/utils/text';

import { SampleDetail } from './SampleDetail';
import { useSampleActions } from './useSampleActions';

export function SampleLibraryScreen() {
  const { listing, importSounds } = useSampleListing();
  const samples = listing.items;
  const playback = useMediaPlayback();
  const isTwoPane = useIsTwoPane();
  const getProjectPath = useProjectPath();
  const listActions = useSampleActions();
  const [selectedId, setSelectedId] = useState('');
  const selectedSample = useMemo(
    () => (isTwoPane ? (samples.get(selectedId) ?? sortNewestFirst(samples.values()).at(0)) : undefined),
    [isTwoPane, samples, selectedId],
  );

  function selectSample(sample: Sample) {
    playback.stopMedia();
    setSelectedId(sample.id);
    if (!isTwoPane) void showActionMenu(sample.name, listActions(sample));
  }

  async function importAndSelect() {
    playback.stopMedia();
    const newSamples = await importSounds();
    if (newSamples.length === 0) return;
    setSelectedId(newSamples[newSamples.length - 1].id);
    showToast(`Imported ${formatCount(newSamples.length, 'sound')}`);
  }

  return (
    <Screen>
      <ScreenHeader
        title="Library"
        subtitle={listing.isLoaded ? formatCount(samples.size, 'sound') : undefined}
        onBack={() => navigateBack(getProjectPath('sampler'))}
      />
      <View style={layout.panes}>
        <View style={layout.fill}>
          <SampleBrowser
            listing={listing}
            playback={playback}
            selectedId={selectedSample?.id}
            onSelect={selectSample}
          />
          <ScreenFooter>
            <Button label="Import sounds" icon="import" onPress={importAndSelect} style={layout.fill} />
          </ScreenFooter>
        </View>
        {selectedSample && (
          <View style={layout.fill}>
            <SampleDetail sample={selectedSample} playback={playback} actions={listActions(selectedSample)} />
          </View>
        )}
      </View>
    </Screen>
  );
}
