import { listUnfinishedTakeIds, recoverTakes } from '@/src/recording/storeTake';

import type { Application } from './application';

/** Runs after the first paint: loads the project list and finishes what the previous launch left incomplete. */
export async function runLaunchTasks({
  library,
  exportRunner,
}: Pick<Application, 'library' | 'exportRunner'>): Promise<void> {
  const [takeIds] = await Promise.all([listUnfinishedTakeIds(library), library.projects.loadAll()]);
  await exportRunner.recoverJobs();
  await library.kits.loadAll();
  await library.samples.loadAll();
  await recoverTakes(library, takeIds);
}
