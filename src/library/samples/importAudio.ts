import type { PcmSource } from '@/src/dsp/pcm';
import type { Sample } from '@/src/model/sample';
import type { FilePicker, PickedFile } from '@/src/platform/fileExchange';
import { withAudioFile } from '@/src/storage/audioFiles';
import { decodeAudioFile } from '@/src/storage/decodeAudioFile';
import { withTemporaryPath } from '@/src/storage/files';
import { createImportJournal } from '@/src/storage/importJournal';
import type { Library } from '@/src/storage/library';
import type { SampleFields } from '@/src/storage/sampleRepository';
import { UserError } from '@/src/utils/errors';
import { splitExtension } from '@/src/utils/fileNames';
import type { TaskOptions } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

/**
 * Stores the sound of `file` as a new sample, by default named after the file and with the source `imported`. WAV and
 * AIFF are streamed; other formats go through the platform's decoder.
 */
export async function importAudioFile(
  library: Library,
  file: PickedFile,
  task?: TaskOptions,
  fields?: Partial<SampleFields>,
  id?: string,
): Promise<Sample> {
  const storeAudio = (source: PcmSource) =>
    library.samples.createSample(
      { name: splitExtension(file.name).baseName, source: 'imported', ...fields },
      source,
      task,
      id,
    );
  try {
    return await withAudioFile(library.fileSystem, file, storeAudio);
  } catch (error) {
    if (!(error instanceof UserError && error.code === 'unknown-format')) throw error;
    return storeAudio(await decodeAudioFile(library, file, task?.signal));
  }
}

/** Lets the user pick files and passes temporary copies to `operation`. Resolves with undefined if the user cancels. */
export function withPickedFiles<Result>(
  { fileSystem, filePicker }: Pick<Library, 'fileSystem'> & { filePicker: FilePicker },
  allowsMultiple: boolean,
  operation: (files: PickedFile[]) => Promise<Result>,
): Promise<Result | undefined> {
  return withTemporaryPath(fileSystem, async (targetDirectory) => {
    const files = await filePicker.pickFiles({ targetDirectory, allowsMultiple });
    return files.length > 0 ? operation(files) : undefined;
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
