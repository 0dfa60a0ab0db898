import type { PcmSource } from '@/src/dsp/pcm';
import { identifyCompressedAudio } from '@/src/formats/audio/compressedAudio';
import { openAudio } from '@/src/formats/audio/openAudio';
import { readSampleMetadata } from '@/src/formats/audio/sampleMetadata';
import type { ByteSource } from '@/src/formats/bytes';
import type { Sample } from '@/src/model/sample';
import type { PickedFile } from '@/src/platform/fileExchange';
import { decodeAudioFile } from '@/src/storage/decodeAudioFile';
import { createImportJournal } from '@/src/storage/importJournal';
import type { Library } from '@/src/storage/library';
import type { SampleFields } from '@/src/storage/sampleRepository';
import { UserError } from '@/src/utils/errors';
import { splitExtension } from '@/src/utils/fileNames';
import { withResource, type TaskOptions } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

/** The share of an import's progress that listing the packets of a compressed file takes. */
const LISTING_SHARE = 0.2;

/** WAV and AIFF are read by the app; other formats go through the platform's decoder. */
async function openSound(
  library: Library,
  reader: ByteSource,
  fileName: string,
  task: TaskOptions,
): Promise<PcmSource> {
  try {
    return await openAudio(reader, fileName);
  } catch (error) {
    const isUnknown = error instanceof UserError && ['unknown-format', 'unsupported-encoding'].includes(error.code);
    const format = isUnknown && (await identifyCompressedAudio(reader));
    if (!format) throw error;
    return decodeAudioFile(library, reader, fileName, format, task);
  }
}

/**
 * Stores the sound of `file` as a new sample. Unless `fields` differ, it has the file's name, tempo, loop and markers,
 * and the source `imported`.
 */
export function importAudioFile(
  library: Library,
  file: PickedFile,
  { signal, onProgress }: TaskOptions = {},
  fields?: Partial<SampleFields>,
  id?: string,
): Promise<Sample> {
  return withResource(library.fileSystem.openReader(file.path), async (reader) => {
    let listedShare = 0;
    const audio = await openSound(library, reader, file.name, {
      signal,
      onProgress: (fraction) => onProgress?.((listedShare = fraction * LISTING_SHARE)),
    });
    const metadata = await readSampleMetadata(reader, audio.frameCount);
    return library.samples.createSample(
      { name: splitExtension(file.name).baseName, source: 'imported', ...metadata, ...fields },
      audio,
      { signal, onProgress: (fraction) => onProgress?.(listedShare + fraction * (1 - listedShare)) },
      id,
    );
  });
}

/**
 * Runs `operation` on a view of `library` whose new samples are deleted again if the operation fails or is cancelled.
 * If the process is killed, the next launch deletes those that no kit or project uses.
 */
export async function withSampleRollback<Result>(
  library: Library,
  operation: (library: Library) => Promise<Result>,
): Promise<Result> {
  const createdIds: string[] = [];
  const journal = createImportJournal(library.fileSystem);
  const createSample: Library['samples']['createSample'] = async (fields, audio, task, id = createUuid()) => {
    await journal.addSampleId(id);
    const sample = await library.samples.createSample(fields, audio, task, id);
    createdIds.push(sample.id);
    return sample;
  };
  try {
    return await operation({ ...library, samples: { ...library.samples, createSample } });
  } catch (error) {
    for (const id of createdIds) await library.samples.deleteItem(id);
    throw error;
  } finally {
    await journal.deleteJournal();
  }
}
