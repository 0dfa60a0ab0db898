import {
  BufferTarget,
  EncodedAudioPacketSource,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  WavOutputFormat,
  type AudioCodec,
  type EncodedPacket,
} from 'mediabunny';

import { concatBytes } from '../bytes';
import type { DecodableContainer } from './compressedAudio';

const OUTPUT_FORMATS = {
  mp4: new Mp4OutputFormat({ fastStart: 'in-memory' }),
  ogg: new OggOutputFormat(),
  wav: new WavOutputFormat(),
};

export interface EncodedAudio {
  container: DecodableContainer;
  bytes: Uint8Array;
}

function reverseByteOrder(packet: EncodedPacket, sampleWidth: number): EncodedPacket {
  const { data } = packet;
  return packet.clone({ data: data.map((_, index) => data[index + sampleWidth - 1 - 2 * (index % sampleWidth)]) });
}

/** Returns a complete file that holds only `packets`, whose timestamps start at 0. */
export async function muxPackets(
  codec: AudioCodec,
  decoderConfig: AudioDecoderConfig,
  packets: readonly EncodedPacket[],
): Promise<EncodedAudio> {
  if (codec === 'mp3' || codec === 'flac') {
    // FLAC's description is a file header, and MP3 has none.
    const header = (decoderConfig.description ?? new Uint8Array(0)) as Uint8Array;
    return { container: codec, bytes: concatBytes(header, ...packets.map(({ data }) => data)) };
  }
  // Cameras write big-endian PCM, which WAV cannot hold.
  const [, littleEndianCodec, bitCount] = /^(pcm-[sf](\d+))be$/.exec(codec) ?? [];
  if (littleEndianCodec) {
    const reversedPackets = packets.map((packet) => reverseByteOrder(packet, Number(bitCount) / 8));
    return muxPackets(littleEndianCodec as AudioCodec, { ...decoderConfig, codec: littleEndianCodec }, reversedPackets);
  }
  const container = /^(pcm|[au]law)/.test(codec) ? 'wav' : /^(vorbis|opus)$/.test(codec) ? 'ogg' : 'mp4';
  const output = new Output({ format: OUTPUT_FORMATS[container], target: new BufferTarget() });
  const packetSource = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(packetSource);
  await output.start();
  for (const [index, packet] of packets.entries())
    await packetSource.add(packet, index === 0 ? { decoderConfig } : undefined);
  await output.finalize();
  return { container, bytes: new Uint8Array(output.target.buffer ?? new ArrayBuffer(0)) };
}
