import sql from 'sql-template-tag';
import { RECENT_MESSAGE_COUNT } from '../../domain/messages.js';
import { buildRecentThreadsQuery, whereThreadVisible } from './threadAccess.js';

const whereThreadIdIn = ids => sql`t.thread_id = ANY(${ids})`;

export default {
  name: 'messages',
  table: 'messages',
  fields: [
    'id',
    'threadId',
    'sequence',
    'sender',
    'userId',
    'body',
    'photoIds',
    'internal',
    'attachment',
    'deliveryState',
    'failureReason',
    'createdAt',
  ],
  computeFields: () => ({
    photoUrls: sql`ARRAY(SELECT '/api/v1/photos/' || unnest(t.photo_ids) || '/full')`,
    isMailed: sql`t.mail_id IS NOT NULL`,
  }),
  whereVisible: viewer => sql`EXISTS (
    SELECT FROM threads thread
    WHERE thread.company_id = t.company_id AND thread.id = t.thread_id AND ${whereThreadVisible(viewer, sql`thread`)})`,
  accessFollows: { leads: whereThreadIdIn, customers: whereThreadIdIn },
  // A device that gains a long thread pages through its older messages.
  whereSentOnAccessChange: sql`t.sequence > (
    SELECT last_sequence FROM threads WHERE company_id = t.company_id AND id = t.thread_id) - ${RECENT_MESSAGE_COUNT}`,
  defineWorkingSet: context => ({
    where: sql`t.id = ANY(ARRAY(
      SELECT recent.id FROM (${buildRecentThreadsQuery(context)}) AS kept (thread_id), LATERAL (
        SELECT id FROM messages WHERE company_id = ${context.company.id} AND thread_id = kept.thread_id
        ORDER BY sequence DESC LIMIT ${RECENT_MESSAGE_COUNT}) recent))`,
  }),
};
