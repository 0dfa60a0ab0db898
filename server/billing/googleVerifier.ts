import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';

import { HttpError } from '../errors';
import type { ReceiptVerifiers, StoreTransaction } from './receiptVerifier';

/** Indexed by Google's `purchaseState`. */
const PURCHASE_STATES = ['confirmed', 'failed', 'pending'] as const;
const TEST_PURCHASE_TYPE = 0;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const REQUEST_TIMEOUT_MS = 8000;

interface GoogleOptions extends Omit<androidpublisher_v3.Options, 'version'> {
  /** Required, because the client's default credentials query a metadata server. */
  auth: NonNullable<androidpublisher_v3.Options['auth']>;
}

export function createGoogleVerifier(packageName: string, options: GoogleOptions): ReceiptVerifiers['google'] {
  const { products, voidedpurchases } = androidpublisher({
    version: 'v3',
    timeout: REQUEST_TIMEOUT_MS,
    ...options,
  }).purchases;

  async function findTransaction(productId: string, token: string): Promise<StoreTransaction | null> {
    const reportedAt = new Date();
    const parameters = { packageName, productId, token };
    const response = await products
      .get(parameters)
      .catch((error: { status: number }) =>
        UNKNOWN_TOKEN_STATUSES.includes(error.status) ? null : Promise.reject(error),
      );
    if (!response) return null;
    const { data } = response;

    async function acknowledgePurchase(): Promise<void> {
      try {
        await products.acknowledge({ ...parameters, requestBody: {} });
      } catch (error) {
        // A concurrent request, or the app itself, may have acknowledged first.
        if ((await products.get(parameters)).data.acknowledgementState !== 1) throw error;
      }
    }

    return {
      transactionKey: token,
      orderId: data.orderId ?? '',
      productId: data.productId ?? productId,
      state: PURCHASE_STATES[data.purchaseState ?? -1] ?? 'failed',
      environment: data.purchaseType === TEST_PURCHASE_TYPE ? 'sandbox' : 'production',
      accountId: data.obfuscatedExternalAccountId ?? null,
      purchasedAt: data.purchaseTimeMillis ? new Date(Number(data.purchaseTimeMillis)) : reportedAt,
      reportedAt,
      acknowledgePurchase: data.acknowledgementState === 1 ? undefined : acknowledgePurchase,
    };
  }

  return {
    findTransaction,

    async verifyReceipt(productId, token) {
      const transaction = /^\w[\w.-]+$/.test(token) ? await findTransaction(productId, token) : null;
      if (!transaction) throw new HttpError('invalid-receipt');
      return transaction;
    },

    async *listVoidedKeys() {
      let pageToken: string | undefined;
      do {
        const { data } = await voidedpurchases.list({ packageName, token: pageToken });
        yield (data.voidedPurchases ?? []).flatMap(({ purchaseToken }) => purchaseToken ?? []);
        pageToken = data.tokenPagination?.nextPageToken ?? undefined;
      } while (pageToken);
    },
  };
}
