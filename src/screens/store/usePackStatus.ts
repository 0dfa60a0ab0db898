import { useApplication } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import type { Pack } from '@/src/store/api/contract';
import { formatPrice } from '@/src/store/catalog';
import { findInstallation } from '@/src/store/downloads/download';
import { getOwnership } from '@/src/store/ownership';

export function usePackStatus(pack: Pack) {
  const { library, storefront } = useApplication();
  const prices = useStore(storefront.catalog, (state) => state.prices);
  const purchases = useStore(storefront.purchases);
  const { user } = useStore(storefront.session);
  const download = useStore(storefront.downloads, (downloads) => downloads.get(pack.id));
  const installation = findInstallation(download, useStore(library.kits).items);
  const isOwnershipUnknown = user !== null && purchases.records === null;
  const ownership = getOwnership(purchases, pack);
  return {
    price: formatPrice(pack, prices),
    ownership: isOwnershipUnknown && ownership === 'none' ? ('unknown' as const) : ownership,
    isLoading: isOwnershipUnknown && !purchases.error,
    download,
    installation,
    hasUpdate: ownership === 'owned' && installation !== null && installation.pack.version < pack.version,
  };
}
