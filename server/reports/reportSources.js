// The records that reports count. Each is a collection whose rows list alike:
// `{ id, name, address, date, status, amount, path }`.
import sql from 'sql-template-tag';
import { JOB_STATUS_LABELS } from '../../domain/jobs.js';
import { LEAD_STATUS_LABELS } from '../../domain/leads.js';
import { addDays, toInstant } from '../../domain/time.js';
import { whereOwner } from '../access/visibility.js';

const whereCreatedIn = ({ from, to, timeZone }) =>
  sql`t.created_at >= ${toInstant(from, '00:00', timeZone)} AND t.created_at < ${toInstant(addDays(to, 1), '00:00', timeZone)}`;

const selectJobColumn = (column, jobId) => sql`
  SELECT ${column} FROM jobs job JOIN customers customer ON (customer.company_id, customer.id) = (job.company_id, job.customer_id)
  WHERE job.company_id = t.company_id AND job.id = ${jobId}`;

const defineSource = ({
  table,
  fields,
  sortKeys,
  computedFields,
  ...source
}) => ({
  ...source,
  ...computedFields,
  sortKeys,
  collection: {
    table,
    fields: [...sortKeys, ...fields],
    computeFields: () => computedFields,
    whereVisible: whereOwner,
  },
});

const selectCreationDate = ({ timeZone }) =>
  sql`(t.created_at AT TIME ZONE ${timeZone})::date`;

export const defineLeadSource = period =>
  defineSource({
    table: 'leads',
    where: whereCreatedIn(period),
    sortKeys: ['createdAt', 'id'],
    fields: ['name', 'address', 'status'],
    statusLabels: LEAD_STATUS_LABELS,
    computedFields: {
      date: selectCreationDate(period),
      amount: sql`NULL::numeric`,
      path: sql`'/leads/' || t.id`,
    },
  });

export const defineJobSource = period =>
  defineSource({
    table: 'jobs',
    where: sql`${whereCreatedIn(period)} AND (t.status <> 'cancelled' OR t.contract_total > 0)`,
    sortKeys: ['createdAt', 'id'],
    fields: ['address', 'status'],
    statusLabels: JOB_STATUS_LABELS,
    computedFields: {
      name: selectJobColumn(sql`customer.name`, sql`t.id`),
      date: selectCreationDate(period),
      amount: sql`t.contract_total`,
      path: sql`'/jobs/' || t.id`,
    },
  });

export const definePaymentSource = ({ from, to }) =>
  defineSource({
    table: 'payments',
    where: sql`t.payment_date BETWEEN ${from} AND ${to} AND t.voided_at IS NULL`,
    sortKeys: ['paymentDate', 'id'],
    fields: [],
    statusLabels: { payment: 'Payment', refund: 'Refund' },
    computedFields: {
      name: selectJobColumn(sql`customer.name`, sql`t.job_id`),
      address: selectJobColumn(sql`job.address`, sql`t.job_id`),
      status: sql`t.kind`,
      date: sql`t.payment_date`,
      amount: sql`CASE t.kind WHEN 'refund' THEN -t.amount ELSE t.amount END`,
      path: sql`'/jobs/' || t.job_id`,
    },
  });
