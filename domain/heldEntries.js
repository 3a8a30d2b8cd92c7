// A held entry is a payment or a signed change order that came from someone no longer on the job's crew.
// It is `{ id, senderId, payment }` or `{ id, senderId, changeOrder }`, and counts in no total until confirmed.
import { formatMoney } from './numbers.js';
import { describePayment } from './payments.js';

export const MAX_HELD_ENTRY_COUNT = 20;

export const describeHeldEntry = ({ payment, changeOrder }) =>
  payment
    ? `${describePayment(payment)} by ${payment.method} ${payment.reference}`.trim()
    : `Change order for ${formatMoney(changeOrder.total)}, signed by ${changeOrder.signature.signerName}`;
