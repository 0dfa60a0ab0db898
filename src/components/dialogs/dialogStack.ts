import type { ReactNode } from 'react';

import { createStore } from '@/src/utils/store';

export interface DialogEntry {
  id: number;
  content: ReactNode;
  /** Runs for the system back action; null if the dialog cannot be dismissed that way. */
  dismiss: (() => void) | null;
  /** Whether a tap on the backdrop also dismisses it. */
  hasLightDismiss: boolean;
}

/** `DialogHost` shows the last entry. */
export const dialogStack = createStore<readonly DialogEntry[]>([]);
/** While it is above zero, `DialogHost` blocks touches, also before a task's dialog has appeared. */
export const runningTaskCount = createStore(0);
let lastDialogId = 0;

export function dismissDialogs(): void {
  dialogStack.getState().forEach((entry) => entry.dismiss?.());
}

/**
 * Shows `renderContent(close)` above every screen. Resolves with the value passed to `close`, or with null if the
 * dialog is dismissed. The content is outside the project's `EditorContext`; pass the editor as a prop.
 */
export function presentDialog<Result = void>(
  renderContent: (close: (result: Result | null) => void) => ReactNode,
  dismissal: 'backdrop' | 'back-action' | 'none' = 'backdrop',
): Promise<Result | null> {
  return new Promise((resolve) => {
    const id = ++lastDialogId;
    function close(result: Result | null) {
      dialogStack.setState(dialogStack.getState().filter((entry) => entry.id !== id));
      resolve(result);
    }
    const dismiss = dismissal === 'none' ? null : () => close(null);
    dialogStack.setState([
      ...dialogStack.getState(),
      { id, content: renderContent(close), dismiss, hasLightDismiss: dismissal === 'backdrop' },
    ]);
  });
}
