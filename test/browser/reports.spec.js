import { createJob } from '../support/quotes.js';
import {
  expect,
  getButton,
  getVisibleText,
  signIn,
  test,
} from './support/fixtures.js';

test('a report’s figure opens the records behind it', async ({
  page,
  owner,
}) => {
  await createJob(owner);
  await signIn(page, owner, '/reports');
  await getButton(page, /\d{4}: \$9,840\.00/).click();
  await getButton(page, /Theo Brandt/).click();
  await expect(page).toHaveURL(/\/jobs\//);
});

test('reports opened with no signal load when it returns', async ({
  page,
  owner,
}) => {
  await createJob(owner);
  await signIn(page, owner, '/more');
  await page.context().setOffline(true);
  await getButton(page, /^Reports/).click();
  await expect(
    getVisibleText(page, 'Loads when you have signal.').first(),
  ).toBeVisible();
  await page.context().setOffline(false);
  await expect(getButton(page, /\d{4}: \$9,840\.00/)).toBeVisible();
});

test('search forgives a typo with no signal', async ({ page, owner }) => {
  await createJob(owner);
  await signIn(page, owner, '/search');
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('barndt');
  await expect(
    getVisibleText(page, 'Pending · 92 Quarry Ridge Rd'),
  ).toBeVisible();
});
