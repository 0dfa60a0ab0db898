import { areTracksEqualExceptMix, getProjectSampleRate, type Song } from '@/src/model/song';
import type { EngineNode, LiveContext } from '@/src/platform/audioBackend';
import type { AudioSession } from '@/src/platform/device';
import type { Library } from '@/src/storage/library';
import { getStretchDirectory } from '@/src/storage/paths';
import type { ReadableStore } from '@/src/utils/store';

import { createLayerBufferCache, type LayerBufferCache } from './layerBuffers';
import { createLoadedSounds, type LoadedSounds, type SoundLoadingState } from './loadedSounds';
import { listSongPads } from './memoryBudget';
import { createMetronome, type Metronome } from './metronome';
import { createLiveMixer, type LiveMixer } from './mixer/liveMixer';
import { createOutputSession, type OutputSession } from './outputSession';
import { createVoicePool, type VoicePool } from './voicePool';

/** Headroom: the phone's engine divides every quantum whose peak exceeds 1 by that peak, which distorts. */
export const LIVE_MASTER_GAIN = 0.5;
const PROCESS_INTERVAL_MS = 20;

/** The nodes of one live context. */
export interface LiveOutput {
  context: LiveContext;
  /** The input of the master gain. */
  destination: EngineNode;
  mixer: LiveMixer;
  /** The voices of the song's tracks. */
  voicePool: VoicePool;
  /** The voices of pads that are not part of the song. */
  auditionPool: VoicePool;
  metronome: Metronome;
}

/** Joins the output session and the loaded sounds of an open project, and makes both follow its edits. */
export interface LiveEngine
  extends
    Pick<OutputSession<LiveOutput>, 'getRunningOutput' | 'resumeOutput'>,
    Pick<LoadedSounds, 'addSoundSet' | 'updateSounds'> {
  buffers: LayerBufferCache;
  /** The state of the song's pads. */
  loading: ReadableStore<SoundLoadingState>;
  /** Returns the mixer of the current context, which may not be running. */
  getMixer(): LiveMixer;
  /** Stops all voices and makes the next `resumeOutput` reactivate the session. Call it when the session is lost. */
  interruptOutput(): void;
  /** `listener` runs on every `processOutput`. While there is one, the context is not replaced for another sample rate. */
  addProcessListener(listener: () => void): () => void;
  /** Runs every 20 ms by timer. A caller that drives the context's clock itself calls it between quanta. */
  processOutput(): void;
  close(): Promise<void>;
}

export function createLiveEngine(
  library: Library,
  audioSession: AudioSession,
  songStore: ReadableStore<Song>,
  budgetBytes: number,
): LiveEngine {
  const { audioBackend, samples } = library;
  const processListeners = new Set<() => void>();
  let song = songStore.getState();
  let projectSampleRate = getProjectSampleRate(song.kits, samples.getState().items);
  let requestedSampleRate = projectSampleRate;
  let sampleRateChange = Promise.resolve();

  const buffers = createLayerBufferCache(library, getStretchDirectory(song.project.id));
  const sounds = createLoadedSounds({
    samples,
    buffers,
    budgetBytes,
    prepareContext: matchProjectSampleRate,
    getContext: () => ({
      samples: samples.getState().items,
      sampleRate: session.getOutput().context.sampleRate,
      bpm: song.project.bpm,
    }),
  });
  const session = createOutputSession({ audioBackend, audioSession }, requestedSampleRate, createOutput);
  const loading = sounds.addSoundSet(() => listSongPads(song));
  const listPools = ({ voicePool, auditionPool } = session.getOutput()) => [voicePool, auditionPool];
  const applySong = () => session.getRunningOutput()?.voicePool.applySong(song);

  function createOutput(context: LiveContext): LiveOutput {
    const destination = context.createGain();
    destination.gain.value = LIVE_MASTER_GAIN;
    destination.connect(context.destination);
    const { getLayerSounds } = sounds;
    const mixer = createLiveMixer(audioBackend, context, destination, songStore.getState);
    return {
      context,
      destination,
      mixer,
      voicePool: createVoicePool(context, { getLayerSounds, getTrackInput: mixer.getTrackInput }),
      auditionPool: createVoicePool(context, { getLayerSounds, getTrackInput: () => destination }),
      metronome: createMetronome(context, destination),
    };
  }

  /** Replacing the context cuts off all sound, so a change waits until nothing plays. */
  function isSampleRateChangeDue(): boolean {
    if (projectSampleRate === requestedSampleRate || processListeners.size > 0) return false;
    return !session.getRunningOutput() || listPools().every((pool) => pool.getVoiceCount() === 0);
  }

  /** The phone's engine ignores a buffer's own rate, so the context follows the rate of the project's samples. */
  function matchProjectSampleRate(): Promise<void> {
    projectSampleRate = getProjectSampleRate(song.kits, samples.getState().items);
    if (isSampleRateChangeDue()) {
      requestedSampleRate = projectSampleRate;
      sounds.unloadSounds();
      sampleRateChange = session.setSampleRate(requestedSampleRate);
    }
    return sampleRateChange;
  }

  function processOutput(): void {
    for (const listener of processListeners) listener();
    if (session.getOutput().context.state === 'running') listPools().forEach((pool) => pool.processVoices());
    session.getRunningOutput()?.mixer.processMixer();
    if (isSampleRateChangeDue()) sounds.updateSounds();
  }

  loading.subscribe(applySong);
  const unsubscribe = songStore.subscribe(() => {
    const previousSong = song;
    song = songStore.getState();
    const haveSoundsChanged = song.kits !== previousSong.kits || song.project.bpm !== previousSong.project.bpm;
    if (haveSoundsChanged) {
      session.replaceStoppedContext();
      sounds.updateSounds();
    }
    if (haveSoundsChanged || !areTracksEqualExceptMix(song.tracks, previousSong.tracks)) applySong();
  });
  const timer = setInterval(processOutput, PROCESS_INTERVAL_MS);

  return {
    buffers,
    loading,
    addSoundSet: sounds.addSoundSet,
    updateSounds: sounds.updateSounds,
    getRunningOutput: session.getRunningOutput,
    resumeOutput: session.resumeOutput,
    getMixer: () => session.getOutput().mixer,
    processOutput,
    interruptOutput() {
      listPools().forEach((pool) => pool.stopVoices());
      session.invalidateSession();
    },
    addProcessListener(listener) {
      processListeners.add(listener);
      return () => void processListeners.delete(listener);
    },
    close() {
      unsubscribe();
      clearInterval(timer);
      sounds.close();
      return session.close();
    },
  };
}
