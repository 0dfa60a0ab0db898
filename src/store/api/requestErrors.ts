import { UserError } from '@/src/utils/errors';

const MESSAGES = {
  'no-server': 'This build of Chopwax has no store.',
  timeout: 'The store is taking too long to answer. Try again.',
  unreachable: 'Can’t reach the store. Check your connection and try again.',
  'invalid-response': 'The store isn’t answering properly. Try again later.',
  unauthorized: 'You’ve been signed out. Sign in again to continue.',
};

export function createRequestError(code: keyof typeof MESSAGES): UserError {
  return new UserError(code, MESSAGES[code]);
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof UserError && codes.includes(error.code);
}
