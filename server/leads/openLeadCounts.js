// The number of open leads, from the partial counts that triggers append to open_lead_counts.
import sql from 'sql-template-tag';
import { whereVisible } from '../access/records.js';
import leadCollection from './leadCollection.js';

export const countOpenLeads = context =>
  context.db.queryRow(sql`
    SELECT coalesce(sum(t.lead_count), 0)::integer AS open_count FROM open_lead_counts t
    WHERE ${whereVisible(context, leadCollection)}`);

/** Replaces each assignee's rows with their sum, in the companies whose leads have changed. */
export const mergeOpenLeadCounts = ({ db }) =>
  db.execute(sql`
    WITH merged_rows AS (
      DELETE FROM open_lead_counts WHERE company_id IN (
        SELECT company_id FROM open_lead_counts GROUP BY company_id, assignee_id HAVING count(*) > 1)
      RETURNING *)
    INSERT INTO open_lead_counts
    SELECT company_id, assignee_id, sum(lead_count) FROM merged_rows GROUP BY company_id, assignee_id`);
