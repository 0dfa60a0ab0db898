import type { z } from 'zod';

import { UserError } from '@/src/utils/errors';

/** Parses `value`, or throws a `UserError` made of `messagePrefix` and the path and message of the first issue. */
export function parseOrRefuse<Output>(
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
