import { useSyncExternalStore } from 'react';

import type { ReadableStore } from '@/src/utils/store';

/** Subscribes to `store`. `selectValue` must return a primitive or a stable reference, not a new object. */
export function useStore<State>(store: ReadableStore<State>): State;
export function useStore<State, Value>(store: ReadableStore<State>, selectValue: (state: State) => Value): Value;
export function useStore<State>(store: ReadableStore<State>, selectValue = (state: State): unknown => state) {
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getState()));
}
