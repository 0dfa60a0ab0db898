import { createHash, randomBytes } from 'node:crypto';

import { createFakeReceipt } from '@/dev/store/fakeOrder';
import { buildTestPack } from '@/test/support/packs';
import { startStoreServer } from '@/test/support/storeServer';

/** Starts a server with the packs `drums` and `keys` for the duration of one test. */
export async function startServer(testContext, options) {
  const server = await startStoreServer([await buildTestPack(), await buildTestPack({ id: 'keys' })], options);
  testContext.after(server.close);
  return server;
}

/** `route` has the form `GET /packs`. */
export async function sendRequest(server, route, { accessToken, json, headers } = {}) {
  const [method, path] = route.split(' ');
  const response = await fetch(server.url + path, {
    method,
    body: JSON.stringify(json),
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(json !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('content-type')?.includes('json');
  return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes.toString()) : bytes };
}

/** Acts as the browser of one authorization request. */
export function createAuthorization(server, queryChanges) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const state = randomBytes(8).toString('hex');
  const [redirectUri] = server.context.redirectUris;
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: 'chopwax',
    redirect_uri: redirectUri,
    state,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...queryChanges,
  });

  async function submitForm(fields, { instance = server, headers } = {}) {
    const response = await fetch(`${instance.url}/auth/authorize?${query}`, {
      method: 'POST',
      body: new URLSearchParams(fields),
      headers,
      redirect: 'manual',
    });
    const location = response.headers.get('location');
    return {
      status: response.status,
      page: await response.text(),
      parameters: location && Object.fromEntries(new URL(location).searchParams),
    };
  }

  return {
    codeVerifier,
    state,
    redirectUri,
    submitForm,
    async completeForms(email = 'buyer@example.test') {
      await submitForm({ email });
      return (await submitForm({ email, code: server.mails.at(-1).code })).parameters;
    },
    exchangeCode: (code, changes) =>
      sendRequest(server, 'POST /auth/login', { json: { code, codeVerifier, redirectUri, ...changes } }),
  };
}

export async function signIn(server, email) {
  const authorization = createAuthorization(server);
  return (await authorization.exchangeCode((await authorization.completeForms(email)).code)).body;
}

export const submitReceipt = (server, tokens, receipt) =>
  sendRequest(server, 'POST /purchases', { ...tokens, json: receipt });
export const submitOrder = (server, tokens, order) => submitReceipt(server, tokens, createFakeReceipt(order));
export const restoreReceipts = (server, tokens, receipts = []) =>
  sendRequest(server, 'POST /purchases/restore', { ...tokens, json: { receipts } });
export const refreshTokens = (server, { refreshToken }) =>
  sendRequest(server, 'POST /auth/refresh', { json: { refreshToken } });
export const getArchiveStatus = async (server, tokens) =>
  (await sendRequest(server, 'GET /packs/drums/archives/1', tokens)).status;
export const listPurchaseStates = async (server, tokens) =>
  (await sendRequest(server, 'GET /purchases', tokens)).body.map(({ state }) => state);
