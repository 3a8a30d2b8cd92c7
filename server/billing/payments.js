// Recording and voiding payments and refunds.
import Big from 'big.js';
import { isOwner } from '../../domain/access.js';
import { findEntry, removeEntry } from '../../domain/entryLists.js';
import { isRefund } from '../../domain/jobLedger.js';
import { reasonSchema } from '../../domain/jobs.js';
import {
  assertPaymentAllowed,
  describePayment,
  paymentSchema,
} from '../../domain/payments.js';
import { toLocalDate } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { getEntry, resolveEntryId } from '../access/entries.js';
import { insertRows, updateRow } from '../database/rows.js';
import { createOwnerOnlyError, HttpError } from '../http/errors.js';
import { notifyOfJob, recordJobActivity } from '../jobs/jobEvents.js';
import { lockJob } from '../jobs/jobQueries.js';
import { listOwnerIds } from '../team/userQueries.js';
import { reconcileJob } from './reconcileJob.js';

export const recordPayment = async (
  context,
  jobId,
  input,
  recordedById = context.user.id,
) => {
  const { db, company, user, now } = context;
  const job = await lockJob(context, jobId);
  const id = resolveEntryId(input);
  const replayedPayment = findEntry(job.payments, id);
  if (replayedPayment) {
    return replayedPayment;
  }
  const today = toLocalDate(now, company.timeZone);
  const payment = validateInput(paymentSchema, input);
  // A refund reverses a payment as voiding does, so it needs the same role.
  if (isRefund(payment) && !isOwner(user)) {
    throw createOwnerOnlyError();
  }
  payment.paymentDate ??= today;
  assertPaymentAllowed(job, payment, today);

  await insertRows(db, 'payments', [
    {
      ...payment,
      id,
      companyId: company.id,
      jobId: job.id,
      recordedById,
      createdAt: now,
    },
  ]);
  // A device that missed the response to its forwarded payment sends it here once its user is back on the crew.
  if (findEntry(job.heldEntries, id)) {
    await updateRow(context, 'jobs', job.id, {
      heldEntries: removeEntry(job.heldEntries, id),
    });
  }
  const summary = `${describePayment(payment)} by ${payment.method}`;
  await recordJobActivity(context, job.id, { kind: payment.kind, summary });
  await notifyOfJob(context, job, {
    title: summary,
    userIds: await listOwnerIds(context),
    path: `/jobs/${job.id}/billing`,
  });
  return getEntry((await reconcileJob(context, job.id)).payments, id);
};

export const voidPayment = async (context, jobId, paymentId, input) => {
  const job = await lockJob(context, jobId);
  const payment = getEntry(job.payments, paymentId);
  const { reason } = validateInput(reasonSchema, input);
  if (payment.voidedAt) {
    return payment;
  }
  if (!isRefund(payment) && new Big(payment.amount).gt(job.paidTotal)) {
    throw new HttpError(
      409,
      'payment_refunded',
      'Some of this payment was refunded. Void the refund first.',
    );
  }
  await updateRow(context, 'payments', payment.id, {
    voidedAt: context.now,
    voidReason: reason,
  });
  await recordJobActivity(context, job.id, {
    kind: 'payment_voided',
    summary: `${describePayment(payment)} voided`,
    details: [{ label: 'Reason', value: reason }],
  });
  return getEntry((await reconcileJob(context, job.id)).payments, payment.id);
};
