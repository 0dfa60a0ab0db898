import '@/src/platform/native/installCrypto';

import { registerRootComponent } from 'expo';

import { App } from '@/src/App';
import { createNativeServices } from '@/src/platform/native/createNativeServices';

const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
