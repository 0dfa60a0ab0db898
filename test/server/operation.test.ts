import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';

import { sql } from 'drizzle-orm';
import * as fc from 'fast-check';

import { createFakeOrder } from '@/dev/store/fakeOrder';
import { openDatabase } from '@/server/database/openDatabase';
import { users } from '@/server/database/schema';
import { describeError } from '@/server/errors';
import { buildPack } from '@/server/packs/buildPack';
import { createTemporaryDatabase } from '@/test/support/database';
import { buildTestPack, withPackSource } from '@/test/support/packs';

import { createAppleSigner } from './appleSigner';
import { getArchiveStatus, sendRequest, signIn, startServer, submitOrder } from './requests';

const getNodeArguments = (...scriptArguments) => ['--import', 'tsx', ...scriptArguments];
const runScript = (env, ...scriptArguments) =>
  spawnSync(process.execPath, getNodeArguments(...scriptArguments), { env, encoding: 'utf8' });
const getStorageEnvironment = (server) => ({
  DATABASE_URL: server.databaseUrl,
  PACK_DIRECTORY: server.context.packDirectory,
});

test('the production entry rejects to start and names every missing or invalid variable', () => {
  const env = {
    TOKEN_SECRET: 'short',
    SMTP_URL: ' ',
    APPLE_PRIVATE_KEY_PATH: 'package.json',
    APPLE_ROOT_CERTIFICATE_PATH: 'missing.cer',
    GOOGLE_SERVICE_ACCOUNT_PATH: 'package.json',
  };
  const { status, stderr } = runScript(env, 'server/main.ts');
  assert.equal(status, 1);
  for (const line of [
    'DATABASE_URL: is not set',
    'SMTP_URL: is not set',
    'APPLE_KEY_ID: is not set',
    'TOKEN_SECRET: must have',
    'APPLE_PRIVATE_KEY_PATH: must name a .p8 private key',
    'APPLE_ROOT_CERTIFICATE_PATH: names a file that cannot be read (ENOENT)',
    'GOOGLE_SERVICE_ACCOUNT_PATH: must name the JSON key',
  ])
    assert.ok(stderr.includes(line), stderr);
});

test('the production entry exits on a wrong PACK_DIRECTORY, and otherwise serves until SIGTERM', async (context) => {
  const server = await startServer(context);
  const [certificatePath, keyPath, accountPath] = ['root.cer', 'key.p8', 'account.json'].map((name) =>
    join(server.context.packDirectory, name),
  );
  await writeFile(certificatePath, createAppleSigner().rootCertificate);
  const key = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({ type: 'pkcs8', format: 'pem' });
  await writeFile(keyPath, key);
  await writeFile(accountPath, JSON.stringify({ client_email: 'server@example.test', private_key: key }));
  const env = {
    ...getStorageEnvironment(server),
    ...Object.fromEntries(['APPLE_APP_ID', 'APPLE_ISSUER_ID', 'APPLE_KEY_ID'].map((name) => [name, '1'])),
    PORT: '0',
    TOKEN_SECRET: 's'.repeat(32),
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'store@example.test',
    APPLE_PRIVATE_KEY_PATH: keyPath,
    APPLE_ROOT_CERTIFICATE_PATH: certificatePath,
    GOOGLE_SERVICE_ACCOUNT_PATH: accountPath,
  };
  for (const [directory, pattern] of [
    ['missing', /PACK_DIRECTORY: must name/],
    ['docs', /PACK_DIRECTORY: docs lacks drums.1.zip/],
  ]) {
    const { status, stderr } = runScript({ ...env, PACK_DIRECTORY: directory }, 'server/main.ts');
    assert.equal(status, 1);
    assert.match(stderr, pattern);
  }
  const child = spawn(process.execPath, getNodeArguments('server/main.ts'), {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  context.after(() => child.kill());
  const exit = once(child, 'exit');
  const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(await Promise.race([once(child.stdout, 'data'), exit]));
  assert.deepEqual((await sendRequest({ url }, 'GET /health')).body, { status: 'ok' });
  child.kill('SIGTERM');
  assert.deepEqual(await exit, [0, null]);
});

test('instances that start together migrate one database without a conflict', async (context) => {
  const { url, dropDatabase } = await createTemporaryDatabase();
  context.after(dropDatabase);
  for (const database of await Promise.all([url, url, url].map(openDatabase))) {
    assert.equal(await database.$count(users), 0);
    await database.$client.end();
  }
});

test('the publish command adds a version only for changed content and keeps the earlier archive', async (context) => {
  const server = await startServer(context);
  const publishSource = (options) =>
    withPackSource(options, (directory) => runScript(getStorageEnvironment(server), 'server/publish.ts', directory));
  assert.match((await publishSource({})).stdout, /drums is at version 1/);
  assert.match((await publishSource({ seed: 2 })).stdout, /drums is at version 2/);
  assert.match((await publishSource({ productId: 'other' })).stderr, /productId of drums must stay/);
  const tokens = await signIn(server);
  await submitOrder(server, tokens, createFakeOrder('drums', 'confirmed'));
  assert.equal(await getArchiveStatus(server, tokens), 200);
  assert.equal((await sendRequest(server, 'GET /packs')).body[1].archiveUrl, '/packs/drums/archives/2');
});

test('an invalid pack source is rejected with the field or file that is wrong', async () => {
  await assert.rejects(buildTestPack({ priceMinor: 1.99 }), /priceMinor/);
  await assert.rejects(
    buildTestPack({ kits: [{ name: 'Kit', pads: [{ name: 'Kick', file: '../Kick.wav' }] }] }),
    /without a directory/,
  );
  await withPackSource({}, async (directory) => {
    await writeFile(join(directory, 'Snare.wav'), 'not audio');
    await assert.rejects(buildPack(directory), /Snare\.wav is not a mono or stereo WAV file/);
    await writeFile(join(directory, 'pack.json'), '{ "id": "drums", }');
    await assert.rejects(buildPack(directory), /pack\.json is invalid:\nSyntaxError/);
  });
});

test('no request body causes a server error', async (context) => {
  const server = await startServer(context);
  const tokens = await signIn(server);
  const value = fc.oneof(fc.string({ unit: 'binary' }), fc.jsonValue(), fc.constantFrom('apple', 'drums', '\0'));
  const fields = [
    'code',
    'codeVerifier',
    'redirectUri',
    'refreshToken',
    'store',
    'productId',
    'token',
    'receipts',
    'signedPayload',
  ];
  const bodies = fc.oneof(fc.jsonValue(), fc.record(Object.fromEntries(fields.map((field) => [field, value]))));
  const paths = fc.constantFrom(
    '/auth/login',
    '/auth/refresh',
    '/auth/logout',
    '/purchases',
    '/purchases/restore',
    '/notifications/apple',
  );
  await fc.assert(
    fc.asyncProperty(
      paths,
      bodies,
      async (path, json) => (await sendRequest(server, `POST ${path}`, { ...tokens, json })).status < 500,
    ),
    { seed: 7, numRuns: 200 },
  );
});

test('the log text of a failed query omits its parameters', async (context) => {
  const { database } = (await startServer(context)).context;
  const text = await database.execute(sql`select ${'private-value'} from missing_table`).catch(describeError);
  assert.match(text, /missing_table/);
  assert.doesNotMatch(text, /private-value/);
});
