import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { DAY_MS, MINUTE_MS } from '../../domain/time.js';
import {
  createMember,
  createOwner,
  generateEmail,
  signInAgain,
} from '../support/accounts.js';
import { connectWebsite } from '../support/intake.js';
import { createLead } from '../support/leads.js';
import { createCustomerLink, replyAsCustomer } from '../support/messages.js';
import { listNotifications } from '../support/notifications.js';
import { extractLink, startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

let owner;
let postRequest;

beforeEach(async () => {
  server.clock.reset();
  owner = await createOwner(server);
  postRequest = await connectWebsite(server, owner);
});

const listMailAfter = async (minuteCount, { user } = owner) => {
  server.clock.advance(minuteCount * MINUTE_MS);
  await server.worker.runTask('mailUnseenNotifications');
  await server.worker.runQueuedTasks();
  return server.listMailTo(user.email);
};

/** Gives a member a lead and a customer's message, and then takes the lead away. */
const notifyMemberThenReassign = async () => {
  const member = await createMember(server, owner);
  const lead = await createLead(owner, { assigneeId: member.user.id });
  await replyAsCustomer(await createCustomerLink(owner, lead.id), {
    body: 'Gate code 4471',
  });
  const notifications = await listNotifications(member);
  assert.equal(notifications.length, 2);
  const { cursor } = await member.api.get('/changes');
  await owner.api.patch(`/leads/${lead.id}`, { assigneeId: owner.user.id });
  return { member, notifications, cursor };
};

test('a notification is mailed once, with its link, after two minutes unseen', async () => {
  await postRequest();
  const [notification] = await listNotifications(owner);
  assert.equal((await listMailAfter(1.5)).length, 0);
  const [mail] = await listMailAfter(0.5);
  assert.equal(mail.subject, notification.title);
  assert.equal(extractLink(mail), server.url + notification.path);
  assert.equal((await listMailAfter(5)).length, 1);
});

test('a seen notification is not mailed', async () => {
  await postRequest();
  const [{ id }] = await listNotifications(owner);
  await owner.api.post('/notifications/seen', { ids: [id] });
  assert.deepEqual(await listMailAfter(3), []);
});

test('27 unseen notifications share one mail', async () => {
  for (let index = 0; index < 27; index += 1) {
    await postRequest({ name: `Homeowner ${index}`, email: generateEmail() });
  }
  const mails = await listMailAfter(2);
  assert.equal(mails.length, 1);
  assert.match(mails[0].subject, /and 26 more$/);
  assert.match(mails[0].text, /Homeowner 24.*And 2 more in the app/s);
});

test('with e-mail off a notification stays unseen and is not mailed', async () => {
  await owner.api.patch('/notification-settings', { mailEnabled: false });
  await postRequest();
  assert.deepEqual(await listMailAfter(3), []);
  assert.equal((await listNotifications(owner))[0].seenAt, null);
});

for (const changes of [{ mutedKinds: ['new_lead'] }, { pushEnabled: false }]) {
  test(`with ${JSON.stringify(changes)} a new lead is listed as seen and not mailed`, async () => {
    await owner.api.patch('/notification-settings', changes);
    await postRequest();
    assert.notEqual((await listNotifications(owner))[0].seenAt, null);
    assert.deepEqual(await listMailAfter(3), []);
  });
}

test('a settings patch keeps the fields that it omits', async () => {
  await owner.api.patch('/notification-settings', {
    mutedKinds: ['job_changed'],
    notifyLeadMinutes: '30',
  });
  assert.deepEqual(
    await owner.api.patch('/notification-settings', { mailEnabled: false }),
    {
      pushEnabled: true,
      mailEnabled: false,
      notifyLeadMinutes: 30,
      mutedKinds: ['job_changed'],
    },
  );
});

test('invalid input is refused with 400', async () => {
  const invalidRequests = [
    ['PATCH', '/notification-settings', { notifyLeadMinutes: 1441 }],
    ['PATCH', '/notification-settings', { mutedKinds: ['message_failed'] }],
    ['PATCH', '/notification-settings', { mutedKinds: null }],
    ['POST', '/notifications/seen', { ids: ['7'] }],
    ['POST', '/notifications/seen', {}],
    ['POST', '/device-tokens', { token: 'abc', platform: 'pager' }],
  ];
  for (const request of invalidRequests) {
    const { status } = await owner.api.request(...request);
    assert.equal(status, 400, JSON.stringify(request));
  }
});

test('an owner can neither list nor mark a member’s notification', async () => {
  const member = await createMember(server, owner);
  await createLead(owner, { assigneeId: member.user.id });
  const [{ id }] = await listNotifications(member);
  await owner.api.post('/notifications/seen', { ids: [id] });
  assert.deepEqual(await listNotifications(owner), []);
  assert.equal((await listNotifications(member))[0].seenAt, null);
});

test('the feed removes notifications about a lead that was given to someone else', async () => {
  const { member, notifications, cursor } = await notifyMemberThenReassign();
  const { removed } = await member.api.get(`/changes?cursor=${cursor}`);
  assert.deepEqual(
    new Set(removed.notifications),
    new Set(notifications.map(({ id }) => id)),
  );
});

test('notifications about a lead that was given to someone else are not mailed', async () => {
  const { member } = await notifyMemberThenReassign();
  assert.deepEqual(await listMailAfter(3, member), []);
});

test('a deactivated user gets no notification mail', async () => {
  const secondOwner = await createMember(server, owner, { role: 'owner' });
  await postRequest();
  await owner.api.post(`/users/${secondOwner.user.id}/deactivate`);
  assert.deepEqual(await listMailAfter(3, secondOwner), []);
});

test('a session keeps its latest device token until sign-out', async () => {
  const selectTokens = () =>
    server.db.queryRows(
      sql`SELECT token_secret FROM device_tokens WHERE user_id = ${owner.user.id}`,
    );
  await owner.api.post('/device-tokens', { token: 'first', platform: 'ios' });
  await owner.api.post('/device-tokens', { token: 'second', platform: 'ios' });
  assert.deepEqual(await selectTokens(), [{ tokenSecret: 'second' }]);
  await owner.api.post('/auth/sign-out');
  assert.deepEqual(await selectTokens(), []);
});

test('notifications are deleted after 90 days', async () => {
  const countAfterDays = async dayCount => {
    server.clock.advance(dayCount * DAY_MS);
    await server.worker.runTask('pruneNotifications');
    return (await listNotifications(await signInAgain(server, owner))).length;
  };
  await postRequest();
  assert.equal(await countAfterDays(89), 1);
  assert.equal(await countAfterDays(1), 0);
});
