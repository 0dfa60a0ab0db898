import {
  APIException,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
} from '@apple/app-store-server-library';

import { HttpError } from '../errors';
import type { ReceiptVerifiers, StoreTransaction } from './receiptVerifier';

/** App Review buys in the sandbox. Xcode and LocalTesting are excluded, because they skip signature checks. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];
const FALLBACK_STATUSES = [VerificationStatus.INVALID_ENVIRONMENT, VerificationStatus.INVALID_APP_IDENTIFIER];

interface AppleOptions {
  bundleId: string;
  appId: number;
  rootCertificate: Buffer;
  /** Checks certificate revocation with Apple. */
  hasOnlineChecks: boolean;
  createClient(environment: Environment): Pick<AppStoreServerAPIClient, 'getTransactionInfo'>;
}

export function createAppleVerifier({
  bundleId,
  appId,
  rootCertificate,
  hasOnlineChecks,
  createClient,
}: AppleOptions): ReceiptVerifiers['apple'] {
  const clients = ENVIRONMENTS.map(createClient);
  const verifiers = ENVIRONMENTS.map(
    (environment) => new SignedDataVerifier([rootCertificate], hasOnlineChecks, environment, bundleId, appId),
  );

  async function verifyPayload<Payload>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    for (const verifier of verifiers) {
      try {
        return await decodePayload(verifier);
      } catch (error) {
        if (
          !(error instanceof VerificationException) ||
          error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
        )
          throw error;
        if (!FALLBACK_STATUSES.includes(error.status)) break;
      }
    }
    throw new HttpError('invalid-receipt');
  }

  async function verifyTransaction(signedTransaction: string): Promise<StoreTransaction> {
    const payload = await verifyPayload((verifier) => verifier.verifyAndDecodeTransaction(signedTransaction));
    const { originalTransactionId, transactionId, productId, purchaseDate, signedDate } = payload;
    if (!originalTransactionId || !transactionId || !productId || !purchaseDate || !signedDate)
      throw new HttpError('invalid-receipt');
    return {
      transactionKey: originalTransactionId,
      orderId: transactionId,
      productId,
      state: payload.revocationDate === undefined ? 'confirmed' : 'refunded',
      environment: payload.environment === Environment.PRODUCTION ? 'production' : 'sandbox',
      accountId: payload.appAccountToken?.toLowerCase() ?? null,
      purchasedAt: new Date(purchaseDate),
      reportedAt: new Date(signedDate),
    };
  }

  return {
    verifyReceipt: (_productId, token) => verifyTransaction(token),

    // A repurchase after a refund keeps the original transaction id, under which Apple reports only that refund.
    async findTransaction(_productId, _transactionKey, orderId) {
      for (const client of clients) {
        try {
          const { signedTransactionInfo = '' } = await client.getTransactionInfo(orderId);
          return await verifyTransaction(signedTransactionInfo);
        } catch (error) {
          const statusCode = error instanceof APIException ? error.httpStatusCode : null;
          // Production answers 401 until the app has been released.
          if (statusCode !== 404 && !(statusCode === 401 && client === clients[0])) throw error;
        }
      }
      return null;
    },

    async verifyNotification(signedPayload) {
      const { data } = await verifyPayload((verifier) => verifier.verifyAndDecodeNotification(signedPayload));
      return data?.signedTransactionInfo ? verifyTransaction(data.signedTransactionInfo) : null;
    },
  };
}
