import { downmixToStereo } from '@/src/dsp/downmix';
import {
  findLevelRepair,
  MAX_PLAUSIBLE_PEAK,
  repairSource,
  repairValues,
  type LevelRepair,
} from '@/src/dsp/levelRepair';
import { forEachChunk, type PcmSource } from '@/src/dsp/pcm';
import { measureBucketPeaks, measurePeak } from '@/src/dsp/peaks';
import { resampleSource } from '@/src/dsp/resample';
import { createAudioFileError } from '@/src/formats/audio/openAudio';
import { MAX_SAMPLE_SECONDS } from '@/src/model/limits';
import { SAMPLE_MIGRATIONS } from '@/src/model/migrations';
import { createName } from '@/src/model/names';
import { sampleSchema, type Sample } from '@/src/model/sample';
import type { FileSystem } from '@/src/platform/fileSystem';
import { UserError } from '@/src/utils/errors';
import type { TaskOptions } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

import { withAudioFile, writeWavFile } from './audioFiles';
import { openCollection, type Collection } from './collection';
import { createFileAtomically, readFileBytes, writeFileBytes } from './files';
import { deleteEntityDirectory } from './manifests';
import {
  getConvertedAudioPath,
  getSampleAudioPath,
  getSampleDirectory,
  getSamplePeaksPath,
  SAMPLES_DIRECTORY,
} from './paths';

/** Frames per value of a sample's peaks file. */
export const PEAK_BUCKET_FRAMES = 128;

export type SampleFields = Pick<
  Sample,
  'name' | 'source' | 'parentId' | 'bpm' | 'isOneShot' | 'loop' | 'cutFrames' | 'chop'
>;

/** The sample library. A sample's audio never changes; an edit creates a new sample. */
export interface SampleRepository extends Collection<Sample> {
  /** Stores `audio` as a new sample. A failure or cancellation leaves nothing behind. */
  createSample(fields: SampleFields, audio: PcmSource, task?: TaskOptions, id?: string): Promise<Sample>;
  /**
   * Makes the mono or stereo WAV file at `path` the sample `id` without copying it. The file is moved last, so after a
   * failure it is still at `path` and the call can be repeated. Passing `knownPeaks` avoids reading the audio.
   */
  moveFileToSample(path: string, id: string, fields: SampleFields, knownPeaks?: Float32Array): Promise<Sample>;
  /** Opens the audio at `sampleRate`. A conversion runs once and is kept on disk. */
  withAudio<Result>(
    sample: Sample,
    sampleRate: number,
    operation: (source: PcmSource) => Promise<Result>,
  ): Promise<Result>;
  /** Returns the peak magnitude of every `PEAK_BUCKET_FRAMES` frames. */
  readPeaks(sampleId: string): Promise<Float32Array>;
}

export function createMissingSampleError(description: string): UserError {
  return new UserError(
    'missing-sample',
    `The sound file of ${description} is missing. Import it again or clear the pad.`,
  );
}

const getPeakCount = (frameCount: number) => Math.ceil(frameCount / PEAK_BUCKET_FRAMES);

export function createPeakArray(frameCount: number): Float32Array {
  return new Float32Array(getPeakCount(frameCount));
}

/** Adds the chunk at `startFrame` to `peaks`. Chunks must be added in order, and may end inside a bucket. */
export function addChunkPeaks(peaks: Float32Array, channels: readonly Float32Array[], startFrame: number): void {
  const nextBucket = getPeakCount(startFrame);
  const headFrameCount = nextBucket * PEAK_BUCKET_FRAMES - startFrame;
  if (headFrameCount > 0) {
    const headPeaks = channels.map((channel) => measurePeak(channel.subarray(0, headFrameCount)));
    peaks[nextBucket - 1] = Math.max(peaks[nextBucket - 1], ...headPeaks);
  }
  peaks.set(
    measureBucketPeaks(
      channels.map((channel) => channel.subarray(headFrameCount)),
      PEAK_BUCKET_FRAMES,
    ),
    nextBucket,
  );
}

async function measureSourcePeaks(source: PcmSource): Promise<Float32Array> {
  const peaks = createPeakArray(source.frameCount);
  await forEachChunk(source, {}, (channels, startFrame) => addChunkPeaks(peaks, channels, startFrame));
  return peaks;
}

function describeSample(id: string, fields: SampleFields, source: PcmSource): Sample {
  return sampleSchema.parse({
    ...fields,
    id,
    name: createName(fields.name),
    filePath: getSampleAudioPath(id),
    sampleRate: source.sampleRate,
    channels: source.channelCount,
    frames: source.frameCount,
    createdAt: new Date().toISOString(),
  });
}

export async function openSampleRepository(fileSystem: FileSystem): Promise<SampleRepository> {
  const collection = await openCollection(fileSystem, SAMPLES_DIRECTORY, {
    migrations: SAMPLE_MIGRATIONS,
    schema: sampleSchema,
  });
  const pendingConversions = new Map<string, Promise<void>>();
  const levelRepairs = new Map<string, LevelRepair | null>();

  async function saveMetadata(sample: Sample, peaks: Float32Array): Promise<void> {
    const peakBytes = new Uint8Array(peaks.buffer, 0, getPeakCount(sample.frames) * peaks.BYTES_PER_ELEMENT);
    await writeFileBytes(fileSystem, getSamplePeaksPath(sample.id), peakBytes);
    await collection.saveItem(sample.id, sample);
  }

  async function createSample(
    fields: SampleFields,
    audio: PcmSource,
    task: TaskOptions = {},
    id = createUuid(),
  ): Promise<Sample> {
    if (audio.frameCount > MAX_SAMPLE_SECONDS * audio.sampleRate)
      throw createAudioFileError('audio-too-long', fields.name);
    const source = downmixToStereo(audio);
    const sample = describeSample(id, fields, source);
    const peaks = createPeakArray(source.frameCount);
    const writeAudio = (content: PcmSource) =>
      writeWavFile(fileSystem, sample.filePath, content, {
        ...task,
        onChunk: (channels, startFrame) => addChunkPeaks(peaks, channels, startFrame),
      });
    try {
      await writeAudio(source);
      const repair = measurePeak(peaks) > MAX_PLAUSIBLE_PEAK ? await findLevelRepair(source, task) : null;
      if (repair) await writeAudio(repairSource(source, repair));
      levelRepairs.set(id, null);
      await saveMetadata(sample, peaks);
    } catch (error) {
      await deleteEntityDirectory(fileSystem, getSampleDirectory(id));
      throw error;
    }
    return sample;
  }

  async function moveFileToSample(
    path: string,
    id: string,
    fields: SampleFields,
    knownPeaks?: Float32Array,
  ): Promise<Sample> {
    const { sample, peaks } = await withAudioFile(fileSystem, { name: fields.name, path }, async (source) => ({
      sample: describeSample(id, fields, source),
      peaks: knownPeaks ?? (await measureSourcePeaks(source)),
    }));
    // The first read deletes the directory of an interrupted attempt, so it must precede the writes.
    await collection.loadItems([id]);
    if (collection.getState().readFailures.get(id) === 'corrupt') await collection.deleteItem(id);
    await saveMetadata(sample, peaks);
    await fileSystem.moveFile(path, sample.filePath);
    return sample;
  }

  /** Version 1.0 stored float audio without a repair. Such a file stays as it is and is repaired while it is read. */
  async function getLevelRepair(sampleId: string): Promise<LevelRepair | null> {
    const sample = collection.getState().items.get(sampleId);
    if (sample && !levelRepairs.has(sampleId) && (await fileSystem.hasFile(getSamplePeaksPath(sampleId)))) {
      const isPlausible = measurePeak(await readStoredPeaks(sampleId)) <= MAX_PLAUSIBLE_PEAK;
      const file = { name: sample.name, path: sample.filePath };
      levelRepairs.set(sampleId, isPlausible ? null : await withAudioFile(fileSystem, file, findLevelRepair));
    }
    return levelRepairs.get(sampleId) ?? null;
  }

  async function convertAudio(sample: Sample, sampleRate: number, path: string): Promise<void> {
    if (await fileSystem.hasFile(path)) return;
    await withAudio(sample, sample.sampleRate, (source) =>
      createFileAtomically(fileSystem, path, (temporaryPath) =>
        writeWavFile(fileSystem, temporaryPath, resampleSource(source, sampleRate)),
      ),
    );
  }

  async function withAudio<Result>(
    sample: Sample,
    sampleRate: number,
    operation: (source: PcmSource) => Promise<Result>,
  ): Promise<Result> {
    if (!(await fileSystem.hasFile(sample.filePath))) throw createMissingSampleError(`“${sample.name}”`);
    const path = sampleRate === sample.sampleRate ? sample.filePath : getConvertedAudioPath(sample.id, sampleRate);
    if (path !== sample.filePath && !pendingConversions.has(path)) {
      pendingConversions.set(
        path,
        convertAudio(sample, sampleRate, path).finally(() => pendingConversions.delete(path)),
      );
    }
    await pendingConversions.get(path);
    return withAudioFile(fileSystem, { name: sample.name, path }, async (source) => {
      const repair = source.bitDepth === 32 && (await getLevelRepair(sample.id));
      if (!repair) return operation(source);
      if (path === sample.filePath) return operation(repairSource(source, repair));
      // The stored conversion may predate the repair.
      return withAudio(sample, sample.sampleRate, (repaired) => operation(resampleSource(repaired, sampleRate)));
    });
  }

  async function readStoredPeaks(sampleId: string): Promise<Float32Array> {
    const { buffer, length } = new Uint8Array(await readFileBytes(fileSystem, getSamplePeaksPath(sampleId)));
    return new Float32Array(buffer, 0, Math.floor(length / Float32Array.BYTES_PER_ELEMENT));
  }

  async function readPeaks(sampleId: string): Promise<Float32Array> {
    const peaks = await readStoredPeaks(sampleId);
    const repair = measurePeak(peaks) > MAX_PLAUSIBLE_PEAK && (await getLevelRepair(sampleId));
    return repair ? repairValues(peaks, repair) : peaks;
  }

  return { ...collection, createSample, moveFileToSample, withAudio, readPeaks };
}
