import { addHours } from 'date-fns/addHours';
import { lte, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { rateLimits } from '../database/schema';
import { HttpError } from '../errors';
import { hashSecret } from './secrets';

export const HOURLY_LIMITS = { mailsPerAddress: 5, mailsPerClient: 30, attemptsPerClient: 60 };

/** Counts a request by `subject`, and refuses it if the hour that began with the first one is used up. */
export async function enforceRateLimit(
  context: ServerContext,
  limitName: keyof typeof HOURLY_LIMITS,
  subject: string,
): Promise<void> {
  const now = context.getCurrentDate();
  const isExpired = lte(rateLimits.expiresAt, now);
  const [{ requestCount }] = await context.database
    .insert(rateLimits)
    .values({ keyHash: hashSecret(context, limitName, subject), requestCount: 1, expiresAt: addHours(now, 1) })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();
  if (requestCount > HOURLY_LIMITS[limitName]) throw new HttpError('rate-limited');
}
