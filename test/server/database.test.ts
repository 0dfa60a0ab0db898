import assert from 'node:assert/strict';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

import { createFakeOrder } from '@/dev/store/fakeOrder';
import { listPurchases } from '@/server/billing/purchases';
import { openDatabase } from '@/server/database/openDatabase';
import { createTestDirectory } from '@/test/support/cli';
import { createTemporaryDatabase } from '@/test/support/database';

import { sendRequest, signIn, startServer, submitOrder } from './requests';

const RELEASE_1_MIGRATION_COUNT = 2;

async function withClient(connectionString, operation) {
  const client = new Client({ connectionString });
  await client.connect();
  return operation(client).finally(() => client.end());
}

const submitOrders = (server, tokens, orderCount) =>
  Promise.all(
    Array.from(
      { length: orderCount },
      async () => (await submitOrder(server, tokens, createFakeOrder('drums', 'confirmed'))).status,
    ),
  );

test('the server recovers from connections that are terminated while purchases are in flight', async (context) => {
  const server = await startServer(context);
  const tokens = await signIn(server);
  context.mock.method(console, 'error', () => undefined);
  const statuses = [];
  await withClient(server.databaseUrl, async (client) => {
    for (let delayMs = 0; delayMs < 100; delayMs += 5) {
      const orders = submitOrders(server, tokens, 20);
      await setTimeout(delayMs);
      await client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
      );
      statuses.push(...(await orders));
    }
  });
  assert.ok(statuses.includes(500));
  await submitOrders(server, tokens, 20);
  assert.deepEqual(new Set(await submitOrders(server, tokens, 20)), new Set([200]));
});

test('requests for a locked table time out while the catalog and sign-in answer', async (context) => {
  const server = await startServer(context);
  const tokens = await signIn(server);
  await withClient(server.databaseUrl, async (client) => {
    await client.query('begin; lock table purchases');
    const orders = submitOrders(server, tokens, 20);
    while (
      (await client.query("select from pg_locks where relation = 'purchases'::regclass and not granted")).rowCount < 10
    )
      await setTimeout(20);
    const firstResponse = await Promise.race([
      sendRequest(server, 'GET /packs'),
      sendRequest(server, 'GET /purchases', tokens),
    ]);
    assert.equal(firstResponse.body.length, 2);
    assert.ok((await signIn(server)).accessToken);
    assert.deepEqual(new Set(await orders), new Set([500]));
  });
  assert.deepEqual(await submitOrders(server, tokens, 1), [200]);
});

test('a database of release 1.0 keeps its purchases', async (context) => {
  const { url, dropDatabase } = await createTemporaryDatabase();
  context.after(dropDatabase);
  const migrationsDirectory = createTestDirectory(context);
  const journalPath = `${migrationsDirectory}/meta/_journal.json`;
  cpSync('server/migrations', migrationsDirectory, { recursive: true });
  const journal = JSON.parse(readFileSync(journalPath, 'utf8'));
  writeFileSync(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, RELEASE_1_MIGRATION_COUNT) }),
  );
  const userId = crypto.randomUUID();
  const purchasedAt = '2020-01-01T00:00:00.000Z';
  await withClient(url, async (client) => {
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await client.query(`
      insert into users (id, email) values ('${userId}', 'buyer@example.test');
      insert into packs (id, product_id, version, content_hash, listing) values ('drums', 'drums', 1, '', '{}');
      insert into purchases (store, transaction_key, order_id, pack_id, user_id, state, purchased_at, reported_at)
        values ('apple', '1', '1', 'drums', '${userId}', 'confirmed', '${purchasedAt}', '${purchasedAt}')`);
  });
  const database = await openDatabase(url);
  const purchases = await listPurchases({ database, getCurrentDate: () => new Date() }, userId).finally(() =>
    database.$client.end(),
  );
  assert.deepEqual(purchases, [{ packId: 'drums', userId, orderId: '1', state: 'confirmed', purchasedAt }]);
});
