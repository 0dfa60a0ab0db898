import { SEGMENT_BYTES } from '@/src/store/downloads/fetchArchive';
import { getOwnership } from '@/src/store/ownership';
import { CancellationError } from '@/src/utils/errors';

import { approveOrder, appStore } from './fakes/billing';
import { storeServer, USER } from './fakes/storeServer';
import { secureStoreModule, system } from './fakes/system';
import { launchApplication, launchSignedIn, publishPack, waitUntil } from './support/application';

const PACK = { id: 'drums', productId: 'drums' };

const getPackOwnership = ({ storefront }) => getOwnership(storefront.purchases.getState(), PACK);
const getUser = ({ storefront }) => storefront.session.getState().user;

test('tokens are kept only in this device’s keychain, survive a restart, and are deleted by signing out', async () => {
  await launchSignedIn();
  expect([...system.keychain.values()]).toEqual([
    {
      value: expect.stringContaining('refresh-token'),
      keychainAccessible: secureStoreModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  ]);
  expect([...system.preferences.values()].join()).not.toContain('refresh-token');
  const application = await launchApplication();
  expect(getUser(application)).toEqual(USER);
  await application.storefront.session.signOut();
  expect([system.keychain.size, getUser(await launchApplication())]).toEqual([0, null]);
});

test('a confirmed purchase carries the account’s id and is finished', async () => {
  const { storefront, services } = await launchSignedIn();
  expect(await services.billing.fetchPrices(['drums'])).toEqual({ drums: '2,29 €' });
  expect(await storefront.purchases.buyPack(PACK)).toBe('owned');
  expect(appStore.orders).toMatchObject([{ accountId: USER.id, isFinished: true }]);
});

test('a pending purchase is neither owned nor finished until it is approved', async () => {
  const application = await launchSignedIn();
  appStore.paymentOutcome = 'pending';
  expect(await application.storefront.purchases.buyPack(PACK)).toBe('processing');
  expect(appStore.orders[0].isFinished).toBe(false);
  approveOrder(appStore.orders[0]);
  await waitUntil(() =>
    expect([getPackOwnership(application), appStore.orders[0].isFinished]).toEqual(['owned', true]),
  );
});

test('a cancelled purchase changes nothing, and the next one succeeds', async () => {
  const application = await launchSignedIn();
  appStore.paymentOutcome = 'cancelled';
  await expect(application.storefront.purchases.buyPack(PACK)).rejects.toThrow(CancellationError);
  expect(getPackOwnership(application)).toBe('none');
  appStore.paymentOutcome = 'purchased';
  expect(await application.storefront.purchases.buyPack(PACK)).toBe('owned');
});

test('a purchase that did not reach the server is replayed at the next launch', async () => {
  const { storefront } = await launchSignedIn();
  storeServer.interceptRequest = (route) => (route === 'post /purchases' ? { status: 503 } : undefined);
  expect(await storefront.purchases.buyPack(PACK)).toBe('processing');
  expect(appStore.orders).toMatchObject([{ isFinished: false }]);
  storeServer.interceptRequest = () => undefined;
  expect(getPackOwnership(await launchApplication())).toBe('owned');
  expect(appStore.orders).toMatchObject([{ isFinished: true }]);
});

test('Restore submits a finished purchase that the server does not know', async () => {
  appStore.orders.push({ token: 'earlier', productId: 'drums', state: 'purchased', isFinished: true });
  const application = await launchSignedIn();
  await application.storefront.purchases.restorePurchases();
  expect(getPackOwnership(application)).toBe('owned');
});

test('a paused download resumes after a restart from its stored part and installs its kits', async () => {
  const pack = await publishPack(380_000);
  const { downloads } = (await launchSignedIn()).storefront;
  let pause;
  storeServer.interceptRequest = () => {
    if (storeServer.requestedOffsets.length === 0) return undefined;
    pause = downloads.pauseDownload(pack.id);
    return new Promise(() => {});
  };
  await downloads.startDownload(pack);
  await pause;
  storeServer.interceptRequest = () => undefined;
  const { storefront, library } = await launchApplication();
  expect(storefront.downloads.getState().get(pack.id)).toMatchObject({ state: 'paused', bytesDone: SEGMENT_BYTES });
  await storefront.downloads.startDownload(pack);
  expect(storeServer.requestedOffsets).toEqual([0, SEGMENT_BYTES]);
  expect([...library.kits.getState().items.values()].map(({ name }) => name).sort()).toEqual(['Kick kit', 'Snare kit']);
});

test('a rejected download names the cause', async () => {
  const { downloads } = (await launchSignedIn()).storefront;
  storeServer.interceptRequest = () => ({ status: 403 });
  await downloads.startDownload(await publishPack());
  expect(downloads.getState().get('drums').error).toBe('This account doesn’t own this pack.');
});
