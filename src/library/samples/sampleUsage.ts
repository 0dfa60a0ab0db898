import { getSampleIds } from '@/src/model/kit';
import type { Song } from '@/src/model/song';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';

/**
 * Maps each sample id that is in use to the names of the projects and kits that use it. `openSongs` are the values of
 * the open project's undo history. Throws while any manifest is unreadable, since its samples cannot be known.
 */
export async function getSampleUsage(
  { projects, kits }: Library,
  openSongs: readonly Song[] = [],
): Promise<Map<string, Set<string>>> {
  await Promise.all([projects.loadAll(), kits.loadAll()]);
  if (projects.getState().readFailures.size + kits.getState().readFailures.size > 0) {
    throw new UserError('corrupt-library', 'A project or kit that can’t be opened may still use these sounds.');
  }
  const usage = new Map<string, Set<string>>();
  function addReferences(name: string, sampleIds: readonly string[]): void {
    for (const id of sampleIds) usage.set(id, (usage.get(id) ?? new Set()).add(name));
  }
  for (const { project, sampleIds } of projects.getState().items.values()) addReferences(project.name, sampleIds);
  for (const kit of kits.getState().items.values()) addReferences(kit.name, getSampleIds([kit]));
  for (const song of openSongs) addReferences(song.project.name, getSampleIds(song.kits));
  return usage;
}
