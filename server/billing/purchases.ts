import { addHours } from 'date-fns/addHours';
import { compareAsc } from 'date-fns/compareAsc';
import { and, desc, eq } from 'drizzle-orm';
import * as z from 'zod';

import type { Purchase, Receipt } from '@/src/store/api/contract';

import type { ServerContext } from '../context';
import { runTransaction } from '../database/openDatabase';
import { packs, purchases, users } from '../database/schema';
import { HttpError } from '../errors';
import type { StoreTransaction } from './receiptVerifier';

type PurchaseRow = typeof purchases.$inferSelect;

/** Long enough for App Review, which buys in the sandbox. */
const SANDBOX_ACCESS_HOURS = 48;

/** An expired sandbox purchase is reported as refunded: the pack stays on the device and is no longer owned. */
export function formatPurchase({ getCurrentDate }: ServerContext, row: PurchaseRow, userId: string): Purchase {
  const { packId, orderId, state, purchasedAt, expiresAt } = row;
  const hasExpired = state === 'confirmed' && expiresAt !== null && expiresAt <= getCurrentDate();
  return { packId, userId, orderId, state: hasExpired ? 'refunded' : state, purchasedAt: purchasedAt.toISOString() };
}

/** Apple's orders of one product share a row. The result is positive if `transaction` is about a later order than `row`. */
function compareOrders(row: PurchaseRow, { orderId, purchasedAt }: StoreTransaction): number {
  return row.store === 'apple' && orderId !== row.orderId ? compareAsc(purchasedAt, row.purchasedAt) : 0;
}

/** Returns the fields of `row` that `transaction` replaces. A statement never replaces a newer one. */
function getStatementChanges(row: PurchaseRow, transaction: StoreTransaction): Partial<PurchaseRow> {
  const { state, orderId, purchasedAt, reportedAt } = transaction;
  const order = compareOrders(row, transaction) || compareAsc(reportedAt, row.reportedAt);
  if (order < 0) return {};
  // Apple can reverse a refund with a newer statement. Google cannot, and may still list a voided order as purchased.
  const staysRefunded = row.state === 'refunded' && !(row.store === 'apple' && order > 0);
  // Google reports both a declined payment and a refund as canceled.
  const isRefunded = staysRefunded || (row.state === 'confirmed' && state === 'failed');
  return { orderId, purchasedAt, reportedAt, state: isRefunded ? 'refunded' : state };
}

/**
 * Stores `transaction`. Its owner is the first of: the stored owner, the account that the app attached to the payment,
 * and `requestingUserId`. A deleted account does not count, so its buyer can restore into a new one. A repurchase
 * belongs to its own payer.
 */
export async function recordTransaction(
  { database, getCurrentDate }: ServerContext,
  store: Receipt['store'],
  transaction: StoreTransaction,
  requestingUserId: string | null,
): Promise<PurchaseRow> {
  const { transactionKey, orderId, state, environment, purchasedAt, reportedAt } = transaction;
  const [pack] = await database.select({ id: packs.id }).from(packs).where(eq(packs.productId, transaction.productId));
  if (!pack) throw new HttpError('not-found');
  const accountId = z.guid().safeParse(transaction.accountId).data;
  const payerId = accountId && (await database.$count(users, eq(users.id, accountId))) > 0 ? accountId : null;

  const storedRow = await runTransaction(database, async (scope) => {
    // The update on conflict changes nothing; it locks the existing row and returns it.
    const [row] = await scope
      .insert(purchases)
      .values({ store, transactionKey, orderId, packId: pack.id, state, purchasedAt, reportedAt })
      .onConflictDoUpdate({ target: [purchases.store, purchases.transactionKey], set: { store } })
      .returning();
    if (row.packId !== pack.id || (row.environment ?? environment) !== environment)
      throw new HttpError('invalid-receipt');
    const isRepurchase = compareOrders(row, transaction) > 0;
    const startsSandboxAccess = environment === 'sandbox' && (row.expiresAt === null || isRepurchase);
    const [updatedRow] = await scope
      .update(purchases)
      .set({
        ...getStatementChanges(row, transaction),
        ...(startsSandboxAccess && { expiresAt: addHours(getCurrentDate(), SANDBOX_ACCESS_HOURS) }),
        environment,
        userId: (isRepurchase ? payerId : null) ?? row.userId ?? payerId ?? requestingUserId,
      })
      .where(and(eq(purchases.store, store), eq(purchases.transactionKey, transactionKey)))
      .returning();
    return updatedRow;
  });
  if (storedRow.state === 'confirmed') await transaction.acknowledgePurchase?.();
  return storedRow;
}

export async function listPurchases(context: ServerContext, userId: string): Promise<Purchase[]> {
  const rows = await context.database
    .select()
    .from(purchases)
    .where(eq(purchases.userId, userId))
    .orderBy(desc(purchases.purchasedAt));
  return rows.map((row) => formatPurchase(context, row, userId));
}

export async function isPackOwned(context: ServerContext, userId: string, packId: string): Promise<boolean> {
  return (await listPurchases(context, userId)).some(
    (purchase) => purchase.packId === packId && purchase.state === 'confirmed',
  );
}
