import { CancellationError } from './errors';

/** Cancellation and progress of a long-running operation. `fraction` is in the range 0 to 1. */
export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

const TIME_SLICE_MS = 20;
let sliceStartMs = 0;

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError();
}

export function waitForMs(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

export function isYieldDue(): boolean {
  return Math.abs(Date.now() - sliceStartMs) >= TIME_SLICE_MS;
}

/** Starts a new time slice. */
export async function yieldToEventLoop(): Promise<void> {
  await new Promise((resolve) => {
    setTimeout(resolve, 0);
    // React Native's timers wait for the next frame, and on Android they stop in the background, where a save must finish.
    globalThis.requestIdleCallback?.(resolve);
  });
  sliceStartMs = Date.now();
}

/** Yields to the event loop once per time slice, and throws `CancellationError` if `signal` is aborted. */
export async function yieldIfDue(signal?: AbortSignal): Promise<void> {
  if (isYieldDue()) await yieldToEventLoop();
  throwIfAborted(signal);
}

/** Maps the progress of step `stepIndex` of `stepCount` equal steps onto `task`. */
export function createSubtask(task: TaskOptions, stepIndex: number, stepCount: number): TaskOptions {
  return { signal: task.signal, onProgress: (fraction) => task.onProgress?.((stepIndex + fraction) / stepCount) };
}

/** Rejects as soon as `signal` is aborted, for operations that cannot be cancelled themselves. */
export function raceWithAbort<Result>(promise: Promise<Result>, signal: AbortSignal | undefined): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new CancellationError());
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}

/** Returns a function that runs operations one at a time, in call order. A failure rejects only its own call. */
export function createSerialQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return <Result>(operation: () => Promise<Result>): Promise<Result> => {
    const result = tail.then(operation, operation);
    tail = result;
    return result;
  };
}

/** Maps `items` with up to 16 operations in flight, yielding between batches. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const batchSize = 16;
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += batchSize) {
    results.push(...(await Promise.all(items.slice(index, index + batchSize).map(mapItem))));
    await yieldIfDue();
  }
  return results;
}

/** Runs `operation` on an opened resource and closes the resource afterwards, also on failure. */
export async function withResource<Resource extends { close(): Promise<void> }, Result>(
  opening: Promise<Resource>,
  operation: (resource: Resource) => Promise<Result>,
): Promise<Result> {
  const resource = await opening;
  try {
    return await operation(resource);
  } finally {
    await resource.close();
  }
}
