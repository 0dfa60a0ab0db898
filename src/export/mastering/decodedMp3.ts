import type { PcmSource } from '@/src/dsp/pcm';
import { createView } from '@/src/dsp/views';
import { identifyCompressedAudio } from '@/src/formats/audio/compressedAudio';
import { parseMp3Frame } from '@/src/formats/audio/mp3Frames';
import {
  getMeanFrameBytes,
  LAME_ENCODER_DELAY_FRAMES,
  PCM_FRAMES_PER_MP3_FRAME,
  type Mp3Format,
} from '@/src/formats/audio/mp3Tags';
import { createDataView, type ByteSource } from '@/src/formats/bytes';
import { getBufferChannels } from '@/src/platform/audioBackend';
import type { CoreServices } from '@/src/platform/services';
import { withTemporaryPath, writeFileBytes } from '@/src/storage/files';

/** Each step of a granule's `global_gain` field scales it by 2^(1/4) without loss. */
const ATTENUATION_STEPS = 8;
/** The platform's decoders saturate at full scale, so the audio is decoded this much lower. */
export const DECODING_GAIN = 2 ** (-ATTENUATION_STEPS / 4);
/** The position of `global_gain` for each granule and channel, in a stereo MPEG-1 frame without a CRC. */
const GLOBAL_GAIN_BIT_OFFSETS = [73, 132, 191, 250];
const DECODER_DELAY_FRAMES = 529;
/** A frame depends on up to 511 earlier bytes and overlaps the frame before it. */
const PREROLL_MP3_FRAME_COUNT = 6;
/** About 6 s. */
const PIECE_MP3_FRAME_COUNT = 256;

export type DecodingServices = Pick<CoreServices, 'fileSystem' | 'audioDecoder'>;

/** Returns a copy of the whole frames in `bytes` at `DECODING_GAIN`. The first one starts within 3 bytes. */
function attenuateFrames(bytes: Uint8Array): { frames: Uint8Array; mp3FrameCount: number } {
  const frames = new Uint8Array(bytes.subarray([1, 2, 0].find((offset) => parseMp3Frame(bytes, offset))));
  const view = createDataView(frames);
  for (let offset = 0, mp3FrameCount = 0; ; mp3FrameCount++) {
    const endOffset = offset + (parseMp3Frame(frames, offset)?.byteCount ?? Infinity);
    if (endOffset > frames.length) return { frames: frames.subarray(0, offset), mp3FrameCount };
    for (const bitOffset of GLOBAL_GAIN_BIT_OFFSETS) {
      const wordOffset = offset + (bitOffset >> 3);
      const shift = 8 - (bitOffset & 7);
      const word = view.getUint16(wordOffset);
      view.setUint16(wordOffset, word - (Math.min(ATTENUATION_STEPS, (word >> shift) & 0xff) << shift));
    }
    offset = endOffset;
  }
}

/**
 * Returns the `frameCount` frames of the exported MP3 in `file` at `DECODING_GAIN`. It decodes a few seconds at a time
 * and keeps only the last piece.
 */
export async function openDecodedMp3(
  { fileSystem, audioDecoder }: DecodingServices,
  file: ByteSource,
  format: Mp3Format,
  frameCount: number,
): Promise<PcmSource> {
  const container = await identifyCompressedAudio(file);
  if (!container) throw new Error(`The exported MP3 of ${file.byteCount} bytes has no frames`);
  const meanFrameBytes = getMeanFrameBytes(format);
  const audioOffset = container.startOffset + Math.floor(meanFrameBytes);
  const delayFrames = LAME_ENCODER_DELAY_FRAMES + DECODER_DELAY_FRAMES;
  const getMp3FrameIndex = (frame: number) => Math.floor((frame + delayFrames) / PCM_FRAMES_PER_MP3_FRAME);

  async function decodePiece(startFrame: number, minEndFrame: number) {
    const startIndex = Math.max(0, getMp3FrameIndex(startFrame) - PREROLL_MP3_FRAME_COUNT);
    const readCount = Math.max(PIECE_MP3_FRAME_COUNT, getMp3FrameIndex(minEndFrame) + 2 - startIndex);
    // At a constant bitrate, padding keeps every frame within a byte of its mean position.
    const { frames, mp3FrameCount } = attenuateFrames(
      await file.readBytes(
        audioOffset + Math.round(startIndex * meanFrameBytes) - 1,
        Math.ceil(readCount * meanFrameBytes),
      ),
    );
    const buffer = await withTemporaryPath(fileSystem, async (path) => {
      await writeFileBytes(fileSystem, path, frames);
      return audioDecoder.decodeFile({ path, container: 'mp3', sampleRate: format.sampleRate });
    });
    // Decoders differ in how many frames of the preroll they drop, so positions count from the end.
    const endFrame = (startIndex + mp3FrameCount) * PCM_FRAMES_PER_MP3_FRAME - delayFrames;
    if (endFrame < minEndFrame || buffer.length < endFrame - startFrame)
      throw new Error(`Decoding frames ${startFrame} to ${minEndFrame} gave ${buffer.length} frames up to ${endFrame}`);
    return {
      startFrame,
      channels: getBufferChannels(buffer).map((channel) => channel.subarray(startFrame - endFrame)),
    };
  }

  let piece = await decodePiece(0, 0);
  return {
    sampleRate: format.sampleRate,
    channelCount: 2,
    bitDepth: 32,
    frameCount,
    async readFrames(startFrame, count) {
      if (startFrame < piece.startFrame || startFrame + count > piece.startFrame + piece.channels[0].length)
        piece = await decodePiece(startFrame, startFrame + count);
      const offset = startFrame - piece.startFrame;
      return piece.channels.map((channel) => createView(channel, offset, offset + count));
    },
  };
}
