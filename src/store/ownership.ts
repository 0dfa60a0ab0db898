import type { Pack, Purchase } from './api/contract';

export interface PurchasesState {
  /** The server's records for the signed-in user, newest first. Null until they are loaded. */
  records: Purchase[] | null;
  /** Products that are paid for, but whose receipt the server has not answered yet. */
  unverifiedProductIds: string[];
  /** By product id, the time in milliseconds until which a payment may still be approved. */
  approvalDeadlines: Partial<Record<string, number>>;
  /** The pack whose payment is in progress. */
  buyingPackId: string | null;
  /** The failure of the last synchronization, or null. */
  error: unknown;
}

export type Ownership = 'owned' | 'processing' | 'refunded' | 'none';

export function getOwnership(state: PurchasesState, pack: Pick<Pack, 'id' | 'productId'>): Ownership {
  const hasRecord = (expectedState: Purchase['state']) =>
    state.records?.some((record) => record.packId === pack.id && record.state === expectedState);
  if (hasRecord('confirmed')) return 'owned';
  const isAwaitingApproval = (state.approvalDeadlines[pack.productId] ?? 0) > Date.now();
  if (hasRecord('pending') || isAwaitingApproval || state.unverifiedProductIds.includes(pack.productId))
    return 'processing';
  return hasRecord('refunded') ? 'refunded' : 'none';
}
