import { addMilliseconds, MINUTE_MS } from '../../domain/time.js';
import { createMember } from '../support/accounts.js';
import { createAppointment, getRelativeDate } from '../support/appointments.js';
import { connectWebsite } from '../support/intake.js';
import { createLead } from '../support/leads.js';
import { expect, getButton, getField, signIn } from './support/fixtures.js';
import { getLeadRows } from './support/leadRows.js';
import { getNotificationBanner } from './support/notifications.js';
import {
  clickLatestPush,
  listPushTexts,
  recordPushes,
  test,
} from './support/pushFixture.js';

// One worker, so that the entry point is built once.
test.describe.configure({ mode: 'default' });

test('acceptance check 2: an emergency request is pushed to the owner and the default assignee', async ({
  page,
  server,
  owner,
  openDevice,
}) => {
  const member = await createMember(server, owner);
  await owner.api.patch('/company/website', {
    defaultAssigneeId: member.user.id,
  });
  const postRequest = await connectWebsite(server, owner);
  const memberPage = await openDevice();
  await Promise.all([recordPushes(page), recordPushes(memberPage)]);
  await Promise.all([
    signIn(page, owner, '/leads'),
    signIn(memberPage, member),
  ]);

  await postRequest();

  await test.step('the banner opens the lead', async () => {
    await getButton(memberPage, 'Open notification').click();
    await expect(
      memberPage.getByRole('heading', { name: 'Ines Carvalho' }),
    ).toBeVisible();
  });
  await expect(getLeadRows(page)).toHaveText([/^75Ines Carvalho/]);
  for (const devicePage of [page, memberPage]) {
    await expect
      .poll(() => listPushTexts(devicePage))
      .toEqual([expect.stringMatching(/^New lead: Ines Carvalho.*Score 75/)]);
  }
  await test.step('the push opens the lead', async () => {
    await clickLatestPush(page);
    await expect(
      page.getByRole('heading', { name: 'Ines Carvalho' }),
    ).toBeVisible();
  });
});

test('acceptance check 6: an overlap is confirmed and the member gets a push', async ({
  page,
  server,
  owner,
  openDevice,
}) => {
  const member = await createMember(server, owner);
  await createAppointment(member);
  const lead = await createLead(owner, {
    name: 'June Okafor',
    assigneeId: owner.user.id,
  });
  const memberPage = await openDevice();
  await recordPushes(memberPage);
  await Promise.all([
    signIn(page, owner, '/schedule'),
    signIn(memberPage, member),
  ]);

  await getButton(page, 'Book 10 AM').click();
  await getButton(page, 'Customer or lead: Choose').click();
  await page.getByRole('dialog').getByText('June Okafor').click();
  await getButton(page, 'Assignee: Dana Reyes').click();
  await page.getByRole('radio', { name: 'Luis Ortega' }).click();
  await getField(page, 'Date').fill(getRelativeDate(1));
  await getField(page, 'Start').fill('10:30');
  await getButton(page, 'Save appointment').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Luis Ortega is already booked with Theo Brandt',
  );
  await getButton(page, 'Book anyway').click();
  await expect
    .poll(() => listPushTexts(memberPage))
    .toContainEqual(
      expect.stringMatching(
        /^New appointment: .*June Okafor.*10:30 AM – 11:30 AM$/,
      ),
    );

  await test.step('the owner tells the customer and hands over the lead', async () => {
    await getButton(page, 'Send message').click();
    await getButton(page, 'Hand over lead').click();
    expect((await server.waitForMail(lead.email)).text).toMatch(
      /roof inspection is booked .* 10:30 AM/,
    );
    await expect
      .poll(async () => (await owner.api.get(`/leads/${lead.id}`)).assigneeId)
      .toBe(member.user.id);
  });
});

test('a reminder is shown and pushed with no signal', async ({
  page,
  context,
  owner,
}) => {
  await createAppointment(owner, {
    startAt: addMilliseconds(new Date(), 70 * MINUTE_MS),
    endAt: addMilliseconds(new Date(), 130 * MINUTE_MS),
  });
  await recordPushes(page);
  await page.clock.install();
  await signIn(page, owner);
  await context.setOffline(true);

  await page.clock.fastForward(11 * MINUTE_MS);

  const reminderPattern = /Inspection.*Theo Brandt/;
  await expect(getNotificationBanner(page)).toContainText(reminderPattern);
  expect(await listPushTexts(page)).toEqual([
    expect.stringMatching(reminderPattern),
  ]);
});
