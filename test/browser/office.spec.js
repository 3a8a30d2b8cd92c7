import { createLead } from '../support/leads.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  signIn,
  test,
} from './support/fixtures.js';

test.use({ viewport: { width: 1440, height: 900 } });

const getLeadRow = (page, name) =>
  page.getByRole('button', { name: new RegExp(`Score \\d+ ${name}`) });

test('the keyboard opens a lead beside its list, replacing the previous one', async ({
  page,
  owner,
}) => {
  await createLead(owner, { name: 'Ines Carvalho' });
  await createLead(owner, { name: 'Walter Ames' });
  await signIn(page, owner);
  await page
    .getByRole('navigation')
    .getByRole('button', { name: 'Leads' })
    .press('Enter');
  await getLeadRow(page, 'Ines').press('Enter');
  await getLeadRow(page, 'Walter').press('Enter');
  await expect(
    page.getByRole('heading', { name: 'Walter Ames' }),
  ).toBeVisible();
  await expect(
    page.getByTestId('open-record-marker').locator('..'),
  ).toContainText('Walter');
  await getButton(page, 'Back').press('Enter');
  await expect(getVisibleText(page, 'Nothing open')).toBeVisible();
});

test('opening another record asks before discarding a form', async ({
  page,
  owner,
}) => {
  await createLead(owner);
  await signIn(page, owner, '/leads');
  await getButton(page, 'New lead').click();
  await getField(page, 'Name').fill('Unsaved');
  await getLeadRow(page, 'Theo').click();
  await getButton(page, 'Discard').click();
  await expect(
    page.getByRole('heading', { name: 'Theo Brandt' }),
  ).toBeVisible();
});

test('narrowing the window keeps what was typed', async ({ page, owner }) => {
  await signIn(page, owner, '/leads/form');
  await getField(page, 'Name').fill('Unsaved');
  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.getByRole('navigation')).toBeHidden();
  await expect(getField(page, 'Name')).toHaveValue('Unsaved');
});

test('the installed browser app starts with no connection', async ({
  openDevice,
  owner,
}) => {
  await createLead(owner);
  const page = await openDevice({ serviceWorkers: 'allow' });
  await signIn(page, owner, '/leads');
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
  );
  await page.context().setOffline(true);
  await page.reload();
  await expect(getLeadRow(page, 'Theo')).toBeVisible();
});

test('Tab follows the order of a list after a new lead goes to its top', async ({
  page,
  owner,
}) => {
  await createLead(owner, { name: 'Ines Carvalho' });
  await signIn(page, owner, '/leads');
  await expect(getLeadRow(page, 'Ines')).toBeVisible();
  await createLead(owner, { name: 'Walter Ames', urgency: 'emergency' });

  await getLeadRow(page, 'Walter').press('Tab');

  await expect(getLeadRow(page, 'Ines')).toBeFocused();
});

test('Tab goes into a record that the keyboard opened, and Back returns to its row', async ({
  page,
  owner,
}) => {
  await createLead(owner, { name: 'Ines Carvalho' });
  await createLead(owner, { name: 'Walter Ames' });
  await signIn(page, owner, '/leads');

  await getLeadRow(page, 'Walter').press('Enter');
  await expect(getButton(page, 'Back')).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Back')).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(getLeadRow(page, 'Walter')).toBeFocused();
});

test('Space selects a lead, and Assign is reached without passing the other rows', async ({
  page,
  owner,
}) => {
  await createLead(owner, { name: 'Ines Carvalho' });
  await createLead(owner, { name: 'Walter Ames' });
  await signIn(page, owner, '/leads');
  await getButton(page, 'Select leads').press('Enter');

  await page.getByRole('checkbox', { name: /Walter/ }).press('Space');
  await expect(getButton(page, 'Assign 1 lead')).toBeEnabled();
  await page.keyboard.press('Shift+Tab');

  await expect(getButton(page, 'Assign 1 lead')).toBeFocused();
});

test('a reload keeps a record beside its list', async ({ page, owner }) => {
  await createLead(owner);
  await signIn(page, owner, '/leads');
  await getLeadRow(page, 'Theo').click();
  await expect(page).toHaveURL(/leads\/./);

  await page.reload();

  await expect(
    page.getByTestId('open-record-marker').locator('..'),
  ).toContainText('Theo');
});
