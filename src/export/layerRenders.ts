import type { LayerBufferCache } from '@/src/audio/layerBuffers';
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

/** A pitch LFO changes a sound's length by an amount that depends on the engine, so the length is measured. */
function findEndFrame([left, right]: Float32Array[], peaks: Float32Array): number {
  let bucketCount = peaks.length;
  while (bucketCount > 0 && peaks[bucketCount - 1] === 0) bucketCount--;
  let endFrame = Math.min(left.length, bucketCount * RENDER_PEAK_BUCKET_FRAMES);
  while (endFrame > 0 && left[endFrame - 1] === 0 && right[endFrame - 1] === 0) endFrame--;
  return endFrame;
}

/** Both sides of a mono sample have the same waveform, so the louder side has the peaks. */
async function measureRender({ sound }: RenderRequest, channels: Float32Array[], signal: AbortSignal | undefined) {
  const rightRatio = sound.buffer.sample.channels === 1 ? measureRightRatio(channels) : undefined;
  const louderChannels = rightRatio === undefined ? channels : [channels[Math.abs(rightRatio) > 1 ? 1 : 0]];
  return { rightRatio, peaks: await measureRenderPeaks(louderChannels, signal) };
}

async function readUnprocessed(
  buffers: LayerBufferCache,
  { sound, startFrame }: RenderRequest,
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
  const { sound, frameCount } = request;
  const startFrame = sound.offsetFrame + request.startFrame;
  const loaded = buffers.getPlayableBuffer(sound.buffer);
  const readChannels = readUnprocessed.bind(null, buffers, request, signal);
  let views: Float32Array[] | undefined;
  if (loaded?.spec.key === sound.buffer.key && startFrame + frameCount <= loaded.buffer.length) {
    const [left, right = left] = getBufferChannels(loaded.buffer);
    views = [left, right].map((channel) => channel.subarray(startFrame, startFrame + frameCount));
  }
  const channels = views ?? (await readChannels(0, frameCount));
  const levels = await measureRender(request, channels, signal);
  return {
    ...levels,
    frameCount,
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
  let cache = new Map<string, { requestedFrameCount: number; render: Render }>();

  return {
    audioBackend,
    fileSystem,
    memoryLimitBytes,
    async renderLayers(requests, store, { signal, onProgress }) {
      cache = new Map(
        requests.flatMap(({ key, frameCount }) => {
          const entry = cache.get(key);
          const isUsable = entry && entry.requestedFrameCount >= frameCount;
          return isUsable && store.reserveMemory(entry.render.frameCount) ? [[key, entry]] : [];
        }),
      );
      const renders = new Map([...cache].map(([key, { render }]) => [key, render]));

      function addRender({ key }: RenderRequest, render: Render): void {
        renders.set(key, render);
        onProgress?.(renders.size / requests.length);
      }

      async function storeOutput(request: RenderRequest, output: Float32Array[]): Promise<void> {
        const { peaks, rightRatio } = await measureRender(request, output, signal);
        const frameCount = request.sound.lfo?.target === 'pitch' ? findEndFrame(output, peaks) : request.frameCount;
        const channels = await store.storeChannels(output.map((channel) => channel.subarray(0, frameCount)));
        const render = { frameCount, scale: 1 / RENDER_GAIN, peaks, rightRatio, channels };
        if (Array.isArray(channels)) cache.set(request.key, { requestedFrameCount: request.frameCount, render });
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
