import { z } from 'zod';

import { packSchema } from '@/src/api/contract';

export const DOWNLOADS_DIRECTORY = 'downloads';

/** The part of the catalog entry that a download needs offline. */
export const packSummarySchema = packSchema.pick({
  id: true,
  name: true,
  artwork: true,
  archiveUrl: true,
  sizeBytes: true,
  version: true,
});

export const downloadSchema = z.object({
  pack: packSummarySchema,
  state: z.enum(['queued', 'downloading', 'paused', 'done', 'failed']),
  bytesDone: z.int().min(0),
  error: z.string().optional(),
  /** The kits that a finished download added to the library. */
  kitIds: z.array(z.guid()),
});

export type PackSummary = z.infer<typeof packSummarySchema>;
export type Download = z.infer<typeof downloadSchema>;

export const getSegmentsDirectory = (packId: string) => `${DOWNLOADS_DIRECTORY}/${packId}/segments`;

export const isDownloadActive = ({ state }: Download) => state === 'queued' || state === 'downloading';

/** False once the user has deleted one of the pack's kits. */
export function isInstalled(download: Download, kits: ReadonlyMap<string, unknown>): boolean {
  return download.state === 'done' && download.kitIds.every((kitId) => kits.has(kitId));
}
