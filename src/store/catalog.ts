import type { Billing } from '@/src/platform/online';
import { reportUnexpectedError } from '@/src/utils/errors';
import { createStore, patchState, type ReadableStore } from '@/src/utils/store';

import type { ApiClient } from './api/apiClient';
import type { Pack } from './api/contract';

export interface CatalogState {
  /** Null until the first load has succeeded. */
  packs: Pack[] | null;
  /** The app store's price text by product id. */
  prices: Partial<Record<string, string>>;
  isLoading: boolean;
  /** The failure of the last load, or null. */
  error: unknown;
}

export interface Catalog extends ReadableStore<CatalogState> {
  /** Never rejects; a failure is part of the state. */
  loadPacks(): Promise<void>;
}

/** Returns the app store's localized price, or the catalog's until that is known. */
export function formatPrice({ productId, priceMinor, currency }: Pack, prices: CatalogState['prices']): string {
  const format = new Intl.NumberFormat(undefined, { style: 'currency', currency });
  return prices[productId] ?? format.format(priceMinor / 10 ** (format.resolvedOptions().maximumFractionDigits ?? 2));
}

export function createCatalog(api: ApiClient, billing: Billing): Catalog {
  const store = createStore<CatalogState>({ packs: null, prices: {}, isLoading: false, error: null });

  async function loadPrices(packs: Pack[]): Promise<void> {
    if (packs.length > 0) patchState(store, { prices: await billing.fetchPrices(packs.map((pack) => pack.productId)) });
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    async loadPacks() {
      if (store.getState().isLoading) return;
      patchState(store, { isLoading: true, error: null });
      try {
        const packs = await api.listPacks();
        patchState(store, { packs, isLoading: false });
        loadPrices(packs).catch(reportUnexpectedError);
      } catch (error) {
        patchState(store, { error, isLoading: false });
      }
    },
  };
}
