import { sliceSource, type PcmSource } from '@/src/dsp/pcm';
import { createView } from '@/src/dsp/views';
import type { CompressedFormat, DecodableContainer } from '@/src/formats/audio/compressedAudio';
import type { EncodedTrack } from '@/src/formats/audio/encodedTrack';
import { createAudioFileError, isPcmFormatValid } from '@/src/formats/audio/openAudio';
import { createByteSource, type ByteSource } from '@/src/formats/bytes';
import { MAX_SAMPLE_SECONDS } from '@/src/model/limits';
import { getBufferChannels } from '@/src/platform/audioBackend';
import type { CoreServices } from '@/src/platform/services';
import { CancellationError } from '@/src/utils/errors';
import { raceWithAbort, type TaskOptions } from '@/src/utils/tasks';

import { withTemporaryPath, writeByteSource } from './files';

/** Encoders append silence, so the file of a sound that is exactly at the limit is slightly longer. */
const MAX_ENCODER_PADDING_SECONDS = 0.25;
/** About 6 s at 44.1 kHz. */
const PIECE_FRAMES = 2 ** 18;
/** Covers MP3's bit reservoir at the lowest bitrate, HE-AAC's header interval and the convergence of Opus. */
const PREROLL_PACKET_COUNT = 32;
/** 10 minutes of 48 kHz stereo. A phone needs twice this while it decodes a file in one piece. */
const MAX_UNSPLIT_BYTES = 231e6;

type DecodingServices = Pick<CoreServices, 'fileSystem' | 'audioDecoder'>;

/** Loads Mediabunny on first use, which keeps it out of start-up. */
const loadDemuxer = (): typeof import('@/src/formats/audio/encodedTrack') =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('@/src/formats/audio/encodedTrack');

/** Returns the packets from the one that holds `frame` up to at least `PIECE_FRAMES` later. `endIndex` is exclusive. */
function findPiecePackets({ packetFrames }: EncodedTrack, frame: number) {
  const endFrame = Math.min(frame + PIECE_FRAMES, packetFrames[packetFrames.length - 1]);
  let startIndex = 0;
  while (packetFrames[startIndex + 1] <= frame) startIndex++;
  let endIndex = startIndex + 1;
  while (packetFrames[endIndex] < endFrame) endIndex++;
  return { startIndex, endIndex };
}

/**
 * Opens the sound of a compressed file or a video, without the encoder's delay and padding. It is decoded a few
 * seconds at a time while it is read, so `file` must stay open. Failures are `UserError`s that name `fileName`.
 */
export async function decodeAudioFile(
  { fileSystem, audioDecoder }: DecodingServices,
  file: ByteSource,
  fileName: string,
  format: CompressedFormat,
  task: TaskOptions,
): Promise<PcmSource> {
  const source: ByteSource = {
    byteCount: file.byteCount - format.startOffset,
    readBytes: (offset, byteCount) => file.readBytes(format.startOffset + offset, byteCount),
  };
  function throwUnreadable(error: unknown): never {
    throw error instanceof CancellationError ? error : createAudioFileError('no-readable-audio', fileName, error);
  }

  const track = await loadDemuxer()
    .openEncodedTrack(source, format.container, MAX_SAMPLE_SECONDS + MAX_ENCODER_PADDING_SECONDS, task)
    .catch(throwUnreadable);
  if (!track) throw createAudioFileError('audio-too-long', fileName);
  if (track.endFrame <= track.startFrame) throw createAudioFileError('no-audio-frames', fileName);
  const { packetFrames, extractPackets, isLossless } = track;
  if (!extractPackets && track.endFrame * track.channelCount * Float32Array.BYTES_PER_ELEMENT > MAX_UNSPLIT_BYTES)
    throw createAudioFileError('audio-too-large', fileName);

  const decodeBytes = (bytes: ByteSource, container: DecodableContainer) =>
    withTemporaryPath(fileSystem, async (path) => {
      await writeByteSource(fileSystem, path, bytes, { signal: task.signal });
      const decoding = audioDecoder.decodeFile({ path, container, sampleRate: track.sampleRate });
      return raceWithAbort(decoding.catch(throwUnreadable), task.signal);
    });

  /** The result serves `startFrame` to `endFrame` at the decoder's rate, and its channels begin at `originFrame`. */
  const decodePiece = async (trackFrame: number) => {
    if (!extractPackets) {
      const buffer = await decodeBytes(source, 'mp4');
      return {
        sampleRate: buffer.sampleRate,
        channels: getBufferChannels(buffer),
        originFrame: 0,
        startFrame: 0,
        endFrame: Infinity,
      };
    }
    const { startIndex, endIndex } = findPiecePackets(track, trackFrame);
    const prerollIndex = isLossless ? startIndex : Math.max(0, startIndex - PREROLL_PACKET_COUNT);
    const { bytes, container } = await extractPackets(prerollIndex, endIndex).catch(throwUnreadable);
    const buffer = await decodeBytes(createByteSource(bytes), container);
    // HE-AAC can decode at twice the rate that its container states.
    const getFrame = (index: number) => Math.round((packetFrames[index] * buffer.sampleRate) / track.sampleRate);
    const [startFrame, endFrame] = [getFrame(startIndex), getFrame(endIndex)];
    if (endFrame - startFrame - buffer.length > MAX_ENCODER_PADDING_SECONDS * buffer.sampleRate)
      throw createAudioFileError('corrupt-audio', fileName);
    // Decoders differ in how much of the first lossy packets they drop, so those positions count from the end.
    const originFrame = isLossless ? startFrame : endFrame - buffer.length;
    return { sampleRate: buffer.sampleRate, channels: getBufferChannels(buffer), originFrame, startFrame, endFrame };
  };

  let piece = await decodePiece(track.startFrame);
  const { sampleRate } = piece;
  const channelCount = piece.channels.length;
  if (!isPcmFormatValid({ sampleRate, channelCount })) throw createAudioFileError('no-readable-audio', fileName);
  const rateRatio = sampleRate / track.sampleRate;

  async function readFrames(startFrame: number, frameCount: number): Promise<Float32Array[]> {
    const channels = Array.from({ length: channelCount }, () => new Float32Array(frameCount));
    for (let frame = startFrame; frame < startFrame + frameCount; frame = piece.endFrame) {
      if (frame < piece.startFrame || frame >= piece.endFrame) piece = await decodePiece(Math.floor(frame / rateRatio));
      const { originFrame } = piece;
      const fromFrame = Math.max(frame, originFrame);
      const toFrame = Math.min(startFrame + frameCount, piece.endFrame);
      if (piece.sampleRate !== sampleRate || toFrame <= frame) throw createAudioFileError('corrupt-audio', fileName);
      for (const [index, channel] of fromFrame < toFrame ? channels.entries() : []) {
        const decoded = piece.channels[index] ?? piece.channels[0];
        channel.set(createView(decoded, fromFrame - originFrame, toFrame - originFrame), fromFrame - startFrame);
      }
    }
    return channels;
  }

  const startFrame = Math.round(track.startFrame * rateRatio);
  const endFrame = Math.min(Math.round(track.endFrame * rateRatio), startFrame + MAX_SAMPLE_SECONDS * sampleRate);
  const { bitDepth, channelMask } = track;
  return sliceSource(
    { sampleRate, channelCount, channelMask, bitDepth, frameCount: endFrame, readFrames },
    startFrame,
    endFrame,
  );
}
