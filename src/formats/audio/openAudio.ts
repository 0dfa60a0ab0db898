import type { PcmFormat, PcmSource } from '@/src/dsp/pcm';
import { createView } from '@/src/dsp/views';
import { MAX_SAMPLE_RATE, MAX_SAMPLE_SECONDS, MIN_SAMPLE_RATE } from '@/src/model/limits';
import { UserError } from '@/src/utils/errors';

import { decodeLatin1, type ByteSource } from '../bytes';
import { readAiffLayout } from './aiffLayout';
import type { AudioLayout } from './container';
import { readWavLayout } from './wavLayout';

const MAX_CHANNEL_COUNT = 32;

const FAILURE_MESSAGES = {
  'empty-file': 'is empty.',
  'unknown-format': 'isn’t a sound file that Chopwax can read.',
  'corrupt-audio': 'is damaged and can’t be read.',
  'unsupported-encoding': 'uses an unsupported compression type. Save it as a standard WAV and try again.',
  'no-audio-frames': 'has no audio in it.',
  'no-readable-audio': 'has no sound that Chopwax can read. It may be a silent video, copy-protected or damaged.',
  'audio-too-large': 'is too large to decode in its format. Save it as WAV or FLAC and try again.',
  'audio-too-long': `is longer than ${MAX_SAMPLE_SECONDS / 60} minutes. Shorten it and try again.`,
};

type AudioFailure = keyof typeof FAILURE_MESSAGES;

export function createAudioFileError(code: AudioFailure, fileName: string, cause?: unknown): UserError {
  return new UserError(code, `“${fileName}” ${FAILURE_MESSAGES[code]}`, { cause });
}

export function isPcmFormatValid({ channelCount, sampleRate }: Omit<PcmFormat, 'bitDepth'>): boolean {
  return (
    channelCount >= 1 &&
    channelCount <= MAX_CHANNEL_COUNT &&
    sampleRate >= MIN_SAMPLE_RATE &&
    sampleRate <= MAX_SAMPLE_RATE
  );
}

async function readLayout(source: ByteSource): Promise<AudioLayout | AudioFailure> {
  if (source.byteCount === 0) return 'empty-file';
  const header = await source.readBytes(0, 12);
  const signature = decodeLatin1(header, 0, 4) + decodeLatin1(header, 8, 4);
  if (/^(RIFF|RF64|BW64)WAVE$/.test(signature)) return readWavLayout(source);
  if (/^FORMAIF[FC]$/.test(signature)) return readAiffLayout(source, signature.endsWith('C'));
  return 'unknown-format';
}

/** One NaN or infinite sample would corrupt the state of a filter and the peak of a whole mix. */
function zeroNonFiniteValues(channel: Float32Array): void {
  for (let frame = 0, frameCount = channel.length; frame < frameCount; frame++) {
    if (channel[frame] * 0 !== 0) channel[frame] = 0;
  }
}

/**
 * Opens a WAV or AIFF file, identified by content, reading only its headers. A truncated file yields the frames that
 * it has. Throws a `UserError` that names `fileName` if the file is unreadable or longer than `maxSeconds`.
 */
export async function openAudio(
  source: ByteSource,
  fileName: string,
  maxSeconds = MAX_SAMPLE_SECONDS,
): Promise<PcmSource> {
  const layout = await readLayout(source);
  if (typeof layout === 'string') throw createAudioFileError(layout, fileName);
  const { sampleRate, channelCount, channelMask, bitDepth, dataOffset, bytesPerBlock, framesPerBlock } = layout;
  if (!isPcmFormatValid(layout)) throw createAudioFileError('corrupt-audio', fileName);

  const countFrames = (byteCount: number) => Math.floor(byteCount / bytesPerBlock) * framesPerBlock;
  if (countFrames(layout.dataByteCount) > maxSeconds * sampleRate)
    throw createAudioFileError('audio-too-long', fileName);
  const frameCount = countFrames(Math.min(layout.dataByteCount, source.byteCount - dataOffset));
  if (frameCount <= 0) throw createAudioFileError('no-audio-frames', fileName);

  function decodeBlocks(bytes: Uint8Array, blockCount: number, decode: AudioLayout['decodeBlocks']): Float32Array[] {
    try {
      const channels = decode(bytes);
      if (channels[0]?.length === blockCount * framesPerBlock) return channels;
      throw new Error(`Decoded ${channels[0]?.length} frames, expected ${blockCount * framesPerBlock}`);
    } catch (error) {
      throw createAudioFileError('corrupt-audio', fileName, error);
    }
  }

  return {
    sampleRate,
    channelCount,
    channelMask,
    bitDepth,
    frameCount,
    async readFrames(startFrame, count) {
      const firstBlock = Math.floor(startFrame / framesPerBlock);
      const blockCount = Math.ceil((startFrame + count) / framesPerBlock) - firstBlock;
      const bytes = await source.readBytes(dataOffset + firstBlock * bytesPerBlock, blockCount * bytesPerBlock);
      const channels = decodeBlocks(bytes, blockCount, layout.decodeBlocks);
      if (bitDepth === 32) channels.forEach(zeroNonFiniteValues);
      const skippedCount = startFrame - firstBlock * framesPerBlock;
      return channels.map((channel) => createView(channel, skippedCount, skippedCount + count));
    },
  };
}
