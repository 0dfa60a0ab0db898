import { createMemorySource, forEachChunk } from '@/src/dsp/pcm';
import { measureBucketPeaks } from '@/src/dsp/peaks';
import type { FileSystem } from '@/src/platform/fileSystem';
import { withResource } from '@/src/utils/tasks';

/** The phone's engine normalizes any quantum whose peak exceeds 1. A power of two scales without rounding. */
export const RENDER_GAIN = 1 / 256;
export const RENDER_PEAK_BUCKET_FRAMES = 512;
export const RENDER_MEMORY_LIMIT_BYTES = 40e6;
const BYTES_PER_VALUE = Float32Array.BYTES_PER_ELEMENT;

type ChannelReader = (startFrame: number, frameCount: number) => Promise<Float32Array[]>;

/** Stereo audio that clips position in an output: a piece of a sound, or a chunk of the mixer's output. */
export interface Render {
  frameCount: number;
  /**
   * The measured end of a sound with a pitch LFO, whose length depends on the engine. It ends an `auto` tail but no clip,
   * because it can depend on how much of the sound other tracks play.
   */
  endFrame?: number;
  /** Multiplies the values and `peaks` to unity gain. */
  scale: number;
  /** For each channel, the peak magnitude of every `RENDER_PEAK_BUCKET_FRAMES` frames. */
  peaks: Float32Array[];
  /** If positive, the right channel is the left one times this factor. */
  rightRatio: number;
  /** The left and right channel, or a function that reads a range of them from a file. */
  channels: Float32Array[] | ChannelReader;
}

/** Holds the audio that one job renders: in memory up to a limit, and then in temporary files. */
export interface RenderStore {
  /** Counts `frameCount` stereo frames against the limit. Returns false, and counts nothing, if they do not fit. */
  reserveMemory(frameCount: number): boolean;
  /** Copies `channels`, so that the buffer that they are a view of can be collected. */
  storeChannels(channels: readonly Float32Array[]): Promise<Render['channels']>;
}

export function getRenderByteCount(frameCount: number): number {
  return 2 * frameCount * BYTES_PER_VALUE;
}

export async function measureRenderPeaks(channels: readonly Float32Array[], signal: AbortSignal | undefined) {
  const peaks = channels.map(({ length }) => new Float32Array(Math.ceil(length / RENDER_PEAK_BUCKET_FRAMES)));
  await forEachChunk(createMemorySource(channels, 0), { signal }, (chunks, startFrame) =>
    chunks.forEach((chunk, index) =>
      peaks[index].set(measureBucketPeaks([chunk], RENDER_PEAK_BUCKET_FRAMES), startFrame / RENDER_PEAK_BUCKET_FRAMES),
    ),
  );
  return peaks;
}

/** The file holds the left channel followed by the right one. */
function createSpillReader(fileSystem: FileSystem, path: string, totalFrameCount: number): ChannelReader {
  return (startFrame, frameCount) =>
    withResource(fileSystem.openReader(path), (reader) =>
      Promise.all(
        [startFrame, totalFrameCount + startFrame].map(async (valueIndex) => {
          const bytes = await reader.readBytes(valueIndex * BYTES_PER_VALUE, frameCount * BYTES_PER_VALUE);
          return new Float32Array(bytes.buffer, bytes.byteOffset, frameCount);
        }),
      ),
    );
}

/** What the store spills is valid while `spillDirectory` exists. */
export function createRenderStore(
  fileSystem: FileSystem,
  spillDirectory: string,
  memoryLimitBytes: number,
  signal: AbortSignal | undefined,
): RenderStore {
  let freeByteCount = memoryLimitBytes;
  let fileCount = 0;

  function reserveMemory(frameCount: number): boolean {
    if (getRenderByteCount(frameCount) > freeByteCount) return false;
    freeByteCount -= getRenderByteCount(frameCount);
    return true;
  }

  async function storeChannels(channels: readonly Float32Array[]): Promise<Render['channels']> {
    const frameCount = channels[0].length;
    if (reserveMemory(frameCount)) return channels.map((channel) => channel.slice());
    const path = `${spillDirectory}/${fileCount++}`;
    await withResource(fileSystem.openWriter(path), (writer) =>
      forEachChunk(createMemorySource(channels, 0), { signal }, async (chunk, startFrame) => {
        for (const [index, { buffer, byteOffset, byteLength }] of chunk.entries()) {
          const offset = (index * frameCount + startFrame) * BYTES_PER_VALUE;
          await writer.writeBytes(new Uint8Array(buffer, byteOffset, byteLength), offset);
        }
      }),
    );
    return createSpillReader(fileSystem, path, frameCount);
  }

  return { reserveMemory, storeChannels };
}
