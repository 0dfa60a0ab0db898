import { downmixToStereo } from '@/src/dsp/downmix';
import { findLevelRepair, MAX_PLAUSIBLE_PEAK, repairSource } from '@/src/dsp/levelRepair';
import type { PcmSource } from '@/src/dsp/pcm';
import { measurePeak } from '@/src/dsp/peaks';
import { createAudioFileError } from '@/src/formats/audio/openAudio';
import { MAX_SAMPLE_SECONDS } from '@/src/model/limits';
import { SAMPLE_MIGRATIONS } from '@/src/model/migrations';
import { createName } from '@/src/model/names';
import { getPadLabel, type Pad } from '@/src/model/pad';
import { sampleSchema, type Sample } from '@/src/model/sample';
import type { FileSystem } from '@/src/platform/fileSystem';
import type { TaskOptions } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

import { withAudioFile, writeWavFile } from './audioFiles';
import { openCollection, type Collection } from './collection';
import { createUnavailableError, deleteEntityDirectory } from './manifests';
import { getSampleAudioPath, getSampleDirectory, SAMPLES_DIRECTORY } from './paths';
import { addChunkPeaks, createPeakArray, measureSourcePeaks, writePeaksFile } from './samplePeaks';
import { createSampleReader, type SampleReader } from './sampleReader';

export type SampleFields = Pick<
  Sample,
  'name' | 'source' | 'parentId' | 'bpm' | 'isOneShot' | 'loop' | 'cutFrames' | 'chop'
>;

/** The sample library. A sample's audio never changes; an edit creates a new sample. */
export interface SampleRepository extends Collection<Sample>, SampleReader {
  /** Stores `audio` as a new sample. A failure or cancellation leaves nothing behind. */
  createSample(fields: SampleFields, audio: PcmSource, task?: TaskOptions, id?: string): Promise<Sample>;
  /**
   * Makes the mono or stereo WAV file at `path` the sample `id` without copying it. The file is moved last, so after a
   * failure it is still at `path` and the call can be repeated. Passing `knownPeaks` avoids reading the audio.
   */
  moveFileToSample(path: string, id: string, fields: SampleFields, knownPeaks?: Float32Array): Promise<Sample>;
  /** Loads the samples of `pads`. Rejects with a `UserError` that names a pad if its sample is `unavailable`. */
  loadPadSamples(pads: readonly Pad[]): Promise<void>;
  /** Marks the samples that `getIds` returns as in use, until the returned function is called. */
  retainSamples(getIds: () => readonly string[]): () => void;
  listRetainedIds(): string[];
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
  const retainers = new Set<() => readonly string[]>();

  async function saveMetadata(sample: Sample, peaks: Float32Array): Promise<void> {
    await writePeaksFile(fileSystem, sample, peaks);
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

  async function loadPadSamples(pads: readonly Pad[]): Promise<void> {
    await collection.loadItems(pads.flatMap((pad) => pad.layers.map((layer) => layer.sampleId)));
    const { readFailures } = collection.getState();
    const pad = pads.find(({ layers }) => layers.some(({ sampleId }) => readFailures.get(sampleId) === 'unavailable'));
    if (pad) throw createUnavailableError(`The sound of pad ${getPadLabel(pad.index)}`);
  }

  return {
    ...collection,
    ...createSampleReader(fileSystem),
    createSample,
    moveFileToSample,
    loadPadSamples,
    retainSamples(getIds) {
      retainers.add(getIds);
      return () => void retainers.delete(getIds);
    },
    listRetainedIds: () => [...retainers].flatMap((getIds) => getIds()),
  };
}
