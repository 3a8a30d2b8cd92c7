// Everyone sees every appointment. Phone, e-mail and notes go to its assignee and to those who
// may see its lead, job or customer.
import sql from 'sql-template-tag';
import { MAX_DURATION_MS, SYNCED_DAYS } from '../../domain/appointments.js';
import { toDayRange } from '../../domain/scheduleTimes.js';
import { addDays, addMilliseconds, toLocalDate } from '../../domain/time.js';
import {
  ALL_ROWS,
  whereCustomerVisible,
  whereParentJobVisible,
  whereParentLeadOrJobVisible,
  whereParentLeadVisible,
} from '../access/visibility.js';
import { FOLLOWS_LEAD } from '../sync/changeScope.js';
import { MAX_CURSOR_AGE_DAYS } from '../sync/feedCursor.js';

/** The bound on `start_at` is redundant, and lets the query use an index. */
export const whereEndsAfter = instant =>
  sql`t.end_at > ${instant} AND t.start_at > ${addMilliseconds(instant, -MAX_DURATION_MS)}`;

export const whereIntersects = ({ startAt, endAt }) =>
  sql`${whereEndsAfter(startAt)} AND t.start_at < ${endAt}`;

const selectRelated = viewer => sql`
  SELECT CASE WHEN t.lead_id IS NULL
    THEN ${whereCustomerVisible(viewer, sql`t.customer_id`)}
    ELSE ${whereParentLeadOrJobVisible(viewer)} END AS is_visible`;

const computeFields = viewer => {
  const canMessage = sql`related.is_visible`;
  const canSeeDetails = sql`t.assignee_id = ${viewer.id} OR ${canMessage}`;
  return {
    phone: sql`CASE WHEN ${canSeeDetails} THEN t.phone END`,
    email: sql`CASE WHEN ${canSeeDetails} THEN t.email END`,
    notes: sql`CASE WHEN ${canSeeDetails} THEN t.notes ELSE '' END`,
    canMessage,
    // Either implies canMessage, which saves the look-up on a colleague's appointment.
    canOpenLead: sql`${canMessage} AND t.lead_id IS NOT NULL AND ${whereParentLeadVisible(viewer)}`,
    canOpenJob: sql`${canMessage} AND t.job_id IS NOT NULL AND ${whereParentJobVisible(viewer)}`,
  };
};

const defineWorkingSet = ({ now, company: { timeZone } }) => {
  const today = toLocalDate(now, timeZone);
  return {
    where: whereIntersects(
      toDayRange(
        addDays(today, -SYNCED_DAYS.back),
        addDays(today, SYNCED_DAYS.ahead + MAX_CURSOR_AGE_DAYS),
        timeZone,
      ),
    ),
  };
};

export default {
  name: 'appointments',
  table: 'appointments',
  fields: [
    'id',
    'companyId',
    'leadId',
    'jobId',
    'customerId',
    'installId',
    'type',
    'startAt',
    'endAt',
    'assigneeId',
    'status',
    'statusChangedAt',
    'version',
    'contactName',
    'address',
    'lat',
    'lng',
  ],
  selectRelated,
  computeFields,
  whereVisible: () => ALL_ROWS,
  accessFollows: {
    ...FOLLOWS_LEAD,
    customers: customerIds => sql`t.customer_id = ANY(${customerIds})`,
  },
  defineWorkingSet,
};
