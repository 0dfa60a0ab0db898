import assert from 'node:assert/strict';
import { test } from 'node:test';

import { APIException } from '@apple/app-store-server-library';

import { fakeVerifiers } from '@/dev/store/fakeVerifiers';
import { createAppleVerifier } from '@/server/billing/appleVerifier';
import { purchases } from '@/server/database/schema';

import { createAppleSigner } from './appleSigner';
import {
  getArchiveStatus,
  listPurchaseStates,
  restoreReceipts,
  sendRequest,
  signIn,
  startServer,
  submitReceipt,
} from './requests';

const signer = createAppleSigner();
const APP = { bundleId: 'app.chopwax', environment: 'Production' };
const START_MS = Date.now();
const REFUND = { revocationDate: START_MS + 1, signedDate: START_MS + 1 };

const signTransaction = (changes, { signPayload } = signer) =>
  signPayload({
    ...APP,
    transactionId: '100',
    originalTransactionId: '100',
    productId: 'drums',
    purchaseDate: START_MS,
    signedDate: START_MS,
    ...changes,
  });
const createReceipt = (token, productId = 'drums') => ({ store: 'apple', productId, token });

async function startAppleServer(context) {
  /** Functions that give the App Store Server API's response, by environment and transaction id. */
  const latestTransactions = {};
  const apple = createAppleVerifier({
    bundleId: APP.bundleId,
    appId: 1,
    rootCertificate: signer.rootCertificate,
    hasOnlineChecks: false,
    createClient: (environment) => ({
      async getTransactionInfo(transactionId) {
        const signedTransactionInfo = await latestTransactions[`${environment} ${transactionId}`]?.();
        if (!signedTransactionInfo) throw new APIException(404, 4040010);
        return { signedTransactionInfo };
      },
    }),
  });
  const server = await startServer(context, { verifiers: { ...fakeVerifiers, apple } });
  return { server, latestTransactions, tokens: await signIn(server) };
}

async function sendNotification(server, notificationType, changes, { signPayload } = signer) {
  const data = {
    ...APP,
    appAppleId: 1,
    signedTransactionInfo: await signTransaction(changes),
  };
  const signedPayload = await signPayload({ notificationType, signedDate: START_MS, data });
  return (await sendRequest(server, 'POST /notifications/apple', { json: { signedPayload } })).status;
}

test('a signed transaction grants the product that it names, once', async (context) => {
  const { server, tokens } = await startAppleServer(context);
  for (const changes of [{}, {}, { transactionId: '101' }]) {
    const { body } = await submitReceipt(server, tokens, createReceipt(await signTransaction(changes), 'keys'));
    assert.equal(body.packId, 'drums');
  }
  assert.deepEqual(await listPurchaseStates(server, tokens), ['confirmed']);
  const otherUser = await signIn(server, 'other@example.test');
  assert.equal((await submitReceipt(server, otherUser, createReceipt(await signTransaction()))).status, 409);
});

test('a transaction of another chain, app or environment, or with a changed payload, is rejected', async (context) => {
  const { server, tokens } = await startAppleServer(context);
  const [header, , signature] = (await signTransaction({ productId: 'keys' })).split('.');
  const invalidTokens = await Promise.all([
    'not a JWS',
    [header, (await signTransaction()).split('.')[1], signature].join('.'),
    signTransaction({}, createAppleSigner()),
    signTransaction({ bundleId: 'app.other' }),
    signTransaction({ environment: 'Xcode' }),
    signTransaction({ environment: 'LocalTesting' }),
  ]);
  for (const token of invalidTokens)
    assert.equal((await submitReceipt(server, tokens, createReceipt(token))).status, 422);
  assert.deepEqual(await listPurchaseStates(server, tokens), []);
});

test('a refund notification outlasts the older receipt, also if it arrives first, until it is reversed', async (context) => {
  const { server, tokens } = await startAppleServer(context);
  assert.equal(await sendNotification(server, 'REFUND', REFUND, createAppleSigner()), 422);
  assert.equal(await sendNotification(server, 'REFUND', REFUND), 200);
  await restoreReceipts(server, tokens, [createReceipt(await signTransaction())]);
  assert.deepEqual(await listPurchaseStates(server, tokens), ['refunded']);
  await sendNotification(server, 'REFUND_REVERSED', { signedDate: START_MS + 2 });
  await sendNotification(server, 'REFUND', REFUND);
  assert.equal(await getArchiveStatus(server, tokens), 200);
});

test('restore finds a refund whose notification was missed', async (context) => {
  const { server, tokens, latestTransactions } = await startAppleServer(context);
  await submitReceipt(server, tokens, createReceipt(await signTransaction()));
  latestTransactions['Production 100'] = () => signTransaction(REFUND);
  assert.equal((await restoreReceipts(server, tokens)).body.purchases[0].state, 'refunded');
});

test('a sandbox purchase is recorded as such, and no replay extends its 48 hours', async (context) => {
  const { server, tokens, latestTransactions } = await startAppleServer(context);
  const receipt = createReceipt(await signTransaction({ environment: 'Sandbox' }));
  latestTransactions['Sandbox 100'] = () => signTransaction({ environment: 'Sandbox', signedDate: START_MS + 1 });
  assert.equal((await submitReceipt(server, tokens, receipt)).body.state, 'confirmed');
  for (const [hours, state, status] of [
    [47, 'confirmed', 200],
    [1, 'refunded', 403],
  ]) {
    server.advanceClock(60 * hours);
    const newTokens = await signIn(server);
    assert.equal((await restoreReceipts(server, newTokens, [receipt])).body.purchases[0].state, state);
    assert.equal(await getArchiveStatus(server, newTokens), status);
  }
  const [row] = await server.context.database.select().from(purchases);
  assert.deepEqual([row.environment, row.reportedAt.getTime()], ['sandbox', START_MS + 1]);
});

test('a repurchase survives restore and late statements about the first refund, until it is refunded too', async (context) => {
  const { server, tokens, latestTransactions } = await startAppleServer(context);
  const repurchase = { transactionId: '101', purchaseDate: START_MS + 2, signedDate: START_MS + 2 };
  latestTransactions['Production 100'] = () => signTransaction({ ...REFUND, signedDate: START_MS + 5 });
  latestTransactions['Production 101'] = () => signTransaction(repurchase);
  await submitReceipt(server, tokens, createReceipt(await signTransaction()));
  await sendNotification(server, 'REFUND', { ...REFUND, signedDate: START_MS + 3 });
  await submitReceipt(server, tokens, createReceipt(await signTransaction(repurchase)));
  await sendNotification(server, 'REFUND', { ...REFUND, signedDate: START_MS + 4 });
  assert.equal((await restoreReceipts(server, tokens)).body.purchases[0].state, 'confirmed');

  latestTransactions['Production 101'] = () =>
    signTransaction({ ...repurchase, revocationDate: START_MS + 6, signedDate: START_MS + 6 });
  assert.equal((await restoreReceipts(server, tokens)).body.purchases[0].state, 'refunded');
});

test('a recheck that fails or never answers does not stop the rest of a restore', async (context) => {
  const { server, tokens, latestTransactions } = await startAppleServer(context);
  const receipts = await Promise.all(
    ['100', '200', '300'].map(async (id) =>
      createReceipt(await signTransaction({ transactionId: id, originalTransactionId: id })),
    ),
  );
  latestTransactions['Production 100'] = () => signTransaction(REFUND);
  latestTransactions['Production 200'] = () => Promise.reject(new APIException(500));
  latestTransactions['Production 300'] = () => new Promise(() => undefined);
  const { body } = await restoreReceipts(server, tokens, receipts);
  assert.deepEqual(body.purchases.map(({ orderId, state }) => `${orderId} ${state}`).sort(), [
    '100 refunded',
    '200 confirmed',
    '300 confirmed',
  ]);
  assert.deepEqual(body.refusals, []);
});
