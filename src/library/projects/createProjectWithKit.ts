import { createSong, type Song } from '@/src/model/song';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import { createUuid } from '@/src/utils/uuid';

import { addProject } from './manageProjects';

/** Creates a project that is named after a kit of the library and holds a copy of it. */
export async function createProjectWithKit(library: Library, kitId: string): Promise<Song> {
  await library.kits.loadItems([kitId]);
  const kit = library.kits.getState().items.get(kitId);
  if (!kit) throw new UserError('missing-kit', 'This kit is no longer on this device.');
  return addProject(library, createSong(kit.name, { ...kit, id: createUuid() }));
}
