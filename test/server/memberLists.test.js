// Lists filter on columns that are copied from leads and jobs, which must follow every change.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { createMember, createOwner } from '../support/accounts.js';
import { createCustomer, createLead, listAllLeads } from '../support/leads.js';
import { sendMessage } from '../support/messages.js';
import { createJob, createQuote } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const STEP_COUNT = 30;

const server = await startTestServer();
after(server.close);

const listItems = async ({ api }, path) => (await api.get(path)).items;
const collectIds = records => new Set(records.map(record => record.id));
const readIds = async (account, path) =>
  collectIds(await listItems(account, path));

const createTeam = async () => {
  const owner = await createOwner(server);
  return { owner, member: await createMember(server, owner) };
};

/** Resolves to a predicate for each list, from the leads and jobs that the owner reads. */
const createVisibilityPredicates = async (owner, memberId) => {
  const leads = await listAllLeads(owner);
  const jobs = await listItems(owner, '/jobs?status=all');
  const isOwnLead = leadId =>
    [memberId, null].includes(leads.find(({ id }) => id === leadId).assigneeId);
  const isOwnLeadOrJob = leadId =>
    isOwnLead(leadId) ||
    jobs.some(
      job =>
        job.leadId === leadId &&
        [job.soldById, ...job.crewIds].includes(memberId),
    );
  const isOwnCustomer = customerId => {
    const customerLeads = leads.filter(lead => lead.customerId === customerId);
    return (
      customerLeads.length === 0 ||
      customerLeads.some(({ id }) => isOwnLeadOrJob(id))
    );
  };
  return {
    '/quotes': ({ leadId }) => isOwnLead(leadId),
    '/customers': ({ id }) => isOwnCustomer(id),
    '/threads': ({ leadId, customerId }) =>
      leadId ? isOwnLeadOrJob(leadId) : isOwnCustomer(customerId),
  };
};

const waitForBlockedQuery = () =>
  waitUntil(() =>
    server.db.queryRow(
      sql`SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    ),
  );

/** Runs `statement`, and commits it only once `sendRequest` waits for one of its locks. */
const runDuringStatement = async (statement, sendRequest) => {
  let request;
  await server.db.runTransaction(async db => {
    await db.execute(statement);
    request = sendRequest();
    await waitForBlockedQuery();
  });
  return request;
};

test('a member’s lists follow a random sequence of concurrent access changes', async () => {
  const { owner, member } = await createTeam();
  const memberId = member.user.id;
  const soldLead = await createLead(owner, { assigneeId: owner.user.id });
  const job = await createJob(owner, { leadId: soldLead.id });
  const { leadId: openLeadId } = await createQuote(owner);
  const customer = await createCustomer(owner);
  for (const threadId of [soldLead.id, openLeadId, customer.id]) {
    await sendMessage(owner, threadId);
  }
  const patches = [
    ...[soldLead.id, openLeadId].flatMap(leadId =>
      [memberId, owner.user.id, owner.user.id, null].map(assigneeId => [
        `/leads/${leadId}`,
        { assigneeId },
      ]),
    ),
    ...[customer.id, job.customerId, null].map(customerId => [
      `/leads/${openLeadId}`,
      { customerId },
    ]),
    ...[[memberId], []].map(crewIds => [`/jobs/${job.id}`, { crewIds }]),
  ];

  const steps = fc.sample(fc.subarray(patches, { maxLength: 3 }), {
    seed: 20270108,
    numRuns: STEP_COUNT,
    unbiased: true,
  });
  for (const step of steps) {
    await Promise.all(step.map(patch => owner.api.patch(...patch)));
    const predicates = await createVisibilityPredicates(owner, memberId);
    for (const [path, isVisible] of Object.entries(predicates)) {
      assert.deepEqual(
        await readIds(member, path),
        collectIds((await listItems(owner, path)).filter(isVisible)),
      );
    }
  }
});

test('a member pages through their own and unassigned leads in the owner’s order', async () => {
  const { owner, member } = await createTeam();
  for (const urgency of ['soon', 'emergency', 'planning']) {
    for (const assigneeId of [member.user.id, owner.user.id, null]) {
      await createLead(owner, { urgency, assigneeId });
    }
  }
  const firstPage = await member.api.get('/leads?limit=4');
  const secondPage = await member.api.get(
    `/leads?limit=4&cursor=${firstPage.nextCursor}`,
  );
  assert.deepEqual(
    [...firstPage.items, ...secondPage.items],
    (await listAllLeads(owner)).filter(
      lead => lead.assigneeId !== owner.user.id,
    ),
  );
});

test('a quote that is created during a reassignment leaves the previous assignee', async () => {
  const { owner, member } = await createTeam();
  const lead = await createLead(owner, { assigneeId: member.user.id });
  await runDuringStatement(
    sql`UPDATE leads SET assignee_id = ${owner.user.id} WHERE id = ${lead.id}`,
    () => createQuote(owner, { leadId: lead.id }),
  );
  assert.deepEqual(await listItems(member, '/quotes'), []);
});

test('a thread that begins during a change of crew reaches the new crew', async () => {
  const { owner, member } = await createTeam();
  const lead = await createLead(owner, { assigneeId: owner.user.id });
  const job = await createJob(owner, { leadId: lead.id });
  await runDuringStatement(
    sql`UPDATE jobs SET crew_ids = ${[member.user.id]} WHERE id = ${job.id}`,
    () => sendMessage(owner, lead.id),
  );
  assert.deepEqual(await readIds(member, '/threads'), collectIds([lead]));
});

test('a change of crew that waits for the customer leaves the job free for that customer’s edit', async () => {
  const { owner, member } = await createTeam();
  const job = await createJob(owner);
  let crewChange;
  await server.db.runTransaction(async db => {
    await db.execute(
      sql`SELECT FROM customers WHERE id = ${job.customerId} FOR NO KEY UPDATE`,
    );
    crewChange = owner.api.patch(`/jobs/${job.id}`, {
      crewIds: [member.user.id],
    });
    await waitForBlockedQuery();
    await assert.doesNotReject(
      db.execute(
        sql`SELECT FROM jobs WHERE id = ${job.id} FOR NO KEY UPDATE NOWAIT`,
      ),
    );
  });
  await crewChange;
});

test('a customer follows both of two concurrent reassignments', async () => {
  const { owner, member } = await createTeam();
  const customer = await createCustomer(owner);
  const fields = { customerId: customer.id };
  const firstLead = await createLead(owner, {
    ...fields,
    assigneeId: owner.user.id,
  });
  const secondLead = await createLead(owner, {
    ...fields,
    assigneeId: member.user.id,
  });
  await runDuringStatement(
    sql`UPDATE leads SET assignee_id = ${member.user.id} WHERE id = ${firstLead.id}`,
    () =>
      owner.api.patch(`/leads/${secondLead.id}`, { assigneeId: owner.user.id }),
  );
  assert.deepEqual(await readIds(member, '/customers'), collectIds([customer]));
});

for (const path of ['/quotes', '/threads']) {
  test(`${path} finds a lead by its corrected phone, and not by the previous one`, async () => {
    const owner = await createOwner(server);
    const lead = await createLead(owner, { phone: '512 555 0142' });
    await createQuote(owner, { leadId: lead.id });
    await sendMessage(owner, lead.id);
    await owner.api.patch(`/leads/${lead.id}`, { phone: '512 555 0177' });
    assert.equal((await listItems(owner, `${path}?q=5550177`)).length, 1);
    assert.deepEqual(await listItems(owner, `${path}?q=5550142`), []);
  });
}

test('/threads finds a customer with no lead by their corrected name', async () => {
  const owner = await createOwner(server);
  const customer = await createCustomer(owner);
  await sendMessage(owner, customer.id);
  await owner.api.patch(`/customers/${customer.id}`, { name: 'Ines Okafor' });
  assert.deepEqual(
    await readIds(owner, '/threads?q=okafor'),
    collectIds([customer]),
  );
});
