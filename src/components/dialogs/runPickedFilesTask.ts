import type { FilePicker, PickedFile, PickOptions } from '@/src/platform/fileExchange';
import type { FileSystem } from '@/src/platform/fileSystem';
import { withCopiedFiles } from '@/src/storage/copyExternalFiles';
import type { TaskOptions } from '@/src/utils/tasks';

import { runTask } from './runTask';

/**
 * Lets the user pick files, then copies them and runs `operation` on the copies as one task with progress and Cancel.
 * Resolves with undefined if nothing is picked.
 */
export async function runPickedFilesTask<Result>(
  { fileSystem, filePicker }: { fileSystem: FileSystem; filePicker: FilePicker },
  { title, ...pickOptions }: PickOptions & { title: string },
  operation: (files: PickedFile[], task: TaskOptions) => Promise<Result>,
): Promise<Result | undefined> {
  const externalFiles = await filePicker.pickFiles(pickOptions);
  if (externalFiles.length === 0) return undefined;
  return runTask(title, (task) => withCopiedFiles(fileSystem, externalFiles, task, operation));
}
