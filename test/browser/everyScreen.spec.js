/* eslint-env browser */
// Opens every screen and page of the demo company: each must load, pass axe and log nothing.
import { signInToDemo } from '../support/demo.js';
import {
  expectAccessibleScreen,
  test as accessibilityTest,
} from './support/accessibilityFixture.js';
import { createDemoLinks } from './support/demoLinks.js';
import {
  expect,
  getField,
  getVisibleText,
  signIn,
} from './support/fixtures.js';

const test = accessibilityTest.extend({
  demo: [
    async ({ server }, use) => {
      const owner = await signInToDemo(server);
      await use({ owner, ...(await createDemoLinks(server, owner)) });
    },
    { scope: 'worker' },
  ],
});

// One worker runs the whole file, so the demo company is seeded once.
test.describe.configure({ mode: 'default', timeout: 300000 });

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

test('no public or customer page scrolls sideways at 320 px and 200% text', async ({
  page,
  demo,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  for (const url of demo.pageUrls) {
    await page.goto(url);
    const pageWidth = await page.evaluate(() => {
      document.documentElement.style.fontSize = '200%';
      return document.documentElement.scrollWidth;
    });
    expect.soft(pageWidth, url).toBe(320);
  }
});

test('every signed-out screen is accessible', async ({ page, demo }) => {
  for (const path of demo.signedOutPaths) {
    await page.goto(path);
    await expectAccessibleScreen(page, path);
  }
});

test('every signed-in screen is accessible', async ({ page, demo }) => {
  await signIn(page, demo.owner);
  await expect(getVisibleText(page, 'Call next')).toBeVisible();

  expect(demo.signedInPaths).toContain('/settings');
  for (const path of demo.signedInPaths) {
    await openPath(page, path);
    await expectAccessibleScreen(page, path);
  }
});

test('each kind of sheet and dialog is accessible', async ({ page, owner }) => {
  await signIn(page, owner, '/appointments/form');
  await getField(page, 'Notes').fill('Unsaved');

  for (const name of [/^Customer or lead/, /^Type/, /^Back/]) {
    await page.getByRole('button', { name }).click();
    await expect(
      page.getByRole('dialog').getByRole('heading').first(),
    ).toBeInViewport();
    await expectAccessibleScreen(page, name.source);
    await page.keyboard.press('Escape');
  }
});

test.describe('in a wide, dark window', () => {
  test.use({ viewport: { width: 1440, height: 900 }, colorScheme: 'dark' });

  test('the screens that differ for a member are accessible', async ({
    page,
    server,
  }) => {
    const member = await signInToDemo(server, 'luis');
    const [job] = (await member.api.get('/jobs')).items;
    const { items: appointments } = await member.api.get('/appointments');
    const colleagueAppointment = appointments.findLast(
      ({ canMessage }) => !canMessage,
    );
    await signIn(page, member);

    for (const path of [
      '/',
      '/schedule',
      '/leads',
      '/settings/deletion',
      '/settings',
      `/appointments/${colleagueAppointment.id}`,
      `/customers/${job.customerId}`,
      `/jobs/${job.id}`,
      `/jobs/${job.id}/billing`,
      `/threads/${job.leadId}`,
    ]) {
      await openPath(page, path);
      await expectAccessibleScreen(page, path);
    }
  });
});
