import { raceWithAbort } from '@/src/utils/tasks';

/** Offline contexts render on their own threads, while JavaScript prepares the next one. */
const MAX_CONCURRENT_CONTEXT_COUNT = 3;

/** Limits the number of offline contexts that render at one time, and handles their outputs in order, one at a time. */
export function createContextQueue(signal: AbortSignal | undefined) {
  const finishers: (() => Promise<void>)[] = [];
  const finishOldest = async () => finishers.shift()?.();
  return {
    /** Resolves when another context may start. */
    async addRendering<Output>(rendering: Promise<Output>, handleOutput: (output: Output) => Promise<void>) {
      // Marks a rejection as handled until `finishOldest` rethrows it.
      void Promise.allSettled([rendering]);
      finishers.push(() => raceWithAbort(rendering, signal).then(handleOutput));
      if (finishers.length >= MAX_CONCURRENT_CONTEXT_COUNT) await finishOldest();
    },
    async finishAll() {
      while (finishers.length > 0) await finishOldest();
    },
  };
}
