import { join } from 'node:path';

import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';

import { AUTHORIZATION_PATH, CLIENT_ID } from '@/src/store/api/contract';

import type { ServerContext } from '../context';
import { prepareErrorResponse } from '../errorResponses';
import { HttpError } from '../errors';
import { getClientNetwork } from './clientNetwork';
import { redeemSignInCode, sendSignInCode, type SignInAttempt } from './signInCodes';
import { signInFormSchema } from './signInFields';
import { renderCodePage, renderEmailPage, renderFailurePage } from './signInPages';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const ASSET_PATHS = { '/auth/signIn.css': 'server/auth/signIn.css', '/auth/logo.png': 'assets/images/splash-icon.png' };

const sendPage = (reply: FastifyReply, page: string) => reply.type('text/html; charset=utf-8').send(page);

/** The authorization endpoint. Its forms post to their own URL, whose query holds the OAuth request throughout. */
export async function addSignInRoutes(server: FastifyInstance, context: ServerContext): Promise<void> {
  const querySchema = z.object({
    response_type: z.literal('code'),
    client_id: z.literal(CLIENT_ID),
    redirect_uri: z.enum(context.redirectUris),
    state: z.string().min(1).max(200),
    code_challenge: z.string().regex(/^[\w-]{43}$/),
    code_challenge_method: z.literal('S256'),
  });

  function parseQuery({ query }: FastifyRequest) {
    const result = querySchema.safeParse(query);
    if (!result.success) throw new HttpError('invalid-link');
    return result.data;
  }

  await server.register(formBody, { bodyLimit: 4096 });

  server.setErrorHandler((error: FastifyError, request, reply) => {
    const errorResponse = prepareErrorResponse(error, reply);
    if (errorResponse.code === 'invalid-link') return sendPage(reply, renderFailurePage(errorResponse.message));
    const form = signInFormSchema.parse(request.body);
    const renderForm = form.resend || form.code !== undefined ? renderCodePage : renderEmailPage;
    return sendPage(reply, renderForm(form, errorResponse.message));
  });

  for (const [url, path] of Object.entries(ASSET_PATHS)) {
    server.get(url, (_request, reply) =>
      reply.header('Cache-Control', 'public, max-age=3600').sendFile(path, PROJECT_DIRECTORY),
    );
  }

  server.get(AUTHORIZATION_PATH, async (request, reply) => {
    parseQuery(request);
    return sendPage(reply, renderEmailPage({ email: '' }));
  });

  server.post(AUTHORIZATION_PATH, async (request, reply) => {
    const { code_challenge: codeChallenge, redirect_uri: redirectUri, state } = parseQuery(request);
    const form = signInFormSchema.parse(request.body);
    const { email, code } = form;
    const attempt: SignInAttempt = { email, codeChallenge, redirectUri, clientNetwork: getClientNetwork(request.ip) };
    if (code === undefined) {
      await sendSignInCode(context, attempt);
      return sendPage(reply, renderCodePage(form));
    }
    const parameters = new URLSearchParams({ code: await redeemSignInCode(context, attempt, code), state });
    return reply.redirect(`${redirectUri}?${parameters}`, 303);
  });
}
