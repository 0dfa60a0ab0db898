import { getRelativePath, isZipped, type ExportedFile, type ExportJob } from '@/src/model/exportJob';
import type { CoreServices, Services } from '@/src/platform/services';
import {
  listFilesRecursively,
  resetShareDirectory,
  withCleanupOnFailure,
  withTemporaryPath,
} from '@/src/storage/files';
import { getExportFilesDirectory } from '@/src/storage/paths';
import { createSubtask, yieldIfDue, type TaskOptions } from '@/src/utils/tasks';

import { getExportBaseName } from './delivery/exportNames';
import { getRangeLabel } from './delivery/exportRanges';

function getDeliveryName(job: ExportJob): string {
  return [
    getExportBaseName(job.project, getRangeLabel(job.project, job)),
    job.splitBySection && 'Sections',
    job.mode === 'stems' ? 'Stems' : 'Mix',
    job.version > 1 && `v${job.version}`,
  ]
    .filter(Boolean)
    .join('_');
}

/** Zips `sourceDirectory` to `fileName` in the share directory and returns its path. */
export async function createSharedZip(
  { fileSystem, archiver }: CoreServices,
  sourceDirectory: string,
  fileName: string,
  task: TaskOptions,
): Promise<string> {
  const zipPath = `${await resetShareDirectory(fileSystem)}/${fileName}`;
  await withCleanupOnFailure(fileSystem, zipPath, () => archiver.createZip(sourceDirectory, zipPath, task));
  return zipPath;
}

/** Returns the path of the one file that shares `job`: its only mix, or a new zip. */
export async function prepareSharedFile(services: CoreServices, job: ExportJob, task: TaskOptions): Promise<string> {
  if (!isZipped(job)) return job.outputPaths[0];
  return createSharedZip(services, getExportFilesDirectory(job.id), `${getDeliveryName(job)}.zip`, task);
}

export function listChangedFiles(job: ExportJob): ExportedFile[] {
  return job.files.filter((file) => file.comparison === 'changed');
}

/** Returns the path of a new zip with only the files that differ from the job that `job` repeats. */
export function prepareChangedFiles(services: CoreServices, job: ExportJob, task: TaskOptions): Promise<string> {
  const { fileSystem } = services;
  return withTemporaryPath(fileSystem, async (directory) => {
    const paths = listChangedFiles(job).map(getRelativePath);
    for (const [index, path] of paths.entries()) {
      await yieldIfDue(task.signal);
      await fileSystem.cloneFile(`${getExportFilesDirectory(job.id)}/${path}`, `${directory}/${path}`);
      task.onProgress?.((index + 1) / (2 * paths.length));
    }
    return createSharedZip(services, directory, `${getDeliveryName(job)}_Changed.zip`, createSubtask(task, 1, 2));
  });
}

/** Copies the loose files of `job` to a directory that the user picks. Returns their number, or 0 if the user cancels. */
export async function saveExportFiles(
  { fileSystem, fileSharing }: Pick<Services, 'fileSystem' | 'fileSharing'>,
  job: ExportJob,
): Promise<number> {
  const directory = getExportFilesDirectory(job.id);
  const paths = (await listFilesRecursively(fileSystem, directory)).map((path) => `${directory}/${path}`);
  return (await fileSharing.saveFiles(paths, getDeliveryName(job))) ? paths.length : 0;
}
