import sql from 'sql-template-tag';
import {
  buildRecentThreadsQuery,
  whereStoredThreadVisible,
} from './threadAccess.js';

export const THREAD_CONTACT_FIELDS = [
  'companyId',
  'leadId',
  'customerId',
  'name',
  'phone',
  'email',
  'address',
];
const RECENT_UNREAD_MESSAGE_COUNT = 1000;
const IN_THIS_THREAD = sql`company_id = t.company_id AND thread_id = t.id`;

const whereIdIn = ids => sql`t.id = ANY(${ids})`;

// Older threads with unread messages are kept too, so that the device can count them.
const buildUnreadThreadsQuery = ({ user }) => sql`
  SELECT thread_id FROM unread_messages WHERE user_id = ${user.id}
  ORDER BY created_at DESC LIMIT ${RECENT_UNREAD_MESSAGE_COUNT}`;

export default {
  name: 'threads',
  table: 'threads',
  fields: [
    'id',
    ...THREAD_CONTACT_FIELDS,
    'lastMessageAt',
    'lastSequence',
    'lastUserId',
    'preview',
  ],
  computeFields: viewer => ({
    unreadFor: sql`ARRAY(SELECT DISTINCT user_id FROM unread_messages WHERE ${IN_THIS_THREAD})`,
    unreadCount: sql`SELECT count(*)::integer FROM unread_messages WHERE ${IN_THIS_THREAD} AND user_id = ${viewer.id}`,
    // Only the latest message to the customer counts, so that an old failure is not flagged for good.
    hasFailedMail: sql`(SELECT delivery_state FROM messages
      WHERE ${IN_THIS_THREAD} AND sender = 'user' AND NOT internal
      ORDER BY sequence DESC LIMIT 1) IS NOT DISTINCT FROM 'failed'`,
  }),
  whereVisible: whereStoredThreadVisible,
  accessFollows: { leads: whereIdIn, customers: whereIdIn },
  defineWorkingSet: context => ({
    where: whereIdIn(
      sql`ARRAY((${buildRecentThreadsQuery(context)}) UNION (${buildUnreadThreadsQuery(context)}))`,
    ),
  }),
};
