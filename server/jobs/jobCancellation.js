// Cancelling and reopening a job, which change its contract total.
import sql from 'sql-template-tag';
import {
  assertCancellationCharge,
  buildCancellationChanges,
  buildStatusChanges,
  jobCancellationSchema,
} from '../../domain/jobs.js';
import { formatMoney } from '../../domain/numbers.js';
import { validateInput } from '../../domain/validation.js';
import { applyStatusCommand } from '../appointments/appointmentStatus.js';
import { reconcileJob } from '../billing/reconcileJob.js';
import { updateRow } from '../database/rows.js';
import { notifyStaffAndOwners, recordJobActivity } from './jobEvents.js';
import { assertNotCancelled, lockJob } from './jobQueries.js';

const cancelUpcomingAppointments = async (context, job) => {
  const { db, company, now } = context;
  const appointments = await db.queryRows(sql`
    SELECT * FROM appointments
    WHERE company_id = ${company.id} AND job_id = ${job.id} AND status = 'scheduled' AND end_at > ${now}
    ORDER BY id FOR NO KEY UPDATE`);
  for (const appointment of appointments) {
    await applyStatusCommand(context, appointment, { status: 'cancelled' });
  }
};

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
  await cancelUpcomingAppointments(context, job);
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
