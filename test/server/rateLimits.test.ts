import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOURLY_LIMITS } from '@/server/auth/rateLimits';

import { createAuthorization, startServer } from './requests';

const email = 'buyer@example.test';

/** Requests codes as the clients that a proxy reports, and returns how many were mailed. */
async function countSentMails(server, requestCount, getClientAddress, getEmail = () => email) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      createAuthorization(server).submitForm(
        { email: getEmail(index) },
        { headers: { 'x-forwarded-for': getClientAddress(index) } },
      ),
    ),
  );
  return responses.filter(({ status }) => status === 200).length;
}

test('mails that could not be sent do not count against their address', async (context) => {
  const server = await startServer(context);
  const { mock } = context.mock.method(server.context.mailer, 'sendSignInCode', () =>
    Promise.reject(new Error('SMTP failure')),
  );
  assert.equal(await countSentMails(server, 12, () => '192.0.2.1'), 0);
  mock.restore();
  assert.equal(await countSentMails(server, 6, () => '192.0.2.1'), 5);
});

test('one client cannot lock the owner out, and many clients cannot flood an address', async (context) => {
  const server = await startServer(context, { proxyCount: 1 });
  assert.equal(await countSentMails(server, 30, () => '192.0.2.1'), 5);
  assert.equal(await countSentMails(server, 1, () => '192.0.2.2'), 1);
  assert.equal(await countSentMails(server, 30, (index) => `198.51.100.${index}`), HOURLY_LIMITS.mailsPerAddress - 6);
});

test('a client is one IPv6 /64 or one IPv4 address, however the proxy writes it', async (context) => {
  const server = await startServer(context, { proxyCount: 1 });
  for (const getClientAddress of [
    (index) => `2001:db8:0:1:${index}::1`,
    (index) => (index % 2 ? `[2001:DB8:0:2::${index}]:${5000 + index}` : `2001:db8::2:0:0:0:${index}`),
    (index) => (index % 2 ? `192.0.2.1:${5000 + index}` : '::ffff:192.0.2.1'),
  ])
    assert.equal(await countSentMails(server, 40, getClientAddress, (index) => index + email), 30);
});
