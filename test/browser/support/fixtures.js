// Playwright fixtures: one real server per worker, and a new company per test.
import { resolve } from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { createOwner, TEST_PASSWORD } from '../../support/accounts.js';
import { startTestServer } from '../../support/testServer.js';

export { expect };

const collectPageErrors = context => {
  const pageErrors = [];
  context.on('weberror', webError => pageErrors.push(webError.error().stack));
  return pageErrors;
};

export const test = baseTest.extend({
  server: [
    async ({}, use) => {
      const server = await startTestServer({
        config: { webDirectory: resolve('build/web') },
      });
      await server.worker.start();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  baseURL: async ({ server }, use) => {
    server.clock.reset();
    await use(server.url);
  },

  // An uncaught exception in any page fails the test.
  context: async ({ context }, use) => {
    const pageErrors = collectPageErrors(context);
    await use(context);
    expect(pageErrors).toEqual([]);
  },

  owner: async ({ server }, use) => use(await createOwner(server)),

  /** `openDevice(contextOptions)` resolves to a page with its own storage. */
  openDevice: async ({ browser }, use) => {
    const devices = [];
    await use(async contextOptions => {
      const context = await browser.newContext(contextOptions);
      devices.push({ context, pageErrors: collectPageErrors(context) });
      return context.newPage();
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(devices.flatMap(({ pageErrors }) => pageErrors)).toEqual([]);
  },
});

export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const getField = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

/** Ignores text on inactive tabs and covered screens. */
export const getVisibleText = (page, text, options) =>
  page
    .getByText(text, options)
    .filter({ visible: true })
    .and(page.locator(':not([aria-hidden="true"] *)'));

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Opens `path` and signs in, which leads to that path's screen. */
export const signIn = async (
  page,
  { user, password = TEST_PASSWORD },
  path = '/',
) => {
  await page.goto(path);
  await getField(page, 'E-mail').fill(user.email);
  await getField(page, 'Password').fill(password);
  const firstSync = page.waitForResponse(/\/changes\?cursor=/);
  await getButton(page, 'Sign in').click();
  await firstSync;
};
