import { useCallback } from 'react';

import { measureBucketPeaks, normalizePeaks, resizePeaks } from '@/src/dsp/peaks';
import type { Sample } from '@/src/model/sample';
import { PEAK_BUCKET_FRAMES } from '@/src/storage/samplePeaks';
import type { SampleRepository } from '@/src/storage/sampleRepository';

import { useApplication } from './useApplication';
import { useAsyncValue } from './useAsyncValue';

const OVERVIEW_LENGTH = 256;
const MAX_CACHE_SIZE = 1024;
const NO_PEAKS: number[] = [];

/** A sample's audio is immutable, so its overview never expires. */
const overviewsBySampleId = new Map<string, number[]>();

/** The peaks file is too coarse to draw a short sound, which is quick to read whole. */
function readDetailedPeaks(samples: SampleRepository, sample: Sample): Promise<Float32Array> {
  if (sample.frames >= (OVERVIEW_LENGTH / 2) * PEAK_BUCKET_FRAMES) return samples.readPeaks(sample);
  return samples.withAudio(sample, sample.sampleRate, async (source) =>
    measureBucketPeaks(await source.readFrames(0, source.frameCount), Math.ceil(source.frameCount / OVERVIEW_LENGTH)),
  );
}

async function loadOverview(samples: SampleRepository, sample: Sample): Promise<number[]> {
  let overview = overviewsBySampleId.get(sample.id);
  if (!overview) {
    overview = normalizePeaks(resizePeaks(await readDetailedPeaks(samples, sample), OVERVIEW_LENGTH));
    if (overviewsBySampleId.size >= MAX_CACHE_SIZE) overviewsBySampleId.clear();
    overviewsBySampleId.set(sample.id, overview);
  }
  return overview;
}

/** Returns the normalized peaks of the whole `sample`, for a thumbnail. Empty while loading or if it is unreadable. */
export function useSampleOverview(sample: Sample | undefined): number[] {
  const { samples } = useApplication().library;
  const { value, isPending } = useAsyncValue(
    useCallback(async () => (sample ? loadOverview(samples, sample) : NO_PEAKS), [samples, sample]),
  );
  return (isPending ? sample && overviewsBySampleId.get(sample.id) : value) ?? NO_PEAKS;
}
