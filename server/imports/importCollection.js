import sql from 'sql-template-tag';
import { whereOwner } from '../access/visibility.js';

const PREVIEW_ROW_COUNT = 10;

const selectFirstRows = (expression, condition) => sql`
  SELECT coalesce(jsonb_agg(value), '[]') FROM (
    SELECT ${expression} AS value FROM import_rows
    WHERE company_id = t.company_id AND import_id = t.id AND ${condition}
    ORDER BY row_number LIMIT ${PREVIEW_ROW_COUNT}
  ) first_rows`;

export default {
  name: 'imports',
  table: 'imports',
  fields: [
    'id',
    'filename',
    'kind',
    'mapping',
    'dateOrder',
    'leadStatus',
    'assigneeId',
    'status',
    'columns',
    'ambiguousDate',
    'rowCount',
    'skippedCount',
    'importedCount',
    'removedCount',
    'createdAt',
  ],
  computeFields: () => ({
    previewContacts: selectFirstRows(
      sql`contact`,
      sql`t.status = 'draft' AND problem IS NULL`,
    ),
    skippedRows: selectFirstRows(
      sql`jsonb_build_object('rowNumber', row_number, 'name', contact->'name', 'reason', problem)`,
      sql`t.skipped_count > 0 AND problem IS NOT NULL`,
    ),
  }),
  whereVisible: whereOwner,
  defineWorkingSet: () => ({ orderBy: sql`t.created_at DESC`, limit: 10 }),
};
