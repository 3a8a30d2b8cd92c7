import { connectWebsite } from '../support/intake.js';
import { listNotifications } from '../support/notifications.js';
import { expect, getButton, signIn, test } from './support/fixtures.js';

const expectAllSeen = account =>
  expect
    .poll(async () =>
      (await listNotifications(account)).map(({ seenAt }) => seenAt),
    )
    .not.toContain(null);

test('the bell counts unseen notifications until the list is opened', async ({
  page,
  server,
  owner,
}) => {
  const postRequest = await connectWebsite(server, owner);
  await postRequest();
  await signIn(page, owner);

  await getButton(page, 'Notifications, 1 new').click();
  await expect(
    page.getByRole('button', { name: /^New\..*Ines Carvalho/ }),
  ).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Notifications')).toBeVisible();
  await expectAllSeen(owner);
});

test('notification settings changed offline reach the server', async ({
  page,
  context,
  owner,
}) => {
  await signIn(page, owner, '/settings/notifications');
  await context.setOffline(true);
  await page.getByRole('switch', { name: 'Job updates' }).click();
  await page.getByRole('button', { name: /Reminder time/ }).click();
  await page.getByRole('radio', { name: '30 minutes before' }).click();
  await expect(
    page.getByRole('switch', { name: 'Job updates' }),
  ).not.toBeChecked();

  await context.setOffline(false);

  await expect
    .poll(() => owner.api.get('/notification-settings'))
    .toMatchObject({ mutedKinds: ['job_changed'], notifyLeadMinutes: 30 });
});
