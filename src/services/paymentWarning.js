// Asks before a payment is counted when it looks like a repeat or exceeds the balance.
import { findPaymentWarning } from '../../domain/payments';
import { confirmAction } from './feedback';

/** Resolves to false when the user backs out. */
export const confirmUnusualPayment = async (job, payment) => {
  const warning = findPaymentWarning(job, payment);
  return (
    !warning ||
    Boolean(
      await confirmAction({
        title: `Record this ${payment.kind}?`,
        message: warning,
        confirmLabel: 'Record it',
      }),
    )
  );
};
