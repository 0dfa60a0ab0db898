import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { auth } from '@googleapis/androidpublisher';

import { createMailer } from './auth/mailer';
import { createAppleVerifier } from './billing/appleVerifier';
import { createGoogleVerifier } from './billing/googleVerifier';
import type { ReceiptVerifiers } from './billing/receiptVerifier';
import { readEnvironment, serverEnvironmentSchema } from './configuration';
import type { ServerContext } from './context';
import { createServer } from './createServer';
import { openDatabase } from './database/openDatabase';
import { describeError } from './errors';
import { runMaintenance } from './maintenance';
import { checkPackDirectory } from './packs/checkPackDirectory';

const MAINTENANCE_INTERVAL_MS = 15 * 60_000;
const environment = readEnvironment(serverEnvironmentSchema);

function createVerifiers(): ReceiptVerifiers {
  const { APPLICATION_ID, APPLE_KEY_ID, APPLE_ISSUER_ID } = environment;
  const { APPLE_PRIVATE_KEY_PATH: appleKey, GOOGLE_SERVICE_ACCOUNT_PATH: serviceAccount } = environment;
  return {
    apple: createAppleVerifier({
      bundleId: APPLICATION_ID,
      appId: environment.APPLE_APP_ID,
      rootCertificate: environment.APPLE_ROOT_CERTIFICATE_PATH,
      hasOnlineChecks: true,
      createClient: (storeEnvironment) =>
        new AppStoreServerAPIClient(appleKey, APPLE_KEY_ID, APPLE_ISSUER_ID, APPLICATION_ID, storeEnvironment),
    }),
    google: createGoogleVerifier(APPLICATION_ID, {
      auth: new auth.JWT({
        email: serviceAccount.client_email,
        key: serviceAccount.private_key,
        scopes: ['https://www.googleapis.com/auth/androidpublisher'],
      }),
    }),
  };
}

async function startServer(): Promise<void> {
  const context: ServerContext = {
    verifiers: createVerifiers(),
    database: await openDatabase(environment.DATABASE_URL),
    mailer: createMailer(environment.SMTP_URL, environment.MAIL_FROM),
    tokenSecret: environment.TOKEN_SECRET,
    packDirectory: environment.PACK_DIRECTORY,
    redirectUris: ['chopwax://auth/callback'],
    proxyCount: environment.PROXY_COUNT,
    getCurrentDate: () => new Date(),
  };
  await checkPackDirectory(context);
  const server = await createServer(context, 'info');
  await server.listen({ host: environment.HOST, port: environment.PORT });
  const timer = setInterval(
    () => runMaintenance(context).catch((error) => server.log.error(describeError(error))),
    MAINTENANCE_INTERVAL_MS,
  );

  await new Promise((resolve) => ['SIGINT', 'SIGTERM'].forEach((signal) => process.once(signal, resolve)));
  clearInterval(timer);
  await server.close();
  await context.database.$client.end();
}

startServer().catch((error) => {
  console.error(describeError(error));
  process.exit(1);
});
