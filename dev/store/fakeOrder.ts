import * as z from 'zod';

import { purchaseSchema, type Receipt } from '@/src/store/api/contract';

/** An order of the fake billing. Its receipt is the order as JSON, which only the fake verifier accepts. */
export const fakeOrderSchema = z.object({
  orderId: z.string(),
  productId: z.string(),
  accountId: z.string().nullable(),
  state: purchaseSchema.shape.state,
  purchasedAtMs: z.number(),
  reportedAtMs: z.number(),
});

export type FakeOrder = z.infer<typeof fakeOrderSchema>;

export function createFakeOrder(
  productId: string,
  state: FakeOrder['state'],
  accountId: string | null = null,
): FakeOrder {
  return {
    orderId: crypto.randomUUID(),
    productId,
    accountId,
    state,
    purchasedAtMs: Date.now(),
    reportedAtMs: Date.now(),
  };
}

export function changeOrderState(order: FakeOrder, state: FakeOrder['state']): FakeOrder {
  return { ...order, state, reportedAtMs: order.reportedAtMs + 1 };
}

export function createFakeReceipt(order: FakeOrder): Receipt {
  return { store: 'google', productId: order.productId, token: JSON.stringify(order) };
}
