import { createApiClient } from '../../dev/server/apiClient.js';
import { createMember } from '../support/accounts.js';
import {
  connectWebsite,
  EMERGENCY_REQUEST,
  getEstimateFormUrl,
} from '../support/intake.js';
import { createLead, listAllLeads } from '../support/leads.js';
import { createPhotoFile } from '../support/photos.js';
import {
  expect,
  getButton,
  getField,
  getVisibleText,
  signIn,
} from './support/fixtures.js';
import { getLeadRows, listLeadRowTexts } from './support/leadRows.js';
import { getNotificationBanner } from './support/notifications.js';
import { test } from './support/websiteFixture.js';

test('acceptance check 2: an emergency request tops Leads with 75 and notifies the owner', async ({
  page,
  context,
  server,
  owner,
}) => {
  await createLead(owner, { urgency: 'emergency' });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, owner, '/settings/website');
  await getButton(page, 'Make intake key').click();
  await getButton(page, 'Copy intake key').click();
  await expect(getVisibleText(page, 'Intake key copied')).toBeVisible();
  const intakeKey = await page.evaluate(() => navigator.clipboard.readText());
  await page.goto('/leads');
  await expect(getLeadRows(page)).toHaveCount(1);

  await createApiClient(server.url).post('/intake', EMERGENCY_REQUEST, {
    'x-intake-key': intakeKey,
  });
  await expect(getNotificationBanner(page)).toContainText(
    'New lead: Ines Carvalho',
  );
  await expect
    .poll(() => listLeadRowTexts(page))
    .toEqual([
      expect.stringMatching(/^75Ines Carvalho/),
      expect.stringMatching(/^60Theo Brandt/),
    ]);
});

test('acceptance check 3: a repeated request joins the first lead’s timeline', async ({
  page,
  server,
  owner,
}) => {
  const postRequest = await connectWebsite(server, owner);
  await postRequest();
  await postRequest();
  await signIn(page, owner, '/leads');
  await expect(getLeadRows(page)).toHaveCount(1);
  await getLeadRows(page).click();
  await expect(
    getVisibleText(page, 'Website request', { exact: true }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Repeat website request')).toBeVisible();
});

test('opening a new request shows its other answers and marks it read', async ({
  page,
  server,
  owner,
}) => {
  const postRequest = await connectWebsite(server, owner);
  await postRequest({ ...EMERGENCY_REQUEST, footprint: 'Pretty big' });
  await signIn(page, owner, '/requests');
  await getLeadRows(page).click();
  await expect(
    getVisibleText(page, 'Pretty big', { exact: true }),
  ).toBeVisible();
  await page.goBack();
  await expect(getVisibleText(page, 'No new requests')).toBeVisible();
});

test('the owner chooses a default assignee and who takes turns', async ({
  page,
  server,
  owner,
}) => {
  const member = await createMember(server, owner);
  await signIn(page, owner, '/settings/website');
  await getButton(page, 'Default assignee: Unassigned').click();
  await page.getByRole('radio', { name: 'Dana Reyes' }).click();
  await page.getByRole('switch', { name: 'Take turns' }).click();
  await page.getByRole('switch', { name: 'Dana Reyes' }).click();
  await expect
    .poll(() => owner.api.get('/company/website'))
    .toMatchObject({
      defaultAssigneeId: owner.user.id,
      roundRobinUserIds: [member.user.id],
    });
});

test('a homeowner corrects a mistake and sends the embedded form without JavaScript', async ({
  openDevice,
  hostWebsite,
  server,
  owner,
}) => {
  const page = await openDevice({ javaScriptEnabled: false });
  await page.goto(
    await hostWebsite(
      `<iframe src="${await getEstimateFormUrl(server, owner)}" height="1500"></iframe>`,
    ),
  );
  const form = page.frameLocator('iframe');
  await getField(form, 'Name').fill('Ines Carvalho');
  await getField(form, 'Phone').fill('555-0177');
  await form.getByRole('radio', { name: 'Emergency' }).check();
  await getButton(form, 'Send request').click();
  await expect(getField(form, 'Phone')).toHaveAccessibleDescription(
    /area code/,
  );

  await getField(form, 'Phone').fill('512-555-0177');
  await form.getByLabel('Photos').setInputFiles(await createPhotoFile());
  await getButton(form, 'Send request').click();
  await expect(
    form.getByRole('heading', { name: 'We got your request' }),
  ).toBeVisible();
  expect(await listAllLeads(owner)).toMatchObject([
    { name: 'Ines Carvalho', score: 50, otherAnswers: [] },
  ]);
});
