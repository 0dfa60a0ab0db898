import * as z from 'zod';

import { packSchema } from '../api/contract';

/** The part of the catalog entry that a download needs offline. */
export const packSummarySchema = packSchema.pick({
  id: true,
  name: true,
  artwork: true,
  archiveUrl: true,
  sizeBytes: true,
  version: true,
});

/** A version of a pack, and the kits that it added to the library. */
const installationSchema = z.object({ pack: packSummarySchema, kitIds: z.array(z.guid()) });

export const downloadSchema = z.object({
  pack: packSummarySchema,
  state: z.enum(['queued', 'downloading', 'paused', 'done', 'failed']),
  bytesDone: z.int().min(0),
  error: z.string().optional(),
  /** The result of the last finished download. It is kept while an update is unfinished. */
  installation: installationSchema.optional(),
});

export type PackSummary = z.infer<typeof packSummarySchema>;
export type Installation = z.infer<typeof installationSchema>;
export type Download = z.infer<typeof downloadSchema>;

export const isDownloadActive = ({ state }: Download) => state === 'queued' || state === 'downloading';

export function createFinishedDownload(installation: Installation): Download {
  return { pack: installation.pack, state: 'done', bytesDone: installation.pack.sizeBytes, installation };
}

/** Returns the installation with the kits that are still in `kits`, or null if there is none. */
export function findInstallation(
  download: Download | undefined,
  kits: ReadonlyMap<string, unknown>,
): Installation | null {
  const kitIds = download?.installation?.kitIds.filter((kitId) => kits.has(kitId)) ?? [];
  return download?.installation && kitIds.length > 0 ? { pack: download.installation.pack, kitIds } : null;
}
