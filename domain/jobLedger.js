// A job's money, derived from its `scope`, `signedChanges`, `invoices` and `payments`.
// The lists are in the order in which their entries were recorded.
import Big from 'big.js';
import sortBy from 'lodash-es/sortBy.js';
import { roundToCents, sumDecimals } from './numbers.js';

export const minDecimal = (first, second) =>
  new Big(new Big(first).lt(second) ? first : second);

export const clampToZero = value => new Big(new Big(value).gt(0) ? value : 0);

export const isPositive = value => new Big(value).gt(0);

export const isNegative = value => new Big(value).lt(0);

export const negateAmount = value => new Big(0).minus(value).toFixed(2);

export const sumAmounts = entries =>
  sumDecimals(entries.map(entry => entry.amount));

export const isCreditNote = invoice => invoice.kind === 'credit_note';

export const isRefund = payment => payment.kind === 'refund';

/** Negative for a credit note or a refund. */
export const getNetAmount = entry =>
  isCreditNote(entry) || isRefund(entry)
    ? negateAmount(entry.amount)
    : entry.amount;

export const excludeVoided = entries =>
  entries.filter(entry => !entry.voidedAt);

const sumNetAmounts = entries =>
  sumDecimals(excludeVoided(entries).map(getNetAmount));

/** The accepted quote plus signed change orders, whether or not the job is cancelled. */
export const calculateSignedTotal = ({ scope, signedChanges }) =>
  sumDecimals([scope, ...signedChanges].map(({ total }) => total));

/** The sales tax inside the contract total. A cancellation charge holds the signed contract's proportion. */
export const calculateContractTax = job => {
  const signedTotal = calculateSignedTotal(job);
  const signedTax = signedTotal.minus(
    sumDecimals(
      [job.scope, ...job.signedChanges].map(({ subtotal }) => subtotal),
    ),
  );
  return roundToCents(
    signedTotal.eq(0) ? 0 : signedTax.times(job.contractTotal).div(signedTotal),
  );
};

/**
 * Returns the invoices in force, earliest due first, each with `creditedAmount`, `paidAmount`
 * and `openAmount`. Payments belong to the job. They first cover each invoice's `settledAmount`, so
 * that a new invoice never reopens a paid one, and the remainder goes to the invoice due first.
 */
export const allocatePayments = job => {
  const documents = excludeVoided(job.invoices);
  const invoices = documents.filter(invoice => !isCreditNote(invoice));
  let unallocatedAmount = clampToZero(sumNetAmounts(job.payments));
  const allocateUpTo = maxAmount => {
    const amount = minDecimal(maxAmount, unallocatedAmount);
    unallocatedAmount = unallocatedAmount.minus(amount);
    return amount;
  };
  const allocations = sortBy(invoices, 'dueDate').map(invoice => {
    const creditedAmount = sumAmounts(
      documents.filter(note => note.creditedInvoiceId === invoice.id),
    );
    const netAmount = new Big(invoice.amount).minus(creditedAmount);
    const retainedAmount = allocateUpTo(
      minDecimal(netAmount, invoice.settledAmount ?? 0),
    );
    return { invoice, creditedAmount, netAmount, retainedAmount };
  });
  return allocations.map(
    ({ invoice, creditedAmount, netAmount, retainedAmount }) => {
      const paidAmount = retainedAmount.plus(
        allocateUpTo(netAmount.minus(retainedAmount)),
      );
      return {
        ...invoice,
        creditedAmount: creditedAmount.toFixed(2),
        paidAmount: paidAmount.toFixed(2),
        openAmount: netAmount.minus(paidAmount).toFixed(2),
      };
    },
  );
};

export const listOpenInvoices = job =>
  allocatePayments(job).filter(invoice => isPositive(invoice.openAmount));

/** A negative `balance` is a refund owed. A negative `dueNow` is money paid ahead of invoices. */
export const calculateJobTotals = job => {
  const signedTotal = calculateSignedTotal(job);
  const contractTotal =
    job.status === 'cancelled'
      ? minDecimal(job.cancellationCharge, signedTotal)
      : signedTotal;
  const invoicedTotal = sumNetAmounts(job.invoices);
  const paidTotal = sumNetAmounts(job.payments);
  return {
    contractTotal: contractTotal.toFixed(2),
    invoicedTotal: invoicedTotal.toFixed(2),
    paidTotal: paidTotal.toFixed(2),
    balance: contractTotal.minus(paidTotal).toFixed(2),
    dueNow: invoicedTotal.minus(paidTotal).toFixed(2),
    oldestDueDate: listOpenInvoices(job)[0]?.dueDate ?? null,
  };
};

/** Returns the credit notes that bring net invoices down to the contract total, latest due first. */
export const planCreditNotes = job => {
  const { contractTotal, invoicedTotal } = calculateJobTotals(job);
  let excessAmount = new Big(invoicedTotal).minus(contractTotal);
  const creditNotes = [];
  for (const invoice of allocatePayments(job).reverse()) {
    const amount = minDecimal(
      excessAmount,
      new Big(invoice.amount).minus(invoice.creditedAmount),
    );
    if (amount.gt(0)) {
      creditNotes.push({
        kind: 'credit_note',
        creditedInvoiceId: invoice.id,
        amount: amount.toFixed(2),
        note:
          job.status === 'cancelled'
            ? 'The job was cancelled.'
            : 'A change order lowered the contract total.',
      });
      excessAmount = excessAmount.minus(amount);
    }
  }
  return creditNotes;
};
