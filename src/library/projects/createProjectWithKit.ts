import { createSong, type Song } from '@/src/model/song';
import type { Library } from '@/src/storage/library';
import { createUnavailableError } from '@/src/storage/manifests';
import { UserError } from '@/src/utils/errors';
import { createUuid } from '@/src/utils/uuid';

import { addProject } from './manageProjects';

/** Creates a project that is named after a kit of the library and holds a copy of it. */
export async function createProjectWithKit(library: Library, kitId: string): Promise<Song> {
  await library.kits.loadItems([kitId]);
  const { items, readFailures } = library.kits.getState();
  if (readFailures.get(kitId) === 'unavailable') throw createUnavailableError('This kit');
  const kit = items.get(kitId);
  if (!kit) throw new UserError('missing-kit', 'This kit is no longer on this device.');
  return addProject(library, createSong(kit.name, { ...kit, id: createUuid() }));
}
