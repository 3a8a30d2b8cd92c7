import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import countBy from 'lodash-es/countBy.js';
import pick from 'lodash-es/pick.js';
import times from 'lodash-es/times.js';
import sql from 'sql-template-tag';
import { HOUR_MS } from '../../domain/time.js';
import {
  createMember,
  createOwner,
  generateEmail,
} from '../support/accounts.js';
import { connectWebsite, EMERGENCY_REQUEST } from '../support/intake.js';
import {
  createLead,
  listAllLeads,
  listLeadActivity,
  listNotificationTitles,
} from '../support/leads.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
afterEach(server.clock.reset);

const { name, phone, email } = EMERGENCY_REQUEST;

const createWebsite = async () => {
  const owner = await createOwner(server);
  return { owner, postRequest: await connectWebsite(server, owner) };
};

const countLeads = async owner => (await listAllLeads(owner)).length;

const deactivateUser = ({ user }) =>
  server.db.execute(sql`UPDATE users SET active = false WHERE id = ${user.id}`);

test('a name and a phone make an unread planning lead', async () => {
  const { owner, postRequest } = await createWebsite();
  await postRequest({ name, phone, score: 100, status: 'won' });
  const [lead] = await listAllLeads(owner);
  const expected = {
    source: 'website',
    status: 'new',
    urgency: 'planning',
    address: '',
    score: 20,
    readAt: null,
  };
  assert.deepEqual(pick(lead, Object.keys(expected)), expected);
});

test('the answer is the same for a new lead and a repeat', async () => {
  const { postRequest } = await createWebsite();
  for (const { status, body } of [await postRequest(), await postRequest()]) {
    assert.deepEqual(
      { status, body },
      { status: 200, body: { received: true } },
    );
  }
});

test('simultaneous repeats make one lead, one notification and a timeline entry each', async () => {
  const { owner, postRequest } = await createWebsite();
  await Promise.all(times(12, () => postRequest()));
  const leads = await listAllLeads(owner);
  assert.equal(leads.length, 1);
  assert.deepEqual(countBy(await listLeadActivity(owner, leads[0]), 'kind'), {
    request: 1,
    repeat_request: 11,
  });
  assert.deepEqual(await listNotificationTitles(owner), [`New lead: ${name}`]);
});

test('a repeat is shown whole on the timeline and changes no contact detail', async () => {
  const { owner, postRequest } = await createWebsite();
  await postRequest({ name, phone });
  await postRequest({
    name: 'Rui',
    phone: '+1 512.555.0177',
    email,
    urgency: 'soon',
    footprint: '1,800',
    Pets: 'A dog',
  });
  const [lead] = await listAllLeads(owner);
  const expected = {
    name,
    email: null,
    urgency: 'soon',
    footprintSqft: 1800,
    score: 40,
  };
  assert.deepEqual(pick(lead, Object.keys(expected)), expected);
  const [{ details }] = await listLeadActivity(owner, lead);
  assert.deepEqual(
    details.map(detail => detail.value),
    ['Rui', phone, email, 'Soon', '1,800 sq ft', 'A dog'],
  );
});

test('an e-mail first given in a repeat matches the next request', async () => {
  const { owner, postRequest } = await createWebsite();
  await postRequest({ name, phone });
  await postRequest({ name, phone, email });
  await postRequest({ name, email: email.toUpperCase() });
  assert.equal(await countLeads(owner), 1);
});

test('a repeat reopens a lost lead, makes it unread and notifies', async () => {
  const { owner, postRequest } = await createWebsite();
  const { id } = await createLead(owner, { name, phone });
  await owner.api.post(`/leads/${id}/status`, {
    status: 'lost',
    lostReason: 'No answer',
  });
  await postRequest();
  const { status, lostReason, readAt } = await owner.api.get(`/leads/${id}`);
  assert.deepEqual([status, lostReason, readAt], ['new', null, null]);
  assert.deepEqual(await listNotificationTitles(owner), [
    `${name} asked again`,
  ]);
});

test('a read receipt from before a repeat leaves the lead unread', async () => {
  const { owner, postRequest } = await createWebsite();
  await postRequest();
  const [lead] = await listAllLeads(owner);
  await postRequest();
  const { readAt } = await owner.api.post(`/leads/${lead.id}/read`, {
    requestedAt: lead.createdAt,
  });
  assert.equal(readAt, null);
});

test('a lead marked lost offline before a repeat stays open', async () => {
  const { owner, postRequest } = await createWebsite();
  const lead = await createLead(owner, { name, phone });
  await postRequest();
  const response = await owner.api.request('POST', `/leads/${lead.id}/status`, {
    status: 'lost',
    lostReason: 'No answer',
    at: lead.createdAt,
  });
  assert.equal(response.body.code, 'superseded');
});

for (const [hourCount, expectedCount] of [
  [23.9, 1],
  [24.1, 2],
]) {
  test(`a second request after ${hourCount} hours leaves ${expectedCount} lead(s)`, async () => {
    const { owner, postRequest } = await createWebsite();
    await postRequest();
    server.clock.advance(hourCount * HOUR_MS);
    await postRequest();
    assert.equal(await countLeads(owner), expectedCount);
  });
}

test('blank phones do not match', async () => {
  const { owner, postRequest } = await createWebsite();
  await postRequest({ name, phone: '', email: generateEmail() });
  await postRequest({ name, phone: '', email: generateEmail() });
  assert.equal(await countLeads(owner), 2);
});

test('companies do not match each other', async () => {
  await (await createWebsite()).postRequest();
  const { owner, postRequest } = await createWebsite();
  await postRequest();
  assert.equal(await countLeads(owner), 1);
});

test('a regenerated intake key replaces the old one', async () => {
  const { owner, postRequest } = await createWebsite();
  const postWithNewKey = await connectWebsite(server, owner);
  assert.deepEqual(
    [(await postRequest()).status, (await postWithNewKey()).status],
    [401, 200],
  );
});

test('intake stops once the company has asked for deletion', async () => {
  const { owner, postRequest } = await createWebsite();
  await server.db.execute(
    sql`UPDATE companies SET deletion_requested_at = now() WHERE id = ${owner.company.id}`,
  );
  assert.equal((await postRequest()).status, 401);
});

test('the default assignee gets the lead, and only they and the owner are notified', async () => {
  const { owner, postRequest } = await createWebsite();
  const [assignee, colleague] = await Promise.all(
    times(2, () => createMember(server, owner)),
  );
  await owner.api.patch('/company/website', {
    defaultAssigneeId: assignee.user.id,
  });
  await postRequest();
  assert.equal((await listAllLeads(owner))[0].assigneeId, assignee.user.id);
  const titles = await Promise.all(
    [owner, assignee, colleague].map(listNotificationTitles),
  );
  assert.deepEqual(titles, [[`New lead: ${name}`], [`New lead: ${name}`], []]);
});

test('a deactivated default assignee is skipped', async () => {
  const { owner, postRequest } = await createWebsite();
  const member = await createMember(server, owner);
  await owner.api.patch('/company/website', {
    defaultAssigneeId: member.user.id,
  });
  await deactivateUser(member);
  await postRequest();
  assert.equal((await listAllLeads(owner))[0].assigneeId, null);
});

test('round-robin shares simultaneous requests evenly among active people', async () => {
  const { owner, postRequest } = await createWebsite();
  const [member, formerMember] = await Promise.all(
    times(2, () => createMember(server, owner)),
  );
  await owner.api.patch('/company/website', {
    roundRobinUserIds: [owner, member, formerMember].map(({ user }) => user.id),
  });
  await deactivateUser(formerMember);
  await Promise.all(
    times(12, () => postRequest({ name, email: generateEmail() })),
  );
  assert.deepEqual(countBy(await listAllLeads(owner), 'assigneeId'), {
    [owner.user.id]: 6,
    [member.user.id]: 6,
  });
});

test('someone from another company cannot join the round-robin', async () => {
  const [owner, stranger] = await Promise.all(
    times(2, () => createOwner(server)),
  );
  const { body } = await owner.api.request('PATCH', '/company/website', {
    roundRobinUserIds: [stranger.user.id],
  });
  assert.deepEqual(body.fields, {
    roundRobinUserIds: 'Choose someone who is on the team.',
  });
});
