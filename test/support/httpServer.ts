import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` on loopback until the test ends, and returns the server's address. */
export async function startHttpServer(testContext, handleRequest) {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
