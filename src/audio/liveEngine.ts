import { getSampleIds } from '@/src/model/kit';
import type { Pad } from '@/src/model/pad';
import { getProjectSampleRate, type Song } from '@/src/model/song';
import type { EngineNode, LiveContext } from '@/src/platform/audioBackend';
import type { AudioSession } from '@/src/platform/device';
import type { Library } from '@/src/storage/library';
import { createStore, type ReadableStore } from '@/src/utils/store';
import { createSerialQueue } from '@/src/utils/tasks';

import { createLayerBufferCache, type LayerBufferCache } from './layerBuffers';
import { resolveLayerSounds, type LayerSound } from './layerSound';
import type { LoadedSound } from './liveLayer';
import { createMetronome, type Metronome } from './metronome';
import { createVoicePool, type VoicePool } from './voicePool';

/** Headroom: the phone's engine divides every quantum whose peak exceeds 1 by that peak, which distorts. */
export const LIVE_MASTER_GAIN = 0.5;
const PROCESS_INTERVAL_MS = 20;

export interface LiveOutput {
  context: LiveContext;
  /** The input of the master gain. */
  destination: EngineNode;
  voicePool: VoicePool;
  metronome: Metronome;
}

export interface SoundLoadingState {
  isLoading: boolean;
  error: unknown;
}

/** The live audio context of an open project. It keeps the project's sounds loaded and follows its edits. */
export interface LiveEngine {
  buffers: LayerBufferCache;
  loading: ReadableStore<SoundLoadingState>;
  /** Returns null unless the context is running: building nodes on a stopped context blocks the phone's JS thread. */
  getRunningOutput(): LiveOutput | null;
  /** Activates the audio session and resumes the context. */
  resumeOutput(): Promise<LiveOutput>;
  /** Stops all voices and makes the next `resumeOutput` reactivate the session. Call it when the session is lost. */
  interruptOutput(): void;
  /** `listener` runs on every `processOutput`. */
  addProcessListener(listener: () => void): () => void;
  /** Runs every 20 ms by timer. A caller that drives the context's clock itself calls it between quanta. */
  processOutput(): void;
  close(): Promise<void>;
}

export function createLiveEngine(
  library: Library,
  audioSession: AudioSession,
  songStore: ReadableStore<Song>,
): LiveEngine {
  const buffers = createLayerBufferCache(library);
  const loading = createStore<SoundLoadingState>({ isLoading: true, error: null });
  const processListeners = new Set<() => void>();
  const enqueueContextChange = createSerialQueue();
  const getSamples = () => library.samples.getState().items;
  let song = songStore.getState();
  let requestedSampleRate = getProjectSampleRate(song.kits, getSamples());
  let output = createOutput();
  let isSessionActive = false;
  let latestLoadId = 0;
  /** A context reports `running` until its `close` has completed. */
  let closingContext: LiveContext | null = null;
  let sampleRateChange = Promise.resolve();

  function getLayerSounds(pad: Pad, pitch = 0): (LayerSound | null)[] {
    return resolveLayerSounds(
      pad,
      { samples: getSamples(), sampleRate: output.context.sampleRate, bpm: song.project.bpm },
      pitch,
    );
  }

  function getLoadedSound(pad: Pad, layerIndex: number, pitch: number): LoadedSound | null {
    const sound = getLayerSounds(pad, pitch)[layerIndex];
    const buffer = sound && buffers.getLoadedBuffer(sound.buffer);
    return sound && buffer ? { sound, buffer } : null;
  }

  function createOutput(): LiveOutput {
    const context = library.audioBackend.createLiveContext(requestedSampleRate);
    const destination = context.createGain();
    destination.gain.value = LIVE_MASTER_GAIN;
    destination.connect(context.destination);
    return {
      context,
      destination,
      voicePool: createVoicePool(context, destination, getLoadedSound),
      metronome: createMetronome(context, destination),
    };
  }

  const getRunningOutput = () =>
    isSessionActive && output.context !== closingContext && output.context.state === 'running' ? output : null;

  async function resumeOutput(): Promise<LiveOutput> {
    if (getRunningOutput()) return output;
    await audioSession.activatePlayback();
    isSessionActive = true;
    await enqueueContextChange(async () => output.context.state === 'closed' || output.context.resume());
    // A change that was queued meanwhile replaces `output`.
    await Promise.allSettled([sampleRateChange]);
    return output;
  }

  /** The phone's engine ignores a buffer's own rate, so the context follows the rate of the project's samples. */
  async function matchProjectSampleRate(): Promise<void> {
    const sampleRate = getProjectSampleRate(song.kits, getSamples());
    if (sampleRate === requestedSampleRate || processListeners.size > 0) return;
    closingContext = output.context;
    requestedSampleRate = sampleRate;
    // The phone has one audio driver, which the previous context must release first.
    await closingContext.close().finally(() => (closingContext = null));
    output = createOutput();
    if (isSessionActive) await output.context.resume();
  }

  async function loadSounds(): Promise<void> {
    const loadId = ++latestLoadId;
    let error: unknown = null;
    try {
      await library.samples.loadItems(getSampleIds(song.kits));
      if (loadId !== latestLoadId) return;
      sampleRateChange = enqueueContextChange(matchProjectSampleRate);
      await sampleRateChange;
      if (loadId !== latestLoadId) return;
      const specs = song.kits.flatMap((kit) =>
        kit.pads.flatMap((pad) => getLayerSounds(pad).flatMap((sound) => sound?.buffer ?? [])),
      );
      if (specs.some((spec) => !buffers.getLoadedBuffer(spec))) loading.setState({ isLoading: true, error });
      await buffers.retainBuffers(specs.sort((first, second) => first.frameCount - second.frameCount));
    } catch (cause) {
      error = cause;
    }
    if (loadId !== latestLoadId) return;
    const { isLoading, error: previousError } = loading.getState();
    if (isLoading) getRunningOutput()?.voicePool.applySong(song);
    if (isLoading || error !== previousError) loading.setState({ isLoading: false, error });
  }

  function processOutput(): void {
    for (const listener of processListeners) listener();
    if (output.context.state === 'running') output.voicePool.processVoices();
  }

  const unsubscribe = songStore.subscribe(() => {
    const previousSong = song;
    song = songStore.getState();
    const hasTempoChanged = song.project.bpm !== previousSong.project.bpm;
    if (song.kits !== previousSong.kits) void loadSounds();
    if (hasTempoChanged || song.kits !== previousSong.kits || song.tracks !== previousSong.tracks) {
      getRunningOutput()?.voicePool.applySong(song);
    }
  });
  const timer = setInterval(processOutput, PROCESS_INTERVAL_MS);
  void loadSounds();

  return {
    buffers,
    loading,
    getRunningOutput,
    resumeOutput,
    processOutput,
    interruptOutput() {
      output.voicePool.stopVoices();
      isSessionActive = false;
    },
    addProcessListener(listener) {
      processListeners.add(listener);
      return () => void processListeners.delete(listener);
    },
    async close() {
      latestLoadId++;
      unsubscribe();
      clearInterval(timer);
      await buffers.retainBuffers([]);
      await enqueueContextChange(() => output.context.close());
    },
  };
}
