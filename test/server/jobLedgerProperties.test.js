// Runs random sequences of money operations against the API beside a model in integer cents.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { listOpenInvoices } from '../../domain/jobLedger.js';
import { createOwner } from '../support/accounts.js';
import { formatCents, parseCents, sumCents } from '../support/cents.js';
import {
  addSignedChange,
  getJob,
  issueInvoice,
  recordPayment,
} from '../support/jobs.js';
import { createJob } from '../support/quotes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(server.close);
const owner = await createOwner(server);

const postToJob = (job, path, body) =>
  owner.api.post(`/jobs/${job.id}/${path}`, { reason: 'Test', ...body });

// Each operation updates `model` only after the server has accepted it.
const OPERATIONS = {
  invoice: (job, model, cents) => issueInvoice(owner, job, formatCents(cents)),
  pay: async (job, model, cents) => {
    await recordPayment(owner, job, formatCents(cents));
    model.paidCents += cents;
  },
  refund: async (job, model, cents) => {
    await recordPayment(owner, job, formatCents(cents), { kind: 'refund' });
    model.paidCents -= cents;
  },
  addWork: async (job, model, cents) => {
    await addSignedChange(owner, job, formatCents(cents));
    model.signedCents += cents;
  },
  credit: async (job, model, cents) => {
    await addSignedChange(owner, job, formatCents(-cents));
    model.signedCents -= cents;
  },
  voidInvoice: job => postToJob(job, `invoices/${job.invoices[0].id}/void`),
  voidPayment: async (job, model) => {
    const payment = job.payments.findLast(({ voidedAt }) => !voidedAt);
    if (payment) {
      await postToJob(job, `payments/${payment.id}/void`);
      const sign = payment.kind === 'refund' ? -1 : 1;
      model.paidCents -= sign * parseCents(payment.amount);
    }
  },
  cancel: async (job, model, cents) => {
    await postToJob(job, 'cancel', { charge: formatCents(cents) });
    model.chargeCents = cents;
  },
  reopen: async (job, model) => {
    await postToJob(job, 'reopen');
    model.chargeCents = Infinity;
  },
};

const sumDocuments = (job, predicate) =>
  sumCents(
    job.invoices
      .filter(invoice => !invoice.voidedAt && predicate(invoice.kind))
      .map(invoice => invoice.amount),
  );

const assertInvariants = (job, model) => {
  const contractCents = Math.min(model.signedCents, model.chargeCents);
  const invoicedCents =
    sumDocuments(job, kind => kind !== 'credit_note') -
    sumDocuments(job, kind => kind === 'credit_note');
  assert.ok(invoicedCents >= 0 && invoicedCents <= contractCents);
  assert.equal(parseCents(job.balance), contractCents - model.paidCents);
  assert.equal(parseCents(job.dueNow), invoicedCents - model.paidCents);
  assert.equal(
    sumCents(listOpenInvoices(job).map(invoice => invoice.openAmount)),
    Math.max(invoicedCents - model.paidCents, 0),
  );
};

const stepsArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.noBias(fc.integer({ min: 1, max: 600000 })),
  ),
  { minLength: 10, maxLength: 14 },
);

test('net invoices never exceed the contract, and the balance is the contract less net payments', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      let job = await createJob(owner);
      const model = {
        signedCents: 984000,
        chargeCents: Infinity,
        paidCents: 0,
      };
      for (const [operationName, cents] of [['invoice', 800000], ...steps]) {
        await OPERATIONS[operationName](job, model, cents).catch(error =>
          assert.match(error.message, /returned (400|409)/),
        );
        job = await getJob(owner, job);
        assertInvariants(job, model);
      }
    }),
    { seed: 8, numRuns: 10 },
  ));
