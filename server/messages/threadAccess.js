// Who sees a thread, and which threads a device keeps.
import sql from 'sql-template-tag';
import {
  whereCustomerVisible,
  whereParentLeadOrJobVisible,
} from '../access/visibility.js';

const RECENT_THREAD_COUNT = 200;
const RECENT_UNREAD_MESSAGE_COUNT = 300;

export const whereThreadVisible = (viewer, thread = sql`t`) => sql`
  CASE WHEN ${thread}.lead_id IS NULL
    THEN ${whereCustomerVisible(viewer, sql`${thread}.customer_id`)}
    ELSE ${whereParentLeadOrJobVisible(viewer, sql`${thread}.lead_id`)}
  END`;

/** A SQL array of the latest threads' ids, and of older ones that the user has not read. */
export const buildWorkingSetThreadIds = ({ company, user }) => sql`ARRAY(
  (SELECT t.id FROM threads t
    WHERE t.company_id = ${company.id} AND t.last_message_at IS NOT NULL AND ${whereThreadVisible(user)}
    ORDER BY t.last_message_at DESC, t.id DESC LIMIT ${RECENT_THREAD_COUNT})
  UNION
  (SELECT thread_id FROM unread_messages WHERE user_id = ${user.id}
    ORDER BY created_at DESC LIMIT ${RECENT_UNREAD_MESSAGE_COUNT}))`;
