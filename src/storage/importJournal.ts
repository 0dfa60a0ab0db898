import { getSampleIds, type Kit } from '@/src/model/kit';
import type { FileSystem } from '@/src/platform/fileSystem';
import { getBaseName } from '@/src/utils/fileNames';
import { mapInBatches } from '@/src/utils/tasks';
import { createUuid } from '@/src/utils/uuid';

import type { Collection } from './collection';
import { listFilesRecursively } from './files';
import { deleteEntityDirectory } from './manifests';
import { getSampleDirectory, IMPORTS_DIRECTORY } from './paths';
import type { ProjectRepository } from './projectRepository';

/** Lists the samples of one unfinished import, as one empty file per sample id. */
export function createImportJournal(fileSystem: FileSystem) {
  const directory = `${IMPORTS_DIRECTORY}/${createUuid()}`;
  return {
    /** Call it before the sample is created. */
    addSampleId: (sampleId: string) => fileSystem.writeText(`${directory}/${sampleId}`, ''),
    deleteJournal: () => fileSystem.deletePath(directory),
  };
}

/** Returns the samples of the imports and slicings that have not finished. */
export async function listJournaledSampleIds(fileSystem: FileSystem): Promise<string[]> {
  return (await listFilesRecursively(fileSystem, IMPORTS_DIRECTORY)).map(getBaseName);
}

/**
 * Deletes the samples of the imports that a previous launch did not finish, unless a kit or project uses them or may
 * use them. Call it before the sample repository is opened.
 */
export async function rollBackUnfinishedImports(
  fileSystem: FileSystem,
  projects: ProjectRepository,
  kits: Collection<Kit>,
): Promise<void> {
  if ((await fileSystem.listDirectory(IMPORTS_DIRECTORY)).length === 0) return;
  await Promise.all([projects.loadAll(), kits.loadAll()]);
  if (projects.getState().readFailures.size + kits.getState().readFailures.size === 0) {
    const usedIds = new Set([
      ...getSampleIds([...kits.getState().items.values()]),
      ...[...projects.getState().items.values()].flatMap((summary) => summary.sampleIds),
    ]);
    const sampleIds = await listJournaledSampleIds(fileSystem);
    await mapInBatches(
      sampleIds.filter((id) => !usedIds.has(id)),
      (id) => deleteEntityDirectory(fileSystem, getSampleDirectory(id)),
    );
  }
  await fileSystem.deletePath(IMPORTS_DIRECTORY);
}
