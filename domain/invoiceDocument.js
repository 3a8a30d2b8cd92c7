// What an invoice or a credit note says, the same in the app, on the customer's page and in the PDF.
import { findEntry } from './entryLists.js';
import { describeInvoiceKind } from './invoices.js';
import {
  calculateContractTax,
  calculateSignedTotal,
  excludeVoided,
  getNetAmount,
  isCreditNote,
  isNegative,
  isPositive,
  isRefund,
  negateAmount,
} from './jobLedger.js';
import { summarizeScope } from './jobScope.js';
import { formatMoney } from './numbers.js';
import { formatDate } from './time.js';

/** Returns `[{ label, amount }]` rows that add up to the job's contract total. */
export const listContractRows = job =>
  [
    {
      label: `${job.scope.quoteNumber ?? 'Quote'}: ${summarizeScope(job.scope)}`,
      amount: job.scope.total,
    },
    ...job.signedChanges.map(({ number, title, total }) => ({
      label: `${number ?? 'Change order'}: ${title}`,
      amount: total,
    })),
    job.status === 'cancelled' && {
      label: 'Cancelled work',
      amount: negateAmount(calculateSignedTotal(job).minus(job.contractTotal)),
    },
  ].filter(Boolean);

const listStatementRows = job => [
  ...listContractRows(job),
  ...excludeVoided(job.payments).map(payment => ({
    label: `${isRefund(payment) ? 'Refunded' : 'Paid'} by ${payment.method}, ${formatDate(payment.paymentDate)}`,
    amount: negateAmount(getNetAmount(payment)),
  })),
  isNegative(job.balance)
    ? {
        label: 'Refund owed to you',
        amount: negateAmount(job.balance),
        isTotal: true,
      }
    : { label: 'Job balance', amount: job.balance, isTotal: true },
];

const listAmountRows = invoice => {
  const { amount, creditedAmount, paidAmount, openAmount } = invoice;
  const totalLabel = isCreditNote(invoice) ? 'Amount credited' : 'Amount due';
  if (invoice.voidedAt) {
    return [
      { label: 'Amount', amount },
      { label: 'Voided', amount: negateAmount(amount) },
      { label: totalLabel, amount: '0.00', isTotal: true },
    ];
  }
  if (isCreditNote(invoice)) {
    return [{ label: totalLabel, amount, isTotal: true }];
  }
  return [
    { label: 'Invoice amount', amount },
    isPositive(creditedAmount) && {
      label: 'Credit notes',
      amount: negateAmount(creditedAmount),
    },
    isPositive(paidAmount) && {
      label: 'Payments applied',
      amount: negateAmount(paidAmount),
    },
    { label: totalLabel, amount: openAmount, isTotal: true },
  ].filter(Boolean);
};

const describeTax = job => {
  const tax = calculateContractTax(job);
  return isPositive(tax)
    ? `The contract total of ${formatMoney(job.contractTotal)} includes ${formatMoney(tax)} of sales tax.`
    : '';
};

/** `invoice` comes from listInvoicesWithStatus. */
export const describeInvoiceDocument = (job, invoice) => ({
  title: describeInvoiceKind(invoice),
  facts: [
    { label: 'Issued', value: formatDate(invoice.issueDate) },
    isCreditNote(invoice)
      ? {
          label: 'Credits invoice',
          value: findEntry(job.invoices, invoice.creditedInvoiceId).number,
        }
      : { label: 'Due', value: formatDate(invoice.dueDate) },
  ],
  amountRows: listAmountRows(invoice),
  statementRows: listStatementRows(job),
  taxNote: describeTax(job),
});
