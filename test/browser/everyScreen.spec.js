/* eslint-env browser */
// Opens every screen and page of the demo company: each must load, pass axe and log nothing.
import axe from 'axe-core';
import { signInToDemo } from '../support/demo.js';
import { createDemoLinks } from './support/demoLinks.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  test as appTest,
} from './support/fixtures.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const PLAYWRIGHT_WARNING = 'Service Worker registration blocked by Playwright';

const test = appTest.extend({
  demo: [
    async ({ server }, use) => {
      const owner = await signInToDemo(server);
      await use({ owner, ...(await createDemoLinks(server, owner)) });
    },
    { scope: 'worker' },
  ],

  page: async ({ page }, use) => {
    const consoleProblems = [];
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        message.text() !== PLAYWRIGHT_WARNING
      ) {
        consoleProblems.push(`${page.url()}: ${message.text()}`);
      }
    });
    await page.addInitScript(axe.source);
    await use(page);
    expect(consoleProblems).toEqual([]);
  },
});

// One worker runs the whole file, so the demo company is seeded once.
test.describe.configure({ mode: 'default', timeout: 300000 });

const listSeriousViolations = async page => {
  const violations = await page.evaluate(
    async () =>
      (await window.axe.run({ resultTypes: ['violations'], preload: false }))
        .violations,
  );
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
};

const expectAccessibleScreen = async (page, link) => {
  await expect(page.locator('h1:visible').first(), link).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: 'Loading' }),
    link,
  ).toHaveCount(0);
  await expect(
    getVisibleText(page, 'Try again', { exact: true }),
    link,
  ).toHaveCount(0);
  expect.soft(await listSeriousViolations(page), link).toEqual([]);
};

// The browser's history moves between screens without loading the app again.
const openPath = async (page, path) => {
  await page.evaluate(async url => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise(resolve =>
      requestIdleCallback(resolve, { timeout: 1000 }),
    );
  }, path);
  await expect(page).toHaveURL(
    ({ pathname }) => pathname === path.split('?')[0],
  );
};

test('every public and customer page is accessible', async ({ page, demo }) => {
  for (const url of demo.pageUrls) {
    await page.goto(url);
    await expectAccessibleScreen(page, url);
  }
});

test('every signed-out screen is accessible', async ({ page, demo }) => {
  for (const path of demo.signedOutPaths) {
    await page.goto(path);
    await expectAccessibleScreen(page, path);
  }
});

test('every signed-in screen is accessible', async ({ page, demo }) => {
  await page.goto('/');
  await getField(page, 'E-mail').fill(demo.owner.user.email);
  await getField(page, 'Password').fill(demo.owner.password);
  await getButton(page, 'Sign in').click();
  await expect(getVisibleText(page, 'Call next')).toBeVisible();

  expect(demo.signedInPaths).toContain('/settings');
  for (const path of demo.signedInPaths) {
    await openPath(page, path);
    await expectAccessibleScreen(page, path);
  }
});
