import { and, eq, inArray, lt } from 'drizzle-orm';

import type { ServerContext } from './context';
import { authorizationCodes, purchases, rateLimits, sessions, signInCodes } from './database/schema';

/** Deletes expired rows and applies Google's refunds. It is idempotent, so every instance runs it. */
export async function runMaintenance({ database, verifiers, getCurrentDate }: ServerContext): Promise<void> {
  for (const table of [signInCodes, authorizationCodes, sessions, rateLimits]) {
    await database.delete(table).where(lt(table.expiresAt, getCurrentDate()));
  }
  for await (const transactionKeys of verifiers.google.listVoidedKeys()) {
    await database
      .update(purchases)
      .set({ state: 'refunded' })
      .where(and(eq(purchases.store, 'google'), inArray(purchases.transactionKey, transactionKeys)));
  }
}
