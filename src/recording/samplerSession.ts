import type { InputSource, InputStream } from '@/src/platform/audioInput';
import type { Services } from '@/src/platform/services';
import type { Library } from '@/src/storage/library';
import { reportUnexpectedError } from '@/src/utils/errors';
import { convertDecibelsToGain } from '@/src/utils/math';
import { createStore, patchState, type ReadableStore, type Store } from '@/src/utils/store';
import { createSerialQueue } from '@/src/utils/tasks';

import { createInputMonitor, type InputMonitor } from './inputMonitor';
import { createRecorder, type Recorder, type TakeResult } from './recorder';

/** The low end of the meter. As a threshold it means "off". */
export const MIN_INPUT_DECIBELS = -60;

export interface SamplerOptions {
  sourceId: string | null;
  channelCount: 1 | 2;
  thresholdDecibels: number;
}

export interface InputState {
  /** `unavailable` means that the stream could not be opened. */
  status: 'opening' | 'listening' | 'denied' | 'interrupted' | 'unavailable';
  sources: readonly InputSource[];
  activeSourceId: string | null;
}

/** Connects the audio input to the monitor and the recorder, across permission changes and interruptions. */
export interface SamplerSession {
  input: ReadableStore<InputState>;
  options: ReadableStore<SamplerOptions>;
  monitor: InputMonitor;
  recorder: Recorder;
  updateOptions(changes: Partial<SamplerOptions>): void;
  /** Takes over from playback, asks for the permission if necessary, and starts monitoring. */
  startSession(): Promise<void>;
  /** Ends any take and opens the input again, without a permission prompt. */
  reopenInput(): Promise<void>;
  /** Stores any take, releases the input and restores playback. */
  stopSession(): Promise<void>;
}

interface SamplerDependencies {
  library: Library;
  services: Pick<Services, 'audioInput' | 'audioSession' | 'device'>;
  options: Store<SamplerOptions>;
  getSampleRate(): number;
  suspendPlayback(): void;
  resumePlayback(): Promise<unknown>;
  onTakeEnd(result: TakeResult): void;
  /** Runs when the input closes, without a request by the user, while the recorder waits for the threshold. */
  onDisarm(): void;
}

/** Shared by all sessions, because a device has one audio session: a closing stream must not deactivate its successor. */
const enqueueInputChange = createSerialQueue();

export function createSamplerSession(dependencies: SamplerDependencies): SamplerSession {
  const { library, options, onTakeEnd } = dependencies;
  const { audioInput, audioSession, device } = dependencies.services;
  const input = createStore<InputState>({ status: 'opening', sources: [], activeSourceId: null });
  const monitor = createInputMonitor();
  const recorder = createRecorder(library, { getThresholdGain, onTakeEnd });
  let stream: InputStream | null = null;
  let subscriptions: (() => void)[] = [];

  function getThresholdGain(): number | null {
    const { thresholdDecibels } = options.getState();
    return thresholdDecibels > MIN_INPUT_DECIBELS ? convertDecibelsToGain(thresholdDecibels) : null;
  }

  async function closeStream(status: InputState['status']): Promise<void> {
    if (recorder.getState().phase === 'armed') dependencies.onDisarm();
    void recorder.stopRecording('interruption');
    if (input.getState().status !== 'denied') patchState(input, { status });
    await stream?.close().catch(reportUnexpectedError);
    stream = null;
  }

  async function openStream(canPrompt: boolean): Promise<void> {
    await closeStream('opening');
    try {
      const isGranted = (await audioInput.hasPermission()) || (canPrompt && (await audioInput.requestPermission()));
      if (!isGranted) return patchState(input, { status: 'denied' });
      const hasStopped = subscriptions.length === 0;
      if (hasStopped) return;
      dependencies.suspendPlayback();
      stream = await audioInput.openStream({
        ...options.getState(),
        sampleRate: dependencies.getSampleRate(),
        onBuffer(buffer) {
          recorder.processBuffer(buffer);
          monitor.processBuffer(buffer);
        },
      });
      input.setState({ status: 'listening', sources: stream.sources, activeSourceId: stream.activeSourceId });
    } catch (error) {
      reportUnexpectedError(error);
      patchState(input, { status: 'unavailable' });
    }
  }

  const reopenInput = () => enqueueInputChange(() => openStream(false));
  const interruptInput = () => enqueueInputChange(() => closeStream('interrupted'));

  return {
    input,
    options,
    monitor,
    recorder,
    reopenInput,
    updateOptions(changes) {
      patchState(options, changes);
      if ('sourceId' in changes || 'channelCount' in changes) void reopenInput();
    },
    startSession() {
      subscriptions = [
        audioInput.addChangeListener(reopenInput),
        audioSession.addInterruptionListener(interruptInput),
        device.addForegroundListener((isForeground) => (isForeground ? reopenInput() : interruptInput())),
      ];
      return enqueueInputChange(() => openStream(true));
    },
    async stopSession() {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      const pendingSave = recorder.stopRecording('request');
      await enqueueInputChange(() => closeStream('opening').then(dependencies.resumePlayback));
      await pendingSave;
    },
  };
}
