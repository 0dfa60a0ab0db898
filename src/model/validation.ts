import type * as z from 'zod';

import { UserError } from '@/src/utils/errors';

/** Parses JSON from another program, which may write an absent optional field as null. Throws a `UserError`. */
export function parseExternalJson(text: string, code: string, message: string): unknown {
  // A reviver slows the parser down, and the notes that the app writes contain no null.
  const omitNulls = text.includes('null') ? (_key: string, value: unknown) => value ?? undefined : undefined;
  try {
    return JSON.parse(text.trim(), omitNulls);
  } catch (cause) {
    throw new UserError(code, message, { cause });
  }
}

/** Returns a `UserError` made of `messagePrefix` and the path and message of the first issue of `error`. */
export function createValidationError(error: z.ZodError, code: string, messagePrefix: string): UserError {
  const [{ path, message }] = error.issues;
  const detail = path.length > 0 ? `${path.join('.')}: ${message}` : message;
  return new UserError(code, `${messagePrefix} ${detail}`.trim(), { cause: error });
}

/** Parses `value`, or throws the result of `createValidationError`. */
export function parseOrThrow<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  code: string,
  messagePrefix: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createValidationError(result.error, code, messagePrefix);
}
