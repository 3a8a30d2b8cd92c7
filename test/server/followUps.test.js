import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addMilliseconds, HOUR_MS } from '../../domain/time.js';
import { createMember, createOwner } from '../support/accounts.js';
import { createCustomer, createLead } from '../support/leads.js';
import { listNotifications } from '../support/notifications.js';
import { createJob, createQuote } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());
const owner = await createOwner(server);
const member = await createMember(server, owner);

const getTimeInHours = hourCount =>
  addMilliseconds(server.clock.now(), hourCount * HOUR_MS);

const createFollowUp = async (account, parentIds) =>
  account.api.post('/follow-ups', {
    dueAt: getTimeInHours(1),
    ...(parentIds ?? { leadId: (await createLead(account)).id }),
  });

const advanceHours = async hourCount => {
  server.clock.advance(hourCount * HOUR_MS);
  // Two at once, as two servers would run it.
  await Promise.all([
    server.worker.runTask('notifyDueFollowUps'),
    server.worker.runTask('notifyDueFollowUps'),
  ]);
};

const countNotifications = async (account, path) =>
  (await listNotifications(account, 'follow_up_due')).filter(
    notification => notification.path === path,
  ).length;

test('a follow-up notifies its assignee once, when it falls due', async () => {
  const path = `/leads/${(await createFollowUp(member)).leadId}`;
  await advanceHours(0.5);
  assert.equal(await countNotifications(member, path), 0);
  await advanceHours(1);
  await advanceHours(1);
  assert.equal(await countNotifications(member, path), 1);
});

test('a snoozed follow-up notifies again', async () => {
  const { id, leadId } = await createFollowUp(member);
  await advanceHours(2);
  await member.api.patch(`/follow-ups/${id}`, { dueAt: getTimeInHours(1) });
  await advanceHours(2);
  assert.equal(await countNotifications(member, `/leads/${leadId}`), 2);
});

test('a completed follow-up does not notify', async () => {
  const { id, leadId } = await createFollowUp(member);
  await member.api.post(`/follow-ups/${id}/complete`);
  await advanceHours(2);
  assert.equal(await countNotifications(member, `/leads/${leadId}`), 0);
});

test('a quote’s follow-up opens the quote', async () => {
  const quote = await createQuote(owner);
  await createFollowUp(owner, { quoteId: quote.id });
  await advanceHours(2);
  assert.equal(await countNotifications(owner, `/quotes/${quote.id}`), 1);
});

test('a call’s outcome joins the lead’s timeline', async () => {
  const { id, leadId } = await createFollowUp(member);
  await member.api.post(`/follow-ups/${id}/complete`, { outcome: 'voicemail' });
  const { items } = await owner.api.get(`/leads/${leadId}/activity`);
  assert.equal(items[0].summary, 'Left a voicemail');
});

test('a reopened follow-up is listed again', async () => {
  const { id, leadId } = await createFollowUp(member);
  await member.api.post(`/follow-ups/${id}/complete`);
  await member.api.post(`/follow-ups/${id}/reopen`);
  assert.equal(
    (await member.api.get(`/follow-ups?leadId=${leadId}`)).items.length,
    1,
  );
});

test('an open follow-up moves with its lead', async () => {
  const { id, leadId } = await createFollowUp(member);
  await owner.api.patch(`/leads/${leadId}`, { assigneeId: owner.user.id });
  assert.equal(
    (await owner.api.get(`/follow-ups/${id}`)).assigneeId,
    owner.user.id,
  );
});

test('a due follow-up whose assignee has left the crew goes to the owner', async () => {
  const jobPath = `/jobs/${(await createJob(owner)).id}`;
  const job = await owner.api.patch(jobPath, { crewIds: [member.user.id] });
  await createFollowUp(member, { jobId: job.id });
  await owner.api.patch(jobPath, { crewIds: [] });
  await advanceHours(2);
  assert.equal(await countNotifications(owner, jobPath), 1);
});

test('a job’s follow-up calls the job’s customer, not the lead’s contact', async () => {
  const customer = await createCustomer(owner);
  const lead = await createLead(owner, { customerId: customer.id });
  const job = await createJob(owner, { leadId: lead.id });
  const { contactName, phone } = await createFollowUp(owner, { jobId: job.id });
  assert.deepEqual([contactName, phone], [customer.name, customer.phone]);
});

test('a follow-up cannot go to someone who cannot see its lead', async () => {
  const lead = await createLead(owner, { assigneeId: owner.user.id });
  await assert.rejects(
    createFollowUp(owner, { leadId: lead.id, assigneeId: member.user.id }),
    /400.*Luis Ortega can’t see/,
  );
});
