import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { OnlineServices } from '../online';
import { nativeAuthorizationBrowser } from './authorizationBrowser';
import { createNativeBilling } from './billing';
import { observeConnectivity } from './connectivity';
import { createNativeCrashReporter } from './crashReporter';
import { nativeDownloader } from './downloader';

export function createNativeOnlineServices(): OnlineServices {
  return {
    serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
    connectivity: observeConnectivity(),
    secretStore: {
      getItem: getItemAsync,
      // A refresh token that a backup copied to a second phone would revoke the session of the first.
      setItem: (key, value) => setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
      removeItem: deleteItemAsync,
    },
    authorizationBrowser: nativeAuthorizationBrowser,
    billing: createNativeBilling(),
    downloader: nativeDownloader,
    crashReporter: createNativeCrashReporter(),
  };
}
