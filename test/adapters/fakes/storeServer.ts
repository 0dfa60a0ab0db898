import { createHash, randomUUID } from 'node:crypto';

import { appStore } from './billing';

/* The part of the store's API that the adapters need. test/server covers the real server. */

export const USER = { id: randomUUID(), email: 'producer@example.com' };
export const storeServer = {};

export function resetStoreServer() {
  Object.assign(storeServer, {
    packs: [],
    archive: null,
    codeChallenge: null,
    submittedOrders: new Set(),
    requestedOffsets: [],
    /** May return a response in place of the route’s own. */
    interceptRequest: () => undefined,
  });
}

/** Signs the user in on the page at `pageUrl`, and returns the address that the page redirects to. */
export function authorizeUser(pageUrl) {
  const parameters = new URL(pageUrl).searchParams;
  storeServer.codeChallenge = parameters.get('code_challenge');
  return `${parameters.get('redirect_uri')}?code=code&state=${parameters.get('state')}`;
}

function exchangeCode({ codeVerifier }) {
  if (createHash('sha256').update(codeVerifier).digest('base64url') !== storeServer.codeChallenge)
    return { status: 401 };
  storeServer.codeChallenge = null;
  const claims = { sub: USER.id, sid: randomUUID(), email: USER.email, exp: Date.now() / 1000 + 3600 };
  const accessToken = `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
  return { data: { accessToken, refreshToken: 'refresh-token' } };
}

const createRecord = ({ productId, token, state }) => ({
  packId: productId,
  userId: USER.id,
  orderId: token,
  state: state === 'purchased' ? 'confirmed' : 'pending',
  purchasedAt: new Date(0).toISOString(),
});
const listRecords = () => [...storeServer.submittedOrders].map(createRecord);

function submitReceipt({ token }) {
  const order = appStore.orders.find((candidate) => candidate.token === token);
  storeServer.submittedOrders.add(order);
  return createRecord(order);
}

const ROUTES = {
  'get /packs': () => ({ data: storeServer.packs }),
  'post /auth/login': exchangeCode,
  'post /auth/logout': () => ({ status: 204 }),
  'get /purchases': () => ({ data: listRecords() }),
  'post /purchases': (receipt) => ({ data: submitReceipt(receipt) }),
  'post /purchases/restore'({ receipts }) {
    receipts.forEach(submitReceipt);
    return { data: { purchases: listRecords(), refusals: [] } };
  },
  'get /archive'(_body, headers) {
    if (!headers.Authorization) return { status: 401 };
    const [firstByte, lastByte = Infinity] = headers.Range.match(/\d+/g).map(Number);
    storeServer.requestedOffsets.push(firstByte);
    return { status: 206, data: storeServer.archive.subarray(firstByte, lastByte + 1) };
  },
};

export async function handleRequest({ method, url, headers, data }) {
  const route = `${method} ${new URL(url).pathname}`;
  return {
    status: 200,
    ...((await storeServer.interceptRequest(route)) ?? ROUTES[route](data && JSON.parse(data), headers)),
  };
}

export async function handleAxiosRequest(config) {
  const response = await handleRequest(config);
  if (response.status >= 300)
    throw Object.assign(new Error(`HTTP ${response.status}`), { isAxiosError: true, response });
  return response;
}
