import { desc, eq } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { packIdSchema, type Pack } from '@/src/store/api/contract';

import { authenticateRequest } from '../auth/sessions';
import { isPackOwned } from '../billing/purchases';
import type { ServerContext } from '../context';
import { packs } from '../database/schema';
import { HttpError } from '../errors';
import { getArchivePath, getPreviewPath } from './packFiles';

const parametersSchema = z.object({ id: packIdSchema, version: z.coerce.number().int().positive().optional() });

async function findRequestedVersion({ database }: ServerContext, request: FastifyRequest) {
  const { id, version } = parametersSchema.parse(request.params);
  const [pack] = await database.select({ version: packs.version }).from(packs).where(eq(packs.id, id));
  if (!pack || (version ?? 0) > pack.version) throw new HttpError('not-found');
  return { id, version: version ?? pack.version };
}

export function addCatalogRoutes(server: FastifyInstance, context: ServerContext): void {
  server.get('/packs', async (): Promise<Pack[]> => {
    const rows = await context.database.select().from(packs).orderBy(desc(packs.createdAt), packs.id);
    return rows.map(({ id, productId, version, listing }) => ({
      ...listing,
      id,
      productId,
      version,
      archiveUrl: `/packs/${id}/archives/${version}`,
    }));
  });

  server.get('/packs/:id/preview', async (request, reply) => {
    const { id, version } = await findRequestedVersion(context, request);
    return reply.header('Cache-Control', 'no-cache').sendFile(getPreviewPath(id, version));
  });
}

export function addArchiveRoute(server: FastifyInstance, context: ServerContext): void {
  server.get('/packs/:id/archives/:version', async (request, reply) => {
    const userId = await authenticateRequest(context, request);
    const { id, version } = await findRequestedVersion(context, request);
    if (!(await isPackOwned(context, userId, id))) throw new HttpError('not-owned');
    return reply.sendFile(getArchivePath(id, version));
  });
}
