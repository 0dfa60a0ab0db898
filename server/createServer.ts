import { resolve } from 'node:path';

import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { sql } from 'drizzle-orm';
import createFastify, { type FastifyError, type FastifyInstance, type LogLevel } from 'fastify';

import { addAccountRoutes } from './auth/accountRoutes';
import { addSignInRoutes } from './auth/signInRoutes';
import { addPurchaseRoutes } from './billing/purchaseRoutes';
import type { ServerContext } from './context';
import { createDatabasePool } from './database/openDatabase';
import { prepareErrorResponse } from './errorResponses';
import { HttpError } from './errors';
import { addArchiveRoute, addCatalogRoutes } from './packs/packRoutes';

const CONNECTION_COUNTS = { accounts: 5, catalog: 5, purchases: 10 };

export async function createServer(context: ServerContext, logLevel: LogLevel): Promise<FastifyInstance> {
  const server = createFastify({
    trustProxy: (_address, hopIndex) => hopIndex < context.proxyCount,
    requestTimeout: 30_000,
    logger: { level: logLevel, serializers: { req: ({ method, url }) => ({ method, url: url.split('?')[0] }) } },
  });
  await server.register(helmet, {
    // An opener policy or a form-action directive would block the return from the sign-in page to the app.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'"],
        imgSrc: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  await server.register(cors, {
    origin: context.redirectUris.filter((uri) => uri.startsWith('http')).map((uri) => new URL(uri).origin),
    methods: ['GET', 'POST', 'DELETE'],
  });
  await server.register(staticFiles, { root: resolve(context.packDirectory), serve: false, cacheControl: false });

  server.addHook('onRequest', async (_request, reply) => void reply.header('Cache-Control', 'no-store'));
  server.setErrorHandler((error: FastifyError, _request, reply) => {
    const { code, message } = prepareErrorResponse(error, reply);
    return reply.send({ code, message });
  });
  server.setNotFoundHandler(() => Promise.reject(new HttpError('not-found')));

  server.get('/health', async () => {
    await context.database.execute(sql`select 1`);
    return { status: 'ok' };
  });

  /** Each group of routes has its own connections, so that queries blocked in one group do not starve the others. */
  function createGroupContext(connectionCount: number): ServerContext {
    const database = createDatabasePool({ ...context.database.$client.options, max: connectionCount });
    server.addHook('onClose', () => database.$client.end());
    return { ...context, database };
  }

  const accountContext = createGroupContext(CONNECTION_COUNTS.accounts);
  const purchaseContext = createGroupContext(CONNECTION_COUNTS.purchases);
  await server.register((scope) => addSignInRoutes(scope, accountContext));
  addAccountRoutes(server, accountContext);
  addCatalogRoutes(server, createGroupContext(CONNECTION_COUNTS.catalog));
  addPurchaseRoutes(server, purchaseContext);
  addArchiveRoute(server, purchaseContext);
  return server;
}
