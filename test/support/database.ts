import { randomBytes } from 'node:crypto';

import { getDatabaseUrl, runServerStatement } from '@/dev/store/databases';

/** Creates an empty database on the server of `DATABASE_URL`. The database that the address names is not used. */
export async function createTemporaryDatabase() {
  const name = `chopwax_test_${randomBytes(8).toString('hex')}`;
  await runServerStatement(`create database ${name}`).catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Set DATABASE_URL to a PostgreSQL server and a role that may create databases (${cause.message || cause.code})`,
    );
  });
  return { url: getDatabaseUrl(name), dropDatabase: () => runServerStatement(`drop database ${name} with (force)`) };
}
