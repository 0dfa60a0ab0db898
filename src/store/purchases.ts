import * as z from 'zod';

import type { KeyValueStore } from '@/src/platform/device';
import type { Billing, BillingReceipt } from '@/src/platform/online';
import { readStoredValue } from '@/src/storage/readStoredValue';
import { CancellationError, reportUnexpectedError, UserError } from '@/src/utils/errors';
import { createStore, patchState, type ReadableStore } from '@/src/utils/store';
import { createSerialQueue } from '@/src/utils/tasks';

import type { Session } from './account/session';
import type { ApiClient } from './api/apiClient';
import type { Pack, Purchase } from './api/contract';
import { createRequestError, hasErrorCode } from './api/requestErrors';
import { getOwnership, type Ownership, type PurchasesState } from './ownership';

/** An Ask to Buy request expires after a day. The App Store sends no event when one is declined. */
const APPROVAL_TIMEOUT_MS = 24 * 3600_000;
const DEADLINES_KEY = 'chopwax.approvalDeadlines';
const deadlinesSchema = z.record(z.string(), z.number());
const INITIAL_STATE: PurchasesState = {
  records: null,
  unverifiedProductIds: [],
  approvalDeadlines: {},
  buyingPackId: null,
  error: null,
};

export interface Purchases extends ReadableStore<PurchasesState> {
  /** Submits unfinished receipts and loads the records. It does nothing while signed out, and never rejects. */
  synchronizePurchases(): Promise<void>;
  /** Throws `CancellationError` if the user closes the payment sheet. An owned pack is not charged again. */
  buyPack(pack: Pack): Promise<Ownership>;
  restorePurchases(): Promise<void>;
}

export function createPurchases(
  api: ApiClient,
  session: Session,
  { billing, keyValueStore }: { billing: Billing; keyValueStore: KeyValueStore },
): Purchases {
  const store = createStore(INITIAL_STATE);
  const enqueueOperation = createSerialQueue();
  const getUserId = () => session.getState().user?.id;
  let operationUserId: string | undefined;
  let queuedSynchronization: Promise<void> | null = null;

  /** Runs operations one at a time, so that an older response never replaces a newer one. */
  function runExclusively<Result>(operation: (userId: string) => Promise<Result>): Promise<Result> {
    return enqueueOperation(async () => {
      operationUserId = getUserId();
      if (!operationUserId) throw createRequestError('unauthorized');
      return operation(operationUserId);
    });
  }

  /** Ignores the result of an operation whose user has signed out since it began. */
  function updateState(changes: Partial<PurchasesState>): void {
    if (operationUserId && operationUserId === getUserId()) patchState(store, changes);
  }

  function saveDeadlines(approvalDeadlines: PurchasesState['approvalDeadlines']): void {
    updateState({ approvalDeadlines });
    keyValueStore.setItem(DEADLINES_KEY, JSON.stringify(approvalDeadlines)).catch(reportUnexpectedError);
  }

  /** The app store keeps a receipt until the server has recorded it, so an interruption loses no purchase. */
  async function submitReceipt(receipt: BillingReceipt): Promise<Purchase> {
    const otherProductIds = store.getState().unverifiedProductIds.filter((id) => id !== receipt.productId);
    updateState({ unverifiedProductIds: [...otherProductIds, receipt.productId] });
    try {
      const record = await session.withAccessToken((accessToken) => api.submitReceipt(accessToken, receipt));
      const { records, approvalDeadlines } = store.getState();
      const otherRecords = (records ?? []).filter(
        ({ orderId, packId }) => orderId !== record.orderId || packId !== record.packId,
      );
      updateState({ records: [record, ...otherRecords], unverifiedProductIds: otherProductIds });
      saveDeadlines({ ...approvalDeadlines, [receipt.productId]: undefined });
      // A receipt that cannot be finished is submitted again by the next synchronization.
      if (record.state !== 'pending') await billing.finishPurchase(receipt).catch(reportUnexpectedError);
      return record;
    } catch (error) {
      if (isReceiptRejection(error)) updateState({ unverifiedProductIds: otherProductIds });
      throw error;
    }
  }

  async function restoreReceipts(receipts: BillingReceipt[]): Promise<void> {
    const { purchases: records, refusals } = await session.withAccessToken((accessToken) =>
      api.restorePurchases(accessToken, receipts),
    );
    updateState({ records, error: null });
    if (refusals.length > 0) throw new UserError(refusals[0].code, refusals[0].message);
  }

  async function loadPurchases(): Promise<void> {
    // Packs that were bought elsewhere are still listed on a device without billing.
    const receipts = (await billing.listUnfinishedReceipts().catch(reportUnexpectedError)) ?? [];
    updateState({
      error: null,
      unverifiedProductIds: receipts.map((receipt) => receipt.productId),
      approvalDeadlines: (await readStoredValue(keyValueStore, DEADLINES_KEY, deadlinesSchema)) ?? {},
    });
    // The records come first, so that a receipt that cannot be verified now hides no owned pack.
    const records = await session.withAccessToken(api.listPurchases);
    updateState({ records });
    for (const receipt of receipts)
      await submitReceipt(receipt).catch((error) => isReceiptRejection(error) || Promise.reject(error));
    // A pending payment that was abandoned has no receipt; only the server can learn its state.
    if (records.some((record) => record.state === 'pending')) await restoreReceipts([]);
  }

  async function payForPack(pack: Pack, userId: string): Promise<Ownership> {
    const getPackOwnership = () => getOwnership(store.getState(), pack);
    const isPaid = () => ['owned', 'processing'].includes(getPackOwnership());
    await loadPurchases();
    if (isPaid()) return getPackOwnership();

    const result = await billing.requestPayment(pack.productId, userId);
    if (result === 'cancelled') throw new CancellationError();
    if (result === 'alreadyOwned')
      await restoreReceipts((await billing.restoreReceipts()).filter(({ productId }) => productId === pack.productId));
    else if (result === 'deferred')
      saveDeadlines({ ...store.getState().approvalDeadlines, [pack.productId]: Date.now() + APPROVAL_TIMEOUT_MS });
    else {
      // A paid pack stays in processing while the server cannot be reached.
      const record = await submitReceipt(result).catch((error) =>
        isPaid() ? updateState({ error }) : Promise.reject(error),
      );
      if (record?.state === 'failed')
        throw new UserError('payment-failed', 'The payment didn’t go through, so you weren’t charged.');
    }
    return getPackOwnership();
  }

  function synchronizePurchases(): Promise<void> {
    return (queuedSynchronization ??= runExclusively(() => loadPurchases().catch((error) => updateState({ error })))
      .catch(reportUnexpectedError)
      .finally(() => (queuedSynchronization = null)));
  }

  session.subscribe(() => {
    if (getUserId()) return;
    store.setState(INITIAL_STATE);
    // The next user must not share a synchronization whose result will be ignored.
    queuedSynchronization = null;
  });
  billing.addReceiptListener((receipt) => runExclusively(() => submitReceipt(receipt)).catch(reportUnexpectedError));

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    synchronizePurchases,

    async buyPack(pack) {
      if (store.getState().buyingPackId !== null) throw new CancellationError();
      patchState(store, { buyingPackId: pack.id });
      return runExclusively((userId) => payForPack(pack, userId)).finally(() =>
        patchState(store, { buyingPackId: null }),
      );
    },

    restorePurchases: () =>
      runExclusively(async () => {
        const receipts = await billing.restoreReceipts();
        saveDeadlines({});
        await restoreReceipts(receipts);
      }),
  };
}

function isReceiptRejection(error: unknown): boolean {
  return hasErrorCode(error, 'receipt-claimed', 'invalid-receipt', 'invalid-request', 'not-found');
}
