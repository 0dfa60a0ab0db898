import { updateProject } from '@/src/edits/songEdits';
import { createName, createUniqueName } from '@/src/model/names';
import { copySong, createSong, type Song } from '@/src/model/song';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';

/** Stores `song` under a name that no other project has. */
export async function addProject({ projects }: Library, song: Song): Promise<Song> {
  await projects.loadAll();
  const existingNames = [...projects.getState().items.values()].map(({ project }) => project.name);
  const namedSong = updateProject(song, { name: createUniqueName(song.project.name, existingNames) });
  await projects.saveSong(namedSong);
  return namedSong;
}

export function createProject(library: Library): Promise<Song> {
  return addProject(library, createSong('New beat'));
}

export async function renameProject({ projects }: Library, projectId: string, name: string): Promise<void> {
  await projects.saveSong(
    updateProject(await projects.loadSong(projectId), { name, updatedAt: new Date().toISOString() }),
  );
}

export async function duplicateProject(library: Library, projectId: string): Promise<Song> {
  const song = await library.projects.loadSong(projectId);
  return addProject(library, copySong(song, createName(song.project.name, ' copy')));
}

/** Deletes the project with its exports. Its samples stay in the library. */
export async function deleteProject(
  { projects, exportJobs }: Library,
  projectId: string,
  activeJobId?: string,
): Promise<void> {
  await exportJobs.loadAll();
  const jobs = [...exportJobs.getState().items.values()].filter((job) => job.projectId === projectId);
  if (jobs.some((job) => job.id === activeJobId)) {
    throw new UserError('export-in-progress', 'This project is being exported. Wait for that to finish, or cancel it.');
  }
  for (const job of jobs) await exportJobs.deleteItem(job.id);
  await projects.deleteProject(projectId);
}
