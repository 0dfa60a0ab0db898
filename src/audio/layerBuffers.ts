import { copySource, createMemorySource } from '@/src/dsp/pcm';
import { getBufferChannels, type EngineBuffer } from '@/src/platform/audioBackend';
import { writeWavFile } from '@/src/storage/audioFiles';
import type { Library } from '@/src/storage/library';
import { getStretchedAudioPath, TEMPORARY_STRETCH_DIRECTORY } from '@/src/storage/paths';
import { createSerialQueue, throwIfAborted, waitForMs } from '@/src/utils/tasks';

import { withStretchedSource, withUnstretchedSource, type SourceOperation } from './bufferSources';
import type { BufferSpec } from './bufferSpec';

/** Each step of a drag asks for another stretch or loop. A costly one is made only if it is still needed after this delay. */
const DEBOUNCE_MS = 150;
const MAX_IMMEDIATE_LOOP_FRAMES = 2 ** 20;

export interface LoadedBuffer {
  spec: BufferSpec;
  buffer: EngineBuffer;
}

/** Reads the audio of layers, for playback and export alike, and holds the buffers that are retained. */
export interface LayerBufferCache {
  /** Opens the frames of `spec`, in the retained buffer if it is loaded and otherwise on disk. */
  withSource<Result>(spec: BufferSpec, operation: SourceOperation<Result>, signal?: AbortSignal): Promise<Result>;
  /** Returns the retained buffer, or reads one without retaining it. */
  loadBuffer(spec: BufferSpec, signal?: AbortSignal): Promise<EngineBuffer>;
  /** Drops every buffer that is not in `specs`, and cancels its load. */
  retainBuffers(specs: readonly BufferSpec[]): void;
  /** Returns the buffer of `spec` or, until that is loaded, a retained one with another stretch of the same audio. */
  getPlayableBuffer(spec: BufferSpec): LoadedBuffer | undefined;
  /** Gives a retained `spec` a playable buffer without stretching anything. */
  loadPlayableBuffer(spec: BufferSpec): Promise<void>;
  /** Gives a retained `spec` its own buffer. */
  loadFinalBuffer(spec: BufferSpec): Promise<void>;
  /** Deletes the stretched audio on disk that is not retained, if the retained stretches have changed. */
  deleteUnusedFiles(): Promise<void>;
}

interface CacheEntry {
  spec: BufferSpec;
  controller: AbortController;
  content?: LoadedBuffer;
  /** The loads in progress, by the key of the content that they read. */
  loads: Map<string, Promise<void>>;
}

const getUnstretchedKey = (spec: BufferSpec) => (spec.unstretched ?? spec).key;

export function createLayerBufferCache(
  { samples, audioBackend, fileSystem }: Pick<Library, 'samples' | 'audioBackend' | 'fileSystem'>,
  stretchDirectory = TEMPORARY_STRETCH_DIRECTORY,
): LayerBufferCache {
  const enqueueStretch = createSerialQueue();
  const getPath = (key: string) => getStretchedAudioPath(stretchDirectory, key);
  let entries = new Map<string, CacheEntry>();
  let storedKeyList = '';

  function getFinalBuffer({ key }: BufferSpec): EngineBuffer | undefined {
    const content = entries.get(key)?.content;
    return content?.spec.key === key ? content.buffer : undefined;
  }

  function getPlayableBuffer(spec: BufferSpec): LoadedBuffer | undefined {
    const audioKey = getUnstretchedKey(spec);
    const hasSameAudio = (entry: CacheEntry) => entry.content && getUnstretchedKey(entry.spec) === audioKey;
    return (entries.get(spec.key) ?? [...entries.values()].find(hasSameAudio))?.content;
  }

  function withSource<Result>(spec: BufferSpec, operation: SourceOperation<Result>, signal?: AbortSignal) {
    const { unstretched } = spec;
    const buffer = getFinalBuffer(spec);
    if (buffer) return operation(createMemorySource(getBufferChannels(buffer), spec.sampleRate));
    if (!unstretched) return withUnstretchedSource(samples, spec, operation);
    const writeFile = (path: string) =>
      enqueueStretch(() =>
        withStretchedSource(
          samples,
          spec,
          unstretched,
          (source) => writeWavFile(fileSystem, path, source, { signal }),
          signal,
        ),
      );
    return samples.audioCache.withFile({ path: getPath(spec.key), frameCount: spec.frameCount, writeFile }, operation);
  }

  function readBuffer(spec: BufferSpec, signal?: AbortSignal): Promise<EngineBuffer> {
    const copyToBuffer: SourceOperation<EngineBuffer> = async (source) => {
      throwIfAborted(signal);
      const buffer = audioBackend.createBuffer(spec.sample.channels, spec.frameCount, spec.sampleRate);
      await copySource(source, getBufferChannels(buffer), { signal });
      return buffer;
    };
    return withSource(spec, copyToBuffer, signal);
  }

  const needsStretch = async (spec: BufferSpec) =>
    spec.unstretched !== undefined && !(await fileSystem.hasFile(getPath(spec.key)));

  async function readContent(entry: CacheEntry, spec: BufferSpec): Promise<void> {
    const { signal } = entry.controller;
    if ((spec.loopRegion && spec.frameCount > MAX_IMMEDIATE_LOOP_FRAMES) || (await needsStretch(spec)))
      await waitForMs(DEBOUNCE_MS);
    throwIfAborted(signal);
    const buffer = await readBuffer(spec, signal);
    if (entry.content?.spec.key !== entry.spec.key) entry.content = { spec, buffer };
  }

  function loadContent(entry: CacheEntry, spec: BufferSpec): Promise<void> {
    const load = entry.loads.get(spec.key) ?? readContent(entry, spec).finally(() => entry.loads.delete(spec.key));
    entry.loads.set(spec.key, load);
    return load;
  }

  return {
    withSource,
    loadBuffer: async (spec, signal) => getFinalBuffer(spec) ?? readBuffer(spec, signal),
    getPlayableBuffer,

    retainBuffers(specs) {
      const previousEntries = entries;
      const createEntry = (spec: BufferSpec): CacheEntry => ({
        spec,
        controller: new AbortController(),
        content: getPlayableBuffer(spec),
        loads: new Map(),
      });
      entries = new Map(specs.map((spec) => [spec.key, previousEntries.get(spec.key) ?? createEntry(spec)]));
      for (const [key, { controller }] of previousEntries) if (!entries.has(key)) controller.abort();
    },

    async loadPlayableBuffer(spec) {
      const playableSpec = ((await needsStretch(spec)) && spec.unstretched) || spec;
      const entry = entries.get(spec.key);
      if (entry && !entry.content) await loadContent(entry, playableSpec);
    },

    async loadFinalBuffer(spec) {
      const entry = entries.get(spec.key);
      if (entry && !getFinalBuffer(spec)) await loadContent(entry, spec);
    },

    async deleteUnusedFiles() {
      const keys = [...entries.values()].flatMap(({ spec }) => (spec.unstretched ? spec.key : []));
      if (keys.join() === storedKeyList) return;
      storedKeyList = keys.join();
      const retainedPaths = keys.map(getPath);
      for (const { name } of await fileSystem.listDirectory(stretchDirectory)) {
        const path = `${stretchDirectory}/${name}`;
        if (!retainedPaths.includes(path)) await samples.audioCache.deleteFile(path);
      }
    },
  };
}
