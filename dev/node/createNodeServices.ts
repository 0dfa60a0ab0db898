import type { FileSystem } from '@/src/platform/fileSystem';
import type { CoreServices } from '@/src/platform/services';

import { createZipArchiver } from '../portable/zipArchiver';
import { wasmMp3Encoder } from '../portable/wasmMp3Encoder';
import { nodeAudioBackend } from './nodeAudioBackend';
import { createNodeAudioDecoder } from './nodeAudioDecoder';

export function createNodeServices(fileSystem: FileSystem): CoreServices {
  return {
    fileSystem,
    audioBackend: nodeAudioBackend,
    audioDecoder: createNodeAudioDecoder(fileSystem),
    mp3Encoder: wasmMp3Encoder,
    archiver: createZipArchiver(fileSystem),
  };
}
