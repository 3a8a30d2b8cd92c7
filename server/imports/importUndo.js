// Removes what an import added, except the records that someone has worked on since.
import sql, { raw } from 'sql-template-tag';
import { combineConditions, getRecord, lockRecord } from '../access/records.js';
import { updateRow } from '../database/rows.js';
import { HttpError } from '../http/errors.js';
import importCollection from './importCollection.js';
import { whereImport } from './importQueries.js';

// Read from the catalog, so that a table added later also protects its parent record.
const listReferencingColumns = (db, table) =>
  db.queryRows(sql`
    SELECT conrelid::regclass::text AS table_name, quote_ident(attname) AS column_name
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[2]
    WHERE contype = 'f' AND confrelid = ${table}::regclass`);

const deleteUntouchedRecords = async (context, { id, kind }) => {
  const { db, company } = context;
  const references = [
    ...(await listReferencingColumns(db, kind)),
    { tableName: 'activities', columnName: 'entity_id' },
  ];
  const whereImported = sql`t.company_id = ${company.id}
    AND t.id = ANY(ARRAY(SELECT unnest(record_ids) FROM import_batches WHERE ${whereImport(context, id)}))`;
  // Locked first, so that the delete sees any edit that was in progress.
  await db.execute(
    sql`SELECT count(*) FROM (SELECT FROM ${raw(kind)} t WHERE ${whereImported} FOR UPDATE) locked_rows`,
  );
  const unreferencedConditions = references.map(
    ({ tableName, columnName }) =>
      sql`NOT EXISTS (SELECT FROM ${raw(tableName)} WHERE company_id = t.company_id AND ${raw(columnName)} = t.id)`,
  );
  return db.execute(
    sql`DELETE FROM ${raw(kind)} t WHERE ${whereImported} AND ${combineConditions(unreferencedConditions)}`,
  );
};

export const undoImport = async (context, importId) => {
  const contactImport = await lockRecord(context, importCollection, importId);
  if (contactImport.status === 'undone') {
    return contactImport;
  }
  if (contactImport.status !== 'done') {
    throw new HttpError(
      409,
      'not_finished',
      'An import can be undone once it has finished.',
    );
  }
  const removedCount = await deleteUntouchedRecords(context, contactImport);
  await updateRow(context, 'imports', contactImport.id, {
    status: 'undone',
    removedCount,
  });
  return getRecord(context, importCollection, contactImport.id);
};
