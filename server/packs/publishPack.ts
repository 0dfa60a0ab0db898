import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { runTransaction } from '../database/openDatabase';
import { packs } from '../database/schema';
import type { BuiltPack } from './buildPack';
import { getArchivePath, getPreviewPath } from './packFiles';

/** Publishes the next version unless the content is unchanged. The catalog lists it only once its files are complete. */
export function publishPack(
  { database, packDirectory }: Pick<ServerContext, 'database' | 'packDirectory'>,
  { archive, previewMp3, ...pack }: BuiltPack,
): Promise<number> {
  return runTransaction(database, async (scope) => {
    await scope.execute(sql`select pg_advisory_xact_lock(hashtext(${pack.id}))`);
    const [currentPack] = await scope.select().from(packs).where(eq(packs.id, pack.id));
    const hasArchive = currentPack && existsSync(join(packDirectory, getArchivePath(pack.id, currentPack.version)));
    if (hasArchive && currentPack.contentHash === pack.contentHash) return currentPack.version;
    if (currentPack && currentPack.productId !== pack.productId) {
      throw new Error(`productId of ${pack.id} must stay ${currentPack.productId}, because existing receipts name it`);
    }
    const row = { ...pack, version: (currentPack?.version ?? 0) + 1 };
    await scope.insert(packs).values(row).onConflictDoUpdate({ target: packs.id, set: row });
    await mkdir(join(packDirectory, pack.id), { recursive: true });
    await writeFile(join(packDirectory, getArchivePath(pack.id, row.version)), archive, { flush: true });
    await writeFile(join(packDirectory, getPreviewPath(pack.id, row.version)), previewMp3, { flush: true });
    return row.version;
  });
}
