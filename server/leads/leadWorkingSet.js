// Which leads a device keeps. The customers' working set follows from it.
import sql from 'sql-template-tag';
import {
  OPEN_LEAD_STATUSES,
  WORKING_SET_LEAD_COUNT,
} from '../../domain/leads.js';
import { whereJobVisible, whereLeadVisible } from '../access/visibility.js';

const UNREAD_LEAD_COUNT = 1000;
const OPEN_JOB_COUNT = 1000;

/** A SQL array of lead ids: the top open leads, the latest unread ones, and those of open jobs. */
export const selectWorkingSetLeadIds = ({ company, user }) => sql`
  ARRAY(
    SELECT t.id FROM leads t
    WHERE t.company_id = ${company.id} AND t.status = ANY(${OPEN_LEAD_STATUSES}) AND ${whereLeadVisible(user)}
    ORDER BY t.score DESC, t.created_at DESC, t.id DESC LIMIT ${WORKING_SET_LEAD_COUNT})
  || ARRAY(
    SELECT t.id FROM leads t
    WHERE t.company_id = ${company.id} AND t.read_at IS NULL AND ${whereLeadVisible(user)}
    ORDER BY t.updated_at DESC LIMIT ${UNREAD_LEAD_COUNT})
  || ARRAY(
    SELECT t.lead_id FROM jobs t
    WHERE t.company_id = ${company.id} AND t.status NOT IN ('completed', 'cancelled') AND ${whereJobVisible(user)}
    ORDER BY t.created_at DESC LIMIT ${OPEN_JOB_COUNT})`;
