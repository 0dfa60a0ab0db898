import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useApplication } from '@/src/hooks/useApplication';
import { useAsyncValue, type AsyncValue } from '@/src/hooks/useAsyncValue';
import { ignoreUnknownUsage } from '@/src/library/samples/sampleUsage';
import { listPastExportIds, listUnusedSamples, type UnusedSample } from '@/src/library/storage/freeStorage';
import { measureStorage, type StorageUsage } from '@/src/library/storage/measureStorage';

export interface StorageReport extends StorageUsage {
  pastExportIds: string[];
  /** Null while something that may use them cannot be opened. */
  unusedSamples: UnusedSample[] | null;
}

/** Measures the storage whenever the screen gains focus. */
export function useStorageReport(): AsyncValue<StorageReport> {
  const { library, exportRunner } = useApplication();
  const report = useAsyncValue(
    useCallback(
      async (signal: AbortSignal) => ({
        ...(await measureStorage(library, signal)),
        pastExportIds: await listPastExportIds(library, exportRunner),
        unusedSamples: await listUnusedSamples(library).catch(ignoreUnknownUsage),
      }),
      [library, exportRunner],
    ),
  );
  useFocusEffect(report.reloadValue);
  return report;
}
