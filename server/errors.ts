import { DrizzleQueryError } from 'drizzle-orm';

const ERROR_DEFINITIONS = {
  'invalid-request': [400, 'The store didn’t understand this request. Update Chopwax and try again.'],
  'invalid-link': [400, 'This sign-in link isn’t valid. Go back to Chopwax and start again.'],
  'invalid-email': [400, 'Enter an e-mail address like name@example.com.'],
  'wrong-code': [400, 'That code isn’t right. Check the newest e-mail and try again.'],
  'expired-code': [400, 'That code no longer works. Send a new one.'],
  unauthorized: [401, 'Your sign-in has expired. Sign in again.'],
  'not-owned': [403, 'This account doesn’t own this pack.'],
  'not-found': [404, 'The store doesn’t have this item.'],
  'receipt-claimed': [
    409,
    'This purchase belongs to another Chopwax account. Sign in with the address that bought it.',
  ],
  'invalid-receipt': [422, 'The app store didn’t recognize this purchase.'],
  'rate-limited': [429, 'Too many tries. Wait an hour and try again.'],
  'server-error': [500, 'The store has a problem right now. Try again in a moment.'],
  'store-timeout': [504, 'The app store didn’t answer in time. Try again in a moment.'],
  'mail-unavailable': [503, 'The e-mail couldn’t be sent. Check the address and try again.'],
} as const satisfies Record<string, readonly [statusCode: number, message: string]>;

/** An error whose `message` is written for the app's user. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: keyof typeof ERROR_DEFINITIONS,
    options?: ErrorOptions,
  ) {
    super(ERROR_DEFINITIONS[code][1], options);
    this.statusCode = ERROR_DEFINITIONS[code][0];
  }
}

/** Returns log text for `error`, without query parameters, purchase tokens or e-mail addresses. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return `Query failed: ${error.query}\n${describeError(error.cause)}`;
  if (error instanceof AggregateError) return error.errors.map(describeError).join('\n');
  if (error instanceof HttpError && error.cause) return describeError(error.cause);
  return String(error instanceof Error ? error.stack : error)
    .replace(/[^\s/@]+@[^\s/@]+/g, '[address]')
    .replace(/\/tokens\/\S+/g, '/tokens/[token]');
}
