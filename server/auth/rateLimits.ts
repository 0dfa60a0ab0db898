import { addHours } from 'date-fns/addHours';
import { eq, lt, lte, or, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { rateLimits } from '../database/schema';
import { HttpError } from '../errors';
import { hashSecret } from './secrets';

/** One client gets a fifth of an address's mails, so that it cannot lock the owner out. */
export const HOURLY_LIMITS = {
  mailsPerAddress: 25,
  mailsPerAddressAndClient: 5,
  mailsPerClient: 30,
  attemptsPerClient: 60,
};

/**
 * Counts a request by `subject`, or throws if the hour that began with the first one is used up. Returns a function that
 * takes the request out of the count.
 */
export async function enforceRateLimit(
  context: ServerContext,
  limitName: keyof typeof HOURLY_LIMITS,
  subject: string,
): Promise<() => Promise<unknown>> {
  const keyHash = hashSecret(context, limitName, subject);
  const now = context.getCurrentDate();
  const isExpired = lte(rateLimits.expiresAt, now);
  const { rowCount } = await context.database
    .insert(rateLimits)
    .values({ keyHash, requestCount: 1, expiresAt: addHours(now, 1) })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
      setWhere: or(isExpired, lt(rateLimits.requestCount, HOURLY_LIMITS[limitName])),
    });
  if (rowCount === 0) throw new HttpError('rate-limited');
  return () =>
    context.database
      .update(rateLimits)
      .set({ requestCount: sql`${rateLimits.requestCount} - 1` })
      .where(eq(rateLimits.keyHash, keyHash));
}
