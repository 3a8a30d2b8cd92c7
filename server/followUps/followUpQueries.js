// Reads of follow-ups.
import sql from 'sql-template-tag';
import { object } from 'yup';
import { idField } from '../../domain/fields.js';
import { FOLLOW_UP_SORT_KEYS } from '../../domain/followUps.js';
import { validateInput } from '../../domain/validation.js';
import { listRecordPageAsJson } from '../access/paging.js';
import followUpCollection from './followUpCollection.js';

const filterSchema = object({
  assigneeId: idField('Assignee'),
  leadId: idField('Lead'),
  quoteId: idField('Quote'),
  jobId: idField('Job'),
});

export const listOpenFollowUps = (context, query) => {
  const { assigneeId, leadId, quoteId, jobId } = validateInput(
    filterSchema,
    query,
  );
  return listRecordPageAsJson(context, followUpCollection, {
    query,
    sortKeys: FOLLOW_UP_SORT_KEYS,
    isAscending: true,
    conditions: [
      sql`t.completed_at IS NULL`,
      assigneeId && sql`t.assignee_id = ${assigneeId}`,
      leadId && sql`t.lead_id = ${leadId}`,
      quoteId && sql`t.quote_id = ${quoteId}`,
      jobId && sql`t.job_id = ${jobId}`,
    ],
  });
};
