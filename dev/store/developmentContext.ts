import { createMailer } from '@/server/auth/mailer';
import type { ServerContext } from '@/server/context';

import { getRedirectUris, LOOPBACK_HOST } from './addresses';
import { fakeVerifiers } from './fakeVerifiers';

export function createDevelopmentContext(
  storage: Pick<ServerContext, 'database' | 'packDirectory'>,
  previewPort: number,
  smtpPort: number,
): ServerContext {
  return {
    ...storage,
    mailer: createMailer(`smtp://${LOOPBACK_HOST}:${smtpPort}?ignoreTLS=true`, 'Chopwax <store@chopwax.test>'),
    verifiers: fakeVerifiers,
    tokenSecret: 'development-only',
    redirectUris: getRedirectUris(previewPort),
    proxyCount: 0,
    getCurrentDate: () => new Date(),
  };
}
