import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createMember, createOwner } from '../support/accounts.js';
import {
  forwardChangeOrder,
  forwardMessage,
  forwardPayment,
  forwardPhoto,
} from '../support/forwarding.js';
import { createChangeOrder, getJob, recordPayment } from '../support/jobs.js';
import { createLead } from '../support/leads.js';
import { listNotifications } from '../support/notifications.js';
import { uploadPhoto } from '../support/photos.js';
import { createJob } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const owner = await createOwner(server);
const sender = await createMember(server, owner);
const colleague = await createMember(server, owner);

/** Resolves to a $9,840.00 job whose crew `sender` has left. */
const createLeftJob = async () => {
  const lead = await createLead(owner, { assigneeId: owner.user.id });
  const { id } = await createJob(owner, { leadId: lead.id });
  await owner.api.patch(`/jobs/${id}`, { crewIds: [sender.user.id] });
  return owner.api.patch(`/jobs/${id}`, { crewIds: [] });
};

const decideOnEntry = async (job, decision) => {
  const [entry] = (await getJob(owner, job)).heldEntries;
  return owner.api.post(`/jobs/${job.id}/held-entries/${entry.id}/${decision}`);
};

const countForwardedRecords = async job =>
  [
    (await getJob(owner, job)).heldEntries,
    (await owner.api.get(`/photos?leadId=${job.leadId}`)).items,
    (await owner.api.get(`/threads/${job.leadId}/messages`)).items,
  ].flat().length;

for (const forwardWrite of [
  forwardPayment,
  forwardChangeOrder,
  forwardMessage,
  forwardPhoto,
]) {
  test(`${forwardWrite.name} answers with no record`, async () => {
    assert.deepEqual(await forwardWrite(sender, await createLeftJob()), {});
  });

  test(`${forwardWrite.name} twice stores one record`, async () => {
    const job = await createLeftJob();
    const id = randomUUID();
    await Promise.all([0, 1].map(() => forwardWrite(sender, job, id)));
    assert.equal(await countForwardedRecords(job), 1);
  });

  test(`${forwardWrite.name} is a 404 for a member who never saw the job`, async () => {
    await assert.rejects(forwardWrite(colleague, await createLeftJob()), /404/);
  });
}

test('held entries count in no total', async () => {
  const job = await createLeftJob();
  await forwardPayment(sender, job);
  await forwardChangeOrder(sender, job);
  const { contractTotal, paidTotal } = await getJob(owner, job);
  assert.deepEqual([contractTotal, paidTotal], ['9840.00', '0.00']);
});

test('the owner is asked to confirm a held payment', async () => {
  const job = await createLeftJob();
  await forwardPayment(sender, job);
  const [{ title, path }] = await listNotifications(owner, 'write_forwarded');
  assert.deepEqual(
    [title, path],
    ['To confirm: Payment of $500.00 by check 2217', `/jobs/${job.id}`],
  );
});

test('a confirmed payment counts, under the name of whoever took it', async () => {
  const job = await createLeftJob();
  await forwardPayment(sender, job);
  const { balance, payments, heldEntries } = await decideOnEntry(
    job,
    'confirm',
  );
  assert.deepEqual(
    [balance, payments[0].recordedById, heldEntries],
    ['9340.00', sender.user.id, []],
  );
});

test('a held payment that is sent again with access restored stops waiting', async () => {
  const job = await createLeftJob();
  const id = randomUUID();
  await forwardPayment(sender, job, id);
  await owner.api.patch(`/jobs/${job.id}`, { crewIds: [sender.user.id] });
  await recordPayment(sender, job, '500', { id });
  const { paidTotal, heldEntries } = await getJob(owner, job);
  assert.deepEqual([paidTotal, heldEntries], ['500.00', []]);
});

test('a confirmed change order joins the contract', async () => {
  const job = await createLeftJob();
  await forwardChangeOrder(sender, job);
  assert.equal((await decideOnEntry(job, 'confirm')).contractTotal, '10180.00');
});

test('confirming cannot sign another job’s change order', async () => {
  const job = await createLeftJob();
  const other = await createChangeOrder(owner, await createJob(owner));
  await forwardChangeOrder(sender, job, other.id);
  await assert.rejects(decideOnEntry(job, 'confirm'), /404/);
});

test('a dismissed payment leaves the balance as it was', async () => {
  const job = await createLeftJob();
  await forwardPayment(sender, job);
  const { balance, heldEntries } = await decideOnEntry(job, 'dismiss');
  assert.deepEqual([balance, heldEntries], ['9840.00', []]);
});

test('a message for the customer becomes a Team-only note', async () => {
  const job = await createLeftJob();
  await forwardMessage(sender, job);
  const { items } = await owner.api.get(`/threads/${job.leadId}/messages`);
  const [{ internal, isMailed, body }] = items;
  assert.deepEqual(
    [internal, isMailed, body],
    [true, false, 'Written for the customer, but not sent:\nBack at 7'],
  );
});

test('a forwarded photo takes its caption, and is not shown to the customer', async () => {
  const id = randomUUID();
  await forwardPhoto(sender, await createLeftJob(), id);
  await sender.api.patch(`/forwarded/photos/${id}`, {
    caption: 'Soft decking',
    isShared: true,
  });
  const { caption, isShared } = await owner.api.get(`/photos/${id}`);
  assert.deepEqual([caption, isShared], ['Soft decking', false]);
});

test('a colleague’s photo takes no forwarded caption', async () => {
  const { leadId } = await createLeftJob();
  const { id } = await uploadPhoto(owner, { leadId });
  await assert.rejects(
    sender.api.patch(`/forwarded/photos/${id}`, { caption: 'Mine' }),
    /404/,
  );
});

test('like refusals notify the owner once', async () => {
  const refusal = { description: 'New quote for Theo', path: '/quotes' };
  await sender.api.post('/forwarded/refusals', refusal);
  await sender.api.post('/forwarded/refusals', refusal);
  assert.deepEqual(
    (await listNotifications(owner, 'write_refused')).map(({ title }) => title),
    ['A change from Luis Ortega wasn’t saved'],
  );
});

test('a refusal cannot link outside the app', async () => {
  await assert.rejects(
    sender.api.post('/forwarded/refusals', {
      description: 'Photo',
      path: '.example.com/jobs',
    }),
    /400/,
  );
});
