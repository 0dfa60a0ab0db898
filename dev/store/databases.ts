import { Client, escapeIdentifier } from 'pg';

import { openDatabase, type Database } from '@/server/database/openDatabase';

const DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/chopwax';
const MISSING_DATABASE_CODE = '3D000';

/** Returns the address of the database `name` on the server of `DATABASE_URL`. */
export function getDatabaseUrl(name: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: name }).href;
}

/** Runs `statement` on the server of `DATABASE_URL`, in its maintenance database. */
export async function runServerStatement(statement: string): Promise<void> {
  const client = new Client({ connectionString: getDatabaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Opens the database of `DATABASE_URL`, creating it on first use. */
export function openDevelopmentDatabase(): Promise<Database> {
  return openDatabase(DATABASE_URL).catch(async (error: { code?: string }) => {
    if (error.code !== MISSING_DATABASE_CODE) throw error;
    await runServerStatement(`create database ${escapeIdentifier(decodeURI(new URL(DATABASE_URL).pathname.slice(1)))}`);
    return openDatabase(DATABASE_URL);
  });
}
