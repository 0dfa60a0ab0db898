import { useCallback } from 'react';

import { loadSampleAudio, type SampleAudio } from '@/src/library/samples/sampleAudio';

import { useApplication } from './useApplication';
import { useAsyncValue } from './useAsyncValue';

/** `audio` and `error` are undefined while the sample loads. */
export function useSampleAudio(sampleId: string): { audio?: SampleAudio; error?: unknown; reloadAudio(): void } {
  const { samples } = useApplication().library;
  const {
    value,
    error,
    isPending,
    reloadValue: reloadAudio,
  } = useAsyncValue(useCallback(() => loadSampleAudio(samples, sampleId), [samples, sampleId]));
  return isPending ? { reloadAudio } : { audio: value, error, reloadAudio };
}
