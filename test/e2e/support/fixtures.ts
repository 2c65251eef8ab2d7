import { test as base, expect } from '@playwright/test';
import getPort from 'get-port';
import { type Stack, startStack } from '#dev/stack.ts';
import { throwawayDatabase } from '#test/support/throwawayDatabase.ts';
import { Phone } from './Phone.ts';

interface Fixtures {
  /** This test's own server, clock and database. */
  stack: Stack;
  /** Errors that the app threw or reported. A test that expects one takes it out. */
  crashes: Error[];
  phone: Phone;
  secondPhone: Phone;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  stack: async ({}, use) => {
    const database = await throwawayDatabase();
    const stack = await startStack({
      databaseUrl: database.url,
      port: await getPort({ host: '127.0.0.1' }),
      builtPreview: process.env.BUILT_PREVIEW,
    });
    await use(stack);
    await stack.close();
    await database.drop();
  },

  crashes: async ({ page }, use) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error));
    await use(crashes);
    expect(crashes).toEqual([]);
  },

  phone: async ({ stack, page, crashes }, use) => {
    expect(crashes).toEqual([]);
    await use(new Phone(page, stack.appUrl));
    await page.close();
  },

  secondPhone: async ({ stack, browser, crashes }, use) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    page.on('pageerror', (error) => crashes.push(error));
    await use(new Phone(page, stack.appUrl));
    await context.close();
  },
});

export { expect };
