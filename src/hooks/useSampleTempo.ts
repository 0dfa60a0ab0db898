import { useCallback } from 'react';

import type { FrameRange } from '@/src/dsp/sampleEdit';
import { getLoopBpm, type LoopTempo } from '@/src/dsp/tempo';
import { findSampleTempo } from '@/src/library/samples/sampleTempo';
import type { Sample } from '@/src/model/sample';

import { useApplication } from './useApplication';
import { useAsyncValue } from './useAsyncValue';

interface SampleTempoOptions {
  /** The default is the whole sample. */
  range?: FrameRange;
  /** Takes precedence over the sample's own tempo. */
  bpm?: number;
}

/** Returns null for a one-shot, for unreadable audio, and until the first estimate for `sample` has finished. */
export function useSampleTempo(sample: Sample | undefined, { range, bpm }: SampleTempoOptions = {}): LoopTempo | null {
  const { samples } = useApplication().library;
  const { start = 0, end = sample?.frames ?? 0 } = range ?? {};
  const { value } = useAsyncValue(
    useCallback(
      async (signal: AbortSignal) =>
        sample && bpm === undefined
          ? { sampleId: sample.id, tempo: await findSampleTempo(samples, sample, { start, end }, { signal }) }
          : null,
      [samples, sample, start, end, bpm],
    ),
  );
  if (!sample) return null;
  if (bpm !== undefined) return { bpm, barCount: bpm / getLoopBpm(1, (end - start) / sample.sampleRate) };
  return value?.sampleId === sample.id ? value.tempo : null;
}
