import { addEventListener, configure } from '@react-native-community/netinfo';

import { createStore, type ReadableStore } from '@/src/utils/store';

export function observeConnectivity(): ReadableStore<boolean> {
  // By default NetInfo polls a third-party URL.
  configure({ reachabilityShouldRun: () => false });
  const connectivity = createStore(true);
  addEventListener(({ isConnected }) => connectivity.setState(isConnected !== false));
  return connectivity;
}
