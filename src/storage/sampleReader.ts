import {
  findLevelRepair,
  MAX_PLAUSIBLE_PEAK,
  repairSource,
  repairValues,
  type LevelRepair,
} from '@/src/dsp/levelRepair';
import type { PcmSource } from '@/src/dsp/pcm';
import { measurePeak } from '@/src/dsp/peaks';
import { getResampledFrameCount, resampleSource } from '@/src/dsp/resample';
import type { Sample } from '@/src/model/sample';
import type { FileSystem } from '@/src/platform/fileSystem';
import { reportUnexpectedError, UserError } from '@/src/utils/errors';
import { createSerialQueue, withResource } from '@/src/utils/tasks';

import { createAudioFileCache, type AudioFileCache } from './audioFileCache';
import { openStoredAudio, writeWavFile, type StoredAudio } from './audioFiles';
import { createUnavailableError } from './manifests';
import { getConvertedAudioPath } from './paths';
import { measureSourcePeaks, readPeaksFile, writePeaksFile } from './samplePeaks';

type SourceOperation<Result> = (source: PcmSource) => Promise<Result>;

/** Reads the files of stored samples. Each method rejects with a `UserError` unless the sample's audio is complete. */
export interface SampleReader {
  /** Holds the converted and the stretched audio. */
  audioCache: AudioFileCache;
  /** Opens the audio at `sampleRate`. A conversion runs once and is kept on disk. */
  withAudio<Result>(sample: Sample, sampleRate: number, operation: SourceOperation<Result>): Promise<Result>;
  /** Reads only the header. The error names `padLabel`, if given. */
  verifyAudio(sample: Sample, padLabel?: string): Promise<void>;
  /** Returns the peak magnitude of every `PEAK_BUCKET_FRAMES` frames. An incomplete peaks file is written again. */
  readPeaks(sample: Sample): Promise<Float32Array>;
}

export function createSampleFileError(fault: 'missing' | 'corrupt', description: string): UserError {
  return new UserError(
    `${fault}-sample`,
    `The sound file of ${description} is ${fault === 'corrupt' ? 'damaged' : 'missing'}. Import it again or clear the pad.`,
  );
}

export function createSampleReader(fileSystem: FileSystem): SampleReader {
  const audioCache = createAudioFileCache(fileSystem);
  const enqueuePeaksRebuild = createSerialQueue();
  const levelRepairs = new Map<string, LevelRepair | null>();

  async function openOriginal({ name, filePath, frames }: Sample, padLabel?: string): Promise<StoredAudio> {
    const audio = await openStoredAudio(fileSystem, filePath, frames).catch((cause: unknown) => {
      throw createUnavailableError(`“${name}”`, cause);
    });
    if (typeof audio !== 'string') return audio;
    throw createSampleFileError(audio, padLabel ? `“${name}” on pad ${padLabel}` : `“${name}”`);
  }

  const withOriginal = <Result>(sample: Sample, operation: SourceOperation<Result>) =>
    withResource(openOriginal(sample), ({ source }) => operation(source));

  async function rebuildPeaks(sample: Sample): Promise<Float32Array> {
    const peaks = await withOriginal(sample, measureSourcePeaks);
    await writePeaksFile(fileSystem, sample, peaks).catch(reportUnexpectedError);
    return peaks;
  }

  async function readStoredPeaks(sample: Sample): Promise<Float32Array> {
    return (
      (await readPeaksFile(fileSystem, sample)) ??
      enqueuePeaksRebuild(async () => (await readPeaksFile(fileSystem, sample)) ?? rebuildPeaks(sample))
    );
  }

  /** Version 1.0 stored float audio without a repair. Such a file stays as it is and is repaired while it is read. */
  async function getLevelRepair(sample: Sample): Promise<LevelRepair | null> {
    if (!levelRepairs.has(sample.id)) {
      const isPlausible = measurePeak(await readStoredPeaks(sample)) <= MAX_PLAUSIBLE_PEAK;
      levelRepairs.set(sample.id, isPlausible ? null : await withOriginal(sample, findLevelRepair));
    }
    return levelRepairs.get(sample.id) ?? null;
  }

  function withAudio<Result>(sample: Sample, sampleRate: number, operation: SourceOperation<Result>): Promise<Result> {
    return withOriginal(sample, async (original) => {
      const repair = original.bitDepth === 32 && (await getLevelRepair(sample));
      const source = repair ? repairSource(original, repair) : original;
      if (sampleRate === sample.sampleRate) return operation(source);
      // A stored conversion may predate the repair.
      if (repair) return operation(resampleSource(source, sampleRate));
      return audioCache.withFile(
        {
          path: getConvertedAudioPath(sample.id, sampleRate),
          frameCount: getResampledFrameCount(sample.frames, sample.sampleRate, sampleRate),
          writeFile: (path) => writeWavFile(fileSystem, path, resampleSource(source, sampleRate)),
        },
        operation,
      );
    });
  }

  return {
    audioCache,
    withAudio,
    verifyAudio: async (sample, padLabel) => (await openOriginal(sample, padLabel)).close(),
    async readPeaks(sample) {
      const peaks = await readStoredPeaks(sample);
      const repair = measurePeak(peaks) > MAX_PLAUSIBLE_PEAK && (await getLevelRepair(sample));
      return repair ? repairValues(peaks, repair) : peaks;
    },
  };
}
