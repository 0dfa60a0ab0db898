import { getExportBaseName } from '@/src/export/exportOutputs';
import type { ExportJob } from '@/src/model/exportJob';
import type { CoreServices, Services } from '@/src/platform/services';
import { resetShareDirectory } from '@/src/storage/files';
import { getExportFilesDirectory } from '@/src/storage/paths';
import { throwIfAborted, type TaskOptions } from '@/src/utils/tasks';

function getDeliveryName(job: ExportJob): string {
  return `${getExportBaseName(job.project)}_${job.mode === 'stems' ? 'Stems' : 'Mix'}`;
}

/** Returns the path of the one file that shares `job`: the mix, or a new zip of the stems. */
export async function prepareSharedFile(
  { fileSystem, archiver }: CoreServices,
  job: ExportJob,
  task: TaskOptions,
): Promise<string> {
  if (job.mode === 'mix') return job.outputPaths[0];
  const zipPath = `${await resetShareDirectory(fileSystem)}/${getDeliveryName(job)}.zip`;
  try {
    await archiver.createZip(getExportFilesDirectory(job.id), zipPath, task);
  } catch (error) {
    await fileSystem.deletePath(zipPath);
    throwIfAborted(task.signal);
    throw error;
  }
  return zipPath;
}

/** Copies the loose files of `job` to a directory that the user picks. Resolves with false if the user cancels. */
export async function saveExportFiles({ fileSystem, fileSharing }: Services, job: ExportJob): Promise<boolean> {
  const directory = getExportFilesDirectory(job.id);
  const paths = (await fileSystem.listDirectory(directory)).map(({ name }) => `${directory}/${name}`);
  return fileSharing.saveFiles(paths.sort(), getDeliveryName(job));
}
