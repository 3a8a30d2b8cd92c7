// The working set of records that share their parent's id, such as a lead's claim.
import sql, { raw } from 'sql-template-tag';

const RECORD_COUNT = 1000;

/**
 * Chooses among the company's latest records and those of `parentIds`, a SQL array. To find a
 * member's own latest, PostgreSQL would check access to most of the company's history.
 */
export const defineRecentWorkingSet = ({ company }, table, parentIds) => ({
  where: sql`t.id = ANY(${parentIds} || ARRAY(
    SELECT id FROM ${raw(table)} WHERE company_id = ${company.id} ORDER BY updated_at DESC LIMIT ${RECORD_COUNT}))`,
});
