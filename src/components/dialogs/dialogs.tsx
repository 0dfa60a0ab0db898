import { CancellationError, getUserMessage, reportUnexpectedError } from '@/src/utils/errors';

import { Dialog } from './Dialog';
import { presentDialog } from './dialogStack';

export async function showAlert(title: string, message: string): Promise<void> {
  await presentDialog((close) => (
    <Dialog title={title} message={message} buttons={[{ label: 'OK', onPress: () => close(null) }]} />
  ));
}

const openErrorTitles = new Set<string>();

/** Shows `error` under `title`, unless it is a cancellation or that title is open, as after each failed step of a drag. */
export async function showError(title: string, error: unknown): Promise<void> {
  if (error instanceof CancellationError) return;
  reportUnexpectedError(error);
  if (openErrorTitles.has(title)) return;
  openErrorTitles.add(title);
  await showAlert(title, getUserMessage(error));
  openErrorTitles.delete(title);
}

/** Runs a user action. If it fails, shows the error under `errorTitle` and resolves with undefined. */
export async function runAction<Result>(
  errorTitle: string,
  action: () => Result | Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await action();
  } catch (error) {
    void showError(errorTitle, error);
    return undefined;
  }
}

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export async function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
}: ConfirmationOptions): Promise<boolean> {
  const result = await presentDialog<true>((close) => (
    <Dialog
      title={title}
      message={message}
      buttons={[
        { label: cancelLabel, variant: 'secondary', onPress: () => close(null) },
        { label: confirmLabel, variant: isDestructive ? 'destructive' : 'primary', onPress: () => close(true) },
      ]}
    />
  ));
  return result === true;
}
