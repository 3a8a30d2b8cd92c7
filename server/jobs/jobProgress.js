// Status changes, cancelling and reopening.
import {
  assertCancellationCharge,
  buildCancellationChanges,
  buildStatusChanges,
  JOB_STATUS_LABELS,
  jobCancellationSchema,
  jobStatusSchema,
} from '../../domain/jobs.js';
import { formatMoney } from '../../domain/numbers.js';
import { clampToPast } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { reconcileJob } from '../billing/reconcileJob.js';
import { lockRow, updateRow } from '../database/rows.js';
import { listOwnerIds } from '../team/userQueries.js';
import { listJobUserIds, notifyOfJob, recordJobActivity } from './jobEvents.js';
import { assertNotCancelled, lockJob, reloadJob } from './jobQueries.js';

const recordStatusActivity = (context, jobId, status, at) =>
  recordJobActivity(context, jobId, {
    kind: 'status_changed',
    summary: `Moved to ${JOB_STATUS_LABELS[status]}`,
    at,
  });

const saveStatus = async (context, jobId, changes) => {
  await updateRow(context, 'jobs', jobId, {
    ...changes,
    updatedAt: context.now,
  });
  const job = await reloadJob(context, jobId);
  await notifyOfJob(context, job, {
    title: `Job is ${JOB_STATUS_LABELS[job.status].toLowerCase()}`,
  });
  return job;
};

/** Call when an install is booked. Only a pending job changes. The caller has checked access. */
export const markJobScheduled = async (context, jobId) => {
  const job = await lockRow(context, 'jobs', jobId);
  if (job.status === 'pending') {
    await recordStatusActivity(context, jobId, 'scheduled');
    await saveStatus(context, jobId, { status: 'scheduled' });
  }
};

export const changeJobStatus = async (context, jobId, input) => {
  const job = await lockJob(context, jobId);
  const { status, at: reportedAt } = validateInput(jobStatusSchema, input);
  assertNotCancelled(job);
  if (status === job.status) {
    return job;
  }
  const at = clampToPast(reportedAt, context.now);
  await recordStatusActivity(context, job.id, status, at);
  // A change that syncs late joins the timeline but does not undo a newer one.
  const isSuperseded = job.statusChangedAt !== null && at < job.statusChangedAt;
  return isSuperseded
    ? job
    : saveStatus(context, job.id, buildStatusChanges(status, at));
};

const saveContractStatus = async (context, jobId, changes, activity) => {
  await updateRow(context, 'jobs', jobId, changes);
  await recordJobActivity(context, jobId, activity);
  const job = await reconcileJob(context, jobId);
  await notifyOfJob(context, job, {
    title: activity.summary,
    userIds: [...listJobUserIds(job), ...(await listOwnerIds(context))],
  });
  return job;
};

export const cancelJob = async (context, jobId, input) => {
  const job = await lockJob(context, jobId);
  const cancellation = validateInput(jobCancellationSchema, input);
  assertNotCancelled(job);
  assertCancellationCharge(job, cancellation);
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
