import map from 'lodash-es/map.js';
import times from 'lodash-es/times.js';
import { DAY_MS } from '../../domain/time.js';
import {
  createMember,
  generateEmail,
  TEST_PASSWORD,
} from '../support/accounts.js';
import { createCustomer, createLead, listAllLeads } from '../support/leads.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  openTab,
  signIn,
  test,
} from './support/fixtures.js';
import { listLeadRowTexts, scrollToLastLeadRow } from './support/leadRows.js';

test('acceptance check 1: a new company starts with an empty Today and Leads', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Sign up' }).click();
  await getField(page, 'Company name').fill('Reyes Roofing');
  await getField(page, 'Your name').fill('Dana Reyes');
  await getField(page, 'E-mail').fill(generateEmail());
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(getVisibleText(page, 'No appointments today')).toBeVisible();

  await openTab(page, 'Leads');
  await expect(
    getVisibleText(page, 'No leads yet — website requests will appear here'),
  ).toBeVisible();
  await expect(getButton(page, 'Add lead')).toBeVisible();
});

test('a lead added and converted offline reaches the server', async ({
  page,
  context,
  owner,
}) => {
  await signIn(page, owner, '/leads');
  await context.setOffline(true);
  await getButton(page, 'New lead').click();
  await getField(page, 'Name').fill('Hal Dunmore');
  await getField(page, 'Footprint').fill('1,800');
  await getButton(page, 'Save lead').click();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Convert to customer').click();
  await expect(getVisibleText(page, 'Customer history')).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => listAllLeads(owner))
    .toMatchObject([
      {
        footprintSqft: 1800,
        customerId: expect.any(String),
      },
    ]);
});

test('a lost lead needs a reason, and reopens in its earlier status', async ({
  page,
  owner,
}) => {
  const lead = await createLead(owner);
  await owner.api.post(`/leads/${lead.id}/calls`);
  await signIn(page, owner, `/leads/${lead.id}`);
  await getButton(page, 'Status: Contacted').click();
  await page.getByRole('radio', { name: 'Lost' }).click();
  await getButton(page, 'Another reason…').click();
  await getButton(page, 'Mark lost').click();
  await expect(
    getVisibleText(page, 'Say why this lead was lost.'),
  ).toBeVisible();

  await getField(page, 'Reason').fill('Sold the house');
  await getButton(page, 'Mark lost').click();
  await getButton(page, 'Reopen lead').click();
  await expect(getVisibleText(page, 'Reopened as Contacted')).toBeVisible();
});

test('Call makes a new lead contacted', async ({ page, owner }) => {
  await signIn(page, owner, `/leads/${(await createLead(owner)).id}`);
  await getButton(page, 'Call').click();
  await expect
    .poll(() => listAllLeads(owner))
    .toMatchObject([{ status: 'contacted' }]);
});

test('an edit keeps a colleague’s change to another field', async ({
  page,
  owner,
}) => {
  const lead = await createLead(owner);
  await signIn(page, owner, `/leads/${lead.id}`);
  await getButton(page, 'Edit details').click();
  await getField(page, 'Address').fill('6 Sycamore Bend');
  await Promise.all([
    page.waitForResponse(/\/changes/),
    owner.api.patch(`/leads/${lead.id}`, { notes: 'Gate code 4411' }),
  ]);
  await getButton(page, 'Save lead').click();
  await expect
    .poll(() => listAllLeads(owner))
    .toMatchObject([{ address: '6 Sycamore Bend', notes: 'Gate code 4411' }]);
});

test('a known phone warns while typing, and the customer can then be linked', async ({
  page,
  owner,
}) => {
  await createCustomer(owner);
  await signIn(page, owner, '/leads/form');
  await getField(page, 'Name').fill('M. Vega');
  await getField(page, 'Address').fill('7 Lake Rd');
  await getField(page, 'Phone').fill('512.555.0163');
  await expect(
    getVisibleText(page, 'You already have someone with this phone.'),
  ).toBeVisible();

  await getButton(page, 'Save lead').click();
  await getButton(page, 'Link to Marisol Vega').click();
  await page.getByRole('button', { name: 'Customer history' }).click();
  await expect(page.getByRole('button', { name: '7 Lake Rd' })).toBeVisible();
});

test('a new customer gets a new lead with their details', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/customers');
  await getButton(page, 'Add customer').click();
  await getField(page, 'Name').fill('June Okafor');
  await getField(page, 'Phone').fill('512 555 0188');
  await getButton(page, 'Save customer').click();
  await getButton(page, 'New lead').click();
  await getButton(page, 'Save lead').click();
  await expect
    .poll(() => listAllLeads(owner))
    .toMatchObject([
      {
        name: 'June Okafor',
        phone: '+15125550188',
        customerId: expect.any(String),
      },
    ]);
});

test('selected leads are assigned at once', async ({ page, server, owner }) => {
  const member = await createMember(server, owner);
  for (const name of ['Walter Ames', 'Ines Carvalho', 'Hal Dunmore']) {
    await createLead(owner, { name, assigneeId: owner.user.id });
  }
  await signIn(page, owner, '/leads');
  await getButton(page, 'Select leads').click();
  await getButton(page, 'Select all').click();
  await page.getByRole('checkbox', { name: 'Hal Dunmore' }).click();
  await getButton(page, 'Assign 2 leads').click();
  await getButton(page, 'Luis Ortega').click();
  await expect
    .poll(async () => map(await listAllLeads(member), 'name'))
    .toEqual(['Ines Carvalho', 'Walter Ames']);
});

test('the device applies the age penalty without the server', async ({
  page,
  owner,
}) => {
  await createLead(owner, { name: 'Untouched', footprintSqft: 2000 });
  await owner.api.post(
    `/leads/${(await createLead(owner, { name: 'Called' })).id}/calls`,
  );
  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await signIn(page, owner, '/leads');
  await expect
    .poll(() => listLeadRowTexts(page))
    .toEqual([
      expect.stringMatching(/^30Called/),
      expect.stringMatching(/^20Untouched/),
    ]);
});

test('scrolling loads lost leads from beyond the working set', async ({
  page,
  owner,
}) => {
  const createLostLead = async fields =>
    owner.api.post(`/leads/${(await createLead(owner, fields)).id}/status`, {
      status: 'lost',
      lostReason: 'No answer',
    });
  await createLostLead({ name: 'Last in the list' });
  await Promise.all(times(55, () => createLostLead()));
  await signIn(page, owner, '/leads');
  await getButton(page, 'Status: Open').click();
  await page.getByRole('radio', { name: 'Lost' }).click();
  await expect
    .poll(
      async () => {
        await scrollToLastLeadRow(page);
        return (await listLeadRowTexts(page)).join();
      },
      { intervals: [50], timeout: 60000 },
    )
    .toContain('Last in the list');
});
