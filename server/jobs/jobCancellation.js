// Cancelling and reopening a job, which change its contract total.
import {
  assertCancellationCharge,
  buildCancellationChanges,
  buildStatusChanges,
  jobCancellationSchema,
} from '../../domain/jobs.js';
import { formatMoney } from '../../domain/numbers.js';
import { validateInput } from '../../domain/validation.js';
import { cancelJobAppointments } from '../appointments/jobAppointmentCancellation.js';
import { reconcileJob } from '../billing/reconcileJob.js';
import { updateRow } from '../database/rows.js';
import { notifyStaffAndOwners, recordJobActivity } from './jobEvents.js';
import { assertNotCancelled, lockJob } from './jobQueries.js';

const saveContractStatus = async (context, jobId, changes, activity) => {
  await updateRow(context, 'jobs', jobId, changes);
  await recordJobActivity(context, jobId, activity);
  const job = await reconcileJob(context, jobId);
  await notifyStaffAndOwners(context, job, { title: activity.summary });
  return job;
};

export const cancelJob = async (context, jobId, input) => {
  const job = await lockJob(context, jobId);
  const cancellation = validateInput(jobCancellationSchema, input);
  assertNotCancelled(job);
  assertCancellationCharge(job, cancellation);
  await cancelJobAppointments(context, job.id);
  return saveContractStatus(
    context,
    job.id,
    buildCancellationChanges(cancellation, context.now),
    {
      kind: 'cancelled',
      summary: 'Job cancelled',
      details: [
        { label: 'Reason', value: cancellation.reason },
        { label: 'Amount kept', value: formatMoney(cancellation.charge) },
      ],
    },
  );
};

export const reopenJob = async (context, jobId) => {
  const job = await lockJob(context, jobId);
  if (job.status !== 'cancelled') {
    return job;
  }
  // No timestamp, so a status change queued behind the reopening is not superseded by it.
  return saveContractStatus(
    context,
    job.id,
    buildStatusChanges('pending', null),
    { kind: 'reopened', summary: 'Job reopened' },
  );
};
