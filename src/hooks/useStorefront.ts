import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { refreshStorefront, type Storefront } from '@/src/application/storefront';

import { useApplication } from './useApplication';
import { useStore } from './useStore';

export function useStorefront(): Storefront {
  return useApplication().storefront;
}

export function useIsOnline(): boolean {
  return useStore(useApplication().services.connectivity);
}

/** Reloads the catalog and the purchases when the screen gains focus, the app returns or the connection does. */
export function useStorefrontRefresh(): void {
  const { storefront, services } = useApplication();
  const isOnline = useIsOnline();
  useFocusEffect(
    useCallback(() => {
      if (!isOnline) return;
      refreshStorefront(storefront);
      return services.device.addForegroundListener((isForeground) => isForeground && refreshStorefront(storefront));
    }, [isOnline, services, storefront]),
  );
}

/** Opens the sign-in screen if the server ends the session while this screen has focus. */
export function useSignInOnExpiry(): void {
  const { session } = useStorefront();
  useFocusEffect(
    useCallback(() => session.subscribe(() => session.getState().isExpired && router.push('/sign-in')), [session]),
  );
}
