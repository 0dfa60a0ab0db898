import { existsSync } from 'node:fs';
import { join } from 'node:path';

import type { ServerContext } from '../context';
import { packs } from '../database/schema';
import { getArchivePath, getPreviewPath } from './packFiles';

/** Throws unless `packDirectory` holds the current files of every pack in the catalog, other than `exceptPackIds`. */
export async function checkPackDirectory(
  { database, packDirectory }: Pick<ServerContext, 'database' | 'packDirectory'>,
  exceptPackIds: readonly string[] = [],
): Promise<void> {
  const missingPaths = (await database.select({ id: packs.id, version: packs.version }).from(packs))
    .filter(({ id }) => !exceptPackIds.includes(id))
    .flatMap(({ id, version }) => [getArchivePath(id, version), getPreviewPath(id, version)])
    .filter((path) => !existsSync(join(packDirectory, path)));
  if (missingPaths.length > 0) throw new Error(`PACK_DIRECTORY: ${packDirectory} lacks ${missingPaths.join(', ')}`);
}
