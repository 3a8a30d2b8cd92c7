import sql from 'sql-template-tag';
import {
  whereCustomerVisible,
  whereParentLeadOrJobVisible,
} from '../access/visibility.js';
import { FOLLOWS_LEAD } from '../sync/changeScope.js';

export default {
  name: 'photos',
  table: 'photos',
  fields: [
    'id',
    'leadId',
    'customerId',
    'purpose',
    'width',
    'height',
    'caption',
    'stage',
    'annotations',
    'isShared',
    'uploadedById',
    'takenAt',
  ],
  whereVisible: viewer =>
    sql`${whereParentLeadOrJobVisible(viewer)} OR ${whereCustomerVisible(viewer, sql`t.customer_id`)}`,
  accessFollows: {
    ...FOLLOWS_LEAD,
    customers: customerIds => sql`t.customer_id = ANY(${customerIds})`,
  },
  defineWorkingSet: () => ({
    where: sql`t.purpose = 'site'`,
    orderBy: sql`t.created_at DESC`,
    limit: 2000,
  }),
};
