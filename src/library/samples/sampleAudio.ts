import type { PcmSource } from '@/src/dsp/pcm';
import { createPeakPyramid, measurePyramidPeak, type PeakPyramid } from '@/src/dsp/peakPyramid';
import { measurePeak } from '@/src/dsp/peaks';
import type { FrameRange } from '@/src/dsp/sampleEdit';
import type { Sample } from '@/src/model/sample';
import { createUnavailableError } from '@/src/storage/manifests';
import { PEAK_BUCKET_FRAMES } from '@/src/storage/samplePeaks';
import type { SampleRepository } from '@/src/storage/sampleRepository';
import { UserError } from '@/src/utils/errors';

/** A stored sample, ready to draw and audition. */
export interface SampleAudio {
  sample: Sample;
  /** Opens the file for each read, so it needs no closing. Use `withAudio` to read a whole sample. */
  source: PcmSource;
  pyramid: PeakPyramid;
}

export async function loadSampleAudio(samples: SampleRepository, sampleId: string): Promise<SampleAudio> {
  await samples.loadItems([sampleId]);
  const { items, readFailures } = samples.getState();
  if (readFailures.get(sampleId) === 'unavailable') throw createUnavailableError('This sample');
  const sample = items.get(sampleId);
  if (!sample) throw new UserError('unknown-sample', 'This sample is no longer in your library.');
  const format = await samples.withAudio(sample, sample.sampleRate, async (source) => source);
  return {
    sample,
    source: {
      ...format,
      readFrames: (startFrame, frameCount) =>
        samples.withAudio(sample, sample.sampleRate, (source) => source.readFrames(startFrame, frameCount)),
    },
    pyramid: createPeakPyramid(await samples.readPeaks(sample), PEAK_BUCKET_FRAMES),
  };
}

/** Returns the exact peak of a range. Only the partial buckets at its two ends are read from the audio file. */
export async function measureRangePeak({ source, pyramid }: SampleAudio, { start, end }: FrameRange): Promise<number> {
  const { bucketFrames } = pyramid;
  const innerStart = Math.min(end, Math.ceil(start / bucketFrames) * bucketFrames);
  const innerEnd = Math.max(innerStart, Math.floor(end / bucketFrames) * bucketFrames);
  const edgeChannels = [
    ...(start < innerStart ? await source.readFrames(start, innerStart - start) : []),
    ...(innerEnd < end ? await source.readFrames(innerEnd, end - innerEnd) : []),
  ];
  const innerPeak = innerStart < innerEnd ? measurePyramidPeak(pyramid, innerStart, innerEnd) : 0;
  return Math.max(innerPeak, ...edgeChannels.map((channel) => measurePeak(channel)));
}
