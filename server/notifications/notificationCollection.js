import sql from 'sql-template-tag';
import { ALL_ROWS } from '../access/visibility.js';
import { FOLLOWS_LEAD } from '../sync/changeScope.js';
import { whereNotificationVisible } from './notificationAccess.js';

export default {
  name: 'notifications',
  table: 'notifications',
  fields: ['id', 'kind', 'title', 'body', 'path', 'seenAt', 'createdAt'],
  whereVisible: whereNotificationVisible,
  accessFollows: {
    ...FOLLOWS_LEAD,
    customers: customerIds => sql`t.customer_id = ANY(${customerIds})`,
  },
  defineWorkingSet: () => ({
    where: ALL_ROWS,
    orderBy: sql`t.created_at DESC, t.id DESC`,
    limit: 100,
  }),
};
