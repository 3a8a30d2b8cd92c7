// A follow-up is visible to those who may see its job, or its lead when it has no job.
import sql from 'sql-template-tag';
import { CALL_COOLDOWN_MS } from '../../domain/followUps.js';
import { addMilliseconds } from '../../domain/time.js';
import {
  whereParentJobVisible,
  whereParentLeadVisible,
} from '../access/visibility.js';
import { FOLLOWS_LEAD } from '../sync/changeScope.js';

const selectContactColumn = column => sql`
  CASE WHEN t.job_id IS NULL
    THEN (SELECT ${column} FROM leads WHERE company_id = t.company_id AND id = t.lead_id)
    ELSE (SELECT ${column} FROM customers WHERE company_id = t.company_id
      AND id = (SELECT customer_id FROM jobs WHERE company_id = t.company_id AND id = t.job_id))
  END`;

export default {
  name: 'followUps',
  table: 'follow_ups',
  fields: [
    'id',
    'companyId',
    'leadId',
    'quoteId',
    'jobId',
    'assigneeId',
    'note',
    'dueAt',
    'completedAt',
    'outcome',
  ],
  computeFields: () => ({
    contactName: selectContactColumn(sql`name`),
    phone: selectContactColumn(sql`phone`),
  }),
  whereVisible: viewer =>
    sql`CASE WHEN t.job_id IS NULL THEN ${whereParentLeadVisible(viewer)} ELSE ${whereParentJobVisible(viewer)} END`,
  accessFollows: FOLLOWS_LEAD,
  defineWorkingSet: ({ now, user }) => ({
    where: sql`t.completed_at IS NULL OR t.completed_at > ${addMilliseconds(now, -CALL_COOLDOWN_MS)}`,
    orderBy: sql`t.assignee_id = ${user.id} DESC, t.due_at`,
    limit: 1000,
  }),
};
