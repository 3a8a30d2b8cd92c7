// A job record holds its whole ledger, so a device can recompute the balance with no signal.
import sql, { raw } from 'sql-template-tag';
import { toIsoInstant } from '../access/recordJson.js';
import { whereJobVisible } from '../access/visibility.js';
import { FOLLOWS_LEAD } from '../sync/changeScope.js';

export const WHERE_JOB_OPEN = sql`t.status NOT IN ('completed', 'cancelled')`;
/** Matches the predicate of the jobs_unsettled index. */
export const WHERE_JOB_UNSETTLED = sql`(${WHERE_JOB_OPEN} OR t.balance <> 0)`;

export const JOB_WORKING_SET = {
  where: WHERE_JOB_UNSETTLED,
  orderBy: sql`t.created_at DESC, t.id DESC`,
  limit: 1000,
};

/** A SQL array of `column` from the jobs that a device keeps. */
export const selectWorkingSetJobColumn = ({ company, user }, column) => sql`
  ARRAY(
    SELECT ${raw(column)} FROM jobs t
    WHERE t.company_id = ${company.id} AND ${whereJobVisible(user)} AND ${JOB_WORKING_SET.where}
    ORDER BY ${JOB_WORKING_SET.orderBy} LIMIT ${JOB_WORKING_SET.limit})`;

/** Aggregates the job's rows of `table` into a JSON array. `members` are json_build_object's arguments. */
export const selectJobEntries = (table, members, orderBy = sql`sequence`) =>
  sql`SELECT coalesce(json_agg(json_build_object(${members}) ORDER BY ${orderBy}), '[]')
    FROM ${raw(table)} WHERE company_id = t.company_id AND job_id = t.id`;

const COMPUTED_FIELDS = {
  customerName: sql`related.name`,
  customerPhone: sql`related.phone`,
  customerEmail: sql`related.email`,
  signedChanges: sql`${selectJobEntries(
    'change_orders',
    sql`'id', id, 'number', number, 'title', title, 'subtotal', subtotal::text, 'total', total::text`,
    sql`closed_at, id`,
  )} AND status = 'signed'`,
  invoices: selectJobEntries(
    'invoices',
    sql`'id', id, 'jobId', job_id, 'number', number, 'kind', kind, 'amount', amount::text, 'note', note,
      'issueDate', issue_date, 'dueDate', due_date, 'creditedInvoiceId', credited_invoice_id,
      'settledAmount', settled_amount::text,
      'sentAt', ${toIsoInstant('sent_at')}, 'voidedAt', ${toIsoInstant('voided_at')}, 'voidReason', void_reason`,
  ),
  payments: selectJobEntries(
    'payments',
    sql`'id', id, 'jobId', job_id, 'kind', kind, 'amount', amount::text, 'method', method,
      'reference', reference, 'paymentDate', payment_date, 'recordedById', recorded_by_id,
      'voidedAt', ${toIsoInstant('voided_at')}, 'voidReason', void_reason`,
  ),
};

export default {
  name: 'jobs',
  table: 'jobs',
  fields: [
    'id',
    'companyId',
    'quoteId',
    'leadId',
    'customerId',
    'soldById',
    'status',
    'crewIds',
    'address',
    'scope',
    'notes',
    'contractTotal',
    'invoicedTotal',
    'paidTotal',
    'balance',
    'dueNow',
    'oldestDueDate',
    'heldEntries',
    'statusChangedAt',
    'completedAt',
    'cancelReason',
    'cancellationCharge',
    'createdAt',
    'updatedAt',
  ],
  selectRelated: () =>
    sql`SELECT name, phone, email FROM customers WHERE company_id = t.company_id AND id = t.customer_id`,
  computeFields: () => COMPUTED_FIELDS,
  whereVisible: whereJobVisible,
  accessFollows: FOLLOWS_LEAD,
  defineWorkingSet: () => JOB_WORKING_SET,
};
