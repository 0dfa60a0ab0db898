import type { LayerBufferCache } from '@/src/audio/layerBuffers';
import { createMemorySource, forEachChunk } from '@/src/dsp/pcm';
import { measureBucketPeaks } from '@/src/dsp/peaks';
import { getBufferChannels } from '@/src/platform/audioBackend';
import type { FileSystem } from '@/src/platform/fileSystem';
import type { Library } from '@/src/storage/library';
import { sumBy } from '@/src/utils/math';
import { raceWithAbort, withResource, type TaskOptions } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

import type { RenderRequest } from './exportVoices';
import { createBatches, isUnprocessed, RENDER_GAIN, renderBatch } from './rendering/renderSounds';

export const RENDER_PEAK_BUCKET_FRAMES = 512;
const DEFAULT_MEMORY_LIMIT_BYTES = 96e6;
const BYTES_PER_VALUE = Float32Array.BYTES_PER_ELEMENT;
/** Offline contexts render on their own threads. */
const CONCURRENT_BATCH_COUNT = 2;

/** The stereo output of a layer's graph, before gain and envelope. */
export interface LayerRender {
  frameCount: number;
  /** Multiplies the values and `peaks` to unity gain. */
  scale: number;
  /** Peak magnitude of every `RENDER_PEAK_BUCKET_FRAMES` frames. */
  peaks: Float32Array;
  /** The left and right channel, or a function that reads a range of them from a temporary file. */
  channels: Float32Array[] | ((startFrame: number, frameCount: number) => Promise<Float32Array[]>);
}

type RenderServices = Pick<Library, 'audioBackend' | 'fileSystem'>;

export interface LayerRenderer extends RenderServices {
  /** Returns the render of each request by its key. Those over the memory limit are valid while `spillDirectory` exists. */
  renderLayers(
    requests: readonly RenderRequest[],
    spillDirectory: string,
    task: TaskOptions,
  ): Promise<Map<string, LayerRender>>;
}

/** A pitch LFO changes a sound's length by an amount that depends on the engine, so the length is measured. */
function findEndFrame([left, right]: Float32Array[], peaks: Float32Array): number {
  let bucketCount = peaks.length;
  while (bucketCount > 0 && peaks[bucketCount - 1] === 0) bucketCount--;
  let endFrame = Math.min(left.length, bucketCount * RENDER_PEAK_BUCKET_FRAMES);
  while (endFrame > 0 && left[endFrame - 1] === 0 && right[endFrame - 1] === 0) endFrame--;
  return endFrame;
}

async function createRender(
  { sound }: RenderRequest,
  channels: Float32Array[],
  scale: number,
  signal: AbortSignal | undefined,
) {
  const peaks = new Float32Array(Math.ceil(channels[0].length / RENDER_PEAK_BUCKET_FRAMES));
  // Both sides of a mono sample have the same waveform, so the louder side decides.
  const louderChannels = sound.buffer.sample.channels === 1 ? [channels[sound.pan > 0 ? 1 : 0]] : channels;
  await forEachChunk(createMemorySource(louderChannels, sound.buffer.sampleRate), { signal }, (chunk, startFrame) => {
    peaks.set(measureBucketPeaks(chunk, RENDER_PEAK_BUCKET_FRAMES), startFrame / RENDER_PEAK_BUCKET_FRAMES);
  });
  const frameCount = sound.lfo?.target === 'pitch' ? findEndFrame(channels, peaks) : channels[0].length;
  return { frameCount, scale, peaks, channels: channels.map((channel) => channel.subarray(0, frameCount)) };
}

/** Writes planar `channels` to `path` and returns the function that reads a range of them. */
async function spillChannels(
  fileSystem: FileSystem,
  path: string,
  channels: Float32Array[],
  signal: AbortSignal | undefined,
) {
  const totalFrameCount = channels[0].length;
  await withResource(fileSystem.openWriter(path), (writer) =>
    forEachChunk(createMemorySource(channels, 0), { signal }, async (chunk, startFrame) => {
      for (const [index, { buffer, byteOffset, byteLength }] of chunk.entries()) {
        await writer.writeBytes(
          new Uint8Array(buffer, byteOffset, byteLength),
          (index * totalFrameCount + startFrame) * BYTES_PER_VALUE,
        );
      }
    }),
  );
  return createSpillReader(fileSystem, path, totalFrameCount);
}

/** Separate from `spillChannels`, so that the closure does not retain the channels. */
function createSpillReader(fileSystem: FileSystem, path: string, totalFrameCount: number): LayerRender['channels'] {
  return (startFrame, frameCount) =>
    withResource(fileSystem.openReader(path), (reader) =>
      Promise.all(
        [0, totalFrameCount].map(async (channelStart) => {
          const bytes = await reader.readBytes(
            (channelStart + startFrame) * BYTES_PER_VALUE,
            frameCount * BYTES_PER_VALUE,
          );
          return new Float32Array(new Uint8Array(bytes).buffer);
        }),
      ),
    );
}

/** Returns an upper bound of the size of the temporary files that rendering `requests` writes. */
export function estimateSpilledBytes(requests: readonly RenderRequest[]): number {
  const byteCount = sumBy(requests, ({ sound, frameCount }) =>
    isUnprocessed(sound) ? 0 : 2 * frameCount * BYTES_PER_VALUE,
  );
  return byteCount > DEFAULT_MEMORY_LIMIT_BYTES ? byteCount : 0;
}

/** Creates a renderer that keeps the in-memory renders of its last job for the next one. */
export function createLayerRenderer(
  { audioBackend, fileSystem }: RenderServices,
  buffers: LayerBufferCache,
  memoryLimitBytes = DEFAULT_MEMORY_LIMIT_BYTES,
): LayerRenderer {
  let cache = new Map<string, { requestedFrameCount: number; render: LayerRender }>();
  const getByteCount = (render: LayerRender) => 2 * render.frameCount * BYTES_PER_VALUE;

  return {
    audioBackend,
    fileSystem,
    async renderLayers(requests, spillDirectory, { signal, onProgress }) {
      const renders = new Map<string, LayerRender>();
      cache = new Map(
        requests.flatMap((request) => {
          const entry = cache.get(request.key);
          if (!entry || entry.requestedFrameCount < request.frameCount) return [];
          renders.set(request.key, entry.render);
          return [[request.key, entry]];
        }),
      );
      let cachedByteCount = sumBy([...renders.values()], getByteCount);

      async function storeRender(request: RenderRequest, channels: Float32Array[]): Promise<void> {
        const render = await createRender(request, channels, 1 / RENDER_GAIN, signal);
        if (cachedByteCount + getByteCount(render) > memoryLimitBytes) {
          const readChannels = await spillChannels(
            fileSystem,
            `${spillDirectory}/${createUuid()}`,
            render.channels,
            signal,
          );
          renders.set(request.key, { ...render, channels: readChannels });
        } else {
          // The copy lets the batch's output buffer be collected.
          render.channels = render.channels.map((channel) => channel.slice());
          cachedByteCount += getByteCount(render);
          cache.set(request.key, { requestedFrameCount: request.frameCount, render });
          renders.set(request.key, render);
        }
        onProgress?.(renders.size / requests.length);
      }

      const batches = createBatches(
        requests.filter((request) => !renders.has(request.key) && !isUnprocessed(request.sound)),
      );
      for (let index = 0; index < batches.length; index += CONCURRENT_BATCH_COUNT) {
        const group = batches.slice(index, index + CONCURRENT_BATCH_COUNT);
        const outputs = (
          await raceWithAbort(Promise.all(group.map((batch) => renderBatch(audioBackend, buffers, batch))), signal)
        ).flat();
        for (const [requestIndex, request] of group.flat().entries()) await storeRender(request, outputs[requestIndex]);
      }

      for (const request of requests.filter(({ sound }) => isUnprocessed(sound))) {
        const { offsetFrame, buffer } = request.sound;
        const [left, right = left] = getBufferChannels(await raceWithAbort(buffers.loadBuffer(buffer), signal));
        const channels = [left, right].map((channel) =>
          channel.subarray(offsetFrame, offsetFrame + request.frameCount),
        );
        renders.set(request.key, await createRender(request, channels, 1, signal));
        onProgress?.(renders.size / requests.length);
      }
      return renders;
    },
  };
}
