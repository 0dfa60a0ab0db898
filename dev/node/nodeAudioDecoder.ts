import { OfflineAudioContext } from 'node-web-audio-api';

import { getOggChannelIndex } from '@/src/formats/audio/oggChannels';
import { decodeLatin1 } from '@/src/formats/bytes';
import { getBufferChannels } from '@/src/platform/audioBackend';
import type { AudioDecoder } from '@/src/platform/audioDecoder';
import type { FileSystem } from '@/src/platform/fileSystem';
import { readFileBytes } from '@/src/storage/files';

const OPUS_SIGNATURE_OFFSET = 28;
const ALAC_SAMPLE_ENTRY = 'alac\0\0\0\0';

/** node-web-audio-api has no Opus decoder. */
async function decodeOpus(bytes: Uint8Array): Promise<Float32Array[]> {
  const { OggOpusDecoder } = await import('ogg-opus-decoder');
  const decoder = new OggOpusDecoder();
  await decoder.ready;
  const { channelData } = await decoder.decodeFile(bytes).finally(() => decoder.free());
  return channelData.map((_, index) => channelData[getOggChannelIndex(index, channelData.length)]);
}

/** node-web-audio-api cannot read an MP4 file that ends with its index, and Apple Lossless is passed as it was picked. */
async function decodeAlac(bytes: Uint8Array): Promise<Float32Array[]> {
  const { default: decodeMp4 } = await import('@audio/decode-aac');
  return (await decodeMp4(bytes)).channelData;
}

async function decodeChannels(bytes: Uint8Array, sampleRate: number): Promise<Float32Array[]> {
  if (decodeLatin1(bytes, OPUS_SIGNATURE_OFFSET, 8) === 'OpusHead') return decodeOpus(bytes);
  if (Buffer.from(bytes).includes(ALAC_SAMPLE_ENTRY)) return decodeAlac(bytes);
  const buffer = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(new Uint8Array(bytes).buffer);
  // A view would outlive its memory, which node-web-audio-api frees together with `buffer`.
  return getBufferChannels(buffer).map((channel) => channel.slice());
}

export function createNodeAudioDecoder(fileSystem: FileSystem): AudioDecoder {
  return {
    async decodeFile({ path, sampleRate }) {
      const channels = await decodeChannels(await readFileBytes(fileSystem, path), sampleRate);
      return {
        sampleRate,
        length: channels[0].length,
        numberOfChannels: channels.length,
        getChannelData: (index) => channels[index],
      };
    },
  };
}
