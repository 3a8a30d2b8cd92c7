// Queues a payment or a refund, asking first when it looks like a repeat or exceeds the balance.
import { assertPaymentAllowed } from '../../domain/payments';
import { confirmUnusualPayment } from '../services/paymentWarning';
import { buildPaymentPayload } from '../services/writes/paymentWrites';
import { useToday } from './useToday';
import { useSubmitWrite } from './useWrites';

/** Returns `recordPayment(job, payment)`, which resolves to false when the user backs out. */
export const useRecordPayment = () => {
  const submitWrite = useSubmitWrite();
  const today = useToday();

  return async (job, payment) => {
    assertPaymentAllowed(job, payment, today);
    const isConfirmed = await confirmUnusualPayment(job, payment);
    if (isConfirmed) {
      await submitWrite('payment.record', buildPaymentPayload(job, payment));
    }
    return isConfirmed;
  };
};
