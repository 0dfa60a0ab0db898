import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { refreshStorefront } from '@/src/application/storefront';
import { Button } from '@/src/components/Button';
import { EmptyState, LoadingState } from '@/src/components/EmptyState';
import { useStore } from '@/src/hooks/useStore';
import { useIsOnline, useSignInOnExpiry, useStorefront, useStorefrontRefresh } from '@/src/hooks/useStorefront';
import type { Pack } from '@/src/store/api/contract';
import { getUserMessage } from '@/src/utils/errors';

/** Renders `children` with a catalog that has packs, and the offline, loading, failed or empty state otherwise. */
export function CatalogLoader({ children }: { children(packs: Pack[]): ReactNode }) {
  const storefront = useStorefront();
  const { packs, error } = useStore(storefront.catalog);
  const isOnline = useIsOnline();
  useStorefrontRefresh();
  useSignInOnExpiry();

  const downloadsButton = (
    <Button label="Downloaded packs" variant="secondary" onPress={() => router.push('/downloads')} />
  );
  if (!isOnline) {
    return (
      <EmptyState
        icon="offline"
        title="Store needs a connection"
        message="Go online to browse and buy. The packs you’ve downloaded still work."
      >
        {downloadsButton}
      </EmptyState>
    );
  }
  if (packs?.length === 0)
    return <EmptyState icon="store" title="No packs yet" message="Check back soon for new sounds." />;
  if (packs) return children(packs);
  if (error === null) return <LoadingState label="Loading packs" />;
  return (
    <EmptyState icon="error" title="Couldn’t load the Store" message={getUserMessage(error)}>
      <Button label="Try again" onPress={() => refreshStorefront(storefront)} />
      {downloadsButton}
    </EmptyState>
  );
}
