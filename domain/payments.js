// Payments and refunds are recorded, not processed, and are never edited.
import Big from 'big.js';
import { object } from 'yup';
import { dateField, enumField, moneyField, textField } from './fields.js';
import { isRefund } from './jobLedger.js';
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
