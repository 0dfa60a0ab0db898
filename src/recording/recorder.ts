import { MAX_SAMPLE_SECONDS } from '@/src/model/limits';
import type { Sample } from '@/src/model/sample';
import type { InputBuffer } from '@/src/platform/audioInput';
import type { Library } from '@/src/storage/library';
import { createStore, patchState, type ReadableStore } from '@/src/utils/store';

import { extendHistory, findTriggeredFrames, hasSameFormat } from './preRoll';
import { storeTake } from './storeTake';
import { createTakeWriter, type TakeWriter } from './takeWriter';

export const RECORDING_BIT_DEPTH = 24;

export interface RecorderState {
  phase: 'idle' | 'armed' | 'recording' | 'saving';
  recordedSeconds: number;
}

export type StopReason = 'request' | 'length-limit' | 'interruption' | 'write-error';

export interface TakeResult {
  reason: StopReason;
  /** Null if the take could not be stored. Any audio that reached the disk is then recovered at the next launch. */
  sample: Sample | null;
  /** Null unless writing or storing failed. */
  error: unknown;
}

export interface Recorder extends ReadableStore<RecorderState> {
  /** Must receive every buffer, also while idle, which fills the pre-roll. */
  processBuffer(buffer: InputBuffer): void;
  armRecording(): void;
  /** Disarms, or ends the take and stores it. Failures go to `onTakeEnd`. */
  stopRecording(reason: StopReason): Promise<void>;
}

interface RecorderOptions {
  /** Null starts the take with the next buffer, without pre-roll. */
  getThresholdGain(): number | null;
  onTakeEnd(result: TakeResult): void;
}

const IDLE_STATE: RecorderState = { phase: 'idle', recordedSeconds: 0 };

export function createRecorder(library: Library, { getThresholdGain, onTakeEnd }: RecorderOptions): Recorder {
  const store = createStore(IDLE_STATE);
  let history: InputBuffer | null = null;
  let take: TakeWriter | null = null;
  let writeError: unknown = null;
  let pendingSave = Promise.resolve();

  async function saveTake({ takeId, peaks, close }: TakeWriter, reason: StopReason): Promise<void> {
    let result: TakeResult;
    try {
      await close();
      result = { reason, sample: await storeTake(library, takeId, 'Recording', peaks), error: writeError };
    } catch (error) {
      result = { reason, sample: null, error };
    }
    writeError = null;
    store.setState(IDLE_STATE);
    onTakeEnd(result);
  }

  function stopRecording(reason: StopReason): Promise<void> {
    history = null;
    if (store.getState().phase === 'armed') store.setState(IDLE_STATE);
    if (take) {
      pendingSave = saveTake(take, reason);
      take = null;
      patchState(store, { phase: 'saving' });
    }
    return pendingSave;
  }

  function appendFrames(channels: Float32Array[], sampleRate: number): void {
    const format = { sampleRate, channelCount: channels.length, bitDepth: RECORDING_BIT_DEPTH } as const;
    take ??= createTakeWriter(library.fileSystem, format, (error) => {
      writeError = error;
      void stopRecording('write-error');
    });
    take.appendFrames(channels);
    const recordedSeconds = take.getSeconds();
    store.setState({ phase: 'recording', recordedSeconds });
    if (recordedSeconds >= MAX_SAMPLE_SECONDS) void stopRecording('length-limit');
  }

  function processBuffer(buffer: InputBuffer): void {
    if (take && history && !hasSameFormat(history, buffer)) void stopRecording('interruption');
    history = extendHistory(history, buffer);
    if (!take && store.getState().phase !== 'armed') return;
    const thresholdGain = take ? null : getThresholdGain();
    const channels = thresholdGain === null ? buffer.channels : findTriggeredFrames(history, buffer, thresholdGain);
    if (channels) appendFrames(channels, buffer.sampleRate);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    processBuffer,
    stopRecording,
    armRecording() {
      if (store.getState().phase === 'idle') patchState(store, { phase: 'armed' });
    },
  };
}
