// Reading and locking jobs.
import sql from 'sql-template-tag';
import { object } from 'yup';
import { enumField, idField, textField } from '../../domain/fields.js';
import {
  JOB_SORT_KEYS,
  JOB_STATUSES,
  resolveJobStatusFilter,
} from '../../domain/jobs.js';
import { OWED_FILTERS } from '../../domain/receivables.js';
import { validateInput } from '../../domain/validation.js';
import { listRecordPageAsJson, whereSearchMatches } from '../access/paging.js';
import { getRecord, lockRecord, selectRecords } from '../access/records.js';
import { lockRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import jobCollection, {
  WHERE_JOB_OPEN,
  WHERE_JOB_UNSETTLED,
} from './jobCollection.js';

const jobFilterSchema = object({
  q: textField('Search', { maxLength: 200 }),
  status: enumField('Status', [...JOB_STATUSES, 'open', 'all']),
  owed: enumField('Owed', Object.keys(OWED_FILTERS)),
  leadId: idField('Lead'),
  customerId: idField('Customer'),
});

const OWED_CONDITIONS = {
  invoiced: sql`t.due_now > 0`,
  uninvoiced: sql`${WHERE_JOB_UNSETTLED} AND t.balance > greatest(t.due_now, 0)`,
  refund: sql`t.balance < 0`,
};

export const getJob = (context, jobId) =>
  getRecord(context, jobCollection, jobId);

/** Reads a job whose access was checked earlier, even if the user has since left its crew. */
export const reloadJob = (context, jobId) =>
  getJob({ ...context, user: null }, jobId);

export const selectLeadJobs = (context, leadId) =>
  selectRecords(context, jobCollection, {
    where: sql`t.lead_id = ${leadId}`,
    orderBy: sql`t.created_at`,
  });

export const lockJob = (context, jobId) =>
  lockRecord(context, jobCollection, jobId);

/** For a write that also updates the lead, its thread or its customer, as a message or a change of crew does. */
export const lockLeadAndJob = async (context, jobId) => {
  const { leadId, customerId } = await getJob(context, jobId);
  await lockRow(context, 'leads', leadId);
  // A customer's edit updates their jobs, so the customer is locked before the job.
  await lockRow(context, 'customers', customerId);
  return lockJob(context, jobId);
};

export const assertNotCancelled = job => {
  if (job.status === 'cancelled') {
    throw new HttpError(
      409,
      'job_cancelled',
      'This job was cancelled. Reopen it first.',
    );
  }
};

const whereStatusMatches = status => {
  if (status === 'open') {
    return WHERE_JOB_OPEN;
  }
  return status !== 'all' && sql`t.status = ${status}`;
};

export const listJobs = (context, query) => {
  const { q, status, owed, leadId, customerId } = validateInput(
    jobFilterSchema,
    query,
  );
  const statusFilter =
    owed || leadId || customerId
      ? (status ?? 'all')
      : resolveJobStatusFilter({ status, q });
  return listRecordPageAsJson(context, jobCollection, {
    query,
    sortKeys: owed ? OWED_FILTERS[owed].sortKeys : JOB_SORT_KEYS,
    isAscending: Boolean(owed),
    conditions: [
      whereStatusMatches(statusFilter),
      q && whereSearchMatches(q),
      owed && OWED_CONDITIONS[owed],
      leadId && sql`t.lead_id = ${leadId}`,
      customerId && sql`t.customer_id = ${customerId}`,
    ],
  });
};
