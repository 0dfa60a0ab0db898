import type { Application } from './application';

/** Runs after the first paint: loads the project list and finishes what the previous launch left incomplete. */
export async function runLaunchTasks({ library, exportRunner }: Application): Promise<void> {
  await library.projects.loadAll();
  await exportRunner.recoverJobs();
  await library.kits.loadAll();
  await library.samples.loadAll();
}
