// A notification is visible to its recipient for as long as the record that it opens is.
import sql, { join, raw } from 'sql-template-tag';
import { isUuid } from '../../domain/fields.js';
import {
  whereParentJobVisible,
  whereParentLeadVisible,
} from '../access/visibility.js';
import { whereThreadVisible } from '../messages/threadAccess.js';

// By the first segment of a link, which is also the table's name.
const RESTRICTED_TABLES = new Map([
  ['leads', { columns: 'id AS lead_id', whereVisible: whereParentLeadVisible }],
  ['quotes', { columns: 'lead_id', whereVisible: whereParentLeadVisible }],
  [
    'threads',
    { columns: 'lead_id, customer_id', whereVisible: whereThreadVisible },
  ],
  [
    'jobs',
    { columns: 'lead_id, id AS job_id', whereVisible: whereParentJobVisible },
  ],
]);

/** Resolves to the notification columns that tie it to the record at `path`, or to null. */
export const findAccessColumns = async ({ db, company }, path) => {
  const [, table, id] = path.split(/[/?]/);
  if (!RESTRICTED_TABLES.has(table) || !isUuid(id)) {
    return null;
  }
  return db.queryRow(sql`
    SELECT ${table}::text AS record_table, ${raw(RESTRICTED_TABLES.get(table).columns)}
    FROM ${raw(table)} WHERE company_id = ${company.id} AND id = ${id}`);
};

export const whereNotificationVisible = viewer => {
  const branches = [...RESTRICTED_TABLES].map(
    ([table, { whereVisible }]) =>
      sql`WHEN ${table} THEN ${whereVisible(viewer)}`,
  );
  return sql`t.user_id = ${viewer.id} AND CASE t.record_table ${join(branches, ' ')} ELSE true END`;
};
