import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import {
  createAudioBackend,
  type AudioBackend,
  type EngineBuffer,
  type WebAudioClasses,
} from '@/src/platform/audioBackend';
import type { AudioDecoder } from '@/src/platform/audioDecoder';
import type { FileSystem } from '@/src/platform/fileSystem';
import { readFileBytes } from '@/src/storage/files';
import { UserError } from '@/src/utils/errors';

import { createNodeAudioDecoder } from './nodeAudioDecoder';

/* Paths are relative to the project's root, where npm runs every script. */
const ADDON_PATH = 'build/native-audio/native_audio.node';
const LOADER_PATH = 'test/native/loadNativeAudio.cjs';

/** The C++ of react-native-audio-api, built as a Node addon. A process can load it once. */
export interface PhoneAudioEngine {
  audioBackend: AudioBackend;
  /** Decodes MP3 and FLAC. The addon is built without FFmpeg and the Ogg libraries, so the rest goes to Node's decoder. */
  createAudioDecoder(fileSystem: FileSystem): AudioDecoder;
  /** Fills the stereo `buffer`, a multiple of 128 frames long, from the running live context, which has no clock of its own. */
  renderLiveFrames(buffer: EngineBuffer): void;
  /** Lets the process exit. */
  close(): void;
}

interface NativeAudio extends WebAudioClasses {
  decodeAudioData(data: ArrayBuffer): Promise<EngineBuffer>;
  addon: { renderRealtimeFrames(hostBuffer: unknown): void; unrefEventLoop(): void };
}

export const isPhoneEngineSelected = () => process.env.AUDIO_ENGINE === 'phone';

export function loadPhoneAudioEngine(): PhoneAudioEngine {
  if (!existsSync(ADDON_PATH))
    throw new UserError('missing-harness', 'The phone’s audio engine is not built. Run `npm run build:harness` first.');
  const loaderPath = resolve(LOADER_PATH);
  const { addon, decodeAudioData, ...classes }: NativeAudio = createRequire(loaderPath)(loaderPath).loadNativeAudio();
  return {
    audioBackend: createAudioBackend(classes),
    createAudioDecoder: (fileSystem) => ({
      async decodeFile(file) {
        if (file.container !== 'mp3' && file.container !== 'flac')
          return createNodeAudioDecoder(fileSystem).decodeFile(file);
        const bytes = new Uint8Array(await readFileBytes(fileSystem, file.path));
        // The addon reads `bytes` on another thread without retaining it.
        return decodeAudioData(bytes.buffer).finally(() => bytes);
      },
    }),
    renderLiveFrames: (buffer) => addon.renderRealtimeFrames(Reflect.get(buffer, 'buffer')),
    close: addon.unrefEventLoop,
  };
}
