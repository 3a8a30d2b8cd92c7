// Invoices bill parts of a job's contract total, tax included, and are never edited.
import Big from 'big.js';
import { object } from 'yup';
import { dateField, enumField, moneyField, textField } from './fields.js';
import {
  allocatePayments,
  isCreditNote,
  isPositive,
  minDecimal,
} from './jobLedger.js';
import { formatMoney, roundToCents } from './numbers.js';
import { addDays } from './time.js';
import { InputError } from './validation.js';

export const INVOICE_KIND_LABELS = {
  deposit: 'Deposit',
  progress: 'Progress',
  final: 'Final',
};
export const INVOICE_STATUS_LABELS = {
  unpaid: 'Unpaid',
  partly_paid: 'Partly paid',
  overdue: 'Overdue',
  paid: 'Paid',
  credited: 'Credited',
  applied: 'Applied',
  void: 'Void',
};
const DEFAULT_DAYS_TO_PAY = { deposit: 0, progress: 14, final: 14 };
const MAX_INVOICE_COUNT = 100;

export const invoiceSchema = object({
  kind: enumField('Kind', Object.keys(INVOICE_KIND_LABELS), { required: true }),
  amount: moneyField('Amount', { required: true, min: 0.01 }),
  dueDate: dateField('Due date'),
  note: textField('Note', { maxLength: 1000, defaultValue: '' }),
});

export const describeInvoiceKind = invoice =>
  isCreditNote(invoice)
    ? 'Credit note'
    : `${INVOICE_KIND_LABELS[invoice.kind]} invoice`;

/** A credit note that follows an unsent write has no number yet. */
export const describeInvoice = invoice =>
  [describeInvoiceKind(invoice), invoice.number].filter(Boolean).join(' ');

export const calculateUninvoicedAmount = job =>
  new Big(job.contractTotal).minus(job.invoicedTotal).toFixed(2);

export const calculateDeposit = ({ scope }) =>
  roundToCents(new Big(scope.total).times(scope.depositPct ?? 0).div(100));

export const getDefaultDueDate = (kind, today) =>
  addDays(today, DEFAULT_DAYS_TO_PAY[kind]);

export const suggestInvoiceKind = job => {
  if (job.status === 'completed' || job.status === 'cancelled') {
    return 'final';
  }
  return isPositive(job.invoicedTotal) ? 'progress' : 'deposit';
};

/** Returns null when the contract does not imply an amount for `kind`. */
export const suggestInvoiceAmount = (job, kind) => {
  const uninvoicedAmount = calculateUninvoicedAmount(job);
  const amount = {
    deposit: minDecimal(calculateDeposit(job), uninvoicedAmount).toFixed(2),
    progress: '0.00',
    final: uninvoicedAmount,
  }[kind];
  return isPositive(amount) ? amount : null;
};

export const assertInvoiceAllowed = (job, { amount, dueDate }, today) => {
  const uninvoicedAmount = calculateUninvoicedAmount(job);
  if (new Big(amount).gt(uninvoicedAmount)) {
    throw new InputError({
      amount: isPositive(uninvoicedAmount)
        ? `Only ${formatMoney(uninvoicedAmount)} of the contract is left to invoice.`
        : 'The whole contract has been invoiced.',
    });
  }
  if (job.invoices.length >= MAX_INVOICE_COUNT) {
    throw new InputError({
      amount: `A job can have up to ${MAX_INVOICE_COUNT} invoices.`,
    });
  }
  if (dueDate < today) {
    throw new InputError({ dueDate: 'The due date can’t be in the past.' });
  }
};

const getPaymentStatus = (invoice, today) => {
  const hasPayment = isPositive(invoice.paidAmount);
  if (!isPositive(invoice.openAmount)) {
    return hasPayment ? 'paid' : 'credited';
  }
  if (invoice.dueDate < today) {
    return 'overdue';
  }
  return hasPayment ? 'partly_paid' : 'unpaid';
};

/** Returns the job's invoices and credit notes with a `status`. Invoices in force also get their allocation. */
export const listInvoicesWithStatus = (job, today) => {
  const allocatedInvoices = allocatePayments(job);
  return job.invoices.map(invoice => {
    const allocated = allocatedInvoices.find(({ id }) => id === invoice.id);
    return allocated
      ? { ...allocated, status: getPaymentStatus(allocated, today) }
      : { ...invoice, status: invoice.voidedAt ? 'void' : 'applied' };
  });
};
