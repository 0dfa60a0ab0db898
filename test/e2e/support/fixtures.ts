import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Fails a test whose page logs an error or a warning that `allowedConsolePattern` does not match. */
export const test = baseTest.extend({
  allowedConsolePattern: [null, { option: true }],
  consoleCheck: [
    async ({ page, allowedConsolePattern }, runTest) => {
      const messages = [];
      page.on('pageerror', (error) => messages.push(error.stack));
      page.on('console', (message) => ['error', 'warning'].includes(message.type()) && messages.push(message.text()));
      await runTest();
      expect(messages.filter((message) => !allowedConsolePattern?.test(message))).toEqual([]);
    },
    { auto: true },
  ],
});
