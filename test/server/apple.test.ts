import assert from 'node:assert/strict';
import { test } from 'node:test';

import { APIException } from '@apple/app-store-server-library';

import { fakeVerifiers } from '@/dev/store/fakeVerifiers';
import { createAppleVerifier } from '@/server/billing/appleVerifier';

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
  /** What the App Store Server API returns, by environment. */
  const latestTransactions = {};
  const apple = createAppleVerifier({
    bundleId: APP.bundleId,
    appId: 1,
    rootCertificate: signer.rootCertificate,
    hasOnlineChecks: false,
    createClient: (environment) => ({
      async getTransactionInfo() {
        if (!latestTransactions[environment]) throw new APIException(404, 4040010);
        return { signedTransactionInfo: latestTransactions[environment] };
      },
    }),
  });
  const server = await startServer(context, { verifiers: { ...fakeVerifiers, apple } });
  return { server, latestTransactions, tokens: await signIn(server) };
}

async function sendNotification(server, notificationType, changes, { signPayload } = signer) {
  const data = {
    ...APP,
    environment: 'Sandbox',
    signedTransactionInfo: await signTransaction({ environment: 'Sandbox', ...changes }),
  };
  const signedPayload = await signPayload({ notificationType, signedDate: START_MS, data });
  return (await sendRequest(server, 'POST /notifications/apple', { json: { signedPayload } })).status;
}

test('a signed transaction grants the product that it names, once', async (context) => {
  const { server, tokens } = await startAppleServer(context);
  for (const changes of [{}, { environment: 'Sandbox' }, { transactionId: '101' }]) {
    const { body } = await submitReceipt(server, tokens, createReceipt(await signTransaction(changes), 'keys'));
    assert.equal(body.packId, 'drums');
  }
  assert.deepEqual(await listPurchaseStates(server, tokens), ['confirmed']);
  const otherUser = await signIn(server, 'other@example.test');
  assert.equal((await submitReceipt(server, otherUser, createReceipt(await signTransaction()))).status, 409);
});

test('a transaction of another chain, app or environment, or with a changed payload, is refused', async (context) => {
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
  latestTransactions.Sandbox = await signTransaction({ ...REFUND, environment: 'Sandbox' });
  assert.equal((await restoreReceipts(server, tokens)).body.purchases[0].state, 'refunded');
});
