import { useState } from 'react';

import { requestConfirmation, runAction } from '@/src/components/dialogs/dialogs';
import { showToast } from '@/src/components/Toast';
import { useStorefront } from '@/src/hooks/useStorefront';
import type { Purchase } from '@/src/store/api/contract';
import { formatCount } from '@/src/utils/text';

type PendingAction = 'restore' | 'delete';

function describeRestore(records: readonly Purchase[]): string {
  const packIds = new Set(records.flatMap(({ packId, state }) => (state === 'confirmed' ? packId : [])));
  if (packIds.size > 0) return `${formatCount(packIds.size, 'pack')} restored`;
  return records.some(({ state }) => state === 'pending')
    ? 'Your payment is still processing'
    : 'No purchases to restore';
}

export function useAccountActions() {
  const { session, purchases } = useStorefront();
  const [pendingAction, setPendingAction] = useState<PendingAction | null>(null);

  async function runPendingAction(name: PendingAction, errorTitle: string, action: () => Promise<void>) {
    setPendingAction(name);
    await runAction(errorTitle, action);
    setPendingAction(null);
  }

  return {
    pendingAction,
    signOut: () => runAction('Couldn’t sign out', session.signOut),

    restorePurchases: () =>
      runPendingAction('restore', 'Couldn’t restore everything', async () => {
        await purchases.restorePurchases();
        showToast(describeRestore(purchases.getState().records ?? []));
      }),

    async confirmDeletion() {
      const isConfirmed = await requestConfirmation({
        title: 'Delete your account?',
        message:
          'Your e-mail address is erased and all your devices are signed out. Projects and downloaded packs stay on this device.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await runPendingAction('delete', 'Couldn’t delete your account', async () => {
        await session.deleteAccount();
        showToast('Account deleted');
      });
    },
  };
}
