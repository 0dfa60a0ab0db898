import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeJwt } from 'jose';

import { changeOrderState, createFakeOrder, createFakeReceipt } from '@/dev/store/fakeOrder';

import {
  createAuthorization,
  getArchiveStatus,
  listPurchaseStates,
  restoreReceipts,
  sendRequest,
  signIn,
  startServer,
  submitOrder,
} from './requests';

test('the catalog and previews need no sign-in', async (context) => {
  const server = await startServer(context);
  const { body: packs } = await sendRequest(server, 'GET /packs');
  assert.deepEqual(
    packs.map(({ id, sampleCount }) => `${id} ${sampleCount}`),
    ['keys 2', 'drums 2'],
  );
  assert.equal((await sendRequest(server, 'GET /packs/drums/preview')).headers.get('content-type'), 'audio/mpeg');
  assert.equal((await sendRequest(server, 'GET /packs/missing/preview')).status, 404);
  assert.equal((await sendRequest(server, 'GET /packs/..%2Fdrums/preview')).status, 400);
});

test('only a confirmed owner gets the archive, whole or by range', async (context) => {
  const server = await startServer(context);
  const [owner, otherUser] = [await signIn(server), await signIn(server, 'other@example.test')];
  const order = createFakeOrder('drums', 'pending');
  for (const earlierOrder of [createFakeOrder('keys', 'confirmed'), createFakeOrder('drums', 'failed'), order]) {
    await submitOrder(server, owner, earlierOrder);
    assert.equal(await getArchiveStatus(server, owner), 403);
  }
  await submitOrder(server, owner, changeOrderState(order, 'confirmed'));
  assert.equal(await getArchiveStatus(server, {}), 401);
  assert.equal(await getArchiveStatus(server, otherUser), 403);

  const { archiveUrl, sizeBytes } = (await sendRequest(server, 'GET /packs')).body[1];
  const getArchive = (headers) => sendRequest(server, `GET ${archiveUrl}`, { ...owner, headers });
  const whole = await getArchive();
  assert.equal(whole.body.length, sizeBytes);
  assert.equal(whole.headers.get('cache-control'), 'no-store');
  const part = await getArchive({ range: 'bytes=100-199' });
  assert.deepEqual([part.status, part.body], [206, whole.body.subarray(100, 200)]);
  assert.equal((await getArchive({ range: `bytes=${sizeBytes}-` })).status, 416);
});

test('one receipt grants one pack to one account, however it is sent to two instances', async (context) => {
  const server = await startServer(context);
  const instances = [server, await server.startInstance()];
  const accounts = [await signIn(server), await signIn(server, 'other@example.test')];
  const order = createFakeOrder('drums', 'confirmed');
  const responses = await Promise.all(
    Array.from({ length: 40 }, (_, index) => submitOrder(instances[index % 2], accounts[(index >> 1) % 2], order)),
  );
  assert.deepEqual(
    [200, 409].map((expected) => responses.filter(({ status }) => status === expected).length),
    [20, 20],
  );
  for (const tokens of accounts)
    assert.equal((await submitOrder(server, tokens, { ...order, productId: 'keys' })).status, 422);
  const states = await Promise.all(accounts.map((tokens) => listPurchaseStates(server, tokens)));
  assert.deepEqual(states.flat(), ['confirmed']);
});

test('a sign-in can start on one instance and continue on another', async (context) => {
  const server = await startServer(context);
  const instance = await server.startInstance();
  const authorization = createAuthorization(server);
  await authorization.submitForm({ email: 'buyer@example.test' });
  const { parameters } = await authorization.submitForm({ code: server.mails[0].code }, { instance });
  const { body: tokens } = await authorization.exchangeCode(parameters.code);
  assert.deepEqual(await listPurchaseStates(instance, tokens), []);
  await sendRequest(instance, 'POST /auth/logout', { json: tokens });
  assert.equal(await getArchiveStatus(server, tokens), 401);
});

test('restoring the original receipt does not undo a refund, and a new order grants the pack again', async (context) => {
  const server = await startServer(context);
  const tokens = await signIn(server);
  const order = createFakeOrder('drums', 'confirmed');
  await submitOrder(server, tokens, order);
  await submitOrder(server, tokens, changeOrderState(order, 'refunded'));
  await restoreReceipts(server, tokens, [createFakeReceipt(order)]);
  assert.deepEqual(await listPurchaseStates(server, tokens), ['refunded']);
  assert.equal(await getArchiveStatus(server, tokens), 403);
  await submitOrder(server, tokens, createFakeOrder('drums', 'confirmed'));
  assert.equal(await getArchiveStatus(server, tokens), 200);
});

test('a receipt belongs to the account that paid until that account is deleted', async (context) => {
  const server = await startServer(context);
  const [payer, otherUser] = [await signIn(server), await signIn(server, 'other@example.test')];
  const receipts = [
    createFakeOrder('drums', 'confirmed', decodeJwt(payer.accessToken).sub),
    createFakeOrder('keys', 'confirmed'),
  ].map(createFakeReceipt);
  const { body } = await restoreReceipts(server, otherUser, receipts);
  assert.deepEqual(
    [body.purchases.map(({ packId }) => packId), body.refusals.map(({ code }) => code)],
    [['keys'], ['receipt-claimed']],
  );
  assert.equal(await getArchiveStatus(server, payer), 200);
  await sendRequest(server, 'DELETE /account', payer);
  await restoreReceipts(server, otherUser, receipts);
  assert.equal(await getArchiveStatus(server, otherUser), 200);
});
