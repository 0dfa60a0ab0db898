import { OfflineAudioContext } from 'node-web-audio-api';

import type { EngineBuffer } from '@/src/platform/audioBackend';
import type { AudioDecoder, CompressedFile } from '@/src/platform/audioDecoder';
import type { FileSystem } from '@/src/platform/fileSystem';
import { readFileBytes } from '@/src/storage/files';

import { createWebAudioDecoder } from '../portable/webAudioDecoder';
import { remuxSoundTrack } from './remuxSoundTrack';

async function decodeAudioData(
  data: ArrayBuffer,
  sampleRate: number,
  { container }: CompressedFile,
): Promise<EngineBuffer> {
  const input = container === 'mp4' ? new Uint8Array(await remuxSoundTrack(new Uint8Array(data))).buffer : data;
  const buffer = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(input);
  const { length, numberOfChannels } = buffer;
  // A view would outlive its memory, which node-web-audio-api frees together with `buffer`.
  return { length, numberOfChannels, sampleRate, getChannelData: (index) => buffer.getChannelData(index).slice() };
}

export function createNodeAudioDecoder(fileSystem: FileSystem): AudioDecoder {
  return createWebAudioDecoder(
    async (path) => new Blob([new Uint8Array(await readFileBytes(fileSystem, path))]),
    decodeAudioData,
  );
}
