import { and, eq, inArray, lt } from 'drizzle-orm';

import { recheckPurchases } from './billing/storeRequests';
import type { ServerContext } from './context';
import { authorizationCodes, purchases, rateLimits, sessions, signInCodes } from './database/schema';

async function applyGoogleRefunds({ database, verifiers }: ServerContext): Promise<void> {
  for await (const transactionKeys of verifiers.google.listVoidedKeys()) {
    await database
      .update(purchases)
      .set({ state: 'refunded' })
      .where(and(eq(purchases.store, 'google'), inArray(purchases.transactionKey, transactionKeys)));
  }
}

/**
 * Deletes expired rows, applies Google's refunds and rechecks pending orders. Every instance may run it.
 * A failed store request does not stop the others; all failures are thrown at the end.
 */
export async function runMaintenance(context: ServerContext): Promise<void> {
  const { database, getCurrentDate } = context;
  for (const table of [signInCodes, authorizationCodes, sessions, rateLimits]) {
    await database.delete(table).where(lt(table.expiresAt, getCurrentDate()));
  }
  const errors: unknown[] = [];
  await applyGoogleRefunds(context).catch((error: unknown) => errors.push(error));
  // Google refunds an order that is not acknowledged within three days, and the app may stay closed for longer.
  const buyers = await database
    .selectDistinct({ userId: purchases.userId })
    .from(purchases)
    .where(eq(purchases.state, 'pending'));
  for (const { userId } of buyers) if (userId) errors.push(...(await recheckPurchases(context, userId)));
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} maintenance steps failed`);
}
