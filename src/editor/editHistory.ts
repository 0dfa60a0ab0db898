import { sumBy } from '@/src/utils/math';
import { createStore, type ReadableStore } from '@/src/utils/store';

const MAX_UNDO_COUNT = 100;
/** The oldest steps are dropped past this size, but never the last step. */
export const MAX_UNDO_BYTES = 64e6;

export interface HistoryState {
  canUndo: boolean;
  canRedo: boolean;
}

export interface UndoControls<Value> {
  availability: ReadableStore<HistoryState>;
  undoEdit(): void;
  redoEdit(): void;
  /** Returns every value that undo and redo can reach, including the current one. */
  listValues(): Value[];
}

/** An observable immutable value with undo and redo. An edit is a pure function; if it throws, nothing changes. */
export interface EditHistory<Value> extends ReadableStore<Value>, UndoControls<Value> {
  /** Applies `edit` as an undo step of its own. */
  applyEdit(edit: (value: Value) => Value): void;
  /** As `applyEdit`, for an `edit` that yields to the event loop. If the value changes meanwhile, `edit` runs again. */
  applyAsyncEdit(edit: (value: Value) => Promise<Value>): Promise<void>;
  /** Applies one update of a gesture. Consecutive updates are one undo step until `endGesture` is called. */
  applyGestureEdit(edit: (value: Value) => Value): void;
  endGesture(): void;
  /** Returns an `applyEdit` whose consecutive edits are one undo step, for a series that has no end event. */
  beginSeries(): (edit: (value: Value) => Value) => void;
  /** Makes all edits, of any kind, one undo step until the returned function is called. */
  beginTransaction(): () => void;
}

/** Returns how many of the last steps fit the limits on count and size. */
function countRetainedSteps(stepByteCounts: readonly number[]): number {
  let count = Math.min(stepByteCounts.length, MAX_UNDO_COUNT);
  while (count > 1 && sumBy(stepByteCounts.slice(-count), Number) > MAX_UNDO_BYTES) count--;
  return count;
}

interface EditHistoryOptions<Value> {
  /** Returns the value to keep as the result of any edit from `previous` to `next`. */
  finalizeEdit?(previous: Value, next: Value): Value;
  /** Estimates the bytes that `previous` holds and does not share with `next`. */
  estimateStepBytes?(previous: Value, next: Value): number;
}

export function createEditHistory<Value>(
  initialValue: Value,
  options: EditHistoryOptions<Value> = {},
): EditHistory<Value> {
  const { finalizeEdit = (_, next) => next, estimateStepBytes = () => 0 } = options;
  const store = createStore(initialValue);
  const availability = createStore<HistoryState>({ canUndo: false, canRedo: false });
  let values = [initialValue];
  /** The size of the step from each of `values` to the next. A step that was extended is measured by the next one. */
  let stepByteCounts: number[] = [];
  let currentIndex = 0;
  /** Consecutive edits with the same token form one undo step. */
  let lastStepToken: symbol | undefined;
  let gestureToken = Symbol('gesture');
  let transactionToken: symbol | undefined;

  function moveToIndex(index: number, stepToken?: symbol): void {
    if (index < 0 || index >= values.length) return;
    currentIndex = index;
    lastStepToken = stepToken;
    const next = { canUndo: index > 0, canRedo: index < values.length - 1 };
    const { canUndo, canRedo } = availability.getState();
    store.setState(values[index]);
    if (next.canUndo !== canUndo || next.canRedo !== canRedo) availability.setState(next);
  }

  function applyEdit(edit: (value: Value) => Value, editToken: symbol = Symbol('edit')): void {
    const editedValue = edit(values[currentIndex]);
    if (editedValue === values[currentIndex]) return;
    const value = finalizeEdit(values[currentIndex], editedValue);
    const stepToken = transactionToken ?? editToken;
    if (stepToken === lastStepToken) {
      values = [...values.slice(0, -1), value];
      stepByteCounts.length = currentIndex - 1;
    } else {
      const keptValues = [...values.slice(0, currentIndex + 1), value];
      const byteCounts = stepByteCounts.slice(0, currentIndex);
      for (let index = byteCounts.length; index <= currentIndex; index++) {
        byteCounts.push(estimateStepBytes(keptValues[index], keptValues[index + 1]));
      }
      stepByteCounts = byteCounts.slice(-countRetainedSteps(byteCounts));
      values = keptValues.slice(-stepByteCounts.length - 1);
    }
    moveToIndex(values.length - 1, stepToken);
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
    applyEdit: (edit) => applyEdit(edit),
    applyAsyncEdit,
    applyGestureEdit: (edit) => applyEdit(edit, gestureToken),
    endGesture: () => void (gestureToken = Symbol('gesture')),
    beginSeries() {
      const token = Symbol('series');
      return (edit) => applyEdit(edit, token);
    },
    beginTransaction() {
      const token = (transactionToken = Symbol('transaction'));
      return () => {
        if (transactionToken === token) transactionToken = undefined;
      };
    },
    undoEdit: () => moveToIndex(currentIndex - 1),
    redoEdit: () => moveToIndex(currentIndex + 1),
    listValues: () => values,
  };
}
