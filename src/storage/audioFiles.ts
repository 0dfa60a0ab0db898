import { encodePcm } from '@/src/dsp/encodePcm';
import { forEachChunk, getBytesPerFrame, type PcmSource } from '@/src/dsp/pcm';
import { openAudio } from '@/src/formats/audio/openAudio';
import { createWavHeader } from '@/src/formats/audio/wavChunks';
import type { PickedFile } from '@/src/platform/fileExchange';
import type { FileSystem } from '@/src/platform/fileSystem';
import { UserError } from '@/src/utils/errors';
import { withResource, type TaskOptions } from '@/src/utils/tasks';

import { catchMissingFile } from './files';

/** Opens a WAV or AIFF file for the duration of `operation`. Errors name `file.name`. */
export function withAudioFile<Result>(
  fileSystem: FileSystem,
  file: PickedFile,
  operation: (source: PcmSource) => Promise<Result>,
): Promise<Result> {
  return withResource(fileSystem.openReader(file.path), async (reader) =>
    operation(await openAudio(reader, file.name)),
  );
}

export interface StoredAudio {
  source: PcmSource;
  close(): Promise<void>;
}

/** Opens a WAV file that the app wrote with `frameCount` frames. A failed read rejects, and is not `corrupt`. */
export async function openStoredAudio(
  fileSystem: FileSystem,
  path: string,
  frameCount: number,
): Promise<StoredAudio | 'missing' | 'corrupt'> {
  const reader = await catchMissingFile(fileSystem, path, fileSystem.openReader(path));
  if (!reader) return 'missing';
  let isComplete = false;
  try {
    const source = await openAudio(reader, path, Infinity);
    isComplete = source.frameCount === frameCount;
    return isComplete ? { source, close: () => reader.close() } : 'corrupt';
  } catch (error) {
    if (error instanceof UserError) return 'corrupt';
    throw error;
  } finally {
    if (!isComplete) await reader.close();
  }
}

interface WavWriteOptions extends TaskOptions {
  /** See `EncodingOptions.ditherSeed`. */
  ditherSeed?: number;
  onChunk?: (channels: Float32Array[], startFrame: number) => void;
}

/** Streams a mono or stereo `source` to a WAV file at `source.bitDepth`, with no chunk other than `fmt ` and `data`. */
export function writeWavFile(
  fileSystem: FileSystem,
  path: string,
  source: PcmSource,
  options: WavWriteOptions = {},
): Promise<void> {
  const bytesPerFrame = getBytesPerFrame(source);
  const dataByteCount = source.frameCount * bytesPerFrame;
  const padding = new Uint8Array(dataByteCount % 2);
  const header = createWavHeader(source, source.frameCount, padding.length);
  return withResource(fileSystem.openWriter(path), async (writer) => {
    await writer.writeBytes(header, 0);
    await forEachChunk(source, options, async (channels, startFrame) => {
      options.onChunk?.(channels, startFrame);
      const ditherSeed = options.ditherSeed && options.ditherSeed + startFrame;
      await writer.writeBytes(
        encodePcm(channels, { bitDepth: source.bitDepth, ditherSeed }),
        header.length + startFrame * bytesPerFrame,
      );
    });
    if (padding.length > 0) await writer.writeBytes(padding, header.length + dataByteCount);
  });
}
