import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFetchDownloader } from '@/dev/portable/fetchDownloader';
import { createFakeBilling } from '@/dev/store/fakeBilling';
import { createFakeOrder, createFakeReceipt } from '@/dev/store/fakeOrder';
import { openStorefront, resumeStorefront } from '@/src/application/storefront';
import { createRequestError } from '@/src/store/api/requestErrors';
import { getOwnership } from '@/src/store/ownership';
import { createStore } from '@/src/utils/store';
import { createMemoryKeyValueStore } from '@/test/fakes/deviceServices';
import { createTestLibrary } from '@/test/support/library';

import { createAuthorization, sendRequest, signIn, startServer, submitReceipt } from './requests';

/** The app's storefront on one simulated phone, against the real server. */
async function createPhone(server) {
  const secrets = new Map();
  const keyValueStore = createMemoryKeyValueStore();
  const library = await createTestLibrary();
  const services = {
    serverUrl: `${server.url}/`,
    connectivity: createStore(true),
    keyValueStore,
    secretStore: { ...createMemoryKeyValueStore(secrets), removeItem: async (key) => void secrets.delete(key) },
    billing: createFakeBilling(keyValueStore, async () => phone.orderState),
    downloader: createFetchDownloader(library.fileSystem),
    authorizationBrowser: { createRequest: async () => ({ ...phone.authorization, promptUser: async () => null }) },
  };
  const phone = {
    secrets,
    services,
    library,
    orderState: 'confirmed',
    authorization: createAuthorization(server),
    pack: (await sendRequest(server, 'GET /packs')).body[0],
    getOwnership: () => getOwnership(phone.purchases.getState(), phone.pack),
    buyPack: () => phone.purchases.buyPack(phone.pack),
    launchApp: async () => resumeStorefront(Object.assign(phone, await openStorefront(services, library))),
  };
  await phone.launchApp();
  await phone.signInFlow.startSignIn();
  return phone;
}

async function createSignedInPhone(context) {
  const server = await startServer(context);
  const phone = await createPhone(server);
  await phone.signInFlow.completeSignIn(await phone.authorization.completeForms());
  return { server, phone };
}

test('a redirect completes sign-in after a restart, once, and only with the stored state', async (context) => {
  const phone = await createPhone(await startServer(context));
  const parameters = await phone.authorization.completeForms();
  await phone.launchApp();
  await assert.rejects(phone.signInFlow.completeSignIn({ ...parameters, state: 'other' }), {
    code: 'invalid-redirect',
  });
  await Promise.all([parameters, parameters].map(phone.signInFlow.completeSignIn));
  assert.equal(phone.session.getState().user.email, 'buyer@example.test');
});

test('concurrent requests with an expired token share one refresh', async (context) => {
  const { server, phone } = await createSignedInPhone(context);
  const { mock } = context.mock.method(phone.api, 'refreshTokens');
  server.advanceClock(20);
  const results = await Promise.all([1, 2, 3].map(() => phone.session.withAccessToken(phone.api.listPurchases)));
  assert.deepEqual([results, mock.callCount()], [[[], [], []], 1]);
});

test('an unreachable server keeps the session, and a 401 clears it', async (context) => {
  const { server, phone } = await createSignedInPhone(context);
  server.advanceClock(20);
  context.mock.method(phone.api, 'refreshTokens', () => Promise.reject(createRequestError('timeout')), { times: 1 });
  await assert.rejects(phone.buyPack(), { code: 'timeout' });
  assert.equal(await phone.buyPack(), 'owned');
  await sendRequest(server, 'DELETE /account', await signIn(server));
  await phone.purchases.synchronizePurchases();
  assert.deepEqual(phone.session.getState(), { user: null, isExpired: true });
  assert.deepEqual([phone.secrets.size, phone.getOwnership()], [0, 'none']);
});

test('a purchase interrupted before verification is not charged again and completes at the next launch', async (context) => {
  const { phone } = await createSignedInPhone(context);
  const { mock } = context.mock.method(phone.services.billing, 'requestPayment');
  phone.api.submitReceipt = () => Promise.reject(createRequestError('unreachable'));
  assert.equal(await phone.buyPack(), 'processing');
  await assert.rejects(phone.buyPack(), { code: 'unreachable' });
  await phone.launchApp();
  assert.deepEqual([phone.getOwnership(), await phone.buyPack(), mock.callCount()], ['owned', 'owned', 1]);
  assert.deepEqual(await phone.services.billing.listUnfinishedReceipts(), []);
});

test('a receipt that cannot be verified hides no owned pack', async (context) => {
  const { server, phone } = await createSignedInPhone(context);
  await phone.buyPack();
  await phone.services.billing.requestPayment('drums', phone.session.getState().user.id);
  context.mock.method(server.context.verifiers.google, 'verifyReceipt', () => assert.fail('Store outage'));
  await phone.launchApp();
  assert.deepEqual([phone.getOwnership(), phone.purchases.getState().error.code], ['owned', 'server-error']);
});

test('Buy restores a pack that is already paid for, although another pack belongs to another account', async (context) => {
  const { server, phone } = await createSignedInPhone(context);
  const { billing } = phone.services;
  await submitReceipt(server, await signIn(server, 'other@example.test'), await billing.requestPayment('drums', null));
  await billing.finishPurchase(await billing.requestPayment(phone.pack.productId, null));
  assert.equal(await phone.buyPack(), 'owned');
});

test('a user who signs in during the slow request of the previous one gets their own purchases', async (context) => {
  const { phone } = await createSignedInPhone(context);
  await phone.buyPack();
  const { records } = phone.purchases.getState();
  const sendResponse = await new Promise((resolve) => {
    context.mock.method(phone.api, 'listPurchases', () => new Promise(resolve), { times: 1 });
    void phone.purchases.synchronizePurchases();
  });
  await phone.session.signOut();
  await phone.signInFlow.startSignIn();
  await phone.signInFlow.completeSignIn(await phone.authorization.completeForms('other@example.test'));
  const synchronization = phone.purchases.synchronizePurchases();
  sendResponse(records);
  await synchronization;
  assert.deepEqual(phone.purchases.getState().records, []);
});

test('a cancelled or failed payment grants nothing', async (context) => {
  const { phone } = await createSignedInPhone(context);
  phone.orderState = null;
  await assert.rejects(phone.buyPack(), { name: 'CancellationError' });
  phone.orderState = 'refunded';
  assert.equal(await phone.buyPack(), 'refunded');
  phone.orderState = 'failed';
  await assert.rejects(phone.buyPack(), { code: 'payment-failed' });
  await phone.downloads.startDownload(phone.pack);
  assert.match(phone.downloads.getState().get(phone.pack.id).error, /doesn’t own/);
});

test('a payment that awaits approval stays in processing across a restart until its receipt arrives', async (context) => {
  const { phone } = await createSignedInPhone(context);
  let emitReceipt;
  Object.assign(phone.services.billing, {
    requestPayment: async () => 'deferred',
    addReceiptListener: (listener) => (emitReceipt = listener),
  });
  await phone.buyPack();
  await phone.launchApp();
  assert.equal(phone.getOwnership(), 'processing');
  await emitReceipt(createFakeReceipt(createFakeOrder(phone.pack.productId, 'confirmed')));
  assert.equal(phone.getOwnership(), 'owned');
});

test('a download refreshes an expired token, and its kits survive a refund and sign-out', async (context) => {
  const { server, phone } = await createSignedInPhone(context);
  await phone.buyPack();
  server.advanceClock(20);
  await phone.downloads.startDownload(phone.pack);
  phone.orderState = 'refunded';
  await phone.purchases.restorePurchases();
  assert.equal(phone.getOwnership(), 'refunded');
  await phone.session.signOut();
  assert.equal(phone.library.kits.getState().items.size, 2);
});
