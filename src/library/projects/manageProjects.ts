import { updateProject } from '@/src/edits/songEdits';
import { createName, createUniqueName } from '@/src/model/names';
import { copySong, createSong, type Song } from '@/src/model/song';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';

/** Returns `name`, with a number appended if a project other than `projectId` has it. */
export async function createUniqueProjectName({ projects }: Library, projectId: string, name: string): Promise<string> {
  await projects.loadAll();
  const otherProjects = [...projects.getState().items.values()].filter(({ project }) => project.id !== projectId);
  return createUniqueName(
    name,
    otherProjects.map(({ project }) => project.name),
  );
}

/** Stores `song` under a name that no other project has. */
export async function addProject(library: Library, song: Song): Promise<Song> {
  const { id, name } = song.project;
  const namedSong = updateProject(song, { name: await createUniqueProjectName(library, id, name) });
  await library.projects.saveSong(namedSong);
  return namedSong;
}

export function createProject(library: Library): Promise<Song> {
  return addProject(library, createSong('New beat'));
}

export async function renameProject(library: Library, projectId: string, name: string): Promise<void> {
  const song = await library.projects.loadSong(projectId);
  await addProject(library, updateProject(song, { name, updatedAt: new Date().toISOString() }));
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
