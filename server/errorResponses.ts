import type { FastifyReply } from 'fastify';
import { ZodError } from 'zod';

import { describeError, HttpError } from './errors';

/** Sets the status of `reply` for `error`, logs a server-side failure, and returns what the client may be told. */
export function prepareErrorResponse(error: Error & { statusCode?: number }, reply: FastifyReply): HttpError {
  const statusCode = error instanceof ZodError ? 400 : (error.statusCode ?? 500);
  if (statusCode >= 500) reply.log.error(describeError(error));
  reply.code(statusCode);
  return error instanceof HttpError ? error : new HttpError(statusCode < 500 ? 'invalid-request' : 'server-error');
}
