import type { ReactNode } from 'react';

import { Dialog } from './Dialog';
import { presentDialog } from './dialogStack';

type Delivery = 'save' | 'share';

/** Asks how to deliver files that are ready. Resolves with null if the user cancels. */
export function chooseDelivery(
  title: string,
  message: string,
  shareLabel: string,
  details?: ReactNode,
): Promise<Delivery | null> {
  return presentDialog<Delivery>(
    (close) => (
      <Dialog
        title={title}
        message={message}
        buttons={[
          { label: 'Cancel', variant: 'secondary', onPress: () => close(null) },
          { label: 'Save to Files', variant: 'secondary', onPress: () => close('save') },
          { label: shareLabel, icon: 'share', onPress: () => close('share') },
        ]}
      >
        {details}
      </Dialog>
    ),
    'back-action',
  );
}
