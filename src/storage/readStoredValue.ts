import type * as z from 'zod';

import type { KeyValueStore } from '@/src/platform/device';
import { reportUnexpectedError } from '@/src/utils/errors';

/** Returns the JSON value under `key`, or null if it is missing or unreadable. A report never includes the value. */
export async function readStoredValue<Value>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    const text = await store.getItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch (cause) {
    reportUnexpectedError(new Error(`The value of ${key} is unreadable`, { cause }));
    return null;
  }
}
