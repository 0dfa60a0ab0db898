import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startHttpServer } from '@/test/support/httpServer';

import { createApiClient } from './apiClient';

const FAILURES = [
  ['a server that never answers', 'timeout', () => undefined],
  ['a dropped connection', 'unreachable', (response) => response.destroy()],
  ['a captive portal page', 'invalid-response', (response) => response.end('<html>')],
  ['a proxy error page', 'invalid-response', (response) => response.writeHead(502).end('<html>')],
  ['an incomplete pack', 'invalid-response', (response) => response.end('[{"id":"drums"}]')],
  ['status 401', 'unauthorized', (response) => response.writeHead(401).end()],
];

for (const [description, code, sendResponse] of FAILURES) {
  test(`${description} is the user error ${code}`, async (context) => {
    const url = await startHttpServer(context, (_request, response) => sendResponse(response));
    await assert.rejects(createApiClient(url).listPacks(), { name: 'UserError', code });
  });
}

test('a build without a server address rejects requests', () =>
  assert.rejects(createApiClient(undefined).listPacks(), { code: 'no-server' }));
