import type { Database } from '@/server/database/openDatabase';
import { createServer } from '@/server/createServer';
import { publishPack } from '@/server/packs/publishPack';

import { buildSeedPack } from '../seed/buildSeedPack';
import { SEED_PACKS } from '../seed/seedPacks';
import { getServicePorts, LOOPBACK_HOST } from './addresses';
import { createDevelopmentContext } from './developmentContext';

/** Starts the mail catcher and the API, with the seed packs, in this process. */
export async function startStore(database: Database, previewPort: number): Promise<void> {
  const { apiPort, inboxPort, smtpPort } = getServicePorts(previewPort);
  const { MailDev } = await import('maildev');
  await new MailDev({
    ip: LOOPBACK_HOST,
    smtp: smtpPort,
    webIp: LOOPBACK_HOST,
    web: inboxPort,
    mailDirectory: 'dev/.data/mail',
    silent: true,
  }).start();

  const context = createDevelopmentContext({ database, packDirectory: 'dev/.data/packs' }, previewPort, smtpPort);
  // The catalog lists the newest pack first.
  for (const seedPack of [...SEED_PACKS].reverse()) await publishPack(context, await buildSeedPack(seedPack));
  const server = await createServer(context, 'warn');
  const apiUrl = await server.listen({ host: LOOPBACK_HOST, port: apiPort });
  console.log(
    `Store API: ${apiUrl}. Sign in with any address and read the code at http://${LOOPBACK_HOST}:${inboxPort}`,
  );
}
