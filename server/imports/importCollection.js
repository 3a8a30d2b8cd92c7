import sql from 'sql-template-tag';
import { whereOwner } from '../access/visibility.js';

export const PREVIEW_ROW_COUNT = 10;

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
    'previewContacts',
    'rowCount',
    'skippedCount',
    'importedCount',
    'removedCount',
    'createdAt',
  ],
  computeFields: () => ({
    skippedRows: sql`
      SELECT coalesce(jsonb_agg(first_rows), '[]') FROM (
        SELECT row_number AS "rowNumber", name, problem AS reason FROM skipped_import_rows
        WHERE company_id = t.company_id AND import_id = t.id
        ORDER BY row_number LIMIT ${PREVIEW_ROW_COUNT}
      ) first_rows`,
  }),
  whereVisible: whereOwner,
  defineWorkingSet: () => ({ orderBy: sql`t.created_at DESC`, limit: 10 }),
};
