import type { Sample } from '@/src/model/sample';
import type { FilePicker, PickedFile } from '@/src/platform/fileExchange';
import { withAudioFile } from '@/src/storage/audioFiles';
import { withTemporaryPath } from '@/src/storage/files';
import type { Library } from '@/src/storage/library';
import type { SampleFields } from '@/src/storage/sampleRepository';
import { splitExtension } from '@/src/utils/fileNames';
import type { TaskOptions } from '@/src/utils/tasks';

/** Stores a WAV or AIFF file as a new sample, by default named after the file and with the source `imported`. */
export function importAudioFile(
  library: Library,
  file: PickedFile,
  task?: TaskOptions,
  fields?: Partial<SampleFields>,
): Promise<Sample> {
  return withAudioFile(library.fileSystem, file, (source) =>
    library.samples.createSample(
      { name: splitExtension(file.name).baseName, source: 'imported', ...fields },
      source,
      task,
    ),
  );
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

/** Runs `operation` on a view of `library` whose new samples are deleted again if the operation fails or is cancelled. */
export async function withSampleRollback<Result>(
  library: Library,
  operation: (library: Library) => Promise<Result>,
): Promise<Result> {
  const createdIds: string[] = [];
  const createSample: Library['samples']['createSample'] = async (...parameters) => {
    const sample = await library.samples.createSample(...parameters);
    createdIds.push(sample.id);
    return sample;
  };
  try {
    return await operation({ ...library, samples: { ...library.samples, createSample } });
  } catch (error) {
    for (const id of createdIds) await library.samples.deleteItem(id);
    throw error;
  }
}
