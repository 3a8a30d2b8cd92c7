import { createApiClient } from '../../dev/server/apiClient.js';
import { generateEmail, TEST_PASSWORD } from '../support/accounts.js';
import { EMERGENCY_REQUEST } from '../support/intake.js';
import { extractLink } from '../support/testServer.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  test,
} from './support/fixtures.js';
import { getLeadRows } from './support/leadRows.js';
import { getTotals } from './support/quotes.js';

test('a new company takes a website request through to a won job', async ({
  page,
  context,
  server,
  openDevice,
}) => {
  const customerEmail = generateEmail();

  await test.step('sign up', async () => {
    await page.goto('/');
    await page.getByRole('radio', { name: 'Sign up' }).click();
    await getField(page, 'Your name').fill('Dana Reyes');
    await getField(page, 'Company name').fill('Reyes Roofing');
    await getField(page, 'E-mail').fill(generateEmail());
    await getField(page, 'Password').fill(TEST_PASSWORD);
    await getButton(page, 'Create account').click();
    await expect(getVisibleText(page, 'No appointments today')).toBeVisible();
  });

  await test.step('post a request with a new intake key', async () => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.goto('/settings/website');
    await getButton(page, 'Make intake key').click();
    await getButton(page, 'Copy intake key').click();
    await expect(getVisibleText(page, 'Intake key copied')).toBeVisible();
    await createApiClient(server.url).post(
      '/intake',
      { ...EMERGENCY_REQUEST, email: customerEmail },
      {
        'x-intake-key': await page.evaluate(() =>
          navigator.clipboard.readText(),
        ),
      },
    );
    await page.goto('/leads');
    await expect(getLeadRows(page)).toContainText('75Ines Carvalho');
  });

  await test.step('build and send a quote', async () => {
    await getLeadRows(page).click();
    await getButton(page, 'Create quote').click();
    await getField(page, 'Footprint').fill('1,500');
    await getField(page, 'Pitch').fill('0');
    await expect(getTotals(page)).toContainText('Total$6,600.00');
    await getButton(page, 'Send').click();
  });

  await test.step('open the link in the customer’s mail', async () => {
    const customerPage = await openDevice();
    await customerPage.goto(
      extractLink(await server.waitForMail(customerEmail, /Q-0001/)),
    );
    await expect(
      getButton(customerPage, 'Sign and accept for $6,600.00'),
    ).toBeVisible();
  });

  await test.step('mark it accepted', async () => {
    await getButton(page, 'Mark Accepted').click();
    await getButton(page, 'Yes, accepted').click();
    await expect(getVisibleText(page, 'Quote accepted')).toBeVisible();
    await page.goBack();
    await expect(getButton(page, 'Status: Won')).toBeVisible();
    await page.goto('/customers');
    await expect(
      getVisibleText(page, 'Ines Carvalho', { exact: true }),
    ).toBeVisible();
    await page.goto('/jobs');
    await expect(
      page.getByRole('button', { name: /Ines Carvalho.*Pending/ }),
    ).toBeVisible();
  });
});
