import { router } from 'expo-router';

import { EmptyState } from '@/src/components/EmptyState';
import { IconButton } from '@/src/components/IconButton';
import { navigateBack, Screen, ScreenHeader } from '@/src/components/Screen';

import { CatalogLoader } from './CatalogLoader';
import { PackDetail } from './PackDetail';

export function PackScreen({ packId }: { packId: string }) {
  return (
    <Screen>
      <ScreenHeader
        title="Sound pack"
        onBack={() => navigateBack('/store')}
        right={<IconButton icon="download" label="Downloads" onPress={() => router.navigate('/downloads')} />}
      />
      <CatalogLoader>
        {(packs) => {
          const pack = packs.find(({ id }) => id === packId);
          return pack ? (
            <PackDetail pack={pack} />
          ) : (
            <EmptyState icon="store" title="Pack not found" message="Go back to see what’s in the Store." />
          );
        }}
      </CatalogLoader>
    </Screen>
  );
}
