import type { Purchase } from '@/src/store/api/contract';

/** What an app store states about one purchase. */
export interface StoreTransaction {
  /** Identifies the purchase in its store, in every receipt and restore. */
  transactionKey: string;
  orderId: string;
  productId: string;
  state: Purchase['state'];
  /** A sandbox purchase, or a Google test purchase, was not paid for. */
  environment: 'production' | 'sandbox';
  /** The user id that the app attached to the purchase. */
  accountId: string | null;
  purchasedAt: Date;
  /** When the store made this statement. An older statement never replaces a newer one. */
  reportedAt: Date;
  /** Present while the store awaits notice that the purchase was granted. */
  acknowledgePurchase?(): Promise<void>;
}

export interface ReceiptVerifier {
  /** Throws the `invalid-receipt` error if the store did not issue `token`, and another error if it cannot tell. */
  verifyReceipt(productId: string, token: string): Promise<StoreTransaction>;
  /** Returns the present state of a purchase, or null if the store has no record of it. */
  findTransaction(productId: string, transactionKey: string, orderId: string): Promise<StoreTransaction | null>;
}

export interface ReceiptVerifiers {
  apple: ReceiptVerifier & {
    /** Returns the transaction of an App Store Server Notification, or null if it has none. */
    verifyNotification(signedPayload: string): Promise<StoreTransaction | null>;
  };
  google: ReceiptVerifier & {
    /** Yields pages of the transaction keys that were voided in the last 30 days. */
    listVoidedKeys(): AsyncIterable<string[]>;
  };
}
