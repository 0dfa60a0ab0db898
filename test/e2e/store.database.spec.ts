import { buildSeedPack } from '@/dev/seed/buildSeedPack';
import { SEED_PACKS } from '@/dev/seed/seedPacks';
import { SERVER_URL_KEY } from '@/dev/store/addresses';
import { packs } from '@/server/database/schema';
import { measurePeak } from '@/src/dsp/peaks';
import { startStoreServer } from '@/test/support/storeServer';

import { expectAccessible } from './support/accessibility';
import {
  clickButton,
  clickMenuItem,
  createProject,
  getButton,
  getPad,
  selectOption,
  selectTab,
  waitForSounds,
} from './support/app';
import { test as baseTest, expect } from './support/fixtures';
import { captureOutput, installOutputRecorder } from './support/liveOutput';

const selectServer = (context, { url }) =>
  context.addInitScript(
    ([key, value]) => location.protocol === 'http:' && localStorage.setItem(key, value),
    [SERVER_URL_KEY, url],
  );

const test = baseTest.extend({
  server: [
    async ({ context, baseURL }, runTest) => {
      const server = await startStoreServer([await buildSeedPack(SEED_PACKS[0])], {
        previewPort: new URL(baseURL).port,
      });
      await selectServer(context, server);
      await runTest(server);
      for (const page of context.pages()) await page.goto('about:blank');
      await server.close();
    },
    { auto: true },
  ],
});

const getPackButton = (page) => page.getByRole('button', { name: /^Crate Dust/ });
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

async function openPack(page) {
  await page.goto('/');
  await clickButton(page, 'Store');
  await getPackButton(page).click();
}

async function requestCode(page) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), clickButton(page, 'Sign in with e-mail')]);
  await popup.getByLabel('E-mail address').fill('Buyer@Example.test');
  await clickButton(popup, 'Send code');
  await expect(popup.getByLabel('Six-digit code')).toBeVisible();
  return popup;
}

async function submitCode(popup, code) {
  await popup.getByLabel('Six-digit code').fill(code);
  await getButton(popup, 'Sign in').click({ noWaitAfter: true });
}

async function signIn(page, server) {
  await submitCode(await requestCode(page), server.mails.at(-1).code);
}

async function buyPack(page, server, outcome) {
  await openPack(page);
  await clickButton(page, 'Buy for $3.99');
  await signIn(page, server);
  await clickMenuItem(page, outcome);
}

const waitForDownload = (page) => expect(getButton(page, 'Play in a new project')).toBeVisible({ timeout: 60_000 });

async function expectAudibleKick(page) {
  await waitForSounds(page);
  await expect(getPad(page, 'A01')).toHaveAccessibleName(/Dust Kick/);
  const { values } = await captureOutput(page, 0.5, () => getPad(page, 'A01').click());
  expect(measurePeak(values)).toBeGreaterThan(0.02);
}

async function restorePurchases(page, outcome) {
  await page.goto('/account');
  await clickButton(page, 'Restore purchases');
  await clickMenuItem(page, outcome);
}

test('signed out, Buy shows the sign-in screen first', { tag: '@acceptance' }, async ({ page, server }) => {
  await openPack(page);
  await clickButton(page, 'Buy for $3.99');
  await expect(page.getByRole('heading', { name: 'Sign in to buy Crate Dust' })).toBeVisible();
  await expectAccessible(page);
  const popup = await requestCode(page);
  await submitCode(popup, '1');
  await expect(popup.getByRole('alert')).toContainText('That code isn’t right');
  await expectAccessible(popup);
  await expect(page.getByRole('menuitem')).toHaveCount(0);
  await submitCode(popup, server.mails[0].code);
  await expect(page.getByRole('menuitem', { name: 'Confirmed' })).toBeVisible();
});

test('a buyer previews, buys, downloads and plays a pack, and gets it back on a new phone', async ({
  page,
  server,
  browser,
}) => {
  await installOutputRecorder(page);
  await openPack(page);
  const [preview] = await Promise.all([page.waitForResponse(/preview$/), clickButton(page, 'Play preview')]);
  expect(preview.headers()['content-type']).toBe('audio/mpeg');
  await clickButton(page, 'Stop preview');
  await buyPack(page, server, 'Confirmed');
  await waitForDownload(page);
  await expectAccessible(page);
  await clickButton(page, 'Play in a new project');
  await expectAudibleKick(page);
  await clickButton(page, 'Back');
  await clickButton(page, 'Store');
  await expect(getPackButton(page)).toContainText('Owned');
  await expectAccessible(page);

  const newContext = await browser.newContext();
  await selectServer(newContext, server);
  const newPage = await newContext.newPage();
  await newPage.goto('/account');
  await signIn(newPage, server);
  await clickButton(newPage, 'Restore purchases');
  await expect(newPage.getByText('1 pack restored')).toBeVisible();
  await expectAccessible(newPage);
  await getPackButton(newPage).click();
  await newPage.getByRole('button', { name: /^Download ·/ }).click();
  await waitForDownload(newPage);
  await newContext.close();
});

test('a pack bought from inside a project opens in a new project and closes the first', async ({ page, server }) => {
  await createProject(page);
  await selectTab(page, 'Kits');
  await selectOption(page, 'Purchased');
  await clickButton(page, 'Browse the Store');
  await getPackButton(page).click();
  await clickButton(page, 'Buy for $3.99');
  await signIn(page, server);
  await clickMenuItem(page, 'Confirmed');
  await waitForDownload(page);
  await clickButton(page, 'Play in a new project');
  await expect(getPad(page, 'A01')).toHaveAccessibleName(/Dust Kick/);
  await clickButton(page, 'Back');
  await expect(page.getByText(/120 BPM/)).toHaveCount(2);
});

test('a pending purchase shows Processing, and a refunded pack stays downloaded but is not owned', async ({
  page,
  server,
}) => {
  await buyPack(page, server, 'Failed');
  await expect(page.getByText('you weren’t charged')).toBeVisible();
  await clickButton(page, 'OK');
  await clickButton(page, 'Buy for $3.99');
  await clickMenuItem(page, 'Pending');
  await clickButton(page, 'Check payment');
  await expect(page.getByText('Still processing')).toBeVisible();
  await expect(getVisibleText(page, /^Processing$/)).toBeVisible();

  await restorePurchases(page, 'Pending');
  await expect(page.getByText('Your payment is still processing')).toBeVisible();
  await restorePurchases(page, 'Confirmed');
  await getPackButton(page).click();
  await page.getByRole('button', { name: /^Download ·/ }).click();
  await waitForDownload(page);

  await restorePurchases(page, 'Refunded');
  await expect(page.getByText('No packs yet')).toBeVisible();
  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete');
  await expect(getButton(page, 'Sign in with e-mail')).toBeVisible();
  await page.goto('/downloads');
  await expect(getButton(page, 'Play Crate Dust in a new project')).toBeVisible();
  await openPack(page);
  await clickButton(page, 'Play');
  await expect(getPad(page, 'A01')).toHaveAccessibleName(/Dust Kick/);
});

test.describe('with failing requests', () => {
  test.use({ allowedConsolePattern: /Failed to load resource|Disconnected from Metro/ });

  test(
    'offline, the Store needs a connection and owned packs still load',
    { tag: '@acceptance' },
    async ({ page, server, context }) => {
      await installOutputRecorder(page);
      await buyPack(page, server, 'Confirmed');
      await waitForDownload(page);
      await clickButton(page, 'Back');
      await clickButton(page, 'Back');
      await context.setOffline(true);
      await clickButton(page, 'Store');
      await expect(page.getByRole('heading', { name: 'Store needs a connection' })).toBeVisible();
      await clickButton(page, 'Back');
      await clickButton(page, 'New project');
      await selectTab(page, 'Kits');
      await selectOption(page, 'Purchased');
      await getPackButton(page).click();
      await clickButton(page, 'Load into project');
      await clickButton(page, 'Go to pads');
      await expectAudibleKick(page);
    },
  );

  test('a download can be paused, resumed after a restart, and retried after it fails', async ({ page, server }) => {
    await page.route(/archives/, (route) =>
      route.request().headers().range.startsWith('bytes=0-') ? route.continue() : undefined,
    );
    await buyPack(page, server, 'Confirmed');
    await clickButton(page, 'Downloads');
    await expect(getVisibleText(page, /^2\.1 MB of/)).toBeVisible();
    await clickButton(page, 'Pause Crate Dust');
    await expectAccessible(page);
    await page.reload();
    await expect(page.getByText(/^Paused · 2\.1 MB of/)).toBeVisible();
    await page.route(/archives/, (route) => route.abort());
    await clickButton(page, 'Resume Crate Dust');
    await expect(page.getByRole('alert')).toContainText('Can’t reach the store', { timeout: 60_000 });
    await page.unroute(/archives/);
    await clickButton(page, 'Retry Crate Dust');
    await expect(getButton(page, 'Play Crate Dust in a new project')).toBeVisible({ timeout: 60_000 });
  });

  test('the Store says so when it cannot tell which packs are owned', async ({ page, server }) => {
    await buyPack(page, server, 'Confirmed');
    await waitForDownload(page);
    await page.route(/purchases$/, (route) => route.abort());
    await page.goto('/store');
    await expect(page.getByRole('alert')).toContainText('Can’t reach the store');
    await page.unroute(/purchases$/);
    await clickButton(page, 'Retry');
    await expect(getPackButton(page)).toContainText('Owned');
  });

  test('a failed download continues when the connection returns and after sign-in', async ({
    page,
    server,
    context,
  }) => {
    let requestCount = 0;
    await page.route(/archives/, (route) => route.fulfill({ status: 403, body: String(++requestCount) }));
    await buyPack(page, server, 'Confirmed');
    await expect(getButton(page, 'Retry Crate Dust')).toBeVisible();
    await context.setOffline(true);
    await context.setOffline(false);
    await expect.poll(() => requestCount).toBe(2);
    await page.goto('/account');
    await clickButton(page, 'Sign out');
    await page.unroute(/archives/);
    await page.goto('/downloads');
    await clickButton(page, 'Sign in');
    await signIn(page, server);
    await expect(getButton(page, 'Play Crate Dust in a new project')).toBeVisible({ timeout: 60_000 });
  });

  test('an owned pack offers no purchase while purchases load, and its update shows in the grid', async ({
    page,
    server,
  }) => {
    await buyPack(page, server, 'Confirmed');
    await waitForDownload(page);
    await server.context.database.update(packs).set({ version: 2 });
    const pendingRoute = new Promise((resolve) => page.route(/purchases$/, resolve, { times: 1 }));
    await openPack(page);
    await expect(getVisibleText(page, 'Checking…')).toBeVisible();
    await expect(getButton(page, 'Buy for $3.99')).toBeHidden();
    await (await pendingRoute).continue();
    await clickButton(page, 'Play preview');
    await expect(page.getByText('The preview didn’t load.')).toBeVisible();
    await clickButton(page, 'OK');
    await clickButton(page, 'Back');
    await expect(getPackButton(page)).toContainText('Update');
  });

  test('a rejected token returns the user to sign-in', async ({ page, server }) => {
    await page.goto('/account');
    await signIn(page, server);
    await expect(page.getByText('No packs yet')).toBeVisible();
    server.advanceClock(200 * 24 * 60);
    await page.getByText('No packs yet').click();
    await expect(getVisibleText(page, 'Your sign-in has expired.')).toBeVisible();
    expect(await page.evaluate(() => localStorage.getItem('chopwax.tokens'))).toBeNull();
  });
});
