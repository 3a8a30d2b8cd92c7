// Totals and ageing of the money owed on the jobs that the user may see.
import sql from 'sql-template-tag';
import { summarizeAgeing } from '../../domain/receivables.js';
import { toLocalDate } from '../../domain/time.js';
import { whereVisible } from '../access/records.js';
import jobCollection, { WHERE_JOB_UNSETTLED } from '../jobs/jobCollection.js';

const sumPositive = amount =>
  sql`coalesce(sum(greatest(${amount}, 0.00)), 0.00)`;

export const readReceivables = context =>
  context.db.runSnapshot(async db => {
    const { company, now } = context;
    const totals = await db.queryRow(sql`
      SELECT ${sumPositive(sql`t.due_now`)} AS invoiced,
        ${sumPositive(sql`t.balance - greatest(t.due_now, 0)`)} AS uninvoiced,
        ${sumPositive(sql`-t.balance`)} AS refund
      FROM jobs t WHERE ${whereVisible(context, jobCollection)} AND ${WHERE_JOB_UNSETTLED}`);
    const openAmounts = await db.queryRows(sql`
      SELECT due_date, sum(open_amount) AS open_amount FROM invoices
      WHERE company_id = ${company.id} AND open_amount > 0
        AND job_id IN (SELECT t.id FROM jobs t WHERE ${whereVisible(context, jobCollection)} AND t.due_now > 0)
      GROUP BY due_date`);
    return {
      ...totals,
      ageing: summarizeAgeing(openAmounts, toLocalDate(now, company.timeZone)),
    };
  });
