import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import fc from 'fast-check';
import map from 'lodash-es/map.js';
import times from 'lodash-es/times.js';
import sql from 'sql-template-tag';
import { createLeadPredicate } from '../../domain/leads.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../domain/time.js';
import { createMember, createOwner } from '../support/accounts.js';
import {
  createLead,
  listAllLeads,
  listLeadActivity,
  listNotificationTitles,
} from '../support/leads.js';
import { acceptQuote, createJob, createQuote } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
afterEach(server.clock.reset);

const LOST = { status: 'lost', lostReason: 'Price too high' };

const postStatus = (account, leadId, command) =>
  account.api.request('POST', `/leads/${leadId}/status`, command);

const createTeam = async () => {
  const owner = await createOwner(server);
  return { owner, member: await createMember(server, owner) };
};

test('the server and the device agree on every filter', async context => {
  const { owner, member } = await createTeam();
  await createLead(owner, {
    name: 'Ames',
    urgency: 'emergency',
    source: 'phone',
  });
  await createLead(owner, {
    name: 'Núñez',
    phone: '737-555-0111',
    assigneeId: member.user.id,
  });
  await createLead(owner, { name: 'Vega', address: '418 Pecan Hollow Dr' });
  await postStatus(
    owner,
    (await createLead(owner, { name: 'Dunmore' })).id,
    LOST,
  );
  const allLeads = await listAllLeads(owner);

  for (const [title, filters, expectedNames] of [
    ['open leads by score, then newest', {}, ['Ames', 'Vega', 'Núñez']],
    ['status', { status: 'lost' }, ['Dunmore']],
    ['source', { source: 'phone' }, ['Ames']],
    ['assignee', { assigneeId: member.user.id }, ['Núñez']],
    ['unassigned', { assigneeId: 'none' }, ['Ames', 'Vega']],
    ['search covers lost leads', { q: 'dunm' }, ['Dunmore']],
    ['search without accents', { q: 'nunez' }, ['Núñez']],
    ['search by phone', { q: '(737) 555' }, ['Núñez']],
    ['search by address', { q: 'pecan 418' }, ['Vega']],
  ]) {
    await context.test(title, async () => {
      const { items } = await owner.api.get(
        `/leads?${new URLSearchParams(filters)}`,
      );
      assert.deepEqual(map(items, 'name'), expectedNames);
      assert.deepEqual(allLeads.filter(createLeadPredicate(filters)), items);
    });
  }
});

test('the open count leaves out lost leads and a colleague’s', async () => {
  const { owner, member } = await createTeam();
  await createLead(owner);
  await createLead(owner, { assigneeId: owner.user.id });
  await postStatus(owner, (await createLead(owner)).id, LOST);
  assert.deepEqual(await member.api.get('/leads/count'), { openCount: 1 });
});

test('the open count equals the open list after concurrent changes and merges', async () => {
  const { owner, member } = await createTeam();
  const leads = await Promise.all(times(3, () => createLead(owner)));
  const operations = [
    () => createLead(owner),
    ...times(2, () => () => server.worker.runTask('mergeOpenLeadCounts')),
    ...leads.flatMap(({ id }) => [
      () => postStatus(owner, id, LOST),
      () => postStatus(owner, id, { status: 'contacted' }),
      ...[member.user.id, owner.user.id, null].map(
        assigneeId => () => owner.api.patch(`/leads/${id}`, { assigneeId }),
      ),
    ]),
  ];
  const steps = fc.sample(fc.shuffledSubarray(operations, { maxLength: 6 }), {
    seed: 1,
    numRuns: 12,
    unbiased: true,
  });
  for (const step of steps) {
    await Promise.all(step.map(runOperation => runOperation()));
    for (const { api } of [owner, member]) {
      assert.equal(
        (await api.get('/leads/count')).openCount,
        (await api.get('/leads')).items.length,
      );
    }
  }
});

test('a deleted lead leaves the open count', async () => {
  const owner = await createOwner(server);
  const [lead] = await Promise.all(times(2, () => createLead(owner)));
  await server.db.execute(sql`DELETE FROM leads WHERE id = ${lead.id}`);
  assert.deepEqual(await owner.api.get('/leads/count'), { openCount: 1 });
});

test('merging leaves one count row for an assignee', async () => {
  const owner = await createOwner(server);
  await createLead(owner);
  await createLead(owner);
  await server.worker.runTask('mergeOpenLeadCounts');
  assert.deepEqual(
    await server.db.queryRows(
      sql`SELECT lead_count FROM open_lead_counts WHERE company_id = ${owner.company.id}`,
    ),
    [{ leadCount: 2 }],
  );
});

test('the age penalty reaches an untouched lead after seven days', async () => {
  const owner = await createOwner(server);
  await createLead(owner);
  const scores = [];
  for (const durationMs of [7 * DAY_MS - MINUTE_MS, 2 * MINUTE_MS]) {
    server.clock.advance(durationMs);
    await server.worker.runTask('applyAgePenalties');
    scores.push((await listAllLeads(owner))[0].score);
  }
  assert.deepEqual(scores, [30, 15]);
});

test('the first call makes a new lead contacted', async () => {
  const owner = await createOwner(server);
  const lead = await createLead(owner);
  await owner.api.post(`/leads/${lead.id}/calls`);
  assert.equal((await listAllLeads(owner))[0].status, 'contacted');
  assert.deepEqual(map(await listLeadActivity(owner, lead), 'summary'), [
    'Moved to Contacted',
    'Called',
    'Lead added',
  ]);
});

test('a member can log a call on a colleague’s lead only as crew of its job', async () => {
  const { owner, member } = await createTeam();
  const job = await createJob(owner);
  await owner.api.patch(`/leads/${job.leadId}`, { assigneeId: owner.user.id });
  const postCall = () =>
    member.api.request('POST', `/leads/${job.leadId}/calls`);
  assert.equal((await postCall()).status, 404);
  await owner.api.patch(`/jobs/${job.id}`, { crewIds: [member.user.id] });
  assert.equal((await postCall()).status, 200);
});

for (const [command, expectedMessage] of [
  [{ status: 'lost', lostReason: ' ' }, /Say why/],
  [{ status: 'won' }, /quotes accepted/],
]) {
  test(`${JSON.stringify(command)} is refused`, async () => {
    const owner = await createOwner(server);
    const { body } = await postStatus(
      owner,
      (await createLead(owner)).id,
      command,
    );
    assert.match(body.message, expectedMessage);
  });
}

test('a won lead can be lost and won again, but not moved back', async () => {
  const owner = await createOwner(server);
  const { leadId } = await createJob(owner);
  assert.equal(
    (await postStatus(owner, leadId, { status: 'new' })).status,
    400,
  );
  assert.equal(
    (await postStatus(owner, leadId, LOST)).body.statusBeforeLost,
    'won',
  );
  const { body } = await postStatus(owner, leadId, { status: 'won' });
  assert.deepEqual([body.status, body.lostReason], ['won', null]);
});

test('a lead marked lost offline before its quote was accepted stays won', async () => {
  const owner = await createOwner(server);
  const at = server.clock.now().toISOString();
  const { leadId } = await createJob(owner);
  assert.equal(
    (await postStatus(owner, leadId, { ...LOST, at })).body.code,
    'superseded',
  );
});

test('a lead won and then marked lost, both offline, ends lost', async () => {
  const owner = await createOwner(server);
  const quote = await createQuote(owner);
  server.clock.advance(DAY_MS);
  await acceptQuote(owner, quote, { at: quote.createdAt });
  const { body } = await postStatus(owner, quote.leadId, {
    ...LOST,
    at: addMilliseconds(quote.createdAt, MINUTE_MS),
  });
  assert.equal(body.status, 'lost');
});

test('a person is notified of a lead given to them, but not of one they take', async () => {
  const { owner, member } = await createTeam();
  for (const account of [owner, member]) {
    await account.api.patch(`/leads/${(await createLead(owner)).id}`, {
      assigneeId: member.user.id,
    });
  }
  assert.deepEqual(await listNotificationTitles(member), [
    'Dana Reyes gave you a lead',
  ]);
});

test('a bulk assignment sends one notification, also when repeated', async () => {
  const { owner, member } = await createTeam();
  const leads = await Promise.all(times(5, () => createLead(owner)));
  const assignment = { leadIds: map(leads, 'id'), assigneeId: member.user.id };
  await Promise.all(
    times(2, () => owner.api.post('/leads/assign', assignment)),
  );
  assert.deepEqual(await listNotificationTitles(member), [
    'Dana Reyes gave you 5 leads',
  ]);
});

test('a member’s bulk assignment skips a colleague’s lead', async () => {
  const { owner, member } = await createTeam();
  const freeLead = await createLead(owner);
  const takenLead = await createLead(owner, { assigneeId: owner.user.id });
  assert.deepEqual(
    await member.api.post('/leads/assign', {
      leadIds: [freeLead.id, takenLead.id],
      assigneeId: member.user.id,
    }),
    { assignedIds: [freeLead.id], skippedIds: [takenLead.id] },
  );
  assert.deepEqual(map(await listAllLeads(member), 'id'), [freeLead.id]);
});
