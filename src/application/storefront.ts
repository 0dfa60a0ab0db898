import { installPack } from '@/src/library/kits/installPack';
import type { Services } from '@/src/platform/services';
import type { Library } from '@/src/storage/library';
import { openSession, type Session } from '@/src/store/account/session';
import { createSignInFlow, type SignInFlow } from '@/src/store/account/signInFlow';
import { createApiClient, type ApiClient } from '@/src/store/api/apiClient';
import { createCatalog, type Catalog } from '@/src/store/catalog';
import { openDownloadQueue, type DownloadQueue } from '@/src/store/downloads/downloadQueue';
import { createPurchases, type Purchases } from '@/src/store/purchases';
import { waitForMs } from '@/src/utils/tasks';

/** The app's side of the sound store. */
export interface Storefront {
  api: ApiClient;
  session: Session;
  signInFlow: SignInFlow;
  catalog: Catalog;
  purchases: Purchases;
  downloads: DownloadQueue;
}

/** Reads the stored session and downloads. It makes no request. */
export async function openStorefront(services: Services, library: Library): Promise<Storefront> {
  const api = createApiClient(services.serverUrl);
  const session = await openSession(api, services.secretStore);
  const storefront: Storefront = {
    api,
    session,
    signInFlow: createSignInFlow(api, session, services),
    catalog: createCatalog(api, services.billing),
    purchases: createPurchases(api, session, services),
    downloads: await openDownloadQueue({
      api,
      session,
      fileSystem: library.fileSystem,
      downloader: services.downloader,
      waitForDelay: waitForMs,
      installArchive: (packId, archive, signal) => installPack(library, packId, archive, signal),
    }),
  };
  retryDownloadsOnRecovery(storefront, services.connectivity);
  return storefront;
}

/** Restarts the failed downloads when the user signs in or the connection returns. */
function retryDownloadsOnRecovery({ session, downloads }: Storefront, connectivity: Services['connectivity']): void {
  const canDownload = () => connectivity.getState() && session.getState().user !== null;
  let couldDownload = canDownload();
  function handleChange(): void {
    const hasRecovered = canDownload() && !couldDownload;
    couldDownload = canDownload();
    for (const { pack, state } of downloads.getState().values()) {
      if (hasRecovered && state === 'failed') void downloads.startDownload(pack);
    }
  }
  session.subscribe(handleChange);
  connectivity.subscribe(handleChange);
}

/** Completes the purchases and downloads that the previous launch left unfinished. Signed out, it makes no request. */
export async function resumeStorefront({ purchases, downloads }: Storefront): Promise<void> {
  await Promise.all([purchases.synchronizePurchases(), downloads.resumeInterruptedDownloads()]);
}

/** Reloads the catalog and the purchases. Failures become part of their states. */
export function refreshStorefront({ catalog, purchases }: Storefront): void {
  void catalog.loadPacks();
  void purchases.synchronizePurchases();
}
