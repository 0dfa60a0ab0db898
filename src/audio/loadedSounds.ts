import type { Pad } from '@/src/model/pad';
import type { SampleRepository } from '@/src/storage/sampleRepository';
import { reportUnexpectedError } from '@/src/utils/errors';
import { createStore, patchState, type ReadableStore, type Store } from '@/src/utils/store';
import { mapInBatches } from '@/src/utils/tasks';

import { listLivePlaybacks, type BufferSpec, type SoundContext } from './bufferSpec';
import type { LayerBufferCache } from './layerBuffers';
import { createLayerSound, substituteBuffer } from './layerSound';
import type { LoadedSound } from './liveLayer';
import { createBufferAllocation } from './memoryBudget';

export interface SoundLoadingState {
  /** True while a pad is silent because its audio is still being read. */
  isLoading: boolean;
  /** True while a pad plays repitched because its audio is still being stretched. */
  isStretching: boolean;
  /** The pads that are silent because they do not fit in the memory budget. */
  unloadedPads: ReadonlySet<Pad>;
  error: unknown;
}

/** Pads whose sounds are kept loaded. */
export interface SoundSet extends ReadableStore<SoundLoadingState> {
  close(): void;
}

/** The decoded audio of everything that can be played, within one memory budget. */
export interface LoadedSounds {
  /** Starts loading the pads that `getPads` returns. Earlier sets get their share of the budget first. */
  addSoundSet(getPads: () => readonly Pad[]): SoundSet;
  /** Call it when the pads of a set or the sound context have changed, or to repeat the loads that failed. */
  updateSounds(): void;
  /** Drops all audio until the next update. */
  unloadSounds(): void;
  /** Returns the parts of a layer in playing order, or none unless all are loaded. */
  getLayerSounds(pad: Pad, layerIndex: number, pitch: number): LoadedSound[];
  close(): void;
}

interface LoadedSoundsOptions {
  samples: SampleRepository;
  buffers: LayerBufferCache;
  budgetBytes: number;
  /** Runs in each update, once the manifests of the samples are read. It may change the sound context. */
  prepareContext(): Promise<void>;
  getContext(): SoundContext;
}

const INITIAL_STATE: SoundLoadingState = { isLoading: true, isStretching: false, unloadedPads: new Set(), error: null };

/** Notifies no listener if `changes` changes nothing, as is the case for most edits. */
function updateState(state: Store<SoundLoadingState>, changes: Partial<SoundLoadingState>): void {
  const current: Record<string, unknown> = { ...state.getState() };
  if (Object.entries(changes).some(([name, value]) => current[name] !== value)) patchState(state, changes);
}

export function createLoadedSounds(options: LoadedSoundsOptions): LoadedSounds {
  const { samples, buffers, budgetBytes, prepareContext, getContext } = options;
  const soundSets = new Set<{ state: Store<SoundLoadingState>; getPads(): readonly Pad[] }>();
  let latestUpdateId = 0;
  let isClosed = false;

  /** Reports `manifestError` or else the first failure, after trying all of `specs`. */
  async function loadBuffers(
    state: Store<SoundLoadingState>,
    specs: BufferSpec[],
    updateId: number,
    manifestError: unknown,
  ): Promise<void> {
    let error = manifestError;
    const storeError = (cause: unknown) => void (error ??= cause);
    const silentSpecs = specs.filter((spec) => !buffers.getPlayableBuffer(spec));
    if (silentSpecs.length > 0) updateState(state, { isLoading: true, error });
    await mapInBatches(silentSpecs, (spec) => buffers.loadPlayableBuffer(spec).catch(storeError));
    if (updateId !== latestUpdateId) return;
    const substitutedSpecs = specs.filter((spec) => (buffers.getPlayableBuffer(spec)?.spec ?? spec).key !== spec.key);
    updateState(state, { isLoading: false, isStretching: substitutedSpecs.length > 0, error });
    if (substitutedSpecs.length === 0) return;
    await mapInBatches(substitutedSpecs, (spec) => buffers.loadFinalBuffer(spec).catch(storeError));
    if (updateId === latestUpdateId) updateState(state, { isStretching: false, error });
  }

  async function loadSounds(updateId: number): Promise<void> {
    const pads = [...soundSets].flatMap(({ getPads }) => getPads());
    const manifestError = (await samples.loadPadSamples(pads).catch((error: unknown) => error)) ?? null;
    if (updateId !== latestUpdateId) return;
    await prepareContext();
    if (updateId !== latestUpdateId) return;
    const allocation = createBufferAllocation(getContext(), budgetBytes);
    const plans = [...soundSets].map(({ state, getPads }) => ({ state, ...allocation.allocatePads(getPads()) }));
    buffers.retainBuffers(plans.flatMap((plan) => plan.specs));
    for (const { state, unloadedPads } of plans) {
      if (unloadedPads.length + state.getState().unloadedPads.size > 0)
        updateState(state, { unloadedPads: new Set(unloadedPads) });
    }
    await Promise.all(plans.map(({ state, specs }) => loadBuffers(state, specs, updateId, manifestError)));
    if (updateId === latestUpdateId) await buffers.deleteUnusedFiles().catch(reportUnexpectedError);
  }

  function updateSounds(): void {
    const updateId = ++latestUpdateId;
    if (isClosed) return buffers.retainBuffers([]);
    loadSounds(updateId).catch((error: unknown) => {
      if (updateId !== latestUpdateId) return;
      for (const { state } of soundSets) updateState(state, { isLoading: false, isStretching: false, error });
    });
  }

  return {
    updateSounds,

    addSoundSet(getPads) {
      const soundSet = { state: createStore(INITIAL_STATE), getPads };
      soundSets.add(soundSet);
      updateSounds();
      return {
        ...soundSet.state,
        close() {
          soundSets.delete(soundSet);
          updateState(soundSet.state, { isLoading: false });
          updateSounds();
        },
      };
    },

    unloadSounds() {
      buffers.retainBuffers([]);
      for (const { state } of soundSets) updateState(state, { isLoading: true });
    },

    getLayerSounds(pad, layerIndex, pitch) {
      const context = getContext();
      const parts = listLivePlaybacks(pad, pad.layers[layerIndex], context).map((playback) => {
        const loaded = buffers.getPlayableBuffer(playback.buffer);
        const sound = createLayerSound(pad, playback, context.bpm, pitch);
        return loaded && { sound: substituteBuffer(sound, loaded.spec), buffer: loaded.buffer };
      });
      return parts.every((part) => part !== undefined) ? parts : [];
    },

    close() {
      isClosed = true;
      updateSounds();
    },
  };
}
