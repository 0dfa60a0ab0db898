import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';

import { accessClaimsSchema, CLIENT_ID, type Tokens } from '@/src/store/api/contract';

import type { ServerContext } from '../context';
import { sessions, users } from '../database/schema';
import { HttpError } from '../errors';
import { areSecretsEqual, hashSecret } from './secrets';

const ACCESS_LIFETIME_MINUTES = 15;
const SESSION_LIFETIME_DAYS = 180;
/** A refresh's response can be lost, so repeating it returns the same successor until this long after its first use. */
const ROTATION_GRACE_MINUTES = 1;

const getSigningKey = (context: ServerContext) => Buffer.from(hashSecret(context, 'access'), 'base64url');

function createRefreshToken(context: ServerContext, id: string, generation: number): string {
  return `${id}.${generation}.${hashSecret(context, 'refresh', id, generation)}`;
}

/** Returns null unless this server issued `refreshToken`. */
function parseRefreshToken(context: ServerContext, refreshToken: string): { id: string; generation: number } | null {
  const [id, generationText] = refreshToken.split('.');
  const generation = Number(generationText);
  return areSecretsEqual(refreshToken, createRefreshToken(context, id, generation)) ? { id, generation } : null;
}

function createRotation(now: Date, generation: number) {
  return { generation, firstUsedAt: null, expiresAt: addDays(now, SESSION_LIFETIME_DAYS) };
}

async function issueTokens(context: ServerContext, session: typeof sessions.$inferSelect): Promise<Tokens> {
  const [user] = await context.database.select().from(users).where(eq(users.id, session.userId));
  if (!user) throw new HttpError('unauthorized');
  const accessToken = await new SignJWT({ sid: session.id, generation: session.generation, email: user.email })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user.id)
    .setAudience(CLIENT_ID)
    .setExpirationTime(addMinutes(context.getCurrentDate(), ACCESS_LIFETIME_MINUTES))
    .sign(getSigningKey(context));
  return { accessToken, refreshToken: createRefreshToken(context, session.id, session.generation) };
}

export async function createSession(context: ServerContext, userId: string): Promise<Tokens> {
  const session = { id: randomUUID(), userId, ...createRotation(context.getCurrentDate(), 0) };
  await context.database.insert(sessions).values(session);
  return issueTokens(context, session);
}

/** Replaces `refreshToken`. Reuse of a replaced token after the grace period revokes the session. */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<Tokens> {
  const token = parseRefreshToken(context, refreshToken);
  if (!token) throw new HttpError('unauthorized');
  const now = context.getCurrentDate();
  const isActiveSession = and(eq(sessions.id, token.id), gt(sessions.expiresAt, now));
  await context.database
    .update(sessions)
    .set(createRotation(now, token.generation + 1))
    .where(and(isActiveSession, eq(sessions.generation, token.generation)));
  const [session] = await context.database.select().from(sessions).where(isActiveSession);
  const isSuccessor = session?.generation === token.generation + 1;
  if (isSuccessor && now < addMinutes(session.firstUsedAt ?? now, ROTATION_GRACE_MINUTES)) {
    return issueTokens(context, session);
  }
  await revokeSession(context, refreshToken);
  throw new HttpError('unauthorized');
}

export async function revokeSession(context: ServerContext, refreshToken: string): Promise<void> {
  const token = parseRefreshToken(context, refreshToken);
  if (token) await context.database.delete(sessions).where(eq(sessions.id, token.id));
}

/** Returns the user id of the request's bearer token. The session is looked up, so revocation is immediate. */
export async function authenticateRequest(context: ServerContext, request: FastifyRequest): Promise<string> {
  const accessToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const { payload } = await jwtVerify(accessToken, getSigningKey(context), {
    algorithms: ['HS256'],
    audience: CLIENT_ID,
    currentDate: context.getCurrentDate(),
  }).catch((cause) => Promise.reject(new HttpError('unauthorized', { cause })));
  const { sid, sub } = accessClaimsSchema.parse(payload);
  const [session] = await context.database.select().from(sessions).where(eq(sessions.id, sid));
  if (!session) throw new HttpError('unauthorized');
  if (!session.firstUsedAt && session.generation === payload.generation) {
    await context.database
      .update(sessions)
      .set({ firstUsedAt: context.getCurrentDate() })
      .where(and(eq(sessions.id, sid), eq(sessions.generation, session.generation)));
  }
  return sub;
}
