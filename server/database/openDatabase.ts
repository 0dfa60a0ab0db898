import { join } from 'node:path';

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool, type PoolConfig } from 'pg';

const MIGRATION_LOCK_ID = 1;
const MIGRATION_CONNECTION_TIMEOUT_MS = 8000;
/** A blocked request fails within the app's timeout of 10 s. `query_timeout` covers a server that does not answer. */
const POOL_TIMEOUTS = { connectionTimeoutMillis: 3000, statement_timeout: 2500, query_timeout: 3500 };

export type Database = NodePgDatabase & { $client: Pool };
type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Returns a connection pool. Close it with `database.$client.end()`. */
export function createDatabasePool(options: PoolConfig): Database {
  const pool = new Pool(options);
  // An `error` event without a listener ends the process. The pool listens only to idle clients, and repeats their errors.
  pool.on('connect', (client) =>
    client.on('error', (error) => pool.ending || console.error(`A database connection failed: ${error.message}`)),
  );
  pool.on('error', () => undefined);
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Runs `operation` in a transaction. After a failure the connection is discarded, since its state is unknown. */
export async function runTransaction<Result>(
  database: Database,
  operation: (scope: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const result = await drizzle(client, DRIZZLE_OPTIONS).transaction(operation);
    client.release();
    return result;
  } catch (error) {
    client.release(true);
    throw error;
  }
}

/** Applies pending migrations and returns a connection pool. */
export async function openDatabase(connectionString: string): Promise<Database> {
  const client = new Client({ connectionString, connectionTimeoutMillis: MIGRATION_CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    // Instances that start together migrate one at a time. Closing the connection releases the lock.
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: join(__dirname, '../migrations') });
  } finally {
    await client.end();
  }
  return createDatabasePool({ connectionString, ...POOL_TIMEOUTS });
}
