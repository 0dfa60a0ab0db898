import AsyncStorage from '@react-native-async-storage/async-storage';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';
import type { FileSystem } from '@/src/platform/fileSystem';
import { nativeAuthorizationBrowser } from '@/src/platform/native/authorizationBrowser';
import type { OnlineServices } from '@/src/platform/online';
import { createStore } from '@/src/utils/store';

import { createFetchDownloader } from '../portable/fetchDownloader';
import { getServicePorts, LOOPBACK_HOST, SERVER_URL_KEY } from '../store/addresses';
import { createFakeBilling, type OrderStatePrompt } from '../store/fakeBilling';
import type { FakeOrder } from '../store/fakeOrder';

const OUTCOMES = [
  { state: 'confirmed', label: 'Confirmed', icon: 'checkCircle' },
  { state: 'pending', label: 'Pending', icon: 'clock' },
  { state: 'failed', label: 'Failed', icon: 'error' },
  { state: 'refunded', label: 'Refunded', icon: 'undo' },
] as const;

const promptOrderState: OrderStatePrompt = async (productId, currentState) => {
  let selectedState: FakeOrder['state'] | null = null;
  await showActionMenu(
    `Test billing: ${productId.split('.').pop()}${currentState ? ` is ${currentState}` : ''}`,
    OUTCOMES.map(({ state, ...item }) => ({ ...item, onSelect: () => void (selectedState = state) })),
  );
  return selectedState;
};

export function createBrowserOnlineServices(fileSystem: FileSystem): OnlineServices {
  const connectivity = createStore(navigator.onLine);
  for (const type of ['online', 'offline'])
    window.addEventListener(type, () => connectivity.setState(navigator.onLine));
  return {
    serverUrl:
      localStorage.getItem(SERVER_URL_KEY) ??
      `http://${LOOPBACK_HOST}:${getServicePorts(Number(location.port)).apiPort}`,
    connectivity,
    secretStore: AsyncStorage,
    authorizationBrowser: nativeAuthorizationBrowser,
    billing: createFakeBilling(AsyncStorage, promptOrderState),
    downloader: createFetchDownloader(fileSystem),
    crashReporter: { recordError: (error) => console.info('Crash report:', error.stack) },
  };
}
