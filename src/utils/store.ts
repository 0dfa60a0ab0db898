export interface ReadableStore<State> {
  getState(): State;
  /** Returns the function that removes `listener`. */
  subscribe(listener: () => void): () => void;
}

export interface Store<State> extends ReadableStore<State> {
  setState(state: State): void;
}

export interface Emitter<Event> {
  emit(event: Event): void;
  /** Returns the function that removes `listener`. */
  addListener(listener: (event: Event) => void): () => void;
}

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Creates an observable holder of an immutable value. */
export function createStore<State>(initialState: State): Store<State> {
  let currentState = initialState;
  const changes = createEmitter<void>();
  return {
    getState: () => currentState,
    setState(state) {
      if (Object.is(state, currentState)) return;
      currentState = state;
      changes.emit();
    },
    subscribe: changes.addListener,
  };
}

export function patchState<State extends object>(store: Store<State>, changes: Partial<State>): void {
  store.setState({ ...store.getState(), ...changes });
}

/** Resolves as soon as the state of `store` satisfies `isExpected`. */
export function waitForState<State>(store: ReadableStore<State>, isExpected: (state: State) => boolean): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(resolveIfExpected);
    function resolveIfExpected() {
      if (!isExpected(store.getState())) return;
      unsubscribe();
      resolve();
    }
    resolveIfExpected();
  });
}
