import { z } from 'zod';

import type { KeyValueStore } from '@/src/platform/device';
import type { Billing } from '@/src/platform/online';
import { readStoredValue } from '@/src/storage/readStoredValue';

import { changeOrderState, createFakeOrder, createFakeReceipt, fakeOrderSchema, type FakeOrder } from './fakeOrder';

const LEDGER_KEY = 'chopwax.dev.orders';
const ledgerSchema = z.array(z.object({ order: fakeOrderSchema, isFinished: z.boolean() }));

/** Asks for the state of a new order, or of an existing one in `currentState`. Null cancels or changes nothing. */
export type OrderStatePrompt = (
  productId: string,
  currentState?: FakeOrder['state'],
) => Promise<FakeOrder['state'] | null>;

/** Billing whose outcomes are chosen on demand: at payment, and again for each open order at restore. */
export function createFakeBilling(keyValueStore: KeyValueStore, promptOrderState: OrderStatePrompt): Billing {
  const readLedger = async () => (await readStoredValue(keyValueStore, LEDGER_KEY, ledgerSchema)) ?? [];
  const writeLedger = (ledger: z.infer<typeof ledgerSchema>) =>
    keyValueStore.setItem(LEDGER_KEY, JSON.stringify(ledger));
  return {
    fetchPrices: async () => ({}),
    addReceiptListener() {},

    async requestPayment(productId, accountId) {
      const ledger = await readLedger();
      if (ledger.some(({ order }) => order.productId === productId && order.state === 'confirmed'))
        return 'alreadyOwned';
      const state = await promptOrderState(productId);
      if (!state) return 'cancelled';
      const order = createFakeOrder(productId, state, accountId);
      await writeLedger([...ledger, { order, isFinished: false }]);
      return createFakeReceipt(order);
    },

    listUnfinishedReceipts: async () =>
      (await readLedger()).flatMap(({ order, isFinished }) => (isFinished ? [] : createFakeReceipt(order))),

    async restoreReceipts() {
      const ledger = await readLedger();
      for (const entry of ledger.filter(({ order }) => order.state === 'pending' || order.state === 'confirmed')) {
        const state = await promptOrderState(entry.order.productId, entry.order.state);
        if (state) entry.order = changeOrderState(entry.order, state);
      }
      await writeLedger(ledger);
      return ledger.map(({ order }) => createFakeReceipt(order));
    },

    async finishPurchase({ token }) {
      const ledger = await readLedger();
      await writeLedger(
        ledger.map((entry) => (token.includes(entry.order.orderId) ? { ...entry, isFinished: true } : entry)),
      );
    },
  };
}
