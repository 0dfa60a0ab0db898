import {
  ADTS,
  CustomSource,
  EncodedPacketSink,
  FLAC,
  Input,
  Logging,
  LogLevel,
  MP3,
  MP4,
  OGG,
  QTFF,
  type EncodedPacket,
} from 'mediabunny';

import type { PcmFormat } from '@/src/dsp/pcm';
import { roundToMultiple } from '@/src/utils/math';
import { yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import type { ByteSource } from '../bytes';
import type { AudioContainer } from './compressedAudio';
import { getLosslessBitDepth } from './container';
import { muxPackets, type EncodedAudio } from './muxPackets';
import { readStatedFrameCount } from './statedLength';

const INPUT_FORMATS = { mp3: [MP3], flac: [FLAC], mp4: [MP4, QTFF], ogg: [OGG], adts: [ADTS] };
/** The speakers that these formats imply, by channel count. */
const CHANNEL_MASKS: Record<number, number> = { 3: 0x7, 4: 0x33, 5: 0x37, 6: 0x3f, 7: 0x70f, 8: 0x63f };
const AAC_CHANNEL_MASKS: Record<number, number> = { ...CHANNEL_MASKS, 4: 0x107 };
/** The packets of every lossy codec in MP4 have a multiple of this many frames. */
const PACKET_FRAME_MULTIPLE = 32;
/** A stated length that is further from the audio belongs to a file that was cut or joined afterwards. */
const MAX_PADDING_FRAMES = 8192;

// Mediabunny warns about each video codec that it does not know, and the app reads no video.
Logging.level = LogLevel.Errors;

/** The sound track of a compressed file. Frames count from the start of its first packet. */
export interface EncodedTrack extends PcmFormat {
  /** The sound lies between the encoder's delay and its padding. `endFrame` is exclusive. */
  startFrame: number;
  endFrame: number;
  /** The first frame of each packet, then the end of the last. */
  packetFrames: number[];
  /** A lossless packet decodes without its predecessors. */
  isLossless: boolean;
  /** Returns a range of packets as a file. Null for a codec in MP4 that cannot be split, such as Apple Lossless. */
  extractPackets: ((startIndex: number, endIndex: number) => Promise<EncodedAudio>) | null;
}

function getFlacBitDepth(description: Uint8Array) {
  return getLosslessBitDepth((((description[20] & 1) << 4) | (description[21] >> 4)) + 1);
}

/** Lists the packets without their data, up to the first one past `maxSeconds`. */
async function listPackets(sink: EncodedPacketSink, byteCount: number, maxSeconds: number, task: TaskOptions) {
  const options = { metadataOnly: true };
  const packets: EncodedPacket[] = [];
  let listedByteCount = 0;
  for (let packet = await sink.getFirstPacket(options); packet; packet = await sink.getNextPacket(packet, options)) {
    packets.push(packet);
    if (packet.timestamp - Math.max(0, packets[0].timestamp) > maxSeconds) break;
    listedByteCount += packet.byteLength;
    task.onProgress?.(listedByteCount / byteCount);
    await yieldIfDue(task.signal);
  }
  return packets;
}

/** Returns null for a track longer than `maxSeconds`. Throws if `source` has no readable sound track. */
export async function openEncodedTrack(
  source: ByteSource,
  container: AudioContainer,
  maxSeconds: number,
  task: TaskOptions,
): Promise<EncodedTrack | null> {
  const input = new Input({
    formats: INPUT_FORMATS[container],
    source: new CustomSource({
      getSize: () => source.byteCount,
      read: (start, end) => source.readBytes(start, end - start),
      prefetchProfile: 'fileSystem',
    }),
  });
  const [track] = await input.getAudioTracks();
  if (!track) throw new Error(`The ${container} container has no sound track`);
  // Listing FLAC packets reads the whole file, and its header is exact.
  if (container === 'flac' && ((await track.getDurationFromMetadata()) ?? 0) > maxSeconds) return null;
  const [codec, sampleRate, channelCount, decoderConfig] = await Promise.all([
    track.getCodec(),
    track.getSampleRate(),
    track.getNumberOfChannels(),
    track.getDecoderConfig(),
  ]);
  const sink = new EncodedPacketSink(track);
  const packets = await listPackets(sink, source.byteCount, maxSeconds, task);
  const lastPacket = packets.at(-1);
  if (!lastPacket) throw new Error(`The ${container} sound track has no packets`);
  if (lastPacket.timestamp - Math.max(0, packets[0].timestamp) > maxSeconds) return null;

  const countFrames = (seconds: number) => Math.round(seconds * sampleRate);
  const isLossless = codec === null || /^(flac|pcm|[au]law)/.test(codec);
  // A camera's timestamps jitter and the last packet's duration excludes the padding, but each packet decodes whole.
  const nominalFrameCount =
    container === 'mp4' && !isLossless
      ? roundToMultiple(
          countFrames(Float64Array.from(packets, ({ duration }) => duration).sort()[packets.length >> 1]),
          PACKET_FRAME_MULTIPLE,
        )
      : null;
  const packetFrames = [0];
  packets.forEach(({ duration }, index) =>
    packetFrames.push(packetFrames[index] + (nominalFrameCount ?? countFrames(duration))),
  );
  const startFrame = Math.max(0, countFrames(-packets[0].timestamp));
  const endFrame = Math.min(
    packetFrames[packets.length],
    packetFrames[packets.length - 1] + countFrames(lastPacket.duration),
  );
  const paddingFrames = endFrame - startFrame - (await readStatedFrameCount(source, container, input));

  async function readPackets(startIndex: number, endIndex: number): Promise<EncodedPacket[]> {
    const range: EncodedPacket[] = [];
    for (let index = startIndex; index < endIndex; index++) {
      const packet = await (index === 0 ? sink.getFirstPacket() : sink.getNextPacket(packets[index - 1]));
      if (!packet) throw new Error(`Packet ${index} of ${packets.length} is unreadable`);
      const timestamp = (packetFrames[index] - packetFrames[startIndex]) / sampleRate;
      range.push(packet.clone({ timestamp, duration: (packetFrames[index + 1] - packetFrames[index]) / sampleRate }));
      await yieldIfDue(task.signal);
    }
    return range;
  }

  return {
    sampleRate,
    channelCount,
    channelMask: (codec === 'aac' ? AAC_CHANNEL_MASKS : CHANNEL_MASKS)[channelCount],
    bitDepth: codec === 'flac' ? getFlacBitDepth(decoderConfig?.description as Uint8Array) : 32,
    startFrame,
    endFrame: endFrame - (paddingFrames > 0 && paddingFrames <= MAX_PADDING_FRAMES ? paddingFrames : 0),
    packetFrames,
    isLossless,
    extractPackets:
      codec && decoderConfig && (async (...range) => muxPackets(codec, decoderConfig, await readPackets(...range))),
  };
}
