import {
  createMember,
  generateEmail,
  TEST_PASSWORD,
} from '../support/accounts.js';
import { createLead } from '../support/leads.js';
import { extractLink } from '../support/testServer.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  signIn,
  test,
} from './support/fixtures.js';

test('acceptance check 9: a member’s Settings has no pricing or team, and the API answers 403', async ({
  page,
  server,
  owner,
  openDevice,
}) => {
  const member = await createMember(server, owner);
  const ownerPage = await openDevice();
  await Promise.all([
    signIn(page, member, '/settings'),
    signIn(ownerPage, owner, `/team/${member.user.id}`),
  ]);
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await expect(getButton(page, 'Pricing')).toHaveCount(0);
  await expect(getButton(page, 'Team')).toHaveCount(0);

  const responses = await Promise.all([
    member.api.request('PATCH', '/pricing', { pricePerSquareDefault: '1' }),
    member.api.request('POST', '/invites', { email: generateEmail() }),
    member.api.request('PATCH', `/users/${member.user.id}`, { role: 'owner' }),
  ]);
  expect(responses.map(response => response.status)).toEqual([403, 403, 403]);

  // The same locators find both rows for an owner.
  await ownerPage.getByRole('radio', { name: 'Owner' }).click();
  await getButton(ownerPage, 'Change role').click();
  await expect(getButton(page, 'Pricing')).toBeVisible();
  await expect(getButton(page, 'Team')).toBeVisible();
});

test('an invited person joins from the mailed link and appears on the team', async ({
  page,
  server,
  owner,
  openDevice,
}) => {
  const email = generateEmail();
  await signIn(page, owner, '/team');
  await getButton(page, 'Invite someone').click();
  await getField(page, 'Their e-mail').fill(email);
  await getButton(page, 'Send invite').click();

  const memberPage = await openDevice();
  await memberPage.goto(extractLink(await server.waitForMail(email)));
  await expect(getField(memberPage, 'E-mail')).toHaveValue(email);
  await getField(memberPage, 'Your name').fill('Priya Nair');
  await getField(memberPage, 'Password').fill(TEST_PASSWORD);
  await getButton(memberPage, 'Join the team').click();

  await expect(
    getVisibleText(memberPage, 'No appointments today'),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Priya Nair')).toBeVisible();
});

test('deactivating a member hands over their work and signs their phone out', async ({
  page,
  server,
  owner,
  openDevice,
}) => {
  const member = await createMember(server, owner);
  const successor = await createMember(server, owner, { name: 'Priya Nair' });
  const lead = await createLead(owner, { assigneeId: member.user.id });
  const memberPage = await openDevice();
  await signIn(memberPage, member);
  await signIn(page, owner, `/team/${member.user.id}`);

  await getButton(page, 'Deactivate').click();
  await expect(getVisibleText(page, '1 lead')).toBeVisible();
  await getButton(page, 'Who takes their work: Dana Reyes').click();
  await page.getByRole('radio', { name: 'Priya Nair' }).click();
  await getButton(page, 'Deactivate Luis').click();

  await expect(
    getVisibleText(memberPage, 'This account is no longer active.'),
  ).toBeVisible();
  expect((await owner.api.get(`/leads/${lead.id}`)).assigneeId).toBe(
    successor.user.id,
  );
});
