import { clickButton, createProject, enterNumber, getButton, getPad, openDemo, selectTab } from './support/app';
import { expect, test } from './support/fixtures';

/* The store's behavior without a server. store.database.spec.ts runs against the real one. */

test.describe('without a server', () => {
  test.use({ allowedConsolePattern: /Failed to load resource/ });

  test('no request is made unless Store or Account is opened, and both then offer a retry', async ({
    page,
    baseURL,
  }) => {
    const requestedPaths = [];
    await page.route(
      (url) => url.origin !== new URL(baseURL).origin,
      (route) => {
        requestedPaths.push(new URL(route.request().url()).pathname);
        return route.abort();
      },
    );
    await openDemo(page);
    await getPad(page, 'A01').click();
    for (const name of ['Sequencer', 'Kits', 'Export']) await selectTab(page, name);
    await page.goto('/');
    await expect(page.getByText(/BPM/)).toBeVisible();
    expect(requestedPaths).toEqual([]);

    await clickButton(page, 'Store');
    await expect(page.getByText('Can’t reach the store.')).toBeVisible();
    await clickButton(page, 'Try again');
    await expect.poll(() => requestedPaths).toEqual(['/packs', '/packs']);
    await clickButton(page, 'Account');
    await expect(getButton(page.getByRole('alert'), 'Retry')).toBeVisible();
  });
});

test.describe('the error boundary', () => {
  test.use({ allowedConsolePattern: /Injected failure/ });

  test('saves the edit that failed to render and reports the error without its address', async ({ page }) => {
    await createProject(page);
    await page.evaluate(() => {
      const { toFixed } = Number.prototype;
      window.removeFailure = () => Object.assign(Number.prototype, { toFixed });
      Object.assign(Number.prototype, {
        toFixed(digitCount) {
          if (Number(this) === 97 && digitCount === 1) throw new Error('Injected failure for buyer@example.test');
          return toFixed.call(this, digitCount);
        },
      });
    });
    const report = page.waitForEvent('console', (message) => message.text().startsWith('Crash report:'));
    await enterNumber(page, 'BPM', 97);
    await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
    expect((await report).text()).toContain('Injected failure for [address]');
    await page.evaluate(() => window.removeFailure());
    // The development server's error overlay covers the button.
    await getButton(page, 'Continue').dispatchEvent('click');
    await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
    await expect(page.getByText(/97 BPM/)).toBeVisible();
  });
});
