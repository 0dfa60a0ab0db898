import assert from 'node:assert/strict';
import { test } from 'node:test';

import { auth } from '@googleapis/androidpublisher';

import { fakeVerifiers } from '@/dev/store/fakeVerifiers';
import { createGoogleVerifier } from '@/server/billing/googleVerifier';
import { describeError } from '@/server/errors';
import { runMaintenance } from '@/server/maintenance';
import { startHttpServer } from '@/test/support/httpServer';

import { listPurchaseStates, restoreReceipts, signIn, startServer, submitReceipt } from './requests';

const RECEIPT = { store: 'google', productId: 'drums', token: 'play.token-1' };
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.chopwax/purchases';
const ORDER_PATH = `${PURCHASES_PATH}/products/drums/tokens/${RECEIPT.token}`;

/** Starts the server with Google's client pointed at a loopback mock that knows one order. */
async function startGoogleServer(context, purchaseState) {
  const order = { orderId: 'GPA.1', purchaseState, acknowledgementState: 0, purchaseTimeMillis: '1700000000000' };
  const mock = { order, acknowledgementStatus: 200, voidedPurchases: [] };
  function createResponse({ url, headers }) {
    if (headers.authorization !== 'Bearer fixed-token') return [401];
    if (url === ORDER_PATH) return [200, order];
    if (url === `${PURCHASES_PATH}/voidedpurchases`) return [200, { tokenPagination: { nextPageToken: 'page2' } }];
    if (url === `${PURCHASES_PATH}/voidedpurchases?token=page2`)
      return [200, { voidedPurchases: mock.voidedPurchases }];
    if (url !== `${ORDER_PATH}:acknowledge` || order.acknowledgementState === 1) return [400];
    if (mock.acknowledgementStatus === 200) order.acknowledgementState = 1;
    return [mock.acknowledgementStatus];
  }
  const rootUrl = await startHttpServer(context, (request, response) => {
    const [status, body = {}] = createResponse(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  const client = new auth.OAuth2();
  client.setCredentials({ access_token: 'fixed-token' });
  const google = createGoogleVerifier('app.chopwax', { auth: client, rootUrl, noProxy: [new URL(rootUrl)] });
  const server = await startServer(context, { verifiers: { ...fakeVerifiers, google } });
  return { server, mock, tokens: await signIn(server) };
}

test('a pending order is confirmed and acknowledged only once it is paid', async (context) => {
  const { server, mock, tokens } = await startGoogleServer(context, 2);
  assert.equal((await submitReceipt(server, tokens, RECEIPT)).body.state, 'pending');
  assert.equal(mock.order.acknowledgementState, 0);
  mock.order.purchaseState = 0;
  const responses = await Promise.all([1, 2, 3].map(() => submitReceipt(server, tokens, RECEIPT)));
  assert.ok(responses.every(({ body }) => body.state === 'confirmed' && body.orderId === 'GPA.1'));
  assert.equal(mock.order.acknowledgementState, 1);
});

test('a failed acknowledgement fails the request, so that the app submits the receipt again', async (context) => {
  const { server, mock, tokens } = await startGoogleServer(context, 0);
  mock.acknowledgementStatus = 503;
  assert.equal((await submitReceipt(server, tokens, RECEIPT)).status, 500);
  mock.acknowledgementStatus = 200;
  assert.equal((await submitReceipt(server, tokens, RECEIPT)).status, 200);
  assert.equal(mock.order.acknowledgementState, 1);
});

test('an unknown token, and a token of another product, are rejected', async (context) => {
  const { server, tokens } = await startGoogleServer(context, 0);
  for (const changes of [{ token: 'forged' }, { token: '..' }, { token: `${RECEIPT.token}?` }, { productId: 'keys' }]) {
    assert.equal((await submitReceipt(server, tokens, { ...RECEIPT, ...changes })).status, 422);
  }
});

for (const [purchaseState, expectedState] of [
  [0, 'refunded'],
  [2, 'failed'],
]) {
  test(`an order that is canceled in purchaseState ${purchaseState} becomes ${expectedState}`, async (context) => {
    const { server, mock, tokens } = await startGoogleServer(context, purchaseState);
    await submitReceipt(server, tokens, RECEIPT);
    mock.order.purchaseState = 1;
    await restoreReceipts(server, tokens);
    assert.deepEqual(await listPurchaseStates(server, tokens), [expectedState]);
  });
}

test('an order that is paid while the app is closed is acknowledged by maintenance', async (context) => {
  const { server, mock, tokens } = await startGoogleServer(context, 2);
  await submitReceipt(server, tokens, RECEIPT);
  mock.order.purchaseState = 0;
  await runMaintenance(server.context);
  assert.deepEqual([await listPurchaseStates(server, tokens), mock.order.acknowledgementState], [['confirmed'], 1]);
});

test('maintenance retries a failed acknowledgement, also while the refund list is unavailable', async (context) => {
  const { server, mock, tokens } = await startGoogleServer(context, 2);
  await submitReceipt(server, tokens, RECEIPT);
  mock.order.purchaseState = 0;
  mock.acknowledgementStatus = 503;
  await assert.rejects(runMaintenance(server.context), (error) => !describeError(error).includes(RECEIPT.token));
  mock.acknowledgementStatus = 200;
  context.mock.method(server.context.verifiers.google, 'listVoidedKeys', () => assert.fail('Quota exceeded'));
  await assert.rejects(runMaintenance(server.context), (error) => describeError(error).includes('Quota exceeded'));
  assert.deepEqual([await listPurchaseStates(server, tokens), mock.order.acknowledgementState], [['confirmed'], 1]);
});

test('a voided order stays refunded although Google still reports it as purchased', async (context) => {
  const { server, mock, tokens } = await startGoogleServer(context, 0);
  mock.voidedPurchases.push({ purchaseToken: RECEIPT.token });
  await submitReceipt(server, tokens, RECEIPT);
  await runMaintenance(server.context);
  await restoreReceipts(server, tokens, [RECEIPT]);
  assert.deepEqual(await listPurchaseStates(server, tokens), ['refunded']);
});
