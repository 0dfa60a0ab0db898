import { useState } from 'react';

import { requestConfirmation, runAction } from '@/src/components/dialogs/dialogs';
import { showToast } from '@/src/components/Toast';
import { useStorefront } from '@/src/hooks/useStorefront';
import { formatCount } from '@/src/utils/text';

type PendingAction = 'restore' | 'delete';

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
        const packIds = new Set(
          purchases.getState().records?.flatMap(({ packId, state }) => (state === 'confirmed' ? packId : [])),
        );
        showToast(packIds.size > 0 ? `${formatCount(packIds.size, 'pack')} restored` : 'No purchases to restore');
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
