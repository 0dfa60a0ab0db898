import { downmixToStereo, type PcmSource } from '@/src/dsp/pcm';
import { measureBucketPeaks } from '@/src/dsp/peaks';
import { resampleSource } from '@/src/dsp/resample';
import { createAudioFileError } from '@/src/formats/audio/openAudio';
import { MAX_SAMPLE_SECONDS } from '@/src/model/limits';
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

export type SampleFields = Pick<Sample, 'name' | 'source' | 'parentId'>;

/** The sample library. A sample's audio never changes; an edit creates a new sample. */
export interface SampleRepository extends Collection<Sample> {
  /** Stores `audio` as a new sample. A failure or cancellation leaves nothing behind. */
  createSample(fields: SampleFields, audio: PcmSource, task?: TaskOptions): Promise<Sample>;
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

export async function openSampleRepository(fileSystem: FileSystem): Promise<SampleRepository> {
  const collection = await openCollection(fileSystem, SAMPLES_DIRECTORY, sampleSchema);
  const pendingConversions = new Map<string, Promise<void>>();

  async function createSample(fields: SampleFields, audio: PcmSource, task: TaskOptions = {}): Promise<Sample> {
    if (audio.frameCount > MAX_SAMPLE_SECONDS * audio.sampleRate)
      throw createAudioFileError('audio-too-long', fields.name);
    const source = downmixToStereo(audio);
    const id = createUuid();
    const sample = sampleSchema.parse({
      ...fields,
      id,
      name: createName(fields.name),
      filePath: getSampleAudioPath(id),
      sampleRate: source.sampleRate,
      channels: source.channelCount,
      frames: source.frameCount,
      createdAt: new Date().toISOString(),
    });
    const peaks = new Float32Array(Math.ceil(source.frameCount / PEAK_BUCKET_FRAMES));
    try {
      await writeWavFile(fileSystem, sample.filePath, source, {
        ...task,
        onChunk: (channels, startFrame) =>
          peaks.set(measureBucketPeaks(channels, PEAK_BUCKET_FRAMES), startFrame / PEAK_BUCKET_FRAMES),
      });
      await writeFileBytes(fileSystem, getSamplePeaksPath(id), new Uint8Array(peaks.buffer));
      await collection.saveItem(id, sample);
    } catch (error) {
      await deleteEntityDirectory(fileSystem, getSampleDirectory(id));
      throw error;
    }
    return sample;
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
    return withAudioFile(fileSystem, { name: sample.name, path }, operation);
  }

  async function readPeaks(sampleId: string): Promise<Float32Array> {
    return new Float32Array(new Uint8Array(await readFileBytes(fileSystem, getSamplePeaksPath(sampleId))).buffer);
  }

  return { ...collection, createSample, withAudio, readPeaks };
}
