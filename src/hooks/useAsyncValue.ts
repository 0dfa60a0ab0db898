import { useCallback, useEffect, useState } from 'react';

export interface AsyncValue<Value> {
  /** The result of the last completed call; it is kept while a newer call is pending. */
  value?: Value;
  error?: unknown;
  isPending: boolean;
  /** Calls the same `loadValue` again. */
  reloadValue(): void;
}

/** Calls `loadValue` whenever its identity changes, so it must be memoized. A superseded call is aborted and ignored. */
export function useAsyncValue<Value>(loadValue: (signal: AbortSignal) => Promise<Value>): AsyncValue<Value> {
  const [result, setResult] = useState<{ source?: unknown; reloadCount?: number; value?: Value; error?: unknown }>({});
  const [reloadCount, setReloadCount] = useState(0);
  useEffect(() => {
    const abortController = new AbortController();
    const storeResult = (outcome: typeof result) =>
      abortController.signal.aborted || setResult({ ...outcome, source: loadValue, reloadCount });
    loadValue(abortController.signal).then(
      (value) => storeResult({ value }),
      (error: unknown) => storeResult({ error }),
    );
    return () => abortController.abort();
  }, [loadValue, reloadCount]);
  return {
    value: result.value,
    error: result.error,
    isPending: result.source !== loadValue || result.reloadCount !== reloadCount,
    reloadValue: useCallback(() => setReloadCount((count) => count + 1), []),
  };
}
