import { createExportRunner, type ExportRunner } from '@/src/export/exportRunner';
import type { HapticKind } from '@/src/platform/device';
import type { Services } from '@/src/platform/services';
import { openSettingsStore, type SettingsStore } from '@/src/settings/settingsStore';
import { openLibrary, type Library } from '@/src/storage/library';

import { openStorefront, type Storefront } from './storefront';

/** The state that lives as long as the app's process. */
export interface Application {
  services: Services;
  library: Library;
  settings: SettingsStore;
  exportRunner: ExportRunner;
  storefront: Storefront;
  /** Does nothing if the user has turned haptics off. */
  playHaptic(kind: HapticKind): void;
}

export async function openApplication(services: Services): Promise<Application> {
  const [library, settings] = await Promise.all([openLibrary(services), openSettingsStore(services.keyValueStore)]);
  return {
    services,
    library,
    settings,
    exportRunner: createExportRunner(library),
    storefront: await openStorefront(services, library),
    playHaptic(kind) {
      if (settings.getState().isHapticsEnabled) services.device.playHaptic(kind);
    },
  };
}
