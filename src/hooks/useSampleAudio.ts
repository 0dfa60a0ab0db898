import { useCallback } from 'react';

import { loadSampleAudio, type SampleAudio } from '@/src/library/samples/sampleAudio';

import { useApplication } from './useApplication';
import { useAsyncValue } from './useAsyncValue';

/** Both fields are undefined while the sample loads. */
export function useSampleAudio(sampleId: string): { audio?: SampleAudio; error?: unknown } {
  const { samples } = useApplication().library;
  const { value, error, isPending } = useAsyncValue(
    useCallback(() => loadSampleAudio(samples, sampleId), [samples, sampleId]),
  );
  return isPending ? {} : { audio: value, error };
}
