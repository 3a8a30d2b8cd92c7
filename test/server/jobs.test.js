import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import kebabCase from 'lodash-es/kebabCase.js';
import sql, { raw } from 'sql-template-tag';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../domain/time.js';
import {
  createMember,
  createOwner,
  TEST_PASSWORD,
} from '../support/accounts.js';
import { bookInstall } from '../support/appointments.js';
import {
  addSignedChange,
  getJob,
  issueInvoice,
  recordPayment,
  saveClaim,
} from '../support/jobs.js';
import { createLead } from '../support/leads.js';
import { createJob } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';
import { readZipEntries } from '../support/zip.js';

const server = await startTestServer();
after(server.close);
afterEach(server.clock.reset);
const owner = await createOwner(server);
const member = await createMember(server, owner);

const setCrew = (account, job, crewIds) =>
  account.api.request('PATCH', `/jobs/${job.id}`, { crewIds });

const changeStatus = (account, job, body) =>
  account.api.request('POST', `/jobs/${job.id}/status`, body);

const createCrewJob = async () => {
  const lead = await createLead(owner, { assigneeId: owner.user.id });
  const job = await createJob(owner, { leadId: lead.id });
  return (await setCrew(owner, job, [member.user.id])).body;
};

const listJobIds = async (account, query) =>
  (await account.api.get(`/jobs?${query}`)).items.map(job => job.id);

const listNotificationTitles = async (account, job) =>
  (await account.api.get('/notifications')).items
    .filter(({ path }) => path === `/jobs/${job.id}`)
    .map(({ title }) => title);

const startFeed = async account => {
  const { cursor } = await account.api.get('/changes');
  return () => account.api.get(`/changes?cursor=${cursor}`);
};

test('the list holds open jobs, with completed ones a filter away', async () => {
  const account = await createOwner(server);
  const [open, completed] = [
    await createJob(account),
    await createJob(account),
  ];
  await account.api.patch(`/jobs/${completed.id}`, { status: 'completed' });
  assert.deepEqual(await listJobIds(account, ''), [open.id]);
  assert.deepEqual(await listJobIds(account, 'status=completed'), [
    completed.id,
  ]);
});

test('search finds a job by its renamed customer and its site', async () => {
  const job = await createJob(owner);
  await owner.api.patch(`/customers/${job.customerId}`, { name: 'Zoë Ibarra' });
  assert.deepEqual(await listJobIds(owner, 'q=zoe+quarry'), [job.id]);
});

test('a member sees a job only while on its crew', async () => {
  const job = await createCrewJob();
  assert.equal((await getJob(member, job)).balance, '9840.00');
  assert.equal((await setCrew(member, job, [])).status, 200);
  await assert.rejects(getJob(member, job), /404/);
});

test('two crew edits made from the same crew both count', async () => {
  const job = await createJob(owner);
  for (const { user } of [owner, member]) {
    await owner.api.patch(`/jobs/${job.id}`, {
      crewIds: [user.id],
      previousCrewIds: [],
    });
  }
  assert.deepEqual((await getJob(owner, job)).crewIds, [
    owner.user.id,
    member.user.id,
  ]);
});

test('a late crew edit does not bring back someone who was removed', async () => {
  const job = await createCrewJob();
  await setCrew(owner, job, []);
  const { crewIds } = await owner.api.patch(`/jobs/${job.id}`, {
    crewIds: [member.user.id, owner.user.id],
    previousCrewIds: [member.user.id],
  });
  assert.deepEqual(crewIds, [owner.user.id]);
});

test('replaced crew notes stay in the timeline', async () => {
  const path = `/jobs/${(await createJob(owner)).id}`;
  await owner.api.patch(path, { notes: 'Gate code 4412' });
  await owner.api.patch(path, { notes: 'Dog in the yard' });
  assert.match(
    JSON.stringify(await owner.api.get(`${path}/activity`)),
    /Gate code 4412/,
  );
});

test('a crew member cannot cancel the job', async () => {
  const job = await createCrewJob();
  await assert.rejects(
    member.api.post(`/jobs/${job.id}/cancel`, { reason: 'House sold' }),
    /403/,
  );
});

test('a user of another company cannot join the crew', async () => {
  const outsider = await createOwner(server);
  const job = await createJob(owner);
  const { body } = await setCrew(owner, job, [outsider.user.id]);
  assert.equal(body.fields.crewIds, 'Choose someone who is on the team.');
});

test('the crew is notified of its assignment and of status changes by others', async () => {
  const job = await createCrewJob();
  await changeStatus(owner, job, { status: 'on_hold' });
  await changeStatus(member, job, { status: 'in_progress' });
  assert.deepEqual(await listNotificationTitles(member, job), [
    'Job is on hold',
    'You’re on the crew',
  ]);
});

test('taking back a completion clears its time', async () => {
  const job = await createJob(owner);
  await changeStatus(owner, job, { status: 'completed' });
  const { body } = await changeStatus(owner, job, { status: 'pending' });
  assert.deepEqual([body.status, body.completedAt], ['pending', null]);
});

test('a status change that syncs late does not undo a newer one', async () => {
  const job = await createCrewJob();
  await changeStatus(owner, job, { status: 'completed' });
  const { body } = await changeStatus(member, job, {
    status: 'in_progress',
    at: addMilliseconds(new Date(), -HOUR_MS),
  });
  assert.equal(body.status, 'completed');
});

test('cancelling needs a reason', async () => {
  const job = await createJob(owner);
  await assert.rejects(
    owner.api.post(`/jobs/${job.id}/cancel`, { reason: ' ' }),
    /Reason is required/,
  );
});

test('a status change cannot reopen a cancelled job', async () => {
  const job = await createJob(owner);
  await owner.api.post(`/jobs/${job.id}/cancel`, { reason: 'House sold' });
  const { body } = await changeStatus(owner, job, { status: 'in_progress' });
  assert.equal(body.code, 'job_cancelled');
});

test('cancelling a job cancels its upcoming install days', async () => {
  const job = await createJob(owner);
  await bookInstall(owner, job.id, { dayCount: 2 });
  await owner.api.post(`/jobs/${job.id}/cancel`, { reason: 'House sold' });
  const { items } = await owner.api.get(`/appointments?jobId=${job.id}`);
  assert.deepEqual(
    items.map(appointment => appointment.status),
    ['cancelled', 'cancelled'],
  );
});

test('the margin follows added, edited and removed costs', async () => {
  const path = `/job-costs/${(await createJob(owner)).id}`;
  const labor = await owner.api.post(`${path}/items`, { amount: '3,000' });
  const mistake = await owner.api.post(`${path}/items`, { amount: '99' });
  await owner.api.post(`${path}/items`, { ...labor, amount: '$6,396' });
  await owner.api.delete(`${path}/items/${mistake.id}`);
  const { profit, marginPct } = await owner.api.get(`${path}/margin`);
  assert.deepEqual([profit, marginPct], ['3444.00', '35.0']);
});

test('cost routes answer a crew member with 403', async () => {
  const path = `/job-costs/${(await createCrewJob()).id}`;
  await assert.rejects(member.api.get(path), /403/);
  await assert.rejects(member.api.get(`${path}/margin`), /403/);
  await assert.rejects(member.api.post(`${path}/items`, { amount: 1 }), /403/);
});

test('costs are in no record, feed or timeline that a crew member reads', async () => {
  const job = await createCrewJob();
  const readDelta = await startFeed(member);
  const path = `/job-costs/${job.id}/items`;
  await owner.api.post(path, {
    amount: '4321.09',
    description: 'Shingle order',
  });
  const mistake = await owner.api.post(path, { amount: '1' });
  await owner.api.delete(`${path}/${mistake.id}`);
  const responses = [
    await readDelta(),
    await member.api.get('/changes'),
    await member.api.get(`/jobs/${job.id}/activity`),
  ];
  assert.doesNotMatch(
    JSON.stringify(responses),
    /321\.09|Shingle order|"jobCosts":\[[^\]]/,
  );
});

test('starting a claim marks and rescores its lead', async () => {
  const lead = await createLead(owner);
  await saveClaim(owner, lead.id);
  const { insuranceClaim, score } = await owner.api.get(`/leads/${lead.id}`);
  assert.deepEqual([insuranceClaim, score], [true, lead.score + 10]);
});

test('a claim splits its job’s balance between carrier and homeowner', async () => {
  const job = await createCrewJob();
  const path = `/insurance-claims/${job.leadId}`;
  await saveClaim(member, job.leadId, { replacementCost: '9840' });
  const { carrierOwes, homeownerOwes } = await member.api.get(
    `${path}/amounts`,
  );
  assert.deepEqual([carrierOwes, homeownerOwes], ['9340.00', '500.00']);
});

test('a replayed carrier check counts once', async () => {
  const claim = await saveClaim(owner, (await createLead(owner)).id);
  const path = `/insurance-claims/${claim.id}`;
  const check = await owner.api.post(`${path}/checks`, {
    amount: '7,000',
    receivedDate: '2026-05-04',
  });
  await owner.api.post(`${path}/checks`, check);
  assert.equal((await owner.api.get(`${path}/amounts`)).carrierOwes, '2500.00');
});

test('a member cannot read or edit the claim on a colleague’s lead', async () => {
  const lead = await createLead(owner, { assigneeId: owner.user.id });
  await saveClaim(owner, lead.id);
  await assert.rejects(member.api.get(`/insurance-claims/${lead.id}`), /404/);
  await assert.rejects(saveClaim(member, lead.id), /404/);
});

const AMOUNTS_BY_TABLE = {
  invoices: '9840.00',
  payments: '1111.11',
  change_orders: '222.22',
  job_costs: '3333.33',
  insurance_claims: '444.44',
};

const createCompanyWithLedger = async () => {
  const account = await createOwner(server);
  const job = await createJob(account);
  await issueInvoice(account, job, AMOUNTS_BY_TABLE.invoices);
  await recordPayment(account, job, AMOUNTS_BY_TABLE.payments);
  await addSignedChange(account, job, `-${AMOUNTS_BY_TABLE.change_orders}`);
  await account.api.post(`/job-costs/${job.id}/items`, {
    amount: AMOUNTS_BY_TABLE.job_costs,
  });
  await saveClaim(account, job.leadId, {
    deductible: AMOUNTS_BY_TABLE.insurance_claims,
  });
  return account;
};

test('the export holds every kind of record on a job', async () => {
  const account = await createCompanyWithLedger();
  const entries = await readZipEntries(await account.api.get('/export'));
  for (const [table, amount] of Object.entries(AMOUNTS_BY_TABLE)) {
    assert.ok(entries[`${kebabCase(table)}.csv`].includes(amount), table);
  }
});

test('the purge removes every kind of record on a job', async () => {
  const { api, company } = await createCompanyWithLedger();
  await api.post('/deletion-request', { password: TEST_PASSWORD });
  server.clock.advance(29 * DAY_MS);
  await server.worker.runTask('purgeDeletedData');
  for (const table of Object.keys(AMOUNTS_BY_TABLE)) {
    const rows = await server.db.queryRows(
      sql`SELECT id FROM ${raw(table)} WHERE company_id = ${company.id}`,
    );
    assert.deepEqual(rows, [], table);
  }
});

test('a sent certificate still opens unchanged after its job is put on hold', async () => {
  const job = await createJob(owner);
  await changeStatus(owner, job, { status: 'completed' });
  const { url } = await owner.api.post(`/jobs/${job.id}/certificate/send`);
  const sentContent = await (await fetch(url)).arrayBuffer();
  await changeStatus(owner, job, { status: 'on_hold' });
  assert.deepEqual(await (await fetch(url)).arrayBuffer(), sentContent);
});

const CORRECTED_ADDRESS = '29 Limestone Ct';

const correctAddress = (account, job) =>
  account.api.post(`/jobs/${job.id}/address`, { address: CORRECTED_ADDRESS });

test('a corrected site address replaces the address and pin of the install days', async () => {
  const job = await createCrewJob();
  const { appointments } = await bookInstall(owner, job.id, {
    confirmOverlap: true,
  });
  const appointmentPath = `/appointments/${appointments[0].id}`;
  await owner.api.post(`${appointmentPath}/pin`, { lat: 30.27, lng: -97.74 });

  await correctAddress(member, job);

  const { address, lat, lng } = await owner.api.get(appointmentPath);
  assert.deepEqual([address, lat, lng], [CORRECTED_ADDRESS, null, null]);
});

test('search finds a job by its corrected site address', async () => {
  const job = await correctAddress(owner, await createCrewJob());
  assert.ok((await listJobIds(owner, 'q=limestone')).includes(job.id));
});

test('the crew is notified of a corrected site address', async () => {
  const job = await correctAddress(owner, await createCrewJob());
  assert.ok(
    (await listNotificationTitles(member, job)).includes(
      'Site address changed',
    ),
  );
});
