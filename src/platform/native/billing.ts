import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import { UserError } from '@/src/utils/errors';
import { createEmitter } from '@/src/utils/store';

import type { Billing, BillingReceipt, PaymentResult } from '../online';

const STORE = Platform.OS === 'ios' ? 'apple' : 'google';
const RESULTS_BY_ERROR_CODE: Partial<Record<string, PaymentResult>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'deferred',
  [ErrorCode.AlreadyOwned]: 'alreadyOwned',
};

interface BillingFailure {
  code?: string;
  message: string;
}

function createBillingError(cause: BillingFailure): UserError {
  const storeName = STORE === 'apple' ? 'The App Store' : 'Google Play';
  return new UserError('billing-failed', `${storeName} reported a problem: ${cause.message}`, { cause });
}

async function listUnfinishedPurchases(): Promise<Purchase[]> {
  if (STORE === 'apple') return getPendingTransactionsIOS();
  const purchases = await getAvailablePurchases();
  return purchases.filter((purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid));
}

export function createNativeBilling(): Billing {
  const purchasesByReceipt = new WeakMap<BillingReceipt, Purchase>();
  const unrequestedReceipts = createEmitter<BillingReceipt>();
  let payment: { productId: string; resolve(result: PaymentResult): void; reject(error: Error): void } | null = null;
  let isListening = false;

  function createReceipt(purchase: Purchase): BillingReceipt {
    const receipt = { store: STORE, productId: purchase.productId, token: purchase.purchaseToken ?? '' } as const;
    purchasesByReceipt.set(receipt, purchase);
    return receipt;
  }

  function handlePurchase(purchase: Purchase): void {
    if (payment?.productId === purchase.productId) payment.resolve(createReceipt(purchase));
    else unrequestedReceipts.emit(createReceipt(purchase));
  }

  function handleFailure(failure: BillingFailure): void {
    const result = RESULTS_BY_ERROR_CODE[failure.code ?? ''];
    if (result) payment?.resolve(result);
    else payment?.reject(new Error(failure.message));
  }

  async function withConnection<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (!isListening) {
      isListening = true;
      purchaseUpdatedListener(handlePurchase);
      purchaseErrorListener(handleFailure);
    }
    // initConnection returns at once while connected, and reconnects after Google Play has dropped the connection.
    return initConnection()
      .then(operation)
      .catch((cause: BillingFailure) => Promise.reject(createBillingError(cause)));
  }

  return {
    addReceiptListener: unrequestedReceipts.addListener,

    async fetchPrices(skus) {
      const products = await withConnection(() => fetchProducts({ skus, type: 'in-app' }));
      return Object.fromEntries((products ?? []).map((product) => [product.id, product.displayPrice]));
    },

    requestPayment: (productId, accountId) =>
      withConnection(
        () =>
          new Promise<PaymentResult>((resolve, reject) => {
            payment = { productId, resolve, reject };
            const apple = { sku: productId, appAccountToken: accountId };
            const google = { skus: [productId], obfuscatedAccountId: accountId };
            // iOS also returns the purchase, and emits no event for one that it has emitted before.
            requestPurchase({ type: 'in-app', request: { apple, google } }).then((result) => {
              const [purchase] = [result ?? []].flat();
              if (purchase) resolve(createReceipt(purchase));
            }, handleFailure);
          }),
      ).finally(() => (payment = null)),

    listUnfinishedReceipts: async () => (await withConnection(listUnfinishedPurchases)).map(createReceipt),

    async restoreReceipts() {
      const purchases = await withConnection(() => restorePurchases().then(() => getAvailablePurchases()));
      return purchases.map(createReceipt);
    },

    async finishPurchase(receipt) {
      const purchase = purchasesByReceipt.get(receipt);
      if (!purchase) throw new Error(`The receipt for ${receipt.productId} was not created by this adapter`);
      await withConnection(() => finishTransaction({ purchase, isConsumable: false }));
    },
  };
}
