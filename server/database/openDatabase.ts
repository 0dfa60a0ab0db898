import { join } from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool } from 'pg';

const MIGRATION_LOCK_ID = 1;
const CONNECTION_TIMEOUT_MS = 8000;

export type Database = NodePgDatabase & { $client: Pool };

/** Applies pending migrations and returns a connection pool. Close it with `database.$client.end()`. */
export async function openDatabase(connectionString: string): Promise<Database> {
  const options = { connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS };
  const client = new Client(options);
  await client.connect();
  try {
    // Instances that start together migrate one at a time. Closing the connection releases the lock.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: join(__dirname, '../migrations') });
  } finally {
    await client.end();
  }
  const pool = new Pool(options);
  pool.on('error', (error) => pool.ending || console.error(`An idle database connection failed: ${error.message}`));
  return drizzle(pool, { casing: 'snake_case' });
}
