import { decodeAudioData } from 'react-native-audio-api';

import { getOggChannelIndex } from '@/src/formats/audio/oggChannels';

import type { EngineBuffer } from '../audioBackend';
import type { AudioDecoder } from '../audioDecoder';
import { nativeFileSystem, resolveFile } from './fileSystem';

/** The project's patch makes the library return Ogg's channels as stored; unpatched, it drops the surround channels. */
function reorderOggChannels(buffer: EngineBuffer): EngineBuffer {
  const { length, numberOfChannels, sampleRate } = buffer;
  const getChannelData = (index: number) => buffer.getChannelData(getOggChannelIndex(index, numberOfChannels));
  return { length, numberOfChannels, sampleRate, getChannelData };
}

export const nativeAudioDecoder: AudioDecoder = {
  async decodeFile({ path, container }) {
    // The library selects its decoder by extension.
    const renamedPath = `${path}.decoding.${container}`;
    await nativeFileSystem.moveFile(path, renamedPath);
    try {
      const buffer = await decodeAudioData(resolveFile(renamedPath).uri);
      return container === 'ogg' ? reorderOggChannels(buffer) : buffer;
    } finally {
      await nativeFileSystem.moveFile(renamedPath, path);
    }
  },
};
