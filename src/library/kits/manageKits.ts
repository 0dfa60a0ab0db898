import { getSampleIds, type Kit } from '@/src/model/kit';
import { createUniqueName } from '@/src/model/names';
import type { Library } from '@/src/storage/library';
import { UserError } from '@/src/utils/errors';
import { createUuid } from '@/src/utils/uuid';

import { ignoreUnknownUsage } from '../samples/sampleUsage';
import { deleteUnusedSamples } from '../storage/freeStorage';

function checkIsEditable(kit: Kit): void {
  if (kit.source === 'factory')
    throw new UserError('factory-kit', `“${kit.name}” is built in. Duplicate it to make your own.`);
}

/** Stores `kit` under a name that no other kit has. */
export async function addKit({ kits }: Library, kit: Kit): Promise<Kit> {
  await kits.loadAll();
  const existingNames = [...kits.getState().items.values()].filter(({ id }) => id !== kit.id).map(({ name }) => name);
  const namedKit = { ...kit, name: createUniqueName(kit.name, existingNames) };
  await kits.saveItem(kit.id, namedKit);
  return namedKit;
}

/** Stores the settings of `kit` as a new kit in My kits. The audio is shared. */
export function saveKitCopy(library: Library, kit: Kit, name: string): Promise<Kit> {
  return addKit(library, { id: createUuid(), name, source: 'user', pads: kit.pads });
}

export async function renameKit(library: Library, kit: Kit, name: string): Promise<void> {
  checkIsEditable(kit);
  await addKit(library, { ...kit, name });
}

/**
 * Deletes `kit`. The samples of an imported or purchased kit go with it unless anything else needs or may need them.
 * The samples of a user's kit stay in the library.
 */
export async function deleteKit(library: Library, kit: Kit): Promise<void> {
  checkIsEditable(kit);
  await library.kits.deleteItem(kit.id);
  if (kit.source !== 'user') await deleteUnusedSamples(library, getSampleIds([kit])).catch(ignoreUnknownUsage);
}
