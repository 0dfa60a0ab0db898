import type { ReactNode } from 'react';

import { Dialog } from '@/src/components/dialogs/Dialog';
import { presentDialog } from '@/src/components/dialogs/dialogStack';

/** Shows a dialog whose controls take effect at once, so its only button is Done. */
export function showPanel(title: string, content: ReactNode): void {
  void presentDialog((close) => (
    <Dialog title={title} buttons={[{ label: 'Done', onPress: () => close(null) }]}>
      {content}
    </Dialog>
  ));
}
