import * as z from 'zod';

import type { KeyValueStore } from '@/src/platform/device';
import type { Billing } from '@/src/platform/online';
import { readStoredValue } from '@/src/storage/readStoredValue';

import { changeOrderState, createFakeOrder, createFakeReceipt, fakeOrderSchema, type FakeOrder } from './fakeOrder';

const TRANSACTIONS_KEY = 'chopwax.dev.orders';
const transactionsSchema = z.array(z.object({ order: fakeOrderSchema, isFinished: z.boolean() }));

/** Asks for the state of a new order, or of an existing one in `currentState`. Null cancels or changes nothing. */
export type OrderStatePrompt = (
  productId: string,
  currentState?: FakeOrder['state'],
) => Promise<FakeOrder['state'] | null>;

/** Billing whose outcomes are chosen on demand: at payment, and again for each open order at restore. */
export function createFakeBilling(keyValueStore: KeyValueStore, promptOrderState: OrderStatePrompt): Billing {
  const readTransactions = async () =>
    (await readStoredValue(keyValueStore, TRANSACTIONS_KEY, transactionsSchema)) ?? [];
  const writeTransactions = (transactions: z.infer<typeof transactionsSchema>) =>
    keyValueStore.setItem(TRANSACTIONS_KEY, JSON.stringify(transactions));
  return {
    fetchPrices: async () => ({}),
    addReceiptListener() {},

    async requestPayment(productId, accountId) {
      const transactions = await readTransactions();
      if (transactions.some(({ order }) => order.productId === productId && order.state === 'confirmed'))
        return 'alreadyOwned';
      const state = await promptOrderState(productId);
      if (!state) return 'cancelled';
      const order = createFakeOrder(productId, state, accountId);
      await writeTransactions([...transactions, { order, isFinished: false }]);
      return createFakeReceipt(order);
    },

    listUnfinishedReceipts: async () =>
      (await readTransactions()).flatMap(({ order, isFinished }) => (isFinished ? [] : createFakeReceipt(order))),

    async restoreReceipts() {
      const transactions = await readTransactions();
      for (const entry of transactions.filter(
        ({ order }) => order.state === 'pending' || order.state === 'confirmed',
      )) {
        const state = await promptOrderState(entry.order.productId, entry.order.state);
        if (state) entry.order = changeOrderState(entry.order, state);
      }
      await writeTransactions(transactions);
      return transactions.map(({ order }) => createFakeReceipt(order));
    },

    async finishPurchase({ token }) {
      const transactions = await readTransactions();
      await writeTransactions(
        transactions.map((entry) => (token.includes(entry.order.orderId) ? { ...entry, isFinished: true } : entry)),
      );
    },
  };
}
