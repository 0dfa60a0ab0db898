import type { ReadableStore } from '@/src/utils/store';

import type { KeyValueStore } from './device';

export interface SecretStore extends KeyValueStore {
  removeItem(key: string): Promise<void>;
}

export interface AuthorizationRequest {
  state: string;
  codeVerifier: string;
  redirectUri: string;
  /** Shows the sign-in page. Resolves with the parameters of the redirect, or null if the page was dismissed. */
  promptUser(): Promise<Record<string, string> | null>;
}

export interface AuthorizationBrowser {
  createRequest(authorizationEndpoint: string, clientId: string): Promise<AuthorizationRequest>;
}

export interface BillingReceipt {
  store: 'apple' | 'google';
  productId: string;
  token: string;
}

/** `deferred` is a payment that awaits approval and has no receipt yet. */
export type PaymentResult = BillingReceipt | 'cancelled' | 'deferred' | 'alreadyOwned';

/** The app store's billing. It connects on the first call that needs the store. */
export interface Billing {
  /** Returns the localized price text by product id. */
  fetchPrices(productIds: string[]): Promise<Record<string, string>>;
  requestPayment(productId: string, accountId: string): Promise<PaymentResult>;
  /** Returns the receipts for which `finishPurchase` has not been called. */
  listUnfinishedReceipts(): Promise<BillingReceipt[]>;
  /** Returns all receipts of the device's store account. It may ask for that account's password. */
  restoreReceipts(): Promise<BillingReceipt[]>;
  finishPurchase(receipt: BillingReceipt): Promise<void>;
  /** `listener` receives the receipts that arrive outside `requestPayment`. */
  addReceiptListener(listener: (receipt: BillingReceipt) => void): void;
}

export interface DownloadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(byteCount: number): void;
}

export class HttpStatusError extends Error {
  override readonly name = 'HttpStatusError';

  constructor(readonly status: number) {
    super(`The response has HTTP status ${status}`);
  }
}

export interface Downloader {
  /** Writes the response body to `path`. Throws `HttpStatusError` for an error. A failure may leave a partial file. */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<void>;
}

export interface CrashReporter {
  /** Never throws. A report that cannot be delivered is dropped. */
  recordError(error: Error): void;
}

/** The services that use the network. */
export interface OnlineServices {
  /** The API server's address. Undefined in a build without a store. */
  serverUrl: string | undefined;
  /** False only while the device is known to have no network. */
  connectivity: ReadableStore<boolean>;
  secretStore: SecretStore;
  authorizationBrowser: AuthorizationBrowser;
  billing: Billing;
  downloader: Downloader;
  crashReporter: CrashReporter;
}
