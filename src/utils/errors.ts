import { createEmitter } from './store';

/** An error whose `message` is written for the app's user. `code` identifies it for callers and tests. */
export class UserError extends Error {
  override readonly name = 'UserError';

  constructor(
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export class CancellationError extends Error {
  override readonly name = 'CancellationError';

  constructor() {
    super('The operation was cancelled through its AbortSignal');
  }
}

/** Returns the text to show for `error`. Errors other than `UserError` keep their technical message as the cause. */
export function getUserMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  const detail = error instanceof Error ? error.message : String(error);
  return /ENOSPC|no space|enough space|out of space|quota/i.test(detail)
    ? 'This device is out of storage. Free some space and try again.'
    : `Something went wrong: ${detail}`;
}

/** Errors that indicate a defect or an environment failure, as opposed to a `UserError` or a cancellation. */
export const unexpectedErrors = createEmitter<unknown>();

export function reportUnexpectedError(error: unknown): void {
  if (error instanceof UserError || error instanceof CancellationError) return;

  unexpectedErrors.emit(error);
}
