import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { requestConfirmation } from '../dialogs/dialogs';

interface DiscardConfirmationOptions {
  hasUnsavedEdits: boolean;
  /** While true, an attempt to leave with unsaved edits is ignored. */
  isSaving: boolean;
  title: string;
  message: string;
}

/** While `hasUnsavedEdits` is true, asks for confirmation before the screen is removed. */
export function useDiscardConfirmation({
  hasUnsavedEdits,
  isSaving,
  title,
  message,
}: DiscardConfirmationOptions): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    if (isSaving) return;
    const isConfirmed = await requestConfirmation({
      title,
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
