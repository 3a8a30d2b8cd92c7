// Status changes. Any status can follow any other, so that a mis-tap can be taken back.
import {
  buildStatusChanges,
  JOB_STATUS_LABELS,
  jobStatusSchema,
} from '../../domain/jobs.js';
import { clampToPast } from '../../domain/time.js';
import { validateInput } from '../../domain/validation.js';
import { lockRow, updateRow } from '../database/rows.js';
import { notifyOfJob, recordJobActivity } from './jobEvents.js';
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
  const {
    status,
    at: reportedAt,
    completedAt,
  } = validateInput(jobStatusSchema, input);
  assertNotCancelled(job);
  if (status === job.status) {
    return job;
  }
  const at = clampToPast(reportedAt, context.now);
  if (job.statusChangedAt && at < job.statusChangedAt) {
    await recordJobActivity(context, job.id, {
      kind: 'status_superseded',
      summary: `Marked ${JOB_STATUS_LABELS[status]} with no signal; the later change stands`,
      at,
    });
    return job;
  }
  await recordStatusActivity(context, job.id, status, at);
  return saveStatus(
    context,
    job.id,
    buildStatusChanges(
      status,
      at,
      completedAt && clampToPast(completedAt, context.now),
    ),
  );
};
