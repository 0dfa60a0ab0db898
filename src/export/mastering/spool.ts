import { mixSegments } from '@/src/dsp/mixSegments';
import type { PcmSource } from '@/src/dsp/pcm';
import { createSegment } from '@/src/dsp/segments';
import type { FileSystem } from '@/src/platform/fileSystem';
import { withResource, yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { MAX_BLOCK_FRAMES, WINDOW_FRAMES, type FloatStream } from '../floatStream';

const BYTES_PER_VALUE = Float32Array.BYTES_PER_ELEMENT;
export const SPOOL_BYTES_PER_FRAME = 2 * BYTES_PER_VALUE;

/**
 * Reads `stream` once into a file per channel in `directory`. Returns random access to that audio, so that several
 * passes over a mix neither mix it again nor hold it in memory.
 */
export async function spoolStream(
  fileSystem: FileSystem,
  directory: string,
  stream: FloatStream,
  sampleRate: number,
  { signal, onProgress }: TaskOptions,
): Promise<PcmSource> {
  const paths = [`${directory}/left`, `${directory}/right`];
  const channels = paths.map(() => new Float32Array(MAX_BLOCK_FRAMES));
  await withResource(fileSystem.openWriter(paths[0]), (leftWriter) =>
    withResource(fileSystem.openWriter(paths[1]), async (rightWriter) => {
      for (const { startFrame, endFrame, readWindows } of stream.blocks) {
        await yieldIfDue(signal);
        for (const channel of channels) channel.fill(0);
        for (const [index, window] of (await readWindows()).entries())
          mixSegments(window, channels, index * WINDOW_FRAMES);
        for (const [index, writer] of [leftWriter, rightWriter].entries()) {
          const bytes = new Uint8Array(channels[index].buffer, 0, (endFrame - startFrame) * BYTES_PER_VALUE);
          await writer.writeBytes(bytes, startFrame * BYTES_PER_VALUE);
        }
        onProgress?.(endFrame / stream.frameCount);
      }
    }),
  );

  const readChannel = (path: string, startFrame: number, frameCount: number) =>
    withResource(fileSystem.openReader(path), async (reader) => {
      const channel = new Float32Array(frameCount);
      new Uint8Array(channel.buffer).set(await reader.readBytes(startFrame * BYTES_PER_VALUE, channel.byteLength));
      return channel;
    });
  return {
    sampleRate,
    channelCount: 2,
    bitDepth: 32,
    frameCount: stream.frameCount,
    readFrames: (startFrame, frameCount) => Promise.all(paths.map((path) => readChannel(path, startFrame, frameCount))),
  };
}

/** Returns stereo `source` as a stream for the encoder. */
export function createSourceStream({ frameCount, readFrames }: PcmSource): FloatStream {
  const buffers = [new Float32Array(MAX_BLOCK_FRAMES), new Float32Array(MAX_BLOCK_FRAMES)];

  async function readWindows(startFrame: number, endFrame: number) {
    const channels = await readFrames(startFrame, endFrame - startFrame);
    buffers.forEach((buffer, index) => buffer.fill(0, endFrame - startFrame).set(channels[index]));
    return Array.from({ length: Math.ceil((endFrame - startFrame) / WINDOW_FRAMES) }, (_, index) => [
      createSegment(buffers, 0, WINDOW_FRAMES, index * WINDOW_FRAMES),
    ]);
  }

  const blocks = Array.from({ length: Math.ceil(frameCount / MAX_BLOCK_FRAMES) }, (_, index) => {
    const startFrame = index * MAX_BLOCK_FRAMES;
    const endFrame = Math.min(frameCount, startFrame + MAX_BLOCK_FRAMES);
    return {
      startFrame,
      endFrame,
      contentId: index,
      remainingRepeatCount: 0,
      readWindows: () => readWindows(startFrame, endFrame),
    };
  });
  return { frameCount, blocks };
}
