import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';

import { createAudioBackend } from '@/src/platform/audioBackend';
import type { Services } from '@/src/platform/services';

import { createZipArchiver } from '../portable/zipArchiver';
import { wasmMp3Encoder } from '../portable/wasmMp3Encoder';
import { browserAudioSession, browserDevice, browserKeyboard } from './device';
import { createBrowserFilePicker } from './filePicker';
import { browserFileSharing } from './fileSharing';
import { createBrowserOnlineServices } from './onlineServices';
import { createOpfsFileSystem } from './opfsFileSystem';
import { browserSamplingServices } from './samplingServices';

async function readAsset(assetModule: number | string): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return new Uint8Array(await response.arrayBuffer());
}

export function createBrowserServices(): Services {
  const fileSystem = createOpfsFileSystem(() => new Worker(new URL('./opfsWorker', window.location.href)));
  return {
    fileSystem,
    audioBackend: createAudioBackend(window),
    mp3Encoder: wasmMp3Encoder,
    archiver: createZipArchiver(fileSystem),
    audioSession: browserAudioSession,
    ...browserSamplingServices,
    ...createBrowserOnlineServices(fileSystem),
    filePicker: createBrowserFilePicker(fileSystem),
    fileSharing: browserFileSharing,
    device: browserDevice,
    keyValueStore: AsyncStorage,
    assetReader: { readAsset },
    hardwareKeyboard: browserKeyboard,
  };
}
