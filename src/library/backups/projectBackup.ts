import { createSharedZip } from '@/src/export/deliverExport';
import type { PickedFile } from '@/src/platform/fileExchange';
import { ARCHIVE_MANIFEST_NAME } from '@/src/storage/archiveManifest';
import { withExtractedArchive } from '@/src/storage/extractArchive';
import { withTemporaryPath } from '@/src/storage/files';
import type { Library } from '@/src/storage/library';
import { sanitizeFileName } from '@/src/utils/fileNames';
import { createSubtask, throwIfAborted, type TaskOptions } from '@/src/utils/tasks';

import { addProject } from '../projects/manageProjects';
import { withSampleRollback } from '../samples/importAudio';
import { findUnpackedArchive, readUnpackedArchive, writeUnpackedArchive } from './unpackedArchive';

/** Writes the stored project and its samples to a `.chopwax` file in the share directory. */
export async function createProjectBackup(library: Library, projectId: string, task: TaskOptions = {}) {
  const song = await library.projects.loadSong(projectId);
  return withTemporaryPath(library.fileSystem, async (directory) => {
    const { missingSampleNames } = await writeUnpackedArchive(library, song, directory, createSubtask(task, 0, 2));
    const fileName = `${sanitizeFileName(song.project.name)}.chopwax`;
    return { path: await createSharedZip(library, directory, fileName, createSubtask(task, 1, 2)), missingSampleNames };
  });
}

/** Stores the backup as a new project with its own samples. A failure or cancellation leaves nothing behind. */
export function restoreProjectBackup(library: Library, file: PickedFile, task: TaskOptions = {}) {
  return withSampleRollback(library, async (transaction) => {
    const { song, missingSampleNames } = await withExtractedArchive(
      library,
      file,
      createSubtask(task, 0, 2),
      async (directory) => {
        const hasRootManifest = await library.fileSystem.hasFile(`${directory}/${ARCHIVE_MANIFEST_NAME}`);
        const subdirectory = hasRootManifest ? null : await findUnpackedArchive(library, directory);
        return readUnpackedArchive(transaction, subdirectory ?? directory, createSubtask(task, 1, 2));
      },
    );
    try {
      const storedSong = await addProject(library, song);
      throwIfAborted(task.signal);
      return { song: storedSong, missingSampleNames };
    } catch (error) {
      await library.projects.deleteProject(song.project.id);
      throw error;
    }
  });
}
