import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '@/dev/store/addresses';
import { createDevelopmentContext } from '@/dev/store/developmentContext';
import { createServer } from '@/server/createServer';
import { openDatabase } from '@/server/database/openDatabase';
import { publishPack } from '@/server/packs/publishPack';

import { createTemporaryDatabase } from './database';

export const REJECTED_ADDRESS = 'rejected@example.test';

/** Starts the API with `packs`, an SMTP server and a temporary database, all on loopback. */
export async function startStoreServer(packs, { previewPort = 8181, ...contextChanges } = {}) {
  const { url: databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const packDirectory = await mkdtemp(join(tmpdir(), 'chopwax-packs-'));
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo: ({ address }, _session, respond) =>
      respond(address === REJECTED_ADDRESS ? new Error('No such mailbox') : null),
    async onData(stream, { envelope }, respond) {
      mails.push({ recipient: envelope.rcptTo[0].address, code: /^\d{6}$/m.exec(await text(stream))[0] });
      respond();
    },
  });
  await once(smtpServer.listen(0, LOOPBACK_HOST), 'listening');
  const instances = [];
  let clockOffsetMs = 0;

  async function startInstance() {
    const storage = { database: await openDatabase(databaseUrl), packDirectory };
    const context = {
      ...createDevelopmentContext(storage, previewPort, smtpServer.server.address().port),
      getCurrentDate: () => new Date(Date.now() + clockOffsetMs),
      ...contextChanges,
    };
    const server = await createServer(context, 'silent');
    instances.push({ server, context });
    return { context, mails, url: await server.listen({ host: LOOPBACK_HOST, port: 0 }) };
  }

  const instance = await startInstance();
  for (const pack of packs) await publishPack(instance.context, pack);
  return {
    ...instance,
    databaseUrl,
    startInstance,
    advanceClock: (minutes) => void (clockOffsetMs += minutes * 60_000),
    async close() {
      for (const { server, context } of instances) {
        server.server.closeAllConnections();
        await server.close();
        await context.database.$client.end();
      }
      await new Promise((resolve) => smtpServer.close(resolve));
      await Promise.all([dropDatabase(), rm(packDirectory, { recursive: true })]);
    },
  };
}
