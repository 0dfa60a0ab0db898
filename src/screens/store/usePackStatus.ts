import { useStore } from '@/src/hooks/useStore';
import { useStorefront } from '@/src/hooks/useStorefront';
import type { Pack } from '@/src/store/api/contract';
import { formatPrice } from '@/src/store/catalog';
import { getOwnership } from '@/src/store/ownership';

export function usePackStatus(pack: Pack) {
  const { catalog, purchases } = useStorefront();
  const prices = useStore(catalog, (state) => state.prices);
  return { price: formatPrice(pack, prices), ownership: useStore(purchases, (state) => getOwnership(state, pack)) };
}
