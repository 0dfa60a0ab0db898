import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_INSET } from '@/constants/dimensions';
import { Button } from '@/src/components/Button';
import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Notice } from '@/src/components/Notice';
import { DownloadProgress } from '@/src/components/packs/DownloadProgress';
import { PackArtwork } from '@/src/components/packs/PackArtwork';
import { usePackActions } from '@/src/components/packs/usePackActions';
import { Pill } from '@/src/components/Pill';
import { Screen, ScreenHeader } from '@/src/components/Screen';
import { useApplication } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import { useIsOnline, useSignInOnExpiry } from '@/src/hooks/useStorefront';
import { findInstallation } from '@/src/store/downloads/download';
import { layout } from '@/src/theme/layout';
import { compareNaturally, formatByteCount } from '@/src/utils/text';

function DownloadList() {
  const { library, storefront } = useApplication();
  const { playPack } = usePackActions();
  const kits = useStore(library.kits);
  const { user } = useStore(storefront.session);
  const isOnline = useIsOnline();
  const downloads = [...useStore(storefront.downloads).values()].sort((first, second) =>
    compareNaturally(first.pack.name, second.pack.name),
  );
  const unfinishedDownloads = downloads.filter(({ state }) => state !== 'done');
  const hasWaitingDownloads = unfinishedDownloads.some(({ state }) => state !== 'paused');
  const installations = downloads.flatMap((download) => findInstallation(download, kits.items) ?? []);

  if (!kits.isLoaded) return <LoadingState label="Loading downloads" />;
  if (unfinishedDownloads.length + installations.length === 0) {
    return (
      <EmptyState
        icon="download"
        title="No downloads yet"
        message="Packs you get from the Store appear here and work offline."
      >
        <Button label="Browse the Store" onPress={() => router.dismissTo('/store')} />
      </EmptyState>
    );
  }
  return (
    <ScrollView contentContainerStyle={layout.column}>
      {unfinishedDownloads.length > 0 && (
        <>
          {hasWaitingDownloads && !isOnline && (
            <Notice tone="warning" message="You’re offline. Connect to finish these downloads." />
          )}
          {hasWaitingDownloads && isOnline && !user && (
            <Notice
              tone="warning"
              message="Sign in to finish these downloads."
              action={{ label: 'Sign in', onPress: () => router.navigate('/sign-in') }}
            />
          )}
          <ListSection title="In progress">
            {unfinishedDownloads.map((download) => (
              <View key={download.pack.id} style={[layout.row, styles.row]}>
                <PackArtwork artwork={download.pack.artwork} size={40} />
                <DownloadProgress download={download} />
              </View>
            ))}
          </ListSection>
        </>
      )}
      {installations.length > 0 && (
        <ListSection title="On this device" footer="In any project, these packs are in Kits, under Purchased.">
          {installations.map(({ pack, kitIds }) => (
            <ListRow
              key={pack.id}
              title={pack.name}
              subtitle={formatByteCount(pack.sizeBytes)}
              leading={<PackArtwork artwork={pack.artwork} size={40} />}
            >
              <Pill
                icon="pads"
                label="Play"
                aria-label={`Play ${pack.name} in a new project`}
                onPress={() => playPack({ pack, kitIds })}
              />
            </ListRow>
          ))}
        </ListSection>
      )}
    </ScrollView>
  );
}

export function DownloadsScreen() {
  useSignInOnExpiry();
  return (
    <Screen>
      <ScreenHeader title="Downloads" />
      <DownloadList />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingLeft: SCREEN_INSET, gap: 10 } });
