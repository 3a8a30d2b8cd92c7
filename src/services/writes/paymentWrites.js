// The outbox write type for payments and refunds.
import { findEntry } from '../../../domain/entryLists';
import { isRefund } from '../../../domain/jobLedger';
import { describePayment } from '../../../domain/payments';
import { describeJob, reconcileJobLocally } from './jobWrites';

/** A payment waits only for its job to exist. A refund also waits for the payments before it. */
export const buildPaymentPayload = (job, payment) => ({
  ...payment,
  jobId: job.id,
  dependencyIds: [job, ...(isRefund(payment) ? job.payments : [])]
    .filter(record => record.isQueued)
    .map(record => record.id),
});

export const paymentWrites = {
  'payment.record': {
    describe: (payment, records) =>
      [
        `${describePayment(payment)} by ${payment.method}`,
        payment.reference,
        `on ${describeJob(payment.jobId, records)}`,
      ]
        .filter(Boolean)
        .join(' '),
    getLinkPath: ({ jobId }) => `/jobs/${jobId}/billing`,
    listDependencyIds: ({ dependencyIds }) => dependencyIds,
    buildRequest: ({ jobId, dependencyIds, ...payment }) => ({
      method: 'POST',
      url: `/jobs/${jobId}/payments`,
      data: payment,
    }),
    buildForwardRequest: ({ dependencyIds, ...payment }) => ({
      method: 'POST',
      url: '/forwarded/payments',
      data: payment,
    }),
    applyLocally: (draft, { dependencyIds, ...payment }, { userId }) =>
      reconcileJobLocally(draft, payment.jobId, ({ payments }) => ({
        payments: findEntry(payments, payment.id)
          ? payments
          : [...payments, { ...payment, recordedById: userId, isQueued: true }],
      })),
  },
};
