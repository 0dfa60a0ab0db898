import { createHash, randomBytes, randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { LoginRequest } from '@/src/store/api/contract';

import type { ServerContext } from '../context';
import { authorizationCodes, signInCodes, users } from '../database/schema';
import { HttpError } from '../errors';
import { enforceRateLimit } from './rateLimits';
import { areSecretsEqual, hashSecret } from './secrets';
import { extractDigits, parseEmail } from './signInFields';

export const CODE_LIFETIME_MINUTES = 10;
const AUTHORIZATION_LIFETIME_MINUTES = 5;
const MAX_ATTEMPT_COUNT = 5;

export interface SignInAttempt {
  /** As typed. */
  email: string;
  codeChallenge: string;
  redirectUri: string;
  clientNetwork: string;
}

/** Mails a new code. Once it is sent, it replaces any earlier one of the same authorization request. */
export async function sendSignInCode(context: ServerContext, attempt: SignInAttempt): Promise<void> {
  const { codeChallenge } = attempt;
  const email = parseEmail(attempt.email);
  await enforceRateLimit(context, 'mailsPerClient', attempt.clientNetwork);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    codeChallenge,
    email,
    codeHash: hashSecret(context, 'signIn', codeChallenge, email, code),
    attemptCount: 0,
    expiresAt: addMinutes(context.getCurrentDate(), CODE_LIFETIME_MINUTES),
  };
  const rollbacks: (() => Promise<unknown>)[] = [];
  try {
    rollbacks.push(await enforceRateLimit(context, 'mailsPerAddressAndClient', `${email} ${attempt.clientNetwork}`));
    rollbacks.push(await enforceRateLimit(context, 'mailsPerAddress', email));
    await context.mailer.sendSignInCode(email, code, CODE_LIFETIME_MINUTES);
  } catch (error) {
    // Only a mail that was sent counts against its address.
    for (const rollBackCount of rollbacks) await rollBackCount();
    throw error;
  }
  await context.database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.codeChallenge, set: row });
}

/** Consumes the mailed code, creates the account if it is new, and returns an authorization code. */
export async function redeemSignInCode(
  context: ServerContext,
  attempt: SignInAttempt,
  typedCode: string,
): Promise<string> {
  const { database } = context;
  const { codeChallenge, redirectUri } = attempt;
  const now = context.getCurrentDate();
  await enforceRateLimit(context, 'attemptsPerClient', attempt.clientNetwork);
  const isRequestRow = eq(signInCodes.codeChallenge, codeChallenge);
  const [row] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(isRequestRow, gt(signInCodes.expiresAt, now), lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT)))
    .returning();
  if (!row) throw new HttpError('expired-code');
  const { email, codeHash } = row;
  if (!areSecretsEqual(codeHash, hashSecret(context, 'signIn', codeChallenge, email, extractDigits(typedCode))))
    throw new HttpError('wrong-code');
  const { rowCount } = await database.delete(signInCodes).where(and(isRequestRow, eq(signInCodes.codeHash, codeHash)));
  if (rowCount === 0) throw new HttpError('expired-code');

  const [user] = await database
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  const authorizationCode = randomBytes(32).toString('base64url');
  await database.insert(authorizationCodes).values({
    codeHash: hashSecret(context, 'authorization', authorizationCode),
    userId: user.id,
    codeChallenge,
    redirectUri,
    expiresAt: addMinutes(now, AUTHORIZATION_LIFETIME_MINUTES),
  });
  return authorizationCode;
}

/** Consumes an authorization code, checks its PKCE verifier and returns the user's id. */
export async function redeemAuthorizationCode(context: ServerContext, request: LoginRequest): Promise<string> {
  const [row] = await context.database
    .delete(authorizationCodes)
    .where(eq(authorizationCodes.codeHash, hashSecret(context, 'authorization', request.code)))
    .returning();
  const isValid =
    row &&
    row.expiresAt > context.getCurrentDate() &&
    row.redirectUri === request.redirectUri &&
    row.codeChallenge === createHash('sha256').update(request.codeVerifier).digest('base64url');
  if (!isValid) throw new HttpError('unauthorized');
  return row.userId;
}
