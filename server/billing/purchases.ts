import { and, desc, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';

import type { Purchase, Receipt } from '@/src/store/api/contract';

import type { ServerContext } from '../context';
import { packs, purchases, users } from '../database/schema';
import { HttpError } from '../errors';
import type { StoreTransaction } from './receiptVerifier';

type PurchaseRow = typeof purchases.$inferSelect;

function formatPurchase({ packId, orderId, state, purchasedAt }: PurchaseRow, userId: string): Purchase {
  return { packId, userId, orderId, state, purchasedAt: purchasedAt.toISOString() };
}

function getNextState(row: PurchaseRow, { state, reportedAt }: StoreTransaction): Purchase['state'] {
  if (reportedAt < row.reportedAt) return row.state;
  // Apple can reverse a refund with a newer statement. Google cannot, and may still list a voided order as purchased.
  if (row.state === 'refunded') return row.store === 'apple' && reportedAt > row.reportedAt ? state : 'refunded';
  // Google reports both a declined payment and a refund as canceled.
  return row.state === 'confirmed' && state === 'failed' ? 'refunded' : state;
}

/**
 * Stores `transaction`. Its owner is the first of: the stored owner, the account that the app attached to the payment,
 * and `claimantId`. A deleted account does not count, so its buyer can restore into a new one.
 */
export async function recordTransaction(
  { database }: ServerContext,
  store: Receipt['store'],
  transaction: StoreTransaction,
  requestingUserId: string | null,
): Promise<PurchaseRow> {
  const { transactionKey, orderId, state, purchasedAt, reportedAt } = transaction;
  const [pack] = await database.select({ id: packs.id }).from(packs).where(eq(packs.productId, transaction.productId));
  if (!pack) throw new HttpError('not-found');
  const accountId = z.guid().safeParse(transaction.accountId).data;
  const userId =
    accountId && (await database.$count(users, eq(users.id, accountId))) > 0 ? accountId : requestingUserId;

  const storedRow = await database.transaction(async (scope) => {
    // The update on conflict changes nothing; it locks the existing row and returns it.
    const [row] = await scope
      .insert(purchases)
      .values({ store, transactionKey, orderId, packId: pack.id, userId, state, purchasedAt, reportedAt })
      .onConflictDoUpdate({ target: [purchases.store, purchases.transactionKey], set: { store } })
      .returning();
    if (row.packId !== pack.id) throw new HttpError('invalid-receipt');
    const [updatedRow] = await scope
      .update(purchases)
      .set({
        ...(reportedAt >= row.reportedAt && { orderId, purchasedAt, reportedAt }),
        userId: row.userId ?? userId,
        state: getNextState(row, transaction),
      })
      .where(and(eq(purchases.store, store), eq(purchases.transactionKey, transactionKey)))
      .returning();
    return updatedRow;
  });
  if (storedRow.state === 'confirmed') await transaction.acknowledgePurchase?.();
  return storedRow;
}

export async function submitReceipt(
  context: ServerContext,
  userId: string,
  { store, productId, token }: Receipt,
): Promise<Purchase> {
  const row = await recordTransaction(
    context,
    store,
    await context.verifiers[store].verifyReceipt(productId, token),
    userId,
  );
  if (row.userId !== userId) throw new HttpError('receipt-claimed');
  return formatPurchase(row, userId);
}

export async function listPurchases({ database }: ServerContext, userId: string): Promise<Purchase[]> {
  const rows = await database
    .select()
    .from(purchases)
    .where(eq(purchases.userId, userId))
    .orderBy(desc(purchases.purchasedAt));
  return rows.map((row) => formatPurchase(row, userId));
}

/** Asks the stores for the present state of the user's pending and confirmed purchases. */
export async function recheckPurchases(context: ServerContext, userId: string): Promise<void> {
  const rows = await context.database
    .select({ store: purchases.store, transactionKey: purchases.transactionKey, productId: packs.productId })
    .from(purchases)
    .innerJoin(packs, eq(packs.id, purchases.packId))
    .where(and(eq(purchases.userId, userId), inArray(purchases.state, ['pending', 'confirmed'])));
  await Promise.all(
    rows.map(async ({ store, transactionKey, productId }) => {
      const transaction = await context.verifiers[store].findTransaction(productId, transactionKey);
      if (!transaction) return;
      // The row stays pending until the acknowledgement succeeds, so that the next maintenance run retries it.
      const { acknowledgePurchase, ...statement } = transaction;
      if (statement.state === 'confirmed') await acknowledgePurchase?.();
      await recordTransaction(context, store, statement, userId);
    }),
  );
}

export async function isPackOwned({ database }: ServerContext, userId: string, packId: string): Promise<boolean> {
  const isGrant = and(eq(purchases.userId, userId), eq(purchases.packId, packId), eq(purchases.state, 'confirmed'));
  return (await database.$count(purchases, isGrant)) > 0;
}
