import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { loginRequestSchema, refreshRequestSchema } from '@/src/store/api/contract';

import type { ServerContext } from '../context';
import { users } from '../database/schema';
import { authenticateRequest, createSession, refreshSession, revokeSession } from './sessions';
import { redeemAuthorizationCode } from './signInCodes';

export function addAccountRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/auth/login', async ({ body }) =>
    createSession(context, await redeemAuthorizationCode(context, loginRequestSchema.parse(body))),
  );

  server.post('/auth/refresh', async ({ body }) =>
    refreshSession(context, refreshRequestSchema.parse(body).refreshToken),
  );

  server.post('/auth/logout', async ({ body }, reply) => {
    await revokeSession(context, refreshRequestSchema.parse(body).refreshToken);
    return reply.code(204).send();
  });

  server.delete('/account', async (request, reply) => {
    await context.database.delete(users).where(eq(users.id, await authenticateRequest(context, request)));
    return reply.code(204).send();
  });
}
