import { useApplication } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import type { Settings } from '@/src/settings/settingsStore';

import { runAction } from './dialogs/dialogs';

/** Returns a setting and its setter, which shows an error if the value cannot be stored. */
export function useSetting<Name extends keyof Settings>(name: Name): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useApplication();
  return [
    useStore(settings, (state) => state[name]),
    (value) => void runAction('Couldn’t save this setting', () => settings.updateSettings({ [name]: value })),
  ];
}
