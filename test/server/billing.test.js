import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { summarizeReceivables } from '../../domain/receivables.js';
import { DAY_MS, toLocalDate } from '../../domain/time.js';
import { createMember, createOwner, signInAgain } from '../support/accounts.js';
import {
  addSignedChange,
  getJob,
  issueInvoice,
  recordPayment,
} from '../support/jobs.js';
import { createCustomerLink } from '../support/messages.js';
import { readPdfText } from '../support/pdf.js';
import { createJob } from '../support/quotes.js';
import { extractLink, startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
afterEach(server.clock.reset);
const owner = await createOwner(server);

const voidEntry = (account, listName, { jobId, id }, reason = 'Typo') =>
  account.api.post(`/jobs/${jobId}/${listName}/${id}/void`, { reason });

const getOwed = async job => {
  const { balance, dueNow } = await getJob(owner, job);
  return { balance, dueNow };
};

const fetchText = async url => (await fetch(url)).text();

test('a deposit recorded before any invoice pays the first one', async () => {
  const job = await createJob(owner);
  await recordPayment(owner, job, '$3,000');
  assert.equal((await issueInvoice(owner, job, '3000')).status, 'paid');
  assert.deepEqual(await getOwed(job), { balance: '6840.00', dueNow: '0.00' });
});

test('a paid invoice stays paid when a new one is due sooner', async () => {
  const job = await createJob(owner);
  await issueInvoice(owner, job, '3000');
  await recordPayment(owner, job, '3000');
  await issueInvoice(owner, job, '5000', { kind: 'deposit' });
  const { items } = await owner.api.get(`/jobs/${job.id}/invoices`);
  assert.deepEqual(
    items.map(invoice => invoice.openAmount),
    ['0.00', '5000.00'],
  );
});

test('voiding a payment reopens its invoice after a later one was issued', async () => {
  const job = await createJob(owner);
  await issueInvoice(owner, job, '3000');
  const payment = await recordPayment(owner, job, '3000');
  await issueInvoice(owner, job, '5000');
  await voidEntry(owner, 'payments', payment);
  const { items } = await owner.api.get(`/jobs/${job.id}/invoices`);
  assert.deepEqual(
    items.map(invoice => invoice.openAmount),
    ['3000.00', '5000.00'],
  );
});

test('a payment replayed with its id counts once', async () => {
  const job = await createJob(owner);
  const id = randomUUID();
  await Promise.all(
    Array.from({ length: 5 }, () => recordPayment(owner, job, '840', { id })),
  );
  assert.equal((await getOwed(job)).balance, '9000.00');
});

test('a payment replayed with its Idempotency-Key counts once', async () => {
  const job = await createJob(owner);
  const headers = { 'idempotency-key': randomUUID() };
  const body = { amount: '840', method: 'cash' };
  await owner.api.post(`/jobs/${job.id}/payments`, body, headers);
  await owner.api.post(`/jobs/${job.id}/payments`, body, headers);
  assert.equal((await getOwed(job)).balance, '9000.00');
});

test('a payment is dated in the company’s time zone', async () => {
  const job = await createJob(owner);
  server.clock.setTime('2026-03-16T03:00:00Z');
  assert.equal(
    (await recordPayment(owner, job, '1')).paymentDate,
    '2026-03-15',
  );
});

test('an unclear, negative or fractional amount is refused', async () => {
  const job = await createJob(owner);
  for (const amount of ['412,50', '1e3', '-5', '0', '1.005']) {
    await assert.rejects(recordPayment(owner, job, amount), /400.*"amount"/);
  }
});

test('a refund cannot exceed net payments', async () => {
  const job = await createJob(owner);
  await recordPayment(owner, job, '100');
  await assert.rejects(
    recordPayment(owner, job, '100.01', { kind: 'refund' }),
    /more than the \$100\.00 paid/,
  );
});

test('concurrent invoices stay within the contract and get gapless numbers', async () => {
  const account = await createOwner(server);
  const job = await createJob(account);
  await Promise.allSettled(
    Array.from({ length: 6 }, () => issueInvoice(account, job, '3000')),
  );
  assert.deepEqual(
    (await getJob(account, job)).invoices.map(invoice => invoice.number),
    ['INV-0001', 'INV-0002', 'INV-0003'],
  );
});

test('an invoice is not taxed again', async () => {
  const job = await createJob(owner, { taxPct: '8.25' });
  await issueInvoice(owner, job, job.contractTotal, { kind: 'final' });
  assert.equal((await getOwed(job)).dueNow, '10651.80');
});

test('a credit on a paid job gives a credit note and a refund owed', async () => {
  const job = await createJob(owner);
  await issueInvoice(owner, job, '9840');
  await recordPayment(owner, job, '9840');
  await addSignedChange(owner, job, '-600');
  const { invoices, balance } = await getJob(owner, job);
  assert.deepEqual(
    [invoices[1].kind, invoices[1].amount, balance],
    ['credit_note', '600.00', '-600.00'],
  );
});

test('cancelling credits the invoices down to the amount kept', async () => {
  const job = await createJob(owner);
  await issueInvoice(owner, job, '3000');
  await recordPayment(owner, job, '3000');
  const { invoicedTotal, balance } = await owner.api.post(
    `/jobs/${job.id}/cancel`,
    { reason: 'House sold', charge: '450' },
  );
  assert.deepEqual([invoicedTotal, balance], ['450.00', '-2550.00']);
});

test('a voided payment stays on record and no longer counts', async () => {
  const job = await createJob(owner);
  const payment = await recordPayment(owner, job, '500');
  await voidEntry(owner, 'payments', payment, 'Check bounced');
  const { payments, balance } = await getJob(owner, job);
  assert.deepEqual(
    [payments[0].voidReason, balance],
    ['Check bounced', '9840.00'],
  );
});

test('voiding needs a reason', async () => {
  const invoice = await issueInvoice(owner, await createJob(owner), '500');
  await assert.rejects(
    voidEntry(owner, 'invoices', invoice, ''),
    /Reason is required/,
  );
});

test('a member cannot void', async () => {
  const member = await createMember(server, owner);
  const job = await createJob(member);
  const invoice = await issueInvoice(member, job, '500');
  const payment = await recordPayment(member, job, '500');
  await assert.rejects(voidEntry(member, 'invoices', invoice), /403/);
  await assert.rejects(voidEntry(member, 'payments', payment), /403/);
});

test('a member cannot record a refund', async () => {
  const member = await createMember(server, owner);
  const job = await createJob(member);
  await recordPayment(member, job, '500');
  await assert.rejects(
    recordPayment(member, job, '500', { kind: 'refund' }),
    /403/,
  );
});

test('a sent invoice opens from its mail, with its PDF', async () => {
  const job = await createJob(owner);
  const invoice = await issueInvoice(owner, job, '3000', { note: '<b>Net 14' });
  await recordPayment(owner, job, '1000');
  await owner.api.post(`/jobs/${job.id}/invoices/${invoice.id}/send`);
  const url = extractLink(await server.waitForMail(job.customerEmail, /INV-/));
  assert.match(
    await fetchText(url),
    /&lt;b&gt;Net 14.*Amount due.*\$2,000\.00/s,
  );
  const pdf = Buffer.from(await (await fetch(`${url}/pdf`)).arrayBuffer());
  assert.match(await readPdfText(pdf), /Theo Brandt.*Amount due \$2,000\.00/);
});

test('the customer sees no costs, void reasons or payment references', async () => {
  const job = await createJob(owner);
  await owner.api.post(`/job-costs/${job.id}/items`, { amount: '4321.09' });
  await recordPayment(owner, job, '100', { reference: 'Slow payer' });
  const invoice = await issueInvoice(owner, job, '3000');
  await voidEntry(owner, 'invoices', invoice, 'Luis misread it');
  const pageUrl = await createCustomerLink(owner, job.leadId);
  const html = await fetchText(`${pageUrl}/invoices/${invoice.id}`);
  assert.match(html, /Voided/);
  assert.doesNotMatch(html, /321\.09|Slow payer|misread/);
});

test('a customer link does not open another lead’s invoice', async () => {
  const invoice = await issueInvoice(owner, await createJob(owner), '500');
  const otherJob = await createJob(owner);
  const pageUrl = await createCustomerLink(owner, otherJob.leadId);
  assert.equal((await fetch(`${pageUrl}/invoices/${invoice.id}`)).status, 404);
});

test('receivables age by invoice, and a device computes the same summary', async () => {
  let account = await createOwner(server);
  const job = await createJob(account);
  await issueInvoice(account, job, '3000', { kind: 'deposit' });
  await issueInvoice(account, job, '4000', { kind: 'progress' });
  await recordPayment(account, job, '1000');
  await recordPayment(account, await createJob(account), '9850');
  server.clock.advance(40 * DAY_MS);
  account = await signInAgain(server, account);

  const receivables = await account.api.get('/receivables');
  assert.deepEqual(
    { ...receivables, ageing: receivables.ageing.map(({ amount }) => amount) },
    {
      invoiced: '6000.00',
      uninvoiced: '2840.00',
      refund: '10.00',
      ageing: ['0.00', '4000.00', '2000.00', '0.00', '0.00'],
    },
  );
  const { changed } = await account.api.get('/changes');
  const today = toLocalDate(server.clock.now(), account.company.timeZone);
  assert.deepEqual(summarizeReceivables(changed.jobs, today), receivables);
});

test('a member’s receivables leave out other people’s jobs', async () => {
  const member = await createMember(server, owner);
  await issueInvoice(owner, await createJob(owner), '700');
  const job = await createJob(member);
  await issueInvoice(member, job, '25');
  const { invoiced, ageing } = await member.api.get('/receivables');
  const { items } = await member.api.get('/jobs?owed=invoiced');
  assert.deepEqual(
    [invoiced, ageing[0].amount, items.map(({ id }) => id)],
    ['25.00', '25.00', [job.id]],
  );
});
