import sql from 'sql-template-tag';
import {
  buildWorkingSetThreadIds,
  whereThreadVisible,
} from './threadAccess.js';

const IN_THIS_THREAD = sql`company_id = t.company_id AND thread_id = t.id`;

const whereIdIn = ids => sql`t.id = ANY(${ids})`;

export default {
  name: 'threads',
  table: 'threads',
  fields: [
    'id',
    'companyId',
    'leadId',
    'customerId',
    'name',
    'phone',
    'email',
    'address',
    'lastMessageAt',
    'lastSequence',
    'lastUserId',
    'preview',
  ],
  computeFields: viewer => ({
    unreadFor: sql`ARRAY(SELECT DISTINCT user_id FROM unread_messages WHERE ${IN_THIS_THREAD})`,
    unreadCount: sql`SELECT count(*)::integer FROM unread_messages WHERE ${IN_THIS_THREAD} AND user_id = ${viewer.id}`,
    hasFailedMail: sql`SELECT count(*) > 0 FROM messages WHERE ${IN_THIS_THREAD} AND delivery_state = 'failed'`,
  }),
  whereVisible: whereThreadVisible,
  accessFollows: { leads: whereIdIn, customers: whereIdIn },
  defineWorkingSet: context => ({
    where: whereIdIn(buildWorkingSetThreadIds(context)),
  }),
};
