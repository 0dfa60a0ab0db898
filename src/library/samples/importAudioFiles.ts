import type { Sample } from '@/src/model/sample';
import type { PickedFile } from '@/src/platform/fileExchange';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import { createSubtask, type TaskOptions } from '@/src/utils/tasks';
import { compareNaturally } from '@/src/utils/text';

import { importAudioFile, withSampleRollback } from './importAudio';

export interface AudioImport {
  samples: Sample[];
  /** One message per file that was refused. */
  failures: string[];
}

/** Imports `files` in natural order. A refused file is skipped; a cancellation or a write error undoes the import. */
export function importAudioFiles(
  library: Library,
  files: readonly PickedFile[],
  task: TaskOptions,
): Promise<AudioImport> {
  const orderedFiles = [...files].sort((first, second) => compareNaturally(first.name, second.name));
  return withSampleRollback(library, async (transaction) => {
    const result: AudioImport = { samples: [], failures: [] };
    for (const [index, file] of orderedFiles.entries()) {
      try {
        result.samples.push(await importAudioFile(transaction, file, createSubtask(task, index, files.length)));
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
        result.failures.push(error.message);
      }
    }
    return result;
  });
}
