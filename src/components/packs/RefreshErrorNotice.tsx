import { refreshStorefront } from '@/src/application/storefront';
import { useStore } from '@/src/hooks/useStore';
import { useStorefront } from '@/src/hooks/useStorefront';
import { getUserMessage } from '@/src/utils/errors';

import { Notice } from '../Notice';

/** Shows the failure of the last load of the catalog or the purchases, if there was one. */
export function RefreshErrorNotice() {
  const storefront = useStorefront();
  const catalogError = useStore(storefront.catalog, (state) => state.error);
  const error = useStore(storefront.purchases, (state) => state.error) ?? catalogError;
  if (error === null) return null;
  return (
    <Notice
      tone="error"
      message={getUserMessage(error)}
      action={{ label: 'Retry', onPress: () => refreshStorefront(storefront) }}
    />
  );
}
