import { createStore, type ReadableStore } from '@/src/utils/store';

const MAX_UNDO_COUNT = 100;

export interface HistoryState {
  canUndo: boolean;
  canRedo: boolean;
}

/** An observable immutable value with undo and redo. */
export interface EditHistory<Value> extends ReadableStore<Value> {
  availability: ReadableStore<HistoryState>;
  /**
   * Applies a pure `edit`; if it throws, nothing changes. Consecutive edits with the same `mergeKey`, such as the steps
   * of one drag, are one undo step until `endMerge` is called.
   */
  applyEdit(edit: (value: Value) => Value, mergeKey?: string): void;
  /** Applies a pure `edit` that yields to the event loop. If the value changes meanwhile, `edit` runs again on it. */
  applyAsyncEdit(edit: (value: Value) => Promise<Value>): Promise<void>;
  endMerge(): void;
  undoEdit(): void;
  redoEdit(): void;
  /** Returns every value that undo and redo can reach, including the current one. */
  listValues(): Value[];
}

export function createEditHistory<Value>(initialValue: Value): EditHistory<Value> {
  const store = createStore(initialValue);
  const availability = createStore<HistoryState>({ canUndo: false, canRedo: false });
  let values = [initialValue];
  let currentIndex = 0;
  let currentMergeKey: string | undefined;

  function moveToIndex(index: number, mergeKey?: string): void {
    if (index < 0 || index >= values.length) return;
    currentIndex = index;
    currentMergeKey = mergeKey;
    const next = { canUndo: index > 0, canRedo: index < values.length - 1 };
    const { canUndo, canRedo } = availability.getState();
    store.setState(values[index]);
    if (next.canUndo !== canUndo || next.canRedo !== canRedo) availability.setState(next);
  }

  function applyEdit(edit: (value: Value) => Value, mergeKey?: string): void {
    const value = edit(values[currentIndex]);
    if (value === values[currentIndex]) return;
    const isMerged = mergeKey !== undefined && mergeKey === currentMergeKey;
    values = [...values.slice(0, isMerged ? currentIndex : currentIndex + 1).slice(-MAX_UNDO_COUNT), value];
    moveToIndex(values.length - 1, mergeKey);
  }

  async function applyAsyncEdit(edit: (value: Value) => Promise<Value>): Promise<void> {
    const baseValue = store.getState();
    const value = await edit(baseValue);
    return store.getState() === baseValue ? applyEdit(() => value) : applyAsyncEdit(edit);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    availability,
    applyEdit,
    applyAsyncEdit,
    endMerge: () => void (currentMergeKey = undefined),
    undoEdit: () => moveToIndex(currentIndex - 1),
    redoEdit: () => moveToIndex(currentIndex + 1),
    listValues: () => values,
  };
}
