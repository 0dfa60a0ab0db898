import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Asserts that an axe scan of the page has no serious or critical finding. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
}
