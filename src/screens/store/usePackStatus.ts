import type { Pack } from '@/src/api/contract';
import { formatPrice } from '@/src/commerce/catalog';
import { getOwnership } from '@/src/commerce/ownership';
import { useStore } from '@/src/hooks/useStore';
import { useStorefront } from '@/src/hooks/useStorefront';

export function usePackStatus(pack: Pack) {
  const { catalog, purchases } = useStorefront();
  const prices = useStore(catalog, (state) => state.prices);
  return { price: formatPrice(pack, prices), ownership: useStore(purchases, (state) => getOwnership(state, pack)) };
}
