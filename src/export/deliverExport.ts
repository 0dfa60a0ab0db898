import type { ExportJob } from '@/src/model/exportJob';
import type { CoreServices, Services } from '@/src/platform/services';
import { resetShareDirectory, withCleanupOnFailure } from '@/src/storage/files';
import { getExportFilesDirectory } from '@/src/storage/paths';
import type { TaskOptions } from '@/src/utils/tasks';

import { getExportBaseName } from './exportOutputs';

function getDeliveryName(job: ExportJob): string {
  return `${getExportBaseName(job.project)}_${job.mode === 'stems' ? 'Stems' : 'Mix'}`;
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

/** Returns the path of the one file that shares `job`: the mix, or a new zip of the stems. */
export async function prepareSharedFile(services: CoreServices, job: ExportJob, task: TaskOptions): Promise<string> {
  if (job.mode === 'mix') return job.outputPaths[0];
  return createSharedZip(services, getExportFilesDirectory(job.id), `${getDeliveryName(job)}.zip`, task);
}

/** Copies the loose files of `job` to a directory that the user picks. Resolves with false if the user cancels. */
export async function saveExportFiles({ fileSystem, fileSharing }: Services, job: ExportJob): Promise<boolean> {
  const directory = getExportFilesDirectory(job.id);
  const paths = (await fileSystem.listDirectory(directory)).map(({ name }) => `${directory}/${name}`);
  return fileSharing.saveFiles(paths.sort(), getDeliveryName(job));
}
