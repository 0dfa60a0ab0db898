import { exportJobSchema, type ExportJob } from '@/src/model/exportJob';
import { kitSchema, type Kit } from '@/src/model/kit';
import { EXPORT_JOB_MIGRATIONS, KIT_MIGRATIONS } from '@/src/model/migrations';
import type { CoreServices } from '@/src/platform/services';

import { openCollection, type Collection } from './collection';
import { rollBackUnfinishedImports } from './importJournal';
import { EXPORTS_DIRECTORY, KITS_DIRECTORY, TEMPORARY_DIRECTORY } from './paths';
import { openProjectRepository, type ProjectRepository } from './projectRepository';
import { openSampleRepository, type SampleRepository } from './sampleRepository';

/** Everything that is stored on the device, with the services that read and write it. */
export interface Library extends CoreServices {
  projects: ProjectRepository;
  /** Kits outside any project. A project holds its own copies. */
  kits: Collection<Kit>;
  samples: SampleRepository;
  exportJobs: Collection<ExportJob>;
}

/** Deletes the temporary files and unfinished imports of the previous launch, and lists the stored entities. */
export async function openLibrary(services: CoreServices): Promise<Library> {
  const { fileSystem, audioBackend, audioDecoder, mp3Encoder, archiver } = services;
  const [projects, kits, exportJobs] = await Promise.all([
    openProjectRepository(fileSystem),
    openCollection(fileSystem, KITS_DIRECTORY, { migrations: KIT_MIGRATIONS, schema: kitSchema }),
    openCollection(fileSystem, EXPORTS_DIRECTORY, { migrations: EXPORT_JOB_MIGRATIONS, schema: exportJobSchema }),
    fileSystem.deletePath(TEMPORARY_DIRECTORY),
  ]);
  await rollBackUnfinishedImports(fileSystem, projects, kits);
  const samples = await openSampleRepository(fileSystem);
  return { fileSystem, audioBackend, audioDecoder, mp3Encoder, archiver, projects, kits, samples, exportJobs };
}
