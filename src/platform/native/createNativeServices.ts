import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { openMp3Stream } from '@/modules/mp3-encoder';

import type { Services } from '../services';
import { nativeArchiver } from './archiver';
import { createNativeAudioBackend } from './audioBackend';
import { nativeAudioSession } from './audioSession';
import { nativeDevice } from './device';
import { nativeFilePicker } from './filePicker';
import { nativeFileSharing } from './fileSharing';
import { nativeFileSystem } from './fileSystem';
import { createNativeOnlineServices } from './onlineServices';
import { nativeSamplingServices } from './samplingServices';

async function readAsset(assetModule: number | string): Promise<Uint8Array> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}

export function createNativeServices(): Services {
  return {
    fileSystem: nativeFileSystem,
    audioBackend: createNativeAudioBackend(),
    mp3Encoder: { openStream: openMp3Stream },
    archiver: nativeArchiver,
    audioSession: nativeAudioSession,
    ...nativeSamplingServices,
    ...createNativeOnlineServices(),
    filePicker: nativeFilePicker,
    fileSharing: nativeFileSharing,
    device: nativeDevice,
    keyValueStore: AsyncStorage,
    assetReader: { readAsset },
  };
}
