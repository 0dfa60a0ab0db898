import { router } from 'expo-router';

import { requestConfirmation } from '@/src/components/dialogs/dialogs';
import { useEditor } from '@/src/hooks/useEditor';
import { getUserMessage } from '@/src/utils/errors';

/** Returns the Back action of a project's tabs: it saves, and asks before leaving if the save fails. */
export function useCloseProject(): () => Promise<void> {
  const { autosave, transport } = useEditor();
  return async () => {
    transport.stopPlayback();
    const canLeave =
      (await autosave.flushChanges()) ||
      (await requestConfirmation({
        title: 'Your latest changes aren’t saved',
        message: getUserMessage(autosave.error.getState()),
        confirmLabel: 'Leave without saving',
        cancelLabel: 'Stay',
        isDestructive: true,
      }));
    if (canLeave) router.dismissTo('/');
  };
}
