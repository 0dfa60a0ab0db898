import { STARTER_ASSETS } from '@/assets/starter-kit';
import { installStarterKit } from '@/src/library/kits/starterKit';
import type { Kit } from '@/src/model/kit';

import { useApplication } from './useApplication';

/** Returns a function that resolves with the starter kit, installing its bundled sounds on first use. */
export function useStarterKit(): () => Promise<Kit> {
  const { library, services } = useApplication();
  return () => installStarterKit(library, (soundId) => services.assetReader.readAsset(STARTER_ASSETS[soundId]));
}
