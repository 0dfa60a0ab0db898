import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useApplication } from '@/src/hooks/useApplication';
import { useAsyncValue, type AsyncValue } from '@/src/hooks/useAsyncValue';
import { ignoreUnknownUsage } from '@/src/library/samples/sampleUsage';
import { listPastExportIds, listUnusedSamples, type UnusedSample } from '@/src/library/storage/freeStorage';
import { measureStorage, type StorageUsage } from '@/src/library/storage/measureStorage';
import { roundToMultiple } from '@/src/utils/math';

const PROGRESS_STEP = 0.05;

export interface StorageReport extends StorageUsage {
  pastExportIds: string[];
  /** Null while something that may use them cannot be opened. */
  unusedSamples: UnusedSample[] | null;
}

/** Measures the storage whenever the screen gains focus. */
export function useStorageReport(): AsyncValue<StorageReport> & { fraction: number } {
  const { library, exportRunner } = useApplication();
  const [fraction, setFraction] = useState(0);
  const report = useAsyncValue(
    useCallback(
      async (signal: AbortSignal) => ({
        ...(await measureStorage(library, {
          signal,
          onProgress: (value) => setFraction(roundToMultiple(value, PROGRESS_STEP)),
        })),
        pastExportIds: await listPastExportIds(library, exportRunner),
        unusedSamples: await listUnusedSamples(library).catch(ignoreUnknownUsage),
      }),
      [library, exportRunner],
    ),
  );
  useFocusEffect(report.reloadValue);
  return { ...report, fraction };
}
