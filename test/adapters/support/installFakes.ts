import { format } from 'node:util';

import axios from 'axios';
import { AppState, Linking, NativeModules } from 'react-native';

import { audioOutputModule, mp3EncoderModule, resetAudio } from '../fakes/audio';
import { billingModule, resetAppStore } from '../fakes/billing';
import {
  documentPickerModule,
  documentTreeModule,
  fileSystemModule,
  resetStorage,
  sharingModule,
} from '../fakes/files';
import { handleAxiosRequest, resetStoreServer } from '../fakes/storeServer';
import { addSystemListener, resetSystem, secureStoreModule, webBrowserModule, keepAwakeModule } from '../fakes/system';
import { zipArchiveModule } from '../fakes/zipArchive';

/* Where a library is JavaScript over a native module, only that module is replaced, so the library's own code runs. */

const NATIVE_MODULES = {
  AudioOutput: audioOutputModule,
  BackupExclusion: null,
  DocumentTree: documentTreeModule,
  ExpoDocumentPicker: documentPickerModule,
  ExpoIap: billingModule,
  ExpoKeepAwake: keepAwakeModule,
  ExpoSecureStore: secureStoreModule,
  ExpoSharing: sharingModule,
  ExpoWebBrowser: webBrowserModule,
  ExponentFileSystem: fileSystemModule,
  FileSystem: fileSystemModule,
  Mp3Encoder: mp3EncoderModule,
};
const modulesCore = jest.requireMock('expo-modules-core');
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requirePresetMock = modulesCore[functionName];
  modulesCore[functionName] = (name) => (name in NATIVE_MODULES ? NATIVE_MODULES[name] : requirePresetMock(name));
}
NativeModules.RNZipArchive = zipArchiveModule;
AppState.addEventListener = Linking.addEventListener = addSystemListener;
axios.defaults.adapter = handleAxiosRequest;
process.env.EXPO_PUBLIC_SERVER_URL = 'https://store.test';

jest.unmock('expo-file-system/legacy');
jest.mock('react-native-audio-api', () => jest.requireActual('../fakes/audio').audioApi);
jest.mock('expo-audio', () => jest.requireActual('../fakes/audio').expoAudio);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (uri) => ({ downloadAsync: async () => ({ localUri: uri }) }) },
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('@/app.json').expo },
}));
jest.mock('expo-crypto', () => jest.requireActual('../fakes/system').expoCrypto);
jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('../fakes/system').asyncStorage);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const consoleMessages = [];
console.error = console.warn = (...values) => consoleMessages.push(format(...values));

beforeEach(() => [resetAppStore, resetAudio, resetStorage, resetStoreServer, resetSystem].forEach((reset) => reset()));
afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
