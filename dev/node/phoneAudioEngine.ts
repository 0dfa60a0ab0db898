import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import {
  createAudioBackend,
  type AudioBackend,
  type EngineBuffer,
  type WebAudioClasses,
} from '@/src/platform/audioBackend';
import { UserError } from '@/src/utils/errors';

/* Paths are relative to the project's root, where npm runs every script. */
const ADDON_PATH = 'build/native-audio/native_audio.node';
const LOADER_PATH = 'test/native/loadNativeAudio.cjs';

/** The C++ of react-native-audio-api, built as a Node addon. A process can load it once. */
export interface PhoneAudioEngine {
  audioBackend: AudioBackend;
  /** Fills the stereo `buffer`, a multiple of 128 frames long, from the running live context, which has no clock of its own. */
  renderLiveFrames(buffer: EngineBuffer): void;
  /** Lets the process exit. */
  close(): void;
}

interface NativeAudio extends WebAudioClasses {
  addon: { renderRealtimeFrames(hostBuffer: unknown): void; unrefEventLoop(): void };
}

export const isPhoneEngineSelected = () => process.env.AUDIO_ENGINE === 'phone';

export function loadPhoneAudioEngine(): PhoneAudioEngine {
  if (!existsSync(ADDON_PATH))
    throw new UserError('missing-harness', 'The phone’s audio engine is not built. Run `npm run build:harness` first.');
  const loaderPath = resolve(LOADER_PATH);
  const { addon, ...classes }: NativeAudio = createRequire(loaderPath)(loaderPath).loadNativeAudio();
  return {
    audioBackend: createAudioBackend(classes),
    renderLiveFrames: (buffer) => addon.renderRealtimeFrames(Reflect.get(buffer, 'buffer')),
    close: addon.unrefEventLoop,
  };
}
