import sql from 'sql-template-tag';
import { whereVisible } from '../access/records.js';
import { whereParentJobVisible } from '../access/visibility.js';
import jobCollection, { JOB_WORKING_SET } from '../jobs/jobCollection.js';
import { FOLLOWS_JOB } from '../sync/changeScope.js';

export default {
  name: 'changeOrders',
  table: 'change_orders',
  fields: [
    'id',
    'jobId',
    'number',
    'title',
    'notes',
    'lineItems',
    'photoIds',
    'taxPct',
    'subtotal',
    'total',
    'status',
    'version',
    'sentAt',
    'closedAt',
    'signature',
    'declineReason',
    'createdById',
    'createdAt',
  ],
  whereVisible: whereParentJobVisible,
  accessFollows: FOLLOWS_JOB,
  // Inside the subquery, `t` is a job.
  defineWorkingSet: context => ({
    where: sql`t.job_id IN (
      SELECT t.id FROM jobs t WHERE ${whereVisible(context, jobCollection)} AND ${JOB_WORKING_SET.where}
      ORDER BY ${JOB_WORKING_SET.orderBy} LIMIT ${JOB_WORKING_SET.limit})`,
    orderBy: sql`t.created_at DESC`,
    limit: 500,
  }),
};
