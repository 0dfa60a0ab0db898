import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/findChromium';

/** Set PREVIEW_URL to test a running `npm run dev` instead of the build in dev/dist. */
const PREVIEW_URL = process.env.PREVIEW_URL;
const PREVIEW_PORT = 8181;
/** These need DATABASE_URL, so `npm test` runs them last. */
const DATABASE_SPECS = '*.database.spec.ts';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'build/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Several tests listen to real-time audio, which a stall of the machine can disturb. A retried test is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  projects: [
    { name: 'app', testIgnore: DATABASE_SPECS },
    { name: 'database', testMatch: DATABASE_SPECS },
  ],
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: PREVIEW_URL
    ? undefined
    : { command: `sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`, port: PREVIEW_PORT },
});
