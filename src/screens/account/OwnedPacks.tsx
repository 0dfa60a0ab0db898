import { router } from 'expo-router';

import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Notice } from '@/src/components/Notice';
import { PackArtwork } from '@/src/components/packs/PackArtwork';
import { RefreshErrorNotice } from '@/src/components/packs/RefreshErrorNotice';
import { useStore } from '@/src/hooks/useStore';
import { useIsOnline, useStorefront, useStorefrontRefresh } from '@/src/hooks/useStorefront';
import { getOwnership } from '@/src/store/ownership';
import { formatCount } from '@/src/utils/text';

export function OwnedPacks() {
  const storefront = useStorefront();
  const catalog = useStore(storefront.catalog);
  const purchases = useStore(storefront.purchases);
  const isOnline = useIsOnline();
  useStorefrontRefresh();

  const isLoaded = catalog.packs !== null && purchases.records !== null;
  const isLoading = !isLoaded && isOnline && !catalog.error && !purchases.error;
  const entries = (catalog.packs ?? [])
    .map((pack) => ({ pack, ownership: getOwnership(purchases, pack) }))
    .filter(({ ownership }) => ownership === 'owned' || ownership === 'processing');
  return (
    <>
      {isOnline ? (
        <RefreshErrorNotice />
      ) : (
        <Notice tone="warning" message="You’re offline. The packs you’ve downloaded still work." />
      )}
      {(isLoaded || isLoading) && (
        <ListSection title="Owned packs">
          {entries.map(({ pack, ownership }) => (
            <ListRow
              key={pack.id}
              title={pack.name}
              subtitle={formatCount(pack.sampleCount, 'sample')}
              value={ownership === 'processing' ? 'Processing' : undefined}
              leading={<PackArtwork artwork={pack.artwork} size={40} />}
              hasChevron
              onPress={() => router.navigate(`/store/${pack.id}`)}
            />
          ))}
          {entries.length === 0 &&
            (isLoading ? (
              <ListRow title="Loading your packs…" titleColor="secondaryText" />
            ) : (
              <ListRow
                icon="store"
                title="No packs yet"
                subtitle="Browse the Store"
                hasChevron
                onPress={() => router.dismissTo('/store')}
              />
            ))}
        </ListSection>
      )}
    </>
  );
}
