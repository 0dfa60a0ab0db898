import { useDeferredValue, useEffect, useState } from 'react';

import { runAction } from '@/src/components/dialogs/dialogs';
import { useApplication } from '@/src/hooks/useApplication';
import { useStore } from '@/src/hooks/useStore';
import type { Sample } from '@/src/model/sample';
import type { CollectionState } from '@/src/storage/collection';

import { useImportSounds } from './useImportSounds';

/** Returns the stored samples and an import action that updates them once at its end, not once per file. */
export function useSampleListing() {
  const { samples } = useApplication().library;
  const importPickedSounds = useImportSounds();
  const [snapshot, setSnapshot] = useState<CollectionState<Sample> | null>(null);
  // The launch tasks load the samples last, and not at all if an earlier task fails.
  useEffect(() => void runAction('Couldn’t load your sounds', samples.loadAll), [samples]);

  function importSounds(): Promise<Sample[]> {
    setSnapshot(samples.getState());
    return importPickedSounds().finally(() => setSnapshot(null));
  }

  // An import mounts a screen of rows at once, which takes too long for a blocking render.
  return { listing: useDeferredValue(useStore(samples, (state) => snapshot ?? state)), importSounds };
}
