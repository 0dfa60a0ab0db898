import type { LayerBufferCache } from '@/src/audio/layerBuffers';
import { createView } from '@/src/dsp/views';
import { getBufferChannels } from '@/src/platform/audioBackend';
import type { Library } from '@/src/storage/library';
import { raceWithAbort, type TaskOptions } from '@/src/utils/tasks';

import { createContextQueue } from './rendering/contextQueue';
import { measureRightRatio } from './rendering/monoRenders';
import { copyPlayback, createPieceLoader } from './rendering/pieceInputs';
import { createBatches, renderBatch } from './rendering/renderSounds';
import {
  measureRenderPeaks,
  RENDER_GAIN,
  RENDER_MEMORY_LIMIT_BYTES,
  RENDER_PEAK_BUCKET_FRAMES,
  type Render,
  type RenderStore,
} from './rendering/renderStore';
import { convertExcerptsOnly } from './rendering/sampleConversion';
import { isUnprocessed, type RenderRequest } from './rendering/soundPieces';

type RenderServices = Pick<Library, 'audioBackend' | 'fileSystem'>;

export interface LayerRenderer extends RenderServices {
  /** The limit of each job's `RenderStore`. */
  memoryLimitBytes: number;
  /** Returns, by its key, the output of each request's graph before gain and envelope. */
  renderLayers(requests: readonly RenderRequest[], store: RenderStore, task: TaskOptions): Promise<Map<string, Render>>;
}

function findEndFrame([left, right]: Float32Array[], [leftPeaks, rightPeaks]: Float32Array[]): number {
  const bucketCount = leftPeaks.findLastIndex((peak, bucket) => peak > 0 || rightPeaks[bucket] > 0) + 1;
  let endFrame = Math.min(left.length, bucketCount * RENDER_PEAK_BUCKET_FRAMES);
  while (endFrame > 0 && left[endFrame - 1] === 0 && right[endFrame - 1] === 0) endFrame--;
  return endFrame;
}

async function measureRender({ layers, frameCount }: RenderRequest, channels: Float32Array[], signal?: AbortSignal) {
  const isMono = layers.every(({ buffer }) => buffer.sample.channels === 1);
  const rightRatio = isMono ? measureRightRatio(channels) : 0;
  const peaks = await measureRenderPeaks(rightRatio > 0 ? [channels[0]] : channels, signal);
  if (rightRatio > 0) peaks.push(peaks[0].map((peak) => peak * rightRatio));
  const endFrame = layers[0].lfo?.target === 'pitch' ? findEndFrame(channels, peaks) : undefined;
  return { frameCount, endFrame, rightRatio, peaks };
}

async function readUnprocessed(
  buffers: LayerBufferCache,
  { layers: [sound], startFrame }: RenderRequest,
  signal: AbortSignal | undefined,
  offset: number,
  frameCount: number,
): Promise<Float32Array[]> {
  const channels = Array.from({ length: sound.buffer.sample.channels }, () => new Float32Array(frameCount));
  await copyPlayback(buffers, sound.buffer, sound.offsetFrame + startFrame + offset, channels, signal);
  const [left, right = left] = channels;
  return [left, right];
}

/** An unprocessed piece is a view of the loaded buffer, a copy, or read from its sample when needed; it never spills. */
async function createUnprocessedRender(
  buffers: LayerBufferCache,
  request: RenderRequest,
  store: RenderStore,
  signal: AbortSignal | undefined,
): Promise<Render> {
  const { frameCount } = request;
  const [sound] = request.layers;
  const startFrame = sound.offsetFrame + request.startFrame;
  const loaded = buffers.getPlayableBuffer(sound.buffer);
  const readChannels = readUnprocessed.bind(null, buffers, request, signal);
  let views: Float32Array[] | undefined;
  if (loaded?.spec.key === sound.buffer.key && startFrame + frameCount <= loaded.buffer.length) {
    const [left, right = left] = getBufferChannels(loaded.buffer);
    views = [left, right].map((channel) => createView(channel, startFrame, startFrame + frameCount));
  }
  const channels = views ?? (await readChannels(0, frameCount));
  return {
    ...(await measureRender(request, channels, signal)),
    scale: 1,
    channels: views || store.reserveMemory(frameCount) ? channels : readChannels,
  };
}

/** Creates a renderer that keeps the in-memory renders of its last job for the next one. */
export function createLayerRenderer(
  services: RenderServices & Pick<Library, 'samples'>,
  projectBuffers: LayerBufferCache,
  memoryLimitBytes = RENDER_MEMORY_LIMIT_BYTES,
): LayerRenderer {
  const { audioBackend, fileSystem } = services;
  let cache = new Map<string, Render>();

  return {
    audioBackend,
    fileSystem,
    memoryLimitBytes,
    async renderLayers(requests, store, { signal, onProgress }) {
      cache = new Map(
        requests.flatMap(({ key, frameCount }) => {
          const render = cache.get(key);
          const isUsable = render && render.frameCount >= frameCount;
          return isUsable && store.reserveMemory(render.frameCount) ? [[key, render]] : [];
        }),
      );
      const renders = new Map(cache);

      function addRender({ key }: RenderRequest, render: Render): void {
        renders.set(key, render);
        onProgress?.(renders.size / requests.length);
      }

      async function storeOutput(request: RenderRequest, output: Float32Array[]): Promise<void> {
        const measurements = await measureRender(request, output, signal);
        const render = { ...measurements, scale: 1 / RENDER_GAIN, channels: await store.storeChannels(output) };
        if (Array.isArray(render.channels)) cache.set(request.key, render);
        addRender(request, render);
      }

      const buffers = convertExcerptsOnly(services, projectBuffers, requests);
      const loadPiece = createPieceLoader(audioBackend, buffers, signal);
      const contexts = createContextQueue(signal);
      const missingRequests = requests.filter((request) => !renders.has(request.key) && !isUnprocessed(request));
      for (const batch of createBatches(missingRequests)) {
        const inputs = [];
        for (const request of batch) inputs.push(await raceWithAbort(loadPiece(request), signal));
        await contexts.addRendering(renderBatch(audioBackend, batch, inputs), async (outputs) => {
          for (const [index, request] of batch.entries()) await storeOutput(request, outputs[index]);
        });
      }
      await contexts.finishAll();
      for (const request of requests.filter(isUnprocessed)) {
        addRender(request, await raceWithAbort(createUnprocessedRender(buffers, request, store, signal), signal));
      }
      return renders;
    },
  };
}
