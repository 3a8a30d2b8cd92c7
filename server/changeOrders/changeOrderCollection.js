import sql from 'sql-template-tag';
import { whereParentJobVisible } from '../access/visibility.js';
import { selectWorkingSetJobColumn } from '../jobs/jobCollection.js';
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
  defineWorkingSet: context => ({
    where: sql`t.job_id = ANY(${selectWorkingSetJobColumn(context, 'id')})`,
    orderBy: sql`t.created_at DESC`,
    limit: 500,
  }),
};
