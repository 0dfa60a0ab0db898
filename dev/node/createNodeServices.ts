import type { FileSystem } from '@/src/platform/fileSystem';
import type { CoreServices } from '@/src/platform/services';

import { createFflateArchiver } from '../portable/fflateArchiver';
import { wasmMp3Encoder } from '../portable/wasmMp3Encoder';
import { nodeAudioBackend } from './nodeAudioBackend';

export function createNodeServices(fileSystem: FileSystem): CoreServices {
  return {
    fileSystem,
    audioBackend: nodeAudioBackend,
    mp3Encoder: wasmMp3Encoder,
    archiver: createFflateArchiver(fileSystem),
  };
}
