import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { describeInvoiceDocument } from '../../domain/invoiceDocument.js';
import {
  listInvoicesWithStatus,
  suggestInvoiceAmount,
} from '../../domain/invoices.js';
import { calculateMargin } from '../../domain/jobCosts.js';
import {
  allocatePayments,
  calculateJobTotals,
  planCreditNotes,
} from '../../domain/jobLedger.js';
import {
  findPaymentWarning,
  suggestPaymentAmount,
} from '../../domain/payments.js';
import { summarizeAgeing } from '../../domain/receivables.js';
import { addDays } from '../../domain/time.js';
import { formatCents, parseCents, sumCents } from '../support/cents.js';

const TODAY = '2027-03-15';

const buildJob = ({ total = '10000.00', scope, ...fields }) => {
  const job = {
    status: 'pending',
    scope: { total, subtotal: total, squares: '24.6', depositPct: 0, ...scope },
    signedChanges: [],
    invoices: [],
    payments: [],
    ...fields,
  };
  return { ...job, ...calculateJobTotals(job) };
};

const buildInvoice = (id, amount, dueDate = TODAY) => ({
  id,
  amount,
  dueDate,
  kind: 'progress',
  issueDate: TODAY,
});

const buildPayment = (amount, overrides) => ({
  amount,
  kind: 'payment',
  method: 'check',
  paymentDate: TODAY,
  reference: '',
  ...overrides,
});

const centsArbitrary = fc.integer({ min: 1, max: 2000000 });

// A fully invoiced job after a credit that has no credit note yet.
const creditedJobArbitrary = fc
  .record({
    invoices: fc.array(fc.tuple(centsArbitrary, fc.nat(60)), { minLength: 1 }),
    payments: fc.array(centsArbitrary),
    creditPct: fc.nat(100),
  })
  .map(({ invoices, payments, creditPct }) => {
    const totalCents = invoices.reduce((sum, [cents]) => sum + cents, 0);
    const credit = formatCents(-Math.floor((totalCents * creditPct) / 100));
    return buildJob({
      total: formatCents(totalCents),
      signedChanges: [{ subtotal: credit, total: credit }],
      invoices: invoices.map(([cents, dayCount], index) =>
        buildInvoice(`i${index}`, formatCents(cents), addDays(TODAY, dayCount)),
      ),
      payments: payments.map(cents => buildPayment(formatCents(cents))),
    });
  });

const addCreditNotes = job =>
  buildJob({ ...job, invoices: [...job.invoices, ...planCreditNotes(job)] });

const assertForReconciledJobs = checkJob =>
  fc.assert(fc.property(creditedJobArbitrary.map(addCreditNotes), checkJob), {
    seed: 8,
  });

test('credit notes bring net invoices down to exactly the contract total', () => {
  assertForReconciledJobs(job =>
    assert.equal(job.invoicedTotal, job.contractTotal),
  );
});

test('the open amounts of the invoices add up to what is due now', () => {
  assertForReconciledJobs(job =>
    assert.equal(
      sumCents(allocatePayments(job).map(invoice => invoice.openAmount)),
      Math.max(parseCents(job.dueNow), 0),
    ),
  );
});

test('no invoice is credited by more than its amount', () => {
  assertForReconciledJobs(job =>
    allocatePayments(job).every(
      invoice =>
        parseCents(invoice.creditedAmount) <= parseCents(invoice.amount),
    ),
  );
});

test('the rows of an account statement add up to the balance', () => {
  assertForReconciledJobs(job => {
    const [invoice] = listInvoicesWithStatus(job, TODAY);
    const { statementRows } = describeInvoiceDocument(job, invoice);
    assert.equal(
      sumCents(statementRows.slice(0, -1).map(row => row.amount)),
      parseCents(job.balance),
    );
  });
});

test('payments settle the invoice that is due first', () => {
  const job = buildJob({
    invoices: [
      buildInvoice('later', '5000.00', '2027-04-01'),
      buildInvoice('earlier', '3000.00', '2027-03-20'),
    ],
    payments: [buildPayment('3500.00')],
  });
  assert.deepEqual(
    listInvoicesWithStatus(job, TODAY).map(invoice => invoice.status),
    ['partly_paid', 'paid'],
  );
});

test('an invoice is overdue from the day after its due date', () => {
  const job = buildJob({ invoices: [buildInvoice('only', '100.00')] });
  assert.equal(listInvoicesWithStatus(job, TODAY)[0].status, 'unpaid');
  assert.equal(listInvoicesWithStatus(job, '2027-03-16')[0].status, 'overdue');
});

test('ageing buckets end at 0, 30, 60 and 90 days late', () => {
  const openInvoices = [-5, 0, 1, 30, 31, 60, 61, 90, 91].map(daysLate => ({
    dueDate: addDays(TODAY, -daysLate),
    openAmount: '0.10',
  }));
  assert.deepEqual(
    summarizeAgeing(openInvoices, TODAY).map(bucket => bucket.amount),
    ['0.20', '0.20', '0.20', '0.20', '0.10'],
  );
});

test('the agreed deposit is suggested for the first invoice and the first payment', () => {
  const job = buildJob({ total: '10271.21', scope: { depositPct: 50 } });
  assert.equal(suggestInvoiceAmount(job, 'deposit'), '5135.61');
  assert.equal(suggestPaymentAmount(job, 'payment'), '5135.61');
});

test('a check number that is already recorded gives a warning', () => {
  const job = buildJob({
    payments: [buildPayment('500.00', { reference: '1042' })],
  });
  const findWarning = reference =>
    findPaymentWarning(job, buildPayment('500.00', { reference }));
  assert.match(findWarning('1042'), /already has a payment/);
  assert.equal(findWarning('1043'), null);
});

test('a payment above the balance warns of the refund owed', () => {
  assert.match(
    findPaymentWarning(buildJob({}), buildPayment('10000.01')),
    /\$0\.01 will show as a refund owed/,
  );
});

test('margin excludes sales tax', () => {
  const job = buildJob({
    scope: { subtotal: '10000.00', total: '10825.00' },
    signedChanges: [{ subtotal: '400.00', total: '433.00' }],
  });
  assert.deepEqual(calculateMargin(job, [{ amount: '7000.00' }]), {
    tax: '858.00',
    revenue: '10400.00',
    costTotal: '7000.00',
    profit: '3400.00',
    marginPct: '32.7',
  });
});

test('a job cancelled with no charge has a loss and no margin percentage', () => {
  const job = buildJob({ status: 'cancelled', cancellationCharge: '0.00' });
  const { profit, marginPct } = calculateMargin(job, [{ amount: '160.00' }]);
  assert.deepEqual([profit, marginPct], ['-160.00', null]);
});
