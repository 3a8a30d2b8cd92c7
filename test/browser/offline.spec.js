import { createAppointment } from '../support/appointments.js';
import { createLead } from '../support/leads.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  signIn,
  test,
} from './support/fixtures.js';

const addLead = async (page, name) => {
  await getField(page, 'Name').fill(name);
  await getField(page, 'Footprint').fill('2000');
  await getButton(page, 'Save lead').click();
};

const editNotes = async (page, notes) => {
  await getButton(page, /^Edit/).click();
  await getField(page, 'Notes').fill(notes);
  await getButton(page, /^Save/).click();
};

test('a lead, its visit and its quote made offline survive a restart and arrive once', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, '/leads/form');
  await page.route('**/api/**', route => route.abort());
  await addLead(page, 'Hal Dunmore');
  await getButton(page, 'Schedule').first().click();
  await getButton(page, /^(Save|Book)/).click();
  await expect(
    getButton(page, 'Offline · 2 changes waiting to send'),
  ).toBeVisible();

  await page.goto('/leads');
  await getButton(page, /Hal Dunmore.*Scheduled.*Waiting to send/).click();
  await getButton(page, 'Create quote').click();
  await getField(page, 'Pitch').fill('6');
  await getButton(page, 'Save Draft').click();
  await getButton(page, 'Offline · 3 changes waiting to send').click();
  await expect(getVisibleText(page, 'New quote for Hal Dunmore')).toBeVisible();

  await page.unroute('**/api/**');
  await page.reload();
  await expect(getVisibleText(page, 'Everything is sent')).toBeVisible();
  const { changed } = await owner.api.get('/changes');
  expect([
    changed.leads.length,
    changed.appointments.length,
    changed.quotes.length,
  ]).toEqual([1, 1, 1]);
});

test('a conflict found on arrival keeps the edit until the user decides', async ({
  page,
  owner,
}) => {
  const path = `/appointments/${(await createAppointment(owner)).id}`;
  await signIn(page, owner, path);
  await page.context().setOffline(true);
  await editNotes(page, 'Bring the long ladder');
  await owner.api.patch(path, { version: 1, type: 'repair' });
  await page.context().setOffline(false);

  await getButton(page, '1 change not sent').click();
  await getButton(page, 'Keep my changes').click();
  await expect(getVisibleText(page, 'Everything is sent')).toBeVisible();
  expect(await owner.api.get(path)).toMatchObject({
    notes: 'Bring the long ladder',
    type: 'repair',
  });
});

test('signing out warns of work that another tab has not sent', async ({
  page,
  owner,
  context,
}) => {
  await signIn(page, owner, '/settings');
  const otherTab = await context.newPage();
  await context.route('**/api/**', route => route.abort());
  await otherTab.goto('/leads/form');
  await addLead(otherTab, 'Hal Dunmore');
  await expect(getButton(page, /1 change/)).toBeVisible();
  await getButton(page, 'Sign out').click();
  await expect(
    page.getByRole('dialog', { name: '1 change not sent yet' }),
  ).toBeVisible();
});

test('signing out offline also signs out the other tab', async ({
  page,
  owner,
  context,
}) => {
  await signIn(page, owner);
  const otherTab = await context.newPage();
  await context.route('**/api/**', route => route.abort());
  await otherTab.goto('/settings');
  await getButton(otherTab, 'Sign out').click();
  await expect(getField(page, 'E-mail')).toBeVisible();
});

test('a timeline that was viewed is readable after an offline restart', async ({
  page,
  owner,
}) => {
  await signIn(page, owner, `/leads/${(await createLead(owner)).id}`);
  await expect(getVisibleText(page, 'Lead added')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.route('**/api/**', route => route.abort());
  await page.goto('/leads');
  await getButton(page, /Theo Brandt/).click();
  await expect(getVisibleText(page, 'Lead added')).toBeVisible();
});
