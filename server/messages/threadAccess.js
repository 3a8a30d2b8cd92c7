// Who sees a thread, and which threads a device keeps.
import sql from 'sql-template-tag';
import {
  whereAmongViewers,
  whereCustomerVisible,
  whereParentLeadOrJobVisible,
} from '../access/visibility.js';

const RECENT_THREAD_COUNT = 200;

export const whereThreadVisible = (viewer, thread = sql`t`) => sql`
  CASE WHEN ${thread}.lead_id IS NULL
    THEN ${whereCustomerVisible(viewer, sql`${thread}.customer_id`)}
    ELSE ${whereParentLeadOrJobVisible(viewer, sql`${thread}.lead_id`)}
  END`;

/** `t` is a row of `threads`. */
export const whereStoredThreadVisible = viewer =>
  sql`${whereAmongViewers(viewer)} AND ${whereThreadVisible(viewer)}`;

export const buildRecentThreadsQuery = ({ company, user }) => sql`
  SELECT t.id FROM threads t
  WHERE t.company_id = ${company.id} AND t.last_message_at IS NOT NULL AND ${whereStoredThreadVisible(user)}
  ORDER BY t.last_message_at DESC, t.id DESC LIMIT ${RECENT_THREAD_COUNT}`;
