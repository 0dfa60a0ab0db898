import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { App } from '@/src/App';

import { createBrowserServices } from './browser/createBrowserServices';
import { preventEmulatedClicks } from './browser/preventEmulatedClicks';

// The sign-in popup only passes its result to the opener. A second app would delete the first one's temporary files.
if (!window.opener || maybeCompleteAuthSession().type !== 'success') {
  const services = createBrowserServices();
  preventEmulatedClicks();
  registerRootComponent(() => <App services={services} />);
}
