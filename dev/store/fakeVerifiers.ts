import type { ReceiptVerifier, ReceiptVerifiers } from '@/server/billing/receiptVerifier';
import { HttpError } from '@/server/errors';

import { fakeOrderSchema } from './fakeOrder';

const fakeVerifier: ReceiptVerifier = {
  async verifyReceipt(_productId, token) {
    try {
      const { purchasedAtMs, reportedAtMs, ...order } = fakeOrderSchema.parse(JSON.parse(token));
      return {
        ...order,
        environment: 'production',
        transactionKey: order.orderId,
        purchasedAt: new Date(purchasedAtMs),
        reportedAt: new Date(reportedAtMs),
      };
    } catch (cause) {
      throw new HttpError('invalid-receipt', { cause });
    }
  },
  findTransaction: async () => null,
};

/** Accepts the receipts of the fake billing. It keeps no records, so a state changes only through a newer receipt. */
export const fakeVerifiers: ReceiptVerifiers = {
  apple: { ...fakeVerifier, verifyNotification: async () => null },
  google: { ...fakeVerifier, async *listVoidedKeys() {} },
};
