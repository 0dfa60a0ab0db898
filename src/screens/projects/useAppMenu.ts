import { router } from 'expo-router';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';

/** Returns the function that shows the menu of the Projects header. */
export function useAppMenu(openDemo: () => void): () => void {
  return () =>
    void showActionMenu('Chopwax', [
      { label: 'Open demo', icon: 'note', onSelect: openDemo },
      { label: 'Settings', icon: 'settings', onSelect: () => router.push('/settings') },
    ]);
}
