import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';

import { HOURLY_LIMITS } from '@/server/auth/rateLimits';
import { sessions, signInCodes, users } from '@/server/database/schema';
import { runMaintenance } from '@/server/maintenance';
import { REJECTED_ADDRESS } from '@/test/support/storeServer';

import { createAuthorization, refreshTokens, sendRequest, signIn, startServer } from './requests';

const email = 'buyer@example.test';
const getAccessStatus = async (server, tokens) => (await sendRequest(server, 'GET /purchases', tokens)).status;

test('an address signs in to one account whatever its case, surrounding spaces and invisible characters', async (context) => {
  const server = await startServer(context);
  const [first, second] = [await signIn(server, email), await signIn(server, ' \u00a0\u202aBuyer@Example.TEST\u200b ')];
  assert.equal(decodeJwt(first.accessToken).sub, decodeJwt(second.accessToken).sub);
  assert.deepEqual(
    server.mails.map((mail) => mail.recipient),
    [email, email],
  );
});

test('the form rejects bad addresses and links, and escapes what was typed', async (context) => {
  const server = await startServer(context);
  for (const text of [
    '',
    'buyer',
    `${email}, other@example.test`,
    `${email}\r\nBcc: other@example.test`,
    '"><script>',
  ]) {
    const { status, page } = await createAuthorization(server).submitForm({ email: text });
    assert.equal(status, 400);
    assert.match(page, /Enter an e-mail address/);
    assert.doesNotMatch(page, /<script>/);
  }
  for (const changes of [
    { redirect_uri: 'other://callback' },
    { code_challenge_method: 'plain' },
    { code_challenge: '' },
  ]) {
    assert.match((await createAuthorization(server, changes).submitForm({ email })).page, /link isn’t valid/);
  }
  assert.match((await createAuthorization(server).submitForm({ email: REJECTED_ADDRESS })).page, /couldn’t be sent/);
  assert.deepEqual(server.mails, []);
});

test('a mailed code is stored as a hash, belongs to its request and works once', async (context) => {
  const server = await startServer(context);
  const authorization = createAuthorization(server);
  await authorization.submitForm({ email });
  const [{ code }] = server.mails;
  assert.ok(!JSON.stringify(await server.context.database.select().from(signInCodes)).includes(code));
  assert.equal((await createAuthorization(server).submitForm({ email, code })).status, 400);
  const pastedCode = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
  const responses = await Promise.all([1, 2, 3].map(() => authorization.submitForm({ email, code: pastedCode })));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [303, 400, 400]);
});

test('a mailed code stops working after five wrong attempts or ten minutes', async (context) => {
  const server = await startServer(context);
  const authorization = createAuthorization(server);
  const submitMailedCode = () => authorization.submitForm({ email, code: server.mails.at(-1).code });
  await authorization.submitForm({ email });
  for (let attempt = 0; attempt < 5; attempt++)
    assert.match((await authorization.submitForm({ email, code: '1' })).page, /isn’t right/);
  assert.match((await submitMailedCode()).page, /no longer works/);
  await authorization.submitForm({ email });
  server.advanceClock(10);
  assert.match((await submitMailedCode()).page, /no longer works/);
  await authorization.submitForm({ email });
  assert.equal((await submitMailedCode()).parameters.state, authorization.state);
});

test('a code is accepted in the digits of an Arabic, Persian or full-width keypad', async (context) => {
  const server = await startServer(context);
  const { submitForm } = createAuthorization(server);
  for (const zeroCodePoint of [0x660, 0x6f0, 0xff10]) {
    await submitForm({ email });
    const code = server.mails
      .at(-1)
      .code.replace(/\d/g, (digit) => String.fromCodePoint(zeroCodePoint + Number(digit)));
    assert.equal((await submitForm({ email, code })).status, 303);
  }
});

test('a new code is announced, and the last one can still be entered if none can be sent', async (context) => {
  const server = await startServer(context);
  const { submitForm } = createAuthorization(server);
  await submitForm({ email });
  assert.match((await submitForm({ email, resend: 'true' })).page, /We sent a new code/);
  context.mock.method(server.context.mailer, 'sendSignInCode', () => Promise.reject(new Error('SMTP failure')));
  const { page } = await submitForm({ email, resend: 'true' });
  assert.match(page, /name="code"[^]*role="alert"/);
  assert.equal((await submitForm({ email, code: server.mails.at(-1).code })).status, 303);
});

test('mails and attempts are limited per address and per client for an hour', async (context) => {
  const server = await startServer(context);
  async function countAcceptedRequests(requestCount, createFields) {
    const responses = await Promise.all(
      Array.from({ length: requestCount }, (_, index) =>
        createAuthorization(server).submitForm(createFields(index), {
          headers: { 'x-forwarded-for': `192.0.2.${index}` },
        }),
      ),
    );
    server.advanceClock(60);
    return responses.filter(({ status }) => status !== 429).length;
  }
  assert.equal(await countAcceptedRequests(8, () => ({ email })), HOURLY_LIMITS.mailsPerAddressAndClient);
  assert.equal(await countAcceptedRequests(33, (index) => ({ email: index + email })), HOURLY_LIMITS.mailsPerClient);
  assert.equal(await countAcceptedRequests(63, () => ({ email, code: '1' })), HOURLY_LIMITS.attemptsPerClient);
  assert.equal(await countAcceptedRequests(1, () => ({ email })), 1);
});

test('an authorization code is rejected if it is forged, expired, replayed or lacks its verifier', async (context) => {
  const server = await startServer(context);
  const { completeForms, exchangeCode } = createAuthorization(server);
  assert.equal((await exchangeCode('forged')).status, 401);
  for (const changes of [{ codeVerifier: 'a'.repeat(43) }, { redirectUri: 'other://callback' }]) {
    assert.equal((await exchangeCode((await completeForms()).code, changes)).status, 401);
  }
  const expiredRedirect = await completeForms();
  server.advanceClock(5);
  assert.equal((await exchangeCode(expiredRedirect.code)).status, 401);
  const { code } = await completeForms();
  assert.equal((await exchangeCode(code)).status, 200);
  assert.equal((await exchangeCode(code)).status, 401);
});

test('forged and expired tokens are rejected', async (context) => {
  const server = await startServer(context);
  const tokens = await signIn(server);
  const claims = decodeJwt(tokens.accessToken);
  const otherKeyToken = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32));
  for (const accessToken of [undefined, otherKeyToken, new UnsecuredJWT(claims).encode(), tokens.refreshToken]) {
    assert.equal(await getAccessStatus(server, { accessToken }), 401);
  }
  assert.equal((await refreshTokens(server, { refreshToken: `${claims.sid}.0.forged` })).status, 401);
  assert.equal(await getAccessStatus(server, tokens), 200);
  server.advanceClock(15);
  assert.equal(await getAccessStatus(server, tokens), 401);
  await signIn(server);
  server.advanceClock(181 * 24 * 60);
  assert.equal((await refreshTokens(server, tokens)).status, 401);
  await runMaintenance(server.context);
  assert.equal(await server.context.database.$count(sessions), 0);
});

test('concurrent refreshes get one successor, and a later replay revokes the session', async (context) => {
  const server = await startServer(context);
  const tokens = await signIn(server);
  const responses = await Promise.all([1, 2, 3].map(() => refreshTokens(server, tokens)));
  const [{ body: successor }] = responses;
  assert.notEqual(successor.refreshToken, tokens.refreshToken);
  assert.ok(responses.every(({ body }) => body.refreshToken === successor.refreshToken));
  assert.equal(await getAccessStatus(server, successor), 200);
  server.advanceClock(2);
  assert.equal((await refreshTokens(server, tokens)).status, 401);
  assert.equal((await refreshTokens(server, successor)).status, 401);
  assert.equal(await getAccessStatus(server, successor), 401);
});

test('a refresh whose response was lost can be repeated a day later', async (context) => {
  const server = await startServer(context);
  const tokens = await signIn(server);
  await refreshTokens(server, tokens);
  assert.equal(await getAccessStatus(server, tokens), 200);
  server.advanceClock(24 * 60);
  assert.equal(await getAccessStatus(server, (await refreshTokens(server, tokens)).body), 200);
});

test('logout revokes one session and account deletion revokes all', async (context) => {
  const server = await startServer(context);
  const [first, second, third] = [await signIn(server), await signIn(server), await signIn(server)];
  await sendRequest(server, 'POST /auth/logout', { json: first });
  assert.equal(await getAccessStatus(server, first), 401);
  assert.equal((await refreshTokens(server, first)).status, 401);
  assert.equal((await sendRequest(server, 'DELETE /account', second)).status, 204);
  assert.equal(await getAccessStatus(server, third), 401);
  assert.equal(await server.context.database.$count(users), 0);
});

test('the stylesheet and logo of the sign-in page are served', async (context) => {
  const server = await startServer(context);
  const { page } = await createAuthorization(server).submitForm({ email });
  const names = page.match(/(?<=(href|src)=")[^"]+/g);
  assert.equal(names.length, 3);
  for (const name of names) assert.equal((await sendRequest(server, `GET /auth/${name}`)).status, 200);
});
