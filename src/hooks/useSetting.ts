import { runAction } from '@/src/components/dialogs/dialogs';
import type { Settings } from '@/src/settings/settingsStore';

import { useApplication } from './useApplication';
import { useStore } from './useStore';

/** Returns a setting and its setter, which shows an error if the value cannot be stored. */
export function useSetting<Name extends keyof Settings>(name: Name): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings } = useApplication();
  return [
    useStore(settings, (state) => state[name]),
    (value) => void runAction('Couldn’t save this setting', () => settings.updateSettings({ [name]: value })),
  ];
}
