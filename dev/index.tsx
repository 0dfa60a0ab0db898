import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/src/App';

import { createBrowserServices } from './browser/createBrowserServices';

const services = createBrowserServices();

registerRootComponent(() => <App services={services} />);
