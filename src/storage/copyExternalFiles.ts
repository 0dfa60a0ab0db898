import { getPickedFilePath, type ExternalFile, type PickedFile } from '@/src/platform/fileExchange';
import type { FileSystem } from '@/src/platform/fileSystem';
import { UserError } from '@/src/utils/errors';
import { sumBy } from '@/src/utils/math';
import { createSubtask, yieldIfDue, type TaskOptions } from '@/src/utils/tasks';
import { formatByteCount } from '@/src/utils/text';

import { withTemporaryPath } from './files';

/** Passes temporary copies of `externalFiles` to `operation`. The copying is the first half of `task`. */
export async function withCopiedFiles<Result>(
  fileSystem: FileSystem,
  externalFiles: readonly ExternalFile[],
  task: TaskOptions,
  operation: (files: PickedFile[], task: TaskOptions) => Promise<Result>,
): Promise<Result> {
  const byteCount = sumBy(externalFiles, (file) => file.byteCount);
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (byteCount > freeByteCount) {
    throw new UserError(
      'insufficient-storage',
      `What you chose needs at least ${formatByteCount(byteCount)}, and this device has ${formatByteCount(freeByteCount)} free.`,
    );
  }
  return withTemporaryPath(fileSystem, async (directory) => {
    const files: PickedFile[] = [];
    for (const [index, { relativePath: name, copyTo }] of externalFiles.entries()) {
      await yieldIfDue(task.signal);
      const subtask = createSubtask(createSubtask(task, 0, 2), index, externalFiles.length);
      const path = getPickedFilePath(directory, index, name);
      await copyTo(path, subtask);
      subtask.onProgress?.(1);
      files.push({ name, path });
    }
    return operation(files, createSubtask(task, 1, 2));
  });
}
