import type { z } from 'zod';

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

/** Parses `value`, or throws a `UserError` made of `messagePrefix` and the path and message of the first issue. */
export function parseOrThrow<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  code: string,
  messagePrefix: string,
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const detail = path.length > 0 ? `${path.join('.')}: ${message}` : message;
  throw new UserError(code, `${messagePrefix} ${detail}`.trim(), { cause: result.error });
}
