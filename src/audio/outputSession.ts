import type { AudioBackend, LiveContext } from '@/src/platform/audioBackend';
import type { AudioSession } from '@/src/platform/device';
import { reportUnexpectedError } from '@/src/utils/errors';
import { createSerialQueue, waitForMs } from '@/src/utils/tasks';

const START_POLL_INTERVAL_MS = 10;
/** A Bluetooth route can take over a second to start. */
const START_TIMEOUT_MS = 3000;

/** Owns the live context and the device's audio session. `Output` is the graph that is built on each context. */
export interface OutputSession<Output> {
  getOutput(): Output;
  /** Returns null unless the context is running: building nodes on a stopped context blocks the phone's JS thread. */
  getRunningOutput(): Output | null;
  /** Activates the audio session and waits until the context runs. A context that does not start is replaced once. */
  resumeOutput(): Promise<Output>;
  /** Makes the next `resumeOutput` activate the audio session again. */
  invalidateSession(): void;
  /** Replaces the context. If the new one does not start, the next `resumeOutput` reports that. */
  setSampleRate(sampleRate: number): Promise<void>;
  /**
   * Replaces the context if it has run and is now stopped. On the phone only a running audio thread frees finished
   * sources, so such a context keeps every buffer that they played.
   */
  replaceStoppedContext(): void;
  close(): Promise<void>;
}

export function createOutputSession<Output extends { context: LiveContext }>(
  { audioBackend, audioSession }: { audioBackend: AudioBackend; audioSession: AudioSession },
  initialSampleRate: number,
  createOutput: (context: LiveContext) => Output,
): OutputSession<Output> {
  const enqueueContextChange = createSerialQueue();
  let sampleRate = initialSampleRate;
  let output = createOutput(audioBackend.createLiveContext(sampleRate));
  /** A context reports `running` until its `close` has completed. */
  let closedContext: LiveContext | null = null;
  let startedContext: LiveContext | null = null;
  let pendingResume: Promise<Output> | null = null;
  let isSessionActive = false;
  let isClosed = false;

  const getRunningOutput = () =>
    isSessionActive && output.context !== closedContext && output.context.state === 'running' ? output : null;
  const isStartDue = () => isSessionActive && !isClosed && output.context.state !== 'running';

  async function closeContext(): Promise<void> {
    closedContext = output.context;
    if (closedContext.state !== 'closed') await closedContext.close().catch(reportUnexpectedError);
  }

  async function replaceContext(): Promise<void> {
    // The phone has one audio driver, which the previous context must release first.
    await closeContext();
    if (!isClosed) output = createOutput(audioBackend.createLiveContext(sampleRate));
  }

  /** On Android `resume` resolves while the stream is still starting, and a second one in that time mutes the output. */
  async function resumeContext(): Promise<void> {
    if (!isStartDue()) return;
    startedContext = output.context;
    await startedContext.resume();
    for (let elapsedMs = 0; isStartDue(); elapsedMs += START_POLL_INTERVAL_MS) {
      if (elapsedMs >= START_TIMEOUT_MS)
        throw new Error(`context.state is ${output.context.state} ${START_TIMEOUT_MS} ms after resume()`);
      await waitForMs(START_POLL_INTERVAL_MS);
    }
  }

  async function startOutput(): Promise<Output> {
    await audioSession.activatePlayback();
    isSessionActive = true;
    await enqueueContextChange(() => resumeContext().catch(() => replaceContext().then(resumeContext)));
    // A change that was queued meanwhile replaces `output`.
    return enqueueContextChange(async () => output);
  }

  return {
    getOutput: () => output,
    getRunningOutput,
    resumeOutput: async () =>
      pendingResume ?? getRunningOutput() ?? (pendingResume = startOutput().finally(() => (pendingResume = null))),
    invalidateSession() {
      isSessionActive = false;
      pendingResume = null;
    },
    setSampleRate(nextSampleRate) {
      sampleRate = nextSampleRate;
      return enqueueContextChange(() => replaceContext().then(resumeContext)).catch(reportUnexpectedError);
    },
    replaceStoppedContext() {
      enqueueContextChange(async () => {
        if (output.context === startedContext && startedContext.state !== 'running') await replaceContext();
      }).catch(reportUnexpectedError);
    },
    close() {
      isClosed = true;
      return enqueueContextChange(closeContext);
    },
  };
}
