import { formatByteCount } from '@/src/utils/text';

import { requestConfirmation } from './dialogs';

export function confirmLowStorage(freeByteCount: number, confirmLabel: string): Promise<boolean> {
  return requestConfirmation({
    title: 'Storage is almost full',
    message: `Only ${formatByteCount(freeByteCount)} is free on this device.`,
    confirmLabel,
  });
}
