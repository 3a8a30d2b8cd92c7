import { buildTimeRange, getRelativeDate } from '../support/appointments.js';
import { createLead } from '../support/leads.js';
import {
  expect,
  getButton,
  getVisibleText,
  signIn,
  test,
} from './support/fixtures.js';
import { getNotificationBanner } from './support/notifications.js';

const getMorning = dayOffset =>
  buildTimeRange('09:00', '10:00', getRelativeDate(dayOffset)).startAt;

const listDueTimes = async account =>
  (await account.api.get('/follow-ups')).items.map(({ dueAt }) => dueAt);

test('an unanswered call from Call next becomes a follow-up that notifies when due', async ({
  page,
  server,
  owner,
}) => {
  await createLead(owner, { urgency: 'emergency', stormDamage: true });
  // Headless Chromium has no dialer.
  await page.addInitScript(() => {
    window.navigation.addEventListener('navigate', event => {
      if (event.destination.url.startsWith('tel:')) {
        event.preventDefault();
      }
    });
  });
  await signIn(page, owner);
  await expect(
    getVisibleText(page, 'Score 75, not contacted yet'),
  ).toBeVisible();
  await getButton(page, 'Call Theo Brandt').click();
  await getButton(page, 'No answer').click();
  await page.getByRole('button', { name: /^Tomorrow/ }).click();
  await expect.poll(() => listDueTimes(owner)).toEqual([getMorning(1)]);
  await expect(getVisibleText(page, 'Call next')).toHaveCount(0);

  server.clock.setTime(getMorning(1));
  await server.worker.runTask('notifyDueFollowUps');
  await expect(getNotificationBanner(page)).toContainText(
    'Follow up with Theo Brandt',
  );
});

test('an overdue follow-up is opened from Today, snoozed and done', async ({
  page,
  owner,
}) => {
  const lead = await createLead(owner);
  await owner.api.post('/follow-ups', {
    leadId: lead.id,
    dueAt: getMorning(-2),
  });
  await signIn(page, owner);
  await getButton(page, 'Follow-ups: 1 overdue, 0 due today').click();
  await getButton(page, 'Snooze').click();
  await page.getByRole('button', { name: /^In 3 days/ }).click();
  await expect.poll(() => listDueTimes(owner)).toEqual([getMorning(3)]);

  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, 'No follow-ups waiting')).toBeVisible();
  await expect.poll(() => listDueTimes(owner)).toEqual([]);
});

test('marking a lead lost offers to clear its follow-up', async ({
  page,
  owner,
}) => {
  const lead = await createLead(owner);
  await owner.api.post('/follow-ups', {
    leadId: lead.id,
    dueAt: getMorning(2),
  });
  await signIn(page, owner, `/leads/${lead.id}`);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Mark lost').click();
  await getButton(page, 'Price too high').click();

  await getButton(page, 'Clear 1 follow-up').click();

  await expect.poll(() => listDueTimes(owner)).toEqual([]);
});
