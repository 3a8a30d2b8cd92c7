// Payments and refunds are recorded, not processed, and are never edited.
import Big from 'big.js';
import { object } from 'yup';
import { dateField, enumField, moneyField, textField } from './fields.js';
import { calculateDeposit } from './invoices.js';
import {
  excludeVoided,
  isPositive,
  isRefund,
  negateAmount,
} from './jobLedger.js';
import { formatMoney } from './numbers.js';
import { InputError } from './validation.js';

export const PAYMENT_METHOD_LABELS = {
  check: 'Check',
  cash: 'Cash',
  transfer: 'Transfer',
  card: 'Card',
};
const MAX_PAYMENT_COUNT = 200;

export const paymentSchema = object({
  kind: enumField('Kind', ['payment', 'refund'], { defaultValue: 'payment' }),
  amount: moneyField('Amount', { required: true, min: 0.01 }),
  method: enumField('Method', Object.keys(PAYMENT_METHOD_LABELS), {
    required: true,
  }),
  paymentDate: dateField('Date'),
  reference: textField('Reference', { maxLength: 200, defaultValue: '' }),
});

export const describePayment = payment =>
  `${isRefund(payment) ? 'Refund' : 'Payment'} of ${formatMoney(payment.amount)}`;

/** An overpayment is allowed, because the money has changed hands; it becomes a refund owed. */
export const assertPaymentAllowed = (job, payment, today) => {
  if (isRefund(payment) && new Big(payment.amount).gt(job.paidTotal)) {
    throw new InputError({
      amount: `That’s more than the ${formatMoney(job.paidTotal)} paid so far.`,
    });
  }
  if (job.payments.length >= MAX_PAYMENT_COUNT) {
    throw new InputError({
      amount: `A job can have up to ${MAX_PAYMENT_COUNT} payments and refunds.`,
    });
  }
  if (payment.paymentDate > today) {
    throw new InputError({ paymentDate: 'The date can’t be in the future.' });
  }
};

/** Returns the refund owed, the amount due now or the agreed deposit, or null when nothing is expected. */
export const suggestPaymentAmount = (job, kind) => {
  const awaitsDeposit = job.status === 'pending' && !isPositive(job.paidTotal);
  const amounts =
    kind === 'refund'
      ? [negateAmount(job.balance)]
      : [job.dueNow, awaitsDeposit ? calculateDeposit(job) : 0];
  return amounts.find(isPositive) ?? null;
};

const isSamePayment = (first, second) =>
  ['kind', 'amount', 'method'].every(key => first[key] === second[key]) &&
  (first.reference && second.reference
    ? first.reference === second.reference
    : first.paymentDate === second.paymentDate);

/** Returns a message when `payment` is probably a mistake, and null otherwise. */
export const findPaymentWarning = (job, payment) => {
  if (
    excludeVoided(job.payments).some(other => isSamePayment(other, payment))
  ) {
    return `This job already has a ${payment.kind} just like it.`;
  }
  const excessAmount = new Big(payment.amount).minus(job.balance);
  return !isRefund(payment) && excessAmount.gt(0)
    ? `It’s more than the balance, so ${formatMoney(excessAmount)} will show as a refund owed.`
    : null;
};
