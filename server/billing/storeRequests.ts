import { and, eq, inArray } from 'drizzle-orm';

import type { Purchase, Receipt } from '@/src/store/api/contract';

import type { ServerContext } from '../context';
import { packs, purchases } from '../database/schema';
import { HttpError } from '../errors';
import { formatPurchase, recordTransaction } from './purchases';

/** A restore makes two rounds of requests within the app's timeout of 10 s. Apple's client has no timeout of its own. */
const STORE_TIMEOUT_MS = 4000;

function withStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new HttpError('store-timeout')), STORE_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export async function submitReceipt(
  context: ServerContext,
  userId: string,
  { store, productId, token }: Receipt,
): Promise<Purchase> {
  const row = await recordTransaction(
    context,
    store,
    await withStoreTimeout(context.verifiers[store].verifyReceipt(productId, token)),
    userId,
  );
  if (row.userId !== userId) throw new HttpError('receipt-claimed');
  return formatPurchase(context, row, userId);
}

/** Asks the stores for the present state of the user's pending and confirmed purchases, and returns the failures. */
export async function recheckPurchases(context: ServerContext, userId: string): Promise<unknown[]> {
  const rows = await context.database
    .select({
      store: purchases.store,
      transactionKey: purchases.transactionKey,
      orderId: purchases.orderId,
      productId: packs.productId,
    })
    .from(purchases)
    .innerJoin(packs, eq(packs.id, purchases.packId))
    .where(and(eq(purchases.userId, userId), inArray(purchases.state, ['pending', 'confirmed'])));
  const results = await Promise.allSettled(
    rows.map(async ({ store, transactionKey, orderId, productId }) => {
      const transaction = await withStoreTimeout(
        context.verifiers[store].findTransaction(productId, transactionKey, orderId),
      );
      if (!transaction) return;
      // The row stays pending until the acknowledgement succeeds, so that the next maintenance run retries it.
      const { acknowledgePurchase, ...statement } = transaction;
      if (statement.state === 'confirmed') await acknowledgePurchase?.();
      await recordTransaction(context, store, statement, userId);
    }),
  );
  return results.flatMap((result) => (result.status === 'rejected' ? [result.reason as unknown] : []));
}
