import { copySource, sliceSource, type PcmSource } from '@/src/dsp/pcm';
import { resampleCycle } from '@/src/dsp/resample';
import { concatSources, reverseSource } from '@/src/dsp/sourceEdits';
import { getBufferChannels, type EngineBuffer } from '@/src/platform/audioBackend';
import type { Library } from '@/src/storage/library';
import { mapInBatches } from '@/src/utils/tasks';

import type { BufferSpec, LoopRegion } from './layerSound';

type BufferServices = Pick<Library, 'samples' | 'audioBackend'>;

/** A longer cycle is cut from the converted sample that is cached on disk, instead of being resampled on every load. */
const MAX_RESAMPLED_CYCLE_FRAMES = 65536;

/** Returns one period of the loop. `alternate` does not repeat its turning frames. */
function createCycleSource(loop: PcmSource, mode: LoopRegion['mode']): PcmSource {
  if (mode === 'forward') return loop;
  if (mode === 'reverse') return reverseSource(loop);
  return concatSources(loop, reverseSource(sliceSource(loop, 1, loop.frameCount - 1)));
}

function fillCycle(
  { samples }: BufferServices,
  spec: BufferSpec,
  region: LoopRegion,
  targets: Float32Array[],
): Promise<void> {
  const { sample, sampleRate } = spec;
  const cycleFrames = targets[0].length;
  if (cycleFrames <= MAX_RESAMPLED_CYCLE_FRAMES) {
    return samples.withAudio(sample, sample.sampleRate, (source) => {
      const cycle = createCycleSource(sliceSource(source, region.startFrame, region.endFrame), region.mode);
      return copySource(resampleCycle(cycle, cycleFrames), targets);
    });
  }
  return samples.withAudio(sample, sampleRate, (source) => {
    const loopFrames = Math.min(
      source.frameCount,
      region.mode === 'alternate' ? Math.ceil(cycleFrames / 2) + 1 : cycleFrames,
    );
    const startFrame = Math.min(
      Math.round((region.startFrame * sampleRate) / sample.sampleRate),
      source.frameCount - loopFrames,
    );
    const cycle = createCycleSource(sliceSource(source, startFrame, startFrame + loopFrames), region.mode);
    // Rounding can leave `cycle` a frame or two shorter than `cycleFrames`.
    return copySource(sliceSource(concatSources(cycle, cycle), 0, cycleFrames), targets);
  });
}

async function readLayerBuffer(services: BufferServices, spec: BufferSpec): Promise<EngineBuffer> {
  const { sample, sampleRate, loopRegion, loopStartFrame } = spec;
  const buffer = services.audioBackend.createBuffer(sample.channels, spec.frameCount, sampleRate);
  const channels = getBufferChannels(buffer);
  await services.samples.withAudio(sample, sampleRate, (source) => {
    const introStartFrame = Math.floor(((loopRegion?.introStartFrame ?? 0) * sampleRate) / sample.sampleRate);
    return copySource(
      loopRegion ? sliceSource(source, introStartFrame, introStartFrame + loopStartFrame) : source,
      channels,
    );
  });
  if (loopRegion)
    await fillCycle(
      services,
      spec,
      loopRegion,
      channels.map((channel) => channel.subarray(loopStartFrame)),
    );
  return buffer;
}

/** Holds the buffers of the open project, for playback and export alike. */
export interface LayerBufferCache {
  /** Loads `specs` in order and drops every other buffer. Rejects with the first failure, after trying all of them. */
  retainBuffers(specs: readonly BufferSpec[]): Promise<void>;
  getLoadedBuffer(spec: BufferSpec): EngineBuffer | undefined;
  /** Returns the retained buffer, or reads one without retaining it. */
  loadBuffer(spec: BufferSpec): Promise<EngineBuffer>;
}

interface CacheEntry {
  loading?: Promise<EngineBuffer>;
  buffer?: EngineBuffer;
}

export function createLayerBufferCache(services: BufferServices): LayerBufferCache {
  let entries = new Map<string, CacheEntry>();

  async function loadBuffer(spec: BufferSpec): Promise<EngineBuffer> {
    const entry = entries.get(spec.key) ?? {};
    try {
      entry.buffer = await (entry.loading ??= readLayerBuffer(services, spec));
      return entry.buffer;
    } catch (error) {
      entry.loading = undefined;
      throw error;
    }
  }

  return {
    loadBuffer,
    getLoadedBuffer: (spec) => entries.get(spec.key)?.buffer,
    async retainBuffers(specs) {
      entries = new Map(specs.map(({ key }) => [key, entries.get(key) ?? {}]));
      const errors: unknown[] = [];
      await mapInBatches(
        specs.filter(({ key }) => !entries.get(key)?.buffer),
        async (spec) => {
          if (entries.has(spec.key)) await loadBuffer(spec).catch((error: unknown) => errors.push(error));
        },
      );
      if (errors.length > 0) throw errors[0];
    },
  };
}
