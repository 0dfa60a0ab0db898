import { createHmac, timingSafeEqual } from 'node:crypto';

import type { ServerContext } from '../context';

/** A keyed hash of `parts`, so that a copy of the database does not reveal six-digit codes. */
export function hashSecret({ tokenSecret }: ServerContext, ...parts: (string | number)[]): string {
  return createHmac('sha256', tokenSecret).update(JSON.stringify(parts)).digest('base64url');
}

export function areSecretsEqual(first: string, second: string): boolean {
  const [firstBytes, secondBytes] = [Buffer.from(first), Buffer.from(second)];
  return firstBytes.length === secondBytes.length && timingSafeEqual(firstBytes, secondBytes);
}
