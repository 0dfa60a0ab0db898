import { router } from 'expo-router';

import { showActionMenu } from '@/src/components/dialogs/ActionMenu';

import { useProjectBackup } from './useProjectBackup';

/** Returns the function that shows the menu of the Projects header. */
export function useAppMenu(openDemo: () => void): () => void {
  const { restoreBackup } = useProjectBackup();
  return () =>
    void showActionMenu('Chopwax', [
      { label: 'Open demo', icon: 'note', onSelect: openDemo },
      { label: 'Restore backup', icon: 'archive', onSelect: restoreBackup },
      { label: 'Settings', icon: 'settings', onSelect: () => router.push('/settings') },
    ]);
}
